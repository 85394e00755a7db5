import { INTERVAL_CAP_MS } from "@/domain/samples/tally";
import { OutlinePacker } from "@/domain/stream/outline";
import { ColumnPacker, DigitReader, packColumns } from "@/domain/stream/packed-column";
import { type Block, NO_CONDITION, type StreamSample } from "@/domain/stream/stream";

const MOST_READINGS = 300;
/** The wall clock has been set, and has not merely drifted. */
const CLOCK_SET_MS = 1000;

/** In stored order, after their lengths. `gap` is by the tick, and `slip` what stream time adds. */
const COLUMNS = ["gap", "slip", "voltage", "current", "powder", "air", "power"] as const;
type Column = (typeof COLUMNS)[number];

const NO_MEASURES = { voltage: 0, current: 0, powder: 0, air: 0, power: 0 };

/** Packs readings as they come, so that a growing block can be stored again at little cost. */
class BlockPacker {
  private readonly serial: string;
  private readonly first: StreamSample;
  private last: StreamSample;
  private readings = 0;
  private sprays = false;
  private gap = 0;
  private slip = 0;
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
  private readonly inOrder = COLUMNS.map((name) => this.columns[name]);

  constructor(serial: string, first: StreamSample) {
    this.serial = serial;
    this.first = first;
    this.last = { ...first, ...NO_MEASURES };
    this.add(first);
  }

  /** False if the reading must begin another block. */
  add(sample: StreamSample): boolean {
    const { columns, last, readings } = this;
    const { offsetMs, powder: flow } = sample;
    const gap = offsetMs - last.offsetMs;
    const slip = sample.at - last.at - gap;
    if (readings === MOST_READINGS || sample.wallShiftMs !== last.wallShiftMs) return false;
    if ((slip > 0 ? gap + slip : gap) > INTERVAL_CAP_MS) return false;
    if (gap !== this.gap) {
      columns.gap.add(readings, gap - this.gap);
      this.gap = gap;
    }
    if (slip !== this.slip) {
      columns.slip.add(readings, slip - this.slip);
      this.slip = slip;
    }
    const voltage = sample.voltage - last.voltage;
    if (voltage) columns.voltage.add(readings, voltage);
    const current = sample.current - last.current;
    if (current) columns.current.add(readings, current);
    const powder = flow - last.powder;
    if (powder) columns.powder.add(readings, powder);
    const air = sample.air - last.air;
    if (air) columns.air.add(readings, air);
    const power = sample.power - last.power;
    if (power) columns.power.add(readings, power);
    this.outline.add(offsetMs - this.first.offsetMs, flow);
    if (flow > 0) this.sprays = true;
    this.readings = readings + 1;
    this.last = sample;
    return true;
  }

  block(): Block {
    const { serial, first, last, readings, sprays } = this;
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
      packed: packColumns("", this.inOrder, readings),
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
