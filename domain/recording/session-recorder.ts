import type { TimeSource } from "@/core/clock";
import type { Signal } from "@/core/signal";
import type { PresetBook } from "@/domain/catalogue/presets";
import type { Gun, Reading } from "@/domain/guns/gun";
import type { SessionProgress, SessionTail } from "@/domain/ports/recording-store";
import { Cadence } from "@/domain/recording/cadence";
import { RecipeTrail } from "@/domain/recording/recipe-trail";
import type { Mark, SessionRecord, SessionState } from "@/domain/runs/run";
import { type Sample, toSample } from "@/domain/samples/sample";
import {
  countInterval,
  countIntoQuarter,
  INTERVAL_CAP_MS,
  type Tally,
} from "@/domain/samples/tally";

/** What a session needs from its run. */
export type SessionHost = {
  clock: TimeSource;
  presets: Signal<PresetBook>;
  /** The present on the run's own timeline, which a change of the wall clock does not move. */
  instant(): number;
  /** The run's roll-ups that are not stored yet. */
  quarters: Map<number, Tally>;
};

/** One gun's recording while its run is open: readings in, samples, marks and totals out. */
export class SessionRecorder {
  readonly gun: Gun;
  private readonly host: SessionHost;
  private readonly record: SessionRecord;
  private readonly trail: RecipeTrail;
  private cadence: Cadence;
  private last: Sample | null;
  private resumed = false;
  private newSamples: Sample[] = [];
  private newMarks: Mark[] = [];

  constructor(host: SessionHost, gun: Gun, record: SessionRecord, tail?: SessionTail | null) {
    this.host = host;
    this.gun = gun;
    this.record = { ...record, tally: { ...record.tally } };
    this.trail = new RecipeTrail(gun.id, tail?.marks ?? []);
    this.cadence = new Cadence(host.clock, tail?.wallAt);
    this.last = tail?.sample ?? null;
  }

  get state(): SessionState {
    return this.record.state;
  }

  get isRecording(): boolean {
    return this.record.state === "recording";
  }

  /** It records nothing, and the user has not ruled it out. */
  get waitsForResume(): boolean {
    return !this.isRecording && !this.record.didNotSpray;
  }

  snapshot(): SessionRecord {
    return { ...this.record, tally: { ...this.record.tally } };
  }

  /** The present on this session's timeline; blank before its first sample. */
  instant(): number | null {
    const { lastSampleAt } = this.record;
    return lastSampleAt === null ? null : lastSampleAt + this.cadence.sinceLastSampleMs();
  }

  offer(reading: Reading): "kept" | "skip" | "lost" {
    if (!this.isRecording) return "skip";
    const gapMs = this.cadence.admit(reading);
    if (typeof gapMs === "string") return gapMs;
    const offsetMs = this.last
      ? this.last.offsetMs + gapMs
      : Math.max(0, this.host.instant() - this.record.startedAt);
    this.keep(toSample(offsetMs, reading));
    return "kept";
  }

  /** Opens with the previous rack's last sample if that is fresh, so that no second is lost. */
  takeOver(previous: SessionRecorder): boolean {
    const ageMs = previous.cadence.sinceLastSampleMs();
    if (!previous.last || ageMs >= INTERVAL_CAP_MS) return false;
    this.cadence = previous.cadence;
    this.record.startedAt -= ageMs;
    this.keep({ ...previous.last, offsetMs: 0 });
    return true;
  }

  graceLeftMs(): number {
    return this.isRecording ? this.cadence.graceLeftMs() : Infinity;
  }

  interrupt(): void {
    if (this.isRecording) this.record.state = "interrupted";
  }

  resume(): void {
    this.record.state = "recording";
    this.record.didNotSpray = false;
    this.resumed = true;
    this.cadence.expectFromNow();
  }

  declare({ coated, didNotSpray }: Pick<SessionRecord, "coated" | "didNotSpray">): void {
    Object.assign(this.record, { coated, didNotSpray });
  }

  end(endedAt: number): void {
    this.record.state = this.last ? "completed" : "notRecorded";
    this.record.endedAt = endedAt;
    this.record.recipe = this.trail.dominantRecipe(this.record.tally.powder);
  }

  /** Hands over what is new since the last call. */
  takeProgress(): SessionProgress | null {
    const { newSamples: samples, newMarks: marks } = this;
    if (samples.length === 0) return null;
    this.newSamples = [];
    this.newMarks = [];
    return { session: this.snapshot(), lastWallAt: this.cadence.lastWallAt, samples, marks };
  }

  private keep(sample: Sample): void {
    const { record, last, host } = this;
    const { offsetMs } = sample;
    if (last) {
      countInterval(record.tally, last, offsetMs);
      countIntoQuarter(host.quarters, record.startedAt, last, offsetMs);
      if (offsetMs - last.offsetMs > INTERVAL_CAP_MS) {
        this.newMarks.push({ kind: "dropout", offsetMs: last.offsetMs, untilMs: offsetMs });
      }
      if (this.resumed) this.newMarks.push({ kind: "resume", offsetMs });
    }
    const { setpoints } = this.gun.state.get();
    const change = this.trail.observe(setpoints, host.presets.get(), offsetMs, record.tally.powder);
    if (change) this.newMarks.push(change);

    record.lastSampleAt = record.startedAt + offsetMs;
    record.firstSampleAt ??= record.lastSampleAt;
    record.samples += 1;
    this.newSamples.push(sample);
    this.last = sample;
    this.resumed = false;
  }
}
