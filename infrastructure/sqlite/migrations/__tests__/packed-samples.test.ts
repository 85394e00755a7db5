import { expect, it } from "vitest";
import { createRandom } from "@/core/random";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { connectDatabase } from "@/infrastructure/sqlite/migrations/migrate";
import { MIGRATIONS } from "@/infrastructure/sqlite/migrations/schema";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { unpackStored } from "@/test-support/stored-sums";
import { createVirtualShop } from "@/test-support/virtual-shop";

const AT = Date.UTC(2027, 0, 4, 8);
const SETPOINTS = { kV: 70, mA: 0.08, powderFlowPct: 50, airFlowM3h: 4 };
const SAMPLES = "SELECT * FROM sample ORDER BY sessionId, offsetMs";

/** Two racks with a carried sample, a long run, and one that a clock set back has put on top of it. */
function formatThree() {
  const sql = connectNodeSqlite();
  const { connection } = sql;
  connection.exec(`PRAGMA auto_vacuum = INCREMENTAL; ${MIGRATIONS.slice(0, 3).join("")}`);
  connection.pragma("user_version = 3");
  const random = createRandom(3);
  const put = (table, row) => {
    const names = Object.keys(row);
    const insert = `INSERT INTO ${table} (${names}) VALUES (${names.map((name) => `@${name}`)})`;
    return connection.prepare(insert).run(row).lastInsertRowid;
  };
  const sample = connection.prepare("INSERT INTO sample VALUES (?, ?, ?, ?, ?, ?, ?)");
  const last = {};
  function run(startedAt, seconds, carriedMs = null) {
    const endedAt = startedAt + seconds * 1000 - (carriedMs ?? 0) + 400;
    const blank = {
      deletedSessions: 0,
      deletedCoatedKg: 0,
      incomplete: 0,
      needsWeight: 0,
      note: "",
    };
    const weighIn = JSON.stringify(BLANK_WEIGH_IN);
    const runId = put("run", {
      ...blank,
      isDemo: 0,
      startedAt,
      endedAt,
      job: "",
      currency: "EUR",
      weighIn,
    });
    for (const gun of ["A", "B"]) {
      const from = startedAt - (carriedMs ?? 0);
      const offsets = Array.from({ length: seconds + 1 }, (_, n) => n * 1000).filter(
        (ms) => ms < 100_000 || ms > 120_000,
      );
      const sessionId = put("session", {
        ...{ runId, deviceId: gun, deviceName: gun, state: "completed", startedAt: from, endedAt },
        ...{ recipeMixed: 0, coated: 1, didNotSpray: 0, samples: offsets.length, powder: 1 },
        ...{ firstSampleAt: from, lastSampleAt: from + seconds * 1000 },
      });
      const mark = {
        kind: "setpoints",
        offsetMs: 0,
        setpoints: SETPOINTS,
        recipe: null,
        powderSoFar: 0,
      };
      put("mark", { sessionId, detail: JSON.stringify(mark) });
      for (const offsetMs of offsets) {
        const carried = offsetMs === 0 && carriedMs !== null;
        if (!carried) last[gun] = [700, 60, 200, 400, 300].map((n) => n + random.integer(0, 9));
        sample.run(sessionId, offsetMs, ...last[gun]);
      }
    }
  }
  connection.transaction(() => {
    run(AT, 300);
    run(AT + 300_400, 300, 400);
    run(AT + 700_000, 35_000);
    run(AT + 900_000, 300);
  })();
  return sql;
}

const pagesOf = ({ connection }) => connection.pragma("page_count", { simple: true });

it("packs format 3 without loss through a kill at every piece, in little more room than it had", async () => {
  const sql = formatThree();
  const [samples, pages] = [sql.connection.prepare(SAMPLES).all(), pagesOf(sql)];
  sql.connection.pragma(`max_page_count = ${Math.ceil(pages * 1.1)}`);
  const shares = [];
  const killed = ({ share }) => {
    shares.push(share);
    throw new Error("killed");
  };
  while (
    !(await connectDatabase(sql, killed).catch(
      (error) => void expect(error.message).toBe("killed"),
    ))
  );
  expect(shares.length).toBeGreaterThanOrEqual(2);
  expect(pagesOf(sql)).toBeLessThan(pages / 3);
  unpackStored(sql);
  expect(sql.connection.prepare(SAMPLES).all()).toEqual(samples);
});

it("gives upgraded runs their timelines and setpoints, and lets them be mended", async () => {
  const { workspace } = await createVirtualShop({ sql: formatThree() });
  const { runs, mender } = workspace;
  const { sessions, startedAt } = await runs.get(4);
  expect(sessions[0].setpoints).toEqual(SETPOINTS);
  expect(await runs.marks(sessions[0].id)).toEqual([
    { kind: "setpoints", offsetMs: 0, setpoints: SETPOINTS, recipe: null },
    { kind: "dropout", offsetMs: 99_000, untilMs: 121_000 },
  ]);
  const countedS = ({ after }) => after.map((run) => run.sessions[0].tally.countedMs / 1000);
  expect(countedS(await mender.join(1, 2))).toEqual([566]);
  expect(countedS(await mender.split(4, [{ at: startedAt + 50_500 }]))).toEqual([50, 233]);
});
