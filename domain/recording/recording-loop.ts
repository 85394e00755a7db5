import type { TimeSource } from "@/core/clock";
import { createQueue } from "@/core/queue";
import type { Fleet } from "@/domain/guns/fleet";
import { HeldLedger } from "@/domain/held/held-ledger";
import type {
  LeftOver,
  RecordingStore,
  RecordingWrite,
  RunWrite,
} from "@/domain/ports/recording-store";
import {
  createRecordingWriter,
  type RecordingWriter,
  type StoredChange,
} from "@/domain/recording/recording-writer";
import type { RunRecorder } from "@/domain/recording/run-recorder";
import {
  endAfter,
  isLatestOfItsGuns,
  lastRecordedAt,
  type RunEnd,
  spanOf,
} from "@/domain/recording/run-spans";
import { RunWatch } from "@/domain/recording/run-watch";
import { LOST_AFTER_MS, type SessionRecorder } from "@/domain/recording/session-recorder";
import { Streams, type StreamsNeeds } from "@/domain/recording/streams";
import { planTakeIn, recount, sessionsBehind } from "@/domain/recording/take-in";
import { isOpenSession, type RunRecord } from "@/domain/runs/run";
import { overlap } from "@/domain/stream/gun-spans";
import type { GunStream } from "@/domain/stream/gun-stream";
import type { GunSpan, StreamSample } from "@/domain/stream/stream";
import { StreamClock } from "@/domain/stream/stream-clock";

export type RecordingLoopNeeds = StreamsNeeds & {
  fleet: Pick<Fleet, "setRecording">;
  store: RecordingStore;
  onStored(change: StoredChange): void;
};

type Fed = { run: RunRecorder; session: SessionRecorder };

/** Gives each reading to its gun's session, or else holds it, and tells screens and storage. */
export class RecordingLoop {
  readonly clock: TimeSource;
  readonly time: StreamClock;
  readonly open: RunWatch;
  readonly ledger: HeldLedger;
  readonly writer: RecordingWriter;
  private readonly needs: RecordingLoopNeeds;
  private readonly streams: Streams;
  private readonly inTurn = createQueue();
  /** By serial, the session that was last started or resumed. */
  private readonly fed = new Map<string, Fed>();
  /** Stopped, and still taking in what their guns reported. */
  private stopping: readonly RunRecorder[] = [];
  private readonly ended: RunWrite[] = [];

  constructor(needs: RecordingLoopNeeds, { head, recentlyHeld }: LeftOver) {
    const { clock } = needs;
    this.needs = needs;
    this.clock = clock;
    this.time = new StreamClock(clock, head?.clock ?? null);
    this.ledger = new HeldLedger(clock, this.time, recentlyHeld);
    this.writer = createRecordingWriter({ ...needs, takeWrite: () => this.takeWrite() });
    this.open = new RunWatch({
      clock,
      canResume: () => !this.writer.fault.get(),
      interruptLost: () => this.interruptLost(),
    });
    this.streams = new Streams({ ...needs, time: this.time, onSample: this.hear.bind(this) }, head);
    this.writer.fault.watch((fault) => (fault ? this.interrupt(() => true) : this.announce()));
  }

  streamOf(serial: string): GunStream {
    return this.streams.of(serial);
  }

  /** The session records now if `atOnce`, and otherwise as soon as its gun reports. */
  feed(run: RunRecorder, session: SessionRecorder, atOnce: boolean): void {
    const former = this.fed.get(session.serial)?.session;
    if (former && former !== session) former.interrupt();
    this.fed.set(session.serial, { run, session });
    session.expect();
    run.changed = true;
    if (atOnce) this.follow(run, session, session.stream.last);
  }

  stop(run: RunRecorder, stoppedAt: number): void {
    for (const [serial, fed] of this.fed) if (fed.run === run) this.fed.delete(serial);
    run.notes = { ...run.notes, stoppedAt };
    run.changed = true;
    this.open.remove(run);
    this.stopping = [...this.stopping, run];
    if (sessionsBehind(run).length === 0) this.end(run, null);
  }

  async canReopen(run: RunRecord): Promise<boolean> {
    const latest = await isLatestOfItsGuns(this.needs.store.reader, run);
    return latest && !run.sessions.some(({ gun, span }) => span && this.open.holding(gun.id));
  }

  /** Within `whenStored`: open sessions give up what they have counted of a bag test's span. */
  async recount(span: GunSpan): Promise<void> {
    for (const run of this.open.all) {
      const session = run.sessionOf(span.serial);
      const has = session && spanOf(session.snapshot());
      if (!has || !overlap(has, span)) continue;
      await recount(run, session, this.needs.store.reader, () => this.writer.flush());
      this.announce();
    }
  }

