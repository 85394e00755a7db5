export type Name = string | RegExp;

/** On one line, with a plain space between a number and its unit, as a test writes it. */
export const plain = (text: string) => text.replace(/\s+/g, " ").trim();

/** A string matches a part of the text, in any case. */
export const holds = (text: string, wanted: Name) =>
  typeof wanted === "string"
    ? text.toLowerCase().includes(plain(wanted).toLowerCase())
    : wanted.test(text);
