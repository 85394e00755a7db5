import type { StreamReader } from "@/domain/ports/stream-reader";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { isChange, type SettingsChange, settingsHeld } from "@/domain/runs/settings-held";
import { isBagged, withFactor, withoutBagged } from "@/domain/samples/correction";
import {
  addGrowth,
  countedMsOf,
  countInterval,
  emptyTally,
  QUARTER_MS,
  quarterOf,
  type Tally,
} from "@/domain/samples/tally";
import { replay } from "@/domain/stream/replay";
import { ConditionTrack, type GunSpan, type StreamSample } from "@/domain/stream/stream";

export type RunStart = Pick<RunRecord, "startedAt" | "streamAt">;

/** All of a session that follows from its readings. */
type Recorded = Omit<
  SessionRecord,
  "id" | "gun" | "flowFactor" | "state" | "endedAt" | "coated" | "didNotSpray"
>;

export const nothingRecorded = (startedAt: number): Recorded => ({
  startedAt,
  firstSampleAt: null,
  lastSampleAt: null,
  samples: 0,
  tally: emptyTally(),
  span: null,
  lowFlowMs: 0,
  unknownGap: false,
  setpoints: null,
  recipe: null,
});

/** Makes a session of a span of readings. Live recording and every mend go through it. */
export class SessionFold {
  last: StreamSample | null = null;
  private readonly start: RunStart;
  private readonly flowFactor: number;
  private first: StreamSample | null = null;
  /** Added to a sample's offset in the stream, it gives its instant. */
  private originAt = 0;
  private samples = 0;
  private lowFlowMs = 0;
  /** At the last sample. */
  private isLow = false;
  private unknownGap = false;
  private changes: readonly SettingsChange[] = [];
  /** The tally as each quarter-hour began. An interval belongs to that of its earlier sample. */
  private quarterStarts: readonly { quarter: number; before: Tally }[] = [];
  private quarterEndsAt = -Infinity;
  private tally = emptyTally();

  constructor({ startedAt, streamAt }: RunStart, flowFactor: number) {
    this.flowFactor = flowFactor;
    this.start = { startedAt, streamAt };
  }

  get quarters(): Map<number, Tally> {
    return quartersOf([this]);
  }

  /** It can go on while this one is still shown and stored. */
  copy(): SessionFold {
    const own = { tally: { ...this.tally } };
    return Object.assign(new SessionFold(this.start, this.flowFactor), this, own);
  }

  add(reported: StreamSample): void {
    const sample = withFactor(reported, this.flowFactor);
    const { last } = this;
    if (last) this.count(last, sample);
    else {
      this.first = sample;
      this.originAt = this.start.startedAt + sample.at - this.start.streamAt - sample.offsetMs;
    }
    if (sample.condition !== last?.condition) this.follow(sample);
    this.samples += 1;
    this.last = sample;
  }

  /** Adds the span's stored readings that come after those it has. */
  async addStored(reader: StreamReader, whole: GunSpan): Promise<this> {
    const span = this.last ? { ...whole, fromAt: this.last.at + 1 } : whole;
    if (span.fromAt > span.toAt) return this;
    const track = new ConditionTrack(await reader.events(span));
    const bagged = await reader.bagged(span);
    await replay(reader, span, (sample) => {
      sample.condition = track.advanceTo(sample.at);
      if (isBagged(sample.at, bagged)) sample.condition = { ...sample.condition, flow: undefined };
      this.add(withoutBagged(sample, bagged));
    });
    return this;
  }

  /** The session as it stands while it is open. Each gun needs it every second, so nothing is spread. */
  totals(session: SessionRecord): SessionRecord {
    const { first, last, originAt, samples, lowFlowMs, unknownGap } = this;
    if (!first || !last) return { ...session, ...nothingRecorded(this.start.startedAt) };
    const firstSampleAt = originAt + first.offsetMs;
    // The sample that Next rack carries over is a little older than its run.
    const startedAt = Math.min(this.start.startedAt, firstSampleAt);
    // Without a JIT, a literal within a literal takes a slow way.
    const span = { fromAt: first.at, toAt: last.at, zeroMs: startedAt - originAt };
    const tally = { ...this.tally };
    return {
      id: session.id,
      gun: session.gun,
      flowFactor: session.flowFactor,
      state: session.state,
      endedAt: session.endedAt,
      coated: session.coated,
      didNotSpray: session.didNotSpray,
      startedAt,
      firstSampleAt,
      lastSampleAt: originAt + last.offsetMs,
      samples,
      tally,
      span,
      lowFlowMs,
      unknownGap,
      setpoints: null,
      recipe: null,
    };
  }

  /** As it stands at Stop. */
  settled(session: SessionRecord): SessionRecord {
    const totals = this.totals(session);
    const held = settingsHeld(this.changes, totals.tally.powder);
    return held === "mixed" ? { ...totals, recipe: held } : { ...totals, ...held };
  }

  /** Adds what it counted in each quarter-hour from `since` on. */
  addQuartersTo(quarters: Map<number, Tally>, since: number): void {
    const starts = this.quarterStarts;
    // Each write asks for the last one or two, however long the session.
    let index = starts.length;
    while (index > 0 && (starts[index - 1]?.quarter ?? since) >= since) index -= 1;
    for (let start = starts[index]; start; start = starts[++index]) {
      let sum = quarters.get(start.quarter);
      if (!sum) {
        sum = emptyTally();
        quarters.set(start.quarter, sum);
      }
      addGrowth(sum, start.before, starts[index + 1]?.before ?? this.tally);
    }
  }

  private count(earlier: StreamSample, later: StreamSample): void {
    const instant = this.originAt + earlier.offsetMs;
    if (instant >= this.quarterEndsAt) {
      const quarter = quarterOf(instant);
      this.quarterStarts = [...this.quarterStarts, { quarter, before: { ...this.tally } }];
      this.quarterEndsAt = (quarter + 1) * QUARTER_MS;
    }
    countInterval(this.tally, earlier, later.offsetMs);
    if (this.isLow) this.lowFlowMs += countedMsOf(earlier, later.offsetMs);
  }

  private follow({ condition: { setpoints: told, flow, unknownGap } }: StreamSample): void {
    const { changes, last } = this;
    this.isLow = flow?.flag === "low";
    if (last && unknownGap && unknownGap.at > last.at) this.unknownGap = true;
    if (!told || !isChange(changes[changes.length - 1], told)) return;
    const powderSoFar = changes.length === 0 ? 0 : this.tally.powder;
    this.changes = [...changes, { setpoints: told.setpoints, recipe: told.recipe, powderSoFar }];
  }
}

/** A run's roll-ups, from the quarter-hour `since` on. */
export function quartersOf(folds: Iterable<SessionFold>, since = -Infinity): Map<number, Tally> {
  const quarters = new Map<number, Tally>();
  for (const fold of folds) fold.addQuartersTo(quarters, since);
  return quarters;
}
