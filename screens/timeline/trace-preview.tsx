import type { ReactNode } from "react";
import { View } from "react-native";
import { eventCounts } from "@/components/timeline/events-view";
import { PlainTrace } from "@/components/timeline/plain-trace";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { AppText, Icon, Panel, Row, useWindowClass } from "@/design-system";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { useAppNavigation } from "@/screens/routes";
import { useBands, useSessionStory } from "@/screens/timeline/use-session-trace";

/** The powder flow of the run's first gun that sprayed. It opens the timeline. */
export function TracePreview({ run }: { run: RunRecord }): ReactNode {
  const session =
    run.sessions.find(({ tally }) => tally.powder > 0) ??
    run.sessions.find(({ samples }) => samples > 0);
  return session ? <SessionPreview run={run} session={session} /> : null;
}

function SessionPreview({ run, session }: { run: RunRecord; session: SessionRecord }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useAppNavigation();
  const story = useSessionStory(run, session).value;
  const bands = useBands(session, "powderGs", story.whole);
  const height = useWindowClass() === "phone" ? 60 : 110;
  return (
    <Panel
      gap="xs"
      accessibilityLabel={t("timeline.openPreview")}
      onPress={() => navigation.navigate("Timeline", { runId: run.id, sessionId: session.id })}
    >
      <Row gap="xs">
        <AppText grow variant="label">
          {dotted(t("timeline.preview"), run.sessions.length > 1 && session.gun.name)}
        </AppText>
        <Icon name="chevron-right" tone="muted" size={20} />
      </Row>
      <View style={{ height }}>
        <PlainTrace story={story} bands={bands.value} tone="powder" />
      </View>
      <Row gap="s" justify="space-between">
        <AppText variant="mono" tone="muted">
          {format.instant("time", story.whole.from)}
        </AppText>
        <AppText grow variant="mono" align="center" tone={bands.error ? "loss" : "muted"}>
          {bands.error ? t("timeline.unreadable") : eventCounts(story, wording)}
        </AppText>
        <AppText variant="mono" tone="muted">
          {format.instant("time", story.whole.to)}
        </AppText>
      </Row>
    </Panel>
  );
}
