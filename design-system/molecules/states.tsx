import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { ActionButton, type ActionButtonProps } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon, type IconId } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/layout";
import { Panel } from "@/design-system/molecules/panel";
import { useInk } from "@/design-system/theme/backing";
import { SPACE } from "@/design-system/tokens";

type Props = {
  icon: IconId;
  title: string;
  message?: string;
  /** The first is the primary one. */
  actions?: readonly ActionButtonProps[];
};

/** Also serves for an error, with an action that tries again. */
export function EmptyState({ icon, title, message, actions = [] }: Props): ReactNode {
  return (
    <Column align="center" justify="center" style={styles.state}>
      <Panel hatched style={styles.emblem}>
        <Icon name={icon} size={44} />
      </Panel>
      <AppText variant="heading" align="center" style={styles.words}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" align="center" style={styles.words}>
          {message}
        </AppText>
      ) : null}
      <Row wrap gap="s" justify="center">
        {actions.map((action, index) => (
          <ActionButton
            key={action.label}
            variant={index === 0 ? "primary" : "outline"}
            {...action}
          />
        ))}
      </Row>
    </Column>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <Column role="status" align="center" justify="center" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={useInk("muted")} />
      <AppText variant="mono" tone="muted">
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: SPACE.xxl },
  emblem: { padding: SPACE.xl, marginBottom: SPACE.xs },
  words: { maxWidth: 400, flexShrink: 0 },
});
