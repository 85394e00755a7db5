import { describe, expect, it } from "vitest";
import { NO_FILTER } from "@/domain/history/history-filter";
import { createRunHistory } from "@/infrastructure/sqlite/history/history-pages";
import { connectDatabase } from "@/infrastructure/sqlite/migrations/migrate";
import { writeRun } from "@/infrastructure/sqlite/runs/run-rows";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

const MINUTE = 60_000;

/** Run `id` of a made-up history. Ids do not follow time, and runs end in pairs at one instant. */
function runNumber(id) {
  const endedAt = 1e12 - Math.floor(id / 2) * MINUTE;
  const guns = id % 1100 === 0 ? ["rare"] : id % 3 === 0 ? ["C"] : ["A", "B"];
  const sessions = guns.map((gun, at) =>
    sprayingSession(id * 2 + at, 1, {
      gun: { id: gun, name: `${gun} ${id}` },
      endedAt: endedAt - at,
    }),
  );
  const group = guns.length > 1 && id % 5 > 0 ? { id: "booth", name: `Booth ${id}` } : null;
  const weighIn = { depositedKg: id % 7 === 0 ? null : 0.5 };
  return weighedRun(sessions, weighIn, { id, startedAt: endedAt - 5 * MINUTE, endedAt, group });
}

async function openHistory(size) {
  const sql = connectNodeSqlite();
  const statements = [];
  const database = await connectDatabase({
    ...sql,
    rows(text, params) {
      statements.push([text, params]);
      return sql.rows(text, params);
    },
  });
  const runs = Array.from({ length: size }, (_, at) => runNumber(at + 1));
  await database.write(async (writing) => {
    for (const run of runs) await writeRun(writing, 0, run);
    const demoGun = sprayingSession(1e6, 1, { gun: { id: "demo", name: "Demo" } });
    await writeRun(
      writing,
      1,
      weighedRun([demoGun], {}, { id: 1e6, group: { id: "d", name: "D" } }),
    );
  });
  return { sql, database, runs, statements, history: createRunHistory({ database, isDemo: 0 }) };
}

async function idsOfAllPages(read) {
  const ids = [];
  let next = null;
  do {
    const page = await read(next);
    ids.push(...page.runs.map((run) => run.id));
    next = page.next;
  } while (next);
  return ids;
}

const newestFirst = (runs) =>
  [...runs].sort((a, b) => b.endedAt - a.endedAt || b.id - a.id).map((run) => run.id);

const FILTERS = [null, "B", "C", "rare", "demo"].flatMap((serial) =>
  [null, "booth"].flatMap((groupId) =>
    [false, true].flatMap((needsWeight) =>
      [null, 1e12 - 1100 * MINUTE].flatMap((fromMs) =>
        [null, 1e12 - 21 * MINUTE].map((toMs) => ({
          serial,
          groupId,
          needsWeight,
          fromMs,
          toMs,
        })),
      ),
    ),
  ),
);

