import { describe, expect, it } from "vitest";
import { createRandom } from "@/core/random";
import { readComparison, readOutlooks } from "@/domain/analysis/comparison";
import { readBreakdown, readEfficiencyReport } from "@/domain/analysis/efficiency-report";
import { readGunReport } from "@/domain/analysis/gun-report";
import { PERIOD_UNITS, periodAt } from "@/domain/analysis/periods";
import { readUsage } from "@/domain/analysis/usage";
import { readCostReport } from "@/domain/history/cost-report";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { writeRun } from "@/infrastructure/sqlite/runs/run-rows";
import { expectAnalysisOf, recipeNamed } from "@/test-support/analysed-runs";
import { storeBusyDays } from "@/test-support/busy-booth";
import { createVirtualShop } from "@/test-support/virtual-shop";
import { jobRef, sprayingSession, weighedRun } from "@/test-support/weighed-run";

const STEADY = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 4, powerW: 30 };
const near = (value) => expect.closeTo(value, 9);

async function openShop(zone, startsAt) {
  process.env.TZ = zone;
  const shop = await createVirtualShop({ guns: ["A", "B"], startsAt: Date.parse(startsAt) - 1000 });
  for (const gun of shop.booth.guns()) gun.set({ steady: STEADY });
  await shop.workspace.prices.update({ powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 });
  return shop;
}

async function record(shop, seconds, serials = ["A"]) {
  const { runId } = shop.workspace.recorder.start({ serials, job: 'Düse "A", [1/2]' });
  await shop.clock.play((seconds + 1) * 1000);
  await shop.workspace.recorder.stop(runId);
  return runId;
}

const usageOf = (shop, grain, steps = 0) =>
  readUsage(shop.workspace.analysis, periodAt(PERIOD_UNITS[grain], shop.clock.now(), steps));
const filled = ({ buckets }) =>
  buckets.flatMap((bucket, index) => (bucket.recorded ? [[index, bucket.powderKg]] : []));

