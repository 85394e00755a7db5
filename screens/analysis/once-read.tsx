import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useDeferredValue } from "react";
import { useWording } from "@/components/wording";
import { causeOf } from "@/core/errors";
import { EmptyState, LoadingState } from "@/design-system";

type Props<Result> = { query: UseQueryResult<Result>; children(result: Result): ReactNode };

/** A query's result, or why there is none yet. */
export function OnceRead<Result>({ query, children }: Props<Result>): ReactNode {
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
