import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { boardLayout, SIDE_WIDTH } from "@/components/groups/board-layout";
import { LiveTotals } from "@/components/runs/live-totals";
import { interruptionView } from "@/components/runs/notice-view";
import { useWording } from "@/components/wording";
import { useServices, useWorkspace } from "@/composition/react";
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
import { RadioNotices } from "@/screens/devices/radio-notices";
import { BoardFooter, SelectButton } from "@/screens/groups/board-footer";
import { type BoardSheet, BoardSheets, useStartReport } from "@/screens/groups/board-sheets";
import { LastRackButton } from "@/screens/groups/last-rack-button";
import { StatusRow } from "@/screens/groups/status-row";
import { TileGrid } from "@/screens/groups/tile-grid";
import { useBoardWatch } from "@/screens/groups/use-board-watch";
import { useGroupRuns, useGuns } from "@/screens/groups/use-members";
import { useGunSelection } from "@/screens/groups/use-selection";
import { useAppNavigation } from "@/screens/routes";
import { OpenRunCard } from "@/screens/runs/open-run-card";
import { RackPlanRow } from "@/screens/runs/rack-plan-row";
import { InterruptionNotice } from "@/screens/runs/run-notices";
import { useRackPlan } from "@/screens/runs/use-rack-plan";
import { useRunControls } from "@/screens/runs/use-run-controls";

export function Board({ group }: { group: GunGroup }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const desk = useWorkspace().batches.of(group.id);
  const controls = useRunControls();
  const rack = useRackPlan(group.id);
  const guns = useGuns(group.deviceIds);
  const flags = useBoardWatch(guns);
  const runs = useGroupRuns(group);
  const selection = useGunSelection(group.deviceIds);
  const [sheet] = useState(() => createSignal<BoardSheet | null>(null));
  const tell = useStartReport(sheet);
  const [lastRackId, setLastRackId] = useState<number | null>(null);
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

  function start(): void {
    tell(controls.start({ deviceIds: selection.ids ?? group.deviceIds, group }, rack));
    selection.set(null);
    setLastRackId(null);
  }

  function weighLastRack(runId: number): void {
    setLastRackId(null);
    openRun(runId);
  }

  const status = (
    <Row gap="s" style={{ width: statusWidth }}>
      <StatusRow
        {...{ guns, desk, flags, selection }}
        toTheRight={statusWidth !== undefined}
        onResults={() => sheet.set({ name: "results" })}
      />
      {lastRackId !== null && (
        <LastRackButton iconOnly={form !== "tablet"} onPress={() => weighLastRack(lastRackId)} />
      )}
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
      onNextRack={() => sheet.set({ name: "nextRack" })}
      onStop={controls.stop}
    />
  );
  const strip = stripHeight ? { minHeight: stripHeight } : undefined;
  const plan = <RackPlanRow rack={rack} style={strip} />;
  const totals = run ? (
    <LiveTotals run={run} style={strip} onPress={() => openRun(run.record.id)} />
  ) : (
    plan
  );
  // A halted gun records nothing until Resume, so that button may not scroll out of sight.
  const halted = run && interruptionView(run, clock.now(), wording);
  // Where height is short, one line stands for the totals and the interruption notice.
  const card = (
    <Pinned>{run ? <OpenRunCard run={run} onPress={() => openRun(run.record.id)} /> : plan}</Pinned>
  );
  const tiles = (above?: ReactNode): ReactNode => (
    <TileGrid {...{ guns, runs, desk, flags, selection, form }}>
      <RadioNotices />
      {above}
    </TileGrid>
  );

  function body(): ReactNode {
    switch (form) {
      case "tablet":
        return (
          <>
            {totals}
            <TileGrid {...{ guns, runs, desk, flags, selection, form }} />
            <RadioNotices />
            {run && <InterruptionNotice run={run} />}
          </>
        );
      case "phone":
      case "shortPhone":
        return (
          <>
            {halted && card}
            {tiles(!halted && (form === "phone" ? totals : card))}
          </>
        );
      case "phoneOnItsSide":
        return (
          <Row grow gap="s" align="stretch">
            {tiles()}
            <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
              {card}
              <Pinned>{buttons}</Pinned>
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
      <BoardSheets {...{ sheet, group, runs, selection }} onRackEnded={setLastRackId} />
    </Page>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 0, flexShrink: 0, width: SIDE_WIDTH },
  sideContent: { gap: SPACE.s },
});
