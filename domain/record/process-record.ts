import type { ExportSource } from "@/domain/ports/export-source";
import type { RunArchive } from "@/domain/ports/run-archive";
import type { Mark, RunRecord, SessionRecord } from "@/domain/runs/run";
import { SAMPLE_CHANNELS } from "@/domain/samples/sample";

/** With sixteen guns that is about 200 pages. */
export const RECORD_MAX_RACKS = 200;
export const RANGED_MEASURES = ["kV", "mA", "powderGs", "airM3h"] as const;

const PAGE_SAMPLES = 2000;

type Ranges = Record<(typeof RANGED_MEASURES)[number], { min: number; max: number }>;

export type GunEvidence = {
  session: SessionRecord;
  marks: Mark[];
  /** While powder flowed, since every pause of the trigger reads 0. Blank if it never did. */
  ranges: Ranges | null;
  /** Some of its samples are no longer stored. */
  samplesGone: boolean;
};

export type RackEvidence = { run: RunRecord; guns: GunEvidence[] };

type Sources = Pick<RunArchive, "marks"> & Pick<ExportSource, "samples">;

async function gunEvidence(sources: Sources, session: SessionRecord): Promise<GunEvidence> {
  const extremes = RANGED_MEASURES.map((name) => ({ name, min: Infinity, max: -Infinity }));
  let [found, afterMs, sprayed] = [0, Number.MIN_SAFE_INTEGER, false];
  while (found < session.samples) {
    const page = await sources.samples(session.id, afterMs, PAGE_SAMPLES);
    if (!page?.length) break;
    found += page.length;
    for (const sample of page) {
      afterMs = sample.offsetMs;
      if (sample.powder === 0) continue;
      sprayed = true;
      for (const range of extremes) {
        const { column, scale } = SAMPLE_CHANNELS[range.name];
        range.min = Math.min(range.min, sample[column] / scale);
        range.max = Math.max(range.max, sample[column] / scale);
      }
    }
  }
  const ranges = Object.fromEntries(extremes.map(({ name, ...range }) => [name, range])) as Ranges;
  return {
    session,
    marks: await sources.marks(session.id),
    ranges: sprayed ? ranges : null,
    samplesGone: found < session.samples,
  };
}

export type RecordReader = (runs: readonly RunRecord[]) => Promise<RackEvidence[]>;

/** What the guns did on each of these racks. */
export const createRecordReader =
  (sources: Sources): RecordReader =>
  async (runs) => {
    const racks: RackEvidence[] = [];
    for (const run of runs) {
      const guns: GunEvidence[] = [];
      for (const session of run.sessions) guns.push(await gunEvidence(sources, session));
      racks.push({ run, guns });
    }
    return racks;
  };
