import type { Signal } from "@/core/signal";
import { type Prices, pricesWithPowder } from "@/domain/costs/prices";
import type { Catalogues } from "@/domain/ports/catalogue";
import type { RecordingStore } from "@/domain/ports/recording-store";
import type { RunArchive } from "@/domain/ports/run-archive";
import type { RackChanges, RackPlan, StartRequest } from "@/domain/recording/recorder";
import { nothingRecorded, type RunStart } from "@/domain/recording/session-fold";
import type { RunEdit, RunRecord, SessionRecord } from "@/domain/runs/run";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";

export type RunSources = Pick<Catalogues, "pairedGuns" | "groups" | "powders"> & {
  prices: Signal<Prices>;
  store: Pick<RecordingStore, "nextId">;
  jobDefaults: RunArchive["jobDefaults"];
};

export function newSession(
  { pairedGuns, store }: RunSources,
  id: string,
  startedAt: number,
): SessionRecord {
  return {
    ...nothingRecorded(startedAt),
    id: store.nextId("session"),
    gun: { id, name: pairedGuns.find(id)?.name ?? id },
    state: "notRecorded",
    endedAt: null,
    coated: true,
    didNotSpray: false,
  };
}

/** A run as it stands at Start, with its guns listed and none of them recording yet. */
export function newRun(sources: RunSources, request: StartRequest, start: RunStart): RunRecord {
  const { groups, powders, prices, store } = sources;
  const powder = request.powderId ? powders.find(request.powderId) : undefined;
  // Next rack hands on the last run's group, which may have been renamed since.
  const group = request.group && (groups.find(request.group.id) ?? request.group);
  return {
    id: store.nextId("run"),
    group: group ? { id: group.id, name: group.name } : null,
    job: request.job?.trim() ?? "",
    powder: powder ? { id: powder.id, name: powder.name } : null,
    ...start,
    endedAt: null,
    cutOff: false,
    mended: false,
    prices: pricesWithPowder(prices.get(), powder),
    weighIn: {
      ...BLANK_WEIGH_IN,
      method: request.beforeKg == null ? "deposit" : "beforeAfter",
      beforeKg: request.beforeKg ?? null,
      densityGcm3: powder?.densityGcm3 ?? null,
    },
    note: "",
    deleted: { sessions: 0, coatedKg: 0, hidPowder: false },
    sessions: [...new Set(request.serials)].map((id) => newSession(sources, id, start.startedAt)),
  };
}

/** Reads what was last given for the run's job, and gives the edit that fills a run's blanks with it. */
export async function recallJob(
  { jobDefaults }: RunSources,
  { job }: RunRecord,
): Promise<((run: RunRecord) => RunEdit) | null> {
  const known = job ? await jobDefaults(job).catch(() => null) : null;
  if (!known || (known.areaM2 ?? known.targetFilmUm) === null) return null;
  return ({ weighIn }) => ({
    weighIn: {
      ...weighIn,
      areaM2: weighIn.areaM2 ?? known.areaM2,
      targetFilmUm: weighIn.targetFilmUm ?? known.targetFilmUm,
    },
  });
}

/** What carries over to the next rack. The weight before coating does not. */
export function planAfter(run: RunRecord | null | undefined): RackPlan {
  return { job: run?.job ?? "", powderId: run?.powder?.id ?? null, beforeKg: null };
}

export function requestAfter(last: RunRecord, changes: RackChanges): StartRequest {
  const serials = last.sessions.map((session) => session.gun.id);
  const given = Object.fromEntries(Object.entries(changes).filter(([, to]) => to !== undefined));
  return { ...planAfter(last), serials, group: last.group ?? undefined, ...given };
}

/** An open run follows Settings. If its powder was deleted meanwhile, it keeps that one's price. */
export function currentPrices({ powders, prices }: RunSources, run: RunRecord): Prices {
  if (!run.powder) return prices.get();
  const powder = powders.find(run.powder.id) ?? { pricePerKg: run.prices.powderPerKg };
  return pricesWithPowder(prices.get(), powder);
}
