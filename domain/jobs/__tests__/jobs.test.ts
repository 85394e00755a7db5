import { describe, expect, it } from "vitest";
import { createRandom } from "@/core/random";
import { search } from "@/domain/input/search";
import { nameKey } from "@/domain/input/text-rule";
import { jobCalled } from "@/domain/jobs/job";
import { readJobTotals } from "@/domain/jobs/job-totals";
import { changePlan, planAfter, planOf } from "@/domain/jobs/rack-plan";
import { relabel } from "@/domain/jobs/relabel";
import { settingsToRepeat } from "@/domain/jobs/run-again";
import { createSteadyShop } from "@/test-support/steady-shop";

const PURGE = { colourChange: true, chargedToNext: true };
const ALL_TIME = [{}];

async function createJobShop(guns = ["A"]) {
  const shop = await createSteadyShop(guns);
  const { runs, recorder, jobs, powders, prices } = shop.workspace;
  await prices.update({ powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 });
  const weigh = async (id, typed) =>
    runs.edit(id, { weighIn: { ...(await runs.get(id)).weighIn, ...typed } });
  return Object.assign(shop, shop.workspace, {
    weigh,
    addPowder: (name, pricePerKg, densityGcm3 = null) =>
      powders.save({ name, pricePerKg, densityGcm3 }),
    /** 0.02 kg a gun. */
    async rack(plan, typed?) {
      const id = shop.record(plan);
      await shop.seconds(11);
      await recorder.stop(id);
      if (typed) await weigh(id, typed);
      return id;
    },
    async correct(id, changes) {
      const run = await runs.get(id);
      await runs.edit(id, relabel(run, changePlan(planOf(run), changes, jobs), { jobs, powders }));
      return runs.get(id);
    },
    labels: (ids) =>
      Promise.all(ids.map((id) => runs.get(id).then(({ job, rack }) => `${job?.name} ${rack}`))),
  });
}

it.each([
  ["Straße", "STRASSE"],
  ["STRAẞE", " strasse "],
  ["ΟΔΟΣ 5", "οδοσ 5"],
  ["ﬁns", "FINS"],
])("takes %s and %s for one name", (one, other) => {
  expect(nameKey(one)).toBe(nameKey(other));
});

it("finds every typed word in any order, without accents, and keeps the entries' order", () => {
  const entries = ["Türen weiß", "Tore", "Weisse Türrahmen"].map((name) => ({ name }));
  const found = (typed, most = 5) => search(entries, typed, (one) => one.name, most);
  expect(found("WEISS tur")).toEqual([entries[0], entries[2]]);
  expect(found("", 2)).toEqual(entries.slice(0, 2));
});

describe("a job", () => {
  it("is made by its first run, and brings its powder, figures and order to the next", async () => {
    const shop = await createJobShop();
    const [black, white] = [
      await shop.addPowder("Black", 3, 1.4),
      await shop.addPowder("White", 20),
    ];
    await shop.rack({ job: "Straße", powderId: black.id }, { areaM2: 0.5, targetFilmUm: 80 });
    await shop.jobs.save({ ...shop.jobs.named("strasse"), customer: "Acme", orderNumber: "1" });
    const first = shop.record({
      job: "Doors",
      powderId: white.id,
      lot: "L7",
      operator: "Day shift",
    });
    await shop.seconds(5);
    const { runId } = shop.recorder.nextRack(first, { job: "STRASSE" });
    await shop.seconds(5);
    expect(shop.recorder.openRuns.get()[0].record).toMatchObject({
      ...{ id: runId, job: { name: "Straße" }, rack: 2, customer: "Acme", orderNumber: "1" },
      ...{ powder: { name: "Black" }, prices: { powderPerKg: 3 }, lot: "", operator: "Day shift" },
      weighIn: { areaM2: 0.5, targetFilmUm: 80, densityGcm3: 1.4 },
    });
    expect(shop.jobs.get().map(({ name }) => name)).toEqual(["Straße", "Doors"]);
  });

  it("is proposed by booth and by gun, in the order of recording", async () => {
    const shop = await createJobShop(["A", "B"]);
    const booth = (id) => ({ group: { id, name: id }, serials: [id] });
    shop.clock.shiftWall(400 * 86_400_000);
    await shop.rack({ ...booth("A"), job: "Ahead" });
    shop.clock.shiftWall(-400 * 86_400_000);
    await shop.rack({ ...booth("A"), job: "Gates", lot: "L7" });
    await shop.rack({ ...booth("B"), job: "Doors" });
    await shop.rack({ ...booth("B"), ...PURGE });
    const proposed = async (place) => planAfter(await shop.racks.lastOf(place), shop.jobs);
    expect(await proposed({ groupId: "A" })).toMatchObject({ job: "Gates", lot: "L7" });
    expect(await proposed({ serial: "A" })).toMatchObject({ job: "Gates" });
    expect(await proposed({ groupId: "B" })).toMatchObject({ job: "Doors", colourChange: false });
  });

  it("gives its runs a new name, and corrects their area only when asked", async () => {
    const shop = await createJobShop();
    await shop.jobs.save({ ...jobCalled(shop.jobs, "Gtaes"), areaM2: 5 });
    const [taken, own] = [
      await shop.rack({ job: "Gtaes" }, { parts: 2 }),
      await shop.rack({ job: "Gtaes" }, { areaM2: 7 }),
    ];
    const open = shop.record({ job: "Gtaes" });
    await shop.seconds(5);
    const job = { ...shop.jobs.named("Gtaes"), name: "Gates", areaM2: 0.5 };
    await shop.jobs.save(job, { correctRuns: true });
    await shop.jobs.save({ ...job, orderNumber: "2" });
    await shop.recorder.stop(open);
    const runs = await Promise.all([taken, own, open].map(shop.runs.get));
    expect(runs.map((run) => [run.job.name, run.weighIn.areaM2, run.orderNumber])).toEqual([
      ["Gates", 0.5, ""],
      ["Gates", 7, ""],
      ["Gates", 0.5, "2"],
    ]);
    await shop.rack({ job: "Gtaes" }, {});
    expect(shop.jobs.get().map(({ name }) => name)).toEqual(["Gtaes", "Gates"]);
    await expect(shop.jobs.remove(job.id)).rejects.toMatchObject({ reason: "jobHasRuns" });
  });
});

