import type { ReactNode } from "react";
import type { OpensRuns } from "@/components/analysis/runs-link";
import { otherSavings } from "@/components/analysis/savings-view";
import { SettingsRows } from "@/components/analysis/settings-rows";
import { ShowMore } from "@/components/analysis/show-more";
import { WhereToSave } from "@/components/analysis/where-to-save";
import { SearchSelect } from "@/components/pickers/search-select";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { ListRow, SectionLabel } from "@/design-system";
import type { JobOutlook } from "@/domain/analysis/comparison";
import type { Period } from "@/domain/analysis/periods";
import { OnceRead } from "@/screens/analysis/once-read";

// The t distribution is hundreds of modules, so the launch does not wait for it.
export const loadComparison = () => import("@/domain/analysis/comparison");

type Props = OpensRuns & { period: Period; jobId: string | null; onChooseJob(id: string): void };

function JobComparison({ period, job, onOpenRuns }: Props & Pick<JobOutlook, "job">): ReactNode {
  const query = useStoredQuery(
    ["analysis", "comparison", period, job],
    async (workspace) => (await loadComparison()).readComparison(workspace, period, job),
    { keepPrevious: true },
  );
  return (
    <OnceRead query={query}>
      {(comparison) => (
        <>
          <WhereToSave comparison={comparison} />
          <SettingsRows comparison={comparison} onOpenRuns={onOpenRuns} />
        </>
      )}
    </OnceRead>
  );
}

function Jobs({ outlooks, ...props }: Props & { outlooks: readonly JobOutlook[] }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const options = outlooks.map(({ job }) => ({
    value: job?.id ?? "",
    label: job?.name ?? t("analysis.efficiency.none.job"),
  }));
  const place = Math.max(
    0,
    options.findIndex(({ value }) => value === props.jobId),
  );
  const [shown, option] = [outlooks[place], options[place]];
  if (!shown || !option) return <WhereToSave comparison={null} />;
  const others = otherSavings(outlooks, shown, wording);
  return (
    <>
      {options.length > 1 ? (
        <SearchSelect
          label={t("analysis.efficiency.withinJob")}
          doneLabel={t("common.done")}
          options={options}
          value={option.value}
          onChange={props.onChooseJob}
        />
      ) : (
        shown.job && (
          <SectionLabel>{t("analysis.settings.job", { job: option.label })}</SectionLabel>
        )
      )}
      <JobComparison {...props} job={shown.job} />
      {others.length > 0 && <SectionLabel>{t("analysis.save.others")}</SectionLabel>}
      <ShowMore
        items={others}
        first={3}
        draw={({ id, name, value }) => (
          <ListRow
            key={id}
            icon="savings"
            tone="efficiency"
            title={name}
            detail={value}
            onPress={() => props.onChooseJob(id)}
          />
        )}
      />
    </>
  );
}

/** One job at a time, at first the one with the most to save. Only that job's detail is read. */
export function BySettings(props: Props): ReactNode {
  const query = useStoredQuery(
    ["analysis", "outlooks", props.period],
    async ({ analysis }) => (await loadComparison()).readOutlooks(analysis, props.period),
    { keepPrevious: true },
  );
  return <OnceRead query={query}>{(outlooks) => <Jobs {...props} outlooks={outlooks} />}</OnceRead>;
}
