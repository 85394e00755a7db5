import type { GunGroup } from "@/domain/catalogue/entries";
import type { Rack } from "@/domain/flow/flow-judge";
import type { OpenRun } from "@/domain/recording/recorder";
import { isOpenSession, type RunRecord } from "@/domain/runs/run";

/** The open runs that touch a group. */
export type GroupRuns = {
  /** Started from this group's board. */
  own: OpenRun | null;
  /** Started elsewhere, with the members that each one holds. */
  others: readonly { run: OpenRun; serials: readonly string[] }[];
};

/** A member's part in recording. `leftOut` is a gun that the group's run was started without. */
export type MemberState =
  | { kind: "noRun" | "recording" | "interrupted" | "notRecorded" | "leftOut" }
  | { kind: "elsewhere"; run: RunRecord };

export const rackOf = ({ record }: OpenRun): Rack => ({
  serials: record.sessions.filter(isOpenSession).map((session) => session.gun.id),
  powderId: record.powder?.id,
});

export function runsOfGroup(group: GunGroup, openRuns: readonly OpenRun[]): GroupRuns {
  const own = openRuns.find((run) => run.record.group?.id === group.id) ?? null;
  const others = openRuns
    .filter((run) => run !== own)
    .map((run) => ({
      run,
      serials: group.serials.filter((id) =>
        run.record.sessions.some((session) => session.gun.id === id && isOpenSession(session)),
      ),
    }))
    .filter(({ serials }) => serials.length > 0);
  return { own, others };
}

export function memberStateOf(serial: string, { own, others }: GroupRuns): MemberState {
  const holder = others.find(({ serials }) => serials.includes(serial));
  if (holder) return { kind: "elsewhere", run: holder.run.record };
  if (!own) return { kind: "noRun" };
  const state = own.record.sessions.find((session) => session.gun.id === serial)?.state;
  return { kind: state === undefined || state === "completed" ? "leftOut" : state };
}
