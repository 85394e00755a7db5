import type { TimeSource } from "@/core/clock";
import { identityOf, summariesOf } from "@/domain/export/columns";
import {
  type ExportCount,
  type ExportRequest,
  type ExportScope,
  takesDevice,
} from "@/domain/export/export-request";
import { exportFileName } from "@/domain/export/file-name";
import { csvLayout, type FileLayout, jsonLayout } from "@/domain/export/layouts";
import { createTimestamps, type Timestamps } from "@/domain/export/timestamps";
import type { OutgoingFile, OutgoingFiles } from "@/domain/ports/device-features";
import type { ExportSnapshot, ExportSource } from "@/domain/ports/export-source";
import type { Recorder } from "@/domain/recording/recorder";
import type { SessionRecord } from "@/domain/recording/run";
import type { Sample } from "@/domain/recording/sample";

const PAGE_SAMPLES = 1000;
/** This much text is written at once, and then the screen and the recorder get their turn. */
const CHUNK_CHARACTERS = { summaries: 12_000, samples: 64_000 };
const MIME_TYPES = { csv: "text/csv", json: "application/json" };

export type ExportProgress = { rows: number; of: number };

export type ExportControls = {
  signal?: { readonly aborted: boolean };
  onProgress?: (progress: ExportProgress) => void;
  /** Where an iPad's share sheet points. */
  anchor?: { x: number; y: number };
};

export type ExportOutcome =
  | { status: "shared"; fileName: string; rows: number }
  | { status: "cancelled" }
  | { status: "empty" };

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
};

/** Stops the writing from any depth. */
class Halt {
  readonly reason: "cancelled" | "sessionDeleted";

  constructor(reason: Halt["reason"]) {
    this.reason = reason;
  }
}

// A real timer, since this waits for the event loop and not for the shop's time.
const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

export function createExporter({ source, files, clock, recorder }: Needs): Exporter {
  const { isDemo } = source;

  async function snapshotOf(scope: ExportScope): Promise<ExportSnapshot> {
    // When storage fails, what it holds can still be saved; a run that it lags behind is open there.
    await recorder.flush().catch(() => undefined);
    return source.snapshot(scope);
  }

  function layoutOf(request: ExportRequest, times: Timestamps): FileLayout {
    if (request.format === "csv") return csvLayout(request.content, request.dialect, times);
    const about = {
      format_version: 1,
      content: request.content,
      demo: isDemo,
      exported_local: times.local(clock.now()),
      exported_utc: times.utc(clock.now()),
      from_utc: request.fromMs === null ? null : times.utc(request.fromMs),
      until_utc: request.toMs === null ? null : times.utc(request.toMs),
      device_serials: request.deviceIds,
    };
    return jsonLayout(request.content, about, times);
  }

  /** No more than the session had at the snapshot, so that a growing one agrees with its totals. */
  async function eachPage(
    session: SessionRecord,
    take: (samples: Sample[]) => Promise<void>,
  ): Promise<void> {
    let afterOffsetMs = Number.MIN_SAFE_INTEGER;
    for (let left = session.samples; left > 0; left -= PAGE_SAMPLES) {
      const page = await source.samples(session.id, afterOffsetMs, Math.min(left, PAGE_SAMPLES));
      if (!page) throw new Halt("sessionDeleted");
      afterOffsetMs = page[page.length - 1]?.offsetMs ?? afterOffsetMs;
      await take(page);
    }
  }

  async function fill(
    file: OutgoingFile,
    snapshot: ExportSnapshot,
    request: ExportRequest,
    { signal, onProgress }: ExportControls,
  ): Promise<number> {
    const times = createTimestamps();
    const layout = layoutOf(request, times);
    let unwritten = "";
    let rows = 0;

    async function add(text: string, newRows: number): Promise<void> {
      unwritten += text;
      rows += newRows;
      if (unwritten.length >= CHUNK_CHARACTERS[request.content]) {
        file.append(unwritten);
        unwritten = "";
        onProgress?.({ rows, of: snapshot.count.rows[request.content] });
        await nextTurn();
      }
      if (signal?.aborted) throw new Halt("cancelled");
    }

    for (let runs = await snapshot.nextRuns(); runs.length > 0; runs = await snapshot.nextRuns()) {
      for (const run of runs) {
        const sessions = run.sessions.filter(({ device }) => takesDevice(request, device.id));
        if (sessions.length === 0) continue;
        const summaryOf = summariesOf(run, times);
        for (const session of sessions) {
          const text = layout.session({
            identity: identityOf(run, session),
            summary: summaryOf(session, session === sessions[0]),
            startedAt: session.startedAt,
          });
          const sampled = request.content === "samples" && session.samples > 0;
          await add(text.opening, sampled ? 0 : 1);
          if (sampled) await eachPage(session, (page) => add(text.page(page), page.length));
          await add(text.closing(), 0);
        }
      }
      await add("", 0);
    }
    if (signal?.aborted) throw new Halt("cancelled");
    file.append(unwritten + layout.closing);
    return rows;
  }

  async function share(
    request: ExportRequest,
    controls: ExportControls = {},
  ): Promise<ExportOutcome> {
    files.removeAll();
    const snapshot = await snapshotOf(request);
    const fileName = exportFileName(request, isDemo, clock.now());
    const file = files.create(fileName, MIME_TYPES[request.format]);
    try {
      const rows = await fill(file, snapshot, request, controls);
      if (rows === 0) {
        file.discard();
        return { status: "empty" };
      }
      await file.share(controls.anchor);
      return { status: "shared", fileName, rows };
    } catch (error) {
      file.discard();
      if (!(error instanceof Halt)) throw error;
      // Half of a deleted session is in the file by now, so the file starts again without it.
      return error.reason === "cancelled" ? { status: "cancelled" } : share(request, controls);
    }
  }

  return { count: async (scope) => (await snapshotOf(scope)).count, share };
}
