/** "Gates · Booth 1", without the parts that are blank. */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(" · ");
