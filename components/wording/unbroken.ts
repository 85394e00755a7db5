/** Keeps a phrase on one line, such as a number with its unit. */
export type Unbroken = (text: string) => string;

export const withNoBreakSpaces: Unbroken = (text) => text.replaceAll(" ", "\u00a0");
