import type { ReactNode } from "react";
import { WeighInCautions } from "@/components/efficiency/headline";
import { rackName, waitingRackText } from "@/components/jobs/queue-view";
import { QuickWeighIn } from "@/components/summary/quick-weigh-in";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import {
  ActionButton,
  AppText,
  Column,
  FieldError,
  ListRow,
  Page,
  Row,
  SectionLabel,
  useToaster,
} from "@/design-system";
import { rackDepositKg } from "@/domain/efficiency/deposit";
import type { WaitingRack } from "@/domain/jobs/weighing-queue";
import { lastInstantOf, runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import { RackStanding } from "@/screens/efficiency/rack-standing";
import { useDiscardQuestion } from "@/screens/hooks/use-discard-question";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { useAppNavigation } from "@/screens/routes";
import { useSummaryForm } from "@/screens/summary/use-summary-form";

type Props = {
  run: RunRecord;
  partsRecalled: boolean;
  others: readonly WaitingRack[];
  /** Blank at the last rack. */
  onNext?(): void;
  onPick(runId: number): void;
};

export function WeighingPage({ run, partsRecalled, others, onNext, onPick }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useAppNavigation();
  const toast = useToaster();
  const mayDiscard = useDiscardQuestion();
  const form = useSummaryForm(run);
  const leave = useLeaveGuard(form.dirty);
  const name = rackName(run, wording);
  const goOn = onNext ?? (() => leave());

  async function save(): Promise<void> {
    if (!(await form.save())) return;
    toast(t("jobs.queue.saved", { rack: name }));
    goOn();
  }

  async function openWeighIn(): Promise<void> {
    if (await form.save()) navigation.navigate("WeighIn", { runId: run.id });
  }

  async function turnAway(go: () => void): Promise<void> {
    if (!form.dirty || (await mayDiscard())) go();
  }

  return (
    <Page
      narrow
      title={t("jobs.queue.title")}
      subtitle={t("jobs.queue.waiting", { count: others.length + 1 })}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={
        <Column gap="s">
          {form.blocked && <FieldError message={t("runs.summary.fixFields")} />}
          <Row gap="s">
            {onNext && (
              <ActionButton
                variant="outline"
                label={t("jobs.queue.skip")}
                onPress={() => turnAway(onNext)}
              />
            )}
            <ActionButton
              grow
              label={t(onNext ? "jobs.queue.saveAndNext" : "common.save")}
              busy={form.busy}
              disabled={!form.dirty && rackDepositKg(run.weighIn) === null}
              onPress={save}
            />
          </Row>
        </Column>
      }
    >
      <Column gap="none">
        <AppText variant="heading">{name}</AppText>
        <AppText variant="mono" tone="muted">
          {dotted(
            format.instant("day", run.startedAt),
            format.timeRange(run.startedAt, lastInstantOf(run)),
            format.amount("mass", runUsage(run).powderKg),
            run.powder?.name,
          )}
        </AppText>
      </Column>
      <QuickWeighIn
        autoFocus
        draft={form.draft}
        headline={form.headline}
        note={form.note}
        onMore={openWeighIn}
      />
      {partsRecalled && (
        <AppText variant="caption" tone="muted">
          {t("jobs.queue.partsRecalled")}
        </AppText>
      )}
      <WeighInCautions problems={form.headline.problems} />
      <RackStanding run={form.draft.run} />
      {others.length > 0 && <SectionLabel>{t("jobs.queue.others")}</SectionLabel>}
      <Column gap="s">
        {others.map((other) => (
          <ListRow
            key={other.id}
            title={waitingRackText(other, wording)}
            onPress={() => turnAway(() => onPick(other.id))}
          />
        ))}
      </Column>
    </Page>
  );
}
