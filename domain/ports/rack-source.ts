import type { WaitingRack } from "@/domain/jobs/weighing-queue";
import type { RunRecord } from "@/domain/runs/run";

/** Where a run is started: a group's board, or a gun's Live Control. */
export type Place = { groupId: string } | { serial: string };

/** What the booth looks up among its latest runs. Each read costs the same however long the history. */
export type RackSource = {
  /** In the order of recording. A colour change without a job is passed over. */
  lastOf(place: Place): Promise<RunRecord | null>;
  /** A job's latest completed racks, the newest first. */
  ofJob(jobId: string): Promise<RunRecord[]>;
  /** When a job's last run began; blank if it has none. */
  lastStartOf(jobId: string): Promise<number | null>;
  numberOf(runId: number): Promise<number | null>;
  /** The ids of the powders used lately, the latest first. */
  recentPowders(): Promise<string[]>;
  /** The racks started there that ended since `fromMs` and need a weight, the oldest first. */
  awaitingWeight(place: Place, fromMs: number): Promise<WaitingRack[]>;
};
