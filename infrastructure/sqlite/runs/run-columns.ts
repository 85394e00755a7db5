import type { RunLabels } from "@/domain/analysis/run-facts";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { type Columns, fields, flag, json, plain, ref } from "@/infrastructure/sqlite/runs/columns";

export const RUN_COLUMNS = fields<Omit<RunRecord, "sessions">>({
  id: plain(),
  group: ref(),
  job: plain(),
  powder: ref(),
  startedAt: plain(),
  endedAt: plain(),
  prices: fields({
    currency: plain(),
    powderPerKg: plain(),
    airPerM3: plain(),
    energyPerKWh: plain(),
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
  recipe: ref(),
  coated: flag,
  didNotSpray: flag,
});

/** In the run's row too. A label that is one of its fields shares that field's columns. */
export const LABEL_COLUMNS: Columns<RunLabels> = {
  job: plain(),
  powder: ref(),
  recipe: ref(),
  currency: plain(),
  sound: flag,
  coaters: json(),
  shared: flag,
};
