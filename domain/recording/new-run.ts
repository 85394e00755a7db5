import type { Signal } from "@/core/signal";
import { type BagTest, factorAt } from "@/domain/bag-test/bag-test";
import { type Prices, pricesWithPowder } from "@/domain/costs/prices";
import type { JobList } from "@/domain/jobs/job";
import { BLANK_PLAN, changePlan, planAfter } from "@/domain/jobs/rack-plan";
import { relabel, UNLABELLED } from "@/domain/jobs/relabel";
import type { Catalogues } from "@/domain/ports/catalogue";
import type { RecordingStore } from "@/domain/ports/recording-store";
import type { RackChanges, StartRequest } from "@/domain/recording/recorder";
import { nothingRecorded, type RunStart } from "@/domain/recording/session-fold";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { BLANK_WEIGH_IN, type WeighIn } from "@/domain/runs/weigh-in";

export type RunSources = Pick<Catalogues, "pairedGuns" | "groups" | "powders"> & {
  prices: Signal<Prices>;
  bagTests: Signal<readonly BagTest[]>;
  store: Pick<RecordingStore, "nextId">;
  jobs: Pick<JobList, "find" | "named">;
};

export function newSession(
  { pairedGuns, bagTests, store }: RunSources,
  id: string,
  { startedAt, streamAt }: RunStart,
): SessionRecord {
  return {
    ...nothingRecorded(startedAt),
    id: store.nextId("session"),
    gun: { id, name: pairedGuns.find(id)?.name ?? id },
    flowFactor: factorAt(bagTests.get(), id, streamAt),
    state: "notRecorded",
    endedAt: null,
    coated: true,
    didNotSpray: false,
  };
}

/** A run as it stands at Start, with its guns listed and none of them recording yet. */
export function newRun(sources: RunSources, request: StartRequest, start: RunStart): RunRecord {
  const { groups, jobs, powders, prices, store } = sources;
  const plan = changePlan(BLANK_PLAN, request, jobs);
  const { beforeKg } = plan;
  const method = beforeKg === null ? "deposit" : "beforeAfter";
  const weighIn: WeighIn = { ...BLANK_WEIGH_IN, method, beforeKg };
  const id = store.nextId("run");
  // Next rack hands on the last run's group, which may have been renamed since.
  const group = request.group && (groups.find(request.group.id) ?? request.group);
  return {
    id,
    group: group ? { id: group.id, name: group.name } : null,
    ...relabel({ ...UNLABELLED, id, weighIn }, plan, sources),
    rack: null,
    ...start,
    endedAt: null,
    cutOff: false,
    mended: false,
    prices: pricesWithPowder(
      prices.get(),
      powders.find(plan.powderId ?? ""),
      groups.find(group?.id ?? ""),
    ),
    note: "",
    deleted: { sessions: 0, coatedKg: 0, hidPowder: false },
    sessions: [...new Set(request.serials)].map((serial) => newSession(sources, serial, start)),
  };
}

export function requestAfter(
  { jobs }: RunSources,
  last: RunRecord,
  changes: RackChanges,
): StartRequest {
  const serials = changes.serials ?? last.sessions.map((session) => session.gun.id);
  const plan = changePlan(planAfter(last, jobs), changes, jobs);
  return { ...plan, serials, group: last.group ?? undefined };
}

/** An open run follows Settings. If its powder was deleted meanwhile, it keeps that one's price. */
export function currentPrices({ groups, powders, prices }: RunSources, run: RunRecord): Prices {
  const { powderPerKg, recoveryPct } = run.prices;
  const kept = { pricePerKg: powderPerKg, recoveryPct: recoveryPct ?? undefined };
  const powder = run.powder ? (powders.find(run.powder.id) ?? kept) : undefined;
  return pricesWithPowder(prices.get(), powder, groups.find(run.group?.id ?? ""));
}