describe("stored analysis", () => {
  it.each([
    ["Asia/Kathmandu", "2026-12-31T23:59:00+05:45"],
    ["Australia/Lord_Howe", "2026-12-31T23:59:00+11:00"],
  ])("splits usage at the year's end in %s, and puts the run where it ended", async (zone, at) => {
    const shop = await openShop(zone, at);
    await record(shop, 180);
    expect(filled(await usageOf(shop, "hour", -1))).toEqual([[23, 0.12]]);
    expect(filled(await usageOf(shop, "day", -1))).toEqual([[30, 0.12]]);
    expect(filled(await usageOf(shop, "month"))).toEqual([[0, 0.24]]);
    const ended = (steps) =>
      shop.workspace.analysis.runs([periodAt("year", shop.clock.now(), steps)], []);
    expect([await ended(-1), await ended(0)]).toMatchObject([[], [{ runs: 1 }]]);
    const lastYear = periodAt("year", shop.clock.now(), -1);
    const listed = async (filter) => (await shop.workspace.analysis.racks(filter, 9)).length;
    expect([await listed(lastYear), await listed({ usedIn: lastYear })]).toEqual([0, 1]);
  });

  it("goes from 23:59 to 01:00 where midnight is skipped", async () => {
    const shop = await openShop("America/Santiago", "2026-09-05T23:59:00-04:00");
    await record(shop, 180);
    expect(filled(await usageOf(shop, "hour"))).toEqual([[0, 0.24]]);
    expect(filled(await usageOf(shop, "day"))).toEqual([
      [4, 0.12],
      [5, 0.24],
    ]);
  });

  it("costs each run at its own prices, and follows a correction", async () => {
    const shop = await openShop("UTC", "2027-01-11T08:00:00Z");
    const { prices, runs } = shop.workspace;
    const first = await record(shop, 50);
    await prices.update({ powderPerKg: 20 });
    await record(shop, 50);
    await prices.update({ currency: "USD", airPerM3: null });
    await record(shop, 50);
    expect((await usageOf(shop, "day")).total).toMatchObject({
      cost: { total: { EUR: near(3), USD: near(2) } },
      unpriced: true,
      incomplete: false,
    });
    await runs.edit(first, { prices: prices.get() });
    expect((await usageOf(shop, "day")).total.cost.total).toEqual({ EUR: near(2), USD: near(4) });
  });

  it("counts an open run as usage only, and marks its missing data", async () => {
    const shop = await openShop("UTC", "2027-01-11T08:00:00Z");
    shop.workspace.recorder.start({ serials: ["A", "B"] });
    await shop.clock.play(10_000);
    shop.booth.gun("B").set({ silent: true });
    await shop.clock.play(40_000);
    expect((await usageOf(shop, "hour")).total).toMatchObject({ open: true, incomplete: true });
    expect(await shop.workspace.analysis.runs([periodAt("month", shop.clock.now())], [])).toEqual(
      [],
    );
  });

  it("keeps the stored facts true through a weigh-in and deletions", async () => {
    const shop = await openShop("UTC", "2027-01-11T08:00:00Z");
    const { runs, analysis } = shop.workspace;
    const runId = await record(shop, 250, ["A", "B"]);
    const period = periodAt("month", shop.clock.now());
    async function expectStored(needsWeight) {
      await expectAnalysisOf(analysis, [await runs.get(runId)]);
      expect(shop.sql.connection.prepare("SELECT needsWeight FROM run").get()).toEqual({
        needsWeight,
      });
    }
    await expectStored(1);
    await runs.edit(runId, { weighIn: { ...BLANK_WEIGH_IN, depositedKg: 0.6 } });
    await expectStored(0);
    await runs.deleteSession(runId, (await runs.get(runId)).sessions[0].id);
    await expectStored(0);
    expect(await analysis.runs([period], ["shared"])).toMatchObject([
      { onPartsKg: 0.3, shared: true },
    ]);
    await shop.services.setDemoMode(true);
    expect(await shop.workspace.analysis.runs([period], [])).toEqual([]);
    expect((await usageOf(shop, "day")).total.recorded).toBe(false);
  });

  it("sums any runs to the reports that they give one by one", async () => {
    const { sql, workspace } = await openShop("UTC", "2027-01-11T08:00:00Z");
    const random = createRandom(1, "runs");
    const pick = (...items) => items[random.integer(0, items.length - 1)];
    const runs = Array.from({ length: 1500 }, (_, id) => {
      const recipe = pick(null, "mixed", recipeNamed("Usual"), recipeNamed("mixed"));
      const sessions = pick([1], [2], [1, 2], [3, 4], [4, 5]).map((gun) =>
        sprayingSession(gun, pick(0, 1, 2, random.integer(1000, 3000) / 1000), {
          id: id * 8 + gun,
          gun: { id: `gun-${gun}`, name: `A${gun} ${id}` },
          recipe: pick(recipe, recipe, recipe, null),
          coated: pick(true, true, true, false),
          endedAt: pick(250_000, 250_000, 250_000, 400_000),
        }),
      );
      const weighIn = { depositedKg: pick(null, 0.5, 0.7, 9), reclaimedKg: pick(null, 0.1) };
      const prices = { currency: pick("EUR", "USD"), powderPerKg: pick(null, 8, 11) };
      return weighedRun(
        sessions,
        { ...weighIn, parts: pick(null, 4), areaM2: 2 },
        {
          id,
          endedAt: Date.UTC(2027, 0, 1, id),
          job: jobRef(pick("Gates", "Doors", "Rims", "")),
          powder: pick(null, { id: "black", name: `Black ${Math.floor(id / 500)}` }),
          prices: { ...prices, airPerM3: null, energyPerKWh: pick(null, 0.2) },
        },
      );
    });
    for (const run of runs) await writeRun(sql, 0, run);
    await expectAnalysisOf(workspace.analysis, runs);
  });

  it("reads a month's trend, trials and guns in five statements", async () => {
    const shop = await openShop("UTC", "2027-01-11T08:00:00Z");
    await storeBusyDays(shop.sql, Date.UTC(2026, 11, 31), 3);
    const steps = [];
    shop.device.beforeStep = (step) => steps.push(step);
    const { analysis } = shop.workspace;
    const month = periodAt("month", shop.clock.now());
    const { trend } = await readEfficiencyReport(analysis, month);
    expect(trend.map(({ pool }) => pool.runs)).toEqual([22, 22, ...Array(29).fill(0)]);
    await readOutlooks(analysis, month);
    const { guns } = await readGunReport(analysis, month);
    expect(guns.map(({ runs }) => runs)).toEqual(Array(8).fill(44));
    expect(steps).toHaveLength(5);
  });

  it("reads a year's runs once each, by ranges of an index", async () => {
    const shop = await openShop("UTC", "2027-01-11T08:00:00Z");
    await storeBusyDays(shop.sql, Date.UTC(2026, 11, 30), 40);
    const { rows, connection } = shop.sql;
    const steps = new Set();
    shop.sql.rows = (text, params) => {
      for (const { detail } of connection.prepare(`EXPLAIN QUERY PLAN ${text}`).all(params)) {
        if (/^(SCAN|SEARCH) (run|used|session|sample|gunFigures)/.test(detail)) steps.add(detail);
      }
      return rows(text, params);
    };
    const { analysis } = shop.workspace;
    const year = periodAt("year", shop.clock.now());
    expect((await readEfficiencyReport(analysis, year)).whole.runs).toBe(38 * 22);
    for (const { job } of await readOutlooks(analysis, year)) {
      await readComparison(shop.workspace, year, job);
      await readGunReport(analysis, year, job?.id);
    }
    expect((await readGunReport(analysis, year)).guns[0].runs).toBe(38 * 22);
    await usageOf(shop, "month");
    expect([...steps]).toContain(
      "SEARCH run USING INDEX runByEnd (isDemo=? AND endedAt>? AND endedAt<?)",
    );
    expect([...steps]).toContain(
      "SEARCH run USING COVERING INDEX soundRunByEnd (isDemo=? AND endedAt>? AND endedAt<?)",
    );
    const bounded = /^SEARCH .*(rowid=|runId=|endedAt<|quarter<|serial>|PRIMARY KEY \(isDemo=\?\))/;
    expect([...steps].filter((step) => !bounded.test(step))).toEqual([]);
  });

  it("adds up a period job by job, without sorting its runs", async () => {
    const { sql, workspace, clock } = await openShop("UTC", "2027-01-11T08:00:00Z");
    const { rows, connection } = sql;
    const plans = [];
    sql.rows = (text, params) => {
      const steps = connection.prepare(`EXPLAIN QUERY PLAN ${text}`).all(params);
      const plan = steps.map(({ detail }) => detail).join();
      if (text.includes("FROM run")) plans.push(plan.match(/(?<=INDEX )\w+|FOR GROUP BY/g));
      return rows(text, params);
    };
    await readBreakdown(workspace.analysis, periodAt("year", clock.now()), "job");
    await readCostReport(workspace.history, periodAt("year", clock.now()), "job");
    const byJob = ["runByJobKey", "jobKeyByEnd"];
    expect(plans).toEqual([byJob, byJob, ["colourChangeByEnd", "FOR GROUP BY"]]);
  });
});
