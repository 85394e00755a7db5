import type { ExportCount, ExportScope } from "@/domain/export/export-request";
import type { RunRecord } from "@/domain/runs/run";
import type { Sample } from "@/domain/samples/sample";

/** What was stored at one instant. Runs that start or grow after it add nothing. */
export type ExportSnapshot = {
  count: ExportCount;
  /** Whole runs in the order in which they ended, the open ones last; then an empty page. */
  nextRuns(): Promise<RunRecord[]>;
};

export type ExportSource = {
  isDemo: boolean;
  /** Quick, and so a lower bound for a long history without a first day. */
  count(scope: ExportScope): Promise<ExportCount>;
  snapshot(scope: ExportScope): Promise<ExportSnapshot>;
  /** One page, in order; blank once the session has been deleted. */
  samples(sessionId: number, afterOffsetMs: number, limit: number): Promise<Sample[] | null>;
};
