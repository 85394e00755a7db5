import type { Workspace } from "@/composition/workspace";
import type { RigClock } from "@/rig/rig-clock";
import type { RunToRecord } from "@/rig/rig-types";
import { named } from "@/rig/seed";

/** Commands and connections under way get this long to end in their own time. */
const PLAYED_MS = 5000;
/** The page draws and stores once a stride. Its samples must fit the recorder's backlog. */
const STRIDE_MS = 120_000;

export async function fastForward(clock: RigClock, space: Workspace, ms: number): Promise<void> {
  await clock.play(Math.min(ms, PLAYED_MS));
  for (let left = ms - PLAYED_MS; left > 0; left -= STRIDE_MS) {
    clock.advance(Math.min(left, STRIDE_MS));
    // A test may have made writes fail; the recorder shows that itself.
    await space.recorder.flush().catch(() => {});
  }
}

export async function recordRun(
  clock: RigClock,
  space: Workspace,
  { seconds, guns, job, edit, ...names }: RunToRecord,
): Promise<number> {
  const pairedGuns = space.pairedGuns.get();
  const group = names.group ? named(space.groups.get(), names.group) : undefined;
  const { runId } = space.recorder.start({
    serials:
      guns?.map((name) => named(pairedGuns, name).id) ??
      group?.serials ??
      pairedGuns.map((gun) => gun.id),
    group: group && { id: group.id, name: group.name },
    job,
    powderId: names.powder ? named(space.powders.get(), names.powder).id : undefined,
  });
  if (runId === null) throw new Error("No gun could start recording");
  // One more sample than intervals, since nothing counts after the last.
  await fastForward(clock, space, (seconds + 1) * 1000);
  await space.recorder.stop(runId);
  if (edit) await space.runs.edit(runId, edit);
  return runId;
}
