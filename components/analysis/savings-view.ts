import type { RunsLink } from "@/components/analysis/breakdown-view";
import type { Wording } from "@/components/wording";
import type { JobReport } from "@/domain/analysis/efficiency-report";
import {
  type Contender,
  type Saving,
  SOUND_RUNS_NEEDED,
  type Spared,
} from "@/domain/analysis/savings";

type Advice = {
  key: string;
  lead: string;
  /** A sentence each, whose end is stressed. */
  findings: { text: string; stressed: string }[];
  basis: string;
  links: (RunsLink & { label: string })[];
};

const spared = ({ saving }: JobReport): number => (saving?.kind === "found" ? saving.kg : 0);

function linkTo(
  job: string,
  { recipe, runIds }: Contender,
  { t }: Wording,
): Advice["links"][number] {
  const runs = t("analysis.runs", { count: runIds.length });
  return {
    label: t("analysis.save.link", { recipe: recipe.name, runs }),
    title: t("analysis.efficiency.inJob", { name: recipe.name, job }),
    runIds,
  };
}

function lessText({ kg, cost, unpriced }: Spared, { t, format }: Wording): string {
  const mass = format.amount("mass", kg);
  return Object.keys(cost).length === 0
    ? t("analysis.save.less", { mass })
    : t("analysis.save.lessAndCost", {
        mass,
        cost: format.atLeast(format.moneyByCurrency(cost), unpriced),
      });
}

function foundAdvice(
  job: string,
  { best, others, estimates }: Extract<Saving, { kind: "found" }>,
  wording: Wording,
): Omit<Advice, "key"> {
  const { t, format } = wording;
  const pct = (one: Contender): string => format.amount("percent", one.efficiencyPct);
  const count = [best, ...others].flatMap((one) => one.runIds).length;
  return {
    lead: job,
    findings: others.map((other) => ({
      text: t("analysis.save.spared", {
        best: pct(best),
        winner: best.recipe.name,
        recipe: other.recipe.name,
        own: pct(other),
      }),
      stressed: lessText(other, wording),
    })),
    basis:
      estimates > 0
        ? t("analysis.save.basisWithEstimates", { count, estimates })
        : t("analysis.save.basis", { count }),
    links: [best, ...others].map((one) => linkTo(job, one, wording)),
  };
}

function adviceOn({ subject, saving }: JobReport, wording: Wording): Advice[] {
  const { t } = wording;
  const { key, name: job } = subject;
  if (saving?.kind === "found") return [{ key, ...foundAdvice(job, saving, wording) }];
  if (saving?.kind !== "level") return [];
  const { runIds } = saving;
  const count = runIds.length;
  return [
    {
      key,
      lead: t("analysis.save.level", { job }),
      findings: [],
      basis: t("analysis.save.basis", { count }),
      links: [{ label: t("analysis.runs", { count }), title: job, runIds }],
    },
  ];
}

function tooFewAdvice(jobs: readonly JobReport[], { t }: Wording): Advice {
  const [busiest] = jobs
    .filter((job) => job.saving !== null)
    .sort((a, b) => b.pool.counts.weighed - a.pool.counts.weighed);
  const sound = busiest?.saving?.kind === "tooFew" ? busiest.saving.sound : [];
  const counts = sound
    .map(({ recipe, runs }) => t("analysis.save.count", { count: runs, recipe: recipe.name }))
    .join("; ");
  const soFar =
    busiest && counts ? t("analysis.save.soFar", { job: busiest.subject.name, counts }) : "";
  return {
    key: "tooFew",
    lead: t("analysis.save.tooFew"),
    findings: [{ text: t("analysis.save.needs", { needed: SOUND_RUNS_NEEDED }), stressed: "" }],
    basis: busiest ? soFar : t("analysis.save.noJob"),
    links: [],
  };
}

/** The jobs with the most to save come first. With nothing to compare, it says what is missing. */
export function savingsView(jobs: readonly JobReport[], wording: Wording): Advice[] {
  const advice = [...jobs]
    .sort((a, b) => spared(b) - spared(a))
    .flatMap((job) => adviceOn(job, wording));
  return advice.length > 0 ? advice : [tooFewAdvice(jobs, wording)];
}