  interruptLost(): void {
    this.interrupt((session) => session.graceLeftMs() <= 0);
  }

  /** Shows and stores a change of state. */
  announce(): void {
    const sessions = this.open.all.flatMap((run) => run.sessions.filter(isOpenSession));
    this.needs.fleet.setRecording(sessions.map((session) => session.serial));
    this.open.show();
    this.writer.flushInBackground();
    this.flush().catch(() => undefined);
  }

  /** Runs `work` once all so far has been taken in and stored. No other such work runs meanwhile. */
  whenStored<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      for (let run = this.nextBehind(); run; run = this.nextBehind()) await this.takeIn(run);
      await this.writer.flush();
      return work();
    });
  }

  flush(): Promise<void> {
    return this.whenStored(async () => {});
  }

  close(): void {
    for (const run of this.open.all) this.open.remove(run);
    this.stopping = [];
    this.streams.close();
    this.ledger.close();
    this.writer.close();
  }

  private follow(run: RunRecorder, session: SessionRecorder, held: StreamSample | null): void {
    session.follow(!run.isCounted || session.lacks(held));
    if (session.backlog) this.ledger.seal(session.serial);
    run.recovered = false;
    run.changed = true;
  }

  private hear(serial: string, sample: StreamSample, earlier: StreamSample | null): void {
    const fed = this.fed.get(serial);
    const session = fed?.session;
    const silentMs = earlier ? sample.offsetMs - earlier.offsetMs : 0;
    const isNews = session?.awaited || silentMs > LOST_AFTER_MS;
    const changed = fed && isNews && this.keepUp(fed, silentMs, earlier);
    if (session?.take(sample)) {
      this.ledger.endSpell(serial);
      this.writer.noteReading(true);
    } else {
      if (earlier) this.ledger.hold(serial, earlier, sample);
      // A piece that reached across the start of what is being taken in could not be taken out whole.
      if (session?.backlog) this.ledger.seal(serial);
      this.writer.noteReading(session?.isRecording ?? false);
    }
    if (!changed) return;
    fed.run.changed = true;
    this.announce();
  }

  /** Whether the reading has interrupted its session, by coming too late, or set it recording. */
  private keepUp({ run, session }: Fed, silentMs: number, earlier: StreamSample | null): boolean {
    const { state } = session;
    if (session.graceLeftMs(silentMs) <= 0) session.interrupt();
    else if (session.awaited) this.follow(run, session, earlier);
    return session.state !== state;
  }

  private interrupt(affects: (session: SessionRecorder) => boolean): void {
    let changed = false;
    for (const { run, session } of this.fed.values()) {
      if (!(session.isRecording || session.awaited) || !affects(session)) continue;
      session.interrupt();
      run.changed = changed = true;
    }
    if (changed) this.announce();
  }

  private nextBehind(): RunRecorder | undefined {
    return this.stopping[0] ?? this.open.all.find((run) => sessionsBehind(run).length > 0);
  }

  private async takeIn(run: RunRecorder): Promise<void> {
    const read = planTakeIn(run, this.needs.store.reader);
    this.ledger.seal();
    await this.writer.flush();
    const { apply, end } = await read().catch((error: unknown) => {
      // The run goes on, or ends, with what it has. The rest stays held.
      for (const session of sessionsBehind(run)) session.interrupt();
      if (run.notes.stoppedAt !== null) this.end(run, null);
      this.announce();
      throw error;
    });
    this.ledger.change(apply());
    if (end) this.end(run, end);
    else this.open.show();
  }

  /** `found` is blank if the run has taken in nothing. */
  private end(run: RunRecorder, found: RunEnd | null): void {
    const recordedAt = lastRecordedAt(run.snapshot());
    const end = found ?? endAfter(recordedAt, [], run.notes.stoppedAt ?? recordedAt);
    const unknown = run.recovered && this.time.lostTrackSince(recordedAt);
    this.ended.push(run.end(unknown ? { at: recordedAt, cutOff: true } : end));
    this.stopping = this.stopping.filter((other) => other !== run);
  }

  private takeWrite(): RecordingWrite {
    const { blocks, events, tails } = this.streams.takeWrite();
    const inMemory = [...this.stopping, ...this.open.all];
    const runs = [...this.ended.splice(0), ...inMemory.flatMap((run) => run.takeWrite() ?? [])];
    const notes = Object.fromEntries(inMemory.map((run) => [run.id, run.notes]));
    const head = { clock: this.time.mark(), tails, runs: notes };
    return { blocks, events, held: this.ledger.takeChanges(), runs, head };
  }
}
