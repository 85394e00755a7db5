import { quotient } from "@/core/numbers";
import { withStartMoved } from "@/domain/bag-test/bag-test";
import type { Cut, PartKind } from "@/domain/mending/mender";
import { recut } from "@/domain/mending/recut";
import { startWithin } from "@/domain/mending/surroundings";
import type { RunWrite } from "@/domain/ports/recording-store";
import type { StreamReader } from "@/domain/ports/stream-reader";
import { newRun, type RunSources, requestAfter } from "@/domain/recording/new-run";
import type { RackChanges } from "@/domain/recording/recorder";
import { carriesOver, inStreamTime, spanOf, streamEndOf } from "@/domain/recording/run-spans";
import type { RunStart } from "@/domain/recording/session-fold";
import { Refusal } from "@/domain/refusal";
import { lastInstantOf, runUsage } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import type { GunSpan } from "@/domain/stream/stream";

/** The run that Next rack would have opened, with the prices and the names of the one that is split. */
function nextRack(
  sources: RunSources,
  run: RunRecord,
  start: RunStart,
  changes: RackChanges,
): RunRecord {
  const request = requestAfter(sources, run, changes);
  const next = newRun(sources, request, start);
  const samePowder = request.powderId === (run.powder?.id ?? null);
  const sameJob = next.job?.id === run.job?.id;
  const { areaM2, targetFilmUm, densityGcm3 } = run.weighIn;
  return {
    ...next,
    group: run.group,
    powder: samePowder ? run.powder : next.powder,
    orderNumber: sameJob ? run.orderNumber : next.orderNumber,
    prices: run.prices,
    weighIn: {
      ...next.weighIn,
      ...(samePowder && { densityGcm3 }),
      ...(sameJob && !run.colourChange && { areaM2, targetFilmUm }),
    },
    deleted: run.deleted,
    sessions: run.sessions.map((one, index) => ({
      ...withStartMoved(sources.bagTests.get(), one, { from: run.streamAt, to: start.streamAt }),
      id: next.sessions[index]?.id ?? 0,
    })),
  };
}

/** The weigh-in goes to one part. A deleted gun's powder, now unknown in time, goes by each part's share. */
function withWeights(part: RunRecord, whole: RunRecord, weighed: boolean): RunRecord {
  const share = quotient(runUsage(part).powderKg, runUsage(whole).powderKg) ?? 0;
  const deleted = { ...whole.deleted, coatedKg: whole.deleted.coatedKg * share };
  if (weighed) return { ...part, deleted, weighIn: whole.weighIn };
  return { ...part, deleted, sessions: part.sessions.map((one) => ({ ...one, coated: true })) };
}

export async function splitRun(
  needs: { sources: RunSources; reader: StreamReader },
  whole: RunRecord,
  given: readonly Cut[],
  weighed: number,
  first: PartKind,
): Promise<RunWrite[]> {
  const cuts = given.map((cut) => ({ ...cut, at: Math.round(cut.at) })).sort((a, b) => a.at - b.at);
  const instants = [whole.startedAt, ...cuts.map((cut) => cut.at), lastInstantOf(whole)];
  const rising = instants.every((at, index) => at > (instants[index - 1] ?? -Infinity));
  if (cuts.length === 0 || !rising || instants[weighed + 1] === undefined) {
    throw new Refusal("nothingToMend");
  }

  const unweighed = nextRack(
    needs.sources,
    whole,
    { startedAt: whole.startedAt, streamAt: whole.streamAt },
    {},
  ).weighIn;
  let outline: RunRecord = { ...whole, ...first, weighIn: unweighed };
  const parts: RunWrite[] = [];
  for (const cut of [...cuts, null]) {
    const { streamAt } = outline;
    const earlier = parts[parts.length - 1]?.run;
    const spanFor = ({ gun }: SessionRecord): GunSpan | null => {
      const ofGun = (run?: RunRecord): GunSpan | null => {
        const session = run?.sessions.find((one) => one.gun.id === gun.id);
        return session ? spanOf(session) : null;
      };
      const [all, lastAt] = [ofGun(whole), ofGun(earlier)?.toAt];
      if (!all || !earlier) return all;
      const fromAt = lastAt !== undefined && carriesOver(lastAt, streamAt) ? lastAt : streamAt + 1;
      return { ...all, fromAt: Math.max(all.fromAt, fromAt) };
    };
    const end = cut
      ? { at: inStreamTime(whole, cut.at), cutOff: false }
      : { at: streamEndOf(whole), cutOff: whole.cutOff };
    parts.push(await recut(needs.reader, outline, spanFor, end));
    if (!cut) break;
    outline = nextRack(
      needs.sources,
      outline,
      await startWithin(needs.reader, outline, end.at),
      cut,
    );
  }
  return parts.map((part, at) => ({ ...part, run: withWeights(part.run, whole, at === weighed) }));
}