describe("a correction", () => {
  it("of an area that came from another rack reaches the later ones", async () => {
    const shop = await createJobShop();
    const first = await shop.rack({ job: "Gates" }, { areaM2: 5 });
    await shop.rack({ job: "Gates" }, { areaM2: 0.5 });
    await shop.weigh(first, { parts: 3 });
    expect(shop.jobs.named("Gates").areaM2).toBe(0.5);
  });

  it("of the job replaces the former one's area and target, and later racks get the right ones", async () => {
    const shop = await createJobShop();
    await shop.rack({ job: "Gates" }, { areaM2: 4, targetFilmUm: 60 });
    await shop.rack({ job: "Brackets" }, { areaM2: 0.6 });
    const run = await shop.correct(await shop.rack({ job: "Gates" }), { job: "Brackets" });
    expect(run.weighIn).toMatchObject({ areaM2: 0.6, targetFilmUm: null });
    expect(shop.jobs.named("Brackets")).toMatchObject({ areaM2: 0.6, targetFilmUm: null });
  });

  it("takes what was typed on the run along, and away from the former job", async () => {
    const shop = await createJobShop();
    await shop.rack({ job: "Gates" });
    await shop.correct(await shop.rack({ job: "Gates" }, { areaM2: 0.6 }), { job: "Brackets" });
    expect(["Gates", "Brackets"].map((name) => shop.jobs.named(name).areaM2)).toEqual([null, 0.6]);
  });

  it("of the powder drops the former density, and never changes a price", async () => {
    const shop = await createJobShop();
    const [black, white] = [
      await shop.addPowder("Black", 3, 1.4),
      await shop.addPowder("White", 20),
    ];
    const run = await shop.correct(await shop.rack({ powderId: black.id }), { powderId: white.id });
    expect(run).toMatchObject({ prices: { powderPerKg: 3 }, weighIn: { densityGcm3: null } });
  });
});

describe("a colour change", () => {
  it("goes to the next rack of its own guns, and follows that rack's job", async () => {
    const shop = await createJobShop(["A", "B"]);
    const [a, b] = [{ serials: ["A"] }, { serials: ["B"] }];
    await shop.rack({ ...a, job: "Gates" });
    const purges = [await shop.rack({ ...a, ...PURGE }), await shop.rack({ ...a, ...PURGE })];
    const own = await shop.rack({ ...a, colourChange: true, job: "Gates" });
    await shop.rack({ ...b, job: "Rims" });
    expect(await shop.labels(purges)).toEqual(["undefined null", "undefined null"]);
    const next = await shop.rack({ ...a, job: "Doors" });
    await shop.rack({ ...a, job: "Frames" });
    expect(await shop.labels([...purges, own])).toEqual(["Doors null", "Doors null", "Gates null"]);
    await shop.correct(next, { job: "Rims" });
    expect(await shop.labels(purges)).toEqual(["Rims null", "Rims null"]);
    await shop.runs.deleteRun(next);
    expect(await shop.labels(purges)).toEqual(["Frames null", "Frames null"]);
  });

  it("that is marked afterwards leaves the efficiency, the cost per part and the queue", async () => {
    const shop = await createJobShop();
    const group = { id: "booth", name: "Booth" };
    await shop.rack({ job: "Gates", group }, { depositedKg: 0.012, parts: 2 });
    const spoilt = await shop.rack({ job: "Gates", group }, { depositedKg: 0.001, parts: 9 });
    await shop.rack({ job: "Gates", group, colourChange: true });
    await shop.correct(spoilt, PURGE);
    const totals = await readJobTotals(shop.analysis, shop.jobs.named("Gates").id);
    expect(totals).toMatchObject({
      racks: 1,
      goodParts: 2,
      weighedPct: expect.closeTo(100),
      colourChanges: { count: 2 },
    });
    expect([totals.efficiencyPct, totals.costPerPart[0].cost, totals.cost.EUR]).toEqual(
      [60, 0.1, 0.6].map((value) => expect.closeTo(value, 9)),
    );
    expect(await shop.racks.awaitingWeight({ groupId: "booth" }, 0)).toEqual([]);
  });
});

