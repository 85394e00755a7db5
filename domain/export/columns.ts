import { sumOf } from "@/core/numbers";
import { coatedAreaM2 } from "@/domain/efficiency/deposit";
import type { ExportRow } from "@/domain/export/export-rows";
import type { SessionRecord } from "@/domain/runs/run";

export type Cell = string | number | boolean | null;

type Read = (row: ExportRow) => Cell;
/** A column that is only in the rows of sessions, or only in those of runs. */
type Narrow = { of: "session" | "run"; read: Read };

/** A CSV's headers or a JSON object's keys, and how to read each. */
export type Columns = readonly (readonly [name: string, read: Read])[];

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

const ofRun = (read: Read): Narrow => ({ of: "run", read });

const ofSession = (read: (session: SessionRecord, row: ExportRow) => Cell): Narrow => ({
  of: "session",
  read: (row) => row.session && read(row.session, row),
});

const blankUnless =
  (applies: (row: ExportRow) => boolean) =>
  (read: Read): Read =>
  (row) =>
    applies(row) ? read(row) : null;

const ifSampled = blankUnless((row) => row.samples > 0);
const ifWeighed = blankUnless((row) => row.share.efficiencyPct !== null);
/** What was typed on a run before it was marked as a colour change counts nowhere. */
const ifRack = blankUnless(({ run }) => !run.colourChange);
/** So that the column can be summed. */
const oncePerRun = blankUnless((row) => row.first);

/** What each of a session's rows in a CSV of samples starts with. */
const IDENTITY: Record<string, Read | Narrow> = {
  run_id: ({ run }) => run.id,
  session_id: ofSession(({ id }) => id),
  device: ofSession(({ gun }) => gun.name),
  device_serial: ofSession(({ gun }) => gun.id),
  state: ofSession(({ state, didNotSpray }) =>
    state === "notRecorded" && didNotSpray ? "did_not_spray" : STATES[state],
  ),
  incomplete: ({ run, usage }) => run.endedAt === null || usage.incomplete,
};

/** Released columns keep their names and places, so a new one goes at the end. */
const SUMMARY: Record<string, Read | Narrow> = {
  ...IDENTITY,
  run_incomplete: ofSession((_, row) => row.runIncomplete),
  group: ({ run }) => run.group?.name ?? null,
  job: ({ run }) => run.job?.name ?? null,
  powder_name: ({ run }) => run.powder?.name ?? null,
  recipe: ofSession(({ recipe }) => (recipe === "mixed" ? "Mixed" : (recipe?.name ?? null))),
  start_local: ({ start }) => start.local,
  end_local: ({ end }) => end.local,
  start_utc: ({ start }) => start.utc,
  end_utc: ({ end }) => end.utc,
  samples_count: ({ samples }) => samples,
  missing_s: ({ usage }) => usage.missingMs / 1000,
  duration_s: ifSampled(({ usage }) => usage.spanMs / 1000),
  counted_s: ifSampled(({ usage }) => usage.countedMs / 1000),
  spraying_s: ifSampled(({ usage }) => usage.sprayingMs / 1000),
  powder_kg: ifSampled(({ usage }) => usage.powderKg),
  air_m3: ifSampled(({ usage }) => usage.airM3),
  energy_kWh: ifSampled(({ usage }) => usage.energyKWh),
  powder_cost: ifSampled(({ usage }) => usage.costs.powder),
  air_cost: ifSampled(({ usage }) => usage.costs.air),
  energy_cost: ifSampled(({ usage }) => usage.costs.energy),
  total_cost: ifSampled(({ usage }) => usage.costs.total),
  price_missing: ifSampled(({ usage }) => usage.costs.unpriced),
  currency: ({ run }) => run.prices.currency,
  powder_price_per_kg: ({ run }) => run.prices.powderPerKg,
  air_price_per_m3: ({ run }) => run.prices.airPerM3,
  energy_price_per_kWh: ({ run }) => run.prices.energyPerKWh,
  coated_rack: ofSession(({ coated }, { run }) => coated && !run.colourChange),
  deposited_kg: ({ share }) => share.depositedKg,
  reclaimed_kg: ({ share }) => share.reclaimedKg,
  efficiency_pct: ({ share }) => share.efficiencyPct,
  efficiency_shared: ifWeighed(({ share }) => share.shared),
  efficiency_estimate: ifWeighed(({ rack }) => rack.estimate),
  efficiency_at_most: ifWeighed(({ run, rack }) => run.endedAt === null || rack.atMost),
  efficiency_capped: ifWeighed(({ rack }) => rack.over100),
  parts: oncePerRun(ifRack(({ run }) => run.weighIn.parts)),
  rejects: oncePerRun(ifRack(({ run }) => run.weighIn.rejects)),
  run_sessions: oncePerRun(({ run }) => run.sessions.length),
  run_sessions_deleted: oncePerRun(({ run }) => run.deleted.sessions),
  note: ({ run }) => run.note,
  run_mended: ({ run }) => run.mended,
  low_flow_s: ifSampled(
    ({ run, session }) =>
      (session?.lowFlowMs ?? sumOf(run.sessions, (one) => one.lowFlowMs)) / 1000,
  ),
  customer: ({ run }) => run.customer,
  order_number: ({ run }) => run.orderNumber,
  rack_number: ({ run }) => run.rack,
  colour_change: ({ run }) => run.colourChange,
  powder_lot: ({ run }) => run.lot,
  operator: ({ run }) => run.operator,
  set_voltage_kV: ({ setpoints }) => setpoints?.kV ?? null,
  set_current_mA: ({ setpoints }) => setpoints?.mA ?? null,
  set_powder_pct: ({ setpoints }) => setpoints?.powderFlowPct ?? null,
  set_air_m3_per_h: ({ setpoints }) => setpoints?.airFlowM3h ?? null,
  part_area_m2: ifRack(({ run }) => run.weighIn.areaM2),
  coated_area_m2: oncePerRun(ifRack(({ run }) => coatedAreaM2(run.weighIn))),
  target_film_um: ifRack(({ run }) => run.weighIn.targetFilmUm),
  film_um: ({ rack }) => rack.filmUm,
  devices: ofRun(({ run }) => run.sessions.map(({ gun }) => gun.name).join(", ")),
  cost_per_part: ofRun(({ rack }) => rack.costPerPart),
  cost_per_m2: ofRun(({ rack }) => rack.costPerM2),
  flow_factor: ofSession(({ flowFactor }) => flowFactor),
  recovery_pct: ({ run }) => run.prices.recoveryPct,
  net_cost: oncePerRun(({ rack }) => rack.netCost),
};

const columnsOf = (all: typeof SUMMARY, of: Narrow["of"]): Columns =>
  Object.entries(all).flatMap(([name, column]): Columns => {
    if (typeof column === "function") return [[name, column]];
    return column.of === of ? [[name, column.read]] : [];
  });

export const COLUMNS = {
  identity: columnsOf(IDENTITY, "session"),
  session: columnsOf(SUMMARY, "session"),
  run: columnsOf(SUMMARY, "run"),
};
