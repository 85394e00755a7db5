import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Breakdown } from "@/components/analysis/breakdown";
import { gunRows, type RunsLink } from "@/components/analysis/breakdown-view";
import { GunComparison } from "@/components/analysis/gun-comparison";
import { Overview, Trend } from "@/components/analysis/overview";
import { type OpensRuns, RunRows } from "@/components/analysis/run-rows";
import { UsageCharts } from "@/components/analysis/usage-charts";
import { Footnotes } from "@/components/efficiency/footnotes";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { ListRow, TwoPane } from "@/design-system";
import { efficiencyReport } from "@/domain/analysis/efficiency-report";
import { type GunReport, gunReport } from "@/domain/analysis/gun-report";
import type { Period } from "@/domain/analysis/periods";
import { readUsage } from "@/domain/analysis/usage";
import { NoSessions, type PeriodProps, Reading } from "@/screens/analysis/reading";
import { showTab, useAppNavigation } from "@/screens/routes";

const KEEP = { keepPrevious: true };

const useGunReport = (period: Period): UseQueryResult<GunReport> =>
  useStoredQuery(
    ["analysis", "guns", period],
    async ({ analysis }) => gunReport(await analysis.runsWithGuns(period)),
    KEEP,
  );

export function UsagePane(props: PeriodProps): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const query = useStoredQuery(
    ["analysis", "usage", props.period],
    ({ analysis }) => readUsage(analysis, props.period),
    { ...KEEP, followSamples: true },
  );
  return (
    <Reading query={query}>
      {(usage) =>
        usage.total.recorded ? (
          <UsageCharts usage={usage} onSetPrices={() => navigation.navigate("Prices")} />
        ) : (
          <NoSessions {...props} message={t("analysis.emptyBody")} />
        )
      }
    </Reading>
  );
}

function ByGun({ period, onOpenRuns }: OpensRuns & { period: Period }): ReactNode {
  const wording = useWording();
  return (
    <Reading query={useGunReport(period)}>
      {(report) => (
        <>
          <RunRows rows={gunRows(report, wording)} onOpenRuns={onOpenRuns} />
          <Footnotes notes={report.crews.length > 0 ? [wording.t("efficiency.note.shared")] : []} />
        </>
      )}
    </Reading>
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
  const openRuns = (link: RunsLink): void => navigation.navigate("RunList", link);
  const query = useStoredQuery(
    ["analysis", "efficiency", period],
    async ({ analysis }) => efficiencyReport(period, await analysis.runs(period)),
    KEEP,
  );
  return (
    <Reading query={query}>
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
    </Reading>
  );
}

export function ComparePane(props: PeriodProps): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  return (
    <Reading query={useGunReport(props.period)}>
      {(report) =>
        report.guns.length === 0 ? (
          <NoSessions {...props} message={t("analysis.emptyEnded")} />
        ) : (
          <GunComparison
            report={report}
            onOpenRuns={(link) => navigation.navigate("RunList", link)}
            onSetPrices={() => navigation.navigate("Prices")}
          />
        )
      }
    </Reading>
  );
}
