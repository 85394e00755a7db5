import { placeInJob, runTitle } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { IconId, InkTone } from "@/design-system";
import type { Currency } from "@/domain/costs/prices";
import type { LiveRun, RunNow } from "@/domain/recording/recorder";
import { recordingNow } from "@/domain/recording/recorder";
import { runUsage, type UsageFigures } from "@/domain/runs/figures";

export type StateMark = { label: string; icon: IconId; tone: InkTone };

export type CostFigure = { value: string; prefix?: string };

export type TotalName = "time" | "powder" | "air" | "energy" | "cost" | "perHour";
export type Total = CostFigure & { label: string; unit?: string; tone?: InkTone };

export type TotalsView = {
  state: StateMark;
  /** "Recording · Rack 3 · Garden gates" */
  heading: string;
  /** "RAL 9005 matte" */
  detail: string;
  /** "€9.20/kg" */
  powderPrice: string;
  totals: Record<TotalName, Total>;
};

export function openRunState(run: RunNow, { t }: Wording): StateMark {
  const { sessions } = run.record;
  const all = sessions.filter((session) => !session.didNotSpray).length;
  const recording = recordingNow(run).length;
  if (recording === 0) {
    return sessions.some((session) => session.state === "recording")
      ? { label: t("runs.state.noData"), icon: "link-off", tone: "loss" }
      : { label: t("runs.state.interrupted"), icon: "pause-circle", tone: "loss" };
  }
  return recording < all
    ? { label: t("runs.state.partly", { recording, all }), icon: "warning", tone: "powder" }
    : { label: t("runs.state.recording"), icon: "fiber-manual-record", tone: "efficiency" };
}

export function boundedCost(
  amount: number,
  currency: Currency,
  lowerBound: boolean,
  { format }: Wording,
): CostFigure {
  const value = format.money(amount, currency);
  return { value, prefix: format.boundOf("atLeast", value, lowerBound) };
}

/** A sum of all three costs is a lower bound where data or a price is missing. */
export function costFigure(
  amount: number | null,
  { costs, incomplete }: UsageFigures,
  wording: Wording,
): CostFigure {
  return amount === null
    ? { value: wording.t("format.blank") }
    : boundedCost(amount, costs.currency, incomplete || costs.unpriced, wording);
}

export const figureText = ({ prefix, value, unit }: Omit<Total, "label">): string =>
  [prefix, value, unit].filter(Boolean).join(" ");

/** This much over the usual is more than racks differ by. */
const OVER_USUAL = 1.1;

function powderTotal(kg: number, usualKg: number | null, { t, format }: Wording): Total {
  const figure = format.figure("mass", kg);
  if (usualKg === null) return { label: t("runs.totals.powder"), ...figure };
  const unit = t("efficiency.standing.ofUsual", { mass: format.amount("mass", usualKg) });
  return kg > usualKg * OVER_USUAL
    ? { ...figure, unit, label: t("efficiency.standing.powderOver"), tone: "powder" }
    : { ...figure, unit, label: t("efficiency.standing.powder") };
}

export function totalsView(
  live: LiveRun,
  wording: Wording,
  usualKg: number | null = null,
  /** The heading stands beside the figures, where the job's name needs all of its line. */
  beside = false,
): TotalsView {
  const { record: run, elapsedMs } = live;
  const { t, format } = wording;
  const usage = runUsage(run);
  const state = openRunState(live, wording);
  // A state that names a trouble needs the room of the rack's number.
  const place = state.tone === "efficiency" && !run.colourChange && placeInJob(run, wording);
  const { powderPerKg, currency } = run.prices;
  // As a prefix the words are set small, and take no more room than a figure.
  const cost =
    usage.costs.total === null
      ? { prefix: t("format.noPrice"), value: "" }
      : costFigure(usage.costs.total, usage, wording);
  return {
    state,
    heading: run.colourChange
      ? dotted(runTitle(run, wording), state.label)
      : dotted(state.label, !beside && place, run.job?.name),
    detail: dotted(beside && place, run.powder?.name),
    powderPrice: format.pricePerUnit("powderPrice", powderPerKg, currency),
    totals: {
      time: { label: t("runs.totals.time"), value: format.stopwatch(elapsedMs) },
      powder: powderTotal(usage.powderKg, usualKg, wording),
      air: { label: t("runs.totals.air"), ...format.figure("airVolume", usage.airM3) },
      energy: { label: t("runs.totals.energy"), ...format.figure("energy", usage.energyKWh) },
      cost: { label: t("runs.totals.cost"), ...cost },
      perHour: {
        label: t("runs.totals.perHour"),
        ...costFigure(usage.costPerHour, usage, wording),
      },
    },
  };
}

export const spokenTotal = (total: Total): string => `${total.label} ${figureText(total)}`;

type BriefTotals = {
  main: Total[];
  rest: { icon: IconId; text: string; spoken: string }[];
  /** "at least €114.31/h" */
  rate: string;
};

/** For a phone: short enough that "at least" adds no line, which would move the tiles under a thumb. */
export function briefTotals({ totals }: TotalsView, { t, format }: Wording): BriefTotals {
  const { time, powder, cost, air, energy, perHour } = totals;
  const bounded = cost.prefix !== undefined && cost.value !== "";
  const marked = (icon: IconId, total: Total): BriefTotals["rest"][number] => ({
    icon,
    text: format.unbroken(figureText(total)),
    spoken: spokenTotal(total),
  });
  return {
    main: [
      time,
      powder,
      bounded ? { label: t("runs.totals.costAtLeast"), value: cost.value } : cost,
    ],
    rest: [marked("air", air), marked("bolt", energy)],
    rate:
      perHour.value === t("format.blank")
        ? spokenTotal(perHour)
        : t("runs.gun.perHour", { cost: format.unbroken(figureText(perHour)) }),
  };
}
