import { type ReactNode, useState } from "react";
import { GunComparison } from "@/components/analysis/gun-comparison";
import { SearchSelect } from "@/components/pickers/search-select";
import { useWording } from "@/components/wording";
import { NoSessions } from "@/screens/analysis/no-sessions";
import { OnceRead } from "@/screens/analysis/once-read";
import { useGunReport } from "@/screens/analysis/use-gun-report";
import type { PeriodProps } from "@/screens/analysis/use-period";
import { useJobs } from "@/screens/jobs/use-jobs";
import { useAppNavigation } from "@/screens/routes";

export function ComparePane(props: PeriodProps): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const jobs = useJobs();
  const [chosen, setChosen] = useState("");
  const jobId = jobs.find(chosen)?.id;
  const options = jobs.all.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {options.length > 0 && (
        <SearchSelect
          label={t("analysis.efficiency.withinJob")}
          doneLabel={t("common.done")}
          options={[{ value: "", label: t("analysis.efficiency.allJobs") }, ...options]}
          value={jobId ?? ""}
          onChange={setChosen}
        />
      )}
      <OnceRead query={useGunReport(props.period, jobId)}>
        {(report) =>
          report.guns.length === 0 ? (
            <NoSessions
              {...props}
              message={t(jobId ? "analysis.emptyJob" : "analysis.emptyEnded")}
            />
          ) : (
            <GunComparison
              report={report}
              onOpenRuns={(link) =>
                navigation.navigate("RunList", { ...props.period, jobId, ...link })
              }
              onSetPrices={() => navigation.navigate("Prices")}
            />
          )
        }
      </OnceRead>
    </>
  );
}
