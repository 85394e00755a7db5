import { createEmitter, type Emitter } from "@/core/signal";

/** Gives each Bluetooth id one emitter of frames, which outlives its connections. */
export function createFrameListeners(): (bleId: string) => Emitter<Uint8Array> {
  const emitters = new Map<string, Emitter<Uint8Array>>();
  return (bleId) => {
    const emitter = emitters.get(bleId) ?? createEmitter<Uint8Array>();
    emitters.set(bleId, emitter);
    return emitter;
  };
}
