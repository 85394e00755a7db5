import { withStartMoved } from "@/domain/bag-test/bag-test";
import { needHeldSamples } from "@/domain/held/pieces";
import type { Stretch } from "@/domain/held/unassigned";
import { haveSameGuns, joinRuns, needAllKept } from "@/domain/mending/join";
import { type MendNeeds, mendBetween } from "@/domain/mending/mend";
import type { Claim, Mend, Mender, Neighbours } from "@/domain/mending/mender";
import { recut, stretchOver } from "@/domain/mending/recut";
import { splitRun } from "@/domain/mending/split";
import { idleSinceOf, nearestRuns, pausesOf } from "@/domain/mending/surroundings";
import type { RunWrite } from "@/domain/ports/recording-store";
import { newRun, newSession, type RunSources } from "@/domain/recording/new-run";
import {
  endAfter,
  inStreamTime,
  LONG_SILENCE_MS,
  lastRecordedAt,
  needWholeSamples,
  spanOf,
  spansOf,
  streamEndOf,
} from "@/domain/recording/run-spans";
import { Refusal } from "@/domain/refusal";
import { lastInstantOf } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";
import { common, overlap } from "@/domain/stream/gun-spans";
import { countReadings } from "@/domain/stream/replay";
import type { GunSpan } from "@/domain/stream/stream";

type RunsOf<Ids extends readonly number[]> = { [Index in keyof Ids]: RunRecord };

const spansIn = ({ serials, fromAt, toAt }: Claim): GunSpan[] =>
  serials.map((serial) => ({ serial, fromAt, toAt }));

const wasSilentAtStop = (run: RunRecord): boolean =>
  spansOf(run).length > 0 &&
  (run.cutOff || streamEndOf(run) - lastRecordedAt(run) > INTERVAL_CAP_MS);

