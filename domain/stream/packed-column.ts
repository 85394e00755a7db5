import { UnusableDatabase } from "@/domain/ports/storage-errors";

// Whole numbers as hexadecimal digits. Each digit holds three bits, the lowest first, and 8 to F say
// that more follow. A column holds each value's change, with its sign in the lowest bit; 0 is
// followed by how many times more the value stays.

const DIGITS = "0123456789ABCDEF";

const spell = (number: number): string =>
  number < 8 ? DIGITS.charAt(number) : DIGITS.charAt(8 | (number & 7)) + spell(number >>> 3);

const SHORT = Array.from({ length: 512 }, (_, number) => spell(number));

export const digitsOf = (number: number): string => SHORT[number] ?? spell(number);

const staying = (times: number): string => `0${digitsOf(times - 1)}`;

/** It hears only of changes, since most of a gun's values stay while its trigger is off. */
export class ColumnPacker {
  private digits = "";
  private added = "";
  /** How many values the digits hold. */
  private held = 0;

  /** The value at `index` differs from the one before it, or from 0, by `change`. */
  add(index: number, change: number): void {
    const stays = index - this.held;
    const signed = change > 0 ? change * 2 - 1 : change * -2;
    const digits = SHORT[signed] ?? spell(signed);
    this.added += stays > 0 ? staying(stays) + digits : digits;
    this.held = index + 1;
  }

  packed(count: number): string {
    // `join` makes one flat string, where `+` would leave a chain that each write walks again.
    if (this.added) {
      this.digits = [this.digits, this.added].join("");
      this.added = "";
    }
    const stays = count - this.held;
    return stays > 0 ? this.digits + staying(stays) : this.digits;
  }
}

/** `first`, then the columns' lengths, and then the columns, in whole bytes. */
export function packColumns(
  first: string,
  columns: readonly ColumnPacker[],
  count: number,
): string {
  let head = first;
  let body = "";
  // Without a JIT, an iterator costs more than the rest of this loop.
  for (let index = 0; index < columns.length; index += 1) {
    const digits = columns[index]?.packed(count) ?? "";
    head += digitsOf(digits.length);
    body += digits;
  }
  const all = head + body;
  return all.length % 2 === 0 ? all : `${all}0`;
}

const damaged = (): Error => new UnusableDatabase("damaged", "readings that do not unpack");

export class DigitReader {
  place = 0;
  private readonly digits: string;

  constructor(digits: string) {
    this.digits = digits;
  }

  number(): number {
    let number = 0;
    for (let shift = 0; ; shift += 3) {
      const code = this.digits.charCodeAt(this.place++);
      const digit = code > 57 ? code - 55 : code - 48;
      number |= (digit & 7) << shift;
      if (!(digit >= 8)) return number;
    }
  }

  /** The `count` values that the digits from `from` up to `to` must hold. */
  column(from: number, to: number, count: number): Int32Array {
    const values = new Int32Array(count);
    let value = 0;
    let filled = 0;
    for (this.place = from; filled < count && this.place < to; ) {
      const signed = this.number();
      if (signed === 0) {
        const until = filled + this.number() + 1;
        values.fill(value, filled, until);
        filled = until;
      } else {
        value += signed & 1 ? (signed + 1) >> 1 : -(signed >> 1);
        values[filled++] = value;
      }
    }
    if (filled !== count || this.place !== to || to > this.digits.length) throw damaged();
    return values;
  }
}