describe("a history of 2,500 runs", async () => {
  const { sql, runs, statements, history } = await openHistory(2500);

  it("lists each run that a filter admits once, newest first, with any mix of filters", async () => {
    for (const filter of FILTERS) {
      const admitted = runs.filter(
        (run) =>
          run.endedAt >= (filter.fromMs ?? 0) &&
          run.endedAt < (filter.toMs ?? Infinity) &&
          (!filter.needsWeight || run.weighIn.depositedKg === null) &&
          (!filter.groupId || run.group?.id === filter.groupId) &&
          (!filter.serial || run.sessions.some((one) => one.gun.id === filter.serial)),
      );
      const listed = await idsOfAllPages((after) => history.page(filter, after));
      expect(listed, JSON.stringify(filter)).toEqual(newestFirst(admitted));
    }
  });

  it("finds a gun's few old runs on the first page", async () => {
    const page = await history.page({ ...NO_FILTER, serial: "rare" }, null);
    expect([page.runs.map((run) => run.id), page.next]).toEqual([[1100, 2200], null]);
  });

  it("says on the first page that nothing matches", async () => {
    for (const mix of [
      { serial: "C", groupId: "booth" },
      { serial: "rare", needsWeight: true },
    ]) {
      expect(await history.page({ ...NO_FILTER, ...mix }, null)).toEqual({
        runs: [],
        openIds: [],
        next: null,
      });
    }
  });

  it("names every recorded gun and group as its latest run did", async () => {
    const { guns, groups } = await history.names();
    expect(guns.map((gun) => gun.name)).toEqual(["A 1", "B 1", "C 3", "rare 1100"]);
    expect(groups).toEqual([{ id: "booth", name: "Booth 1" }]);
  });

  it("reads through an index that holds a filter, and sorts no more than a page", async () => {
    const plansOf = async (read) => {
      statements.length = 0;
      await read();
      return statements.map(([text, params]) =>
        sql.connection
          .prepare(`EXPLAIN QUERY PLAN ${text}`)
          .all(params)
          .map((step) => step.detail)
          .join("\n"),
      );
    };
    for (const filter of FILTERS) {
      const plans = await plansOf(() => history.page(filter, null));
      for (const plan of plans) expect(plan).not.toMatch(/SCAN (run|session|gunFigures)/);
      const [, walk] = plans[0].split("LIST SUBQUERY");
      const held = [
        filter.serial && "serial",
        filter.groupId && "groupId",
        filter.needsWeight && "needsWeight",
      ];
      expect(walk.split("\n")[1]).toMatch(
        new RegExp(`^SEARCH .*(${held.filter(Boolean).join("|")})=\\?`),
      );
      if (filter.fromMs) expect(walk).toContain("endedAt>?");
      if (filter.toMs) expect(walk).toContain("endedAt<?");
      expect(plans[0].match(/B-TREE/g)).toHaveLength(1);
    }
    for (const plan of await plansOf(history.names)) {
      expect(plan).not.toMatch(/SCAN (run|session|gunFigures)|B-TREE|SEARCH run.*\(isDemo=\?\)/);
    }
  });
});

it("takes a run off a gun's list of missing weights once it is weighed", async () => {
  const { database, runs, history } = await openHistory(14);
  const filter = { ...NO_FILTER, serial: "A", needsWeight: true };
  const listed = () => idsOfAllPages((after) => history.page(filter, after));
  expect(await listed()).toEqual([7, 14]);
  await database.write((sql) => writeRun(sql, 0, { ...runs[6], weighIn: runs[0].weighIn }));
  expect(await listed()).toEqual([14]);
});

it("holds an open run by its last sample, and never as needing a weight", async () => {
  const { database, history } = await openHistory(0);
  await database.write((sql) => writeRun(sql, 0, weighedRun([1], {}, { endedAt: null })));
  const pageOf = (filter) => history.page(filter, null);
  for (const filter of [{}, { fromMs: 250_000 }, { serial: "gun-1" }]) {
    expect(await pageOf(filter)).toEqual({ runs: [], openIds: [1], next: null });
  }
  for (const filter of [
    { toMs: 250_000 },
    { needsWeight: true },
    { serial: "x" },
    { groupId: "g" },
  ]) {
    expect((await pageOf(filter)).openIds).toEqual([]);
  }
});

it("lists a gun's unrecorded run in History, but not behind its figures", async () => {
  const { database, history } = await openHistory(0);
  const absent = sprayingSession(2, 0, { state: "notRecorded", samples: 0 });
  await database.write((sql) => writeRun(sql, 0, weighedRun([1, absent])));
  const count = async (filter) => (await history.page(filter, null)).runs.length;
  const filters = [{ serial: "gun-2" }, { recordedBy: "gun-2" }, { recordedBy: "gun-1" }];
  expect(await Promise.all(filters.map(count))).toEqual([1, 0, 1]);
});
