import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { sumOf } from "@/core/numbers";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage } from "@/domain/runs/figures";
import { createExportShop, EVERYTHING, numberIn } from "@/test-support/export-shop";

process.env.TZ = "Europe/Berlin";

const pick = (rows, ...columns) => rows.map((row) => columns.map((column) => row[column]));

describe.each(["comma", "semicolon"])("a summary CSV with %ss", (dialect) => {
  it("adds up to the figures of the runs", async () => {
    const shop = await createExportShop();
    const weighIn = { depositedKg: 0.1, reclaimedKg: 0.02, parts: 12, rejects: 1 };
    const ids = [
      await shop.rack(90, {}, { weighIn, coatedBy: ["A", "B"] }),
      await shop.rack(45, { serials: ["B"] }),
      await shop.rack(70, {}, { weighIn }),
    ];
    await shop.workspace.runs.deleteSession(ids[2], 5);
    const runs = await Promise.all(ids.map(shop.workspace.runs.get));
    const rows = await shop.csv({ dialect });

    expect(rows).toHaveLength(6);
    const expected = {
      powder_kg: (run) => runUsage(run).powderKg,
      air_m3: (run) => runUsage(run).airM3,
      energy_kWh: (run) => runUsage(run).energyKWh,
      counted_s: (run) => runUsage(run).countedMs / 1000,
      spraying_s: (run) => runUsage(run).sprayingMs / 1000,
      powder_cost: (run) => runUsage(run).costs.powder,
      air_cost: (run) => runUsage(run).costs.air,
      energy_cost: (run) => runUsage(run).costs.energy,
      total_cost: (run) => runUsage(run).costs.total,
      deposited_kg: (run) => runEfficiency(run).depositedKg ?? 0,
      reclaimed_kg: (run) => runEfficiency(run).reclaimedKg ?? 0,
      parts: (run) => run.weighIn.parts ?? 0,
      rejects: (run) => run.weighIn.rejects ?? 0,
      run_sessions: (run) => run.sessions.length,
      run_sessions_deleted: (run) => run.deleted.sessions,
    };
    for (const [column, figure] of Object.entries(expected)) {
      expect(sumOf(runs, figure), column).toBeGreaterThan(0);
      expect(
        sumOf(rows, (row) => numberIn(row[column])),
        column,
      ).toBeCloseTo(sumOf(runs, figure), 10);
    }
    expect(numberIn(rows[0].efficiency_pct)).toBeCloseTo(runEfficiency(runs[0]).efficiencyPct, 9);
    expect(pick(rows.slice(1, 4), "coated_rack", "efficiency_shared")).toEqual([
      ["1", "1"],
      ["0", ""],
      ["1", ""],
    ]);
  });

  it("keeps names and notes as text, and lets none of them be a formula", async () => {
    const name = 'Düse "A", 1/2';
    const shop = await createExportShop({ guns: [{ serial: "A", name }] });
    const formulas = ["=1+1", "+1", "-2,5", "@A1", "  =1+1", "\t=1", "\n=1", "=1+1\nnext", "＝1"];
    const prose = ["one\r\ntwo;\n=three,", " 塗装 🎨 ", "1.5 - 2", '"'];
    for (const note of [...formulas, ...prose]) await shop.rack(2, { serials: ["A"] }, { note });

    const rows = await shop.csv({ dialect });
    expect(rows.map((row) => row.note)).toEqual([...formulas.map((one) => `'${one}`), ...prose]);
    expect(rows[0].device).toBe(name);
    const { sessions } = await shop.json();
    expect(sessions.map((one) => one.note)).toEqual([...formulas, ...prose]);
  });

  it("writes tiny and negative numbers as plain digits with its own decimal mark", async () => {
    const shop = await createExportShop();
    const prices = {
      currency: "USD",
      powderPerKg: -1.5,
      airPerM3: 1.25e-9,
      energyPerKWh: 0.1 + 0.2,
    };
    await shop.rack(3, { serials: ["A"] }, { prices });
    const text = await shop.text({ dialect });
    expect(text).toContain(
      dialect === "comma" ? ',"USD",-1.5,0.00000000125,0.3,' : ';"USD";-1,5;0,00000000125;0,3;',
    );
    expect(text).not.toMatch(/\de-\d/);
    expect(text).toMatch(/^\uFEFFrun_id[^\n]+\r\n[^\n]+\r\n$/);
  });
});

