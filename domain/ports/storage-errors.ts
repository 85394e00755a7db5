/** The database must be left as it is: it is damaged, or a newer release wrote it. */
export class UnusableDatabase extends Error {
  readonly reason: "damaged" | "newer";

  constructor(reason: "damaged" | "newer", detail: string) {
    super(detail);
    this.reason = reason;
  }
}
