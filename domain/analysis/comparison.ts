import { sumOf } from "@/core/numbers";
import type { Span } from "@/core/span";
import { groupBy } from "@/domain/analysis/grouping";
import type { Period } from "@/domain/analysis/periods";
import { poolRuns, powderWorth, type RunPool } from "@/domain/analysis/pool";
import type { RunFacts } from "@/domain/analysis/run-facts";
import {
  type NextStep,
  nextStepOf,
  RACKS_NEEDED,
  type Saving,
  savingWithin,
} from "@/domain/analysis/savings";
import { intervalOf } from "@/domain/analysis/welch";
import type { NamedRef } from "@/domain/catalogue/entries";
import type { MoneyByCurrency } from "@/domain/costs/costs";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import type { RunArchive } from "@/domain/ports/run-archive";
import type { RunRecord } from "@/domain/runs/run";
import { type RunSettings, settingsOf } from "@/domain/runs/run-settings";

const DOTS = 40;
/** Of the settings that take no part. A hand that tunes every rack makes hundreds. */
const OTHERS_SHOWN = 4;

/** A job with sound racks. Runs without a job need not be the same parts, so they get no verdict. */
export type JobOutlook = { job: NamedRef | null; powderKg: number; saving: Saving | null };

export type SettingsRow = {
  key: string;
  /** The name that they last went by. */
  recipe: NamedRef | null;
  /** Blank when mixed. */
  settings: RunSettings | null;
  all: RunPool;
  sound: RunPool;
  /** What the sound racks' powder cost. */
  worth: MoneyByCurrency;
  /** The first passes of the latest sound racks. */
  dots: number[];
  /** The latest and the earliest of them, if they take part. */
  ends: RunRecord[];
  /** The mean of the racks' first passes, and its 95 % interval, if they take part. */
  band: { centre: number; span: [number, number] } | null;
  /** Admits its runs. */
  filter: Span & { jobId?: string; noJob: boolean; settings: string };
};

export type Comparison = Pick<JobOutlook, "job" | "saving"> & {
  /** Those that take part, best first, and then the others by their powder. */
  rows: SettingsRow[];
  runsNotShown: number;
  racksNeeded: number;
  nextStep: NextStep | null;
};

const URGENCY = ["tooFew", "unclear", "worseParts", "found"];
const urgency = ({ saving }: JobOutlook): number => URGENCY.indexOf(saving?.verdict ?? "");
const savedKg = ({ saving }: JobOutlook): number => (saving?.verdict === "found" ? saving.kg : 0);

/** The jobs with the most to save come first, then those with a trial, then the largest. */
export async function readOutlooks(source: AnalysisSource, period: Period): Promise<JobOutlook[]> {
  return groupBy(await source.trials(period), (trial) => trial.job?.id)
    .map((own) => ({
      job: own[0].job,
      powderKg: sumOf(own, (trial) => trial.weighedKg),
      saving: own[0].job && savingWithin(own),
    }))
    .sort((a, b) => urgency(b) - urgency(a) || savedKg(b) - savedKg(a) || b.powderKg - a.powderKg);
}

type Sources = { analysis: AnalysisSource; runs: Pick<RunArchive, "get"> };
type Group = readonly RunFacts<"settings" | "recipe" | "sound">[];

async function readRow(
  { analysis, runs }: Sources,
  own: Group,
  filter: SettingsRow["filter"],
  saving: Saving,
): Promise<SettingsRow> {
  const racks = await analysis.racks({ ...filter, sound: true }, DOTS);
  const [latest] = racks.length > 0 ? racks : await analysis.racks(filter, 1);
  const example = latest && (await runs.get(latest.id));
  const sound = own.filter((run) => run.sound);
  const scatter = saving.contenders.find((one) => one.settings === filter.settings)?.scatter;
  const earliest = scatter && racks.at(-1);
  const ends = earliest ? [example, await runs.get(earliest.id)] : [];
  return {
    key: filter.settings,
    recipe: own.flatMap((run) => run.recipe ?? []).at(-1) ?? null,
    settings: example ? settingsOf(example) : null,
    all: poolRuns(own),
    sound: poolRuns(sound),
    worth: powderWorth(sound, (run) => run.weighedCost),
    dots: racks.map((rack) => rack.passPct),
    ends: ends.flatMap((run) => run ?? []),
    band: scatter ? { centre: scatter.mean, span: intervalOf(scatter) } : null,
    filter,
  };
}

/** One job's racks that ended in the span, by their settings. */
export async function readComparison(
  sources: Sources,
  { fromMs, toMs }: Span,
  job: NamedRef | null,
): Promise<Comparison> {
  const filter = { fromMs, toMs, jobId: job?.id, noJob: job === null };
  const saving = savingWithin(await sources.analysis.trials(filter));
  const runs = await sources.analysis.runs([filter], ["settings", "recipe", "sound"]);
  const order = saving.contenders.map((one) => one.settings);
  const place = (key: string): number => (order.includes(key) ? order.indexOf(key) : order.length);
  const powderKg = (own: Group): number => sumOf(own, (run) => run.powderKg);
  const groups = groupBy(
    runs.filter((run) => run.settings !== ""),
    (run) => run.settings,
  ).sort((a, b) => place(a[0].settings) - place(b[0].settings) || powderKg(b) - powderKg(a));
  const notShown = groups.splice(order.length + OTHERS_SHOWN);
  const rows: SettingsRow[] = [];
  for (const own of groups) {
    rows.push(await readRow(sources, own, { ...filter, settings: own[0].settings }, saving));
  }
  return {
    job,
    saving: job && saving,
    rows,
    runsNotShown: sumOf(notShown.flat(), (run) => run.runs),
    racksNeeded: RACKS_NEEDED,
    nextStep: nextStepOf(saving),
  };
}
