import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import type { Timestamps } from "@/domain/export/timestamps";
import { runUsage, sessionUsage } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { denoised } from "@/domain/units/rounding";

export type Cell = string | number | boolean | null;
/** A CSV's headers and a JSON object's keys, in order. */
export type Cells = Record<string, Cell>;

export const SAMPLE_COLUMNS = [
  "time_local",
  "time_utc",
  "offset_ms",
  "voltage_kV",
  "current_mA",
  "powder_g_per_s",
  "air_m3_per_h",
  "power_W",
] as const;

const STATES = {
  recording: "recording",
  interrupted: "interrupted",
  completed: "completed",
  notRecorded: "not_recorded",
} as const;

const stateOf = ({ state, didNotSpray }: SessionRecord): string =>
  state === "notRecorded" && didNotSpray ? "did_not_spray" : STATES[state];

/** What each of a session's rows in a CSV of samples starts with. */
export function identityOf(run: RunRecord, session: SessionRecord): Cells {
  return {
    run_id: run.id,
    session_id: session.id,
    device: session.gun.name,
    device_serial: session.gun.id,
    state: stateOf(session),
    incomplete: run.endedAt === null || sessionUsage(run, session).incomplete,
  };
}

const tidy = (cell: Cell): Cell =>
  typeof cell === "number" ? denoised(cell) : cell === "" ? null : cell;

const mapCells = (cells: Cells, change: (cell: Cell) => Cell): Cells =>
  Object.fromEntries(Object.entries(cells).map(([name, cell]) => [name, change(cell)]));

/** The columns stay where their values do not apply. */
const only = (applies: boolean, cells: Cells): Cells =>
  applies ? cells : mapCells(cells, () => null);

/** Gives the summary of any of this run's sessions. The run's own counts go on the `first` alone. */
export function summariesOf(
  run: RunRecord,
  times: Timestamps,
): (session: SessionRecord, first: boolean) => Cells {
  const { prices, weighIn } = run;
  const rack = runEfficiency(run);
  const open = run.endedAt === null;
  const runIncomplete = open || runUsage(run).incomplete;

  return (session, first) => {
    const { startedAt, endedAt, recipe } = session;
    const usage = sessionUsage(run, session);
    const share = rack.sessions[session.id];
    const efficiencyPct = share?.efficiencyPct ?? null;
    const cells: Cells = {
      ...identityOf(run, session),
      run_incomplete: runIncomplete,
      group: run.group?.name ?? null,
      job: run.job,
      powder_name: run.powder?.name ?? null,
      recipe: recipe === "mixed" ? "Mixed" : (recipe?.name ?? null),
      start_local: times.local(startedAt),
      end_local: endedAt === null ? null : times.local(endedAt),
      start_utc: times.utc(startedAt),
      end_utc: endedAt === null ? null : times.utc(endedAt),
      samples_count: session.samples,
      missing_s: usage.missingMs / 1000,
      ...only(session.samples > 0, {
        duration_s: usage.spanMs / 1000,
        counted_s: usage.countedMs / 1000,
        spraying_s: usage.sprayingMs / 1000,
        powder_kg: usage.powderKg,
        air_m3: usage.airM3,
        energy_kWh: usage.energyKWh,
        powder_cost: usage.costs.powder,
        air_cost: usage.costs.air,
        energy_cost: usage.costs.energy,
        total_cost: usage.costs.total,
        price_missing: usage.costs.unpriced,
      }),
      currency: prices.currency,
      powder_price_per_kg: prices.powderPerKg,
      air_price_per_m3: prices.airPerM3,
      energy_price_per_kWh: prices.energyPerKWh,
      coated_rack: session.coated,
      deposited_kg: share?.depositedKg ?? null,
      reclaimed_kg: share?.reclaimedKg ?? null,
      efficiency_pct: efficiencyPct,
      ...only(efficiencyPct !== null, {
        efficiency_shared: share?.shared ?? null,
        efficiency_estimate: rack.estimate,
        efficiency_at_most: open || rack.atMost,
        efficiency_capped: rack.over100,
      }),
      ...only(first, {
        parts: weighIn.parts,
        rejects: weighIn.rejects,
        run_sessions: run.sessions.length,
        run_sessions_deleted: run.deleted.sessions,
      }),
      note: run.note,
      run_mended: run.mended,
      low_flow_s: session.lowFlowMs / 1000,
    };
    return mapCells(cells, tidy);
  };
}
