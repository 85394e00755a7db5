import { createContext, type ReactNode, useContext } from "react";
import { Pressable, type PressableProps, type StyleProp, View, type ViewStyle } from "react-native";
import { useTapGuard } from "@/design-system/taps/guarded";
import { DIM } from "@/design-system/tokens";

/** True inside a row that is being swiped, since a browser ends that drag with a click. */
export const SwipingContext = createContext(false);

type Props = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  /** A step such as − or +, where every tap counts, however quick. */
  repeats?: boolean;
};

/** A button that dims while pressed or disabled, and takes no second tap of a glove. */
export function Touch({ style, disabled, onPress, repeats = false, ...rest }: Props): ReactNode {
  const swiping = useContext(SwipingContext);
  const [view, counts] = useTapGuard(Boolean(disabled), repeats);
  return (
    <Pressable
      role="button"
      {...rest}
      ref={view}
      onPress={(tap) => !swiping && counts(tap) && onPress?.(tap)}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: DIM.pressed },
        disabled && { opacity: DIM.disabled },
      ]}
    />
  );
}

export type PressProps = {
  onPress?: () => void;
  onLongPress?: () => void;
  /** Read in place of the content. */
  accessibilityLabel?: string;
  /** Makes it a checkbox in this state. */
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** A button when it has something to do, and a plain view otherwise. */
export function MaybeTouch({
  onPress,
  onLongPress,
  accessibilityLabel,
  checked,
  ...rest
}: PressProps & { children: ReactNode }): ReactNode {
  if (!onPress) {
    const named = accessibilityLabel !== undefined;
    return <View {...rest} role={named ? "group" : undefined} aria-label={accessibilityLabel} />;
  }
  return (
    <Touch
      {...rest}
      role={checked === undefined ? "button" : "checkbox"}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
    />
  );
}
