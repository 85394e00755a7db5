import { memo, type ReactNode, useState } from "react";
import { OpenRunRow, RunRow } from "@/components/history/run-row";
import type { RowContext } from "@/components/history/run-row-view";
import { runTitle } from "@/components/runs/run-title-view";
import { useWording } from "@/components/wording";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import type { OpenRun } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";
import { useUsual } from "@/screens/efficiency/use-usual";
import { RunMenu } from "@/screens/history/run-menu";
import { useAppNavigation } from "@/screens/routes";
import { DeletedRow } from "@/screens/runs/deleted-row";

type Props = RowContext & {
  run: RunRecord;
  live?: OpenRun["live"];
  inColumns: boolean;
};

/** It owns its actions, so that scrolling and new pages redraw no row that is already there. */
export const RunEntry = memo(({ run, live, ...shown }: Props): ReactNode => {
  const wording = useWording();
  const navigation = useAppNavigation();
  const [stage, setStage] = useState<"listed" | "menu" | "deleted">("listed");
  const list = () => setStage("listed");
  const usual = useUsual(run, runEfficiency(run).plausible);
  const row = {
    ...shown,
    onOpen: () => navigation.navigate("Run", { runId: run.id }),
    onMenu: () => setStage("menu"),
  };
  const listed = live ? (
    <OpenRunRow live={live} {...row} />
  ) : (
    <RunRow run={run} usual={usual} {...row} />
  );
  return (
    <>
      {stage === "deleted" ? (
        <DeletedRow runId={run.id} title={runTitle(run, wording)} onKept={list} />
      ) : (
        listed
      )}
      {stage === "menu" && (
        <RunMenu run={run} onDelete={() => setStage("deleted")} onClose={list} />
      )}
    </>
  );
});
