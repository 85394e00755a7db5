import { heldChange } from "@/domain/held/pieces";
import type { HeldChange } from "@/domain/ports/recording-store";
import type { StreamReader } from "@/domain/ports/stream-reader";
import type { RunRecorder } from "@/domain/recording/run-recorder";
import {
  endAfter,
  freeSpan,
  lastRecordedAt,
  type RunEnd,
  spanOf,
  spansOf,
} from "@/domain/recording/run-spans";
import { SessionFold } from "@/domain/recording/session-fold";
import type { SessionRecorder } from "@/domain/recording/session-recorder";
import { common, without } from "@/domain/stream/gun-spans";
import { END_OF_STREAM, type GunSpan } from "@/domain/stream/stream";

/** Puts what was read into effect, at one instant, and gives the change to unassigned powder. */
type Intake = { apply(): HeldChange; end: RunEnd | null };

/** The sessions that must take in held readings: at Stop all that lack some, and else the resumed. */
export const sessionsBehind = ({ sessions, notes }: RunRecorder): SessionRecorder[] =>
  sessions.filter(
    (session) =>
      session.backlog ||
      (notes.stoppedAt !== null &&
        (!session.fold || (session.waitsForResume && session.lacks(session.stream.last)))),
  );

/** Counts a session again from storage, and catches up with what it records meanwhile. */
export async function recount(
  run: RunRecorder,
  session: SessionRecorder,
  reader: StreamReader,
  flush: () => Promise<void>,
): Promise<void> {
  const fold = new SessionFold(run.snapshot(), session.snapshot().flowFactor);
  let countedTo: number | null = null;
  const recorded = (): GunSpan | null => spanOf(session.snapshot());
  for (let span = recorded(); span && span.toAt !== countedTo; span = recorded()) {
    await flush();
    await fold.addStored(reader, span);
    countedTo = span.toAt;
  }
  session.recounted(fold);
  run.changed = run.recounted = true;
}

/**
 * Notes how far the streams have got. Once that much is stored, the function that it returns reads
 * what the run's sessions have missed. Recording goes on meanwhile.
 */
export function planTakeIn(run: RunRecorder, reader: StreamReader): () => Promise<Intake> {
  const { stoppedAt } = run.notes;
  const record = run.snapshot();
  const behind = sessionsBehind(run);
  const parts = run.sessions
    .filter((session) => behind.includes(session) || !session.fold)
    .map((session) => ({
      session,
      backlog: session.backlog,
      has: spanOf(session.snapshot()),
      heardAt: session.stream.last?.at ?? session.snapshot().span?.toAt ?? -Infinity,
    }));

  async function spanFor({ session, has, heardAt }: (typeof parts)[0]): Promise<GunSpan | null> {
    if (!behind.includes(session)) return has;
    const { serial, earliestAt: fromAt } = session;
    const wanted = { serial, fromAt: has?.fromAt ?? fromAt, toAt: stoppedAt ?? END_OF_STREAM };
    const free = await freeSpan(reader, wanted, { runIds: [run.id], has });
    return free && { ...free, toAt: Math.min(free.toAt, heardAt) };
  }

  async function endOf(spans: readonly (GunSpan | null)[], stopAt: number): Promise<RunEnd> {
    const resumed = parts.filter((part) => part.backlog).map((part) => part.heardAt);
    const recordedAt = Math.max(lastRecordedAt(record), ...resumed);
    const heard: GunSpan[] = [];
    for (const span of spans.flatMap((one) => one ?? [])) {
      const heads = await reader.heads({ ...span, fromAt: Math.max(span.fromAt, recordedAt) });
      heard.push(...heads.map((head) => common(head, span)));
    }
    return endAfter(recordedAt, heard, stopAt);
  }

  return async () => {
    const spans = await Promise.all(parts.map(spanFor));
    const end = stoppedAt === null ? null : await endOf(spans, stoppedAt);
    const folds: SessionFold[] = [];
    for (const [index, { session }] of parts.entries()) {
      const [span, fold] = [
        spans[index],
        session.fold?.copy() ?? new SessionFold(record, session.snapshot().flowFactor),
      ];
      const toAt = end?.cutOff ? end.at : END_OF_STREAM;
      folds.push(span ? await fold.addStored(reader, common(span, { ...span, toAt })) : fold);
    }
    const gained = (): GunSpan[] => {
      const sessions = parts.flatMap(
        ({ session }, at) => folds[at]?.totals(session.snapshot()) ?? [],
      );
      return without(spansOf({ ...record, sessions }), spansOf(record));
    };
    const { add } = await heldChange(reader, gained());

    function apply(): HeldChange {
      for (const [index, { session, backlog }] of parts.entries()) {
        session.fold = folds[index] ?? null;
        // Any other backlog began later, so more has been missed.
        if (!backlog || backlog !== session.backlog) continue;
        session.backlog = null;
        const untilAt = run.notes.stoppedAt ?? END_OF_STREAM;
        for (const sample of backlog) {
          if (session.lacks(sample) && sample.at <= untilAt) session.fold?.add(sample);
        }
      }
      run.changed = true;
      return { remove: gained(), add };
    }
    return { apply, end };
  };
}
