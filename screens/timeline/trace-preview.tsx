import type { ReactNode } from "react";
import { View } from "react-native";
import { eventCounts } from "@/components/timeline/events-view";
import { PlainTrace } from "@/components/timeline/plain-trace";
import { runEvents } from "@/components/timeline/run-events";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { AppText, Banner, Icon, Panel, Row, useWindowClass } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import type { OpenTimeline } from "@/screens/routes";
import { useRunTrace, useTimelineAhead } from "@/screens/timeline/use-traces";

/** The powder flow of the run's guns together. It leads to the timeline. */
export function TracePreview({ run, onOpen }: { run: RunRecord; onOpen: OpenTimeline }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { whole, stories, lanes, kept, reads } = useRunTrace(run);
  useTimelineAhead(run);
  const events = runEvents(stories);
  const height = useWindowClass() === "phone" ? 60 : 110;
  const failed = reads.some((read) => read.error);
  const count = run.sessions.length;
  if (!stories.some((story) => story.sampled)) return null;
  if (kept === "none") return <Banner hatched icon="auto-delete" title={t("timeline.gone")} />;
  return (
    <Panel gap="xs" accessibilityLabel={t("timeline.openPreview")} onPress={() => onOpen()}>
      <Row gap="xs">
        <AppText grow variant="label">
          {dotted(t("timeline.preview"), count > 1 && t("runs.guns", { count }))}
        </AppText>
        <Icon name="chevron-right" tone="muted" size={20} />
      </Row>
      <View style={{ height }}>
        <PlainTrace whole={whole} lanes={lanes} />
      </View>
      <Row gap="s" justify="space-between">
        <AppText variant="mono" tone="muted">
          {format.instant("time", whole.fromMs)}
        </AppText>
        <AppText grow variant="mono" align="center" tone={failed ? "loss" : "muted"}>
          {failed ? t("timeline.unreadable") : eventCounts(events, wording)}
        </AppText>
        <AppText variant="mono" tone="muted">
          {format.instant("time", whole.toMs)}
        </AppText>
      </Row>
    </Panel>
  );
}
