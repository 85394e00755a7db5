import { useWorkspace } from "@/composition/react";
import type { Workspace } from "@/composition/workspace";
import { createSignal, type WritableSignal } from "@/core/signal";
import type { Mend } from "@/domain/mending/mender";

/** A stored mend: what it did, in words, and the mend that takes it back. */
export type DoneMend = {
  text: string;
  undo: Mend;
  /** Where its Undo shows besides on its runs, since a mend may leave none. */
  place?: string;
};

// Outside the screens, since a mend can remove the run whose screen asked for it.
const doneIn = new WeakMap<Workspace, WritableSignal<readonly DoneMend[]>>();

function doneMendsOf(workspace: Workspace): WritableSignal<readonly DoneMend[]> {
  const done = doneIn.get(workspace) ?? createSignal<readonly DoneMend[]>([]);
  doneIn.set(workspace, done);
  return done;
}

/** The mends that can be undone, newest first. They last until the app closes. */
export function useDoneMends(): WritableSignal<readonly DoneMend[]> {
  return doneMendsOf(useWorkspace());
}
