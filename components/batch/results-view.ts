import { actionText, changeText } from "@/components/batch/change-text";
import type { GunLine } from "@/components/batch/gun-lines";
import type { NameOf } from "@/components/batch/preview-view";
import { commandOutcomeView } from "@/components/guns/outcome-view";
import { setpointsText } from "@/components/guns/setpoints-text";
import type { Wording } from "@/components/wording";
import type { IconId, InkTone } from "@/design-system";
import {
  type Batch,
  countResults,
  type GunResult,
  isApplied,
  isWaiting,
} from "@/domain/batch/batch";
import type { Setpoints } from "@/domain/guns/gun";
import { holdsAllOf, sameFieldsOf } from "@/domain/guns/setpoint-rules";

export type ResultsView = { eyebrow: string; title: string; lines: GunLine[] };

const WAITING = { icon: "hourglass-top", tone: "muted" } as const;

/** "3 of 5 applied", with the look of the worst result so far. */
export function resultsMark(
  batch: Batch,
  { t }: Wording,
): { label: string; icon: IconId; tone: InkTone } {
  const count = countResults(batch);
  const label = t(batch.restoring ? "batch.results.restored" : "batch.results.applied", count);
  if (count.failed > 0) return { label, icon: "error", tone: "loss" };
  return count.waiting > 0
    ? { label, ...WAITING }
    : { label, icon: "check-circle", tone: "efficiency" };
}

function lineOf(
  { before, change, omission, outcome, overtaken }: GunResult,
  held: Setpoints | null,
  wording: Wording,
): Omit<GunLine, "serial" | "name"> {
  const { t } = wording;
  if (omission) {
    const verdict = t("devices.outcome.notApplied");
    return { icon: "error", tone: "loss", verdict, details: [t(`batch.omission.${omission}`)] };
  }
  const asked = changeText(before, change, wording);
  if (!outcome) return { ...WAITING, verdict: t("batch.results.sending"), details: [asked] };
  const {
    label: verdict,
    reason,
    icon,
    tone,
  } = commandOutcomeView(outcome, wording, held !== null);
  if (outcome.status === "applied") return { icon, tone, verdict, details: [asked] };
  if (held && holdsAllOf(held, change)) {
    const values = setpointsText(sameFieldsOf(held, change), wording);
    const heldAlready = before && holdsAllOf(before, change);
    const details = [
      reason,
      t(`batch.results.${heldAlready ? "stillHolds" : "holds"}`, { values }),
    ];
    return { icon: "info", tone: "powder", verdict, details };
  }
  if (outcome.status === "replaced") return { icon, tone, verdict, details: [reason, asked] };
  // From what it holds by now, since that is what a retry would replace.
  const retry = overtaken
    ? t("batch.results.overtaken")
    : changeText(held ?? before, change, wording);
  return { icon, tone, verdict, details: [reason, retry] };
}

const rankOf = (result: GunResult): number => (isApplied(result) ? 2 : isWaiting(result) ? 1 : 0);

/** What needs attention comes first. `heldBy` is blank for a gun without a link. */
export function resultsView(
  batch: Batch,
  guns: { nameOf: NameOf; heldBy(serial: string): Setpoints | null },
  wording: Wording,
): ResultsView {
  return {
    eyebrow: batch.restoring
      ? wording.t("batch.action.restore")
      : actionText(batch.action, wording),
    title: resultsMark(batch, wording).label,
    lines: [...batch.results]
      .sort((a, b) => rankOf(a) - rankOf(b))
      .map((result) => ({
        serial: result.serial,
        name: guns.nameOf(result.serial),
        ...lineOf(result, guns.heldBy(result.serial), wording),
      })),
  };
}
