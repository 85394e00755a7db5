import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { LiveTotals } from "@/components/runs/live-totals";
import { useWording } from "@/components/wording";
import { useDeviceFeatures, useWorkspace } from "@/composition/react";
import {
  ActionButton,
  Chip,
  Column,
  IconButton,
  Page,
  useToaster,
  useWindowClass,
} from "@/design-system";
import type { BatchPlan } from "@/domain/batch/plan";
import type { GunGroup } from "@/domain/catalogue/entries";
import type { StartReport, StartRequest } from "@/domain/recording/recorder";
import { RadioNotices } from "@/screens/devices/radio-notices";
import { BatchSheets, type BatchStep } from "@/screens/groups/batch-sheets";
import { BoardFooter } from "@/screens/groups/board-footer";
import { NextRackSheet } from "@/screens/groups/next-rack-sheet";
import { StartedSheet } from "@/screens/groups/started-sheet";
import { StatusRow } from "@/screens/groups/status-row";
import { TileGrid } from "@/screens/groups/tile-grid";
import { useBoardWatch } from "@/screens/groups/use-board-watch";
import { useGroupRuns, useGuns } from "@/screens/groups/use-members";
import { useGunSelection } from "@/screens/groups/use-selection";
import { useAppNavigation } from "@/screens/routes";
import { RackPlanRow } from "@/screens/runs/rack-plan-row";
import { InterruptionNotice } from "@/screens/runs/run-notices";
import { useRackPlan } from "@/screens/runs/use-rack-plan";
import { useRunControls } from "@/screens/runs/use-run-controls";

/** Under this height, as on a phone on its side, the buttons scroll with the tiles. */
const LOW_WINDOW = 520;
/** Of the title bar: about one letter, the margins with Back and Edit, and Booth setups. */
const BAR = { letter: 16, buttons: 140, setups: 170 };
const TITLE_SHARE = 0.3;

export function Board({ group }: { group: GunGroup }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { batches, recorder } = useWorkspace();
  const { haptics } = useDeviceFeatures();
  const toast = useToaster();
  const controls = useRunControls();
  const rack = useRackPlan(group.id);
  const windowClass = useWindowClass();
  const window = useWindowDimensions();
  const guns = useGuns(group.deviceIds);
  const flags = useBoardWatch(guns);
  const runs = useGroupRuns(group);
  const selection = useGunSelection(group.deviceIds);
  const [step, setStep] = useState<BatchStep | null>(null);
  const [changingRack, setChangingRack] = useState(false);
  const [started, setStarted] = useState<StartReport | null>(null);
  const [lastRackId, setLastRackId] = useState<number | null>(null);
  const desk = batches.of(group.id);
  const run = runs.own;
  const targets = selection.ids ?? group.deviceIds;

  function send(plan: BatchPlan): void {
    desk.send(plan);
    // A selection that lingered would quietly leave guns out of the next change.
    selection.set(null);
    setStep({ name: "results" });
  }

  function tell(report: StartReport): void {
    const results = Object.values(report.guns);
    const total = results.length;
    if (results.some(({ status }) => status !== "recording")) setStarted(report);
    else toast(t("groups.started.title", { count: total, total }));
  }

  function start(): void {
    tell(controls.start({ deviceIds: targets, group }, rack));
    selection.set(null);
    setLastRackId(null);
  }

  function nextRack(runId: number, plan: StartRequest, batch: BatchPlan | null): void {
    setChangingRack(false);
    setLastRackId(runId);
    tell(recorder.nextRack(runId, plan));
    if (batch) send(batch);
    else haptics.confirm();
  }

  function weighLastRack(runId: number): void {
    setLastRackId(null);
    navigation.navigate("Run", { runId });
  }

  const wide = windowClass === "wide";
  const low = window.height < LOW_WINDOW;
  const scrolls = low || windowClass === "phone";
  const scale = Math.max(1, window.fontScale);
  const barRoom = window.width - BAR.buttons - BAR.setups * scale;
  const titleRoom = Math.min(group.name.length * BAR.letter * scale, window.width * TITLE_SHARE);
  const status = (
    <StatusRow
      {...{ guns, desk, flags, selection }}
      width={wide ? barRoom - titleRoom : undefined}
      onResults={() => setStep({ name: "results" })}
    >
      {lastRackId !== null && (
        <Chip
          icon="scale"
          label={t("groups.board.lastRack")}
          onPress={() => weighLastRack(lastRackId)}
        />
      )}
    </StatusRow>
  );
  const totals = run ? (
    <LiveTotals run={run} onPress={() => navigation.navigate("Run", { runId: run.record.id })} />
  ) : (
    <RackPlanRow rack={rack} />
  );
  const interruption = run && <InterruptionNotice run={run} />;
  // A gun that is back records nothing until Resume, so that notice may not scroll out of sight.
  const pinned = !scrolls || (!low && (run?.gunsBack.length ?? 0) > 0);
  const footer = (
    <BoardFooter
      run={run}
      selection={selection}
      onRecipe={() => setStep({ name: "presets" })}
      onAdjust={() => setStep({ name: "adjust" })}
      onStart={start}
      onNextRack={() => setChangingRack(true)}
      onStop={controls.stop}
    />
  );
  const scrolledHead = (
    <>
      <RadioNotices />
      {!pinned && interruption}
      {totals}
      {low && footer}
    </>
  );

  return (
    <Page
      scroll={false}
      title={group.name}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      actions={
        <>
          {wide && status}
          {windowClass !== "phone" && (
            <ActionButton
              compact
              variant="quiet"
              icon="view-module"
              label={t("batch.setups.title")}
              onPress={() => setStep({ name: "setups" })}
            />
          )}
          <IconButton
            icon="edit"
            label={t("groups.edit", { name: group.name })}
            onPress={() => navigation.navigate("GroupForm", { groupId: group.id })}
          />
        </>
      }
      footer={!low && footer}
    >
      <Column grow gap="s">
        {!wide && status}
        {!scrolls && totals}
        <TileGrid {...{ guns, runs, desk, flags, selection }} above={scrolls && scrolledHead} />
        {!scrolls && <RadioNotices />}
        {pinned && interruption}
      </Column>
      {step && (
        <BatchSheets step={step} group={group} deviceIds={targets} onStep={setStep} onSend={send} />
      )}
      {changingRack && run && (
        <NextRackSheet
          run={run.record}
          memberIds={group.deviceIds}
          heldIds={runs.others.flatMap((other) => other.deviceIds)}
          onConfirm={(plan, batch) => nextRack(run.record.id, plan, batch)}
          onClose={() => setChangingRack(false)}
        />
      )}
      {started && !step && (
        <StartedSheet report={started} run={run} onClose={() => setStarted(null)} />
      )}
    </Page>
  );
}
