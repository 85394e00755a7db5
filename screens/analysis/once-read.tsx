import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { causeOf } from "@/core/errors";
import { EmptyState, LoadingState, useAfterPaint } from "@/design-system";

type Props<Result> = { query: UseQueryResult<Result>; children(result: Result): ReactNode };

/** A query's result, or why there is none yet. */
export function OnceRead<Result>({ query, children }: Props<Result>): ReactNode {
  const { t } = useWording();
  // A result that is at hand would otherwise be drawn before the tap is answered.
  if (!useAfterPaint(true, false)) return null;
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
  if (query.data === undefined) return <LoadingState label={t("analysis.loading")} />;
  return children(query.data);
}
