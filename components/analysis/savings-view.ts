import { settingsNames } from "@/components/analysis/comparison-view";
import type { Wording } from "@/components/wording";
import { sumOf } from "@/core/numbers";
import type { IconId, InkTone } from "@/design-system";
import type { Comparison, JobOutlook, SettingsRow } from "@/domain/analysis/comparison";
import type { Contender, Win } from "@/domain/analysis/savings";
import type { MoneyByCurrency } from "@/domain/costs/costs";

/** A sentence whose end is stressed. */
type Finding = { text: string; stressed: string };

type Advice = { icon: IconId; tone: InkTone; lead?: string; findings: Finding[]; basis?: string };

const scaled = (money: MoneyByCurrency, by: number): MoneyByCurrency =>
  Object.fromEntries(Object.entries(money).map(([currency, amount]) => [currency, amount * by]));

/** Spared powder is all overspray, so most of it would have been reclaimed anyway. */
function lessText({ kg, share }: Win, { sound, worth }: SettingsRow, wording: Wording): string {
  const { t, format } = wording;
  const mass = format.amount("mass", kg);
  if (Object.keys(worth).length === 0) return t("analysis.save.less", { mass });
  const money = (part: number): string =>
    format.atLeast(format.moneyByCurrency(scaled(worth, part)), sound.counts.unpriced > 0);
  if (sound.reclaimedKg === null || sound.counts.noReclaim > 0) {
    return t("analysis.save.lessAndCost", { mass, cost: money(share) });
  }
  const lostShare = sound.lostKg / (sound.lostKg + sound.reclaimedKg);
  return t("analysis.save.lessAndNet", { mass, net: money(share * lostShare), cost: money(share) });
}

/** Blank where no job in the period has a sound rack. */
export function savingsView(comparison: Comparison | null, wording: Wording): Advice {
  const { t, format } = wording;
  const waiting = { icon: "hourglass-empty", tone: "muted" } as const;
  const plain = (text: string): Finding[] => [{ text, stressed: "" }];
  const tooFew = { ...waiting, lead: t("analysis.save.tooFew") };
  if (!comparison) return { ...tooFew, findings: plain(t("analysis.save.nothingWeighed")) };
  const { saving, rows, racksNeeded: needed, racksToTell: count } = comparison;
  if (!saving) return { ...tooFew, findings: plain(t("analysis.save.noJob")) };
  if (saving.verdict === "tooFew") {
    return { ...tooFew, findings: plain(t("analysis.save.needs", { needed })) };
  }

  const rowOf = ({ settings }: Contender): SettingsRow | undefined =>
    rows.find((row) => row.key === settings);
  function nameOf(one: Contender): string {
    const row = rowOf(one);
    return row ? settingsNames(row, rows, wording).label : "";
  }
  const pairText = ({ better, worse }: Pick<Win, "better" | "worse">) => ({
    better: nameOf(better),
    worse: nameOf(worse),
    high: format.amount("percent", better.efficiencyPct),
    low: format.amount("percent", worse.efficiencyPct),
  });
  const racks = sumOf(saving.contenders, ({ scatter }) => scatter.count);
  const basis = t("analysis.save.basis", { count: racks });

  if (saving.verdict === "unclear") {
    const text = t("analysis.save.scatter", pairText(saving.closest));
    const stressed = count === null ? t("analysis.save.level") : t("analysis.save.more", { count });
    return { ...waiting, lead: t("analysis.save.unclear"), findings: [{ text, stressed }], basis };
  }

  const findings = saving.wins.map((win): Finding => {
    const [pair, row] = [pairText(win), rowOf(win.worse)];
    if (win.withheld === null) {
      const stressed = row ? lessText(win, row, wording) : "";
      return { text: t("analysis.save.spared", pair), stressed };
    }
    return {
      text: t("analysis.save.beats", pair),
      stressed: t(`analysis.save.withheld.${win.withheld}`, {
        high: format.amount("percent", win.better.rejectsPct),
        low: format.amount("percent", win.worse.rejectsPct),
      }),
    };
  });
  return saving.verdict === "found"
    ? { icon: "savings", tone: "efficiency", findings, basis }
    : { icon: "warning-amber", tone: "powder", lead: t("analysis.save.worse"), findings, basis };
}

/** The other jobs that have a saving, the largest first. */
export function otherSavings(
  outlooks: readonly JobOutlook[],
  shown: JobOutlook | undefined,
  { t, format }: Wording,
): { id: string; name: string; value: string }[] {
  return outlooks.flatMap(({ job, saving }) =>
    job && job.id !== shown?.job?.id && saving?.verdict === "found"
      ? { ...job, value: t("analysis.save.mass", { mass: format.amount("mass", saving.kg) }) }
      : [],
  );
}
