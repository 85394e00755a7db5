import type { ReactNode } from "react";
import { UsageCharts } from "@/components/analysis/usage-charts";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { readUsage } from "@/domain/analysis/usage";
import { NoSessions } from "@/screens/analysis/no-sessions";
import { OnceRead } from "@/screens/analysis/once-read";
import type { PeriodProps } from "@/screens/analysis/use-period";
import { useAppNavigation } from "@/screens/routes";
import { UnassignedInPeriod } from "@/screens/unassigned/unassigned-in-period";

export function UsagePane(props: PeriodProps): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const query = useStoredQuery(
    ["analysis", "usage", props.period],
    ({ analysis }) => readUsage(analysis, props.period),
    { keepPrevious: true, followSamples: true },
  );
  return (
    <>
      <UnassignedInPeriod period={props.period} />
      <OnceRead query={query}>
        {(usage) =>
          usage.total.recorded ? (
            <UsageCharts
              usage={usage}
              onOpenRuns={(link) => navigation.navigate("RunList", link)}
              onSetPrices={() => navigation.navigate("Prices")}
            />
          ) : (
            <NoSessions {...props} message={t("analysis.emptyBody")} />
          )
        }
      </OnceRead>
    </>
  );
}
