import type { TimeSource } from "@/core/clock";
import { type Cancel, cancelAll, createSignal, type Signal } from "@/core/signal";
import { type Gun, isSpraying, type Measures } from "@/domain/guns/gun";

const AWAY_SHARE = 0.15;
const FLAG_AFTER_MS = 10_000;
const CLEAR_AFTER_MS = 3000;
/** Guns take turns to spray, so a peer's flow still counts for a while after its trigger is let go. */
const PEER_MEMORY_MS = 60_000;
const LONGEST_STEP_MS = 2000;

export type FlowFlag = "low" | "high";

export type PeerFlow = {
  /** By device, for the guns that are spraying. It changes only when a flag does. */
  flags: Signal<Readonly<Record<string, FlowFlag>>>;
  start(): Cancel;
};

type Track = {
  setpointPct: number;
  /** Blank while the trigger is off. */
  sprayedAt: number | null;
  flow: { gramsPerS: number; at: number } | null;
  side: FlowFlag | null;
  /** Spraying time on this side of its peers. A pause neither adds to it nor resets it. */
  sideMs: number;
  flag: FlowFlag | null;
};

const newTrack = (setpointPct: number): Track => ({
  setpointPct,
  sprayedAt: null,
  flow: null,
  side: null,
  sideMs: 0,
  flag: null,
});

/** A hose that is quite blocked gives voltage and air, and no powder. */
export const isTriggered = (measures: Measures): boolean =>
  isSpraying(measures) || (measures.kV > 0 && measures.airM3h > 0);

/** Against the upper median, itself included: wear and blockage lower a flow, so of two the lower is odd. */
function sideOf(flow: number, flows: number[]): FlowFlag | null {
  const usual = flows.sort((a, b) => a - b)[Math.floor(flows.length / 2)] ?? flow;
  if (usual === 0 || Math.abs(flow - usual) < usual * AWAY_SHARE) return null;
  return flow < usual ? "low" : "high";
}

/** Flags a gun whose flow stays away from that of the others at the same powder setpoint. */
export function createPeerFlow(guns: readonly Gun[], clock: TimeSource): PeerFlow {
  const flags = createSignal<Readonly<Record<string, FlowFlag>>>({});
  const tracks = new Map<string, Track>();

  function flowsAt(setpointPct: number, now: number): number[] {
    return [...tracks.values()].flatMap(({ flow, setpointPct: own }) =>
      flow && own === setpointPct && now - flow.at <= PEER_MEMORY_MS ? [flow.gramsPerS] : [],
    );
  }

  function follow(track: Track, measures: Measures): void {
    const now = clock.elapsed();
    const since = track.sprayedAt;
    track.sprayedAt = track.setpointPct > 0 && isTriggered(measures) ? now : null;
    // The first reading after the trigger is pulled catches the flow on its way up.
    if (since === null || track.sprayedAt === null) return;
    track.flow = { gramsPerS: measures.powderGs, at: now };
    const side = sideOf(measures.powderGs, flowsAt(track.setpointPct, now));
    track.sideMs = side === track.side ? track.sideMs + Math.min(now - since, LONGEST_STEP_MS) : 0;
    track.side = side;
    if (track.sideMs >= (side ? FLAG_AFTER_MS : CLEAR_AFTER_MS)) track.flag = side;
  }

  function onReading({ id, state }: Gun, measures: Measures): void {
    const setpointPct = state.get().setpoints?.powderFlowPct;
    if (setpointPct === undefined) return;
    const known = tracks.get(id);
    const track = known?.setpointPct === setpointPct ? known : newTrack(setpointPct);
    tracks.set(id, track);
    follow(track, measures);

    const flag = track.sprayedAt === null ? null : track.flag;
    if (flag === (flags.get()[id] ?? null)) return;
    const { [id]: _, ...others } = flags.get();
    flags.set(flag ? { ...others, [id]: flag } : others);
  }

  return {
    flags,
    start() {
      const watches = guns.map((gun) => gun.onReading((reading) => onReading(gun, reading)));
      return () => cancelAll(watches);
    },
  };
}
