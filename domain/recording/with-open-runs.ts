import type { RunArchive } from "@/domain/ports/run-archive";
import type { Recorder } from "@/domain/recording/recorder";

/** An open run belongs to the recorder, so edits to it go there; callers need not know which. */
export function withOpenRuns(archive: RunArchive, recorder: Recorder): RunArchive {
  return {
    ...archive,
    async edit(runId, edit) {
      const open = recorder.openRuns.get().some((run) => run.record.id === runId);
      if (open) recorder.amend(runId, edit);
      await recorder.flush();
      if (!open) await archive.edit(runId, edit);
    },
  };
}
