import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Footnotes } from "@/components/runs/footnotes";
import { EventList } from "@/components/timeline/event-list";
import { OverviewStrip } from "@/components/timeline/overview-strip";
import { cursorReading, MEASURE_TONES, type Measure } from "@/components/timeline/readout-view";
import { CursorStepper, MeasureTabs, ZoomButtons } from "@/components/timeline/timeline-controls";
import { TracePlot } from "@/components/timeline/trace-plot";
import { useTimelinePosition } from "@/components/timeline/use-timeline-position";
import { lengthOf } from "@/components/timeline/viewport";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useStoredQuery } from "@/composition/react";
import {
  AppText,
  Banner,
  Column,
  Page,
  Panel,
  SelectField,
  SPACE,
  useSize,
  useWindowClass,
} from "@/design-system";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { MEASURE_KINDS } from "@/domain/units/quantities";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";
import { NoRunPage } from "@/screens/runs/no-run-page";
import { useBands, useSampleUnder, useSessionStory } from "@/screens/timeline/use-session-trace";

export function TimelineScreen({ route }: ScreenProps<"Timeline">): ReactNode {
  const { runId } = route.params;
  // Not a change of the route, which would start the screen afresh and lose the zoom.
  const [sessionId, setSessionId] = useState(route.params.sessionId);
  const { t } = useWording();
  // The stored run and not the live one, so that seconds on their way to disk do not look like a gap.
  const query = useStoredQuery(["runAsStored", runId], ({ runs }) => runs.get(runId), {
    followSamples: true,
  });
  const session = query.data?.sessions.find(({ id }) => id === sessionId);
  if (!query.data || !session) return <NoRunPage title={t("timeline.title")} query={query} />;
  return <Timeline run={query.data} session={session} onSession={setSessionId} />;
}

type Props = { run: RunRecord; session: SessionRecord; onSession(sessionId: number): void };

function GunChoice({ run, session, onSession }: Props): ReactNode {
  const { t } = useWording();
  const short = run.sessions.every(({ gun }) => gun.name.length <= SHORT_NAME);
  return (
    <SelectField
      hideLabel
      label={t("timeline.gun")}
      doneLabel={t("common.done")}
      options={run.sessions.map(({ id, gun }) => ({ value: String(id), label: gun.name }))}
      value={String(session.id)}
      onChange={(id) => onSession(Number(id))}
      style={short ? styles.narrowChoice : styles.choice}
    />
  );
}

function Timeline({ run, session, onSession }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useAppNavigation();
  const wide = useWindowClass() === "wide";
  const [room, measureRoom] = useSize();
  const [measure, setMeasure] = useState<Measure>("powderGs");
  const marks = useSessionStory(run, session);
  const story = marks.value;
  const position = useTimelinePosition(story);
  const bands = useBands(session, measure, position.shown);
  const overview = useBands(session, measure, story.whole);
  const sample = useSampleUnder(session, position.cursor);
  const readout = cursorReading(story, position.cursor, sample.value, wording);
  const failed = [marks, bands, overview, sample].filter((read) => read.error);
  const several = run.sessions.length > 1;

  const retry = { label: t("common.tryAgain"), onPress: () => failed.map((read) => read.retry()) };
  const side = (
    <>
      <EventList story={story} position={position} />
      <Footnotes notes={[t("timeline.hint")]} />
    </>
  );

  return (
    <Page
      scroll={false}
      title={t("timeline.title")}
      subtitle={dotted(
        (run.job ?? run.group)?.name,
        !several && session.gun.name,
        format.instant("day", run.startedAt),
      )}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      actions={several && <GunChoice run={run} session={session} onSession={onSession} />}
    >
      <View onLayout={measureRoom} style={styles.room}>
        <ScrollView style={styles.main} contentContainerStyle={styles.scrolled}>
          <Column
            gap="s"
            style={{ minHeight: wide ? room.height : Math.min(room.height, TALLEST_UPRIGHT) }}
          >
            {failed[0]?.error && (
              <Banner
                tone="loss"
                icon="error"
                title={t("timeline.unreadable")}
                message={failed[0].error.message}
                actions={[retry]}
              />
            )}
            {!story.sampled && (
              <Banner
                hatched
                icon="link-off"
                title={t("timeline.empty")}
                message={t(run.endedAt === null ? "timeline.emptyOpenBody" : "timeline.emptyBody")}
              />
            )}
            <MeasureTabs readout={readout} chosen={measure} onChoose={setMeasure} />
            <Panel grow gap="xs" style={styles.card}>
              <AppText variant="mono" tone="muted">
                {t("timeline.showing", {
                  unit: format.unit(MEASURE_KINDS[measure]),
                  span: format.duration(lengthOf(position.shown)),
                })}
              </AppText>
              <TracePlot {...{ measure, story, position, readout }} bands={bands.value} />
              <OverviewStrip
                {...{ story, position }}
                bands={overview.value}
                tone={MEASURE_TONES[measure]}
              />
            </Panel>
            <View style={styles.controls}>
              <View style={styles.control}>
                <ZoomButtons position={position} />
              </View>
              <View style={styles.control}>
                <CursorStepper position={position} readout={readout} />
              </View>
            </View>
            <AppText
              variant="caption"
              tone="muted"
              align="center"
              numberOfLines={2}
              style={styles.caption}
            >
              {readout.caption}
            </AppText>
          </Column>
          {!wide && side}
        </ScrollView>
        {wide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.scrolled}>
            {side}
          </ScrollView>
        )}
      </View>
    </Page>
  );
}

const SHORT_NAME = 10;
const TALLEST_UPRIGHT = 620;

const styles = StyleSheet.create({
  room: { flex: 1, flexDirection: "row", gap: SPACE.l },
  main: { flex: 1 },
  side: { flexGrow: 0, width: 330 },
  scrolled: { gap: SPACE.s },
  card: { padding: SPACE.m },
  controls: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.s, columnGap: SPACE.xxl },
  control: { flexGrow: 1, flexBasis: 312 },
  // Two lines' room, so that the plot keeps its height while the cursor moves.
  caption: { minHeight: 38 },
  narrowChoice: { width: 160 },
  choice: { width: 420, maxWidth: "100%" },
});
