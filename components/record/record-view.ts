import type { Paper, PaperSection } from "@/components/paper/paper-html";
import { gunTable } from "@/components/record/gun-table-view";
import { placeInJob, runTitle } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { sumOf } from "@/core/numbers";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import type { RackEvidence } from "@/domain/record/process-record";
import { lastInstantOf, runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

/** A customer must be able to tell a gauge's reading from a figure worked out of weights. */
function filmText(run: RunRecord, { t, format }: Wording): string | null {
  const { method, filmUm: gauged } = run.weighIn;
  if (method === "film" && gauged !== null) {
    return t("record.filmGauged", { film: format.amount("film", gauged) });
  }
  const { filmUm, plausible } = runEfficiency(run);
  if (filmUm === null || !plausible) return null;
  return t("record.filmWeighed", { film: format.amount("film", filmUm) });
}

const countText = (count: number | null, { format }: Wording): string | null =>
  count === null ? null : format.amount("count", count);

function rackSection(rack: RackEvidence, wording: Wording): PaperSection {
  const { t, format } = wording;
  const { run } = rack;
  const { parts, rejects, targetFilmUm } = run.weighIn;
  const cautions = [
    run.mended && t("record.mended"),
    run.cutOff && t("record.cutOff"),
    runUsage(run).incomplete && t("record.incomplete"),
    run.deleted.sessions > 0 && t("record.deleted", { count: run.deleted.sessions }),
  ];

  return {
    // With the job, since pages come apart.
    heading: dotted(placeInJob(run, wording) || t("record.unnumbered"), run.job?.name),
    facts: [
      [t("record.start"), format.instant("dateTime", run.startedAt)],
      [t("record.end"), format.instant("dateTime", lastInstantOf(run))],
      [t("record.booth"), run.group?.name ?? null],
      [t("record.operator"), run.operator],
      [t("record.order"), run.orderNumber],
      [t("record.powder"), run.powder?.name ?? null],
      [t("record.lot"), run.lot],
      [t("record.parts"), countText(parts, wording)],
      [t("record.rejects"), countText(rejects, wording)],
      [t("record.film"), filmText(run, wording)],
      [t("record.target"), targetFilmUm === null ? null : format.amount("film", targetFilmUm)],
    ],
    cautions: cautions.filter((caution) => caution !== false),
    table: gunTable(rack, wording),
  };
}

function overview(runs: readonly RunRecord[], wording: Wording): PaperSection["facts"] {
  const { t } = wording;
  const all = (of: (run: RunRecord) => string): string =>
    [...new Set(runs.map(of))].filter(Boolean).join(", ");
  const counted = runs.filter((run) => run.weighIn.parts !== null);
  const parts = sumOf(counted, (run) => run.weighIn.parts ?? 0);
  const partsText = counted.length > 0 ? countText(parts, wording) : null;
  return [
    [t("record.order"), all((run) => run.orderNumber)],
    [t("record.powder"), all((run) => run.powder?.name ?? "")],
    [t("record.lot"), all((run) => run.lot)],
    [t("record.racks"), countText(runs.length, wording)],
    [
      t("record.parts"),
      partsText && wording.format.atLeast(partsText, counted.length < runs.length),
    ],
  ];
}

/** For the customer, so it holds neither prices nor the shop's notes. Racks come oldest first. */
export function recordPaper(
  racks: readonly RackEvidence[],
  madeAt: number,
  wording: Wording,
): Omit<Paper, "stamp"> {
  const { t, format } = wording;
  const runs = racks.map(({ run }) => run);
  const [first] = runs;
  const head: PaperSection = {
    facts: [
      [t("record.customer"), first?.customer ?? null],
      ...((runs.length > 1 && overview(runs, wording)) || []),
      [t("record.made"), format.instant("dateTime", madeAt)],
    ],
    notes: [t("record.legend")],
  };
  return {
    kind: t("record.title"),
    title: first ? (first.job?.name ?? runTitle(first, wording)) : "",
    sections: [head, ...racks.map((rack) => rackSection(rack, wording))],
  };
}
