import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { EmptyState, LoadingState, Page } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import { StorageFaultNotice } from "@/screens/recording/run-notices";
import { useAppNavigation } from "@/screens/routes";

type Props = { title: string; query: UseQueryResult<RunRecord | null> };

/** Stands in for a run that is loading, unreadable, deleted, or stopped and not yet stored. */
export function NoRunPage({ title, query }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const fault = useSignal(useWorkspace().recorder.fault);
  const reading = query.isPending || query.isFetching;

  function reason(): ReactNode {
    if (query.isError) {
      const retry = { label: t("common.tryAgain"), onPress: () => query.refetch() };
      return (
        <EmptyState
          icon="error"
          title={t("efficiency.unreadable")}
          message={query.error.message}
          actions={[retry]}
        />
      );
    }
    if (fault || query.data?.endedAt === null)
      return <LoadingState label={t("runs.summary.storing")} />;
    if (reading) return <LoadingState label={t("efficiency.loading")} />;
    return (
      <EmptyState icon="delete" title={t("efficiency.gone")} message={t("efficiency.goneBody")} />
    );
  }

  return (
    // A spinner has nothing to scroll, and a page that scrolls takes longer to draw.
    <Page
      scroll={fault !== null || !(reading || query.data)}
      title={title}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
    >
      <StorageFaultNotice />
      {reason()}
    </Page>
  );
}
