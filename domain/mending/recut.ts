import type { RunWrite } from "@/domain/ports/recording-store";
import type { StreamReader } from "@/domain/ports/stream-reader";
import {
  endAfter,
  endRun,
  freeSpan,
  lastRecordedAt,
  type RunEnd,
  spanOf,
} from "@/domain/recording/run-spans";
import { quartersOf, SessionFold } from "@/domain/recording/session-fold";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import type { GunSpan } from "@/domain/stream/stream";

/** Counts a run from its start to `end`, each session from the span that it is given. */
export async function recut(
  reader: StreamReader,
  outline: RunRecord,
  spanFor: (session: SessionRecord) => GunSpan | null | Promise<GunSpan | null>,
  end: RunEnd,
): Promise<RunWrite> {
  const folds: SessionFold[] = [];
  const sessions: SessionRecord[] = [];
  for (const session of outline.sessions) {
    const [span, fold] = [await spanFor(session), new SessionFold(outline, session.flowFactor)];
    if (span) await fold.addStored(reader, { ...span, toAt: Math.min(span.toAt, end.at) });
    folds.push(fold);
    sessions.push(fold.settled(session));
  }
  const counted = { ...outline, mended: true, sessions };
  const stop = endAfter(lastRecordedAt(counted), [], end.at);
  const run = endRun(counted, stop.cutOff ? stop : end);
  return { run, totalsOnly: false, quarters: quartersOf(folds) };
}

/**
 * The same for a run that is to reach further: each gun gives what it reported in the run's span and
 * no run but those `replaced` owns. Where the run begins as before, so do its sessions.
 */
export function stretchOver(
  reader: StreamReader,
  outline: RunRecord,
  replaced: readonly RunRecord[],
  end: RunEnd,
): Promise<RunWrite> {
  const runIds = replaced.map((run) => run.id);
  const sameStart = replaced.some((run) => run.streamAt === outline.streamAt);
  return recut(
    reader,
    outline,
    (session) => {
      if (session.didNotSpray) return null;
      const has = spanOf(session);
      const fromAt =
        has && sameStart ? has.fromAt : Math.min(outline.streamAt, has?.fromAt ?? Infinity);
      return freeSpan(reader, { serial: session.gun.id, fromAt, toAt: end.at }, { runIds, has });
    },
    end,
  );
}
