import type { ReactNode } from "react";
import { flaggedMarks } from "@/components/flow/flag-view";
import { useWording } from "@/components/wording";
import { FieldError, ListRow } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import type { OpenTimeline } from "@/screens/routes";
import { useStories } from "@/screens/timeline/use-traces";

/** A row for each gun that was flagged, which opens its timeline; nothing for a healthy run. */
export function RunFlags({ run, onOpen }: { run: RunRecord; onOpen: OpenTimeline }): ReactNode {
  const wording = useWording();
  const { value: stories, error } = useStories(run);
  if (error) return <FieldError message={wording.t("flow.unreadable")} />;
  return stories.flatMap(({ session, flagged }) =>
    flaggedMarks(session.gun.name, flagged, wording).map(({ label, ...mark }) => (
      <ListRow
        key={`${session.id} ${mark.icon}`}
        {...mark}
        title={label}
        onPress={() => onOpen({ sessionId: session.id })}
      />
    )),
  );
}
