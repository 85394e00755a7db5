import { sumOf } from "@/core/numbers";
import type { Span } from "@/core/span";
import { groupBy } from "@/domain/analysis/grouping";
import type { RunFilter } from "@/domain/history/history-filter";
import { type RunTotals, readTotals, totalsOf } from "@/domain/history/run-totals";
import { nameKey } from "@/domain/input/text-rule";
import type { CostDimension, RunHistory, SumRow } from "@/domain/ports/run-history";

/** `id` is blank for the runs that have none, such as no customer. */
export type CostRow = RunTotals & { id: string | null; name: string; filter: RunFilter | null };

/** Every run that ended in the period is in exactly one row. */
export type CostReport = {
  by: CostDimension;
  whole: RunTotals;
  rows: CostRow[];
  colourChanges: RunTotals;
};

const FILTERS: Record<CostDimension, (ids: string[]) => RunFilter> = {
  job: ([jobId]) => ({ jobId }),
  customer: (customers) => ({ customers }),
  powder: ([powderId]) => ({ powderId }),
  booth: ([groupId]) => ({ groupId }),
};

/** Only for the order of rows, where two currencies may stand for each other. */
export const sizeOf = ({ cost, netCost }: RunTotals): number =>
  sumOf(Object.values(netCost ?? cost), Number);

const largestFirst = (rows: readonly CostRow[]): CostRow[] =>
  rows
    .map((row) => ({ row, size: sizeOf(row) }))
    .sort((a, b) => b.size - a.size || b.row.powderKg - a.row.powderKg)
    .map(({ row }) => row);

export async function readCostReport(
  history: RunHistory,
  { fromMs, toMs }: Span,
  by: CostDimension,
): Promise<CostReport> {
  const span = { fromMs, toMs };
  const sums = await history.sums(span, by);
  // A customer is typed on each job, so its spellings are gathered.
  const keyOf = ({ id }: SumRow): string => (by === "customer" ? nameKey(id) : id);
  const rows = groupBy(sums, keyOf).map((own): CostRow => {
    const key = keyOf(own[0]);
    const filter = { fromMs, toMs, ...FILTERS[by](own.map(({ id }) => id)) };
    const name = own.at(-1)?.name ?? "";
    return { id: key || null, name, filter: key ? filter : null, ...totalsOf(own) };
  });
  return {
    by,
    whole: totalsOf(sums),
    rows: largestFirst(rows),
    colourChanges: await readTotals(history, { ...span, colourChange: true }),
  };
}
