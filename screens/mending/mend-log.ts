import { useWorkspace } from "@/composition/react";
import type { Workspace } from "@/composition/workspace";
import { createSignal, type Signal } from "@/core/signal";
import type { Mend } from "@/domain/mending/mender";
import { Refusal } from "@/domain/refusal";
import type { RunRecord } from "@/domain/runs/run";

/** A stored mend: what it did, in words, and the mend that takes it back. */
export type DoneMend = {
  text: string;
  undo: Mend;
  /** Where its Undo shows besides on its runs, since a mend may leave none. */
  place?: string;
};

/** What has been mended since launch. `apply` and `undo` give the runs as they are stored then. */
type MendLog = {
  /** Newest first. */
  done: Signal<readonly DoneMend[]>;
  /** For a run that was joined into another, that one's id. */
  heirs: Signal<Readonly<Record<number, number>>>;
  apply(mend: Mend, told: Omit<DoneMend, "undo">): Promise<readonly RunRecord[]>;
  undo(last: DoneMend): Promise<readonly RunRecord[]>;
};

function createMendLog(): MendLog {
  const done = createSignal<readonly DoneMend[]>([]);
  const heirs = createSignal<Record<number, number>>({});
  const forget = (last: DoneMend): void => done.set(done.get().filter((one) => one !== last));

  async function store(mend: Mend): Promise<Mend> {
    const reverse = await mend.apply();
    const [next, [heir]] = [{ ...heirs.get() }, reverse.before];
    if (heir) for (const { id } of mend.before) next[id] = heir.id;
    for (const { id } of reverse.before) delete next[id];
    heirs.set(next);
    return reverse;
  }

  return {
    done,
    heirs,
    async apply(mend, told) {
      const undo = await store(mend);
      done.set([{ ...told, undo }, ...done.get()]);
      return undo.before;
    },
    async undo(last) {
      const redo = await store(last.undo).catch((error: unknown) => {
        // A failed write may pass, but a refusal will not.
        if (error instanceof Refusal) forget(last);
        throw error;
      });
      forget(last);
      return redo.before;
    },
  };
}

/** The run that now holds what this one held. */
export function heirOf(runId: number, heirs: Readonly<Record<number, number>>): number {
  const heir = heirs[runId];
  return heir === undefined ? runId : heirOf(heir, heirs);
}

// Outside the screens, since a mend can remove the run whose screen asked for it.
const logs = new WeakMap<Workspace, MendLog>();

function logOf(workspace: Workspace): MendLog {
  const log = logs.get(workspace) ?? createMendLog();
  logs.set(workspace, log);
  return log;
}

export function useMendLog(): MendLog {
  return logOf(useWorkspace());
}
