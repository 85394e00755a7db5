import type { ReactNode } from "react";
import { SessionRow } from "@/components/summary/session-row";
import { sessionRows } from "@/components/summary/session-row-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { Column, RowsAfterPaint, SectionLabel } from "@/design-system";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";
import type { OpenTimeline } from "@/screens/routes";

type Props = { run: RunRecord; silent?: readonly string[]; onOpen: OpenTimeline };

/** A row for each gun of the run. What is changed here is stored at once. */
export function RunGuns({ run, silent, onOpen }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { runs } = useWorkspace();
  const { askAndDelete } = useDeletion();
  const { attempt } = useAttempt();
  // Deleting the only session is deleting the run, which has its own button.
  const deletable = run.endedAt !== null && run.sessions.length > 1;

  const remove = ({ id, gun }: SessionRecord): Promise<boolean> =>
    askAndDelete(
      {
        title: t("runs.remove.sessionTitle", { gun: gun.name }),
        message: t("runs.remove.sessionBody"),
      },
      () => runs.deleteSession(run.id, id),
    );

  return (
    <Column gap="s">
      <SectionLabel>
        {t(run.sessions.length > 1 ? "runs.gun.heading" : "timeline.gun")}
      </SectionLabel>
      <RowsAfterPaint>
        {sessionRows(run, wording, silent).map((row) => {
          const { id: sessionId, gun } = row.session;
          return (
            <SessionRow
              key={sessionId}
              row={row}
              onOpen={() => onOpen({ sessionId })}
              onDidNotSpray={(said) =>
                attempt(() => runs.edit(run.id, { didNotSpray: { [gun.id]: said } }))
              }
              onDelete={deletable ? () => remove(row.session) : undefined}
            />
          );
        })}
      </RowsAfterPaint>
    </Column>
  );
}
