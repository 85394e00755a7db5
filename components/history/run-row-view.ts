import { isSameDay } from "date-fns/isSameDay";
import { efficiencyHeadline } from "@/components/efficiency/headline-view";
import { standingMark } from "@/components/efficiency/standing-view";
import { gunNames, openSince, placeInJob, runTitle } from "@/components/runs/run-title-view";
import { openRunState, type StateMark } from "@/components/runs/totals-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { lacksWeight } from "@/domain/analysis/run-facts";
import { standingOf, type Usual } from "@/domain/analysis/usual";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage, sessionUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

/** What a list's rows have in common: a gun, whose own share they show, or a job, which they do not name. */
export type RowContext = { serial?: string | null; inJob?: boolean };

type RowFacts = RowContext & { silent?: readonly string[]; usual?: Usual | null };

const NOTE_SHOWN = 60;

type RunRowView = {
  title: string;
  detail: string;
  powder: string;
  cost: string;
  /** The efficiency, or why there is none. Blank for a run that sprayed nothing. */
  outcome: StateMark | null;
  /** The start of its note. */
  note: string | null;
  spoken: string;
  /** Blank while the run is open. */
  menuLabel: string | null;
};

function outcomeOf(
  run: RunRecord,
  { usual = null, silent = [] }: RowFacts,
  wording: Wording,
): StateMark | null {
  if (run.endedAt === null) return openRunState({ record: run, silent }, wording);
  const { t } = wording;
  const result = runEfficiency(run);
  if (lacksWeight(result))
    return { label: t("history.needsWeight"), icon: "scale", tone: "powder" };
  if (result.efficiencyPct === null) return null;
  const standing = standingOf(run, usual);
  const label = dotted(
    efficiencyHeadline(run, wording).text,
    (standing === "low" || standing === "high") && t(`efficiency.standing.${standing}Word`),
    result.estimate && t("efficiency.marker.estimate"),
    result.over100 && t("efficiency.marker.over100"),
  );
  return result.plausible
    ? { label, ...standingMark(standing) }
    : { label, icon: "warning", tone: "loss" };
}

/** A run is listed under the day on which it ended, so a start on another day is named. */
function spanOf(run: RunRecord, wording: Wording): string {
  const { t, format } = wording;
  const { startedAt, endedAt } = run;
  if (endedAt === null) return openSince(run, wording);
  if (isSameDay(startedAt, endedAt)) return format.timeRange(startedAt, endedAt);
  return t("history.between", {
    from: format.instant("dayTime", startedAt),
    to: format.instant("dayTime", endedAt),
  });
}

/** A job's racks differ by their number, so that is in the title. */
function titleOf(run: RunRecord, { inJob }: RowContext, wording: Wording): string {
  const [name, place] = [runTitle(run, wording), placeInJob(run, wording)];
  if (!inJob) return dotted(name, place);
  return run.colourChange ? name : place || name;
}

/** The time leads, since that is what the eye runs down. A job stands for its guns and powder. */
function detailOf(run: RunRecord, { inJob }: RowContext, wording: Wording): string {
  const named = run.job || run.colourChange;
  const parts = run.colourChange ? null : run.weighIn.parts;
  return dotted(
    spanOf(run, wording),
    run.cutOff && wording.t("mending.cutOff.mark"),
    named && run.group?.name,
    (run.group ? !named : named) && gunNames(run.sessions, wording),
    !inJob && run.customer,
    run.orderNumber,
    (!run.job || run.colourChange) && run.powder?.name,
    inJob && !!parts && wording.format.unbroken(wording.t("history.parts", { count: parts })),
  );
}

function noteOf({ note }: RunRecord): string | null {
  const letters = [...note.replace(/\s+/g, " ")];
  const start = letters.slice(0, NOTE_SHOWN).join("");
  return letters.length > NOTE_SHOWN ? `${start}…` : start || null;
}

export function runRowView(run: RunRecord, wording: Wording, context: RowFacts = {}): RunRowView {
  const { t, format } = wording;
  const own = run.sessions.length > 1 && run.sessions.find(({ gun }) => gun.id === context.serial);
  const { powderKg, costs, incomplete } = own ? sessionUsage(run, own) : runUsage(run);
  const title = titleOf(run, context, wording);
  const detail = dotted(
    detailOf(run, context, wording),
    own && t("history.shareOf", { gun: own.gun.name }),
  );
  const note = noteOf(run);
  const powder = format.amount("mass", powderKg);
  const { credit, netCost } = runEfficiency(run);
  const net =
    credit &&
    !context.serial &&
    t("efficiency.net", { cost: format.money(netCost, costs.currency) });
  const money = net || format.money(costs.total, costs.currency);
  const cost = format.atLeast(money, incomplete || costs.unpriced);
  const outcome = outcomeOf(run, context, wording);
  const time = format.instant("dateTime", run.startedAt);
  return {
    title,
    detail,
    powder,
    cost,
    outcome,
    note,
    spoken: dotted(
      title,
      detail,
      powder,
      cost,
      outcome?.label,
      note && t("history.note", { note }),
    ),
    menuLabel: run.endedAt === null ? null : t("history.menu", { title, time }),
  };
}
