import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { ListRow } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import { useShareRecord } from "@/screens/record/use-share-record";
import { useAppNavigation } from "@/screens/routes";

type Props = {
  run: RunRecord;
  /** Each of these starts from the stored run. It resolves to whether the typing was saved. */
  saveFirst(): Promise<boolean>;
};

/** From a run's summary to its job, its quote and its process record. */
export function RunLinks({ run, saveFirst }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { busy, share } = useShareRecord();
  const jobId = run.job?.id;
  const onceSaved = (go: () => void) => async (): Promise<void> => {
    if (await saveFirst()) go();
  };
  return (
    <>
      {jobId && (
        <ListRow
          icon="work-outline"
          title={t("jobPage.open")}
          onPress={onceSaved(() => navigation.navigate("Job", { jobId }, { pop: true }))}
        />
      )}
      {!run.colourChange && (
        <>
          <ListRow
            icon="request-quote"
            title={t(jobId ? "quote.ofJob" : "quote.ofRun")}
            onPress={onceSaved(() =>
              navigation.navigate("Quote", jobId ? { jobId } : { runId: run.id }),
            )}
          />
          <ListRow
            icon="picture-as-pdf"
            title={t("record.title")}
            detail={t(busy ? "record.making" : "record.about")}
            onPress={onceSaved(() => share({ runId: run.id }))}
          />
        </>
      )}
    </>
  );
}
