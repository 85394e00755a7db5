import { type BagTest, FACTOR_RANGE, factorOf } from "@/domain/bag-test/bag-test";
import { burstsOf, kgOf, piecesIn } from "@/domain/held/pieces";
import type { StreamReader } from "@/domain/ports/stream-reader";
import { countedMsOf, countInterval, emptyTally } from "@/domain/samples/tally";
import { replay } from "@/domain/stream/replay";
import {
  ConditionTrack,
  END_OF_STREAM,
  type GunSpan,
  type StreamSample,
} from "@/domain/stream/stream";

/** Spraying this long before a test was begun is still offered for it. */
const LOOK_BACK_MS = 30 * 60_000;
/** A trigger that had been held for longer when the test was begun was coating a rack. */
const HEAD_START_MS = 90_000;
const MISSING_SHARE = 0.02;

/** What a gun reported, uncorrected, from the first reading of a span to its last. */
export type Spraying = GunSpan & {
  /** By the wall clock. */
  startedAt: number;
  reportedKg: number;
  sprayingMs: number;
  missingMs: number;
  /** The powder setpoint, summed over its seconds of spraying. */
  pctSeconds: number;
  /** Its last reading has no powder. */
  released: boolean;
  /** Each time that the trigger was held. */
  pulls: GunSpan[];
};

/** A squirt just before or after the bag joins its spraying, so the longest of several pulls is offered too. */
export type FoundSpraying = Spraying & { longestPull: Spraying | null };

export type BagProblem = "bagNoPowder" | "bagGap" | "bagTooLight" | "bagTooHeavy";

/** Why this spraying gives no factor, or none with this much powder in the bag. */
export function problemOf(spraying: Spraying, bagKg: number | null): BagProblem | null {
  const { reportedKg, missingMs, fromAt, toAt } = spraying;
  if (reportedKg === 0) return "bagNoPowder";
  if (missingMs > (toAt - fromAt) * MISSING_SHARE) return "bagGap";
  if (bagKg === null) return null;
  const factor = factorOf({ bagKg, reportedKg });
  if (factor < FACTOR_RANGE.min) return "bagTooLight";
  return factor > FACTOR_RANGE.max ? "bagTooHeavy" : null;
}

export function resultOf(spraying: Spraying, bagKg: number): Omit<BagTest, "testedAt" | "keptAt"> {
  const { serial, reportedKg, pctSeconds } = spraying;
  const gsPerPct = pctSeconds > 0 ? (bagKg * 1000) / pctSeconds : null;
  return { serial, reportedKg, bagKg, gsPerPct };
}

function pullsIn(serial: string, samples: readonly StreamSample[]): GunSpan[] {
  const pulls: GunSpan[] = [];
  samples.forEach(({ at, powder }, index) => {
    if (powder === 0) return;
    const [last, toAt] = [pulls[pulls.length - 1], samples[index + 1]?.at ?? at];
    if (last?.toAt === at) last.toAt = toAt;
    else pulls.push({ serial, fromAt: at, toAt });
  });
  return pulls;
}

export async function measure(reader: StreamReader, span: GunSpan): Promise<Spraying> {
  const track = new ConditionTrack(await reader.events(span));
  const samples: StreamSample[] = [];
  // The last interval may end beyond the span.
  await replay(reader, { ...span, toAt: END_OF_STREAM }, (sample) => {
    samples.push(sample);
    return sample.at >= span.toAt;
  });
  const [first, last] = [samples[0], samples[samples.length - 1]];
  const tally = emptyTally();
  let pctSeconds = 0;
  samples.forEach((earlier, index) => {
    const later = samples[index + 1];
    if (!later) return;
    countInterval(tally, earlier, later.offsetMs);
    const pct = track.advanceTo(earlier.at).setpoints?.setpoints.powderFlowPct ?? 0;
    if (earlier.powder > 0) pctSeconds += (pct * countedMsOf(earlier, later.offsetMs)) / 1000;
  });
  return {
    serial: span.serial,
    fromAt: first?.at ?? span.fromAt,
    toAt: last?.at ?? span.fromAt,
    startedAt: first ? first.at + first.wallShiftMs : 0,
    reportedKg: kgOf(tally.powder),
    sprayingMs: tally.sprayingMs,
    missingMs: first && last ? last.offsetMs - first.offsetMs - tally.countedMs : 0,
    pctSeconds,
    released: last?.powder === 0,
    pulls: pullsIn(span.serial, samples),
  };
}

async function withLongestPull(reader: StreamReader, span: GunSpan): Promise<FoundSpraying> {
  const whole = await measure(reader, span);
  const [longest, next] = [...whole.pulls].sort((a, b) => b.toAt - b.fromAt - (a.toAt - a.fromAt));
  return { ...whole, longestPull: longest && next ? await measure(reader, longest) : null };
}

/** A test that is begun with the trigger already held starts where it was pulled. */
async function startOfTest(reader: StreamReader, serial: string, at: number): Promise<number> {
  const before = await measure(reader, { serial, fromAt: at - HEAD_START_MS, toAt: at });
  const pulledAt = before.pulls.pop()?.fromAt ?? at;
  return !before.released && before.toAt >= at && pulledAt > before.fromAt
    ? Math.min(pulledAt, at)
    : at;
}

/** Each spraying from `begunAt` on, after the last unassigned one that had ended by then. */
export async function findSprayings(
  reader: StreamReader,
  serial: string,
  begunAt: number,
): Promise<FoundSpraying[]> {
  const sinceAt = await startOfTest(reader, serial, begunAt);
  const held = await reader.held({ serial, fromAt: sinceAt - LOOK_BACK_MS, toAt: sinceAt });
  const earlier = burstsOf(
    held.filter(({ toAt }) => toAt <= sinceAt && toAt > sinceAt - LOOK_BACK_MS),
  );
  const since = burstsOf(await piecesIn(reader, { serial, fromAt: sinceAt, toAt: END_OF_STREAM }));
  const bursts = [...earlier.slice(-1), ...since];
  return Promise.all(
    bursts.map(({ fromAt, toAt }) => withLongestPull(reader, { serial, fromAt, toAt })),
  );
}
