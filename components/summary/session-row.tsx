import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { SessionRowView } from "@/components/summary/session-row-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import {
  AppText,
  CheckRow,
  Column,
  Icon,
  IconButton,
  Level,
  RADIUS,
  Row,
  SIZE,
  SPACE,
  StatusMark,
  Touch,
} from "@/design-system";

type Props = {
  row: SessionRowView;
  onOpen(): void;
  onDidNotSpray(didNotSpray: boolean): void;
  onDelete?: () => void;
};

/** One gun of a run, filled to its share of the powder. */
export function SessionRow({ row, onOpen, onDidNotSpray, onDelete }: Props): ReactNode {
  const { t } = useWording();
  const { session, state, figures, detail } = row;
  const gun = session.gun.name;
  const unrecorded = session.state === "notRecorded";
  return (
    <Level
      testID="session-row"
      tone="powder"
      ratio={row.share}
      hatched={unrecorded}
      style={styles.row}
    >
      {unrecorded ? (
        <Column gap="none" style={styles.main}>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="strong">{gun}</AppText>
            {state && <StatusMark {...state} />}
          </Row>
          <CheckRow
            label={t("runs.gun.didNotSpray", { gun })}
            detail={t("runs.gun.didNotSprayHint")}
            checked={session.didNotSpray}
            onChange={onDidNotSpray}
          />
        </Column>
      ) : (
        <Touch
          aria-label={t("runs.gun.timeline", {
            gun,
            figures: dotted(figures, detail, state?.label),
          })}
          onPress={onOpen}
          style={styles.main}
        >
          <Row gap="s">
            <Column grow gap="none">
              <Row wrap gap="xs" justify="space-between">
                <AppText variant="strong">{gun}</AppText>
                <AppText variant="strong">{figures}</AppText>
              </Row>
              {detail ? (
                <AppText variant="caption" tone="muted">
                  {detail}
                </AppText>
              ) : null}
              {state && <StatusMark {...state} />}
            </Column>
            <Icon name="show-chart" tone="muted" />
          </Row>
        </Touch>
      )}
      {onDelete && (
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={t("runs.remove.ofGun", { gun })}
          onPress={onDelete}
          style={styles.remove}
        />
      )}
    </Level>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.control },
  main: {
    flex: 1,
    justifyContent: "center",
    minHeight: SIZE.booth,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  remove: { marginLeft: -SPACE.s },
});
