import { cancelAll, type Signal } from "@/core/signal";
import type { PresetBook } from "@/domain/catalogue/presets";
import { hasLink } from "@/domain/guns/gun";
import type { StoredOpenRuns } from "@/domain/ports/recording-store";
import type { RunArchive } from "@/domain/ports/run-archive";
import { currentPrices, newRun, type RunSources, requestAfter } from "@/domain/recording/new-run";
import type {
  JoinResult,
  RackChanges,
  Recorder,
  StartReport,
  StartRequest,
} from "@/domain/recording/recorder";
import { RecordingLoop, type RecordingLoopNeeds } from "@/domain/recording/recording-loop";
import { RunRecorder } from "@/domain/recording/run-recorder";
import type { RunEdit } from "@/domain/runs/run";

type RecorderNeeds = RecordingLoopNeeds &
  RunSources & { presets: Signal<PresetBook>; jobDefaults: RunArchive["jobDefaults"] };

const RECORDING: JoinResult = { status: "recording" };

/** Opens with the runs that the last launch left open, interrupted at their last samples. */
export function createRecorder(needs: RecorderNeeds, left: StoredOpenRuns): Recorder {
  const { clock, fleet, presets } = needs;
  const around = { clock, presets, gun: (id: string) => fleet.gun(id) };
  const open = new RecordingLoop(needs);
  const keptOut = new Set<string>();

  function edit(run: RunRecorder, change: RunEdit): void {
    run.edit(change);
    run.edit({ prices: currentPrices(needs, run.snapshot()) });
  }

  function followPrices(): void {
    for (const run of open.all()) edit(run, {});
    open.announce();
  }

  function admission(serial: string, own?: RunRecorder): JoinResult {
    if (keptOut.has(serial)) return { status: "notConnected" };
    const holder = open.holding(serial);
    if (holder && holder !== own) return { status: "recordingElsewhere", run: holder.snapshot() };
    if (open.writer.fault.get()) return { status: "storageFault" };
    // An interrupted session may be resumed ahead of its link, as it is just after a launch.
    if (holder || hasLink(fleet.gun(serial).state.get().link)) return RECORDING;
    return { status: "notConnected" };
  }

  async function recallJob(run: RunRecorder, job: string): Promise<void> {
    const recalled = await needs.jobDefaults(job).catch(() => null);
    if (!recalled || open.find(run.id) !== run) return;
    const { weighIn } = run.snapshot();
    const areaM2 = weighIn.areaM2 ?? recalled.areaM2;
    const targetFilmUm = weighIn.targetFilmUm ?? recalled.targetFilmUm;
    if (areaM2 === weighIn.areaM2 && targetFilmUm === weighIn.targetFilmUm) return;
    edit(run, { weighIn: { ...weighIn, areaM2, targetFilmUm } });
    open.announce();
  }

  function begin(request: StartRequest, recording: readonly string[]): RunRecorder {
    const record = newRun(needs, request, recording, clock.now());
    const run = new RunRecorder(around, record);
    open.add(run);
    if (record.job) void recallJob(run, record.job);
    return run;
  }

  function end(runId: number, how: (run: RunRecorder) => void): Promise<void> {
    const run = open.find(runId);
    if (run) {
      how(run);
      open.remove(run);
      open.announce();
    }
    return open.writer.flush();
  }

  function handOver(previous: RunRecorder, changes: RackChanges): StartReport {
    const request = requestAfter(previous.snapshot(), changes);
    const carried = previous.sessions.filter((session) => session.isRecording);
    // A gun of the last rack goes on only if it was recording; a new one starts if it can.
    const recording = request.serials.filter(
      (id) => previous.sessionOf(id)?.isRecording ?? admission(id) === RECORDING,
    );
    previous.endNow();
    open.remove(previous);

    const run = begin(request, recording);
    for (const session of carried) {
      if (run.sessionOf(session.gun.id)?.takeOver(session)) open.writer.noteSample();
    }
    open.announce();

    const guns = request.serials.map((id) => [
      id,
      recording.includes(id) ? RECORDING : whyLeftOut(id),
    ]);
    return { runId: run.id, guns: Object.fromEntries(guns) };
  }

  function whyLeftOut(serial: string): JoinResult {
    const result = admission(serial);
    return result === RECORDING ? { status: "awaitsResume" } : result;
  }

  for (const record of left.runs) {
    const run = new RunRecorder(around, record, left.tails);
    for (const session of run.sessions) session.interrupt();
    open.add(run);
  }
  followPrices();
  const stopFollowing = [needs.prices.watch(followPrices), needs.powders.watch(followPrices)];

  return {
    openRuns: open.shown,
    fault: open.writer.fault,

    start(request) {
      const guns = Object.fromEntries(request.serials.map((id) => [id, admission(id)]));
      const recording = request.serials.filter((id) => guns[id] === RECORDING);
      if (recording.length === 0) return { runId: null, guns };
      const run = begin(request, recording);
      open.announce();
      return { runId: run.id, guns };
    },

    resume(runId, serials) {
      open.interruptLost();
      const run = open.find(runId);
      const guns: Record<string, JoinResult> = {};
      if (!run) return guns;
      for (const session of run.sessions) {
        const { id } = session.gun;
        if (!(serials?.includes(id) ?? session.waitsForResume)) continue;
        guns[id] = admission(id, run);
        if (guns[id] !== RECORDING || session.isRecording) continue;
        session.resume();
        run.changed = true;
        run.recovered = false;
      }
      open.announce();
      return guns;
    },

    stop: (runId) => end(runId, (run) => run.endNow()),

    finish: (runId) =>
      end(runId, (run) => (run.isRecording ? run.endNow() : run.endAtLastSample())),

    nextRack(runId, changes = {}) {
      open.interruptLost();
      const previous = open.find(runId);
      return previous ? handOver(previous, changes) : { runId: null, guns: {} };
    },

    amend(runId, change) {
      const run = open.find(runId);
      if (run) edit(run, change);
      open.announce();
    },

    flush: open.writer.flush,

    runOf: (serial) => open.shown.get().find((run) => run.record.id === open.holding(serial)?.id),

    keepOut(serial) {
      keptOut.add(serial);
      return () => void keptOut.delete(serial);
    },

    close() {
      cancelAll(stopFollowing);
      open.close();
    },
  };
}
