import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon, type IconId } from "@/design-system/atoms/icon";
import { Touch } from "@/design-system/atoms/touch";
import { themedStyles } from "@/design-system/theme/appearance";
import { useInk } from "@/design-system/theme/backing";
import type { InkTone } from "@/design-system/theme/ink";
import { RADIUS, SIZE, SPACE } from "@/design-system/tokens";

type Variant = "primary" | "outline" | "quiet" | "danger";

const INK: Record<Variant, InkTone> = {
  primary: "onInk",
  outline: "ink",
  quiet: "ink",
  danger: "loss",
};

type Shared = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  disabled?: boolean;
  /** A step such as − or +, where every tap counts, however quick. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export type ActionButtonProps = Shared & {
  icon?: IconId;
  /** Shows a spinner and takes no press. */
  busy?: boolean;
  /** 48 dp in place of 56. */
  compact?: boolean;
  /** Shares the free width of its row. */
  grow?: boolean;
  accessibilityLabel?: string;
};

export function ActionButton({
  label,
  variant = "primary",
  icon,
  busy,
  disabled,
  compact,
  grow,
  accessibilityLabel,
  style,
  ...rest
}: ActionButtonProps): ReactNode {
  const styles = useButtonStyles();
  const tone = INK[variant];
  const spinner = useInk(tone);
  return (
    <Touch
      {...rest}
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grow && styles.grow,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={spinner} />}
      {icon && !busy && <Icon name={icon} tone={tone} size={compact ? 20 : SIZE.icon} />}
      <AppText variant="action" tone={tone} align="center" style={compact && styles.compactText}>
        {label}
      </AppText>
    </Touch>
  );
}

type IconButtonProps = Shared & {
  icon: IconId;
  tone?: InkTone;
  /** 56 dp in place of 48. */
  booth?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = "quiet",
  tone = INK[variant],
  booth,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useButtonStyles();
  const side = booth ? SIZE.booth : SIZE.touch;
  return (
    <Touch
      {...rest}
      aria-label={label}
      style={[styles.square, styles[variant], { width: side, height: side }, style]}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Touch>
  );
}

const CENTRED = {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: RADIUS.control,
} as const;

const useButtonStyles = themedStyles((colours) => ({
  button: {
    ...CENTRED,
    flexDirection: "row",
    gap: SPACE.s,
    minHeight: SIZE.booth,
    maxWidth: "100%",
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
  },
  square: CENTRED,
  compact: { minHeight: SIZE.touch, paddingHorizontal: SPACE.m },
  compactText: { fontSize: 14 },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colours.ink },
  outline: { borderWidth: 1, borderColor: colours.outline },
  quiet: {},
  danger: { borderWidth: 1, borderColor: colours.edge.loss },
}));
