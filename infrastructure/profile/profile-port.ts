import { repeatEvery, type TimeSource } from "@/core/clock";
import { type Cancel, cancelAll } from "@/core/signal";
import type { GunIdentity, Setpoints } from "@/domain/guns/gun";
import { BondFailure, type GunLink } from "@/domain/ports/gun-link";
import type {
  ChannelListener,
  Dial,
  DialOutcome,
  GunChannel,
  GunPort,
} from "@/domain/ports/gun-port";
import { decodeGunFrame, encodeAppFrame, type FrameToGun } from "@/infrastructure/profile/codec";

// A monitor gives no sign of being ready, so the first answers can be lost.
const REQUEST_EVERY_MS = 500;
const REQUESTS = 6;
// No library call tells of the system's pairing prompt, except that a write goes unacknowledged.
const PROMPT_AFTER_MS = 3000;
// Bluetooth itself ends a pairing after 30 s without progress, and the gun's panel comes on top.
const PROMPT_LIMIT_MS = 60_000;

const failureOf = (cause: unknown): DialOutcome => ({
  status: cause instanceof BondFailure ? cause.fault : "unreachable",
});

function dialGun(link: GunLink, bleId: string, clock: TimeSource, onPrompt: () => void): Dial {
  let identity: GunIdentity | null = null;
  let setpoints: Setpoints | null = null;
  let listener: ChannelListener | null = null;
  let phase: "dialling" | "open" | "ended" = "dialling";
  const waits: Cancel[] = [];
  const stopAsking = (): void => cancelAll(waits.splice(0));
  let settle: (outcome: DialOutcome) => void;
  const outcome = new Promise<DialOutcome>((resolve) => {
    settle = resolve;
  });

  function write(frame: FrameToGun): void {
    // A failed write is the same as a lost one: the missing answer reports it.
    if (phase !== "ended") link.write(bleId, encodeAppFrame(frame)).catch(() => {});
  }

  const readBack = (): void => write({ kind: "request" });

  function end(): void {
    phase = "ended";
    stopAsking();
    stopListening();
  }

  async function giveUp(cause?: unknown): Promise<void> {
    if (phase === "ended") return;
    end();
    await link.disconnect(bleId);
    settle(failureOf(cause));
  }

  function onLost(cause?: unknown): void {
    if (phase === "ended") return;
    end();
    settle(failureOf(cause));
    listener?.onLost();
  }

  function listen(next: ChannelListener): void {
    listener = next;
    if (setpoints) next.onSetpoints(setpoints);
    if (phase === "ended") next.onLost();
  }

  function openOnceIntroduced(): void {
    if (!identity || !setpoints) return;
    phase = "open";
    stopAsking();
    const command: GunChannel["command"] = (sent) => write({ kind: "command", command: sent });
    settle({ status: "open", channel: { identity, listen, command, readBack, close: giveUp } });
  }

  function keepAsking(): void {
    if (phase !== "dialling") return;
    stopAsking();
    let asked = 1;
    const askAgain = (): void => (++asked > REQUESTS ? void giveUp() : readBack());
    waits.push(repeatEvery(clock, REQUEST_EVERY_MS, askAgain));
  }

  function askWhoItIs(): void {
    if (phase !== "dialling") return;
    waits.push(clock.after(PROMPT_AFTER_MS, onPrompt), clock.after(PROMPT_LIMIT_MS, giveUp));
    link.write(bleId, encodeAppFrame({ kind: "request" })).then(keepAsking, (cause) => {
      if (phase === "dialling") void giveUp(cause);
    });
  }

  const stopListening = link.onNotify(bleId, (bytes) => {
    const frame = decodeGunFrame(bytes);
    if (frame?.kind === "reading") listener?.onReading(frame.reading);
    else if (frame?.kind === "echo") listener?.onEcho(frame.echo);
    else if (frame?.kind === "identity") identity = frame.identity;
    else if (frame?.kind === "setpoints") {
      setpoints = frame.setpoints;
      listener?.onSetpoints(setpoints);
    }
    if (phase === "dialling") openOnceIntroduced();
    clock.runOverdue();
  });

  link.connect(bleId, onLost).then(askWhoItIs, onLost);

  return {
    outcome,
    abandon() {
      if (phase === "dialling") void giveUp();
    },
  };
}

/** Speaks the gun profile over a link's bytes. */
export function createProfilePort(link: GunLink, clock: TimeSource): GunPort {
  return {
    scan: (onFound, onFailure) => link.scan(onFound, onFailure),
    dial: (bleId, onPrompt) => dialGun(link, bleId, clock, onPrompt),
  };
}
