import { rackDepositKg } from "@/domain/efficiency/deposit";
import { stretchOver } from "@/domain/mending/recut";
import type { RunWrite } from "@/domain/ports/recording-store";
import type { StreamReader } from "@/domain/ports/stream-reader";
import { spansOf, streamEndOf } from "@/domain/recording/run-spans";
import { Refusal } from "@/domain/refusal";
import { NOTE_MAX_LENGTH, type RunRecord, type SessionRecord } from "@/domain/runs/run";
import { without } from "@/domain/stream/gun-spans";

const sessionOf = (run: RunRecord, { gun }: SessionRecord): SessionRecord | undefined =>
  run.sessions.find((session) => session.gun.id === gun.id);

export const haveSameGuns = (a: RunRecord, b: RunRecord): boolean =>
  a.sessions.length === b.sessions.length && a.sessions.every((one) => sessionOf(b, one));

const isWeighed = (run: RunRecord): boolean => rackDepositKg(run.weighIn) !== null;

/** Refuses a result that would drop readings of the runs that it replaces. */
export function needAllKept(before: readonly RunRecord[], { run }: RunWrite): void {
  if (without(before.flatMap(spansOf), spansOf(run)).length > 0)
    throw new Refusal("takenMeanwhile");
}

export async function joinRuns(
  reader: StreamReader,
  earlier: RunRecord,
  later: RunRecord,
  weighInOf = isWeighed(later) && !isWeighed(earlier) ? "later" : "earlier",
): Promise<RunWrite> {
  if (earlier.id === later.id || !haveSameGuns(earlier, later)) throw new Refusal("nothingToMend");
  const weighed = weighInOf === "later" ? later : earlier;
  const outline: RunRecord = {
    ...earlier,
    weighIn: { ...weighed.weighIn, beforeKg: weighed.weighIn.beforeKg ?? earlier.weighIn.beforeKg },
    note: [...new Set([earlier.note, later.note])]
      .filter(Boolean)
      .join("\n")
      .slice(0, NOTE_MAX_LENGTH),
    deleted: {
      sessions: Math.max(earlier.deleted.sessions, later.deleted.sessions),
      coatedKg: earlier.deleted.coatedKg + later.deleted.coatedKg,
      hidPowder: earlier.deleted.hidPowder || later.deleted.hidPowder,
    },
    sessions: earlier.sessions.map((session) => ({
      ...session,
      coated: sessionOf(weighed, session)?.coated ?? true,
      didNotSpray: session.didNotSpray && sessionOf(later, session)?.didNotSpray === true,
    })),
  };
  const end = { at: Math.max(streamEndOf(earlier), streamEndOf(later)), cutOff: later.cutOff };
  const joined = await stretchOver(reader, outline, [earlier, later], end);
  needAllKept([earlier, later], joined);
  return joined;
}
