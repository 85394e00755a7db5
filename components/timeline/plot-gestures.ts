import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

const SLOP = 8;

/** A tap or a sideways drag reports where the finger is. A vertical drag is left to the page. */
export function pointingGesture(onPoint: (x: number) => void): ComposedGesture {
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onStart(({ x }) => onPoint(x))
      .onUpdate(({ x }) => onPoint(x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SLOP)
      .onEnd(({ x }, completed) => completed && onPoint(x)),
  );
}
