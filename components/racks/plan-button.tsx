import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useWording } from "@/components/wording";
import { AppText, Icon, Panel, RADIUS, Row, SIZE } from "@/design-system";

type Props = { text: string; onPress: () => void; style?: StyleProp<ViewStyle> };

/** A rack's job and powder on one line, or an invitation to name them. */
export function PlanButton({ text, onPress, style }: Props): ReactNode {
  const { t } = useWording();
  const shown = text || t("runs.plan.none");
  return (
    <Panel
      onPress={onPress}
      accessibilityLabel={t("runs.plan.row", { plan: shown })}
      style={[styles.row, style]}
    >
      <Row gap="s">
        <Icon name="label-outline" tone="muted" size={20} />
        <AppText grow variant="caption" tone={text ? "ink" : "muted"} numberOfLines={2}>
          {shown}
        </AppText>
        <Icon name="edit" tone="muted" size={18} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: "center",
    minHeight: SIZE.touch,
    paddingVertical: 0,
    borderRadius: RADIUS.control,
  },
});
