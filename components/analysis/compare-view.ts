import {
  costPerHourText,
  crewName,
  crewRuns,
  flowPerPctText,
} from "@/components/analysis/breakdown-view";
import type { ChartView } from "@/components/analysis/chart-view";
import { shortNames } from "@/components/guns/short-names";
import type { Wording } from "@/components/wording";
import type { Tone } from "@/design-system";
import type { GunReport, GunSummary } from "@/domain/analysis/gun-report";
import type { RunPool } from "@/domain/analysis/pool";
import { CURRENCIES, type Currency } from "@/domain/costs/prices";
import type { RunFilter } from "@/domain/history/history-filter";

export type GunChart = { chart: ChartView; notes: string[] };

type CompareView = {
  /** Blank until a run is weighed. */
  efficiency: GunChart | null;
  /** One for each currency. */
  costs: GunChart[];
  /** What differs between guns even where they share every rack. */
  flow: GunChart[];
};

const NOTES = [
  "shared",
  "parts",
  "powders",
  "atLeast",
  "uncosted",
  "flow",
  "neverFlagged",
  "othersUnflagged",
] as const;
type Note = (typeof NOTES)[number];

const AXIS_NAME_LENGTH = 16;

/** `figure` is blank for a gun that has none. */
type Bar = {
  name: string;
  axisName?: string;
  runs: RunFilter;
  figure: { value: number; text: string; hatched?: boolean } | null;
};

type Frame = Pick<ChartView, "title" | "unit"> & {
  tone: Tone;
  notes: Partial<Record<Note, boolean>>;
};

function gunChart(bars: readonly Bar[], frame: Frame, { t }: Wording): GunChart {
  const { title, unit, tone, notes } = frame;
  const entries = bars.map(({ name, figure }) =>
    t("analysis.guns.entry", { name, figure: figure?.text ?? t("format.blank") }),
  );
  const values = bars.map(({ figure }) => figure?.value ?? null);
  const hatched = bars.map(({ figure }) => figure?.hatched ?? false);
  return {
    chart: {
      kind: "bar",
      title,
      unit,
      everyLabel: true,
      categories: shortNames(
        bars.map((bar) => bar.axisName ?? bar.name),
        AXIS_NAME_LENGTH,
      ),
      series: [{ name: title, tone, values, hatched }],
      points: bars.map(({ name, runs, figure }) => figure && { name, runs, value: figure.text }),
      summary: t("analysis.guns.summary", { title, entries: entries.join("; ") }),
    },
    notes: NOTES.filter((note) => notes[note]).map((note) => t(`analysis.guns.${note}Note`)),
  };
}

const barsOf = (guns: readonly GunSummary[], figureOf: (gun: GunSummary) => Bar["figure"]): Bar[] =>
  guns.map((gun) => ({ name: gun.name, runs: { recordedBy: gun.id }, figure: figureOf(gun) }));

/** Guns that shared their racks have one figure, and so one bar. */
function byEfficiency({ guns, crews }: GunReport, wording: Wording): GunChart | null {
  const { t, format } = wording;
  const figureOf = ({ plausiblePct: value, counts }: RunPool, hatched: boolean): Bar["figure"] =>
    value === null
      ? null
      : { value, hatched, text: format.atMost(format.amount("percent", value), counts.atMost > 0) };
  const inCrew = new Set(crews.flatMap((crew) => crew.guns.map(({ id }) => id)));
  const own = guns.filter((gun) => gun.alone.plausiblePct !== null || !inCrew.has(gun.id));
  const bars: Bar[] = [
    ...crews.map((crew) => ({
      name: crewName(crew, wording),
      axisName: t("analysis.guns.crewOnAxis", {
        first: crew.guns[0]?.name ?? "",
        others: crew.guns.length - 1,
      }),
      runs: crewRuns(crew),
      figure: figureOf(crew.pool, true),
    })),
    ...own.map(({ id, name, alone }) => ({
      name,
      runs: { weighedAlone: id },
      figure: figureOf(alone, false),
    })),
  ];
  if (bars.every((bar) => bar.figure === null)) return null;
  const weighedAlone = guns.filter((gun) => gun.alone.counts.weighed > 0);
  const notes = { shared: crews.length > 0, parts: weighedAlone.length > 1 };
  const title = t("analysis.guns.efficiency");
  return gunChart(
    bars,
    { title, unit: format.unit("percent"), tone: "efficiency", notes },
    wording,
  );
}

function byCost(report: GunReport, currency: Currency, title: string, wording: Wording): GunChart {
  const { t, format } = wording;
  const bars = barsOf(report.guns, (gun) => {
    const rate = gun.costPerHour.find((one) => one.currency === currency);
    if (!rate) return null;
    return { value: rate.cost, hatched: rate.atLeast, text: costPerHourText(rate, wording) };
  });
  const notes = {
    powders: report.severalPowders,
    atLeast: bars.some((bar) => bar.figure?.hatched),
    uncosted: report.guns.some((gun) => gun.uncosted > 0),
  };
  const unit = t("analysis.guns.perHour", { cost: format.currencySign(currency) });
  return gunChart(bars, { title, unit, tone: "powder", notes }, wording);
}

const wasFlagged = (gun: GunSummary): boolean => gun.lowFlowMs > 0;

function byFlow({ guns }: GunReport, wording: Wording): GunChart {
  const { t, format } = wording;
  const bars = barsOf(guns, ({ flowPerPct }) =>
    flowPerPct === null
      ? null
      : {
          value: format.toShown("powderFlow", flowPerPct),
          text: flowPerPctText(flowPerPct, wording),
        },
  );
  const title = t("analysis.guns.flow");
  const unit = t("analysis.guns.perPct", { flow: format.unit("powderFlow") });
  const notes = { flow: true, neverFlagged: !guns.some(wasFlagged) };
  return gunChart(bars, { title, unit, tone: "air", notes }, wording);
}

function byTimeFlagged({ guns }: GunReport, wording: Wording): GunChart {
  const { t, format } = wording;
  const bars = barsOf(guns.filter(wasFlagged), ({ lowFlowPct: value, lowFlowMs }) => {
    const [share, time] = [format.amount("percent", value), format.duration(lowFlowMs)];
    return value === null ? null : { value, text: t("analysis.guns.flagged", { share, time }) };
  });
  const [title, unit] = [t("analysis.guns.lowFlow"), t("analysis.guns.ofSpraying")];
  const notes = { othersUnflagged: bars.length < guns.length };
  return gunChart(bars, { title, unit, tone: "loss", notes }, wording);
}

export function compareView(report: GunReport, wording: Wording): CompareView {
  const { t } = wording;
  const { guns } = report;
  const rates = guns.flatMap((gun) => gun.costPerHour);
  const currencies = CURRENCIES.filter((one) => rates.some((rate) => rate.currency === one));
  const titleOf = (currency: Currency): string =>
    currencies.length > 1
      ? t("analysis.guns.costPerHourIn", { currency })
      : t("analysis.guns.costPerHour");
  return {
    efficiency: byEfficiency(report, wording),
    costs: currencies.map((currency) => byCost(report, currency, titleOf(currency), wording)),
    flow: [
      ...(guns.some((gun) => gun.flowPerPct !== null) ? [byFlow(report, wording)] : []),
      ...(guns.some(wasFlagged) ? [byTimeFlagged(report, wording)] : []),
    ],
  };
}
