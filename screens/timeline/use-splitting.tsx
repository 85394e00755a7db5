import { type ReactNode, useState } from "react";
import { Footnotes } from "@/components/runs/footnotes";
import {
  AT_EVERY_PAUSE,
  canSplitAt,
  type SplitPart,
  splitPlan,
} from "@/components/timeline/split-draft";
import { splitRows } from "@/components/timeline/split-rows";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { ActionButton, Row, SectionLabel } from "@/design-system";
import type { Pause } from "@/domain/mending/mender";
import type { RunRecord } from "@/domain/runs/run";
import type { TimelineList } from "@/screens/timeline/use-event-list";
import type { Read } from "@/screens/timeline/use-traces";

type Needs = {
  run: RunRecord;
  active: boolean;
  cursor: number;
  onShow(at: number): void;
  onPreview(parts: readonly SplitPart[]): void;
};

type Splitting = {
  /** Where things stand, in a line. */
  status: string;
  cuts: number[];
  list: TimelineList;
  footer: ReactNode;
  read: Read<unknown>;
};

const NO_PAUSES: readonly Pause[] = [];

/** Choosing where to split a run. The pauses are looked for only once it is `active`. */
export function useSplitting({ run, active, cursor, onShow, onPreview }: Needs): Splitting {
  const { t, format } = useWording();
  const [draft, setDraft] = useState(AT_EVERY_PAUSE);
  const found = useStoredQuery(
    ["pauses", run.id, run.startedAt, run.endedAt],
    ({ mender }) => mender.pauses(run.id),
    { enabled: active },
  );
  const pauses = found.data ?? NO_PAUSES;
  const plan = splitPlan(run, pauses, draft);
  const rows = splitRows({ draft, plan, pauses, onChange: setDraft, onShow });
  const count = plan.parts.length;
  const second = cursor - (cursor % 1000);

  function status(): string {
    if (found.isPending) return t("timeline.split.looking");
    if (count > 1) return t("timeline.split.status", { count });
    return t(pauses.length > 0 ? "timeline.split.noneTicked" : "timeline.split.noneFound");
  }

  return {
    status: status(),
    cuts: plan.parts.slice(1).map((part) => part.fromMs),
    read: { value: pauses, error: found.error, retry: found.refetch },
    list: {
      rows,
      heading: <SectionLabel>{t("timeline.split.heading")}</SectionLabel>,
      notes: <Footnotes notes={[t("timeline.split.hint")]} />,
    },
    footer: (
      <Row gap="s" align="stretch">
        <ActionButton
          grow
          variant="outline"
          icon="content-cut"
          label={t("timeline.split.here")}
          accessibilityLabel={t("timeline.split.hereAt", {
            time: format.instant("timeWithSeconds", second),
          })}
          disabled={!canSplitAt(plan, second)}
          onPress={() => setDraft({ ...draft, ticked: { ...draft.ticked, [second]: true } })}
        />
        <ActionButton
          grow
          label={t("timeline.split.preview")}
          busy={found.isPending}
          disabled={count < 2}
          onPress={() => onPreview(plan.parts)}
        />
      </Row>
    ),
  };
}
