import { ColumnPacker, DigitReader, digitsOf, packColumns } from "@/domain/stream/packed-column";

// A block's outline is its mean powder flow in each slice of time from its first reading on.
// Hours of many guns are drawn from these, so that no reading has to be unpacked.

/** Longer than any gap within a block, so every slice has a reading. */
export const SLICE_MS = 15_000;

export class OutlinePacker {
  private readonly means = new ColumnPacker();
  private slice = 0;
  private lastMean = 0;
  private sum = 0;
  private count = 0;

  add(sinceFirstMs: number, powder: number): void {
    if (sinceFirstMs >= (this.slice + 1) * SLICE_MS) {
      const mean = this.mean();
      if (mean !== this.lastMean) this.means.add(this.slice, mean - this.lastMean);
      this.lastMean = mean;
      this.slice += 1;
      this.sum = 0;
      this.count = 0;
    }
    this.sum += powder;
    this.count += 1;
  }

  /** The last slice may still grow, so it stands first, outside the column. */
  packed(): string {
    return packColumns(digitsOf(this.mean()), [this.means], this.slice);
  }

  private mean(): number {
    return Math.round(this.sum / this.count);
  }
}

export function unpackOutline(outline: string, blockLengthMs: number): Int32Array {
  const reader = new DigitReader(outline);
  const [last, length] = [reader.number(), reader.number()];
  const whole = Math.floor(blockLengthMs / SLICE_MS);
  const means = new Int32Array(whole + 1);
  means.set(reader.column(reader.place, reader.place + length, whole));
  means[whole] = last;
  return means;
}
