import { heldChange } from "@/domain/held/pieces";
import type { Mend } from "@/domain/mending/mender";
import type { RecordingStore, RunWrite } from "@/domain/ports/recording-store";
import type { RunSources } from "@/domain/recording/new-run";
import type { RecordingLoop } from "@/domain/recording/recording-loop";
import { ownedByOthers, spansOf } from "@/domain/recording/run-spans";
import { Refusal } from "@/domain/refusal";
import { overlap, without } from "@/domain/stream/gun-spans";
import type { GunSpan } from "@/domain/stream/stream";

export type MendNeeds = Pick<RunSources, "bagTests"> & {
  loop: RecordingLoop;
  store: RecordingStore;
  onMended(): void;
};

/** The history on one side of a mend: its runs, and the spraying that has been discarded. */
type Side = { runs: readonly RunWrite[]; discarded?: readonly GunSpan[] };

const recordsOf = ({ runs }: Side): Mend["after"] => runs.map((write) => write.run);

const intervalsOf = (side: Side): GunSpan[] => [
  ...recordsOf(side).flatMap(spansOf),
  ...(side.discarded ?? []),
];

/** Swaps one side for the other. Intervals that only `from` has become unassigned, so undo is the same. */
export function mendBetween(needs: MendNeeds, from: Side, to: Side): Mend {
  const { loop, store } = needs;
  const [before, after] = [recordsOf(from), recordsOf(to)];
  const knownTests = needs.bagTests.get();

  async function swap(): Promise<Mend> {
    // Its runs were counted without the later bag tests.
    const tested = needs.bagTests.get().filter((test) => !knownTests.includes(test));
    if (intervalsOf(to).some((span) => tested.some(({ serial }) => serial === span.serial))) {
      throw new Refusal("changedMeanwhile");
    }
    loop.ledger.seal();
    await loop.writer.flush();
    const taken = without(intervalsOf(to), intervalsOf(from));
    const released = without(intervalsOf(from), intervalsOf(to));
    const runIds = before.map((run) => run.id);
    for (const span of [...taken, ...released]) {
      const owners = await ownedByOthers(store.reader, span, runIds);
      const owner = owners.find((one) => overlap(one, span));
      if (owner) throw new Refusal(owner.open ? "openSession" : "changedMeanwhile");
    }
    const held = await heldChange(store.reader, taken, released);
    const stored = await store.mend({ before, after: to.runs, held });
    loop.ledger.follow(held);
    needs.onMended();
    const runs = to.runs.map((write, index) => ({ ...write, run: stored[index] ?? write.run }));
    return mendBetween(needs, { ...to, runs }, from);
  }

  // A second tap gets the first one's answer, unless that was a failure.
  let applied: Promise<Mend> | null = null;
  function apply(): Promise<Mend> {
    applied ??= loop.whenStored(swap).catch((error: unknown) => {
      applied = null;
      throw error;
    });
    return applied;
  }
  return { before, after, apply };
}
