import type { ReactNode } from "react";
import { SearchSelect } from "@/components/pickers/search-select";
import { useWording } from "@/components/wording";
import type { Choice } from "@/design-system";

/** No job's id is a space. */
const ALL = " ";

type Props = {
  jobs: readonly Choice<string>[];
  jobId: string | null;
  onChange(jobId: string | null): void;
};

/** A shop that names no job does not see it. */
export function JobSelect({ jobs, jobId, onChange }: Props): ReactNode {
  const { t } = useWording();
  if (jobs.length === 0) return null;
  return (
    <SearchSelect
      label={t("history.filter.job")}
      options={[{ value: ALL, label: t("history.filter.allJobs") }, ...jobs]}
      value={jobId ?? ALL}
      placeholder={t("history.filter.unknown")}
      doneLabel={t("common.done")}
      onChange={(id) => onChange(id === ALL ? null : id)}
    />
  );
}
