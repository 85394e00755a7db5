import { type ReactNode, useState } from "react";
import { WeighInCautions } from "@/components/efficiency/headline";
import { RunResult } from "@/components/efficiency/run-result";
import { MainAction } from "@/components/recording/main-action";
import { runSubtitle, runTitle } from "@/components/runs/run-title-view";
import { QuickWeighIn } from "@/components/summary/quick-weigh-in";
import { RunCosts } from "@/components/summary/run-costs";
import { TimePanel } from "@/components/summary/time-panel";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useToday } from "@/composition/react";
import {
  ActionButton,
  Column,
  FieldError,
  ListRow,
  Page,
  TwoPane,
  useAfterPaint,
  useWindowClass,
} from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import { RackStanding } from "@/screens/efficiency/rack-standing";
import { useDeletion } from "@/screens/hooks/use-deletion";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { RunLinks } from "@/screens/job-page/run-links";
import { UndoNotice } from "@/screens/mending/undo-notice";
import { StorageFaultNotice } from "@/screens/recording/run-notices";
import { UnrecordedStrip } from "@/screens/recording/unrecorded-strip";
import { type OpenTimeline, showTab, useAppNavigation } from "@/screens/routes";
import { ContinueButton } from "@/screens/summary/continue-button";
import { DeletedRunPage } from "@/screens/summary/deleted-run-page";
import { RunEndings } from "@/screens/summary/run-endings";
import { RunFlags } from "@/screens/summary/run-flags";
import { RunGuns } from "@/screens/summary/run-guns";
import { RunLabelRow } from "@/screens/summary/run-label-row";
import { useOffers } from "@/screens/summary/use-offers";
import { useSummaryForm } from "@/screens/summary/use-summary-form";
import { MendLinks } from "@/screens/timeline/mend-links";
import { TracePreview } from "@/screens/timeline/trace-preview";

type Props = {
  stored: RunRecord;
  /** It was opened by Stop, and not from a list or a board. */
  stopped: boolean;
};

/** A completed run: shown on Stop, and as its detail in History. */
export function SummaryPage({ stored, stopped }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useAppNavigation();
  const { askAndDelete } = useDeletion();
  const onPhone = useWindowClass() === "phone";
  // The costs and the trace are drawn first, and then what lies under them.
  const whole = useAfterPaint(true, false);
  const form = useSummaryForm(stored);
  const [deleted, setDeleted] = useState(false);
  const leave = useLeaveGuard(form.dirty && !deleted);
  const title = runTitle(stored, wording);
  const runId = stored.id;
  const canContinue = useOffers(stored)?.canContinue;
  const today = format.instant("date", useToday());
  const dated = format.instant("date", stored.startedAt) !== today;

  const correctPrices = (): void => navigation.navigate("CorrectPrices", { runId });

  async function save(): Promise<void> {
    if (!(await form.save())) return;
    leave(stopped ? () => showTab(navigation, "History", { savedRun: runId }) : undefined);
  }

  /** It starts from the stored run, so the typing goes there first. */
  async function weighIn(): Promise<void> {
    if (await form.save()) navigation.navigate("WeighIn", { runId });
  }

  // So does a mend on the timeline.
  const openTimeline: OpenTimeline = async (at) => {
    if (await form.save()) navigation.navigate("Timeline", { runId, ...at });
  };

  async function remove(): Promise<void> {
    const question = {
      title: t("runs.remove.runTitle", { run: title }),
      message: t("runs.remove.runBody"),
    };
    await askAndDelete(question, async () => setDeleted(true));
  }

  const keep = (): void => setDeleted(false);
  if (deleted) return <DeletedRunPage runId={runId} title={title} onKept={keep} />;

  const details = whole && (
    <>
      <TimePanel run={stored} />
      <RunGuns run={stored} onOpen={openTimeline} />
    </>
  );

  return (
    <Page
      title={title}
      subtitle={dotted(
        runSubtitle(stored, wording, { dated }),
        stored.mended && t("mending.mended"),
      )}
      back={{ label: t("common.close"), icon: "close", onPress: navigation.goBack }}
      actions={
        canContinue && (
          <ContinueButton
            runId={runId}
            keepTyping={() => form.save()}
            onContinued={() => stopped && leave()}
          />
        )
      }
      footer={
        <>
          {canContinue && <UnrecordedStrip serials={stored.sessions.map(({ gun }) => gun.id)} />}
          <MainAction label={t("common.save")} busy={form.busy} onPress={save}>
            {form.blocked && <FieldError message={t("runs.summary.fixFields")} />}
          </MainAction>
        </>
      }
    >
      <StorageFaultNotice />
      <UndoNotice run={stored} onUndone={(restored) => restored.length === 0 && leave()} />
      <RunEndings run={stored} />
      <TwoPane
        splitOnTablet
        first={
          <>
            <RunCosts run={stored} onSetPrice={correctPrices} />
            <RunFlags run={stored} onOpen={openTimeline} />
            <TracePreview run={stored} onOpen={openTimeline} />
            {!onPhone && details}
          </>
        }
        second={
          <>
            <QuickWeighIn
              draft={form.draft}
              headline={form.headline}
              note={form.note}
              onMore={weighIn}
            />
            <WeighInCautions problems={form.headline.problems} />
            {whole && (
              <>
                <RackStanding run={form.draft.run} />
                <RunResult run={form.draft.run} />
                {onPhone && details}
                <Column gap="s">
                  <RunLabelRow run={stored} />
                  <RunLinks run={stored} saveFirst={() => form.save()} />
                  <ListRow icon="sell" title={t("runs.prices.title")} onPress={correctPrices} />
                  <MendLinks run={stored} onOpen={openTimeline} />
                </Column>
                <ActionButton
                  compact
                  variant="danger"
                  icon="delete-outline"
                  label={t("runs.remove.run")}
                  onPress={remove}
                />
              </>
            )}
          </>
        }
      />
    </Page>
  );
}
