import type { TimeSource } from "@/core/clock";
import { type RunStart, SessionFold } from "@/domain/recording/session-fold";
import type { SessionRecord, SessionState } from "@/domain/runs/run";
import type { GunStream } from "@/domain/stream/gun-stream";
import type { StreamSample } from "@/domain/stream/stream";
import type { StreamClock } from "@/domain/stream/stream-clock";

/** A gun lost for longer than this interrupts its session. */
export const LOST_AFTER_MS = 30_000;

export type Clocks = { clock: TimeSource; time: StreamClock };

/** One gun's session while its run is open: whether it follows the stream, and how far it has got. */
export class SessionRecorder {
  readonly stream: GunStream;
  /** Blank for a session read from storage, until its samples have been counted again. */
  fold: SessionFold | null;
  /** Its first sample is at this stream time or later. */
  earliestAt: number;
  /** Live readings, which wait here while the held ones before them are taken in. */
  backlog: StreamSample[] | null = null;
  /** It records as soon as its gun reports. */
  awaited = false;
  /** Follows `state`, and is asked at each reading and each beat. */
  isRecording: boolean;
  private readonly clocks: Clocks;
  private record: SessionRecord;
  /** When it was last started or resumed, by the steady clock. */
  private expectedSince = 0;

  constructor(clocks: Clocks, stream: GunStream, record: SessionRecord, start: RunStart) {
    this.clocks = clocks;
    this.stream = stream;
    this.record = record;
    this.isRecording = record.state === "recording";
    this.fold = record.span ? null : new SessionFold(start, record.flowFactor);
    this.earliestAt = record.span?.fromAt ?? start.streamAt;
  }

  get serial(): string {
    return this.record.gun.id;
  }

  get state(): SessionState {
    return this.record.state;
  }

  get isReporting(): boolean {
    return this.stream.gun.state.get().link === "live";
  }

  /** It records nothing, and the user has not ruled it out. */
  get waitsForResume(): boolean {
    return !this.isRecording && !this.record.didNotSpray;
  }

  /** Whether its gun, up to this reading, has reported more than the session has counted. */
  lacks(reading: StreamSample | null): boolean {
    if (!this.fold) return true;
    const { last } = this.fold;
    return reading !== null && (last ? reading.at > last.at : reading.at >= this.earliestAt);
  }

  snapshot(): SessionRecord {
    return this.fold?.totals(this.record) ?? this.record;
  }

  settled(): SessionRecord {
    return this.fold?.settled(this.record) ?? this.record;
  }

  /** Takes a new count of the same samples. */
  recounted(fold: SessionFold): void {
    if (this.fold) this.fold = fold;
    else this.record = fold.totals(this.record);
  }

  change(fields: Partial<Pick<SessionRecord, "state" | "coated" | "didNotSpray">>): void {
    this.record = { ...this.record, ...fields };
    this.isRecording = this.record.state === "recording";
  }

  /** Begins with the previous rack's last sample, so that no second is lost between them. */
  openWith(sample: StreamSample): void {
    this.earliestAt = sample.at;
    // One from before the launch is taken in from storage, which has its setpoints and flow flag.
    if (Number.isFinite(this.stream.heardAt)) this.fold?.add(sample);
    this.change({ state: "interrupted" });
  }

  /** Gives the gun its full time again before it counts as lost. */
  expect(): void {
    this.expectedSince = this.clocks.clock.elapsed();
    this.awaited = !this.isRecording;
    this.change({ didNotSpray: false });
  }

  /** Records from here on. With `behind`, what was held until now must be taken in first. */
  follow(behind: boolean): void {
    this.awaited = false;
    this.change({ state: "recording" });
    if (behind) this.backlog ??= [];
  }

  /** True if it counted the interval that this reading ends. */
  take(sample: StreamSample): boolean {
    const { backlog, fold } = this;
    if (backlog) backlog.push(sample);
    else if (this.isRecording && fold && sample.at >= this.earliestAt) {
      const counted = fold.last !== null;
      fold.add(sample);
      return counted;
    }
    return false;
  }

  /** How much more silence makes the gun lost. */
  graceLeftMs(silentMs = this.clocks.time.now() - this.stream.heardAt): number {
    if (!this.isRecording && !this.awaited) return Infinity;
    const expectedMs = this.clocks.clock.elapsed() - this.expectedSince;
    return LOST_AFTER_MS + 1 - (this.awaited ? expectedMs : Math.min(expectedMs, silentMs));
  }

  interrupt(): void {
    if (this.isRecording) this.change({ state: "interrupted" });
    this.awaited = false;
    this.backlog = null;
  }
}
