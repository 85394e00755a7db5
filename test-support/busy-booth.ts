import { sumTallies } from "@/domain/samples/tally";
import { writeRun } from "@/infrastructure/sqlite/runs/run-rows";
import { putQuarters } from "@/infrastructure/sqlite/samples/quarter-usage";
import { jobRef, sprayingSession, weighedRun } from "@/test-support/weighed-run";

const RACKS_A_DAY = 22;
const QUARTER_MS = 900_000;

/** Stores the runs and roll-ups, without samples, of eight guns that coat 8,030 racks a year. */
export async function storeBusyDays(sql, firstDayAt, days) {
  await sql.script("BEGIN");
  for (let rack = 0; rack < days * RACKS_A_DAY; rack += 1) {
    const startedAt =
      firstDayAt +
      Math.floor(rack / RACKS_A_DAY) * 86_400_000 +
      (32 + (rack % RACKS_A_DAY)) * QUARTER_MS;
    const id = startedAt / QUARTER_MS;
    const endedAt = startedAt + 250_000;
    const recipe = { id: `recipe-${rack % 4}`, name: `Recipe ${rack % 4}` };
    const sessions = Array.from({ length: 8 }, (_, gun) =>
      sprayingSession(gun + 1, 0.5 + ((rack + gun) % 97) / 997, {
        ...{ id: id * 8 + gun, recipe, startedAt, endedAt },
        ...{ firstSampleAt: startedAt, lastSampleAt: endedAt },
      }),
    );
    const weighIn = rack % 5 ? { depositedKg: 2.2 + (rack % 4) / 7, parts: 20, areaM2: 1 } : {};
    await writeRun(
      sql,
      0,
      weighedRun(sessions, weighIn, { id, startedAt, endedAt, job: jobRef(`Job ${rack % 41}`) }),
    );
    const tally = sumTallies(sessions.map((session) => session.tally));
    await putQuarters(sql, 0, id, new Map([[id, tally]]));
  }
  await sql.script("COMMIT");
}
