import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { jobCaption } from "@/components/job-page/job-page-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  AppText,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  Page,
  Row,
  SPACE,
  useWindowClass,
} from "@/design-system";
import { RunPages } from "@/screens/history/run-pages";
import { useRunPages } from "@/screens/history/use-run-pages";
import { JobFigures } from "@/screens/job-page/job-figures";
import { JobSheet } from "@/screens/jobs/job-sheet";
import { JobRecordSheet } from "@/screens/record/job-record-sheet";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

const PANEL_WIDTH = 440;

export function JobScreen({ route }: ScreenProps<"Job">): ReactNode {
  const { jobId } = route.params;
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const wide = useWindowClass() === "wide";
  const job = useSignal(workspace.jobs).find(({ id }) => id === jobId);
  const { query, openRuns } = useRunPages({ jobId });
  const [sheet, setSheet] = useState<"record" | "form" | null>(null);
  const back = { label: t("common.back"), onPress: navigation.goBack };
  if (!job) {
    return (
      <Page title={t("history.filter.job")} back={back}>
        <EmptyState icon="delete" title={t("jobPage.gone")} />
      </Page>
    );
  }

  const caption = jobCaption(job, wording);
  const figures = (
    <Column gap="s" style={styles.figures}>
      {caption !== "" && (
        <AppText variant="mono" tone="muted">
          {caption}
        </AppText>
      )}
      <JobFigures jobId={jobId} />
      <ListRow
        icon="request-quote"
        title={t("quote.ofJob")}
        onPress={() => navigation.navigate("Quote", { jobId })}
      />
      <ListRow icon="picture-as-pdf" title={t("record.title")} onPress={() => setSheet("record")} />
    </Column>
  );
  return (
    <Page
      scroll={false}
      title={job.name}
      back={back}
      actions={
        <IconButton icon="edit" label={t("jobPage.edit")} onPress={() => setSheet("form")} />
      }
    >
      <Row grow gap="l" align="stretch">
        {wide && <ScrollView style={styles.side}>{figures}</ScrollView>}
        <Column grow>
          <RunPages
            inJob
            query={query}
            openRuns={openRuns}
            header={wide ? null : figures}
            empty={<EmptyState icon="history" title={t("jobPage.noRuns")} />}
            besideWidth={wide ? PANEL_WIDTH + SPACE.l : 0}
          />
        </Column>
      </Row>
      {sheet === "record" && <JobRecordSheet jobId={jobId} onClose={() => setSheet(null)} />}
      {sheet === "form" && (
        <JobSheet
          job={job}
          onChanged={(saved) => saved || navigation.goBack()}
          onClose={() => setSheet(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 0, flexShrink: 0, width: PANEL_WIDTH },
  figures: { paddingBottom: SPACE.l },
});
