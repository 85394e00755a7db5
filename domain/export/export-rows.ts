import { sumOf } from "@/core/numbers";
import { sameSetpoints } from "@/domain/catalogue/presets";
import { type RunEfficiency, runEfficiency } from "@/domain/efficiency/run-efficiency";
import type { Timestamps } from "@/domain/export/timestamps";
import type { Setpoints } from "@/domain/guns/gun";
import { runUsage, sessionUsage, type UsageFigures } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";

type Stamp = Record<"local" | "utc", string | null>;

/** One session, or with a blank `session` its whole run, and the figures that the columns read. */
export type ExportRow = {
  run: RunRecord;
  session: SessionRecord | null;
  /** No earlier row of the file is of this run. */
  first: boolean;
  rack: RunEfficiency;
  runIncomplete: boolean;
  usage: UsageFigures;
  share: Pick<RunEfficiency, "depositedKg" | "reclaimedKg" | "efficiencyPct" | "shared">;
  samples: number;
  setpoints: Setpoints | null;
  start: Stamp;
  end: Stamp;
};

const stampOf = (at: number | null, times: Timestamps): Stamp =>
  at === null ? { local: null, utc: null } : { local: times.local(at), utc: times.utc(at) };

function commonSetpoints({ sessions }: RunRecord): Setpoints | null {
  const [first = null, ...others] = sessions
    .filter(({ tally }) => tally.powder > 0)
    .map(({ setpoints }) => setpoints);
  return first && others.every((other) => other && sameSetpoints(other, first)) ? first : null;
}

/** The column holds weights, so an estimate from the recovery share stays out of it. */
function typedReclaimKg({ sessions }: RunEfficiency): number | null {
  const shares = Object.values(sessions).flatMap(({ reclaimedKg }) => reclaimedKg ?? []);
  return shares.length > 0 ? sumOf(shares, Number) : null;
}

export function runRow(run: RunRecord, times: Timestamps): ExportRow {
  const [rack, usage] = [runEfficiency(run), runUsage(run)];
  return {
    run,
    session: null,
    first: true,
    rack,
    runIncomplete: run.endedAt === null || usage.incomplete,
    usage,
    share: { ...rack, reclaimedKg: typedReclaimKg(rack) },
    samples: sumOf(run.sessions, ({ samples }) => samples),
    setpoints: commonSetpoints(run),
    start: stampOf(run.startedAt, times),
    end: stampOf(run.endedAt, times),
  };
}

/** A row for each of these sessions of the run. */
export function sessionRows(
  run: RunRecord,
  sessions: readonly SessionRecord[],
  times: Timestamps,
): ExportRow[] {
  const { rack, runIncomplete, start, end } = runRow(run, times);
  return sessions.map((session, index) => ({
    run,
    session,
    first: index === 0,
    rack,
    runIncomplete,
    usage: sessionUsage(run, session),
    share: rack.sessions[session.id] ?? rack,
    samples: session.samples,
    setpoints: session.setpoints,
    start: session.startedAt === run.startedAt ? start : stampOf(session.startedAt, times),
    end: session.endedAt === run.endedAt ? end : stampOf(session.endedAt, times),
  }));
}
