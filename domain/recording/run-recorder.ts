import type { TimeSource } from "@/core/clock";
import { createSignal, type Signal, type WritableSignal } from "@/core/signal";
import type { PresetBook } from "@/domain/catalogue/presets";
import type { Gun } from "@/domain/guns/gun";
import type { RunWrite, StoredOpenRuns } from "@/domain/ports/recording-store";
import { type SessionHost, SessionRecorder } from "@/domain/recording/session-recorder";
import { lastInstantOf, runUsage } from "@/domain/runs/figures";
import { editRun, type RunEdit, type RunRecord } from "@/domain/runs/run";

type RunSurroundings = {
  clock: TimeSource;
  presets: Signal<PresetBook>;
  gun(id: string): Gun;
};

/** An open run in memory, with all that has not been handed to storage yet. */
export class RunRecorder {
  readonly id: number;
  readonly sessions: readonly SessionRecorder[];
  readonly live: WritableSignal<{ record: RunRecord; elapsedMs: number }>;
  /** More than its totals changed since the last batch. */
  changed = true;
  recovered: boolean;
  private record: RunRecord;
  /** As of the last batch. The run's row holds it too, for the charts. */
  private incomplete = false;
  private readonly host: SessionHost;

  constructor(around: RunSurroundings, record: RunRecord, tails?: StoredOpenRuns["tails"]) {
    const { clock, presets } = around;
    const openedElapsed = clock.elapsed();
    this.id = record.id;
    this.record = record;
    this.recovered = tails !== undefined;
    this.host = {
      clock,
      presets,
      quarters: new Map(),
      instant: () => openedAt + clock.elapsed() - openedElapsed,
    };
    this.sessions = record.sessions.map(
      (one) => new SessionRecorder(this.host, around.gun(one.gun.id), one, tails?.get(one.id)),
    );
    // A recovered run's timeline goes on from its samples, and from the wall clock if it has none.
    const openedAt = this.recovered
      ? (this.sessionsInstant() ?? Math.max(record.startedAt, clock.now()))
      : record.startedAt;
    this.live = createSignal({ record, elapsedMs: openedAt - record.startedAt });
  }

  get isRecording(): boolean {
    return this.sessions.some((session) => session.isRecording);
  }

  snapshot(): RunRecord {
    return { ...this.record, sessions: this.sessions.map((session) => session.snapshot()) };
  }

  publish(): void {
    const record = this.snapshot();
    const until = this.isRecording ? this.host.instant() : lastInstantOf(record);
    this.live.set({ record, elapsedMs: until - record.startedAt });
  }

  sessionOf(serial: string): SessionRecorder | undefined {
    return this.sessions.find((session) => session.gun.id === serial);
  }

  edit(edit: RunEdit): void {
    this.record = editRun(this.snapshot(), edit);
    for (const session of this.record.sessions) this.sessionOf(session.gun.id)?.declare(session);
    this.changed = true;
  }

  /** Each session ends on its own timeline, so a gun's drifting tick makes no missing time. */
  endNow(): void {
    const endedAt = Math.max(this.record.startedAt, this.sessionsInstant() ?? this.host.instant());
    this.end(endedAt, (session) => session.instant() ?? endedAt);
  }

  endAtLastSample(): void {
    const endedAt = lastInstantOf(this.snapshot());
    this.end(endedAt, () => endedAt);
  }

  takeWrite(): RunWrite | null {
    const sessions = this.sessions.flatMap((session) => session.takeProgress() ?? []);
    if (sessions.length === 0 && !this.changed) return null;
    const { quarters } = this.host;
    const record = this.snapshot();
    const { incomplete } = runUsage(record);
    const changedRun = this.changed || incomplete !== this.incomplete ? record : null;
    this.incomplete = incomplete;
    this.host.quarters = new Map();
    this.changed = false;
    return { runId: this.id, changedRun, sessions, quarters };
  }

  private end(endedAt: number, endOf: (session: SessionRecorder) => number): void {
    for (const session of this.sessions) session.end(endOf(session));
    this.record = { ...this.record, endedAt };
    this.changed = true;
  }

  private sessionsInstant(): number | null {
    const instants = this.sessions.flatMap((session) => session.instant() ?? []);
    return instants.length === 0 ? null : Math.max(...instants);
  }
}
