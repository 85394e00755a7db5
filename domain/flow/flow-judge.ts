import type { TimeSource } from "@/core/clock";
import { median } from "@/core/numbers";
import {
  type Cancel,
  cancelAll,
  createSignal,
  type Signal,
  type WritableSignal,
} from "@/core/signal";
import { type FlowFlag, type FlowFlags, SAME_FAULT_MS } from "@/domain/flow/flow-flag";
import { FlowMemory, type StoredFlows, UNNAMED_POWDER } from "@/domain/flow/flow-memory";
import { FlowTrack } from "@/domain/flow/flow-track";
import type { Fleet } from "@/domain/guns/fleet";
import type { Catalogues } from "@/domain/ports/catalogue";

/** The guns of an open run, and the powder that it names. */
export type Rack = { serials: readonly string[]; powderId: string | undefined };

/** Judges every paired gun against its own usual flow, whether or not it records. */
export type FlowJudge = {
  /** Of each gun's last reading, as a recording stores them: none with the trigger off. */
  flags: Signal<FlowFlags>;
  /** As screens show them: a flag stays up through a pause of the trigger. */
  warnings: Signal<FlowFlags>;
  /** They tell which powder a gun holds, and with which guns it sprays. */
  followRacks(open: readonly Rack[]): void;
  /** The user's word that a flagged flow is right. False for a gun that gives no powder. */
  takeAsUsual(serial: string): boolean;
  close(): void;
};

type JudgeNeeds = Pick<Catalogues, "pairedGuns" | "groups"> & {
  clock: TimeSource;
  fleet: Pick<Fleet, "gun">;
  stored: StoredFlows;
};

function show(signal: WritableSignal<FlowFlags>, serial: string, flag: FlowFlag | null): void {
  if (flag === (signal.get()[serial] ?? null)) return;
  const { [serial]: _, ...others } = signal.get();
  signal.set(flag ? { ...others, [serial]: flag } : others);
}

/** Create it before the recorder, so that a reading is judged before it is stored. */
export function createFlowJudge(needs: JudgeNeeds): FlowJudge {
  const { clock, fleet, pairedGuns, groups } = needs;
  const memory = new FlowMemory(needs.stored, clock);
  const flags = createSignal<FlowFlags>({});
  const warnings = createSignal<FlowFlags>({});
  const tracks = new Map<string, FlowTrack>();
  const listening = new Map<string, Cancel>();
  const lapses = new Map<string, Cancel>();
  let racks: readonly Rack[] = [];

  function peersRate(serial: string): number | null {
    const powderId = memory.powderOf(serial);
    const booths = [...groups.get(), ...racks].map((booth) => booth.serials);
    const peers = new Set(booths.filter((booth) => booth.includes(serial)).flat());
    peers.delete(serial);
    const rateOf = (peer: string): number | null | undefined =>
      memory.powderOf(peer) === powderId
        ? trackOf(peer).knownRate
        : memory.usualOf(peer, powderId)?.gsPerPct;
    return median([...peers].flatMap((peer) => rateOf(peer) ?? []));
  }

  function trackOf(serial: string): FlowTrack {
    let track = tracks.get(serial);
    if (!track) {
      track = new FlowTrack(serial, memory, () => peersRate(serial));
      tracks.set(serial, track);
    }
    return track;
  }

  function withdraw(serial: string): void {
    show(flags, serial, null);
    show(warnings, serial, null);
  }

  function listenTo(serial: string): Cancel {
    const gun = fleet.gun(serial);
    return gun.onReading((reading) => {
      const { setpoints } = gun.state.get();
      if (!setpoints) return;
      const track = trackOf(serial);
      const wasHealthy = !track.verdict;
      track.hear(reading, setpoints.powderFlowPct);
      if (wasHealthy && !track.verdict) return;
      const { flag, verdict } = track;
      show(flags, serial, flag);
      if (flag || !verdict) show(warnings, serial, flag);
      if (!flag) return;
      lapses.get(serial)?.();
      lapses.set(
        serial,
        clock.after(SAME_FAULT_MS, () => withdraw(serial)),
      );
    });
  }

  function followPairing(): void {
    for (const [serial, stop] of listening) {
      if (pairedGuns.find(serial)) continue;
      stop();
      listening.delete(serial);
      withdraw(serial);
    }
    for (const { id } of pairedGuns.get()) if (!listening.has(id)) listening.set(id, listenTo(id));
  }

  function fill(serial: string, powderId: string): void {
    if (powderId === memory.powderOf(serial)) return;
    memory.setPowder(serial, powderId);
    tracks.delete(serial);
    withdraw(serial);
  }

  followPairing();
  const stopFollowing = pairedGuns.watch(followPairing);

  return {
    flags,
    warnings,
    followRacks(open) {
      racks = open;
      for (const { serials, powderId = UNNAMED_POWDER } of open) {
        for (const serial of serials) fill(serial, powderId);
      }
    },
    takeAsUsual(serial) {
      const taken = trackOf(serial).takeAsUsual();
      if (taken) withdraw(serial);
      return taken;
    },
    close() {
      cancelAll([stopFollowing, ...listening.values(), ...lapses.values()]);
      memory.close();
    },
  };
}
