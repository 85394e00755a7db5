import { cancelAll } from "@/core/signal";
import { hasLink } from "@/domain/guns/gun";
import type { LeftOver } from "@/domain/ports/recording-store";
import {
  currentPrices,
  newRun,
  newSession,
  type RunSources,
  requestAfter,
} from "@/domain/recording/new-run";
import type {
  JoinResult,
  RackChanges,
  Recorder,
  StartReport,
  StartRequest,
} from "@/domain/recording/recorder";
import type { RecordingLoop, RecordingLoopNeeds } from "@/domain/recording/recording-loop";
import { RunRecorder } from "@/domain/recording/run-recorder";
import { carriesOver, needWholeSamples } from "@/domain/recording/run-spans";
import type { RunStart } from "@/domain/recording/session-fold";
import { Refusal } from "@/domain/refusal";
import { isOpenSession, type RunEdit, type RunRecord } from "@/domain/runs/run";
import { steadyShift } from "@/domain/stream/block";

export type RecorderNeeds = RecordingLoopNeeds & RunSources;

const RECORDING: JoinResult = { status: "recording" };
const WAITING: JoinResult = { status: "waiting" };

const joins = (result?: JoinResult): boolean => result === RECORDING || result === WAITING;

/** Opens with the runs that the last launch left open, interrupted at their last samples. */
export function createRecorder(
  needs: RecorderNeeds,
  loop: RecordingLoop,
  left: LeftOver,
): Recorder {
  const { clock, fleet, store } = needs;
  const { open, time } = loop;
  const keptOut = new Set<string>();

  function edit(run: RunRecorder, change: RunEdit): void {
    run.edit(change);
    run.edit({ prices: currentPrices(needs, run.snapshot()) });
  }

  function followPrices(): void {
    for (const run of open.all) run.reprice(currentPrices(needs, run.snapshot()));
    loop.announce();
  }

  function admission(serial: string, own?: RunRecorder): JoinResult {
    const holder = open.holding(serial);
    if (holder && holder !== own) return { status: "recordingElsewhere", run: holder.snapshot() };
    if (keptOut.has(serial)) return { status: "notConnected" };
    if (loop.writer.fault.get()) return { status: "storageFault" };
    const { link } = fleet.gun(serial).state.get();
    if (link === "live") return RECORDING;
    // An interrupted session may be resumed ahead of its link, as it is just after a launch.
    return holder || hasLink(link) ? WAITING : { status: "notConnected" };
  }

  /** A back-dated one goes by the wall clock as it was then. */
  function startOf({ serials, fromAt = Infinity }: StartRequest, now: number): RunStart {
    if (fromAt >= now) return { startedAt: clock.now(), streamAt: now };
    const shiftMs = clock.now() - now;
    const thenMs = loop.ledger.wallShiftAt(serials, fromAt) ?? shiftMs;
    return { startedAt: fromAt + steadyShift(thenMs, shiftMs), streamAt: fromAt };
  }

  function begin(request: StartRequest, now: number): RunRecorder {
    const run = new RunRecorder(loop, newRun(needs, request, startOf(request, now)));
    for (const session of request.fromAt === undefined ? run.sessions : []) {
      session.earliestAt = Math.max(now, (session.stream.last?.at ?? 0) + 1);
    }
    open.add(run);
    return run;
  }

  function handOver(previous: RunRecorder, changes: RackChanges): StartReport {
    const now = time.settle();
    const request = requestAfter(needs, previous.snapshot(), changes);
    const goingOn = previous.sessions.filter(isOpenSession).map((session) => session.serial);
    loop.stop(previous, now);
    const run = begin(request, now);
    const guns: Record<string, JoinResult> = {};
    for (const session of run.sessions) {
      const { serial, stream } = session;
      if (goingOn.includes(serial)) session.change({ state: "interrupted" });
      const result = admission(serial, run);
      guns[serial] = result;
      const free = result.status !== "recordingElsewhere" && previous.sessionOf(serial);
      const carried = free && stream.last && carriesOver(stream.last.at, now) ? stream.last : null;
      if (carried) session.openWith(carried);
      if (joins(result)) loop.feed(run, session, result === RECORDING || carried !== null);
    }
    loop.announce();
    return { runId: run.id, guns };
  }

  function resume(run: RunRecorder, serials?: readonly string[]): Record<string, JoinResult> {
    const guns: Record<string, JoinResult> = {};
    for (const session of run.sessions) {
      const { serial } = session;
      if (!(serials?.includes(serial) ?? session.waitsForResume)) continue;
      guns[serial] = admission(serial, run);
      if (!joins(guns[serial]) || session.isRecording) continue;
      loop.feed(run, session, guns[serial] === RECORDING);
    }
    loop.announce();
    return guns;
  }

  /** Takes over a stored run, with none of its guns recording. */
  function adopt(record: RunRecord): RunRecorder {
    const sessions = record.sessions.map((one) => ({
      ...one,
      state: one.state === "notRecorded" ? one.state : ("interrupted" as const),
      endedAt: null,
    }));
    const reopened = { ...record, endedAt: null, cutOff: false, sessions };
    const run = new RunRecorder(loop, reopened, left.head?.runs[record.id]);
    delete left.head?.runs[record.id];
    open.add(run);
    return run;
  }

  for (const run of left.openRuns.map(adopt)) {
    run.recovered = true;
    if (run.notes.stoppedAt !== null) loop.stop(run, run.notes.stoppedAt);
  }
  followPrices();
  const stopFollowing = [needs.prices, needs.powders, needs.groups].map((one) =>
    one.watch(followPrices),
  );

  return {
    openRuns: open.shown,
    fault: loop.writer.fault,
    sprayingUnrecorded: loop.ledger.spraying,
    spellOf: (serial) => loop.ledger.spellOf(serial),
    streamNow: () => time.now(),

    start(request) {
      const guns = Object.fromEntries(request.serials.map((id) => [id, admission(id)]));
      if (!Object.values(guns).some(joins)) return { runId: null, guns };
      const run = begin(request, time.settle());
      for (const one of run.sessions) if (joins(guns[one.serial])) loop.feed(run, one, true);
      loop.announce();
      return { runId: run.id, guns };
    },

    resume(runId, serials) {
      loop.interruptLost();
      const run = open.find(runId);
      if (!run) return {};
      const leftOut = serials?.filter((id) => !run.sessionOf(id) && joins(admission(id))) ?? [];
      for (const id of leftOut) run.add(newSession(needs, id, run.snapshot()));
      const idle = run.sessions.filter((session) => !session.isRecording && !session.awaited);
      const guns = resume(run, serials);
      for (const one of idle) if (joins(guns[one.serial])) one.stream.note({ kind: "resume" });
      return guns;
    },

    stop(runId) {
      const run = open.find(runId);
      if (run) loop.stop(run, time.settle());
      loop.announce();
      return loop.flush();
    },

    reopen: (runId) =>
      loop
        .whenStored(async () => {
          const { run } = (await store.loadRun(runId)) ?? {};
          if (!run) throw new Refusal("runDeleted");
          if (run.endedAt === null) return;
          await needWholeSamples(store.reader, run);
          if (!(await loop.canReopen(run))) throw new Refusal("takenMeanwhile");
          const reopened = adopt(run);
          edit(reopened, {});
          resume(reopened);
        })
        .then(() => loop.flush()),

    nextRack(runId, changes = {}) {
      loop.interruptLost();
      const previous = open.find(runId);
      return previous ? handOver(previous, changes) : { runId: null, guns: {} };
    },

    amend(runId, change) {
      const run = open.find(runId);
      if (run) edit(run, change);
      loop.announce();
    },

    number(runId, rack) {
      if (open.find(runId)?.number(rack)) loop.announce();
    },

    keepOut(serial) {
      keptOut.add(serial);
      return () => void keptOut.delete(serial);
    },

    flush: () => loop.flush(),

    runOf: (serial) => open.shown.get().find((run) => run.record.id === open.holding(serial)?.id),

    close() {
      cancelAll(stopFollowing);
      loop.close();
    },
  };
}
