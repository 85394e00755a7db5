import { createSignal, type Signal } from "@/core/signal";

const SECOND_TAP_MS = 400;

export type Control = {
  /** The modal that it is in, if any. */
  layer: string | null;
  /** Where it lies, or null while it is disabled or its screen is out of view. */
  place(): string | null;
};

type Tap = { at: number; control: Control; places: Map<Control, string | null> };

const controls = new Set<Control>();
const guarding = createSignal(false);
let last: Tap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

/** True for as long after a tap as a glove's second tap may follow. */
export const justTapped: Signal<boolean> = guarding;

export function addControl(control: Control): () => void {
  controls.add(control);
  return () => void controls.delete(control);
}

/** Notes where each control within reach lies, before the tap changes the screen. */
export function noteTap(control: Control, at: number): void {
  const reachable = [...controls].filter((other) => other.layer === control.layer);
  last = { at, control, places: new Map(reachable.map((other) => [other, other.place()])) };
  guarding.set(true);
  clearTimeout(timer);
  timer = setTimeout(() => guarding.set(false), SECOND_TAP_MS);
}

/**
 * Whether this tap is the last one's echo: on the same control, unless that `repeats`, or on one
 * that has since been brought up, uncovered or moved. `at` is the touch's own time, since a busy
 * app hears of it late.
 */
export function isSecondTap(control: Control, at: number, repeats: boolean): boolean {
  if (!last || Math.abs(at - last.at) >= SECOND_TAP_MS) return false;
  return control === last.control ? !repeats : last.places.get(control) !== control.place();
}

/** For tests, which press faster than a hand and mean every press. */
export function forgetTap(): void {
  last = null;
  clearTimeout(timer);
  guarding.set(false);
}
