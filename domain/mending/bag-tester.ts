import type { Signal, WritableSignal } from "@/core/signal";
import type { BagTest } from "@/domain/bag-test/bag-test";
import {
  type FoundSpraying,
  findSprayings,
  measure,
  problemOf,
  resultOf,
} from "@/domain/bag-test/spraying";
import { heldChange } from "@/domain/held/pieces";
import type { MendNeeds } from "@/domain/mending/mend";
import { recut } from "@/domain/mending/recut";
import type { RunWrite } from "@/domain/ports/recording-store";
import type { StreamReader } from "@/domain/ports/stream-reader";
import { needWholeSamples, spanOf, streamEndOf } from "@/domain/recording/run-spans";
import { Refusal } from "@/domain/refusal";
import type { RunRecord } from "@/domain/runs/run";
import { overlap } from "@/domain/stream/gun-spans";
import type { GunSpan } from "@/domain/stream/stream";

/** Every test that was kept, each gun's oldest first. */
export type BagTester = Signal<readonly BagTest[]> & {
  /** What may have gone into the bag of a test that was begun at this stream time. */
  sprayings(serial: string, sinceAt: number): Promise<FoundSpraying[]>;
  /** Takes the span from whatever had it, all of it or none. Refused with a `BagProblem`. */
  keep(span: GunSpan, bagKg: number): Promise<void>;
  /** The gun's latest test that is left gives its factor. Sessions keep theirs. */
  remove(test: BagTest): Promise<void>;
};

type Needs = MendNeeds & {
  bagTests: WritableSignal<readonly BagTest[]>;
  erase(test: BagTest): Promise<void>;
};

export function createBagTester({ loop, store, bagTests, erase, onMended }: Needs): BagTester {
  const { reader } = store;

  async function completedOver(span: GunSpan): Promise<RunRecord[]> {
    const owners = (await reader.owned(span)).filter((one) => overlap(one, span));
    const stored = await Promise.all(owners.map(({ runId }) => store.loadRun(runId)));
    return stored.flatMap((one) => (one && one.run.endedAt !== null ? one.run : []));
  }

  async function countWithout(span: GunSpan, run: RunRecord): Promise<RunWrite> {
    await needWholeSamples(reader, run);
    const onceKept: StreamReader = {
      ...reader,
      bagged: async (within) => [
        ...(await reader.bagged(within)),
        ...(overlap(within, span) ? [span] : []),
      ],
    };
    const write = await recut(onceKept, run, spanOf, { at: streamEndOf(run), cutOff: run.cutOff });
    return { ...write, run: { ...write.run, mended: run.mended } };
  }

  async function keep(given: GunSpan, bagKg: number): Promise<void> {
    loop.ledger.seal();
    await loop.writer.flush();
    const spraying = await measure(reader, given);
    const problem = problemOf(spraying, bagKg);
    if (problem) throw new Refusal(problem);
    const { serial, fromAt, toAt } = spraying;
    const span = { serial, fromAt, toAt };
    const before = await completedOver(span);
    const after = await Promise.all(before.map((run) => countWithout(span, run)));
    const held = await heldChange(reader, [span]);
    const kept = { testedAt: loop.clock.now(), keptAt: loop.time.settle() };
    const test = { ...resultOf(spraying, bagKg), ...kept };
    await store.mend({ before, after, held, bagTest: { test, span } });
    loop.ledger.follow(held);
    bagTests.set([...bagTests.get(), test]);
    await loop.recount(span).finally(onMended);
  }

  return {
    get: bagTests.get,
    watch: bagTests.watch,
    sprayings: (serial, sinceAt) => loop.flush().then(() => findSprayings(reader, serial, sinceAt)),
    keep: (span, bagKg) => loop.whenStored(() => keep(span, bagKg)),
    async remove(test) {
      await erase(test);
      bagTests.set(bagTests.get().filter((other) => other !== test));
    },
  };
}