export function createMender(needs: MendNeeds & RunSources): Mender {
  const { loop, store } = needs;
  const { reader } = store;

  async function completed(runId: number): Promise<RunWrite> {
    const stored = await store.loadRun(runId);
    if (!stored) throw new Refusal("runDeleted");
    if (stored.run.endedAt === null) throw new Refusal("openSession");
    return stored;
  }

  /** Works out a mend of these runs, from all that has been reported so far. */
  async function mend<const Ids extends readonly number[]>(
    runIds: Ids,
    work: (...runs: RunsOf<Ids>) => Promise<RunWrite | RunWrite[]>,
  ): Promise<Mend> {
    await loop.flush();
    const before = await Promise.all(runIds.map(completed));
    before.sort((a, b) => a.run.streamAt - b.run.streamAt);
    for (const { run } of before) await needWholeSamples(reader, run);
    const after = await work(...(before.map(({ run }) => run) as RunsOf<Ids>));
    return mendBetween(needs, { runs: before }, { runs: [after].flat() });
  }

  const stopAt = (run: RunRecord, at: number): Promise<RunWrite> =>
    recut(reader, run, spanOf, { at, cutOff: false });

  async function claim(given: Claim): Promise<RunWrite> {
    const toAt = Math.min(given.toAt, loop.time.now());
    const spans = spansIn({ ...given, toAt });
    await needHeldSamples(reader, spans);
    const heard = await Promise.all(spans.map((span) => reader.heads(span)));
    const [first] = heard.flat().sort((a, b) => a.fromAt - b.fromAt);
    if (!first || toAt <= given.fromAt) throw new Refusal("nothingToMend");
    const start = { startedAt: given.fromAt + first.wallShiftMs, streamAt: given.fromAt };
    const outline = newRun(needs, { ...given, group: given.group ?? undefined }, start);
    const within = heard.flat().map((head) => common(head, { ...head, toAt }));
    const made = await stretchOver(reader, outline, [], endAfter(given.fromAt, within, toAt));
    if (made.run.sessions.every((one) => one.samples < 2)) throw new Refusal("nothingToMend");
    return made;
  }

  async function extend(run: RunRecord, stretch: Stretch): Promise<RunWrite> {
    await needHeldSamples(reader, spansIn(stretch));
    const streamAt = Math.min(run.streamAt, stretch.fromAt);
    const { startedAt } = streamAt < run.streamAt ? stretch : run;
    const joining = stretch.serials.filter((id) => !run.sessions.some(({ gun }) => gun.id === id));
    const sessions = [
      ...run.sessions.map((one) => ({
        ...withStartMoved(needs.bagTests.get(), one, { from: run.streamAt, to: streamAt }),
        didNotSpray: one.didNotSpray && !stretch.serials.includes(one.gun.id),
      })),
      ...joining.map((serial) => newSession(needs, serial, { startedAt, streamAt })),
    ];
    const endsLater = stretch.toAt > streamEndOf(run);
    const end = {
      at: endsLater ? stretch.toAt : streamEndOf(run),
      cutOff: run.cutOff && !endsLater,
    };
    const made = await stretchOver(reader, { ...run, startedAt, streamAt, sessions }, [run], end);
    needAllKept([run], made);
    const has = (span: GunSpan): boolean => spansOf(made.run).some((own) => overlap(own, span));
    if (!spansIn(stretch).some(has)) throw new Refusal("takenMeanwhile");
    return made;
  }

  async function neighbours(spans: readonly GunSpan[], own?: RunRecord): Promise<Neighbours> {
    const { earlier, later } = await nearestRuns(reader, spans, own?.id);
    async function joinable(runId?: number): Promise<RunRecord | null> {
      const run = runId === undefined ? undefined : (await store.loadRun(runId))?.run;
      return run && run.endedAt !== null && haveSameGuns(run, own ?? run) ? run : null;
    }
    return { earlier: await joinable(earlier), later: await joinable(later) };
  }

  return {
    split: (runId, cuts, weighed = 0, first = {}) =>
      mend([runId], (run) => splitRun({ sources: needs, reader }, run, cuts, weighed, first)),

    join: (runId, otherId, weighInOf) =>
      mend([runId, otherId], (earlier, later) => joinRuns(reader, earlier, later, weighInOf)),

    endAt: (runId, instant) =>
      mend([runId], async (run) => {
        const within = instant > run.startedAt && instant < lastInstantOf(run);
        if (!within) throw new Refusal("nothingToMend");
        return stopAt(run, inStreamTime(run, Math.round(instant)));
      }),

    sprayingHadEnded: (runId) =>
      mend([runId], async (run) => {
        if (!wasSilentAtStop(run)) throw new Refusal("nothingToMend");
        return stopAt(run, lastRecordedAt(run));
      }),

    claim: (given) => mend([], () => claim(given)),

    extend: (runId, stretch) => mend([runId], (run) => extend(run, stretch)),

    async discard(stretches) {
      await loop.flush();
      const discarded: GunSpan[] = [];
      for (const span of stretches.flatMap(spansIn)) {
        const pieces = (await reader.held(span)).filter((piece) => overlap(piece, span));
        discarded.push(...pieces.map((piece) => common(piece, span)));
      }
      if (discarded.length === 0) throw new Refusal("nothingToMend");
      return mendBetween(needs, { runs: [] }, { runs: [], discarded });
    },

    pauses: async (runId) => pausesOf(reader, (await completed(runId)).run),

    async offers(runId) {
      const { run } = await completed(runId);
      const recent = loop.time.now() - streamEndOf(run) <= LONG_SILENCE_MS;
      return {
        ...(await neighbours(spansOf(run), run)),
        canContinue: recent && (await loop.canReopen(run)),
        canSayEnded: wasSilentAtStop(run),
        idleSince: await idleSinceOf(reader, run),
      };
    },

    async offersFor(stretch) {
      const spans = spansIn(stretch);
      const counts = await Promise.all(spans.map((span) => countReadings(reader, span)));
      return { ...(await neighbours(spans)), isLastReading: Math.max(...counts) === 1 };
    },
  };
}
