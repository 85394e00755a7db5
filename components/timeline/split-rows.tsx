import type { ReactElement, ReactNode } from "react";
import {
  fromPausesOf,
  pauseSteps,
  type SplitDraft,
  type SplitPart,
  type SplitPlace,
  type SplitPlan,
} from "@/components/timeline/split-draft";
import { lengthOf } from "@/components/timeline/viewport";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { CheckRow, Chip, Column, IconButton, ListRow, Row } from "@/design-system";
import type { Pause } from "@/domain/mending/mender";

type Editing = {
  draft: SplitDraft;
  plan: SplitPlan;
  pauses: readonly Pause[];
  onChange(draft: SplitDraft): void;
  onShow(at: number): void;
};

const NO_PAUSE_MS = Number.POSITIVE_INFINITY;

function PauseChoice({ draft, plan, pauses, onChange }: Editing): ReactNode {
  const { t, format } = useWording();
  const choices = [
    { ms: 0, label: t("timeline.split.everyPause") },
    ...pauseSteps(pauses).map((ms) => ({
      ms,
      label: t("timeline.split.pausesFrom", { time: format.duration(ms) }),
    })),
    { ms: NO_PAUSE_MS, label: t("timeline.split.noPause") },
  ];
  const isChosen = (ms: number): boolean =>
    plan.places.every(({ pauseMs, ticked }) => pauseMs === null || ticked === pauseMs >= ms);
  return (
    <Row wrap gap="s">
      {choices.map(({ ms, label }) => (
        <Chip
          key={ms}
          label={label}
          selected={isChosen(ms)}
          onPress={() => onChange(fromPausesOf(ms, draft, plan))}
        />
      ))}
    </Row>
  );
}

function PartRow({ part, draft, onChange }: Editing & { part: SplitPart }): ReactNode {
  const { t, format } = useWording();
  const { number, fromMs, toMs, colourChange } = part;
  const colourChanges = { ...draft.colourChanges, [fromMs]: !colourChange };
  return (
    <ListRow
      title={t("timeline.split.part", { number })}
      detail={dotted(format.timeRange(fromMs, toMs), format.duration(lengthOf(part)))}
    >
      <Row>
        <Chip
          label={t("jobs.colourChange.title")}
          accessibilityLabel={t("timeline.split.isColourChange", { number })}
          icon={colourChange ? "check-box" : "check-box-outline-blank"}
          selected={colourChange}
          onPress={() => onChange({ ...draft, colourChanges })}
        />
      </Row>
    </ListRow>
  );
}

function PlaceRow({ place, draft, onChange, onShow }: Editing & { place: SplitPlace }): ReactNode {
  const { t, format } = useWording();
  const { at, pauseMs, ticked } = place;
  const time = format.instant("timeWithSeconds", at);
  return (
    <Row gap="s">
      <Column grow>
        <CheckRow
          label={t("timeline.split.at", { time })}
          detail={
            pauseMs === null
              ? t("timeline.split.chosen")
              : t("timeline.split.pause", { time: format.duration(pauseMs) })
          }
          checked={ticked}
          onChange={(now) => onChange({ ...draft, ticked: { ...draft.ticked, [at]: now } })}
        />
      </Column>
      <IconButton
        icon="my-location"
        label={t("timeline.split.show", { time })}
        onPress={() => onShow(at)}
      />
    </Row>
  );
}

/** The parts in order, with the places to split between and within them. */
export function splitRows(editing: Editing): ReactElement[] {
  const { places, parts } = editing.plan;
  const partFrom = (at?: number): ReactElement[] =>
    parts
      .filter((part) => part.fromMs === at && parts.length > 1)
      .map((part) => <PartRow key={`part ${at}`} {...editing} part={part} />);
  return [
    ...(editing.pauses.length > 1 ? [<PauseChoice key="pauses" {...editing} />] : []),
    ...partFrom(parts[0]?.fromMs),
    ...places.flatMap((place) => [
      <PlaceRow key={place.at} {...editing} place={place} />,
      ...partFrom(place.at),
    ]),
  ];
}
