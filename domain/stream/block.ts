import { INTERVAL_CAP_MS } from "@/domain/samples/tally";
import { OutlinePacker } from "@/domain/stream/outline";
import { ColumnPacker, DigitReader, digitsOf, wholeBytes } from "@/domain/stream/packed-column";
import { type Block, NO_CONDITION, type StreamSample } from "@/domain/stream/stream";

const MOST_READINGS = 300;
/** The wall clock has been set, and has not merely drifted. */
const CLOCK_SET_MS = 1000;

/** In stored order, after their lengths. `gap` is by the tick, and `slip` what stream time adds. */
const COLUMNS = ["gap", "slip", "voltage", "current", "powder", "air", "power"] as const;
type Column = (typeof COLUMNS)[number];

/** Packs readings as they come, so that a growing block can be stored again at little cost. */
class BlockPacker {
  private readonly serial: string;
  private readonly first: StreamSample;
  private last: StreamSample;
  private readings = 0;
  private sprays = false;
  private readonly outline = new OutlinePacker();
  private readonly columns: Record<Column, ColumnPacker> = {
    gap: new ColumnPacker(),
    slip: new ColumnPacker(),
    voltage: new ColumnPacker(),
    current: new ColumnPacker(),
    powder: new ColumnPacker(),
    air: new ColumnPacker(),
    power: new ColumnPacker(),
  };

  constructor(serial: string, first: StreamSample) {
    this.serial = serial;
    this.first = first;
    this.last = first;
    this.add(first);
  }

  /** False if the reading must begin another block. */
  add(sample: StreamSample): boolean {
    const { columns, last } = this;
    const gap = sample.offsetMs - last.offsetMs;
    const step = sample.at - last.at;
    const shifted = sample.wallShiftMs !== last.wallShiftMs;
    if (shifted || gap > INTERVAL_CAP_MS || step > INTERVAL_CAP_MS) return false;
    if (this.readings === MOST_READINGS) return false;
    columns.gap.add(gap);
    columns.slip.add(step - gap);
    columns.voltage.add(sample.voltage);
    columns.current.add(sample.current);
    columns.powder.add(sample.powder);
    columns.air.add(sample.air);
    columns.power.add(sample.power);
    this.outline.add(sample.offsetMs - this.first.offsetMs, sample.powder);
    if (sample.powder > 0) this.sprays = true;
    this.readings += 1;
    this.last = sample;
    return true;
  }

  block(): Block {
    const { serial, first, last, readings, sprays } = this;
    let lengths = "";
    let digits = "";
    for (const name of COLUMNS) {
      const column = this.columns[name].packed();
      lengths += digitsOf(column.length);
      digits += column;
    }
    return {
      serial,
      fromAt: first.at,
      toAt: last.at,
      fromMs: first.offsetMs,
      toMs: last.offsetMs,
      wallShiftMs: first.wallShiftMs,
      readings,
      sprays,
      outline: this.outline.packed(),
      packed: wholeBytes(lengths + digits),
    };
  }
}

/** Readings share a shift for as long as it is near the truth, since a block holds only one. */
export const steadyShift = (shiftMs: number, formerMs = shiftMs): number =>
  Math.abs(shiftMs - formerMs) < CLOCK_SET_MS ? formerMs : shiftMs;

/** Unpacks only the columns that are asked for. */
export function columnsOf({
  packed,
  readings,
}: Pick<Block, "packed" | "readings">): (name: Column) => Int32Array {
  const reader = new DigitReader(packed);
  const lengths = COLUMNS.map(() => reader.number());
  const starts = [reader.place];
  for (const [index, length] of lengths.entries()) starts.push((starts[index] ?? 0) + length);
  return (name) => {
    const index = COLUMNS.indexOf(name);
    return reader.column(starts[index] ?? 0, starts[index + 1] ?? 0, readings);
  };
}

export function unpack(block: Block): StreamSample[] {
  const column = columnsOf(block);
  const [gap, slip, powder] = [column("gap"), column("slip"), column("powder")];
  const [voltage, current] = [column("voltage"), column("current")];
  const [air, power] = [column("air"), column("power")];
  const samples: StreamSample[] = [];
  let { fromAt: at, fromMs: offsetMs } = block;
  for (let index = 0; index < block.readings; index += 1) {
    offsetMs += gap[index] ?? 0;
    at += (gap[index] ?? 0) + (slip[index] ?? 0);
    samples.push({
      offsetMs,
      voltage: voltage[index] ?? 0,
      current: current[index] ?? 0,
      powder: powder[index] ?? 0,
      air: air[index] ?? 0,
      power: power[index] ?? 0,
      at,
      wallShiftMs: block.wallShiftMs,
      condition: NO_CONDITION,
    });
  }
  return samples;
}

/** A gun's blocks as they fill. */
export class BlockWriter {
  private readonly serial: string;
  private open: BlockPacker | null = null;
  private grown = false;
  private full: Block[] = [];

  constructor(serial: string) {
    this.serial = serial;
  }

  add(sample: StreamSample): void {
    if (!this.open?.add(sample)) {
      if (this.open && this.grown) this.full.push(this.open.block());
      this.open = new BlockPacker(this.serial, sample);
    }
    this.grown = true;
  }

  /** Those that are new or have grown since the last call. */
  takeBlocks(): Block[] {
    const blocks = this.full;
    if (this.open && this.grown) blocks.push(this.open.block());
    this.full = [];
    this.grown = false;
    return blocks;
  }
}
