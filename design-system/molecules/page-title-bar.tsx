import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { Column, Row } from "@/design-system/atoms/layout";
import { SIZE, SPACE } from "@/design-system/tokens";

export type TitleBarProps = {
  title: string;
  subtitle?: string;
  back?: { label: string; onPress: () => void; icon?: "arrow-back" | "close" };
  /** Beside the title, or under it where they do not fit. */
  actions?: ReactNode;
};

export function PageTitleBar({ title, subtitle, back, actions }: TitleBarProps): ReactNode {
  return (
    <Column gap="none" style={styles.bar}>
      <Row wrap gap="s" justify="space-between">
        <Row gap="none" style={styles.lead}>
          {back && <IconButton {...back} icon={back.icon ?? "arrow-back"} style={styles.back} />}
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
        </Row>
        {actions ? (
          <Row wrap gap="s" style={styles.actions}>
            {actions}
          </Row>
        ) : null}
      </Row>
      {subtitle ? (
        <AppText variant="mono" tone="muted">
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.s },
  lead: { minHeight: SIZE.touch, maxWidth: "100%" },
  back: { marginLeft: -SPACE.m },
  actions: { maxWidth: "100%" },
});