it("puts a run's counts on its first exported row when its first gun is left out", async () => {
  const shop = await createExportShop();
  await shop.rack(20, {}, { weighIn: { depositedKg: 0.03, parts: 12, rejects: 0 } });
  const all = await shop.csv();
  const rows = await shop.csv({ serials: ["C", "B"] });
  expect(pick(rows, "device", "parts", "rejects", "run_sessions")).toEqual([
    ["B", "12", "0", "3"],
    ["C", "", "", ""],
  ]);
  expect(pick(rows, "deposited_kg")).toEqual(pick(all.slice(1), "deposited_kg"));
});

it("leaves blank what has no price or no weight, and keeps the prices of the day", async () => {
  const shop = await createExportShop();
  await shop.workspace.prices.update({ airPerM3: null });
  await shop.rack(20, { serials: ["A"] });
  await shop.workspace.prices.update({ currency: "USD", powderPerKg: 50, airPerM3: 1 });
  expect((await shop.csv())[0]).toMatchObject({
    currency: "EUR",
    powder_price_per_kg: "9.2",
    air_price_per_m3: "",
    air_cost: "",
    price_missing: "1",
    deposited_kg: "",
    efficiency_pct: "",
    parts: "",
  });
  expect((await shop.json()).sessions[0]).toMatchObject({
    air_cost: null,
    price_missing: true,
    job: null,
  });
});

it("marks open runs and unrecorded guns, and gives those guns no figures", async () => {
  const shop = await createExportShop();
  shop.booth.gun("C").set({ powered: false });
  await shop.rack(20, { serials: ["A", "C"] });
  await shop.rack(20, { serials: ["A", "C"] }, { didNotSpray: { C: true } });
  shop.start({ serials: ["B"] });
  await shop.clock.play(2000);

  const rows = await shop.csv();
  expect(pick(rows, "state", "incomplete", "run_incomplete", "samples_count")).toEqual([
    ["completed", "0", "1", "20"],
    ["not_recorded", "1", "1", "0"],
    ["completed", "0", "0", "20"],
    ["did_not_spray", "0", "0", "0"],
    ["recording", "1", "1", "2"],
  ]);
  expect(rows[1]).toMatchObject({ powder_kg: "", total_cost: "", duration_s: "" });
  expect(rows[4]).toMatchObject({ end_local: "", end_utc: "" });
  expect(await shop.workspace.exports.count(EVERYTHING)).toEqual({
    rows: { runs: 3, summaries: 5, samples: 44 },
    openSessions: 1,
    unrecordedSessions: 1,
    atLeast: false,
  });
  const raw = await shop.csv({ content: "samples" });
  expect(raw).toHaveLength(44);
  expect(raw[20]).toMatchObject({ state: "not_recorded", time_utc: "", power_W: "" });
});

it("takes the runs that ended in the range, over many pages, each once", async () => {
  const shop = await createExportShop();
  const startsAt = shop.clock.now();
  for (let rack = 0; rack < 70; rack += 1) await shop.rack(2, { serials: ["A"] });
  const range = { fromMs: startsAt + 10_000, toMs: startsAt + 130_000 };
  const ids = (await shop.csv(range)).map((row) => Number(row.run_id));
  expect(ids).toEqual(Array.from({ length: 60 }, (_, at) => at + 5));
  expect((await shop.workspace.exports.count({ ...EVERYTHING, ...range })).rows.summaries).toBe(60);
});

it("holds only demo runs in the demo, and says so in the file's name", async () => {
  const shop = await createExportShop();
  await shop.rack(5);
  await shop.text();
  expect(shop.files.kept[0].name).toBe("coating-sessions-2027-01-11-090005.csv");

  await shop.services.setDemoMode(true);
  await shop.clock.play(2000);
  await shop.rack(5, { serials: [shop.workspace.pairedGuns.get()[0].id] });
  const file = await shop.json();
  expect(shop.files.kept[0].name).toMatch(/^coating-demo-sessions-[\d-]+\.json$/);
  expect(file.demo).toBe(true);
  expect(file.sessions.filter((one) => one.device_serial === "A")).toEqual([]);
});

