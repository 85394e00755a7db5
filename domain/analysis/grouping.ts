import type { RunFacts } from "@/domain/analysis/run-facts";

/** What a row of a breakdown stands for. `none` is no recipe, no job or no powder. */
export type Subject = { kind: "named" | "none" | "mixed"; key: string; name: string };

export type RunGroup = { subject: Subject; runs: RunFacts[] };

const NONE: Subject = { kind: "none", key: "none", name: "" };
const MIXED: Subject = { kind: "mixed", key: "mixed", name: "" };

const named = (id: string, name: string): Subject => ({ kind: "named", key: `id ${id}`, name });

/** Runs come oldest first, so a group goes by its latest name. */
function groupRuns(
  runs: readonly RunFacts[],
  subjectOf: (run: RunFacts) => Subject | null,
): RunGroup[] {
  const groups = new Map<string, RunGroup>();
  for (const run of runs) {
    const subject = subjectOf(run);
    if (!subject) continue;
    const group = groups.get(subject.key);
    if (group) {
      group.subject = subject;
      group.runs.push(run);
    } else groups.set(subject.key, { subject, runs: [run] });
  }
  return [...groups.values()];
}

/** A run whose guns held different recipes is in no group. */
export const byRecipe = (runs: readonly RunFacts[]): RunGroup[] =>
  groupRuns(runs, ({ recipe }) => {
    if (recipe === "differs") return null;
    if (recipe === "mixed") return MIXED;
    return recipe ? named(recipe.id, recipe.name) : NONE;
  });

export const byPowder = (runs: readonly RunFacts[]): RunGroup[] =>
  groupRuns(runs, ({ powder }) => (powder ? named(powder.id, powder.name) : NONE));

/** A job's name is typed anew for each rack, so capitals and spacing do not tell jobs apart. */
export function byJob(runs: readonly RunFacts[]): RunGroup[] {
  const subjects = new Map<string, Subject>();
  for (const job of new Set(runs.map((run) => run.job))) {
    const id = job.trim().replace(/\s+/g, " ").toLowerCase();
    if (id !== "") subjects.set(job, named(id, job));
  }
  return groupRuns(runs, ({ job }) => subjects.get(job) ?? NONE);
}
