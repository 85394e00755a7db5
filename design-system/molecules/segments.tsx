import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Touch } from "@/design-system/atoms/touch";
import { themedStyles } from "@/design-system/theme/appearance";
import { useFontScale } from "@/design-system/theme/use-font-scale";
import { MAX_SCALE, RADIUS, SIZE, SPACE } from "@/design-system/tokens";

export type Choice<T extends string> = { value: T; label: string };

type Props<T extends string> = {
  /** Names the group for assistive technology. */
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: Props<T>): ReactNode {
  const styles = useSegmentStyles();
  const tight = useFontScale(MAX_SCALE.figure) > 1;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, tight && styles.tight, chosen && styles.chosen]}
          >
            <AppText
              variant="status"
              tone={chosen ? "onInk" : "muted"}
              align="center"
              maxFontSizeMultiplier={MAX_SCALE.figure}
              style={styles.word}
            >
              {option.label}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const useSegmentStyles = themedStyles((colours) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colours.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.inner,
  },
  tight: { paddingHorizontal: SPACE.s },
  chosen: { backgroundColor: colours.ink },
  word: { fontSize: 14 },
}));
