import type { TimeSource } from "@/core/clock";
import type { ExportCount, ExportRequest, ExportScope } from "@/domain/export/export-request";
import { outgoingName } from "@/domain/export/file-name";
import { csvLayout, type FileLayout, jsonLayout } from "@/domain/export/layouts";
import { createTimestamps, type Timestamps } from "@/domain/export/timestamps";
import { Halt, writeSessions } from "@/domain/export/write-sessions";
import type { JobList } from "@/domain/jobs/job";
import type { Catalogues } from "@/domain/ports/catalogue";
import type { OutgoingFile, OutgoingFiles } from "@/domain/ports/device-features";
import type { ExportSnapshot, ExportSource } from "@/domain/ports/export-source";
import type { RunHistory } from "@/domain/ports/run-history";
import type { Recorder } from "@/domain/recording/recorder";

const MIME_TYPES = { csv: "text/csv", json: "application/json" };

export type ExportProgress = { rows: number; of: number };

type ExportControls = {
  signal?: { readonly aborted: boolean };
  onProgress?: (progress: ExportProgress) => void;
  /** Where an iPad's share sheet points. */
  anchor?: { x: number; y: number };
};

export type ExportOutcome =
  { status: "shared"; rows: number } | { status: "cancelled" } | { status: "empty" };

export type Exporter = {
  count(scope: ExportScope): Promise<ExportCount>;
  /** Writes the file and offers it. Unless it ends as shared, no file is left. */
  share(request: ExportRequest, controls?: ExportControls): Promise<ExportOutcome>;
};

type Needs = {
  source: ExportSource;
  files: OutgoingFiles;
  clock: TimeSource;
  recorder: Pick<Recorder, "flush">;
  jobs: Pick<JobList, "find">;
  groups: Catalogues["groups"];
  history: Pick<RunHistory, "names">;
};

export function createExporter(needs: Needs): Exporter {
  const { source, files, clock, recorder, jobs, history } = needs;
  const { isDemo } = source;

  // When storage fails, what it holds can still be saved; a run that it lags behind is open there.
  const flush = (): Promise<void> => recorder.flush().catch(() => undefined);

  async function groupName(id: string): Promise<string> {
    const group =
      needs.groups.find(id) ?? (await history.names()).groups.find((one) => one.id === id);
    return group?.name ?? id;
  }

  async function layoutOf(request: ExportRequest, times: Timestamps): Promise<FileLayout> {
    if (request.format === "csv") return csvLayout(request.content, request.dialect, times);
    const about = {
      format_version: 1,
      content: request.content,
      demo: isDemo,
      exported_local: times.local(clock.now()),
      exported_utc: times.utc(clock.now()),
      from_utc: request.fromMs === null ? null : times.utc(request.fromMs),
      until_utc: request.toMs === null ? null : times.utc(request.toMs),
      device_serials: request.serials,
      job: request.jobId ? (jobs.find(request.jobId)?.name ?? request.jobId) : null,
      group: request.groupId ? await groupName(request.groupId) : null,
      search: request.search ?? null,
      needs_weight: request.needsWeight ?? false,
    };
    return jsonLayout(request.content, about, times);
  }

  async function fill(
    file: OutgoingFile,
    snapshot: ExportSnapshot,
    request: ExportRequest,
    { signal, onProgress }: ExportControls,
  ): Promise<number> {
    const times = createTimestamps();
    return writeSessions({
      request,
      source,
      snapshot,
      layout: await layoutOf(request, times),
      times,
      file,
      isCancelled: () => signal?.aborted === true,
      onChunk: (rows) => onProgress?.({ rows, of: snapshot.count.rows[request.content] }),
    });
  }

  async function share(
    request: ExportRequest,
    controls: ExportControls = {},
  ): Promise<ExportOutcome> {
    files.removeAll();
    await flush();
    const snapshot = await source.snapshot(request);
    const kind = request.content === "summaries" ? "sessions" : request.content;
    const fileName = outgoingName(kind, request.format, isDemo, clock.now());
    const file = files.create(fileName, MIME_TYPES[request.format]);
    try {
      const rows = await fill(file, snapshot, request, controls);
      if (rows === 0) {
        file.discard();
        return { status: "empty" };
      }
      await file.share(controls.anchor);
      return { status: "shared", rows };
    } catch (error) {
      file.discard();
      if (!(error instanceof Halt)) throw error;
      // Half of a deleted session is in the file by now, so the file starts again without it.
      return error.reason === "cancelled" ? { status: "cancelled" } : share(request, controls);
    }
  }

  return { count: (scope) => flush().then(() => source.count(scope)), share };
}
