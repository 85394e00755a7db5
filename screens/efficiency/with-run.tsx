import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { EmptyState, LoadingState, Page } from "@/design-system";
import type { RunRecord } from "@/domain/recording/run";
import { useAppNavigation } from "@/screens/routes";

type Props = { runId: number; title: string; children: (run: RunRecord) => ReactNode };

/** Draws its page once the run is read, and until then a page that says why not. */
export function WithRun({ runId, title, children }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const query = useStoredQuery(["run", runId], ({ runs }) => runs.get(runId));
  if (query.data) return children(query.data);

  const retry = { label: t("common.tryAgain"), onPress: () => query.refetch() };
  return (
    <Page title={title} back={{ label: t("common.back"), onPress: navigation.goBack }}>
      {query.isPending && <LoadingState label={t("efficiency.loading")} />}
      {query.isError && (
        <EmptyState
          icon="error"
          title={t("efficiency.unreadable")}
          message={query.error.message}
          actions={[retry]}
        />
      )}
      {query.isSuccess && (
        <EmptyState icon="delete" title={t("efficiency.gone")} message={t("efficiency.goneBody")} />
      )}
    </Page>
  );
}
