import { expect, it } from "vitest";
import { factorAt } from "@/domain/bag-test/bag-test";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { NO_FILTER } from "@/domain/history/history-filter";
import { runUsage } from "@/domain/runs/figures";
import { expectAnalysisOf } from "@/test-support/analysed-runs";
import { deviceOnDisk, restore, schemaOf } from "@/test-support/backup-shop";
import { createSteadyShop, STEADY } from "@/test-support/steady-shop";

// Both files hold the shop of test-support/full-shop.ts, as it was at their release.
const RELEASED = "infrastructure/sqlite/__tests__/released";
const LATER = Date.UTC(2027, 0, 11, 9);
const near = (value) => expect.closeTo(value, 9);

async function expectWhole(shop) {
  // This fails if a released migration step is edited.
  expect(schemaOf(shop.sql)).toEqual(schemaOf((await createSteadyShop([])).sql));
  const { workspace } = shop;
  const lists = ["pairedGuns", "recipes", "powders", "groups", "setups", "jobs"];
  const names = lists.flatMap((list) => workspace[list].get().map((entry) => entry.name));
  expect(names).toEqual(["A", "B", "Matte", "Black", "Booth", "Long hoses", "Gates", "Rims"]);
  expect(workspace.prices.get()).toMatchObject({ powderPerKg: 10, recoveryPct: 50 });
  expect(workspace.jobs.named("Gates")).toMatchObject({ areaM2: 0.5, targetFilmUm: 80 });
  expect(factorAt(workspace.bagTests.get(), "A")).toBe(0.9);

  const listed = async (filter) =>
    (await workspace.history.page({ ...NO_FILTER, ...filter }, null)).runs.reverse();
  const runs = await listed();
  const told = (run) => [
    run.job.name,
    run.rack,
    run.colourChange,
    run.mended,
    runUsage(run).powderKg,
  ];
  expect(runs.map(told)).toEqual([
    ["Gates", 1, false, false, 1],
    ["Rims", null, true, false, 0.1],
    ["Rims", 1, false, true, 0.16],
    ["Rims", 2, false, true, 0.24],
  ]);
  const [gates] = runs;
  expect(gates).toMatchObject({
    orderNumber: "PO-7",
    lot: "L-12",
    operator: "Day shift",
    note: "Düse",
  });
  // 1 kg at 8, 0.625 m³ at 0.04 and 20 kJ at 0.30 a kWh. Half of the 0.4 kg of overspray comes back.
  const cost = 8 + 0.025 + 0.3 / 180;
  expect(runUsage(gates).costs.total).toEqual(near(cost));
  expect(runEfficiency(gates)).toMatchObject({
    efficiencyPct: 60,
    filmUm: near(80),
    netCost: near(cost - 1.6),
  });
  expect(await listed({ search: "zaune" })).toEqual([gates]);
  await expectAnalysisOf(workspace.analysis, runs);
  // B's minute during A's bag test, and each gun's second between any two of the five recordings.
  expect(await workspace.unassigned.powderKg({ fromMs: 0, toMs: LATER })).toEqual(near(0.136));

  const open = workspace.recorder.runOf("A").record;
  expect(open.sessions.map(({ state }) => state)).toEqual(["interrupted", "interrupted"]);
  expect(told(open)).toEqual(["Gates", 2, false, false, near(0.02 * 0.9 + 0.02)]);
  shop.expectSumsAgree();

  for (const serial of ["A", "B"]) shop.booth.addGun({ serial }).set({ steady: STEADY });
  await workspace.recorder.stop(open.id);
  await shop.seconds(60);
  const next = shop.record({ serials: ["A", "B"], job: "Gates" });
  await shop.seconds(101);
  await workspace.recorder.stop(next);
  expect(told(await workspace.runs.get(next))).toEqual(["Gates", 3, false, false, near(0.38)]);
}

it("opens format-16.db whole, and work goes on", async () => {
  const device = deviceOnDisk(`${RELEASED}/format-16.db`);
  await expectWhole(await createSteadyShop([], { device, startsAt: LATER }));
});

it("restores backup-16.db whole, and work goes on", async () => {
  const shop = await createSteadyShop([], { startsAt: LATER });
  expect(await restore(shop, `${RELEASED}/backup-16.db`)).toMatchObject({
    label: { kind: "full", madeAt: Date.UTC(2027, 0, 11, 8, 7, 30) },
    incoming: { counts: { runs: 5, guns: 2, jobs: 2 } },
  });
  await expectWhole(shop);
});
