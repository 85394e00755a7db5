import { settingsText } from "@/components/efficiency/settings-text";
import { gunNames } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { quotient } from "@/core/numbers";
import type { IconId, Tone } from "@/design-system";
import { type Standing, standingOf, type Usual } from "@/domain/analysis/usual";
import { couldExplain, retestBetween } from "@/domain/bag-test/retest";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import { coatersOf, settingsKeyOf, settingsOf } from "@/domain/runs/run-settings";

/** Differences smaller than these explain nothing. */
const IDLE_SHARE_APART = 0.1;
const PARTS_SHARE_APART = 0.15;

const MARKS: Record<Standing, { icon: IconId; tone: Tone }> = {
  low: { icon: "trending-down", tone: "loss" },
  usual: { icon: "donut-large", tone: "efficiency" },
  high: { icon: "trending-up", tone: "efficiency" },
  overstated: { icon: "warning-amber", tone: "powder" },
};

/** A first pass with nothing to hold it against is neither good nor bad. */
export const standingMark = (standing: Standing | null): { icon: IconId; tone: Tone } =>
  standing ? MARKS[standing] : { icon: "donut-large", tone: "neutral" };

export type StandingView = ReturnType<typeof standingMark> & {
  standing: Standing;
  /** "12 points under this job’s usual 58%" */
  text: string;
  basis: string;
};

export function standingView(
  run: RunRecord,
  usual: Usual | null,
  { t, format }: Wording,
): StandingView | null {
  const standing = standingOf(run, usual);
  if (!usual || !standing) return null;
  const count = Math.round(Math.abs((runEfficiency(run).efficiencyPct ?? 0) - usual.passPct));
  const pct = format.amount("percent", usual.passPct);
  return {
    ...MARKS[standing],
    standing,
    text: t(`efficiency.standing.${standing}`, { points: count, usual: pct }),
    basis: t("efficiency.standing.basis", { count: usual.racks }),
  };
}

export type Difference = { icon: IconId; label: string };

/** What the recording says was different, apart from flow flags. */
export function differencesOf(
  run: RunRecord,
  usual: Usual,
  { example, halfway }: Record<"example" | "halfway", RunRecord>,
  wording: Wording,
): Difference[] {
  const { t, format } = wording;
  const found: Difference[] = [];
  const add = (
    icon: IconId,
    name: "settings" | "guns" | "idle" | "parts" | "lot" | "powder",
    own: string,
    usually: string,
  ): void => {
    found.push({ icon, label: t(`efficiency.differed.${name}`, { own, usually }) });
  };
  const { idleMs, countedMs, missingMs, incomplete } = runUsage(run);
  const { estimate, efficiencyPct } = runEfficiency(run);
  const { parts } = run.weighIn;
  const idleShare = quotient(idleMs, countedMs) ?? 0;
  const share = (of: number): string => format.amount("percent", of * 100, 0);
  const named = (name?: string): string => name || t("efficiency.differed.unnamed");

  if (settingsKeyOf(run) !== usual.settings) {
    const [own, theirs] = [settingsOf(run), settingsOf(example)];
    add(
      "tune",
      "settings",
      settingsText(own, [theirs], wording),
      settingsText(theirs, [own], wording),
    );
  }
  const [guns, usualGuns] = [coatersOf(run).length, coatersOf(example).length];
  if (guns !== usualGuns && guns !== coatersOf(halfway).length) {
    add("sensors", "guns", format.number(guns), format.number(usualGuns));
  }
  const retest = retestBetween([run, halfway]);
  if (couldExplain(retest, efficiencyPct ?? 0, usual.passPct)) {
    const label = t("efficiency.differed.retested", { guns: gunNames(retest.sessions, wording) });
    found.push({ icon: "scale", label });
  }
  if (Math.abs(idleShare - usual.idleShare) > IDLE_SHARE_APART) {
    add("timer", "idle", share(idleShare), share(usual.idleShare));
  }
  if (parts && usual.parts && Math.abs(parts / usual.parts - 1) > PARTS_SHARE_APART) {
    add("grid-view", "parts", format.number(parts), format.number(usual.parts, 0));
  }
  if (run.powder?.id !== example.powder?.id) {
    add("grain", "powder", named(run.powder?.name), named(example.powder?.name));
  }
  if (run.lot !== usual.lot) add("inventory-2", "lot", named(run.lot), named(usual.lot));
  if (incomplete) {
    const time = format.duration(missingMs);
    const label =
      missingMs > 0 ? t("efficiency.differed.gaps", { time }) : t("efficiency.marker.atMost");
    found.push({ icon: "link-off", label });
  }
  if (estimate !== usual.estimate) {
    found.push({
      icon: "scale",
      label: t(`efficiency.differed.${estimate ? "estimated" : "weighed"}`),
    });
  }
  return found;
}
