import { type ReactElement, type ReactNode, useRef, useState } from "react";
import type { FlatList } from "react-native";
import { runTitle } from "@/components/runs/run-title-view";
import type { SplitPart } from "@/components/timeline/split-draft";
import { TimelineLayout } from "@/components/timeline/timeline-layout";
import { useTimelinePosition } from "@/components/timeline/use-timeline-position";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { Banner, EmptyState, Page } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import { UndoNotice } from "@/screens/mending/undo-notice";
import { useAppNavigation } from "@/screens/routes";
import { GunChoice } from "@/screens/timeline/gun-choice";
import { JoinSheet } from "@/screens/timeline/join-sheet";
import { MendButtons, type MendName } from "@/screens/timeline/mend-buttons";
import { AllGunsPlot, OneGunPlot } from "@/screens/timeline/plots";
import { SplitSheet } from "@/screens/timeline/split-sheet";
import { useEventList } from "@/screens/timeline/use-event-list";
import { useSplitting } from "@/screens/timeline/use-splitting";
import { FIRST_MEASURE, useReadout, useRunTrace } from "@/screens/timeline/use-traces";

type Props = {
  run: RunRecord;
  /** The gun to begin with; blank for all. */
  firstSerial: string | null;
  mend?: MendName;
  onMend(mend?: MendName): void;
  /** Gets the runs that a mend or its Undo has left. */
  onMended(runs: readonly RunRecord[]): void;
};

export function TimelinePage({ run, firstSerial, mend, onMend, onMended }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useAppNavigation();
  const [serial, setSerial] = useState(firstSerial);
  const [measure, setMeasure] = useState(FIRST_MEASURE);
  const [previewed, setPreviewed] = useState<readonly SplitPart[] | null>(null);
  const trace = useRunTrace(run);
  const several = run.sessions.length > 1;
  const story = trace.stories.find(({ session }) => !several || session.gun.id === serial);
  const stories = story ? [story] : trace.stories;
  const newestAt = Math.max(...stories.map(({ sampled }) => sampled?.toMs ?? 0));
  const position = useTimelinePosition(trace.whole, newestAt || trace.whole.toMs);
  const readout = useReadout(story, position.cursor);

  const underPlot = useRef<FlatList<ReactElement>>(null);
  const { point } = position;
  const onShow = (at: number) => {
    point(at);
    underPlot.current?.scrollToOffset({ offset: 0 });
  };
  const events = useEventList(stories, position.shown, onShow);
  const splits = mend === "split";
  const cursor = readout.value?.at ?? position.cursor;
  const splitting = useSplitting({ run, active: splits, cursor, onShow, onPreview: setPreviewed });

  const back = { label: t("common.back"), onPress: navigation.goBack };
  const subtitle = dotted(
    runTitle(run, wording),
    format.instant("day", run.startedAt),
    run.endedAt !== null && format.timeRange(run.startedAt, run.endedAt),
  );
  if (trace.kept === "none") {
    return (
      <Page title={t("timeline.title")} subtitle={subtitle} back={back}>
        <EmptyState
          icon="auto-delete"
          title={t("timeline.gone")}
          message={t("timeline.goneBody")}
        />
      </Page>
    );
  }

  const reads = [...trace.reads, readout, splitting.read];
  const plot = { run, trace, reads, position, cuts: splits ? splitting.cuts : undefined };
  const mendable = run.endedAt !== null && trace.kept === "all";
  return (
    <Page
      scroll={false}
      title={t(splits ? "timeline.split.open" : "timeline.title")}
      subtitle={splits ? splitting.status : subtitle}
      back={splits ? { label: t("common.cancel"), icon: "close", onPress: () => onMend() } : back}
      actions={several && <GunChoice run={run} serial={serial} onChoose={setSerial} />}
      footer={splits ? splitting.footer : mendable && <MendButtons onPress={onMend} />}
    >
      <TimelineLayout
        {...(splits ? splitting.list : events)}
        underPlotRef={underPlot}
        plot={
          <>
            {!splits && <UndoNotice run={run} onUndone={onMended} />}
            {trace.kept === "some" && (
              <Banner
                hatched
                icon="auto-delete"
                title={t("timeline.partlyGone")}
                message={t("timeline.goneBody")}
              />
            )}
            {story && readout.value ? (
              <OneGunPlot
                {...plot}
                story={story}
                readout={readout.value}
                measure={measure}
                onMeasure={setMeasure}
              />
            ) : (
              <AllGunsPlot {...plot} onOpen={setSerial} />
            )}
          </>
        }
      />
      {previewed && (
        <SplitSheet
          run={run}
          parts={previewed}
          onMended={onMended}
          onClose={() => setPreviewed(null)}
        />
      )}
      {mend === "join" && <JoinSheet run={run} onMended={onMended} onClose={() => onMend()} />}
    </Page>
  );
}
