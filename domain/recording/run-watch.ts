import type { TimeSource } from "@/core/clock";
import { type Cancel, createSignal } from "@/core/signal";
import type { OpenRun } from "@/domain/recording/recorder";
import type { RunRecorder } from "@/domain/recording/run-recorder";
import { isOpenSession } from "@/domain/runs/run";

const BEAT_MS = 1000;
/** A beat this late means that the app stood still, and the guns' frames may be queued behind it. */
const STALL_MS = 5000;
/** After a stall, every gun has this long to be heard. */
const CATCH_UP_MS = 2000;

type Needs = { clock: TimeSource; canResume(): boolean; interruptLost(): void };

const sameGuns = (a?: readonly string[], b?: readonly string[]): boolean =>
  a?.join(" ") === b?.join(" ");

/** A gun that reports is far from lost, so only the silent ones are asked. */
const gracesLeftMs = (run: RunRecorder, silent = run.silent): number[] =>
  silent.map((serial) => run.sessionOf(serial)?.graceLeftMs() ?? Infinity);

/** The open runs as screens see them, kept fresh by a beat that also watches for lost guns. */
export class RunWatch {
  readonly shown = createSignal<readonly OpenRun[]>([]);
  all: readonly RunRecorder[] = [];
  private readonly needs: Needs;
  private stalledAt = -Infinity;
  private stopBeat: Cancel | null = null;

  constructor(needs: Needs) {
    this.needs = needs;
  }

  find(runId: number): RunRecorder | undefined {
    return this.all.find((run) => run.id === runId);
  }

  /** The run in which this gun records or is interrupted. */
  holding(serial: string): RunRecorder | undefined {
    return this.all.find((run) => {
      const session = run.sessionOf(serial);
      return session !== undefined && isOpenSession(session);
    });
  }

  add(run: RunRecorder): void {
    this.all = [...this.all, run];
    if (!this.stopBeat) this.awaitBeat(gracesLeftMs(run));
  }

  remove(run: RunRecorder): void {
    this.all = this.all.filter((other) => other !== run);
    if (this.all.length > 0) return;
    this.stopBeat?.();
    this.stopBeat = null;
  }

  show(): void {
    this.shown.set(
      this.all.map((run) => {
        run.publish();
        const { live, recovered } = run;
        const { record, silent } = live.get();
        return { record, silent, live, recovered, gunsBack: this.gunsBack(run) };
      }),
    );
  }

  private gunsBack(run: RunRecorder): string[] {
    if (!this.needs.canResume()) return [];
    return run.sessions
      .filter((one) => one.waitsForResume && one.isReporting)
      .map((session) => session.serial)
      .filter((id) => (this.holding(id) ?? run) === run);
  }

  /** Comes once a second, and at the moment that a gun's grace runs out. */
  private awaitBeat(graces: readonly number[]): void {
    const { clock } = this.needs;
    const since = clock.elapsed();
    const waitMs = Math.min(BEAT_MS, ...graces.filter((ms) => ms > 0));
    this.stopBeat = clock.after(waitMs, () => this.beat(since));
  }

  private beat(since: number): void {
    const now = this.needs.clock.elapsed();
    const runs = this.all;
    const silent = runs.map((run) => run.silent);
    const graces = runs.flatMap((run, at) => gracesLeftMs(run, silent[at]));
    this.awaitBeat(graces);
    if (now - since >= STALL_MS) this.stalledAt = now;
    if (now - this.stalledAt >= CATCH_UP_MS && Math.min(...graces) <= 0) this.needs.interruptLost();
    const shown = this.shown.get();
    const asShown = runs.every(
      (run, at) =>
        sameGuns(silent[at], shown[at]?.silent) &&
        sameGuns(this.gunsBack(run), shown[at]?.gunsBack),
    );
    if (!asShown || shown.length !== runs.length) this.show();
    else runs.forEach((run, at) => void run.publish(silent[at]));
  }
}
