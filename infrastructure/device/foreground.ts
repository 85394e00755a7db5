import { AppState } from "react-native";
import { createSignal } from "@/core/signal";
import type { Foreground } from "@/domain/ports/device-features";

// iOS's "inactive" counts as leaving: from the app switcher, the next thing may be the end.
const inFront = createSignal(AppState.currentState !== "background");
AppState.addEventListener("change", (state) => inFront.set(state === "active"));

export const foreground: Foreground = { isInFront: inFront.get, onChange: inFront.watch };
