import type { OwnedSpan, StreamReader } from "@/domain/ports/stream-reader";
import { Refusal } from "@/domain/refusal";
import { lastInstantOf } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";
import { countReadings } from "@/domain/stream/replay";
import { END_OF_STREAM, type GunSpan } from "@/domain/stream/stream";

// The rules for where a run lies in its guns' streams. Taps and mends both follow them.

/** When all its guns have been silent for longer, a run is cut off. */
export const LONG_SILENCE_MS = 30 * 60_000;

export type RunEnd = { at: number; cutOff: boolean };

export const inStreamTime = (run: RunRecord, instant: number): number =>
  run.streamAt + instant - run.startedAt;

export const streamEndOf = (run: RunRecord): number => inStreamTime(run, lastInstantOf(run));

export const spanOf = ({ gun, span }: SessionRecord): GunSpan | null =>
  span && { serial: gun.id, fromAt: span.fromAt, toAt: span.toAt };

export const spansOf = (run: RunRecord): GunSpan[] =>
  run.sessions.flatMap((session) => spanOf(session) ?? []);

export const lastRecordedAt = (run: RunRecord): number =>
  Math.max(run.streamAt, ...spansOf(run).map((span) => span.toAt));

/** Next rack opens a gun's new session with its last reading, if that is fresh. */
export const carriesOver = (lastAt: number, nextRackAt: number): boolean =>
  nextRackAt - lastAt < INTERVAL_CAP_MS;

/** Where a Stop ends a run that last recorded at `recordedAt`, if its guns then reported in `heard`. */
export function endAfter(recordedAt: number, heard: readonly GunSpan[], stopAt: number): RunEnd {
  let heardAt = recordedAt;
  for (const { fromAt, toAt } of [...heard].sort((a, b) => a.fromAt - b.fromAt)) {
    if (fromAt - heardAt > LONG_SILENCE_MS) break;
    heardAt = Math.max(heardAt, toAt);
  }
  const cutOff = stopAt - heardAt > LONG_SILENCE_MS;
  return { at: cutOff ? heardAt : stopAt, cutOff };
}

/** Each session ends on its own timeline, so a gun's drifting tick makes no missing time. */
export function endRun(run: RunRecord, { at, cutOff }: RunEnd): RunRecord {
  const endedAt = run.startedAt + Math.max(0, at - run.streamAt);
  const sessions = run.sessions.map((session): SessionRecord => {
    const { span, lastSampleAt } = session;
    if (!span || lastSampleAt === null) return { ...session, state: "notRecorded", endedAt };
    const ownEnd = lastSampleAt + Math.max(0, at - span.toAt);
    return { ...session, state: "completed", endedAt: ownEnd, didNotSpray: false };
  });
  return { ...run, endedAt, cutOff, sessions };
}

/** What runs other than these own of a span. An open one will take in all that follows it. */
export async function ownedByOthers(
  reader: StreamReader,
  span: GunSpan,
  runIds: readonly number[],
): Promise<OwnedSpan[]> {
  return (await reader.owned(span))
    .filter((owner) => !runIds.includes(owner.runId))
    .map((owner) => (owner.open ? { ...owner, toAt: END_OF_STREAM } : owner));
}

/**
 * The part of `wanted` that a session may have, which is all in one piece: the piece around what it
 * has, or else the longest. It may share its first and last reading with its neighbours.
 */
export async function freeSpan(
  reader: StreamReader,
  wanted: GunSpan,
  own: { runIds: readonly number[]; has: GunSpan | null },
): Promise<GunSpan | null> {
  const pieces: GunSpan[] = [];
  let { fromAt } = wanted;
  const owners = await ownedByOthers(reader, wanted, own.runIds);
  for (const owner of owners) {
    pieces.push({ ...wanted, fromAt, toAt: owner.fromAt });
    fromAt = Math.max(fromAt, owner.toAt);
  }
  const { has } = own;
  const free = [...pieces, { ...wanted, fromAt }]
    .filter((piece) => piece.fromAt <= piece.toAt && piece.fromAt < END_OF_STREAM)
    .filter((piece) => !has || (piece.fromAt <= has.fromAt && piece.toAt >= has.toAt));
  const [longest] = free.sort((a, b) => b.toAt - b.fromAt - (a.toAt - a.fromAt));
  const wasElsewhere = owners.some(
    (owner) => owner.toAt > wanted.fromAt && !carriesOver(owner.fromAt, wanted.toAt),
  );
  if (!longest || has || !wasElsewhere || longest.toAt === END_OF_STREAM) return longest ?? has;
  // The first or last reading of that other run alone makes no session.
  return (await countReadings(reader, longest)) > 1 ? longest : null;
}

/** Refuses a run whose samples have been removed or lost, since it cannot be counted again. */
export async function needWholeSamples(reader: StreamReader, run: RunRecord): Promise<void> {
  for (const session of run.sessions) {
    const span = spanOf(session);
    const stored = span ? await countReadings(reader, span) : 0;
    if (stored !== session.samples) throw new Refusal("samplesGone");
  }
}

/** None of its guns has been in a later run. */
export async function isLatestOfItsGuns(reader: StreamReader, run: RunRecord): Promise<boolean> {
  for (const span of spansOf(run)) {
    const later = { ...span, fromAt: span.toAt, toAt: END_OF_STREAM };
    const owners = await ownedByOthers(reader, later, [run.id]);
    if (owners.some((owner) => owner.fromAt >= span.toAt)) return false;
  }
  return true;
}
