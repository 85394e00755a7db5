import type { ReactNode } from "react";
import { flaggedMarks } from "@/components/flow/flag-view";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { FieldError, ListRow } from "@/design-system";
import { flaggedSpans } from "@/domain/runs/flagged-spans";
import type { RunRecord } from "@/domain/runs/run";
import { useAppNavigation } from "@/screens/routes";

/** A row for each gun that was flagged, which opens its timeline; nothing for a healthy run. */
export function RunFlags({ run }: { run: RunRecord }): ReactNode {
  const wording = useWording();
  const navigation = useAppNavigation();
  const sessionIds = run.sessions.map((session) => session.id);
  const { data, error } = useStoredQuery(
    ["runMarks", sessionIds],
    ({ runs }) => Promise.all(sessionIds.map((id) => runs.marks(id))),
    { followSamples: run.endedAt === null },
  );
  if (error) return <FieldError message={wording.t("flow.unreadable")} />;
  return run.sessions.flatMap((session, index) =>
    flaggedMarks(session.gun.name, flaggedSpans(session, data?.[index] ?? []), wording).map(
      ({ label, ...mark }) => (
        <ListRow
          key={`${session.id} ${mark.icon}`}
          {...mark}
          title={label}
          onPress={() => navigation.navigate("Timeline", { runId: run.id, sessionId: session.id })}
        />
      ),
    ),
  );
}
