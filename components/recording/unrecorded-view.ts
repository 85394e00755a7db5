import { gunNames } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { sumOf } from "@/core/numbers";
import type { Spell } from "@/domain/held/held-ledger";
import type { OpenRun } from "@/domain/recording/recorder";

/** A gun that its run waits for has that run's notice, whose Resume takes its spraying in. */
export function outsideRuns(serials: readonly string[], runs: readonly OpenRun[]): string[] {
  const sessions = runs.flatMap((run) => run.record.sessions);
  return serials.filter((id) => !sessions.some((one) => one.gun.id === id && !one.didNotSpray));
}

/** Several guns' spells as one, from the first of them. */
export function joinSpells(spells: readonly Spell[]): Spell | null {
  const [first] = [...spells].sort((a, b) => a.fromAt - b.fromAt);
  return first ? { ...first, powderKg: sumOf(spells, (spell) => spell.powderKg) } : null;
}

/** The guns are named only beside a run, where the others do record. */
export function unrecordedTitle(names: readonly string[] | null, wording: Wording): string {
  if (!names) return wording.t("unassigned.live.title");
  const guns = gunNames(
    names.map((name) => ({ gun: { name } })),
    wording,
  );
  return wording.t("unassigned.live.titleOf", { guns });
}
