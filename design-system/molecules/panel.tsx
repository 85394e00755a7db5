import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon, type IconId } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/layout";
import { Level, type LevelProps } from "@/design-system/atoms/level";
import type { InkTone } from "@/design-system/theme/ink";
import { type Gap, SPACE } from "@/design-system/tokens";

type Props = Omit<LevelProps, "ratio" | "tone" | "axis"> & {
  label?: string;
  icon?: IconId;
  /** Colours the label and its icon. */
  tone?: InkTone;
  /** Opposite the label; a string is drawn as a quiet readout. */
  trailing?: ReactNode;
  gap?: Gap;
  /** Takes the free space of its parent. */
  grow?: boolean;
  children?: ReactNode;
};

/** A card. Inside another card or a sheet, it turns into an inset. */
export function Panel({
  label,
  icon,
  tone,
  trailing,
  gap = "m",
  grow,
  style,
  children,
  ...level
}: Props): ReactNode {
  return (
    <Level
      {...level}
      ratio={null}
      tone="neutral"
      style={[styles.panel, { gap: SPACE[gap] }, grow && styles.grow, style]}
    >
      {label || trailing ? (
        <Row gap="s">
          {icon && <Icon name={icon} tone={tone} size={18} />}
          <AppText variant="label" tone={tone} style={styles.grow}>
            {label}
          </AppText>
          {typeof trailing === "string" ? (
            <AppText variant="mono" tone="muted" align="right">
              {trailing}
            </AppText>
          ) : (
            trailing
          )}
        </Row>
      ) : null}
      {children}
    </Level>
  );
}

/** Names a group of cards or rows. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" tone="muted" style={styles.section}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.l },
  grow: { flexGrow: 1 },
  section: { marginTop: SPACE.xs },
});
