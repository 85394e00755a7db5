import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import type { Played } from "@/scenarios/played";

export type Report = { [key: string]: Report | number | string | boolean | null };

/** Some keys of the report. `runs` are the stored ones, by the story's names for them. */
export type ReportPart = (
  played: Played,
  runs: ReadonlyMap<string, RunRecord>,
) => Report | Promise<Report>;

/** Adds keys to each entry of `runs`. */
export const forEachRun =
  (figures: (run: RunRecord, played: Played) => Report | Promise<Report>): ReportPart =>
  async (played, runs) => {
    const report: Report = {};
    for (const [name, run] of runs) report[name] = await figures(run, played);
    return { runs: report };
  };

/** Adds keys to each entry of `sessions`. */
export const forEachSession =
  (
    figures: (run: RunRecord, session: SessionRecord, played: Played) => Report | Promise<Report>,
  ): ReportPart =>
  async (played, runs) => {
    const report: Report = {};
    for (const [name, run] of runs) {
      for (const session of run.sessions) {
        report[`${name}/${session.gun.name}`] = await figures(run, session, played);
      }
    }
    return { sessions: report };
  };
