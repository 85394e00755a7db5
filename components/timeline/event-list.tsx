import { type ReactNode, useMemo } from "react";
import { eventsView } from "@/components/timeline/events-view";
import type { SessionStory } from "@/components/timeline/story";
import type { TimelinePosition } from "@/components/timeline/use-timeline-position";
import { useWording } from "@/components/wording";
import { AppText, Column, ListRow, SectionLabel } from "@/design-system";

type Props = { story: SessionStory; position: TimelinePosition };

/** The markers of the shown part in words. A tap puts the cursor on one. */
export function EventList({ story, position }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { from, to } = position.shown;
  const { rows, unlisted } = useMemo(
    () => eventsView(story, { from, to }, wording),
    [story, from, to, wording],
  );
  return (
    <Column gap="s">
      <SectionLabel>{t("timeline.events")}</SectionLabel>
      {rows.map(({ key, at, time, detail, ...row }) => (
        <ListRow
          key={key}
          {...row}
          trailing={
            <AppText variant="mono" tone="muted">
              {time}
            </AppText>
          }
          onPress={() => position.point(at)}
        >
          {detail ? (
            <AppText variant="mono" tone="muted">
              {detail}
            </AppText>
          ) : null}
        </ListRow>
      ))}
      {(rows.length === 0 || unlisted > 0) && (
        <AppText variant="caption" tone="muted">
          {unlisted > 0 ? t("timeline.moreEvents", { count: unlisted }) : t("timeline.noEvents")}
        </AppText>
      )}
    </Column>
  );
}
