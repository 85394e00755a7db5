const EXPLANATIONS = {
  damaged: "The database on this device is damaged",
  newer: "The database was written by a newer release",
};

/** The database must be left as it is: it is damaged, or a newer release wrote it. */
export class UnusableDatabase extends Error {
  readonly reason: "damaged" | "newer";

  constructor(reason: "damaged" | "newer", detail: string) {
    super(`${EXPLANATIONS[reason]} (${detail}).`);
    this.reason = reason;
  }
}
