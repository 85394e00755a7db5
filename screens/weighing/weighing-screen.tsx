import { type ReactNode, useState } from "react";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { EmptyState, LoadingState, Page } from "@/design-system";
import { withJobKnowledge } from "@/domain/jobs/weighing-queue";
import { useJobs } from "@/screens/jobs/use-jobs";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";
import { NoRunPage } from "@/screens/runs/no-run-page";
import { useWaitingRacks } from "@/screens/weighing/use-waiting-racks";
import { WeighingPage } from "@/screens/weighing/weighing-page";

/** Unweighed racks, one at a time and the oldest first. After the last it returns to the guns. */
export function WeighingScreen({ route }: ScreenProps<"Weighing">): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const queue = useWaitingRacks(route.params);
  const [passed, setPassed] = useState<readonly number[]>([]);
  const [picked, pick] = useState<number>();
  const waiting = queue.data ?? [];
  const ahead = waiting.filter(({ id }) => !passed.includes(id));
  const runId = picked ?? ahead[0]?.id;
  // It stays in front once it has a weight, until Save has been dealt with.
  if (picked === undefined && runId !== undefined) pick(runId);
  const stored = useStoredQuery(["run", runId], ({ runs }) => runs.get(runId ?? 0));
  const job = useJobs().find(stored.data?.job?.id ?? "");
  const earlier = useStoredQuery(["racksOfJob", job?.id], ({ racks }) =>
    racks.ofJob(job?.id ?? ""),
  );
  const title = t("jobs.queue.title");

  if (runId === undefined && !queue.isPending) {
    const message = queue.error?.message ?? t("jobs.queue.emptyBody");
    return (
      <Page title={title} back={{ label: t("common.back"), onPress: navigation.goBack }}>
        <EmptyState
          icon="scale"
          title={t(queue.error ? "efficiency.unreadable" : "jobs.queue.empty")}
          message={message}
        />
      </Page>
    );
  }
  if (queue.isPending || earlier.isPending)
    return (
      <Page title={title}>
        <LoadingState label={t("efficiency.loading")} />
      </Page>
    );
  if (!stored.data) return <NoRunPage title={title} query={stored} />;
  const { id, weighIn } = stored.data;
  const run = withJobKnowledge(stored.data, job, earlier.data ?? []);
  const next = ahead.find((one) => one.id !== id);

  function goOn(): void {
    setPassed([...passed, id]);
    pick(next?.id);
  }

  return (
    <WeighingPage
      key={id}
      run={run}
      partsRecalled={run.weighIn.parts !== weighIn.parts}
      others={waiting.filter((one) => one.id !== id)}
      onNext={next && goOn}
      onPick={pick}
    />
  );
}
