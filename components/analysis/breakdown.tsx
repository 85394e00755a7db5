import { type ReactNode, useState } from "react";
import {
  breakdownRows,
  DIMENSIONS,
  type Dimension,
  type RunsLink,
  subjectName,
} from "@/components/analysis/breakdown-view";
import { type OpensRuns, PoolRows } from "@/components/analysis/pool-rows";
import { WhereToSave } from "@/components/analysis/where-to-save";
import { useWording } from "@/components/wording";
import { ListRow, Panel, Segments, SelectField } from "@/design-system";
import type { EfficiencyReport, RecipeBreakdown } from "@/domain/analysis/efficiency-report";
import { byName } from "@/domain/catalogue/name-order";

const ALL_JOBS = "all";

type Props = OpensRuns & {
  report: EfficiencyReport;
  /** Drawn, and so read, only when the breakdown is by gun. */
  byGun: ReactNode;
};

function ByRecipe({ recipes, onOpenRuns }: OpensRuns & { recipes: RecipeBreakdown }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const runIds = recipes.leftOut;
  return (
    <>
      <PoolRows rows={breakdownRows(recipes.rows, "recipe", wording)} onOpenRuns={onOpenRuns} />
      {runIds.length > 0 && (
        <ListRow
          icon="call-split"
          title={t("analysis.efficiency.leftOut", { count: runIds.length })}
          detail={t("analysis.efficiency.leftOutWhy")}
          onPress={() => onOpenRuns({ title: t("analysis.efficiency.leftOutTitle"), runIds })}
        />
      )}
    </>
  );
}

export function Breakdown({ report, byGun, onOpenRuns }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [dimension, setDimension] = useState<Dimension>("recipe");
  const [jobKey, setJobKey] = useState(ALL_JOBS);
  const choosesJob = dimension === "recipe" && report.jobs.length > 1;
  const job = choosesJob ? report.jobs.find(({ subject }) => subject.key === jobKey) : undefined;
  const jobs = report.jobs
    .map(({ subject }) => ({ value: subject.key, name: subjectName(subject, "job", wording) }))
    .sort(byName)
    .map(({ value, name }) => ({ value, label: name }));

  function openWithinJob({ title, runIds }: RunsLink): void {
    const within = job && subjectName(job.subject, "job", wording);
    onOpenRuns({
      title: within ? t("analysis.efficiency.inJob", { name: title, job: within }) : title,
      runIds,
    });
  }

  return (
    <Panel grow>
      <Segments
        label={t("analysis.efficiency.breakdown")}
        options={DIMENSIONS.map((value) => ({
          value,
          label: t(`analysis.efficiency.dimensions.${value}`),
        }))}
        value={dimension}
        onChange={setDimension}
      />
      {choosesJob && (
        <SelectField
          label={t("analysis.efficiency.withinJob")}
          doneLabel={t("common.done")}
          options={[{ value: ALL_JOBS, label: t("analysis.efficiency.allJobs") }, ...jobs]}
          value={job ? jobKey : ALL_JOBS}
          onChange={setJobKey}
        />
      )}
      {dimension === "recipe" && (
        <ByRecipe recipes={(job ?? report).recipes} onOpenRuns={openWithinJob} />
      )}
      {(dimension === "job" || dimension === "powder") && (
        <PoolRows
          key={dimension}
          rows={breakdownRows(report[`${dimension}s`], dimension, wording)}
          onOpenRuns={onOpenRuns}
        />
      )}
      {dimension === "gun" && byGun}
      <WhereToSave jobs={job ? [job] : report.jobs} onOpenRuns={onOpenRuns} />
    </Panel>
  );
}
