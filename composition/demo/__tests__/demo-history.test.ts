import { beforeEach, describe, expect, it } from "vitest";
import { planHistory } from "@/composition/demo/history-plan";
import { readComparison, readOutlooks } from "@/domain/analysis/comparison";
import { readBreakdown, readEfficiencyReport } from "@/domain/analysis/efficiency-report";
import { readGunReport } from "@/domain/analysis/gun-report";
import { periodAt } from "@/domain/analysis/periods";
import { readUsage } from "@/domain/analysis/usage";
import { runUsage } from "@/domain/runs/figures";
import { storedSums } from "@/test-support/stored-sums";
import { createVirtualShop } from "@/test-support/virtual-shop";

const FIRST_PAUSE_MS = 500;
const FILLED_MS = 5000;
/** By then it has one of each kind of turn, on both sides of the bag test. */
const THREE_SHIFTS_MS = FIRST_PAUSE_MS + 200;
const runsPlanned = (now) => planHistory(now).filter((turn) => turn.kind !== "unassigned");
const RUNS = runsPlanned(0).length;

async function openDemo(startsAt = "2027-01-20T14:00:00+01:00") {
  const shop = await createVirtualShop({ startsAt: Date.parse(startsAt) });
  await shop.services.setDemoMode(true);
  return shop;
}

const storedRuns = (shop) =>
  shop.sql.connection.prepare("SELECT isDemo, startedAt, endedAt FROM run ORDER BY id").all();

async function expectEverythingThisMonth(shop, jobs = 3, powders = 2) {
  const period = periodAt("month", shop.clock.now());
  const { analysis } = shop.workspace;
  const report = await readEfficiencyReport(analysis, period);
  const { guns, crews } = await readGunReport(analysis, period);
  const { total } = await readUsage(analysis, period);

  expect(await readBreakdown(analysis, period, "job")).toHaveLength(jobs);
  expect(await readBreakdown(analysis, period, "powder")).toHaveLength(powders);
  const [{ job, saving }] = await readOutlooks(analysis, period);
  expect([job.name, saving.verdict]).toEqual(["Garden gates", "found"]);
  const { rows } = await readComparison(shop.workspace, period, job);
  expect(rows.slice(0, 2).map((row) => row.recipe.name)).toEqual([
    "Matte black, low flow",
    "Matte black",
  ]);
  expect(report.whole.counts).toMatchObject({ atMost: 0, doubtful: 0, unpriced: 0 });
  expect(report.whole.reclaimedKg).toBeGreaterThan(0);
  expect(report.needingWeight).toBe(2);
  expect(guns.map((gun) => gun.alone.efficiencyPct > 40)).toEqual([true, true, true]);
  expect(crews).toHaveLength(1);
  expect(total.powderKg).toBeCloseTo(report.whole.powderKg, 9);
}

