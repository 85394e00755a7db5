import { type Cancel, cancelAll, createEmitter, createSignal, type Signal } from "@/core/signal";
import {
  asksNothingNew,
  type Batch,
  canRestore,
  canRetry,
  contradicts,
  countResults,
  type GunResult,
  isWaiting,
  restorable,
  restoringOrders,
  turnedAtGun,
} from "@/domain/batch/batch";
import { type BatchPlan, foreseenRefusal, type GunOrder, isReady } from "@/domain/batch/plan";
import { type Presets, presetHeld } from "@/domain/catalogue/presets";
import type { Fleet } from "@/domain/guns/fleet";
import type { GunState, Setpoints } from "@/domain/guns/gun";
import { holdsAllOf } from "@/domain/guns/setpoint-rules";
import type { Catalogues } from "@/domain/ports/catalogue";

/** One group's latest batch, which stays until it is dismissed or the next one is sent. */
export type BatchSender = Signal<Batch | null> & {
  send(plan: BatchPlan): void;
  /** Sends the same absolute values again, to the guns that may yet take them. */
  retryFailed(): void;
  restorePrevious(): void;
  dismiss(): void;
  /** Drops the other guns from the batch, so that no retry or restore reaches them. */
  keepOnly(serials: readonly string[]): void;
};

export type BatchSenders = {
  /** The same object for the same group. */
  of(groupId: string): BatchSender;
  /** Once for each send, retry or restore, when its last gun has answered or given up. */
  onSettled(listener: (allApplied: boolean) => void): Cancel;
};

type Needs = Pick<Catalogues, "groups"> & { fleet: Pick<Fleet, "gun">; presets: Presets };

function createSender(
  { fleet, presets }: Needs,
  settled: (allApplied: boolean) => void,
): BatchSender {
  const shown = createSignal<Batch | null>(null);
  const stateOf = (serial: string): GunState => fleet.gun(serial).state.get();
  const heldBy = (serial: string): Setpoints | null => stateOf(serial).setpoints;
  let watches: Cancel[] = [];
  // Answers to a batch that is no longer shown must not be written into the next one.
  let generation = 0;

  function amend(serial: string, change: Partial<GunResult>): void {
    const batch = shown.get();
    if (!batch) return;
    const results = batch.results.map((one) =>
      one.serial === serial ? { ...one, ...change } : one,
    );
    shown.set({ ...batch, results });
  }

  function clear(): void {
    generation += 1;
    cancelAll(watches);
    watches = [];
  }

  function dismiss(): void {
    clear();
    shown.set(null);
  }

  function settleIfAnswered(): void {
    const batch = shown.get();
    if (!batch) return;
    const { waiting, failed } = countResults(batch);
    if (waiting === 0) settled(failed === 0);
  }

  function preferPresets(results: readonly GunResult[]): void {
    const going = results.filter((one) => !foreseenRefusal(one.change, stateOf(one.serial)));
    for (const presetId of new Set(going.map((one) => one.presetId))) {
      const ids = going.filter((one) => one.presetId === presetId).map((one) => one.serial);
      if (presetId !== null) presets.prefer(ids, presetId);
    }
  }

  /** The values to go back to are those held now, unless an earlier try has landed. */
  function startingPoint(result: GunResult): Pick<GunResult, "before" | "presetBefore"> {
    const held = stateOf(result.serial).setpoints;
    if (!held || (result.before && result.mayHaveLanded && holdsAllOf(held, result.change))) {
      return { before: result.before, presetBefore: result.presetBefore };
    }
    const presetBefore = presetHeld(presets.get(), result.serial, held)?.id ?? null;
    return { before: held, presetBefore };
  }

  async function deliver(result: GunResult): Promise<void> {
    const { serial, change, mayHaveLanded: earlierTryMayHaveLanded } = result;
    const own = generation;
    const goesOut = !foreseenRefusal(change, stateOf(serial));
    amend(serial, { mayHaveLanded: earlierTryMayHaveLanded || goesOut });
    const outcome = await fleet.gun(serial).send(change);
    const listed = shown.get()?.results.some((one) => one.serial === serial);
    if (own !== generation || !listed) return;
    const turnedDown = outcome.status === "notApplied" && outcome.reason === "refusedByGun";
    amend(serial, turnedDown ? { outcome, mayHaveLanded: earlierTryMayHaveLanded } : { outcome });
    settleIfAnswered();
  }

  function dispatch(results: readonly GunResult[]): void {
    for (const one of results) amend(one.serial, { ...startingPoint(one), outcome: null });
    preferPresets(results);
    for (const one of results) void deliver(one);
  }

  function watchForNewerValue(order: GunOrder): Cancel {
    const { serial, change } = order;
    const cancel = fleet.gun(serial).state.watch(({ unconfirmed, setpoints }) => {
      // Once a gun is turned by hand, a nudge is no step from its value, and a restore would undo the turn.
      const outOfDate = unconfirmed
        ? contradicts(unconfirmed, change)
        : order.basis !== null && turnedAtGun(order, setpoints);
      if (!outOfDate) return;
      cancel();
      amend(serial, { overtaken: true });
    });
    return cancel;
  }

  function begin(batch: Omit<Batch, "results">, orders: readonly GunOrder[]): void {
    clear();
    const fresh = { outcome: null, mayHaveLanded: false, overtaken: false, presetBefore: null };
    const results = orders.map((order) => ({ ...order, ...fresh }));
    const toSend = results.filter((one) => !one.omission);
    shown.set({ ...batch, results });
    dispatch(toSend);
    watches = toSend.map(watchForNewerValue);
    if (toSend.length === 0) settled(false);
  }

  function keepOnly(serials: readonly string[]): void {
    const batch = shown.get();
    if (!batch) return;
    const stays = (one: GunResult): boolean => serials.includes(one.serial);
    if ([...batch.results, ...batch.earlier].every(stays)) return;
    const results = batch.results.filter(stays);
    if (results.length === 0) dismiss();
    else shown.set({ ...batch, results, earlier: batch.earlier.filter(stays) });
    if (batch.results.some(isWaiting)) settleIfAnswered();
  }

  return {
    get: shown.get,
    watch: shown.watch,
    send({ action, orders }) {
      const ready = orders.filter(isReady);
      const noChange = ready.length > 0 && ready.every(asksNothingNew);
      begin({ action, restoring: false, earlier: noChange ? restorable(shown.get()) : [] }, orders);
    },
    retryFailed: () => dispatch(shown.get()?.results.filter(canRetry) ?? []),
    restorePrevious() {
      const batch = shown.get();
      if (!batch || !canRestore(batch, heldBy)) return;
      begin({ action: batch.action, restoring: true, earlier: [] }, restoringOrders(batch, heldBy));
    },
    dismiss,
    keepOnly,
  };
}

export function createBatchSenders(needs: Needs): BatchSenders {
  const senders = new Map<string, BatchSender>();
  const settled = createEmitter<boolean>();
  // A gun that has left a group may be at work in another booth by now.
  needs.groups.watch((groups) => {
    for (const { id, serials } of groups) senders.get(id)?.keepOnly(serials);
  });
  return {
    of(groupId) {
      const sender = senders.get(groupId) ?? createSender(needs, settled.emit);
      senders.set(groupId, sender);
      return sender;
    },
    onSettled: settled.on,
  };
}
