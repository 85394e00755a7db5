import { quotient, sumOf } from "@/core/numbers";
import { type Costs, costsOf } from "@/domain/costs/costs";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import {
  INTERVAL_CAP_MS,
  type Quantities,
  quantitiesOf,
  sumTallies,
  type Tally,
} from "@/domain/samples/tally";

const HOUR_MS = 3_600_000;
const TOLERATED_MISSING_SHARE = 0.02;

/** What a session or a run used and cost. A run's times are summed over its guns, except its span. */
export type UsageFigures = Quantities & {
  spanMs: number;
  countedMs: number;
  sprayingMs: number;
  idleMs: number;
  missingMs: number;
  /** Data is missing: cost reads "at least", and efficiency "at most". */
  incomplete: boolean;
  costs: Costs;
  costPerHour: number | null;
};

/** Where a run ends, or has got to while it is open. */
export function lastInstantOf(run: RunRecord): number {
  return (
    run.endedAt ?? Math.max(run.startedAt, ...run.sessions.map((one) => one.lastSampleAt ?? 0))
  );
}

/** A gun that was to start and never recorded, unless the user said that it did not spray. */
export const isUnaccountedFor = (session: SessionRecord): boolean =>
  session.state === "notRecorded" && !session.didNotSpray;

const ifOverCap = (ms: number): number => (ms > INTERVAL_CAP_MS ? ms : 0);

function missingMsOf(run: RunRecord, session: SessionRecord, endsAt: number): number {
  const { firstSampleAt, lastSampleAt } = session;
  if (firstSampleAt === null || lastSampleAt === null) {
    return session.didNotSpray ? 0 : ifOverCap(endsAt - run.startedAt);
  }
  const cutByCap = lastSampleAt - firstSampleAt - session.tally.countedMs;
  return ifOverCap(firstSampleAt - run.startedAt) + cutByCap + ifOverCap(endsAt - lastSampleAt);
}

function figuresOf(
  run: RunRecord,
  tally: Tally,
  time: Coverage,
  costedOverMs: number,
): UsageFigures {
  const used = quantitiesOf(tally);
  const costs = costsOf(used, run.prices);
  // Field by field: spreading took a fifth of an export's time.
  return {
    powderKg: used.powderKg,
    airM3: used.airM3,
    energyKWh: used.energyKWh,
    spanMs: time.spanMs,
    missingMs: time.missingMs,
    incomplete: time.incomplete,
    countedMs: tally.countedMs,
    sprayingMs: tally.sprayingMs,
    idleMs: tally.countedMs - tally.sprayingMs,
    costs,
    costPerHour: quotient(costs.total, costedOverMs / HOUR_MS),
  };
}

type Coverage = Pick<UsageFigures, "spanMs" | "missingMs" | "incomplete">;

function coverageOf(run: RunRecord, session: SessionRecord, runEndsAt: number): Coverage {
  const endsAt = session.endedAt ?? runEndsAt;
  const spanMs = Math.max(0, endsAt - session.startedAt);
  const missingMs = missingMsOf(run, session, endsAt);
  const unmeasured = session.unknownGap || (run.cutOff && !session.didNotSpray);
  const incomplete =
    unmeasured || isUnaccountedFor(session) || missingMs > spanMs * TOLERATED_MISSING_SHARE;
  return { spanMs, missingMs, incomplete };
}

export function runCoverage(run: RunRecord): Coverage {
  const endsAt = lastInstantOf(run);
  const sessions = run.sessions.map((session) => coverageOf(run, session, endsAt));
  return {
    spanMs: endsAt - run.startedAt,
    missingMs: sumOf(sessions, (session) => session.missingMs),
    incomplete: sessions.some((session) => session.incomplete),
  };
}

export function sessionUsage(run: RunRecord, session: SessionRecord): UsageFigures {
  const coverage = coverageOf(run, session, lastInstantOf(run));
  return figuresOf(run, session.tally, coverage, session.tally.countedMs);
}

export function runUsage(run: RunRecord): UsageFigures {
  // Next rack carries a sample over, whose powder was sprayed just before the run began.
  const costedFrom = Math.min(
    run.startedAt,
    ...run.sessions.map((one) => one.firstSampleAt ?? Infinity),
  );
  const tally = sumTallies(run.sessions.map((session) => session.tally));
  return figuresOf(run, tally, runCoverage(run), lastInstantOf(run) - costedFrom);
}