describe("the demo's history", () => {
  beforeEach(() => {
    process.env.TZ = "Europe/Berlin";
  });

  it.each([
    ["2027-01-20T14:00:00+01:00", 5, 3],
    ["2027-02-01T00:30:00+01:00", 3, 2],
    ["2027-01-01T00:04:00+01:00", 3, 2],
    ["2026-10-25T02:30:00+01:00", 5, 3],
  ])(
    "shows everything in the month of %s, in the past, one rack at a time",
    async (now, jobs, powders) => {
      const shop = await openDemo(now);
      await shop.clock.play(FILLED_MS);
      await expectEverythingThisMonth(shop, jobs, powders);
      const runs = storedRuns(shop);
      expect(runs).toHaveLength(RUNS);
      for (const [index, run] of runs.entries()) {
        expect(run.isDemo).toBe(1);
        expect(run.endedAt).toBeLessThanOrEqual(runs[index - 1]?.startedAt ?? Date.parse(now));
      }
    },
  );

  it.each([0, 20, 100, 194])(
    "fills a month that is %i s old as its time passes, and never ahead of the clock",
    async (ageS) => {
      const monthStartsAt = Date.parse("2027-02-01T00:00:00+01:00");
      const shop = await openDemo(new Date(monthStartsAt + ageS * 1000).toISOString());
      let told = 0;
      shop.workspace.onStored(() => {
        told = storedRuns(shop).length;
        expect(storedRuns(shop).filter((run) => run.endedAt > shop.clock.now())).toEqual([]);
      });
      await shop.clock.play(FILLED_MS);
      expect(told).toBe(storedRuns(shop).length);
      await shop.clock.play(210_000);
      expect(told).toBe(RUNS);
      await expectEverythingThisMonth(shop);
    },
  );

  it("is a job shop's three weeks, with a story for each screen", async () => {
    const shop = await openDemo();
    await shop.clock.play(FILLED_MS);
    const { analysis, bagTests, jobs, runs } = shop.workspace;
    const ids = shop.sql.connection.prepare("SELECT id FROM run ORDER BY startedAt").pluck().all();
    const all = await Promise.all(ids.map((id) => runs.get(Number(id))));
    for (const [index, run] of all.entries()) {
      expect((run.endedAt - run.startedAt) / 60_000).toSatisfy((min) => min > 4 && min < 16);
      if (run.colourChange) expect(run.job).toEqual(all[index + 1].job);
      else expect(run.powder).toEqual((all[index + 1] ?? run).powder);
    }
    expect(jobs.get().map((job) => [job.name, job.customer, job.orderNumber])).toEqual([
      ["Garden gates", "Fernhollow Fencing", "F-2291"],
      ["Alloy wheels", "Rimwick Garage", "W348"],
      ["Fence panels", "Fernhollow Fencing", "F-2288"],
      ["Cabinet doors", "Voltbury Enclosures", "VE-1163"],
      ["Shelf brackets", "Stackmoor Storage", "PO 70458"],
    ]);

    const outlooks = await readOutlooks(analysis, periodAt("month", shop.clock.now()));
    expect(outlooks.slice(0, 2).map(({ job, saving }) => [job.name, saving.verdict])).toEqual([
      ["Garden gates", "found"],
      ["Cabinet doors", "unclear"],
    ]);

    const sessions = all.flatMap((run) => run.sessions);
    const clogged = sessions.filter((session) => session.lowFlowMs > 0);
    expect(clogged.map((session) => session.gun.name)).toEqual(["Gun 2"]);
    const [test] = bagTests.get();
    expect(test.testedAt).toBeGreaterThan(clogged[0].endedAt);
    for (const { gun, startedAt, flowFactor } of sessions) {
      const tested = gun.name === "Gun 2" && startedAt > test.testedAt;
      expect(flowFactor).toBeCloseTo(tested ? 0.94 : 1, 2);
    }
  });

  it("has an unassigned stretch that can be made a run", async () => {
    const shop = await openDemo();
    await shop.clock.play(FILLED_MS);
    const { mender, unassigned } = shop.workspace;
    const yesterday = periodAt("day", shop.clock.now(), -1);
    const [stretch] = await unassigned.stretches(yesterday);
    const mend = await mender.claim(stretch);
    await mend.apply();
    expect(mend.after[0].startedAt).toBe(Date.parse("2027-01-19T11:18:00+01:00"));
    expect(runUsage(mend.after[0]).powderKg).toBeCloseTo(stretch.powderKg, 0);
    expect(await unassigned.stretches(yesterday)).toEqual([]);
  });

  it("is furnished whole or not at all", async () => {
    const shop = await createVirtualShop();
    const { connection } = shop.sql;
    connection.exec(`CREATE TRIGGER full BEFORE INSERT ON gunGroup
      BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);
    await expect(shop.services.setDemoMode(true)).rejects.toThrow("disk is full");
    expect(connection.prepare("SELECT count(*) FROM recipe").pluck().get()).toBe(0);
    connection.exec("DROP TRIGGER full");
    await shop.services.setDemoMode(true);
    expect(shop.workspace.recipes.get()).toHaveLength(5);
    expect(shop.workspace.prices.get().powderPerKg).toBe(9);
  });

  it("stores every sample that its totals count", async () => {
    const shop = await openDemo();
    await shop.clock.play(THREE_SHIFTS_MS);
    expect(storedRuns(shop)).toHaveLength(40);
    const { kept, fresh } = storedSums(shop.sql);
    expect(kept).toEqual(fresh);
  });

  it("starts after the switch has returned, and tells the screens as it grows", async () => {
    const shop = await openDemo();
    expect(storedRuns(shop)).toEqual([]);
    const told = [];
    shop.workspace.onStored((change) => change === "runs" && told.push(storedRuns(shop).length));
    await shop.clock.play(FILLED_MS);
    expect(told).toEqual([1, 20, 40, 60, 80, 100, 120, RUNS]);
  });

  it("leaves no run open or doubled when it is killed or switched off half way", async () => {
    const shop = await openDemo();
    const counts = new Set();
    for (let round = 0; round < 8; round += 1) {
      await shop.clock.play(FIRST_PAUSE_MS + 90 + round * 7);
      if (round % 2) await shop.restart();
      else {
        await shop.services.setDemoMode(false);
        await shop.services.setDemoMode(true);
      }
      expect(shop.workspace.recorder.openRuns.get()).toEqual([]);
      counts.add(storedRuns(shop).length);
    }
    expect(counts.size).toBeGreaterThan(3);
    await shop.clock.play(FILLED_MS);
    await shop.restart();
    await shop.clock.play(FILLED_MS);
    const starts = runsPlanned(Date.parse("2027-01-20T14:00:00+01:00")).map((one) => one.startsAt);
    expect(storedRuns(shop).map((run) => run.startedAt)).toEqual(starts);
  });

  it.each(["deleteDemoData", "deleteAllData"])("writes nothing after %s", async (erase) => {
    const shop = await openDemo();
    await shop.clock.play(FIRST_PAUSE_MS + 300);
    expect(storedRuns(shop).length).toBeGreaterThan(0);
    await shop.services[erase]();
    await shop.clock.play(FILLED_MS);
    const left =
      "SELECT (SELECT count(*) FROM block) + (SELECT count(*) FROM setting WHERE isDemo)";
    expect(shop.sql.connection.prepare(left).pluck().get()).toBe(0);
    expect(storedRuns(shop)).toEqual([]);
  });

  it("keeps out of the way of a run that the user starts meanwhile", async () => {
    const shop = await openDemo();
    await shop.clock.play(FIRST_PAUSE_MS + 400);
    const { recorder, runs } = shop.workspace;
    const { runId } = recorder.start({ serials: ["DEMO-1"], job: "Mine" });
    const shown = new Set();
    recorder.openRuns.watch((open) => shown.add(open.map((run) => run.record.id).join()));
    expect(storedRuns(shop).length).toBeLessThan(RUNS);
    await shop.clock.play(FILLED_MS);
    await recorder.stop(runId);
    expect([...shown].filter((ids) => ids !== "" && ids !== String(runId))).toEqual([]);
    expect(storedRuns(shop)).toHaveLength(RUNS + 1);
    expect(await runs.get(runId)).toMatchObject({
      job: { name: "Mine" },
      sessions: [{ samples: 5 }],
    });
  });

  it("adds a stretch when the demo is opened in a later month", async () => {
    const shop = await openDemo();
    await shop.clock.play(FILLED_MS);
    await shop.services.setDemoMode(false);
    shop.clock.shiftWall(14 * 86_400_000);
    await shop.services.setDemoMode(true);
    await shop.clock.play(FILLED_MS);
    await expectEverythingThisMonth(shop, 4, 3);
    const added = storedRuns(shop).slice(RUNS);
    expect(Math.min(...added.map((run) => run.startedAt))).toBeGreaterThan(
      storedRuns(shop)[0].endedAt,
    );
  });
});
