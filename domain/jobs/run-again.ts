import { heldNow } from "@/domain/batch/group-actions";
import { sameSetpoints } from "@/domain/catalogue/presets";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import type { GunState, Setpoints } from "@/domain/guns/gun";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

const TOLERATED_REJECT_SHARE = 0.1;

export type JobSettings = {
  /** By serial, of the guns that have coated a good rack. */
  setpoints: Record<string, Setpoints>;
  /** The first of the racks that they come from. */
  from: RunRecord;
};

function isGood(run: RunRecord): boolean {
  const { parts, rejects } = run.weighIn;
  return (
    !runUsage(run).incomplete &&
    runEfficiency(run).problems.length === 0 &&
    (rejects ?? 0) <= (parts ?? 0) * TOLERATED_REJECT_SHARE
  );
}

const isWeighed = (run: RunRecord): number => Number(runEfficiency(run).plausible);

/** Each gun's setpoints from its last good rack, a weighed one before any other. `racks` come newest first. */
export function settingsToRepeat(
  racks: readonly RunRecord[],
  serials: readonly string[],
): JobSettings | null {
  const setpoints: JobSettings["setpoints"] = {};
  let from: RunRecord | null = null;
  for (const run of racks.filter(isGood).sort((a, b) => isWeighed(b) - isWeighed(a))) {
    for (const { gun, coated, tally, setpoints: held } of run.sessions) {
      if (!held || !coated || tally.powder === 0 || !serials.includes(gun.id)) continue;
      setpoints[gun.id] ??= held;
      from ??= run;
    }
  }
  return from && { setpoints, from };
}

/** How many linked guns hold other setpoints. `states` are those of `serials`. */
export const countDiffering = (
  { setpoints }: JobSettings,
  serials: readonly string[],
  states: readonly GunState[],
): number =>
  states.filter((state, index) => {
    const [held, wanted] = [heldNow(state), setpoints[serials[index] ?? ""]];
    return held && wanted && !sameSetpoints(held, wanted);
  }).length;
