import { createSignal, type WritableSignal } from "@/core/signal";
import type { Prices } from "@/domain/costs/prices";
import type { RunNotes, RunWrite } from "@/domain/ports/recording-store";
import type { LiveRun } from "@/domain/recording/recorder";
import { endRun, type RunEnd } from "@/domain/recording/run-spans";
import { quartersOf } from "@/domain/recording/session-fold";
import { type Clocks, SessionRecorder } from "@/domain/recording/session-recorder";
import { lastInstantOf, runCoverage } from "@/domain/runs/figures";
import { editRun, type RunEdit, type RunRecord, type SessionRecord } from "@/domain/runs/run";
import { quarterOf } from "@/domain/samples/tally";
import type { GunStream } from "@/domain/stream/gun-stream";

type RunSurroundings = Clocks & { streamOf(serial: string): GunStream };

const NO_NOTES: RunNotes = { stoppedAt: null, formerPrices: [] };

/** A run in memory, from Start until it has been stored as ended. */
export class RunRecorder {
  readonly id: number;
  sessions: readonly SessionRecorder[];
  readonly live: WritableSignal<LiveRun>;
  notes: RunNotes;
  /** More than its totals changed since the last write. */
  changed = true;
  recovered = false;
  /** Its earlier roll-ups have changed too. */
  recounted = false;
  private readonly around: RunSurroundings;
  private record: RunRecord;
  /** As of the last write. The run's row holds `incomplete` too, for the charts. */
  private written: { sessions: RunRecord["sessions"]; incomplete: boolean };

  constructor(around: RunSurroundings, record: RunRecord, notes = NO_NOTES) {
    this.id = record.id;
    this.around = around;
    this.record = record;
    this.notes = notes;
    this.written = { sessions: record.sessions, incomplete: false };
    this.sessions = record.sessions.map((session) => this.recorderOf(session));
    this.live = createSignal<LiveRun>({ record, elapsedMs: 0, silent: [] });
  }

  get isRecording(): boolean {
    return this.sessions.some((session) => session.isRecording);
  }

  get silent(): string[] {
    return this.sessions.filter((session) => !session.isReporting).map((session) => session.serial);
  }

  /** Its sessions are counted in memory, and not only known by their stored totals. */
  get isCounted(): boolean {
    return this.sessions.every((session) => session.fold);
  }

  snapshot(): RunRecord {
    return { ...this.record, sessions: this.sessions.map((session) => session.snapshot()) };
  }

  publish(silent = this.silent): void {
    const record = this.snapshot();
    const elapsedMs = this.isRecording
      ? this.around.time.now() - record.streamAt
      : lastInstantOf(record) - record.startedAt;
    this.live.set({ record, elapsedMs, silent });
  }

  sessionOf(serial: string): SessionRecorder | undefined {
    return this.sessions.find((session) => session.serial === serial);
  }

  add(session: SessionRecord): void {
    this.sessions = [...this.sessions, this.recorderOf(session)];
    this.changed = true;
  }

  edit(edit: RunEdit): void {
    const before = this.record;
    this.record = editRun(this.snapshot(), edit);
    for (const { gun, coated, didNotSpray } of this.record.sessions) {
      this.sessionOf(gun.id)?.change({ coated, didNotSpray });
    }
    // The former prices were those of another powder.
    if (this.record.powder?.id !== before.powder?.id) {
      this.notes = { ...this.notes, formerPrices: [] };
    }
    this.changed = true;
  }

  /** Whether the number is news. */
  number(rack: number | null): boolean {
    if (rack === this.record.rack) return false;
    this.record = { ...this.record, rack };
    return true;
  }

  /** Follows Settings, and remembers the prices so far in case the run is cut off before now. */
  reprice(prices: Prices): void {
    if (JSON.stringify(prices) === JSON.stringify(this.record.prices)) return;
    const former = { untilAt: this.around.time.now(), prices: this.record.prices };
    this.notes = { ...this.notes, formerPrices: [...this.notes.formerPrices, former] };
    this.edit({ prices });
  }

  takeWrite(): RunWrite | null {
    const run = this.snapshot();
    const { sessions: before } = this.written;
    const grown = before.filter((one, index) => one.samples !== run.sessions[index]?.samples);
    if (grown.length === 0 && !this.changed) return null;
    const since = this.recounted
      ? -Infinity
      : quarterOf(Math.min(...grown.map((one) => one.lastSampleAt ?? 0)));
    if (this.isCounted) this.recounted = false;
    const { incomplete } = runCoverage(run);
    const begun = grown.some((one) => one.span === null);
    const totalsOnly = !this.changed && !begun && incomplete === this.written.incomplete;
    this.written = { sessions: run.sessions, incomplete };
    this.changed = false;
    return { run, totalsOnly, quarters: this.quartersSince(since) };
  }

  /** Its last write. */
  end(end: RunEnd): RunWrite {
    const then = end.cutOff ? this.notes.formerPrices.find((one) => one.untilAt > end.at) : null;
    const sessions = this.sessions.map((session) => session.settled());
    const run = endRun({ ...this.record, prices: (then ?? this.record).prices, sessions }, end);
    this.live.set({ record: run, elapsedMs: lastInstantOf(run) - run.startedAt, silent: [] });
    return { run, totalsOnly: false, quarters: this.quartersSince(-Infinity) };
  }

  private recorderOf(session: SessionRecord): SessionRecorder {
    return new SessionRecorder(
      this.around,
      this.around.streamOf(session.gun.id),
      session,
      this.record,
    );
  }

  private quartersSince(quarter: number): RunWrite["quarters"] {
    const folds = this.sessions.map((session) => session.fold);
    return quartersOf(folds.every((fold) => fold !== null) ? folds : [], quarter);
  }
}
