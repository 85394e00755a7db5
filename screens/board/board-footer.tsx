import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ButtonRow } from "@/components/batch/button-row";
import { StopNote } from "@/components/recording/stop-note";
import { useWording } from "@/components/wording";
import {
  ActionButton,
  type ActionButtonProps,
  Column,
  IconButton,
  Row,
  SIZE,
  SPACE,
} from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import type { GunSelection } from "@/screens/board/use-selection";
import { useNamesItsWork } from "@/screens/racks/use-names-its-work";

const ONE_ROW_FROM = 1100;

type Props = {
  run: OpenRun | null;
  selection: GunSelection;
  /** One narrow row, without Select. */
  tight: boolean;
  onRecipe(): void;
  onAdjust(): void;
  onStart(): void;
  onColourChange(): void;
  onNextRack(runId: number): void;
  onStop(runId: number): void;
};

type SelectProps = { selection: GunSelection; iconOnly?: boolean; grow?: boolean };

export function SelectButton({ selection, iconOnly, grow }: SelectProps): ReactNode {
  const { t } = useWording();
  const button = {
    variant: "outline",
    icon: selection.ids ? "close" : "checklist",
    label: t(selection.ids ? "groups.board.endSelection" : "groups.board.select"),
    onPress: () => selection.set(selection.ids ? null : []),
  } as const;
  return iconOnly ? <IconButton booth {...button} /> : <ActionButton grow={grow} {...button} />;
}

export function BoardFooter({ run, selection, tight, ...on }: Props): ReactNode {
  const { t } = useWording();
  const stacked = useWindowDimensions().width < ONE_ROW_FROM;
  const changesColour = useNamesItsWork();
  const count = selection.ids?.length;
  const change = { variant: "outline", disabled: count === 0 } as const;
  const changing: ActionButtonProps[] = [
    { ...change, icon: "palette", label: t("groups.board.recipe"), onPress: on.onRecipe },
    {
      ...change,
      icon: "bolt",
      label: t("groups.board.adjust"),
      onPress: on.onAdjust,
    },
  ];
  const start: ActionButtonProps = {
    label: count ? t("groups.board.startSome", { count }) : t("runs.start"),
    disabled: count === 0,
    onPress: () => on.onStart(),
  };
  const recording: ActionButtonProps[] = run
    ? [
        {
          variant: "outline",
          icon: "skip-next",
          label: t("groups.board.nextRack"),
          onPress: () => on.onNextRack(run.record.id),
        },
        { label: t("runs.stop"), onPress: () => on.onStop(run.record.id) },
      ]
    : [start];
  const colourChange: ActionButtonProps = {
    variant: "outline",
    label: t("jobs.colourChange.title"),
    disabled: run ? run.record.colourChange : count === 0,
    onPress: () => on.onColourChange(),
  };
  const note = run && <StopNote guns={run.record.sessions.length} align="right" />;

  const narrowColourChange = changesColour && (
    <ActionButton {...colourChange} compact style={styles.narrow} />
  );

  if (tight) {
    return (
      <Column gap="xs">
        <ButtonRow
          buttons={[...changing, ...(changesColour && !run ? [colourChange] : []), ...recording]}
        />
        {run && (
          <Row gap="s" align="flex-start" justify={changesColour ? "space-between" : "flex-end"}>
            {narrowColourChange}
            {note}
          </Row>
        )}
      </Column>
    );
  }
  const Frame = stacked ? Column : Row;
  const draw = (button: ActionButtonProps): ReactNode => (
    <ActionButton key={button.label} grow={stacked} {...button} />
  );
  return (
    <Frame gap="s" justify="space-between">
      <Row gap="s">
        {changing.map(draw)}
        <SelectButton selection={selection} grow={stacked} />
        {stacked && changesColour ? draw(colourChange) : narrowColourChange}
      </Row>
      <Row gap="s" style={styles.shrink}>
        {note}
        {recording.map(draw)}
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  narrow: { width: 88, minHeight: SIZE.booth, paddingHorizontal: SPACE.xs },
});
