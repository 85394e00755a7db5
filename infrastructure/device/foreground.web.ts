import { createSignal } from "@/core/signal";
import type { Foreground } from "@/domain/ports/device-features";

const isVisible = (): boolean => document.visibilityState === "visible";

const inFront = createSignal(isVisible());
document.addEventListener("visibilitychange", () => inFront.set(isVisible()));
window.addEventListener("pageshow", () => inFront.set(isVisible()));
window.addEventListener("pagehide", () => inFront.set(false));

export const foreground: Foreground = { onChange: inFront.watch };
