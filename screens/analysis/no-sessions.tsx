import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { isWithin } from "@/core/span";
import { EmptyState } from "@/design-system";
import { lastInstantOf } from "@/domain/runs/figures";
import type { PeriodProps } from "@/screens/analysis/use-period";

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
