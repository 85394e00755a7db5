import type { TimeSource } from "@/core/clock";
import { type Cancel, cancelAll, createSignal } from "@/core/signal";
import type { Fleet } from "@/domain/guns/fleet";
import type { RecordingStore } from "@/domain/ports/recording-store";
import type { OpenRun } from "@/domain/recording/recorder";
import {
  createRecordingWriter,
  type RecordingWriter,
  type StoredChange,
} from "@/domain/recording/recording-writer";
import type { RunRecorder } from "@/domain/recording/run-recorder";
import type { SessionRecorder } from "@/domain/recording/session-recorder";
import { isOpenSession } from "@/domain/runs/run";

const BEAT_MS = 1000;
/** A beat this late means that the app stood still, and the guns' frames may be queued behind it. */
const STALL_MS = 5000;

export type RecordingLoopNeeds = {
  clock: TimeSource;
  fleet: Pick<Fleet, "gun" | "setRecording">;
  store: RecordingStore;
  onStored(change: StoredChange): void;
};

/** Feeds the open runs with readings, watches for lost guns, and tells screens and storage. */
export class RecordingLoop {
  readonly shown = createSignal<readonly OpenRun[]>([]);
  readonly writer: RecordingWriter;
  private readonly needs: RecordingLoopNeeds;
  private readonly listening = new Map<RunRecorder, Cancel[]>();
  private stopBeat: Cancel | null = null;

  constructor(needs: RecordingLoopNeeds) {
    this.needs = needs;
    this.writer = createRecordingWriter({
      ...needs,
      takeWrites: () => this.all().flatMap((run) => run.takeWrite() ?? []),
    });
    this.writer.fault.watch((fault) => {
      if (fault) this.interrupt((session) => session.isRecording);
    });
  }

  all(): RunRecorder[] {
    return [...this.listening.keys()];
  }

  find(runId: number): RunRecorder | undefined {
    return this.all().find((run) => run.id === runId);
  }

  /** The run in which this gun records or is interrupted. */
  holding(serial: string): RunRecorder | undefined {
    return this.all().find((run) => {
      const session = run.sessionOf(serial);
      return session !== undefined && isOpenSession(session);
    });
  }

  add(run: RunRecorder): void {
    const listen = (session: SessionRecorder): Cancel =>
      session.gun.onReading((reading) => {
        const fate = session.offer(reading);
        if (fate === "kept") this.writer.noteSample();
        if (fate === "lost") this.interrupt((other) => other === session);
      });
    this.listening.set(run, run.sessions.map(listen));
    if (!this.stopBeat) this.awaitBeat();
  }

  /** Call once the run has ended. */
  remove(run: RunRecorder): void {
    run.publish();
    this.writer.add(run.takeWrite());
    this.stopListening(run);
  }

  interruptLost(): void {
    this.interrupt((session) => session.graceLeftMs() <= 0);
  }

  /** Shows and stores a change of state. */
  announce(): void {
    const open = this.all().flatMap((run) => run.sessions.filter(isOpenSession));
    this.needs.fleet.setRecording(open.map((session) => session.gun.id));
    this.show();
    this.writer.flushInBackground();
  }

  close(): void {
    for (const run of this.all()) this.stopListening(run);
    this.writer.close();
  }

  private stopListening(run: RunRecorder): void {
    cancelAll(this.listening.get(run) ?? []);
    this.listening.delete(run);
    if (this.listening.size > 0) return;
    this.stopBeat?.();
    this.stopBeat = null;
  }

  private interrupt(affects: (session: SessionRecorder) => boolean): void {
    const runs = this.all().filter((run) => run.sessions.some(affects));
    for (const run of runs) {
      for (const session of run.sessions.filter(affects)) session.interrupt();
      run.changed = true;
    }
    if (runs.length > 0) this.announce();
  }

  private gunsBack(run: RunRecorder): string[] {
    if (this.writer.fault.get()) return [];
    return run.sessions
      .filter(({ waitsForResume, gun }) => waitsForResume && gun.state.get().link === "live")
      .map((session) => session.gun.id)
      .filter((id) => (this.holding(id) ?? run) === run);
  }

  private show(): void {
    this.shown.set(
      this.all().map((run) => {
        run.publish();
        const { live, recovered } = run;
        return { record: live.get().record, live, recovered, gunsBack: this.gunsBack(run) };
      }),
    );
  }

  /** Comes once a second, and at the moment that a gun's grace runs out. */
  private awaitBeat(): void {
    const { clock } = this.needs;
    const since = clock.elapsed();
    const graces = this.all().flatMap((run) => run.sessions.map((one) => one.graceLeftMs()));
    this.stopBeat = clock.after(Math.min(BEAT_MS, ...graces.filter((ms) => ms > 0)), () => {
      this.awaitBeat();
      if (clock.elapsed() - since < STALL_MS) this.interruptLost();
      const backShown = this.shown.get().map((run) => run.gunsBack.join());
      const runs = this.all();
      if (runs.some((run, index) => this.gunsBack(run).join() !== backShown[index])) this.show();
      else for (const run of runs) run.publish();
    });
  }
}
