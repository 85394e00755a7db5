import { areaFacts, runsText } from "@/components/analysis/breakdown-view";
import { paddedRange, pooledFigure } from "@/components/analysis/overview-view";
import type { RunsLink } from "@/components/analysis/runs-link";
import { settingsText } from "@/components/efficiency/settings-text";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { FigureProps } from "@/design-system";
import type { Comparison, SettingsRow } from "@/domain/analysis/comparison";

export type SettingsRowView = Pick<SettingsRow, "key" | "dots" | "band"> & {
  label: string;
  /** What sets it apart, where its label is only a recipe's name. */
  differs: string | null;
  facts: string[];
  figure: FigureProps;
  link: RunsLink;
};

type ComparisonView = { rows: SettingsRowView[]; range: [number, number]; notes: string[] };

/** By its recipe; by what differs where it has none, or shares the name with its former self. */
export function settingsNames(
  row: SettingsRow,
  rows: readonly SettingsRow[],
  wording: Wording,
): Pick<SettingsRowView, "label" | "differs"> {
  const others = rows.filter((other) => other !== row);
  const theirs = others.map((other) => other.settings);
  const differs = settingsText(row.settings, theirs, wording);
  const name = row.settings && row.recipe?.name;
  if (!name) return { label: differs, differs: null };
  const shared = others.some((other) => other.recipe?.name === name);
  return shared ? { label: dotted(name, differs), differs: null } : { label: name, differs };
}

function factsOf({ all, sound, band }: SettingsRow, wording: Wording): string[] {
  const { t, format } = wording;
  if (sound.runs === 0 && all.counts.weighed === 0) return [runsText(all, wording)];
  const leftOut = all.counts.weighed - sound.runs;
  return [
    runsText(all, wording),
    ...(leftOut > 0 ? [t("analysis.settings.leftOut", { count: leftOut })] : []),
    ...(sound.runs > 0 ? [format.amount("mass", sound.weighedKg)] : []),
    ...areaFacts(sound, wording),
    ...(band ? [intervalText(band.span, wording)] : []),
    ...(sound.counts.estimate > 0 ? [t("analysis.marker.estimate")] : []),
  ];
}

function intervalText([low, high]: [number, number], { t, format }: Wording): string {
  const decimals = high - low < 2 ? 1 : 0;
  return t("analysis.settings.interval", {
    low: format.number(Math.max(0, low), decimals),
    high: format.amount("percent", Math.min(100, high), decimals),
  });
}

export function comparisonView(comparison: Comparison, wording: Wording): ComparisonView {
  const { t } = wording;
  const { job, rows, runsNotShown: count } = comparison;
  const drawn = rows.flatMap(({ dots, band }) => [...dots, ...(band?.span ?? [])]);
  return {
    rows: rows.map((row) => {
      const names = settingsNames(row, rows, wording);
      return {
        ...names,
        key: row.key,
        dots: row.dots,
        band: row.band,
        facts: factsOf(row, wording),
        figure: pooledFigure(row.sound, row.sound.efficiencyPct, wording),
        link: { ...row.filter, title: dotted(names.label, job?.name) },
      };
    }),
    range: paddedRange(drawn),
    notes: [
      ...(rows.some((row) => row.band) ? [t("analysis.settings.legend")] : []),
      ...(rows.some(({ all, sound }) => all.counts.weighed > sound.runs)
        ? [t("analysis.settings.leftOutWhy")]
        : []),
      ...(count > 0 ? [t("analysis.settings.notShown", { count })] : []),
    ],
  };
}
