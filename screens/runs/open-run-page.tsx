import type { ReactNode } from "react";
import { CostRows } from "@/components/runs/cost-breakdown";
import { costView } from "@/components/runs/cost-view";
import { LiveTotals } from "@/components/runs/live-totals";
import { MainAction } from "@/components/runs/main-action";
import { runSubtitle, runTitle } from "@/components/runs/run-title-view";
import { StopNote } from "@/components/runs/stop-note";
import { TimePanel } from "@/components/runs/time-panel";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import { ListRow, Page, TwoPane } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import { useAppNavigation } from "@/screens/routes";
import { RunGuns } from "@/screens/runs/run-guns";
import { RunLabelRow } from "@/screens/runs/run-label-row";
import { RunNotices } from "@/screens/runs/run-notices";
import { TracePreview } from "@/screens/runs/trace-preview";
import { useRunControls } from "@/screens/runs/use-run-controls";

export function OpenRunPage({ run }: { run: OpenRun }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const controls = useRunControls();
  const { record } = useSignal(run.live);
  return (
    <Page
      title={runTitle(record, wording)}
      subtitle={runSubtitle(record, wording)}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={
        <MainAction label={t("runs.stop")} onPress={() => controls.stop(record.id)}>
          <StopNote guns={record.sessions.length} />
        </MainAction>
      }
    >
      <RunNotices run={run} />
      <LiveTotals run={run} />
      <TwoPane
        splitOnTablet
        first={
          <>
            <CostRows
              view={costView(record, wording)}
              onSetPrice={() => navigation.navigate("Prices")}
            />
            <TracePreview run={record} />
            <TimePanel run={record} />
          </>
        }
        second={
          <>
            <RunLabelRow run={record} />
            <ListRow
              icon="scale"
              title={t("runs.summary.weighIn")}
              onPress={() => navigation.navigate("WeighIn", { runId: record.id })}
            />
            <RunGuns run={record} />
          </>
        }
      />
    </Page>
  );
}