it("numbers a job's racks in the order of recording, whatever is done to them", async () => {
  const shop = await createJobShop();
  const random = createRandom(3);
  const pick = (list) => list[random.integer(0, list.length - 1)];
  const stored = () =>
    shop.sql.rows("SELECT id, jobId, colourChange, rack FROM run ORDER BY streamAt", []);
  const split = async (id) => {
    const { startedAt, endedAt } = await shop.runs.get(id);
    if (endedAt - startedAt > 8000)
      await (await shop.mender.split(id, [{ at: startedAt + 5000 }])).apply();
  };
  const changes = [
    (id) => shop.correct(id, { job: pick(["Gates", "Doors", ""]) }),
    (id) => shop.correct(id, pick([PURGE, { colourChange: false }])),
    (id) => shop.runs.deleteRun(id),
    split,
  ];
  for (let step = 0; step < 40; step++) {
    await shop.rack({ job: pick(["Gates", "Doors"]) });
    await pick(changes)(pick(await stored()).id);
    const counts = {};
    for (const { jobId, colourChange, rack } of await stored()) {
      if (jobId && !colourChange) counts[jobId] = (counts[jobId] ?? 0) + 1;
      expect(rack).toBe(jobId && !colourChange ? counts[jobId] : null);
    }
  }
});

it("repeats each gun's setpoints from its last good rack", async () => {
  const shop = await createJobShop(["A", "B"]);
  async function rackAt(kV, typed, serials = ["A", "B"]) {
    for (const serial of serials) shop.booth.gun(serial).changeAtGun({ kV });
    await shop.seconds(3);
    await shop.rack({ job: "Gates", serials }, typed);
  }
  await rackAt(50, { depositedKg: 0.02, parts: 10 });
  await rackAt(55, { depositedKg: 0.01, parts: 10 }, ["A"]);
  await rackAt(60, { depositedKg: 0.02, parts: 10, rejects: 4 });
  await rackAt(65, { depositedKg: 9 });
  const racks = await shop.racks.ofJob(shop.jobs.named("Gates").id);
  expect(settingsToRepeat(racks, ["A", "B", "C"])).toMatchObject({
    setpoints: { A: { kV: 55 }, B: { kV: 50 } },
    from: { rack: 2 },
  });
  expect(settingsToRepeat(racks, ["C"])).toBeNull();
});

it("keeps a powder as one, under its present name, when it is renamed or added again", async () => {
  const shop = await createJobShop();
  const first = await shop.addPowder("Blakc", 3);
  const runId = await shop.rack({ job: "Gates", powderId: first.id });
  const listed = async () =>
    (await shop.analysis.runs(ALL_TIME, ["powder"])).map((one) => one.powder);
  await shop.powders.save({ ...first, name: "Black" });
  expect(await listed()).toEqual([{ id: first.id, name: "Black" }]);
  await shop.rack({ job: "Gates" });
  await shop.powders.remove(first.id);
  const again = await shop.powders.save({ ...(await shop.addPowder("New", 4)), name: "BLACK" });
  await shop.seconds(1);
  await shop.rack({ job: "Gates" });
  expect(new Set((await listed()).map(({ id, name }) => `${id} ${name}`))).toEqual(
    new Set([`${again.id} BLACK`]),
  );
  expect((await shop.runs.get(runId)).powder).toEqual({ id: again.id, name: "Blakc" });
  expect(shop.jobs.named("Gates").powderId).toBe(again.id);
});

it("gives a powder that is added again its open run, and a job that has no run yet", async () => {
  const shop = await createJobShop();
  const first = await shop.addPowder("Black", 3);
  await shop.jobs.save({ ...jobCalled(shop.jobs, "Gates"), powderId: first.id });
  await shop.powders.remove(first.id);
  const second = await shop.addPowder("black", 4);
  const runId = shop.record({ job: "Gates" });
  await shop.seconds(5);
  await shop.powders.remove(second.id);
  const third = await shop.addPowder("Black", 5);
  await shop.seconds(5);
  await shop.recorder.stop(runId);
  expect(await shop.runs.get(runId)).toMatchObject({
    powder: { id: third.id },
    prices: { powderPerKg: 5 },
  });
});
