import { sumOf } from "@/core/numbers";
import type { HeldChange } from "@/domain/ports/recording-store";
import type { HeldPiece, StreamReader } from "@/domain/ports/stream-reader";
import { Refusal } from "@/domain/refusal";
import { withoutBagged } from "@/domain/samples/correction";
import { countedMsOf, INTERVAL_CAP_MS, quantitiesOf, quarterOf } from "@/domain/samples/tally";
import { overlap, without } from "@/domain/stream/gun-spans";
import { replay } from "@/domain/stream/replay";
import { END_OF_STREAM, type GunSpan, type StreamSample } from "@/domain/stream/stream";

/** This long without powder parts one stretch of spraying from the next. */
const PAUSE_MS = 30_000;

export const kgOf = (powder: number): number =>
  quantitiesOf({ powder, air: 0, energy: 0 }).powderKg;

/** Adds up a gun's intervals with powder into pieces. */
export class PieceCutter {
  private readonly serial: string;
  private open: HeldPiece | null = null;

  constructor(serial: string) {
    this.serial = serial;
  }

  /** Gives the piece that grew; blank for an interval without powder. */
  add(earlier: StreamSample, later: StreamSample): HeldPiece | null {
    if (earlier.powder === 0) return null;
    const { serial, open } = this;
    const wallAt = earlier.at + earlier.wallShiftMs;
    const goesOn =
      open && earlier.at - open.toAt < PAUSE_MS && quarterOf(wallAt) === quarterOf(open.wallAt);
    const piece = goesOn ? open : { serial, fromAt: earlier.at, toAt: 0, wallAt, powder: 0 };
    piece.toAt = Math.min(later.at, earlier.at + INTERVAL_CAP_MS);
    piece.powder += earlier.powder * countedMsOf(earlier, later.offsetMs);
    this.open = piece;
    return piece;
  }

  /** No piece so far will grow again. */
  seal(): void {
    this.open = null;
  }
}

/** The spraying in a span's stored intervals, apart from bag tests. */
export async function piecesIn(reader: StreamReader, span: GunSpan): Promise<HeldPiece[]> {
  const cutter = new PieceCutter(span.serial);
  const pieces = new Set<HeldPiece>();
  const bagged = await reader.bagged(span);
  let earlier: StreamSample | null = null;
  // The last interval may end beyond the span.
  await replay(reader, { ...span, toAt: END_OF_STREAM }, (sample) => {
    const piece = earlier && cutter.add(earlier, sample);
    if (piece) pieces.add(piece);
    earlier = withoutBagged(sample, bagged);
    return sample.at >= span.toAt;
  });
  return [...pieces];
}

/** Refuses unassigned spraying whose readings have been removed or lost. */
export async function needHeldSamples(
  reader: StreamReader,
  spans: readonly GunSpan[],
): Promise<void> {
  for (const span of spans) {
    for (const piece of (await reader.held(span)).filter((one) => overlap(one, span))) {
      const stored = sumOf(await piecesIn(reader, piece), (one) => one.powder);
      if (stored < piece.powder) throw new Refusal("samplesGone");
    }
  }
}

/** What happens to unassigned powder when some intervals find an owner, and others lose theirs. */
export async function heldChange(
  reader: StreamReader,
  taken: readonly GunSpan[],
  released: readonly GunSpan[] = [],
): Promise<HeldChange> {
  const touched = new Map<string, HeldPiece>();
  for (const span of taken) {
    for (const piece of await reader.held(span)) {
      if (overlap(piece, span)) touched.set(`${piece.fromAt} ${piece.serial}`, piece);
    }
  }
  const add: HeldPiece[] = [];
  for (const span of [...without([...touched.values()], taken), ...released]) {
    add.push(...(await piecesIn(reader, span)));
  }
  return { remove: taken, add };
}

type Burst = Pick<HeldPiece, "fromAt" | "toAt" | "wallAt"> & { pieces: HeldPiece[] };

/** Joins pieces, of one gun or several, wherever no pause lies between them. */
export function burstsOf(pieces: readonly HeldPiece[]): Burst[] {
  const bursts: Burst[] = [];
  for (const piece of [...pieces].sort((a, b) => a.fromAt - b.fromAt)) {
    const { fromAt, toAt, wallAt } = piece;
    const last = bursts[bursts.length - 1];
    if (last && fromAt - last.toAt < PAUSE_MS) {
      last.toAt = Math.max(last.toAt, toAt);
      last.pieces.push(piece);
    } else bursts.push({ fromAt, toAt, wallAt, pieces: [piece] });
  }
  return bursts;
}
