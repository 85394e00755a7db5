import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/layout";
import { useSurface } from "@/design-system/theme/backing";
import { MAX_SCALE, RADIUS, SIZE, SPACE } from "@/design-system/tokens";

export type FieldProps = {
  label: string;
  /** Keeps the label for assistive technology only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Shares the width of its row. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  grow,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" grow={grow} style={style}>
      {!hideLabel && (
        <AppText
          aria-hidden
          variant="monoLabel"
          tone="muted"
          maxFontSizeMultiplier={MAX_SCALE.figure}
        >
          {label}
        </AppText>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="error" tone="loss" size={18} />
      <AppText variant="caption" tone="loss">
        {message}
      </AppText>
    </Row>
  );
}

/** The rounded box that holds a field's value. */
export function useWellStyle(): StyleProp<ViewStyle> {
  const { colour } = useSurface();
  return [styles.well, { backgroundColor: colour, borderColor: colour }];
}

const styles = StyleSheet.create({
  well: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    minHeight: SIZE.booth,
    paddingHorizontal: SPACE.m,
    borderWidth: SIZE.edge,
    borderRadius: RADIUS.control,
  },
});
