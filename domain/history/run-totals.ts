import { periodAt } from "@/domain/analysis/periods";
import { addMoney, type MoneyByCurrency } from "@/domain/costs/costs";
import type { RunFilter } from "@/domain/history/history-filter";
import type { RunHistory, SumRow } from "@/domain/ports/run-history";

/**
 * So many runs from before a list's latest month are added up unasked, which keeps History as quick
 * after years as after weeks. A search's runs lie far apart, and are read at each pause in the typing.
 */
const OLDER_RUNS_SUMMED = { listed: 2000, searched: 120 };

/** `incomplete`: powder went unrecorded. `atLeast`: that, or a price is missing. */
export type RunTotals = Pick<SumRow, "runs" | "durationMs" | "powderKg"> & {
  cost: MoneyByCurrency;
  /** The cost less what was reclaimed; blank where nothing was. */
  netCost: MoneyByCurrency | null;
  incomplete: boolean;
  atLeast: boolean;
};

export function totalsOf(rows: readonly SumRow[]): RunTotals {
  const totals: RunTotals = {
    runs: 0,
    durationMs: 0,
    powderKg: 0,
    cost: {},
    netCost: null,
    incomplete: false,
    atLeast: false,
  };
  let netCost: MoneyByCurrency = {};
  for (const row of rows) {
    totals.runs += row.runs;
    totals.durationMs += row.durationMs;
    totals.powderKg += row.powderKg;
    totals.cost = addMoney(totals.cost, row.currency, row.cost);
    netCost = addMoney(netCost, row.currency, row.cost && row.cost - row.credit);
    if (totals.netCost || row.credit > 0) totals.netCost = netCost;
    totals.incomplete ||= row.incomplete > 0;
    totals.atLeast ||= row.atLeast > 0;
  }
  return totals;
}

export const readTotals = async (history: RunHistory, filter: RunFilter): Promise<RunTotals> =>
  totalsOf(await history.sums(filter));

/** A very long list without a first day is added up for its latest month, unless `whole`. */
export async function readListedTotals(
  history: RunHistory,
  filter: RunFilter,
  whole: boolean,
): Promise<RunTotals & { monthAt: number | null }> {
  const bounded = whole || typeof filter.fromMs === "number";
  if (bounded) return { ...(await readTotals(history, filter)), monthAt: null };
  const latestAt = await history.latestEnd(filter);
  if (latestAt === null) return { ...totalsOf([]), monthAt: null };
  const monthAt = periodAt("month", latestAt).fromMs;
  const most = OLDER_RUNS_SUMMED[filter.search ? "searched" : "listed"];
  const older = await history.count({ ...filter, toMs: monthAt }, most + 1);
  const fromMs = older === 0 || older > most ? monthAt : null;
  const totals = await readTotals(history, { ...filter, fromMs });
  return { ...totals, monthAt: older > most ? monthAt : null };
}
