import { factsOf, type GunFacts, lacksWeight, type RunFacts } from "@/domain/analysis/run-facts";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

// Facts are stored as JSON arrays in these orders, a third of the size of objects.
// A change to an order, or to a formula behind a figure, needs a migration that writes each run again.
// A stored array may be longer than its order; the rest is not read.
const RUN_ORDER = [
  "id",
  "endedAt",
  "job",
  "powder",
  "recipe",
  "currency",
  "powderPerKg",
  "powderKg",
  "sprayedKg",
  "depositedKg",
  "reclaimedKg",
  "lostKg",
  "cost",
  "areaM2",
  "unpriced",
  "incomplete",
  "atMost",
  "estimate",
  "shared",
  "plausible",
] as const satisfies readonly (keyof RunFacts)[];

const GUN_ORDER = [
  "gun",
  "powderKg",
  "coated",
  "countedMs",
  "cost",
] as const satisfies readonly (keyof GunFacts)[];

export type Packed = readonly unknown[];

const pack = <Facts>(facts: Facts, order: readonly (keyof Facts)[]): Packed =>
  order.map((field) => facts[field]);

/** Gives only the fields in `order`, so a field that is left out of one fails to compile. */
function unpack<Facts, Field extends keyof Facts>(
  packed: Packed,
  order: readonly Field[],
): Pick<Facts, Field> {
  const facts: Partial<Record<Field, unknown>> = {};
  for (let at = 0; at < order.length; at += 1) facts[order[at] as Field] = packed[at];
  return facts as Pick<Facts, Field>;
}

export const unpackRun = (packed: Packed): RunFacts =>
  unpack<RunFacts, (typeof RUN_ORDER)[number]>(packed, RUN_ORDER);

export const unpackGun = (packed: Packed): GunFacts =>
  unpack<GunFacts, (typeof GUN_ORDER)[number]>(packed, GUN_ORDER);

type FactColumns = {
  incomplete: number;
  needsWeight: number;
  facts: string | null;
  gunFacts: string | null;
};

/** The columns of a run's row that follow from the rest of the run. */
export function factColumns(run: RunRecord): FactColumns {
  const facts = factsOf(run);
  return {
    incomplete: Number(runUsage(run).incomplete),
    needsWeight: Number(facts !== null && lacksWeight(facts.run)),
    facts: facts && JSON.stringify(pack(facts.run, RUN_ORDER)),
    gunFacts: facts && JSON.stringify(facts.guns.map((gun) => pack(gun, GUN_ORDER))),
  };
}
