import { settingsNames } from "@/components/analysis/comparison-view";
import { gunNames } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { sumOf } from "@/core/numbers";
import type { IconId, InkTone } from "@/design-system";
import type { Comparison, JobOutlook, SettingsRow } from "@/domain/analysis/comparison";
import type { MoreRacks, NextStep, Win } from "@/domain/analysis/savings";
import { couldExplain, retestBetween } from "@/domain/bag-test/retest";
import type { MoneyByCurrency } from "@/domain/costs/costs";

/** A sentence whose end is stressed. */
type Finding = { text: string; stressed: string };

type Advice = {
  icon: IconId;
  tone: InkTone;
  lead?: string;
  findings: Finding[];
  caution?: string;
  basis?: string;
};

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

type Pair = Pick<Win, "better" | "worse">;

const WAITING = { icon: "hourglass-empty", tone: "muted" } as const;

const rowOf = ({ rows }: Comparison, { settings }: { settings: string }): SettingsRow | undefined =>
  rows.find((row) => row.key === settings);

function nameOf(comparison: Comparison, one: { settings: string }, wording: Wording): string {
  const row = rowOf(comparison, one);
  return row ? settingsNames(row, comparison.rows, wording).label : "";
}

const pairText = (
  comparison: Comparison,
  { better, worse }: Pair,
  wording: Wording,
): Record<"better" | "worse" | "high" | "low", string> => ({
  better: nameOf(comparison, better, wording),
  worse: nameOf(comparison, worse, wording),
  high: wording.format.amount("percent", better.efficiencyPct),
  low: wording.format.amount("percent", worse.efficiencyPct),
});

/** "7 on “41% powder” and 5 on “Black”" */
function racksWanted(
  comparison: Comparison,
  more: MoreRacks,
  wording: Wording,
): { count: number; where: string } {
  const { t } = wording;
  const [first = "", second] = more.map((one) =>
    t(more.length > 1 ? "analysis.save.racksOn" : "analysis.save.on", {
      racks: one.racks,
      name: nameOf(comparison, one, wording),
    }),
  );
  return {
    count: sumOf(more, ({ racks }) => racks),
    where: second ? t("analysis.save.both", { first, second }) : first,
  };
}

function tooFewText(comparison: Comparison | null, wording: Wording): string {
  const { t } = wording;
  if (!comparison) return t("analysis.save.nothingWeighed");
  const { job, rows, racksNeeded: needed } = comparison;
  if (!job) return t("analysis.save.noJob");
  const tried = rows
    .filter((row) => row.settings)
    .map(({ key, sound }) => ({ settings: key, racks: needed - sound.runs }))
    .sort((a, b) => a.racks - b.racks);
  if (tried.length < 2) return t("analysis.save.needs", { needed });
  const more = tried.slice(0, 2).filter(({ racks }) => racks > 0);
  return t("analysis.save.lacks", racksWanted(comparison, more, wording));
}

function nextStepText(comparison: Comparison, step: NextStep, wording: Wording): string {
  const { t } = wording;
  if (step.kind === "none") {
    return t("analysis.save.level", { count: Math.max(1, Math.ceil(step.widestGap)) });
  }
  const wanted = racksWanted(comparison, step.more, wording);
  return t(`analysis.save.${step.kind}`, { ...wanted, gap: step.gap });
}

function findingOf(comparison: Comparison, win: Win, wording: Wording): Finding {
  const { t, format } = wording;
  const [pair, row] = [pairText(comparison, win, wording), rowOf(comparison, win.worse)];
  if (win.withheld === null) {
    const stressed = row ? lessText(win, row, wording) : "";
    return { text: t("analysis.save.spared", pair), stressed };
  }
  const uncounted = win.withheld === "rejects" && win.worse.rejectsPct === null;
  return {
    text: t("analysis.save.beats", pair),
    stressed: t(`analysis.save.withheld.${uncounted ? "uncounted" : win.withheld}`, {
      high: format.amount("percent", win.better.rejectsPct),
      low: format.amount("percent", win.worse.rejectsPct),
    }),
  };
}

function retestCaution(
  comparison: Comparison,
  wins: readonly Win[],
  wording: Wording,
): string | undefined {
  for (const { better, worse } of wins) {
    const retest = retestBetween(
      [better, worse].flatMap((one) => rowOf(comparison, one)?.ends ?? []),
    );
    if (couldExplain(retest, better.efficiencyPct, worse.efficiencyPct)) {
      return wording.t("analysis.save.retested", { guns: gunNames(retest.sessions, wording) });
    }
  }
  return undefined;
}

/** `comparison` is blank where no job in the period has a sound rack. */
export function savingsView(comparison: Comparison | null, wording: Wording): Advice {
  const { t } = wording;
  if (!comparison?.saving || comparison.saving.verdict === "tooFew") {
    const findings = [{ text: tooFewText(comparison, wording), stressed: "" }];
    return { ...WAITING, lead: t("analysis.save.tooFew"), findings };
  }
  const { saving, nextStep } = comparison;
  const racks = sumOf(saving.contenders, ({ scatter }) => scatter.count);
  const basis = t("analysis.save.basis", { count: racks });
  if (saving.verdict === "unclear") {
    const text = t("analysis.save.scatter", pairText(comparison, saving.closest, wording));
    const stressed = nextStep ? nextStepText(comparison, nextStep, wording) : "";
    const lead = t("analysis.save.unclear");
    return { ...WAITING, basis, lead, findings: [{ text, stressed }] };
  }
  const findings = saving.wins.map((win) => findingOf(comparison, win, wording));
  const advice = { findings, basis, caution: retestCaution(comparison, saving.wins, wording) };
  return saving.verdict === "found"
    ? { ...advice, icon: "savings", tone: "efficiency" }
    : { ...advice, icon: "warning-amber", tone: "powder", lead: t("analysis.save.worse") };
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
