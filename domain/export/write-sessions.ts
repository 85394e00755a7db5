import { type ExportRequest, takesGun } from "@/domain/export/export-request";
import { runRow, sessionRows } from "@/domain/export/export-rows";
import type { FileLayout } from "@/domain/export/layouts";
import type { Timestamps } from "@/domain/export/timestamps";
import type { OutgoingFile } from "@/domain/ports/device-features";
import type { ExportSnapshot, ExportSource } from "@/domain/ports/export-source";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import type { Sample } from "@/domain/samples/sample";

const PAGE_SAMPLES = 1000;
/** This much text is written at once, and then the screen and the recorder get their turn. */
const CHUNK_CHARACTERS = 64_000;

/** Stops the writing from any depth. */
export class Halt {
  readonly reason: "cancelled" | "sessionDeleted";

  constructor(reason: Halt["reason"]) {
    this.reason = reason;
  }
}

type Writing = {
  request: ExportRequest;
  source: ExportSource;
  snapshot: ExportSnapshot;
  layout: FileLayout;
  times: Timestamps;
  file: OutgoingFile;
  isCancelled(): boolean;
  onChunk(rowsSoFar: number): void;
};

// A real timer, since this waits for the event loop and not for the shop's time.
const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** No more than the session had at the snapshot, so that a growing one agrees with its totals. */
async function eachPage(
  source: ExportSource,
  session: SessionRecord,
  take: (samples: Sample[]) => Promise<void>,
): Promise<void> {
  let afterOffsetMs = Number.MIN_SAFE_INTEGER;
  for (let left = session.samples; left > 0; left -= PAGE_SAMPLES) {
    const page = await source.samples(session.id, afterOffsetMs, Math.min(left, PAGE_SAMPLES));
    if (!page) throw new Halt("sessionDeleted");
    const last = page[page.length - 1];
    if (!last) return;
    afterOffsetMs = last.offsetMs;
    await take(page);
  }
}

/** Streams the snapshot into the file, and gives the number of rows. It may throw a `Halt`. */
export async function writeSessions(writing: Writing): Promise<number> {
  const { request, source, snapshot, layout, times, file } = writing;
  let unwritten = "";
  let rows = 0;
  // Asked for ahead, so that it is due by the time that a chunk is ready.
  let turn = nextTurn();

  function haltIfCancelled(): void {
    if (writing.isCancelled()) throw new Halt("cancelled");
  }

  async function add(text: string, newRows: number): Promise<void> {
    unwritten += text;
    rows += newRows;
    if (unwritten.length >= CHUNK_CHARACTERS) {
      await turn;
      file.append(unwritten);
      unwritten = "";
      writing.onChunk(rows);
      turn = nextTurn();
    }
    haltIfCancelled();
  }

  async function addRun(run: RunRecord): Promise<void> {
    const sessions = run.sessions.filter(({ gun }) => takesGun(request, gun.id));
    if (sessions.length === 0) return;
    const taken =
      request.content === "runs" ? [runRow(run, times)] : sessionRows(run, sessions, times);
    if (request.content !== "samples") {
      return add(taken.map((row) => layout.row(row).opening).join(""), taken.length);
    }
    for (const row of taken) {
      const text = layout.row(row);
      const rowsBefore = rows;
      await add(text.opening, 0);
      if (row.session)
        await eachPage(source, row.session, (page) => add(text.page(page), page.length));
      await add(text.closing(), rows > rowsBefore ? 0 : 1);
    }
  }

  for (let runs = await snapshot.nextRuns(); runs.length > 0; runs = await snapshot.nextRuns()) {
    for (const run of runs) await addRun(run);
    haltIfCancelled();
  }
  haltIfCancelled();
  file.append(unwritten + layout.closing);
  return rows;
}
