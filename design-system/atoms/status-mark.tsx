import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon, type IconId } from "@/design-system/atoms/icon";
import { Touch } from "@/design-system/atoms/touch";
import { useColours } from "@/design-system/theme/appearance";
import { useSurface } from "@/design-system/theme/backing";
import type { InkTone } from "@/design-system/theme/ink";
import { SIZE, SPACE } from "@/design-system/tokens";

type StatusProps = { label: string; icon?: IconId; tone?: InkTone };

/** A state as an icon and a word, on one line unless it may `wrap`. */
export function StatusMark({
  label,
  icon,
  tone,
  wrap,
}: StatusProps & { wrap?: boolean }): ReactNode {
  return (
    <View style={styles.mark}>
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <AppText variant="status" tone={tone} numberOfLines={wrap ? undefined : 1}>
        {label}
      </AppText>
    </View>
  );
}

type ChipProps = StatusProps & {
  onPress: () => void;
  /** When given, the chip is a checkbox; otherwise it is a button. */
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  icon,
  tone,
  selected,
  accessibilityLabel,
  ...rest
}: ChipProps): ReactNode {
  const surface = useSurface();
  const { ink } = useColours();
  return (
    <Touch
      {...rest}
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      style={[styles.chip, { backgroundColor: selected ? ink : surface.colour }]}
    >
      <StatusMark
        wrap
        label={label}
        icon={icon ?? (selected ? "check" : undefined)}
        tone={selected ? "onInk" : tone}
      />
    </Touch>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, flexShrink: 1 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    flexShrink: 1,
    maxWidth: "100%",
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: SIZE.touch / 2,
  },
});
