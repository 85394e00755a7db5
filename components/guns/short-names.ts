const WHOLE_UP_TO = 8;
const TAIL_MAX_LENGTH = 6;

/** Guns' long names mostly differ at the end, so a tile cuts the head and keeps the tail. */
export function splitName(name: string): { head: string; tail: string } {
  const letters = [...name];
  if (letters.length <= WHOLE_UP_TO) return { head: name, tail: "" };
  const end = letters.slice(-TAIL_MAX_LENGTH).join("");
  const tail = end.slice(Math.max(0, end.lastIndexOf(" ")));
  return { head: name.slice(0, -tail.length), tail: tail.replace(" ", "\u00a0") };
}

/** "Reciproc… 12" */
export function shortName(name: string, maxLength: number): string {
  if ([...name].length <= maxLength) return name;
  const { head, tail } = splitName(name);
  const kept = [...head].slice(0, maxLength - [...tail].length - 1);
  return `${kept.join("").trim()}…${tail}`;
}
