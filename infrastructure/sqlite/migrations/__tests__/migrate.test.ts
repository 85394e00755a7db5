import { expect, it, onTestFinished } from "vitest";
import { connectDatabase } from "@/infrastructure/sqlite/migrations/migrate";
import { MIGRATIONS } from "@/infrastructure/sqlite/migrations/schema";
import { REWRITE_FIGURES } from "@/infrastructure/sqlite/migrations/steps/stale-runs";
import { createSteadyShop } from "@/test-support/steady-shop";

const RUNS = 450;

async function shopAwaiting(...steps) {
  const shop = await createSteadyShop();
  for (let count = 0; count < RUNS; count += 1) {
    const runId = shop.record();
    await shop.seconds(2);
    await shop.workspace.recorder.stop(runId);
  }
  const known = MIGRATIONS.length;
  MIGRATIONS.push(...steps);
  onTestFinished(() => MIGRATIONS.splice(known));
  return { sql: shop.sql, all: (query) => shop.sql.connection.prepare(query).all() };
}

/** Opens again and again, and is cut off at its second commit each time. */
async function openThroughKills(sql) {
  for (let kills = 0; ; kills += 1) {
    let commits = 0;
    const script = (text) =>
      text === "COMMIT" && ++commits > 1 ? Promise.reject(new Error("killed")) : sql.script(text);
    try {
      await connectDatabase({ ...sql, script });
      return kills;
    } catch (error) {
      expect(error.message).toBe("killed");
    }
  }
}

async function noteHundredRuns(sql) {
  await sql.script(
    "UPDATE run SET note = note || 'x' WHERE id IN (SELECT id FROM run WHERE note = '' LIMIT 100)",
  );
  return (await sql.rows("SELECT count(*) AS runs FROM run WHERE note = ''", []))[0].runs;
}

it("finishes long work and the rewrite of figures, though killed after every piece", async () => {
  const spoil = `UPDATE run SET needsWeight = 0, incomplete = 1; ${REWRITE_FIGURES}`;
  const { sql, all } = await shopAwaiting(spoil, noteHundredRuns);
  const before = all("SELECT * FROM run");
  expect(await openThroughKills(sql)).toBe(8);
  expect(all("SELECT * FROM run")).toEqual(
    before.map((run) => ({ ...run, note: "x", searchText: "x" })),
  );
  expect(all("PRAGMA user_version")).toEqual([{ user_version: MIGRATIONS.length }]);
});

it("rewrites once, after the last step, and tells how far it has got", async () => {
  const { sql } = await shopAwaiting(
    `${REWRITE_FIGURES} ALTER TABLE run RENAME note TO remark;`,
    `${REWRITE_FIGURES} ALTER TABLE run RENAME remark TO note;`,
  );
  const told = [];
  await connectDatabase(sql, (progress) => told.push(progress));
  expect(told).toEqual([0, 0.8].map((share) => ({ step: 3, steps: 3, share })));
});

it("passes over a run whose text is damaged", async () => {
  const { sql, all } = await shopAwaiting(
    `UPDATE run SET needsWeight = 0; UPDATE run SET weighIn = '{"me' WHERE id = 7; ${REWRITE_FIGURES}`,
  );
  await connectDatabase(sql);
  expect(all("SELECT id FROM run WHERE NOT needsWeight")).toEqual([{ id: 7 }]);
});
