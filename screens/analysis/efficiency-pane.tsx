import type { ReactNode } from "react";
import { Breakdown } from "@/components/analysis/breakdown";
import { gunRows, type RunsLink } from "@/components/analysis/breakdown-view";
import { Overview } from "@/components/analysis/overview";
import { type OpensRuns, PoolRows } from "@/components/analysis/pool-rows";
import { Trend } from "@/components/analysis/trend";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { ListRow, TwoPane } from "@/design-system";
import { readEfficiencyReport } from "@/domain/analysis/efficiency-report";
import type { Period } from "@/domain/analysis/periods";
import { NoSessions } from "@/screens/analysis/no-sessions";
import { OnceRead } from "@/screens/analysis/once-read";
import { useGunReport } from "@/screens/analysis/use-gun-report";
import type { PeriodProps } from "@/screens/analysis/use-period";
import { showTab, useAppNavigation } from "@/screens/routes";

function ByGun({ period, onOpenRuns }: OpensRuns & { period: Period }): ReactNode {
  const wording = useWording();
  return (
    <OnceRead query={useGunReport(period)}>
      {(report) => (
        <>
          <PoolRows rows={gunRows(report, wording)} onOpenRuns={onOpenRuns} />
          <Footnotes notes={report.crews.length > 0 ? [wording.t("efficiency.note.shared")] : []} />
        </>
      )}
    </OnceRead>
  );
}

function NeedsWeight({ period, count }: { period: Period; count: number }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { fromMs, toMs } = period;
  const review = (): void => showTab(navigation, "History", { needsWeight: true, fromMs, toMs });
  if (count === 0) return null;
  return (
    <ListRow
      hatched
      icon="scale"
      title={t("analysis.efficiency.needWeight", { count })}
      value={t("analysis.efficiency.review")}
      onPress={review}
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
        report.whole.runIds.length === 0 ? (
          <NoSessions {...props} message={t("analysis.emptyEnded")} />
        ) : (
          <TwoPane
            fill
            share={0.56}
            first={
              <>
                <Overview pool={report.whole} />
                <NeedsWeight period={report.period} count={report.needingWeight} />
                <Trend report={report} />
              </>
            }
            second={
              <Breakdown
                report={report}
                byGun={<ByGun period={period} onOpenRuns={openRuns} />}
                onOpenRuns={openRuns}
              />
            }
          />
        )
      }
    </OnceRead>
  );
}
