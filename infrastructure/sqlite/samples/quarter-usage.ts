import type { Sample } from "@/domain/samples/sample";
import { countIntoQuarter, type Tally } from "@/domain/samples/tally";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { readSamples } from "@/infrastructure/sqlite/samples/samples";

const PAGE = 5000;

export async function addQuarterUsage(
  sql: SqlDriver,
  isDemo: number,
  runId: number,
  quarters: ReadonlyMap<number, Tally>,
  sign: 1 | -1 = 1,
): Promise<void> {
  for (const [quarter, { powder, air, energy, countedMs }] of quarters) {
    await sql.run(
      `INSERT INTO quarterUsage VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO UPDATE SET
         powder = powder + excluded.powder, air = air + excluded.air,
         energy = energy + excluded.energy, countedMs = countedMs + excluded.countedMs`,
      [isDemo, quarter, runId, sign * powder, sign * air, sign * energy, sign * countedMs],
    );
  }
}

/** Roll-ups are kept per run, so a session's part of them is counted again from its samples. */
export async function subtractSessionUsage(
  sql: SqlDriver,
  isDemo: number,
  runId: number,
  session: { id: number; startedAt: number },
): Promise<void> {
  const quarters = new Map<number, Tally>();
  let earlier: Sample | undefined;
  let page: Sample[];
  do {
    page = await readSamples(sql, session.id, earlier?.offsetMs ?? -1, PAGE);
    for (const sample of page) {
      if (earlier) countIntoQuarter(quarters, session.startedAt, earlier, sample.offsetMs);
      earlier = sample;
    }
  } while (page.length === PAGE);
  await addQuarterUsage(sql, isDemo, runId, quarters, -1);
  await sql.run("DELETE FROM quarterUsage WHERE runId = ? AND countedMs = 0", [runId]);
}
