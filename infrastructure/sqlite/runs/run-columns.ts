import type { RunLabels } from "@/domain/analysis/run-facts";
import { SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import {
  type Column,
  type Columns,
  fields,
  flag,
  json,
  plain,
  ref,
} from "@/infrastructure/sqlite/runs/columns";

const SPAN: Column<SessionRecord["span"]> = {
  put: (row, span) => Object.assign(row, span ?? { fromAt: null, toAt: null, zeroMs: null }),
  get: ({ fromAt, toAt, zeroMs }) =>
    fromAt === null ? null : { fromAt: Number(fromAt), toAt: Number(toAt), zeroMs: Number(zeroMs) },
};

/** Equal setpoints give equal text, so SQL can group by it. */
export const setpointsCell = (setpoints: Setpoints | null): string | null =>
  setpoints && SETPOINT_FIELDS.map((field) => setpoints[field]).join();

const SETPOINTS: Column<Setpoints | null> = {
  put: (row, setpoints) => Object.assign(row, { setpoints: setpointsCell(setpoints) }),
  get({ setpoints }) {
    if (setpoints === null) return null;
    const [kV = 0, mA = 0, powderFlowPct = 0, airFlowM3h = 0] = String(setpoints)
      .split(",")
      .map(Number);
    return { kV, mA, powderFlowPct, airFlowM3h };
  },
};

export const RUN_COLUMNS = fields<Omit<RunRecord, "sessions">>({
  id: plain(),
  group: ref(),
  job: ref(),
  // The table's triggers write it.
  rack: { ...plain(), put() {} },
  customer: plain(),
  orderNumber: plain(),
  colourChange: flag,
  chargedToNext: flag,
  powder: ref(),
  lot: plain(),
  operator: plain(),
  startedAt: plain(),
  streamAt: plain(),
  endedAt: plain(),
  cutOff: flag,
  mended: flag,
  prices: fields({
    currency: plain(),
    powderPerKg: plain(),
    airPerM3: plain(),
    energyPerKWh: plain(),
    recoveryPct: plain(),
  }),
  weighIn: json(),
  note: plain(),
  deleted: fields(
    { sessions: plain(), coatedKg: plain(), hidPowder: flag },
    { sessions: "deletedSessions", coatedKg: "deletedCoatedKg", hidPowder: "deletedHidPowder" },
  ),
});

export const SESSION_COLUMNS = fields<SessionRecord>({
  id: plain(),
  gun: fields({ id: plain(), name: plain() }, { id: "serial", name: "gunName" }),
  state: plain(),
  startedAt: plain(),
  endedAt: plain(),
  firstSampleAt: plain(),
  lastSampleAt: plain(),
  samples: plain(),
  tally: fields({
    powder: plain(),
    air: plain(),
    energy: plain(),
    countedMs: plain(),
    sprayingMs: plain(),
  }),
  flowFactor: plain(),
  span: SPAN,
  lowFlowMs: plain(),
  unknownGap: flag,
  setpoints: SETPOINTS,
  recipe: ref(),
  coated: flag,
  didNotSpray: flag,
});

/** In the run's row too. A label that is one of its fields shares that field's columns. */
export const LABEL_COLUMNS: Columns<RunLabels> = {
  job: ref(),
  powder: ref(),
  settings: plain(),
  recipe: ref(),
  currency: plain(),
  sound: flag,
  coaters: json(),
  shared: flag,
};
