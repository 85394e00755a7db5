import { createSignal } from "@/core/signal";
import type { Foreground } from "@/domain/ports/device-features";

const isVisible = (): boolean => document.visibilityState !== "hidden";

const inFront = createSignal(isVisible());
document.addEventListener("visibilitychange", () => inFront.set(isVisible()));
window.addEventListener("pageshow", () => inFront.set(isVisible()));
window.addEventListener("pagehide", () => inFront.set(false));

export const foreground: Foreground = { isInFront: inFront.get, onChange: inFront.watch };
