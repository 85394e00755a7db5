import type { ReactNode } from "react";
import { differencesOf, standingView } from "@/components/efficiency/standing-view";
import { flaggedMarks } from "@/components/flow/flag-view";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { AppText, Column, Icon, Panel, Row } from "@/design-system";
import type { Usual } from "@/domain/analysis/usual";
import { flaggedSpans } from "@/domain/runs/flagged-spans";
import type { RunRecord } from "@/domain/runs/run";
import { useUsual } from "@/screens/efficiency/use-usual";

function WhatDiffered({ run, usual }: { run: RunRecord; usual: Usual }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const sessionIds = run.sessions.map((session) => session.id);
  const { data } = useStoredQuery(["differed", sessionIds, usual], async ({ runs }) => ({
    halfway: await runs.get(usual.halfwayId),
    example: await runs.get(usual.exampleId),
    marks: await runs.marksOfEach(sessionIds),
  }));
  if (!data?.example || !data.halfway) return null;
  const { example, halfway } = data;
  const differences = [
    ...run.sessions.flatMap((session, index) =>
      flaggedMarks(session.gun.name, flaggedSpans(session, data.marks[index] ?? []), wording),
    ),
    ...differencesOf(run, usual, { example, halfway }, wording),
  ];
  if (differences.length === 0) return <AppText>{t("efficiency.differed.nothing")}</AppText>;
  return (
    <Panel gap="s" label={t("efficiency.differed.title")}>
      {differences.map(({ icon, label }) => (
        <Row key={label} gap="s">
          <Icon name={icon} size={18} tone="muted" />
          <AppText grow>{label}</AppText>
        </Row>
      ))}
    </Panel>
  );
}

/** A rack against its job's usual first pass. Pass the typed weigh-in for it to follow the typing. */
export function RackStanding({ run }: { run: RunRecord }): ReactNode {
  const usual = useUsual(run);
  const view = standingView(run, usual, useWording());
  if (!view || !usual) return null;
  return (
    <Panel testID="rack-standing">
      <Row>
        <Icon name={view.icon} tone={view.tone} />
        <Column grow gap="none">
          <AppText variant="strong" tone={view.tone}>
            {view.text}
          </AppText>
          <AppText variant="mono" tone="muted">
            {view.basis}
          </AppText>
        </Column>
      </Row>
      {view.standing !== "usual" && <WhatDiffered run={run} usual={usual} />}
    </Panel>
  );
}
