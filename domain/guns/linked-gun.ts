import { repeatEvery, type TimeSource } from "@/core/clock";
import { type Cancel, createEmitter, createSignal } from "@/core/signal";
import { ECHO_WAIT_MS } from "@/domain/guns/command-machine";
import { createCommander } from "@/domain/guns/commander";
import type { Gun, GunState, Reading, Setpoints } from "@/domain/guns/gun";
import { createReadingTrail } from "@/domain/guns/reading-trail";
import { atGunResolution, holdsAllOf, limitBrokenBy } from "@/domain/guns/setpoint-rules";
import type { GunChannel } from "@/domain/ports/gun-port";

export const SILENT_AFTER_MS = 3000;
const PROBE_EVERY_MS = 5000;
const UNANSWERED_PROBES = 2;

/** A gun, with the handles that only the keeper of its link may use. */
export type LinkedGun = Gun & {
  attach(channel: GunChannel, onLost: () => void): void;
  /** Gives the link up, without calling `onLost`. */
  release(): Promise<void>;
  show(change: Partial<GunState>): void;
};

export function createLinkedGun(id: string, clock: TimeSource): LinkedGun {
  const state = createSignal<GunState>({
    link: "offline",
    identity: null,
    setpoints: null,
    unconfirmed: null,
    reading: null,
    lastSeenAt: null,
  });
  const readings = createEmitter<Reading>();
  const trail = createReadingTrail(clock);
  let channel: GunChannel | null = null;
  let reportLoss = (): void => {};
  let stopWatching: Cancel = () => {};
  let stopAsking: Cancel = () => {};
  let lastReadingAt = 0;
  let unanswered = 0;

  function show(change: Partial<GunState>): void {
    const current = state.get();
    const fields = Object.keys(change) as (keyof GunState)[];
    if (fields.some((field) => change[field] !== current[field])) {
      state.set({ ...current, ...change });
    }
  }

  // The radio that lost the echo may lose the answer too, and the old setpoints would stay on show.
  function askUntilAnswered(): void {
    stopAsking();
    stopAsking = repeatEvery(clock, ECHO_WAIT_MS, () => channel?.readBack());
    channel?.readBack();
  }

  const commander = createCommander({
    clock,
    write: (command) => channel?.command(command),
    readBack: askUntilAnswered,
    showUnconfirmed: (unconfirmed) => show({ unconfirmed }),
  });

  function watch(delayMs: number, check: () => void): void {
    stopWatching();
    stopWatching = clock.after(delayMs, check);
  }

  // One timer that looks back costs less than a new timer for each reading.
  function checkFreshness(): void {
    const leftMs = lastReadingAt + SILENT_AFTER_MS - clock.elapsed();
    if (leftMs > 0) {
      watch(leftMs, checkFreshness);
      return;
    }
    watch(PROBE_EVERY_MS, probe);
    show({ link: "silent" });
  }

  // A silent gun that still answers keeps its link; only a dead link is worth making again.
  function probe(): void {
    if (unanswered >= UNANSWERED_PROBES && !state.get().unconfirmed) {
      lose();
      return;
    }
    unanswered += 1;
    watch(PROBE_EVERY_MS, probe);
    channel?.readBack();
  }

  function onReading(reading: Reading): void {
    const { link, identity, setpoints, unconfirmed } = state.get();
    const elapsed = clock.elapsed();
    if (!trail.admit(reading, elapsed, link !== "live")) return;
    lastReadingAt = elapsed;
    unanswered = 0;
    if (link !== "live") watch(SILENT_AFTER_MS, checkFreshness);
    state.set({ link: "live", identity, setpoints, unconfirmed, reading, lastSeenAt: clock.now() });
    readings.emit(reading);
  }

  function onSetpoints(setpoints: Setpoints): void {
    unanswered = 0;
    stopAsking();
    const held = state.get().setpoints;
    if (!held || !holdsAllOf(held, setpoints)) show({ setpoints });
  }

  async function release(): Promise<void> {
    const closing = channel?.close();
    channel = null;
    stopAsking();
    stopWatching();
    show({ link: "offline" });
    commander.onLinkLost();
    await closing;
  }

  function lose(): void {
    void release();
    reportLoss();
  }

  return {
    id,
    state,
    onReading: readings.on,
    recentReadings: trail.lastMinute,
    async send(asked) {
      const change = atGunResolution(asked);
      // Refused before the machine sees it, so that a command in flight goes on untouched.
      const refusal = limitBrokenBy(change, state.get().identity);
      if (refusal) return { status: "notApplied", ...refusal };
      return channel ? commander.send(change) : { status: "notApplied", reason: "notConnected" };
    },
    attach(opened, onLost) {
      channel = opened;
      reportLoss = onLost;
      watch(PROBE_EVERY_MS, probe);
      opened.listen({
        onReading,
        onSetpoints,
        onEcho(echo) {
          if (commander.isLatest(echo)) onSetpoints(echo.setpoints);
          commander.onEcho(echo);
        },
        onLost: lose,
      });
      const lastSeenAt = state.get().lastSeenAt ?? clock.now();
      if (channel) show({ link: "silent", identity: opened.identity, lastSeenAt });
    },
    release,
    show,
  };
}
