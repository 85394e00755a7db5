import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useDeferredValue } from "react";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { causeOf } from "@/core/errors";
import { EmptyState, LoadingState } from "@/design-system";
import { isWithin, type Period } from "@/domain/analysis/periods";
import { lastInstantOf } from "@/domain/recording/figures";

export type PeriodProps = { period: Period; onGoTo(instant: number): void };

type Props<Result> = { query: UseQueryResult<Result>; children(result: Result): ReactNode };

/** A query's result, or why there is none yet. */
export function Reading<Result>({ query, children }: Props<Result>): ReactNode {
  const { t } = useWording();
  // A result arrives as an urgent update, which React would otherwise draw in one piece.
  const content = useDeferredValue(
    query.data === undefined ? (
      <LoadingState label={t("analysis.loading")} />
    ) : (
      children(query.data)
    ),
  );
  if (query.isError) {
    return (
      <EmptyState
        icon="error-outline"
        title={t("analysis.unreadable")}
        message={causeOf(query.error)}
        actions={[{ label: t("common.tryAgain"), onPress: () => void query.refetch() }]}
      />
    );
  }
  return content;
}

export function NoSessions({
  period,
  onGoTo,
  message,
}: PeriodProps & { message: string }): ReactNode {
  const { t } = useWording();
  const latest = useStoredQuery(["analysis", "latest"], ({ runs }) => runs.latest()).data;
  const at = latest && lastInstantOf(latest);
  const elsewhere = typeof at === "number" && !isWithin(period, at);
  return (
    <EmptyState
      icon="insights"
      title={t("analysis.empty")}
      message={message}
      actions={elsewhere ? [{ label: t("analysis.showLatest"), onPress: () => onGoTo(at) }] : []}
    />
  );
}
