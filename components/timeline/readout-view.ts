import { setpointsText } from "@/components/guns/setpoints-text";
import type { SessionStory } from "@/components/timeline/story";
import type { Figure, Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { Tone } from "@/design-system";
import type { Measures } from "@/domain/guns/gun";
import { MEASURE_KINDS } from "@/domain/units/quantities";

export type Measure = keyof Measures;

export const MEASURE_TONES: Record<Measure, Tone> = {
  kV: "energy",
  mA: "energy",
  powderGs: "powder",
  airM3h: "air",
  powerW: "energy",
};

/** The cursor reads a sample that lies up to this far to either side of it. */
export const CURSOR_REACH_MS = 500;

export type TimedSample = Measures & { at: number };

export type CursorReading = {
  /** The cursor, moved onto its sample where one is in reach. */
  at: number;
  /** Blank where there is no data. */
  sample: Measures | null;
  /** The setpoints and recipe in force, or that there is no data. */
  caption: string;
  measures: (Figure & { measure: Measure; label: string })[];
};

function hasDataAt({ sampled, gaps }: SessionStory, at: number): boolean {
  const [early, late] = [at - CURSOR_REACH_MS, at + CURSOR_REACH_MS];
  if (!sampled || late < sampled.fromMs || early > sampled.toMs) return false;
  return !gaps.some(({ fromMs, toMs }) => early > fromMs && late < toMs);
}

/** `found` is the last sample at or before the cursor's reach. */
export function cursorReading(
  story: SessionStory,
  cursor: number,
  found: TimedSample | null,
  wording: Wording,
): CursorReading {
  const { t, format } = wording;
  const at = found && Math.abs(found.at - cursor) <= CURSOR_REACH_MS ? found.at : cursor;
  const covered = hasDataAt(story, cursor);
  const sample = covered ? found : null;
  const setting = story.settings.filter((one) => one.at <= at).at(-1);
  const held =
    setting &&
    t("timeline.set", {
      setpoints: dotted(setting.recipe?.name, setpointsText(setting.setpoints, wording)),
    });
  return {
    at,
    sample,
    caption: covered ? (held ?? "") : t("timeline.noData"),
    measures: (Object.keys(MEASURE_KINDS) as Measure[]).map((measure) => ({
      measure,
      label: t(`timeline.measures.${measure}`),
      value: format.figure(MEASURE_KINDS[measure], sample?.[measure] ?? null).value,
      unit: format.unit(MEASURE_KINDS[measure]),
    })),
  };
}
