import { setpointsText } from "@/components/guns/setpoints-text";
import type { Figure, Wording } from "@/components/wording";
import type { Tone } from "@/design-system";
import type { Gun, GunState, Measures, Reading, Setpoints } from "@/domain/guns/gun";
import { MEASURE_KINDS } from "@/domain/units/quantities";

export type Measure = keyof Measures;

export const LIVE_MEASURES = ["kV", "mA", "powderGs", "airM3h", "powerW"] as const;

const TRAITS: Record<Measure, { tone: Tone; setBy?: keyof Setpoints; decimals?: number }> = {
  kV: { tone: "neutral", setBy: "kV", decimals: 0 },
  mA: { tone: "neutral", setBy: "mA" },
  powderGs: { tone: "powder", setBy: "powderFlowPct" },
  airM3h: { tone: "air", setBy: "airFlowM3h" },
  powerW: { tone: "energy" },
};

const TRACE_SECONDS = 60;
// Wide enough for a radio's jitter, and too narrow to cover a reading that never came.
const REACH_MS = 750;

/** The reading nearest to each of the last sixty seconds; null where none came. */
export function secondBySecond(
  trail: ReturnType<Gun["recentReadings"]>,
  now: number,
): (Reading | null)[] {
  let index = 0;
  return Array.from({ length: TRACE_SECONDS }, (_, second) => {
    const instant = now - (TRACE_SECONDS - 1 - second) * 1000;
    const distance = (to: number): number =>
      Math.abs((trail[to]?.at ?? Number.POSITIVE_INFINITY) - instant);
    while (index + 1 < trail.length && distance(index + 1) <= distance(index)) index += 1;
    return distance(index) <= REACH_MS ? (trail[index]?.reading ?? null) : null;
  });
}

export type MeasureView = {
  name: string;
  figure: Figure;
  /** "set 45%" */
  setTo: string | null;
  trace: { label: string; values: (number | null)[]; tone: Tone };
};

export function measureView(
  measure: Measure,
  { link, reading, setpoints }: GunState,
  seconds: readonly (Reading | null)[],
  wording: Wording,
): MeasureView {
  const { t, format } = wording;
  const { tone, setBy, decimals } = TRAITS[measure];
  const kind = MEASURE_KINDS[measure];
  const name = t(`live.measures.${measure}`);
  const values = seconds.map((second) => second?.[measure] ?? null);
  const known = values.filter((value) => value !== null);
  const label =
    known.length === 0
      ? t("live.measures.traceEmpty", { name })
      : t("live.measures.traceRange", {
          name,
          lowest: format.amount(kind, Math.min(...known), decimals),
          highest: format.amount(kind, Math.max(...known), decimals),
        });
  const held = setBy && setpoints && setpointsText({ [setBy]: setpoints[setBy] }, wording);
  return {
    name,
    figure: format.figure(kind, reading?.[measure] ?? null, decimals),
    setTo: held ? t("devices.row.set", { values: held }) : null,
    trace: { label, values, tone: link === "live" ? tone : "neutral" },
  };
}
