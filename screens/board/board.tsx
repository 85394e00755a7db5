import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { boardLayout, SIDE_WIDTH } from "@/components/board/board-layout";
import { interruptionView } from "@/components/recording/notice-view";
import { useWording } from "@/components/wording";
import { useToday, useWorkspace } from "@/composition/react";
import { createSignal } from "@/core/signal";
import {
  ActionButton,
  Column,
  IconButton,
  Page,
  Pinned,
  Row,
  SPACE,
  useWindowClass,
} from "@/design-system";
import type { GunGroup } from "@/domain/catalogue/entries";
import { BagTestChip } from "@/screens/bag-test/bag-tests-sheet";
import { BoardFooter, SelectButton } from "@/screens/board/board-footer";
import { type BoardSheet, BoardSheets, useStartReport } from "@/screens/board/board-sheets";
import { StatusRow } from "@/screens/board/status-row";
import { TileGrid } from "@/screens/board/tile-grid";
import { useBoardWatch } from "@/screens/board/use-board-watch";
import { useGunSelection } from "@/screens/board/use-selection";
import { RadioNotices } from "@/screens/devices/radio-notices";
import { RackTotals } from "@/screens/efficiency/rack-totals";
import { useGroupRuns, useGuns } from "@/screens/groups/use-members";
import { RackPlanButton } from "@/screens/racks/rack-plan-row";
import { RunAgainChip } from "@/screens/racks/run-again";
import { useRackWork } from "@/screens/racks/use-rack-work";
import { OpenRunCard } from "@/screens/recording/open-run-card";
import { InterruptionNotice } from "@/screens/recording/run-notices";
import { UnrecordedStrip } from "@/screens/recording/unrecorded-strip";
import { useRunControls } from "@/screens/recording/use-run-controls";
import { useAppNavigation } from "@/screens/routes";
import { WeighButton } from "@/screens/weighing/weigh-button";

export function Board({ group }: { group: GunGroup }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const navigation = useAppNavigation();
  const sender = useWorkspace().batches.of(group.id);
  const controls = useRunControls();
  const guns = useGuns(group.serials);
  useBoardWatch(guns);
  const runs = useGroupRuns(group);
  const selection = useGunSelection(group.serials);
  const [sheet] = useState(() => createSignal<BoardSheet | null>(null));
  const tell = useStartReport(sheet);
  const place = { groupId: group.id };
  // An offer that arrives late does not take the place of another sheet.
  const rack = useRackWork(place, { serials: group.serials, group }, runs.own, (action) =>
    sheet.set(sheet.get() ?? { name: "preview", action }),
  );
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = window.width - left - right;
  const { form, statusWidth, stripHeight } = boardLayout(
    { ...window, width },
    useWindowClass(),
    group.name,
  );
  const run = runs.own;
  const openRun = (runId: number): void => navigation.navigate("Run", { runId });

  function start(fromAt?: number): void {
    const serials = selection.ids?.length ? selection.ids : group.serials;
    tell(controls.start({ serials, group, fromAt }, rack));
    selection.set(null);
  }

  function startColourChange(): void {
    tell(rack.startColourChange(rack.plan, run ? undefined : (selection.ids ?? undefined)));
    selection.set(null);
  }

  const status = (
    <Row gap="s" style={{ width: statusWidth }}>
      <StatusRow
        {...{ guns, sender, selection }}
        toTheRight={statusWidth !== undefined}
        onResults={() => sheet.set({ name: "results" })}
        tools={
          <BagTestChip
            serials={group.serials}
            selecting={selection.ids !== null}
            onPress={() => sheet.set({ name: "bagTests" })}
          />
        }
      >
        <RunAgainChip
          job={rack.job}
          serials={group.serials}
          onPreview={(action) => sheet.set({ name: "preview", action })}
        />
      </StatusRow>
      <WeighButton place={place} iconOnly={form !== "tablet"} />
      {form !== "tablet" && <SelectButton iconOnly selection={selection} />}
    </Row>
  );
  const buttons = (
    <BoardFooter
      run={run}
      selection={selection}
      tight={form !== "tablet"}
      onRecipe={() => sheet.set({ name: "presets" })}
      onAdjust={() => sheet.set({ name: "adjust" })}
      onStart={start}
      onColourChange={startColourChange}
      onNextRack={() => sheet.set({ name: "nextRack" })}
      onStop={controls.stop}
    />
  );
  const strip = stripHeight ? { minHeight: stripHeight } : undefined;
  const plan = (
    <RackPlanButton rack={rack} style={strip} onPress={() => sheet.set({ name: "plan" })} />
  );
  // It comes and goes under the tiles, or beside the plan, so that no tile moves.
  const unrecorded = (
    <UnrecordedStrip
      serials={group.serials}
      onStartFrom={run ? undefined : start}
      onAdd={run ? (serials) => controls.resume(run.record.id, serials) : undefined}
      style={form === "tablet" && !run && styles.warning}
    />
  );
  const totals = run ? (
    <RackTotals run={run} style={strip} onPress={() => openRun(run.record.id)} />
  ) : (
    plan
  );
  // A halted gun records nothing until Resume, so that button may not scroll out of sight.
  const halted = run && interruptionView(run, today, wording);
  // Where height is short, one line stands for the totals and the interruption notice.
  const card = (
    <Pinned>{run ? <OpenRunCard run={run} onPress={() => openRun(run.record.id)} /> : plan}</Pinned>
  );
  const tiles = (above?: ReactNode): ReactNode => (
    <TileGrid {...{ guns, runs, sender, selection, form }}>
      <RadioNotices serials={group.serials} />
      {above}
    </TileGrid>
  );

  function body(): ReactNode {
    switch (form) {
      case "tablet":
        return (
          <>
            <Row gap="s" align="stretch">
              <Column style={styles.totals}>{totals}</Column>
              {!run && unrecorded}
            </Row>
            <TileGrid {...{ guns, runs, sender, selection, form }} />
            <RadioNotices serials={group.serials} />
            {run && unrecorded}
            {run && <InterruptionNotice run={run} />}
          </>
        );
      case "phone":
      case "shortPhone":
        return (
          <>
            {halted && card}
            {tiles(!halted && (form === "phone" ? totals : card))}
            {unrecorded}
          </>
        );
      case "phoneOnItsSide":
        return (
          <Row grow gap="s" align="stretch">
            {tiles()}
            <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
              {card}
              <Pinned>
                {buttons}
                {unrecorded}
              </Pinned>
            </ScrollView>
          </Row>
        );
    }
  }

  return (
    <Page
      scroll={false}
      title={group.name}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      actions={
        <>
          {statusWidth !== undefined && status}
          {form === "tablet" && (
            <ActionButton
              compact
              variant="quiet"
              icon="view-module"
              label={t("batch.setups.title")}
              onPress={() => sheet.set({ name: "setups" })}
            />
          )}
          <IconButton
            icon="edit"
            label={t("groups.edit", { name: group.name })}
            onPress={() => navigation.navigate("GroupForm", { groupId: group.id })}
          />
        </>
      }
      footer={form !== "phoneOnItsSide" && buttons}
    >
      <Column grow gap="s">
        {statusWidth === undefined && status}
        {body()}
      </Column>
      <BoardSheets {...{ sheet, group, runs, selection }} racks={rack} />
    </Page>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 0, flexShrink: 0, width: SIDE_WIDTH },
  totals: { flex: 2 },
  warning: { flex: 3 },
  sideContent: { gap: SPACE.s },
});
