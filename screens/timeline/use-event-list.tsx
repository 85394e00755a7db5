import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { Footnotes } from "@/components/runs/footnotes";
import { EventRow } from "@/components/timeline/event-row";
import { isGap } from "@/components/timeline/events-view";
import { runEvents } from "@/components/timeline/run-events";
import type { SessionStory } from "@/components/timeline/story";
import { meets } from "@/components/timeline/viewport";
import { useWording } from "@/components/wording";
import type { Span } from "@/core/span";
import { Chip, Row, SectionLabel } from "@/design-system";

/** What `TimelineLayout` lists. */
export type TimelineList = { heading: ReactNode; rows: ReactElement[]; notes: ReactElement };

/** In a longer list, a gap could be overlooked. */
const SHORT_LIST = 8;

/** Every event of these guns in the shown part. */
export function useEventList(
  stories: readonly SessionStory[],
  shown: Span,
  onShow: (at: number) => void,
): TimelineList {
  const { t } = useWording();
  const [onlyGaps, setOnlyGaps] = useState(false);
  const events = runEvents(stories);
  const gunCount = stories.length;
  const { rows, gaps, mixed } = useMemo(() => {
    const inView = events.filter((event) => meets(event, shown));
    const gaps = inView.filter(isGap);
    const mixed = gaps.length > 0 && inView.length > Math.max(gaps.length, SHORT_LIST);
    const rows = (mixed && onlyGaps ? gaps : inView).map((event) => (
      <EventRow key={event.key} event={event} gunCount={gunCount} onShow={onShow} />
    ));
    return { rows, gaps: gaps.length, mixed };
  }, [events, shown, onlyGaps, gunCount, onShow]);
  return {
    rows,
    heading: (
      <Row wrap gap="s" justify="space-between">
        <SectionLabel>{t("timeline.events")}</SectionLabel>
        {mixed && (
          <Chip
            label={t("timeline.onlyGaps", { count: gaps })}
            selected={onlyGaps}
            onPress={() => setOnlyGaps(!onlyGaps)}
          />
        )}
      </Row>
    ),
    notes: (
      <Footnotes
        notes={[...(rows.length > 0 ? [] : [t("timeline.noEvents")]), t("timeline.hint")]}
      />
    ),
  };
}
