import { describe, expect, it } from "vitest";
import { createRandom } from "@/core/random";
import { readCostReport } from "@/domain/history/cost-report";
import { readLatestRuns } from "@/domain/history/read-runs";
import { readListedTotals, readTotals } from "@/domain/history/run-totals";
import { COST_DIMENSIONS } from "@/domain/ports/run-history";
import { createExportSource } from "@/infrastructure/sqlite/export/export-source";
import { writeRun } from "@/infrastructure/sqlite/runs/run-rows";
import { createSteadyShop } from "@/test-support/steady-shop";
import { storedHistory } from "@/test-support/stored-history";
import { weighedRun } from "@/test-support/weighed-run";

const named = (name) => ({ id: name, name });
const run = (changes, guns = [1]) => weighedRun(guns, {}, { job: null, ...changes });
const found = async (history, search, more = {}) =>
  (await history.page({ search, ...more }, null)).runs.map(({ id }) => id).sort();

describe("a search", async () => {
  const { history } = await storedHistory([
    run({ job: named("Gartentor Hafenstraße"), customer: "Müller & Söhne" }),
    run({ job: named("ΟΔΟΣ"), orderNumber: "PO-2027-004711", lot: "L/88" }, [1, 1]),
    run({ customer: "Иванов", note: '表面に小さな傷あり\n100% "it\'s" a_b' }),
    run({ orderNumber: "PO-2027-004712" }),
  ]);

  it.each([
    ["HAFENSTRASSE", [1]],
    ["tor", [1]],
    ["  sohne   MULLER ", [1]],
    ["οδος", [2]],
    ["po-2027-0047", [2, 4]],
    ["po-2027-004711", [2]],
    ["４７１１", [2]],
    ["l/88", [2]],
    ["ИВАН", [3]],
    ["傷", [3]],
    ["%", [3]],
    ["_", [3]],
    ['"it\'s"', [3]],
    ["müller 4711", []],
  ])("finds %s", async (search, ids) => {
    expect(await found(history, search)).toEqual(ids);
  });

  it("narrows with a gun", async () => {
    expect(await found(history, "po-", { serial: "gun-2" })).toEqual([2]);
  });
});

describe("a search through three years", async () => {
  const random = createRandom(7);
  const pick = (list) => list[random.integer(0, list.length - 1)];
  const day = (number) => Date.UTC(2027, 0, number);
  const { sql, runs, history } = await storedHistory(
    Array.from({ length: 300 }, (_, at) =>
      run(
        {
          endedAt: day(random.integer(0, 200) * 5),
          customer: pick(["acme", "brandt"]),
          orderNumber: `po-2027-${1000 + (at % 40)}`,
        },
        pick([[1], [1, 1]]),
      ),
    ),
  );

  it.each(["po-", "acme", "1007", "brandt 101", "po-2027-1033"])(
    "lists each run with %s once, newest first, under any other filter",
    async (search) => {
      for (const more of [{}, { serial: "gun-2" }, { fromMs: day(100), toMs: day(700) }]) {
        const wanted = runs
          .filter((one) => one.endedAt >= (more.fromMs ?? 0) && one.endedAt < (more.toMs ?? 1e15))
          .filter((one) => !more.serial || one.sessions.length === 2)
          .filter((one) =>
            search.split(" ").every((word) => `${one.customer} ${one.orderNumber}`.includes(word)),
          )
          .sort((a, b) => b.endedAt - a.endedAt || b.id - a.id);
        const listed = await readLatestRuns(history, { search, ...more });
        expect(listed.map(({ id }) => id)).toEqual(wanted.map(({ id }) => id));
        expect((await readTotals(history, { search, ...more })).runs).toBe(wanted.length);
      }
    },
  );

  it("adds up an order whole, and a broad match for its latest month", async () => {
    const totals = (search) => readListedTotals(history, { search }, false);
    expect(await totals("1007")).toMatchObject({ runs: 8, monthAt: null });
    expect((await totals("po-")).monthAt).toBe(new Date(2029, 8, 1).getTime());
  });

  it("reads only the newest texts for the first page of a broad match", async () => {
    let read = 0;
    sql.connection.function("instr", (text, word) => {
      read += 1;
      return text.indexOf(word) + 1;
    });
    expect(await found(history, "po-")).toHaveLength(30);
    expect(read).toBeGreaterThan(20);
    expect(read).toBeLessThan(50);
  });
});

it("finds a run whose end has moved, and one that is open again", async () => {
  const { sql, runs, history } = await storedHistory([run({ note: "pinholes" })]);
  await writeRun(sql, 0, { ...runs[0], endedAt: null });
  expect(await history.page({ search: "pin" }, null)).toMatchObject({ runs: [], openIds: [1] });
  await writeRun(sql, 0, { ...runs[0], endedAt: 1e12 });
  expect(await found(history, "pin")).toEqual([1]);
  expect(await sql.rows("SELECT text FROM runText", [])).toHaveLength(1);
});

