import { repeatEvery, type TimeSource } from "@/core/clock";
import type { Cancel } from "@/core/signal";
import type { GunIdentity, Setpoints } from "@/domain/guns/gun";
import type { GunLink } from "@/domain/ports/gun-link";
import type { ChannelListener, Dial, GunChannel, GunPort } from "@/domain/ports/gun-port";
import { type AppFrame, decodeGunFrame, encodeAppFrame } from "@/infrastructure/profile/codec";

// A monitor gives no sign of being ready, so the first answers can be lost.
const REQUEST_EVERY_MS = 500;
const REQUESTS = 6;

function dialGun(link: GunLink, bleId: string, clock: TimeSource): Dial {
  let identity: GunIdentity | null = null;
  let setpoints: Setpoints | null = null;
  let listener: ChannelListener | null = null;
  let phase: "dialling" | "open" | "ended" = "dialling";
  let stopAsking: Cancel = () => {};
  let settle: (channel: GunChannel | null) => void;
  const opened = new Promise<GunChannel | null>((resolve) => {
    settle = resolve;
  });

  function write(frame: AppFrame): void {
    // A failed write is the same as a lost one: the missing answer reports it.
    if (phase !== "ended") link.write(bleId, encodeAppFrame(frame)).catch(() => {});
  }

  const readBack = (): void => write({ kind: "request" });

  function end(): void {
    phase = "ended";
    stopAsking();
    stopListening();
  }

  async function close(): Promise<void> {
    if (phase === "ended") return;
    end();
    await link.disconnect(bleId);
    settle(null);
  }

  function onLost(): void {
    if (phase === "ended") return;
    end();
    settle(null);
    listener?.onLost();
  }

  function listen(next: ChannelListener): void {
    listener = next;
    if (setpoints) next.onSetpoints(setpoints);
    if (phase === "ended") next.onLost();
  }

  function openOnceIntroduced(): void {
    if (phase !== "dialling" || !identity || !setpoints) return;
    phase = "open";
    stopAsking();
    const command: GunChannel["command"] = (sent) => write({ kind: "command", command: sent });
    settle({ identity, listen, command, readBack, close });
  }

  function askWhoItIs(): void {
    if (phase !== "dialling") return;
    let asked = 1;
    stopAsking = repeatEvery(clock, REQUEST_EVERY_MS, () => {
      asked += 1;
      if (asked > REQUESTS) void close();
      else readBack();
    });
    readBack();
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
    openOnceIntroduced();
    clock.runOverdue();
  });

  link.connect(bleId, onLost).then(askWhoItIs, onLost);

  return {
    opened,
    abandon() {
      if (phase === "dialling") void close();
    },
  };
}

/** Speaks the gun profile over a link's bytes. */
export function createProfilePort(link: GunLink, clock: TimeSource): GunPort {
  return {
    scan: (onFound, onFailure) => link.scan(onFound, onFailure),
    dial: (bleId) => dialGun(link, bleId, clock),
  };
}
