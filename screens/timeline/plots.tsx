import type { ReactNode } from "react";
import { LanesPlot } from "@/components/timeline/lanes-plot";
import { PlotCard } from "@/components/timeline/plot-card";
import type { CursorReading, Measure } from "@/components/timeline/readout-view";
import type { SessionStory } from "@/components/timeline/story";
import type { PlotProps } from "@/components/timeline/time-plot";
import { MeasureTabs } from "@/components/timeline/timeline-controls";
import { TracePlot } from "@/components/timeline/trace-plot";
import { useWording } from "@/components/wording";
import { Banner } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import { MEASURE_KINDS } from "@/domain/units/quantities";
import { type Read, type RunTrace, useBands, useLanes } from "@/screens/timeline/use-traces";

type Props = PlotProps & { run: RunRecord; trace: RunTrace; reads: readonly Read<unknown>[] };

function ReadFailure({ reads }: Pick<Props, "reads">): ReactNode {
  const { t } = useWording();
  const failed = reads.filter((read) => read.error);
  if (!failed[0]?.error) return null;
  const retry = { label: t("common.tryAgain"), onPress: () => failed.map((read) => read.retry()) };
  return (
    <Banner
      tone="loss"
      icon="error"
      title={t("timeline.unreadable")}
      message={failed[0].error.message}
      actions={[retry]}
    />
  );
}

export function AllGunsPlot(props: Props & { onOpen(serial: string): void }): ReactNode {
  const { run, trace, reads, ...plot } = props;
  const { t, format } = useWording();
  const { position } = plot;
  const lanes = useLanes(run, trace.stories, position.shown);
  return (
    <>
      <ReadFailure reads={[...reads, lanes]} />
      <PlotCard
        position={position}
        lanes={trace.lanes}
        cursor={position.cursor}
        unit={format.unit("powderFlow")}
        caption={
          lanes.meanOverMs > 0
            ? t("timeline.means", { time: format.duration(lanes.meanOverMs) })
            : t("timeline.chooseGun")
        }
      >
        <LanesPlot {...plot} lanes={lanes.value} />
      </PlotCard>
    </>
  );
}

type GunProps = Props & {
  story: SessionStory;
  readout: CursorReading;
  measure: Measure;
  onMeasure(measure: Measure): void;
};

export function OneGunPlot({ run, trace, reads, onMeasure, ...plot }: GunProps): ReactNode {
  const { t, format } = useWording();
  const { story, readout, measure, position } = plot;
  const bands = useBands(story.session, measure, position.shown);
  const own = trace.lanes.filter((one) => one.story === story);
  return (
    <>
      <ReadFailure reads={[...reads, bands]} />
      {!story.sampled && (
        <Banner
          hatched
          icon="link-off"
          title={t("timeline.empty")}
          message={t(run.endedAt === null ? "timeline.emptyOpenBody" : "timeline.emptyBody")}
        />
      )}
      <MeasureTabs readout={readout} chosen={measure} onChoose={onMeasure} />
      <PlotCard
        position={position}
        lanes={own}
        cursor={readout.at}
        unit={format.unit(MEASURE_KINDS[measure])}
        caption={readout.caption}
      >
        <TracePlot {...plot} bands={bands.value} />
      </PlotCard>
    </>
  );
}
