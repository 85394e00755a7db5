import { type ReactNode, useState } from "react";
import { ShowMore } from "@/components/analysis/show-more";
import {
  type CostRowView,
  colourChangeStats,
  reportRowView,
  usedStats,
} from "@/components/costs/cost-report-view";
import { CostRow } from "@/components/costs/cost-row";
import { StatPanel } from "@/components/costs/stat-panel";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { useStoredQuery, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { Column, Segments, TwoPane } from "@/design-system";
import { type CostReport, readCostReport } from "@/domain/history/cost-report";
import { COST_DIMENSIONS, type CostDimension } from "@/domain/ports/run-history";
import { NoSessions } from "@/screens/analysis/no-sessions";
import { OnceRead } from "@/screens/analysis/once-read";
import type { PeriodProps } from "@/screens/analysis/use-period";
import { useAppNavigation } from "@/screens/routes";

const FIRST_ROWS = 12;

/** What the runs that ended in a period cost, and for whom. */
export function CostsPane(props: PeriodProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const listed = {
    powder: useSignal(workspace.powders),
    booth: useSignal(workspace.groups),
    job: [],
    customer: [],
  };
  const [by, setBy] = useState<CostDimension>("job");
  const { fromMs, toMs } = props.period;
  const query = useStoredQuery(
    ["analysis", "costs", fromMs, toMs, by],
    ({ history }) => readCostReport(history, { fromMs, toMs }, by),
    { keepPrevious: true },
  );

  function opener({ filter, label }: CostRowView): (() => void) | undefined {
    const jobId = filter?.jobId;
    if (jobId) return () => navigation.navigate("Job", { jobId });
    return filter ? () => navigation.navigate("RunList", { ...filter, title: label }) : undefined;
  }

  const changesTitle = t("jobPage.colourChangesTitle");
  const draw = (report: CostReport): ReactNode => (
    <TwoPane
      share={0.4}
      first={
        <>
          <StatPanel
            testID="period-cost"
            label={t("analysis.runs", { count: report.whole.runs })}
            stats={usedStats(report.whole, wording)}
          >
            <Footnotes notes={[t("jobPage.costs.ended")]} />
          </StatPanel>
          {report.colourChanges.runs > 0 && (
            <StatPanel
              testID="colour-changes"
              label={changesTitle}
              stats={colourChangeStats(report.colourChanges, wording)}
              onPress={() =>
                navigation.navigate("RunList", {
                  fromMs,
                  toMs,
                  colourChange: true,
                  title: changesTitle,
                })
              }
            />
          )}
        </>
      }
      second={
        <Column gap="s" testID="cost-rows">
          <Segments
            label={t("jobPage.costs.by")}
            options={COST_DIMENSIONS.map((value) => ({
              value,
              label: t(`jobPage.costs.${value}`),
            }))}
            value={by}
            onChange={setBy}
          />
          <ShowMore
            key={report.by}
            items={report.rows}
            first={FIRST_ROWS}
            draw={(one) => {
              const row = reportRowView(one, report, listed[report.by], wording);
              return <CostRow key={row.id ?? ""} row={row} onPress={opener(row)} />;
            }}
          />
        </Column>
      }
    />
  );
  return (
    <OnceRead query={query}>
      {(report) =>
        report.whole.runs > 0 ? (
          draw(report)
        ) : (
          <NoSessions {...props} message={t("analysis.emptyEnded")} />
        )
      }
    </OnceRead>
  );
}
