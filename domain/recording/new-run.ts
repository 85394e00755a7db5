import type { Signal } from "@/core/signal";
import { type Prices, pricesWithPowder } from "@/domain/costs/prices";
import type { Catalogues } from "@/domain/ports/catalogue";
import type { RecordingStore } from "@/domain/ports/recording-store";
import type { RackChanges, RackPlan, StartRequest } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { emptyTally } from "@/domain/samples/tally";

export type RunSources = Pick<Catalogues, "pairedGuns" | "groups" | "powders"> & {
  prices: Signal<Prices>;
  store: Pick<RecordingStore, "nextId">;
};

/** A run as it stands at Start: the guns named in `recording` record, the others are only listed. */
export function newRun(
  { pairedGuns, groups, powders, prices, store }: RunSources,
  request: StartRequest,
  recording: readonly string[],
  startedAt: number,
): RunRecord {
  const powder = request.powderId ? powders.find(request.powderId) : undefined;
  // Next rack hands on the last run's group, which may have been renamed since.
  const group = request.group && (groups.find(request.group.id) ?? request.group);
  return {
    id: store.nextId("run"),
    group: group ? { id: group.id, name: group.name } : null,
    job: request.job?.trim() ?? "",
    powder: powder ? { id: powder.id, name: powder.name } : null,
    startedAt,
    endedAt: null,
    prices: pricesWithPowder(prices.get(), powder),
    weighIn: {
      ...BLANK_WEIGH_IN,
      method: request.beforeKg == null ? "deposit" : "beforeAfter",
      beforeKg: request.beforeKg ?? null,
      densityGcm3: powder?.densityGcm3 ?? null,
    },
    note: "",
    deleted: { sessions: 0, coatedKg: 0, hidPowder: false },
    sessions: [...new Set(request.serials)].map((id) => ({
      id: store.nextId("session"),
      gun: { id, name: pairedGuns.find(id)?.name ?? id },
      state: recording.includes(id) ? "recording" : "notRecorded",
      startedAt,
      endedAt: null,
      firstSampleAt: null,
      lastSampleAt: null,
      samples: 0,
      tally: emptyTally(),
      recipe: null,
      coated: true,
      didNotSpray: false,
    })),
  };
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
