import { figureText, totalsView } from "@/components/runs/totals-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { WindowClass } from "@/design-system";
import type { LiveRun, OpenRun } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";

type RunHome =
  | { screen: "Board"; groupId: string }
  | { screen: "LiveControl"; serial: string }
  | { screen: "Run"; runId: number };

type Known = { hasGroup(id: string): boolean; hasGun(id: string): boolean };

/** Where a run is worked from; its own screen once its group or gun is gone. */
export function homeOf({ id, group, sessions }: RunRecord, known: Known): RunHome {
  if (group && known.hasGroup(group.id)) return { screen: "Board", groupId: group.id };
  const serial = !group && sessions.length === 1 ? sessions[0]?.gun.id : undefined;
  return serial && known.hasGun(serial)
    ? { screen: "LiveControl", serial }
    : { screen: "Run", runId: id };
}

function urgency({ record, gunsBack }: OpenRun): number {
  if (gunsBack.length > 0) return 2;
  return record.sessions.some((session) => session.state === "interrupted") ? 1 : 0;
}

/** Two runs fit on a tall phone, unless one needs room for its buttons. */
export function placesInBar(
  runs: readonly OpenRun[],
  room: { windowClass: WindowClass; tall: boolean },
): number {
  if (room.windowClass !== "phone") return room.windowClass === "wide" ? 3 : 2;
  return room.tall && runs.every((run) => urgency(run) === 0) ? 2 : 1;
}

/** The runs that get a place in the bar. Those that need the operator win one; the order stays. */
export function runsInBar(runs: readonly OpenRun[], places: number): OpenRun[] {
  const placed = [...runs].sort((a, b) => urgency(b) - urgency(a)).slice(0, places);
  return runs.filter((run) => placed.includes(run));
}

/** "12:41 · 14.86 kg · €136.92" */
export function barFigures(live: LiveRun, wording: Wording): string {
  const { time, powder, cost } = totalsView(live, wording).totals;
  const figures = cost.value ? [powder, cost] : [powder];
  return dotted(time.value, ...figures.map(figureText).map(wording.format.unbroken));
}

/** The runs in which a gun has come back, where none was waiting before. */
export function newlyBack(before: readonly OpenRun[], now: readonly OpenRun[]): OpenRun[] {
  const waited = before.filter((run) => run.gunsBack.length > 0).map((run) => run.record.id);
  return now.filter((run) => run.gunsBack.length > 0 && !waited.includes(run.record.id));
}
