import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { RunRecord } from "@/domain/runs/run";

const NAMED_GUNS_MAX = 2;

/** "A1, A2", or "5 guns" where the names would not fit. */
export function gunNames(sessions: readonly { gun: { name: string } }[], { t }: Wording): string {
  return sessions.length > NAMED_GUNS_MAX
    ? t("runs.guns", { count: sessions.length })
    : sessions.map((session) => session.gun.name).join(", ");
}

const placeOf = (run: RunRecord, wording: Wording): string =>
  run.group?.name ?? gunNames(run.sessions, wording);

/** The job; without one, the group or the gun. */
export const runTitle = (run: RunRecord, wording: Wording): string =>
  run.colourChange
    ? wording.t("jobs.colourChange.title")
    : (run.job?.name ?? placeOf(run, wording));

/** "Rack 3", or for a colour change "for Doors"; empty without a job. */
export function placeInJob({ job, rack, colourChange }: RunRecord, { t, format }: Wording): string {
  if (colourChange) return job ? t("jobs.colourChange.forJob", { job: job.name }) : "";
  return rack === null ? "" : format.unbroken(t("jobs.rack", { number: String(rack) }));
}

/** With its day, since an interrupted run stays open until someone finishes it. */
export const openSince = ({ startedAt }: RunRecord, { t, format }: Wording): string =>
  t("runs.since", {
    day: format.instant("day", startedAt),
    time: format.instant("time", startedAt),
  });

/** "Booth 1 · 10 guns · 11:02–11:07 · 5 min 12 s". It does not repeat the title. */
export function runSubtitle(
  run: RunRecord,
  wording: Wording,
  { dated = false }: { dated?: boolean } = {},
): string {
  const { t, format } = wording;
  const { startedAt, endedAt } = run;
  return dotted(
    placeInJob(run, wording),
    (run.job || run.colourChange) && placeOf(run, wording),
    run.group && t("runs.guns", { count: run.sessions.length }),
    dated && format.instant("date", startedAt),
    endedAt === null
      ? openSince(run, wording)
      : dotted(format.timeRange(startedAt, endedAt), format.duration(endedAt - startedAt)),
  );
}
