import type { ReactNode } from "react";
import { jobCaption } from "@/components/job-page/job-page-view";
import { SearchList } from "@/components/pickers/search-list";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, Column, EmptyState, ListRow, Page } from "@/design-system";
import type { Job } from "@/domain/jobs/job";
import { useAppNavigation } from "@/screens/routes";

const textOf = ({ name, customer, orderNumber }: Job): string =>
  `${name} ${customer} ${orderNumber}`;

/** The jobs, the one used last first. */
export function JobsScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const jobs = useSignal(useWorkspace().jobs);
  return (
    <Page
      narrow
      title={t("jobPage.jobs")}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
    >
      <ActionButton
        compact
        variant="outline"
        icon="request-quote"
        label={t("quote.ofNewPart")}
        onPress={() => navigation.navigate("Quote")}
      />
      {jobs.length === 0 && (
        <EmptyState
          icon="work-outline"
          title={t("jobPage.noJobs")}
          message={t("jobPage.noJobsBody")}
        />
      )}
      <Column gap="s">
        <SearchList entries={jobs} nameOf={textOf}>
          {(found) =>
            found.map((job) => (
              <ListRow
                key={job.id}
                title={job.name}
                detail={jobCaption(job, wording) || undefined}
                onPress={() => navigation.navigate("Job", { jobId: job.id })}
              />
            ))
          }
        </SearchList>
      </Column>
    </Page>
  );
}
