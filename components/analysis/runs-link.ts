import type { RunFilter } from "@/domain/history/history-filter";

/** Where a row, a bar or a point leads. */
export type RunsLink = RunFilter & { title: string };

export type OpensRuns = { onOpenRuns(link: RunsLink): void };
