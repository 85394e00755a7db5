import { nameKey } from "@/domain/input/text-rule";

/** Gloves skip accents. */
export const plainKey = (text: string): string =>
  nameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");

/** An entry is never changed in place, so its text is folded once. */
const folded = new WeakMap<object, string>();

/** The first entries whose text holds every typed word, in their own order. */
export function search<Entry extends object>(
  entries: readonly Entry[],
  typed: string,
  textOf: (entry: Entry) => string,
  most: number,
): Entry[] {
  const words = plainKey(typed).split(" ");
  const found: Entry[] = [];
  for (const entry of entries) {
    if (found.length === most) break;
    const text = folded.get(entry) ?? plainKey(textOf(entry));
    folded.set(entry, text);
    if (words.every((word) => text.includes(word))) found.push(entry);
  }
  return found;
}

/** The entries with these ids, in that order, and then the others. */
export function recentFirst<Entry extends { id: string }>(
  entries: readonly Entry[],
  recentIds: readonly string[],
): Entry[] {
  const place = ({ id }: Entry): number => recentIds.indexOf(id) + 1 || recentIds.length + 1;
  return [...entries].sort((a, b) => place(a) - place(b));
}
