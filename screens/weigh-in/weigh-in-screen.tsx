import { type ReactNode, useState } from "react";
import { FirstPassHero, WeighInCautions } from "@/components/efficiency/headline";
import { efficiencyHeadline } from "@/components/efficiency/headline-view";
import { PowderShares, ResultFigures } from "@/components/efficiency/run-result";
import { useWeighInDraft } from "@/components/weigh-in/use-weigh-in-draft";
import {
  CoatingGunsInput,
  DepositInputs,
  OptionalInputs,
} from "@/components/weigh-in/weigh-in-inputs";
import { refusedFieldsText, runCaption } from "@/components/weigh-in/weigh-in-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import {
  ActionButton,
  Banner,
  FieldError,
  Page,
  TwoPane,
  useToaster,
  useWindowClass,
} from "@/design-system";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import type { RunRecord } from "@/domain/runs/run";
import { RackStanding } from "@/screens/efficiency/rack-standing";
import { useUsual } from "@/screens/efficiency/use-usual";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDoubtQuestion } from "@/screens/hooks/use-doubt-question";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { useJobs } from "@/screens/jobs/use-jobs";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";
import { WithRun } from "@/screens/runs/with-run";

export function WeighInScreen({ route }: ScreenProps<"WeighIn">): ReactNode {
  const { t } = useWording();
  return (
    <WithRun runId={route.params.runId} title={t("efficiency.title")}>
      {(run) => <WeighInPage key={run.id} stored={run} />}
    </WithRun>
  );
}

function WeighInPage({ stored }: { stored: RunRecord }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const { runs } = useWorkspace();
  const keepsDoubts = useDoubtQuestion();
  const toast = useToaster();
  const onPhone = useWindowClass() === "phone";
  const memory = useJobs().find(stored.job?.id ?? "");
  const draft = useWeighInDraft(stored);
  const leave = useLeaveGuard(draft.dirty);
  const { busy, attempt } = useAttempt();
  const [attempted, setAttempted] = useState(false);
  const headline = efficiencyHeadline(draft.run, wording, useUsual(stored));
  const { refused } = draft.form;

  async function saveThen(goOn: () => void): Promise<void> {
    if (!draft.dirty) return goOn();
    setAttempted(true);
    if (!draft.form.submit()) return;
    if (!(await keepsDoubts(headline.problems))) return;
    if (!(await attempt(() => runs.edit(stored.id, draft.edit)))) return;
    toast(t("efficiency.weighIn.saved"));
    leave(goOn);
  }

  const quoted = stored.job ? { jobId: stored.job.id } : { runId: stored.id };
  const openQuote = (): void => navigation.navigate("Quote", quoted, { pop: true });
  // An open run has sprayed only part of what its parts will take.
  const quotable = stored.endedAt !== null && runEfficiency(draft.run).goodParts !== null;
  const hero = <FirstPassHero headline={headline} />;
  const balance = (
    <>
      <WeighInCautions problems={headline.problems} />
      <RackStanding run={draft.run} />
      <PowderShares run={draft.run} />
    </>
  );

  return (
    <Page
      title={t("efficiency.title")}
      subtitle={runCaption(stored, wording)}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={
        <>
          {attempted && refused.length > 0 && (
            <FieldError message={refusedFieldsText(refused, draft.shown, wording)} />
          )}
          <ActionButton
            label={t("common.save")}
            busy={busy}
            onPress={() => saveThen(navigation.goBack)}
          />
        </>
      }
    >
      <TwoPane
        splitOnTablet
        first={
          <>
            {onPhone && hero}
            <DepositInputs draft={draft} />
            {onPhone && balance}
            <OptionalInputs draft={draft} memory={memory} />
            <CoatingGunsInput draft={draft} />
          </>
        }
        second={
          <>
            {!onPhone && hero}
            {!onPhone && balance}
            {!onPhone && headline.level === null && headline.problems.length === 0 && (
              <Banner icon="scale" title={t("efficiency.weighIn.awaiting")} />
            )}
            <ResultFigures run={draft.run} />
            {quotable && (
              <ActionButton
                variant="outline"
                icon="request-quote"
                label={t(
                  draft.dirty
                    ? "efficiency.weighIn.saveAndQuote"
                    : stored.job
                      ? "quote.ofJob"
                      : "quote.ofRun",
                )}
                disabled={busy}
                onPress={() => saveThen(openQuote)}
              />
            )}
          </>
        }
      />
    </Page>
  );
}
