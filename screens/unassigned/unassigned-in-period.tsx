import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import type { Span } from "@/core/span";
import { UnassignedLine } from "@/screens/unassigned/unassigned-line";

/** Goes beside a period's totals, which leave this powder out. */
export function UnassignedInPeriod({ period }: { period: Span }): ReactNode {
  const { t } = useWording();
  const { data: powderKg } = useStoredQuery(
    ["unassigned", "powder", period],
    ({ unassigned }) => unassigned.powderKg(period),
    { followSamples: true },
  );
  if (!powderKg) return null;
  return <UnassignedLine span={period} powderKg={powderKg} detail={t("unassigned.usage")} />;
}
