import Slider from "@react-native-community/slider";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createSignal } from "@/core/signal";
import { useSize } from "@/design-system/atoms/use-size";
import { nearestStep, type SliderRange } from "@/design-system/molecules/slider-value";
import { Guarded } from "@/design-system/taps/guarded";
import { useColours } from "@/design-system/theme/appearance";
import { DIM, SIZE, SPACE } from "@/design-system/tokens";

const THUMB = 26;
const SLOP = 10;
const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];

type Props = SliderRange & {
  label: string;
  value: number;
  /** The value with its unit, for assistive technology. */
  valueText?: string;
  onChange: (value: number) => void;
  disabled?: boolean;
};

/**
 * The platform's slider jumps to wherever a finger lands, so here it only draws.
 * A sideways drag moves the value from where it was; a tap or a scroll leaves it alone.
 */
export function ValueSlider({
  label,
  value,
  valueText,
  onChange,
  disabled = false,
  ...range
}: Props): ReactNode {
  const colours = useColours();
  const [{ width }, measure] = useSize();
  // Not a ref: the compiler takes a gesture's handlers to run while drawing.
  const [grabbed] = useState(() => createSignal({ value, x: 0 }));
  const moveTo = (wanted: number): void => {
    const next = nearestStep(wanted, range);
    if (!disabled && next !== value) onChange(next);
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled && width > THUMB)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(({ translationX }) => {
      Keyboard.dismiss();
      grabbed.set({ value, x: translationX });
    })
    .onUpdate(({ translationX }) => {
      const share = (translationX - grabbed.get().x) / (width - THUMB);
      moveTo(grabbed.get().value + share * (range.max - range.min));
    });

  return (
    <Guarded>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuetext={valueText ?? String(value)}
          aria-disabled={disabled}
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveTo(value + (nativeEvent.actionName === "increment" ? range.step : -range.step))
          }
          onLayout={measure}
          style={[styles.reach, disabled && styles.disabled]}
        >
          <View aria-hidden style={styles.drawing}>
            <Slider
              value={value}
              minimumValue={range.min}
              maximumValue={range.max}
              thumbSize={THUMB}
              thumbTintColor={colours.ink}
              minimumTrackTintColor={colours.ink}
              maximumTrackTintColor={colours.track}
            />
          </View>
        </View>
      </GestureDetector>
    </Guarded>
  );
}

const styles = StyleSheet.create({
  reach: { height: SIZE.touch, marginBottom: -SPACE.s, justifyContent: "center" },
  drawing: { pointerEvents: "none" },
  disabled: { opacity: DIM.disabled },
});
