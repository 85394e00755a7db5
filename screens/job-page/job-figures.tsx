import type { ReactNode } from "react";
import { ShowMore } from "@/components/analysis/show-more";
import { colourChangeStats } from "@/components/costs/cost-report-view";
import { CostRow } from "@/components/costs/cost-row";
import { StatPanel } from "@/components/costs/stat-panel";
import { jobPageView, orderRows } from "@/components/job-page/job-page-view";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { readJobReport } from "@/domain/history/job-report";
import { OnceRead } from "@/screens/analysis/once-read";
import { useAppNavigation } from "@/screens/routes";

const FIRST_ORDERS = 3;

export function JobFigures({ jobId }: { jobId: string }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const query = useStoredQuery(["job", jobId], (workspace) => readJobReport(workspace, jobId));
  return (
    <OnceRead query={query}>
      {(report) => {
        if (report.whole.runs === 0) return null;
        const view = jobPageView(report, wording);
        return (
          <>
            <StatPanel testID="job-cost" stats={view.used} />
            {view.made.some(({ value }) => value !== t("format.blank")) && (
              <StatPanel testID="job-parts" stats={view.made} />
            )}
            {report.colourChanges.runs > 0 && (
              <StatPanel
                testID="job-colour-changes"
                label={t("jobPage.colourChangesTitle")}
                stats={colourChangeStats(report.colourChanges, wording)}
              >
                <Footnotes notes={[t("jobPage.changesIncluded")]} />
              </StatPanel>
            )}
            <ShowMore
              items={orderRows(jobId, report, wording)}
              first={FIRST_ORDERS}
              draw={(row) => (
                <CostRow
                  key={row.id}
                  row={row}
                  onPress={() =>
                    navigation.navigate("RunList", { ...row.filter, title: row.label })
                  }
                />
              )}
            />
          </>
        );
      }}
    </OnceRead>
  );
}
