import { type ReactNode, useState } from "react";
import { jobDetailsText, suggestedJobs } from "@/components/jobs/job-view";
import type { RackDraft } from "@/components/racks/use-rack-draft";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { Chip, ListRow, Row, TextField } from "@/design-system";
import { type JobDetails, jobCalled } from "@/domain/jobs/job";
import { JobSheet } from "@/screens/jobs/job-sheet";
import { useJobs } from "@/screens/jobs/use-jobs";

/** Typing searches the jobs, and a name that none has makes one. */
export function JobField({ draft }: { draft: RackDraft }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const jobs = useJobs();
  const [edited, setEdited] = useState<JobDetails | null>(null);
  const field = draft.job.field("job");
  const known = jobs.named(draft.plan.job);
  const job = jobCalled(jobs, draft.plan.job);
  const suggestions = suggestedJobs(jobs.all, field.value, known);

  function pick(name: string, powderId?: string | null): void {
    draft.job.fill("job", name);
    draft.choose({ powderId });
  }

  function follow(saved: JobDetails | null): void {
    const newPowder = saved && saved.powderId !== edited?.powderId;
    pick(saved?.name ?? "", newPowder ? saved.powderId : draft.plan.powderId);
  }

  return (
    <>
      <TextField
        label={t("runs.plan.job")}
        placeholder={t("runs.plan.jobPlaceholder")}
        {...field}
      />
      {suggestions.length > 0 && (
        <Row wrap gap="s">
          {suggestions.map(({ id, name, customer }) => (
            <Chip
              key={id}
              icon="history"
              label={dotted(name, customer)}
              accessibilityLabel={t("runs.plan.useJob", { job: dotted(name, customer) })}
              onPress={() => pick(name)}
            />
          ))}
        </Row>
      )}
      {job && (
        <ListRow
          icon={known ? "work-outline" : "add"}
          title={t(known ? "jobs.form.title" : "jobs.field.isNew")}
          detail={jobDetailsText(job, wording) || t("jobs.field.details")}
          onPress={() => setEdited(known ?? { ...job, powderId: draft.plan.powderId })}
        />
      )}
      {edited && <JobSheet job={edited} onChanged={follow} onClose={() => setEdited(null)} />}
    </>
  );
}
