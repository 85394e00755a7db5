import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { OpenRunRow, RunRow } from "@/components/history/run-row";
import { deleteQuestion } from "@/components/history/run-row-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { Column, SectionLabel, SPACE, useToaster } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";
import { useDeletion } from "@/screens/hooks/use-deletion";
import { useAppNavigation } from "@/screens/routes";

type Props = { run: RunRecord; live?: OpenRun["live"]; heading: string | null; inColumns: boolean };

/** It owns its actions, so that scrolling and new pages redraw no row that is already there. */
export const RunEntry = memo(({ run, live, heading, inColumns }: Props): ReactNode => {
  const wording = useWording();
  const navigation = useAppNavigation();
  const { runs } = useWorkspace();
  const { askAndDelete } = useDeletion();
  const toast = useToaster();
  const row = {
    inColumns,
    onOpen: () => navigation.navigate("Run", { runId: run.id }),
    async onDelete(): Promise<void> {
      const deleted = await askAndDelete(deleteQuestion(run, wording), () =>
        runs.deleteRun(run.id),
      );
      if (deleted) toast(wording.t("history.remove.done"));
    },
  };
  return (
    <>
      {heading && (
        <Column style={styles.heading}>
          <SectionLabel>{heading}</SectionLabel>
        </Column>
      )}
      {live ? <OpenRunRow live={live} {...row} /> : <RunRow run={run} {...row} />}
    </>
  );
});

const styles = StyleSheet.create({ heading: { paddingBottom: SPACE.s } });
