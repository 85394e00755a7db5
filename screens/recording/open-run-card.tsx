import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { barFigures, homeOf } from "@/components/recording/bar-view";
import { interruptionView, noticeActions } from "@/components/recording/notice-view";
import { runTitle } from "@/components/runs/run-title-view";
import { openRunState } from "@/components/runs/totals-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useToday, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  ActionButton,
  AppText,
  Column,
  Icon,
  Panel,
  RADIUS,
  Row,
  SIZE,
  SPACE,
  StatusMark,
  Touch,
} from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import { useRunControls } from "@/screens/recording/use-run-controls";
import { showBoard, useAppNavigation } from "@/screens/routes";

const TEXT_WIDTH = 180;

type Props = {
  run: OpenRun;
  /** Called before the card leads to another screen. */
  onLeave?: () => void;
  /** In place of the way back, on the screen that the run is worked from. */
  onPress?: () => void;
  /** How far large text has grown, where the buttons may move under it to make room. */
  textScale?: number;
  style?: StyleProp<ViewStyle>;
};

/** One open run: its figures, the way back to it, and Resume or Stop when it waits for them. */
export function OpenRunCard({ run, onLeave, onPress, textScale = 1, style }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { groups, pairedGuns, recorder } = useWorkspace();
  const navigation = useAppNavigation();
  const controls = useRunControls();
  const live = useSignal(run.live);
  const { record } = live;
  const fault = useSignal(recorder.fault);
  const today = useToday();
  const notice = fault ? null : interruptionView(run, today, wording);
  const state = openRunState(live, wording);
  const title = runTitle(record, wording);
  const figures = barFigures(live, wording);

  function goBackToIt(): void {
    onLeave?.();
    const home = homeOf(record, {
      hasGroup: (id) => groups.find(id) !== undefined,
      hasGun: (id) => pairedGuns.find(id) !== undefined,
    });
    if (home.screen === "Board") showBoard(navigation, home.groupId);
    else if (home.screen === "Run") navigation.navigate("Run", { runId: home.runId });
    else navigation.navigate("LiveControl", { serial: home.serial });
  }

  function stop(): void {
    onLeave?.();
    controls.stop(record.id);
  }

  return (
    <Panel testID="open-run" gap="none" outline={notice?.tone} style={[styles.card, style]}>
      <Touch
        aria-label={t("runs.bar.open", {
          run: title,
          status: dotted(notice?.title ?? state.label, figures),
        })}
        onPress={onPress ?? goBackToIt}
        style={[styles.main, { flexBasis: TEXT_WIDTH * textScale }]}
      >
        {notice ? (
          <Column gap="none" role="status">
            <Row gap="xs">
              <Icon name={notice.icon} tone={notice.tone} size={18} />
              <AppText variant="strong">{notice.title}</AppText>
            </Row>
            <AppText variant="mono" tone="muted" numberOfLines={1}>
              {title}
            </AppText>
            <AppText variant="mono" tone="muted">
              {figures}
            </AppText>
          </Column>
        ) : (
          <Column gap="none">
            <Row gap="s">
              <AppText grow variant="strong" numberOfLines={1}>
                {title}
              </AppText>
              <StatusMark {...state} />
            </Row>
            <AppText variant="mono">{figures}</AppText>
          </Column>
        )}
      </Touch>
      {notice && (
        <Row gap="s" style={styles.actions}>
          {noticeActions(notice, { stop, resume: () => controls.resume(record.id) }, wording).map(
            (action) => (
              <ActionButton key={action.label} grow {...action} />
            ),
          )}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    padding: 0,
    borderRadius: RADIUS.card,
  },
  main: {
    flexGrow: 99,
    flexShrink: 1,
    justifyContent: "center",
    minHeight: SIZE.booth,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
  actions: { flexGrow: 1, padding: 6 },
});