it("has no column or key that the manual leaves out", async () => {
  const shop = await createExportShop();
  await shop.rack(3);
  const file = await shop.json({ content: "samples" });
  const [summary] = await shop.csv();
  const [sample] = await shop.csv({ content: "samples" });
  const manual = readFileSync("docs/exports.md", "utf8");
  const [run] = await shop.csv({ content: "runs" });
  const names = [run, file, file.sessions[0], summary, sample].flatMap(Object.keys);
  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
  expect(Object.keys(sample).slice(6)).toEqual(Object.keys(file.sessions[0].samples[0]));
});

it("writes a row for each run, which adds up to its sessions' rows", async () => {
  const shop = await createExportShop();
  const weighIn = { depositedKg: 0.01, parts: 4, rejects: 1, areaM2: 0.5, densityGcm3: 1.25 };
  await shop.rack(20, { job: "Gates" }, { weighIn, note: "=1+1" });
  await shop.rack(10, { serials: ["B"] });
  const [runs, sessions] = [await shop.csv({ content: "runs" }), await shop.csv()];

  expect(runs.map((run) => run.devices)).toEqual(["A, B, C", "B"]);
  expect(runs[0]).toMatchObject({ note: "'=1+1", coated_area_m2: "2", film_um: "4" });
  expect(runs[0].set_voltage_kV).toBe(
    String((await shop.workspace.runs.get(1)).sessions[0].setpoints.kV),
  );
  expect(Number(runs[0].cost_per_part)).toBeCloseTo(runs[0].total_cost / 3, 10);
  for (const column of ["powder_kg", "total_cost", "deposited_kg", "parts", "coated_area_m2"]) {
    const total = (rows) => rows.reduce((sum, row) => sum + Number(row[column]), 0);
    expect(total(runs)).toBeCloseTo(total(sessions), 10);
  }
  expect((await shop.json({ content: "runs", serials: ["A"] })).runs).toHaveLength(1);
});

it("keeps the columns of the first release under their names and in their places", async () => {
  const released = `run_id session_id device device_serial state incomplete run_incomplete group job
    powder_name recipe start_local end_local start_utc end_utc samples_count missing_s duration_s
    counted_s spraying_s powder_kg air_m3 energy_kWh powder_cost air_cost energy_cost total_cost
    price_missing currency powder_price_per_kg air_price_per_m3 energy_price_per_kWh coated_rack
    deposited_kg reclaimed_kg efficiency_pct efficiency_shared efficiency_estimate efficiency_at_most
    efficiency_capped parts rejects run_sessions run_sessions_deleted note`.split(/\s+/);
  const shop = await createExportShop();
  await shop.rack(3);
  expect(Object.keys((await shop.csv())[0]).slice(0, released.length)).toEqual(released);
});

it.each(["runs", "summaries"])(
  "sums %s to no estimated reclaim, and to no parts on a colour change",
  async (content) => {
    const shop = await createExportShop();
    await shop.workspace.prices.update({ recoveryPct: 80 });
    const weighIn = { depositedKg: 0.01, parts: 4, areaM2: 0.5 };
    await shop.rack(60, {}, { weighIn });
    await shop.rack(60, {}, { weighIn: { ...weighIn, reclaimedKg: 0.02 } });
    await shop.rack(60, {}, { weighIn, colourChange: true });
    const rows = await shop.csv({ content });
    const total = (column) => sumOf(rows, (row) => Number(row[column]));
    expect(["reclaimed_kg", "parts", "coated_area_m2"].map(total)).toEqual([
      expect.closeTo(0.02, 9),
      8,
      4,
    ]);
  },
);

it("names every filter at the head of a JSON file", async () => {
  const shop = await createExportShop();
  const group = await shop.workspace.groups.save({ name: "Booth 1", serials: ["A", "B", "C"] });
  await shop.rack(20, { job: "Gates", group, lot: "L7" });
  await shop.workspace.groups.remove(group.id);
  const jobId = shop.workspace.jobs.named("Gates").id;
  expect(
    await shop.json({ jobId, groupId: group.id, search: "l7", needsWeight: true }),
  ).toMatchObject({ job: "Gates", group: "Booth 1", search: "l7", needs_weight: true });
  expect(await shop.json()).toMatchObject({
    job: null,
    group: null,
    search: null,
    needs_weight: false,
  });
});
