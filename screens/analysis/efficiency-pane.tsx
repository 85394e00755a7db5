import type { ReactNode } from "react";
import { Overview } from "@/components/analysis/overview";
import type { RunsLink } from "@/components/analysis/runs-link";
import { Trend } from "@/components/analysis/trend";
import { useWording } from "@/components/wording";
import { useStoredQuery, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ListRow, TwoPane } from "@/design-system";
import { type EfficiencyReport, readEfficiencyReport } from "@/domain/analysis/efficiency-report";
import type { RunPool } from "@/domain/analysis/pool";
import { Breakdown } from "@/screens/analysis/breakdown";
import { NoSessions } from "@/screens/analysis/no-sessions";
import { OnceRead } from "@/screens/analysis/once-read";
import type { PeriodProps } from "@/screens/analysis/use-period";
import { showTab, useAppNavigation } from "@/screens/routes";

function NeedsWeight({ report }: { report: EfficiencyReport }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { period, needingWeight: count, whole } = report;
  const { fromMs, toMs } = period;
  const review = (): void => showTab(navigation, "History", { needsWeight: true, fromMs, toMs });
  if (count === 0) return null;
  return (
    <ListRow
      hatched
      icon="scale"
      title={t("analysis.efficiency.needWeight", { count })}
      detail={whole.netCost ? t("analysis.efficiency.noCredit") : undefined}
      value={t("analysis.efficiency.review")}
      onPress={review}
    />
  );
}

/** Until the shop has said what it recovers, if only "nothing". */
function NeedsRecovery({ pool }: { pool: RunPool }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { recoveryPct } = useSignal(useWorkspace().prices);
  if (recoveryPct !== null || pool.reclaimedKg !== null || pool.oversprayKg === 0) return null;
  return (
    <ListRow
      icon="recycling"
      title={t("analysis.efficiency.setRecovery")}
      detail={t("analysis.efficiency.setRecoveryWhy")}
      onPress={() => navigation.navigate("Prices")}
    />
  );
}

export function EfficiencyPane(props: PeriodProps): ReactNode {
  const { period } = props;
  const { t } = useWording();
  const navigation = useAppNavigation();
  const openRuns = (link: RunsLink): void => navigation.navigate("RunList", { ...period, ...link });
  const query = useStoredQuery(
    ["analysis", "efficiency", period],
    ({ analysis }) => readEfficiencyReport(analysis, period),
    { keepPrevious: true },
  );
  return (
    <OnceRead query={query}>
      {(report) =>
        report.whole.runs === 0 ? (
          <NoSessions {...props} message={t("analysis.emptyEnded")} />
        ) : (
          <TwoPane
            fill
            share={0.56}
            first={
              <>
                <Overview pool={report.whole} />
                <NeedsRecovery pool={report.whole} />
                <Trend report={report} onOpenRuns={openRuns} />
                <NeedsWeight report={report} />
              </>
            }
            second={<Breakdown period={period} onOpenRuns={openRuns} />}
          />
        )
      }
    </OnceRead>
  );
}
