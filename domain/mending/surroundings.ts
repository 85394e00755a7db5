import { burstsOf, piecesIn } from "@/domain/held/pieces";
import type { Pause } from "@/domain/mending/mender";
import type { HeldPiece, OwnedSpan, StreamReader } from "@/domain/ports/stream-reader";
import { lastRecordedAt, spansOf } from "@/domain/recording/run-spans";
import type { RunStart } from "@/domain/recording/session-fold";
import type { RunRecord } from "@/domain/runs/run";
import { steadyShift } from "@/domain/stream/block";
import { common } from "@/domain/stream/gun-spans";
import type { BlockHead, GunSpan } from "@/domain/stream/stream";

/** Runs further apart than this are not offered as neighbours. */
const NEIGHBOURHOOD_MS = 4 * 3_600_000;

/** This long without powder is a break, and no part of a rack. */
const LONG_IDLE_MS = 5 * 60_000;
/** After a break, a rack begins this long before its first powder. */
const LEAD_MS = 1000;

const onTimeline = (run: RunRecord, at: number): number => run.startedAt + at - run.streamAt;

export async function pausesOf(reader: StreamReader, run: RunRecord): Promise<Pause[]> {
  const pieces: HeldPiece[] = [];
  for (const span of spansOf(run)) pieces.push(...(await piecesIn(reader, span)));
  return burstsOf(pieces).flatMap((burst, index, bursts) => {
    const next = bursts[index + 1];
    if (!next) return [];
    const [fromAt, toAt] = [onTimeline(run, burst.toAt), onTimeline(run, next.fromAt)];
    // All of a break goes to the earlier part, whose summary offers to cut it off.
    const isBreak = toAt - fromAt >= LONG_IDLE_MS;
    return { fromAt, toAt, splitAt: isBreak ? toAt - LEAD_MS : Math.round((fromAt + toAt) / 2) };
  });
}

/** A Start at this stream time. The wall clock may have been set since the run began. */
export async function startWithin(
  reader: StreamReader,
  run: RunRecord,
  streamAt: number,
): Promise<RunStart> {
  const heads: BlockHead[] = [];
  for (const { serial } of spansOf(run)) {
    heads.push(...(await reader.heads({ serial, fromAt: run.streamAt, toAt: streamAt + LEAD_MS })));
  }
  const [latest] = heads.sort((a, b) => b.fromAt - a.fromAt);
  const ownShiftMs = run.startedAt - run.streamAt;
  return {
    streamAt,
    startedAt: streamAt + steadyShift(latest?.wallShiftMs ?? ownShiftMs, ownShiftMs),
  };
}

/** Where a long idle end begins. Blank for a run without one, or that sprayed nothing. */
export async function idleSinceOf(reader: StreamReader, run: RunRecord): Promise<number | null> {
  let endAt = -Infinity;
  for (const span of spansOf(run)) {
    const heads = (await reader.heads(span)).filter((head) => head.sprays);
    for (const head of heads.reverse()) {
      const pieces = await piecesIn(reader, common(span, { ...head, toAt: head.toAt + 1 }));
      endAt = Math.max(endAt, ...pieces.map((piece) => piece.toAt));
      if (pieces.length > 0) break;
    }
    // One gun that sprayed to the end settles it, and the others need not be read.
    if (lastRecordedAt(run) - endAt < LONG_IDLE_MS) return null;
  }
  return endAt === -Infinity ? null : onTimeline(run, endAt);
}

/** The ids of the nearest runs, of any of these guns, before and after a part of their streams. */
export async function nearestRuns(
  reader: StreamReader,
  spans: readonly GunSpan[],
  ownId?: number,
): Promise<{ earlier?: number; later?: number }> {
  const before: OwnedSpan[] = [];
  const after: OwnedSpan[] = [];
  for (const { serial, fromAt, toAt } of spans) {
    const around = { serial, fromAt: fromAt - NEIGHBOURHOOD_MS, toAt: toAt + NEIGHBOURHOOD_MS };
    for (const owner of await reader.owned(around)) {
      if (owner.runId !== ownId) (owner.fromAt < fromAt ? before : after).push(owner);
    }
  }
  return {
    earlier: before.sort((a, b) => b.toAt - a.toAt)[0]?.runId,
    later: after.sort((a, b) => a.fromAt - b.fromAt)[0]?.runId,
  };
}