it("keeps no word of an edited note or a deleted run", async () => {
  const { sql, runs, history } = await storedHistory([
    run({ note: "pinholes" }),
    run({ note: "pinholes" }),
  ]);
  await writeRun(sql, 0, { ...runs[0], note: "orange peel" });
  expect([await found(history, "pin"), await found(history, "peel")]).toEqual([[2], [1]]);
  await sql.script("DELETE FROM run");
  expect(
    await sql.rows("SELECT text FROM runText UNION ALL SELECT tail FROM textTail", []),
  ).toEqual([]);
});

it("follows a renamed job, and a colour change that is charged to it", async () => {
  const shop = await createSteadyShop();
  const { recorder, jobs, history } = shop.workspace;
  for (const plan of [{ colourChange: true, chargedToNext: true }, { job: "Gates" }]) {
    const runId = shop.record(plan);
    await shop.seconds(5);
    await recorder.stop(runId);
  }
  expect(await found(history, "gates")).toEqual([1, 2]);
  await jobs.save({ ...jobs.named("Gates"), name: "Fences", customer: "Acme" });
  expect([await found(history, "gates"), await found(history, "acme fen")]).toEqual([[], [1, 2]]);
});

it("splits a period's cost four ways, each adding up to its runs", async () => {
  const dollars = { ...run({}).prices, currency: "USD" };
  const { history } = await storedHistory([
    run(
      { job: named("a"), customer: "Straße AG", group: named("one"), powder: named("red") },
      [1, 2],
    ),
    run(
      { job: named("b"), customer: "STRASSE AG", colourChange: true, powder: named("red") },
      [0.5],
    ),
    run({ prices: dollars, group: named("one") }, [4]),
    run({ endedAt: 1e9 }),
  ]);
  const reports = await Promise.all(
    COST_DIMENSIONS.map((by) => readCostReport(history, { fromMs: 0, toMs: 1e6 }, by)),
  );
  expect(reports.map(({ rows }) => rows.map(({ id, cost }) => [id, cost]))).toEqual([
    [
      [null, { USD: 40 }],
      ["a", { EUR: 30 }],
      ["b", { EUR: 5 }],
    ],
    [
      [null, { USD: 40 }],
      ["strasse ag", { EUR: 35 }],
    ],
    [
      [null, { USD: 40 }],
      ["red", { EUR: 35 }],
    ],
    [
      ["one", { EUR: 30, USD: 40 }],
      [null, { EUR: 5 }],
    ],
  ]);
  for (const { whole, colourChanges, rows } of reports) {
    expect(whole).toMatchObject({
      runs: 3,
      powderKg: 7.5,
      cost: { EUR: 35, USD: 40 },
      atLeast: false,
    });
    expect(colourChanges).toMatchObject({ runs: 1, durationMs: 250_000, cost: { EUR: 5 } });
    for (const row of rows.filter(({ filter }) => filter)) {
      expect((await readTotals(history, row.filter)).cost).toEqual(row.cost);
    }
  }
});

it("sums a gun's own share, and says when a price is missing", async () => {
  const unpriced = { ...run({}).prices, powderPerKg: null, airPerM3: null, energyPerKWh: null };
  const { history } = await storedHistory([
    run({}, [1, 2]),
    run({ prices: unpriced, lot: "x" }, [3]),
  ]);
  expect(await readTotals(history, { serial: "gun-2" })).toMatchObject({
    powderKg: 2,
    cost: { EUR: 20 },
    atLeast: false,
  });
  expect(await readTotals(history, {})).toMatchObject({ cost: { EUR: 30 }, atLeast: true });
  expect((await readTotals(history, { search: "x" })).cost).toEqual({});
});

describe("a very long list", async () => {
  const endOf = (at) => Date.UTC(2027, at < 2001 ? 0 : 1, 10) + at;
  const { history, tables } = await storedHistory(
    Array.from({ length: 2012 }, (_, at) => run({ endedAt: endOf(at) })),
  );

  it("is added up for its latest month, and whole when asked", async () => {
    const monthAt = new Date(2027, 1, 1).getTime();
    expect(await readListedTotals(history, {}, false)).toMatchObject({ runs: 11, monthAt });
    expect(await readListedTotals(history, {}, true)).toMatchObject({ runs: 2012, monthAt: null });
    expect(await readListedTotals(history, { fromMs: 0 }, false)).toMatchObject({ runs: 2012 });
  });

  it("is counted in part for the export's sheet, and whole from a first day or for the file", async () => {
    const source = createExportSource(tables);
    const all = { fromMs: null, toMs: null, serials: null };
    const whole = { rows: { runs: 2012, summaries: 2012 }, atLeast: false };
    expect(await source.count(all)).toMatchObject({ rows: { runs: 2000 }, atLeast: true });
    expect(await source.count({ ...all, fromMs: 0 })).toMatchObject(whole);
    expect((await source.snapshot(all)).count).toMatchObject(whole);
  });
});
