import type { RunFacts } from "@/domain/analysis/run-facts";
import type { NamedRef } from "@/domain/catalogue/entries";

/** What a row of a breakdown stands for. `none` is no recipe, no job or no powder. */
export type Subject = { kind: "named" | "none" | "mixed"; key: string; name: string };

export const COMPARED_BY = ["job", "powder", "recipe", "sound"] as const;
export type ComparedRuns = RunFacts<(typeof COMPARED_BY)[number]>;

export type RunGroup = { subject: Subject; runs: ComparedRuns[] };

type Label = NamedRef | "mixed" | null;

const NONE: Subject = { kind: "none", key: "none", name: "" };
const MIXED: Subject = { kind: "mixed", key: "mixed", name: "" };

function subjectOf(label: Label): Subject {
  if (label === null) return NONE;
  return label === "mixed" ? MIXED : { kind: "named", key: `id ${label.id}`, name: label.name };
}

/** Runs come oldest first, so a group goes by its latest name. */
function groupRuns(
  runs: readonly ComparedRuns[],
  labelOf: (run: ComparedRuns) => Label | "differs",
): RunGroup[] {
  const groups = new Map<string | Subject, { label: Label; runs: ComparedRuns[] }>();
  for (const run of runs) {
    const label = labelOf(run);
    if (label === "differs") continue;
    const key = label === null || label === "mixed" ? subjectOf(label) : label.id;
    const group = groups.get(key);
    if (group) {
      group.label = label;
      group.runs.push(run);
    } else groups.set(key, { label, runs: [run] });
  }
  return [...groups.values()].map((group) => ({
    subject: subjectOf(group.label),
    runs: group.runs,
  }));
}

/** A run whose guns held different recipes is in no group. */
export const byRecipe = (runs: readonly ComparedRuns[]): RunGroup[] =>
  groupRuns(runs, (run) => run.recipe);

export const byPowder = (runs: readonly ComparedRuns[]): RunGroup[] =>
  groupRuns(runs, (run) => run.powder);

export const byJob = (runs: readonly ComparedRuns[]): RunGroup[] =>
  groupRuns(runs, (run) => run.job);
