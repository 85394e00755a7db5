import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { StopNote } from "@/components/runs/stop-note";
import { useWording } from "@/components/wording";
import { ActionButton, Column, IconButton, Row, SIZE, useWindowClass } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import type { GunSelection } from "@/screens/groups/use-selection";
import { useSecondTap } from "@/screens/hooks/use-second-tap";

const ONE_ROW_FROM = 1100;

type ChangeProps = { selection: GunSelection; onRecipe(): void; onAdjust(): void };

type RunProps = {
  run: OpenRun | null;
  selection: GunSelection;
  onStart(): void;
  onNextRack(): void;
  onStop(runId: number): void;
};

function ChangeButtons(props: ChangeProps & { grow: boolean }): ReactNode {
  const { selection, grow, onRecipe, onAdjust } = props;
  const { t } = useWording();
  const phone = useWindowClass() === "phone";
  const look = { grow, compact: phone, variant: "outline", style: styles.booth } as const;
  const disabled = selection.ids?.length === 0;
  const toggle = {
    icon: selection.ids ? "close" : "checklist",
    label: t(selection.ids ? "groups.board.endSelection" : "groups.board.select"),
    onPress: () => selection.set(selection.ids ? null : []),
  } as const;
  return (
    <Row gap="s">
      <ActionButton
        {...look}
        icon={phone ? undefined : "palette"}
        label={t("groups.board.recipe")}
        disabled={disabled}
        onPress={onRecipe}
      />
      <ActionButton
        {...look}
        icon={phone ? undefined : "bolt"}
        label={t("groups.board.adjust")}
        disabled={disabled}
        onPress={onAdjust}
      />
      {phone ? (
        <IconButton booth variant="outline" {...toggle} />
      ) : (
        <ActionButton {...look} {...toggle} />
      )}
    </Row>
  );
}

function RunButtons(props: RunProps & { grow: boolean }): ReactNode {
  const { run, selection, grow, onStart, onNextRack, onStop } = props;
  const { t } = useWording();
  const phone = useWindowClass() === "phone";
  const [justStarted, noteStart] = useSecondTap();

  if (!run) {
    const count = selection.ids?.length;
    return (
      <ActionButton
        label={count ? t("groups.board.startSome", { count }) : t("runs.start")}
        disabled={count === 0}
        onPress={() => {
          noteStart();
          onStart();
        }}
      />
    );
  }
  const guns = run.record.sessions.length;
  return (
    <>
      <Row gap="s" style={styles.shrink}>
        {!phone && <StopNote guns={guns} align="right" />}
        <ActionButton
          grow={grow}
          variant="outline"
          icon="skip-next"
          label={t("groups.board.nextRack")}
          disabled={justStarted}
          onPress={onNextRack}
        />
        <ActionButton
          grow={grow}
          label={t("runs.stop")}
          disabled={justStarted}
          onPress={() => onStop(run.record.id)}
        />
      </Row>
      {phone && <StopNote guns={guns} />}
    </>
  );
}

export function BoardFooter(props: ChangeProps & RunProps): ReactNode {
  const stacked = useWindowDimensions().width < ONE_ROW_FROM;
  const Frame = stacked ? Column : Row;
  return (
    <Frame gap="s" justify="space-between">
      <ChangeButtons {...props} grow={stacked} />
      <RunButtons {...props} grow={stacked} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  booth: { minHeight: SIZE.booth },
  shrink: { flexShrink: 1 },
});
