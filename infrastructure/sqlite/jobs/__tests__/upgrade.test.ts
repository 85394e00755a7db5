import { expect, it } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { createTables } from "@/infrastructure/sqlite/migrations/migrate";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createVirtualShop } from "@/test-support/virtual-shop";

it("makes jobs of a released database's names, and one powder of two that share a name", async () => {
  const sql = connectNodeSqlite(":memory:");
  await createTables(sql, 3);
  await sql.script(
    "PRAGMA user_version = 3; INSERT INTO powder VALUES (0, 'new', 'Black', 3, NULL)",
  );
  const recorded = [
    ["Straße", "old", 0.5],
    ["", null, null],
    ["STRASSE", "old", 0.6],
    ["Straße", null, null],
    ...Array.from({ length: 120 }, (_, at) => [`Job ${at}`, "new", null]),
  ];
  for (const [at, [job, powderId, areaM2]] of recorded.entries()) {
    await sql.run(
      `INSERT INTO run (isDemo, startedAt, endedAt, job, powderId, powderName, currency, deletedSessions,
         deletedCoatedKg, incomplete, needsWeight, weighIn, note)
       VALUES (0, ?, ?, ?, ?, ?, 'EUR', 0, 0, 0, 0, ?, '')`,
      [
        at,
        at + 1,
        job,
        powderId,
        powderId && "black",
        JSON.stringify({ ...BLANK_WEIGH_IN, areaM2 }),
      ],
    );
  }
  const { jobs, runs } = (await createVirtualShop({ sql })).workspace;
  expect(jobs.get()).toHaveLength(121);
  expect(jobs.get()[0].name).toBe("Job 119");
  expect(jobs.named("strasse")).toMatchObject({ name: "Straße", areaM2: 0.6, powderId: "new" });
  expect(await Promise.all([1, 2, 3, 4].map(runs.get))).toMatchObject([
    { job: { name: "Straße" }, rack: 1, powder: { id: "new" }, weighIn: { areaM2: 0.5 } },
    { job: null, rack: null },
    { job: { name: "Straße" }, rack: 2 },
    { job: { name: "Straße" }, rack: 3 },
  ]);
});
