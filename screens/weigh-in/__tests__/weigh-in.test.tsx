import { expect, it } from "vitest";
import { type App, type AppOptions, renderApp } from "@/test-support/app/render-app";
import { jobRef } from "@/test-support/weighed-run";

const JOB = "Garden gates";
const gun = (name, powderGs) => ({
  name,
  steady: { kV: 70, mA: 0.06, powderGs, airM3h: 4.5, powerW: 40 },
});

/** In 250 s these spray the 2, 2 and 1 kg of the manual's example. */
const SHOP = {
  holdClock: true,
  guns: [gun("A1", 8), gun("A2", 8), gun("A3", 4)],
  prices: { powderPerKg: 10, airPerM3: 0.04, energyPerKWh: 0.3 },
};

const RACK = {
  Before: "148,2",
  After: " 151.2 kg",
  Parts: "25",
  Rejects: "5",
  "Area each": "1",
  Reclaimed: "1,5",
  "Target film": "70",
  Density: "1.5",
};

const storedRun = (app: App) => app.rig.workspace().runs.latest();

async function fill(app: App, texts) {
  for (const [name, text] of Object.entries(texts)) await app.type(name, text);
}

async function openWeighIn(app: App) {
  await app.press("More about efficiency");
  await app.find("radio", "Before / after");
}

async function openSummary(app: App) {
  await app.tab("History");
  await app.press(JOB);
}

async function weighInAfterRun(options: AppOptions = {}, run = {}) {
  const app = await renderApp({ ...SHOP, ...options });
  await app.rig.recordRun({ seconds: 250, job: JOB, ...run });
  await openSummary(app);
  await openWeighIn(app);
  return app;
}

async function save(app: App) {
  await app.press("Save");
  await app.miss("Before / after");
}

it.each(["phone", "tablet"])("gives the manual's figures and quote on a %s", async (viewport) => {
  const powders = [{ name: "Black", pricePerKg: 10 }];
  const app = await weighInAfterRun({ viewport, powders }, { powder: "Black" });
  await app.seeIn("first-pass", /—.*no weight yet/s);
  await app.choose("Before / after");
  await fill(app, RACK);
  await app.seeIn("first-pass", /shared.*60\s%/is);
  await app.seeIn("powder-shares", /3\.00 kg.*1\.50 kg.*0\.50 kg \(€5\.00\)/s);
  for (const figure of ["€2.50", "€2.00", "€35.04", "85.7", "0.38 kg (€3.75)"]) {
    await app.see(figure);
  }

  const { powders: list } = app.rig.workspace();
  await list.update(list.get()[0].id, { pricePerKg: 12 });
  await app.press("Save and quote");
  await app.type("Good parts to deliver", "500");
  await app.seeIn("quote-card", /without reclaim.*125\.00\skg.*€1,501\.00/is);
  await app.seeIn("quote-card", /with reclaim.*87\.50\skg.*€1,051\.00/is);
});

it("quotes from the summary, in today's currency and units", async () => {
  const app = await renderApp(SHOP);
  await app.rig.recordRun({ seconds: 250, job: JOB });
  await openSummary(app);
  await app.press("Quote this job");
  await app.see("No rack to quote from");
  await app.press("Back");
  await fill(app, { Parts: "24" });
  await app.press("Quote this job");
  await app.see("Scaled from 5.00 kg for 24 good parts on 1 rack, at today’s prices.");
  await app.type("Good parts to deliver", "100");
  await app.seeIn("quote-card", /20\.83\skg.*€208\.50.*€208\.33\s+20\.833 kg × €10\.00/s);

  await app.rig
    .workspace()
    .prices.update({ currency: "USD", powderPerKg: 4.5 * 2.20462, airPerM3: null });
  await app.rig.services().preferences.update({ unitSystem: "imperial" });
  await app.seeIn("quote-card", /45\.93\slb.*at least \$206\.69.*No price set/s);
  await app.press("Back");
  await app.see("€50.04");
  await expect.poll(() => app.value("Parts")).toBe("24");
});

it("keeps a weigh-in over a restart, and leaves an unticked gun out", async () => {
  const app = await weighInAfterRun();
  await fill(app, { Deposited: "3" });
  await app.tap("checkbox", /^A3/);
  await app.seeIn("first-pass", /75\s%.*3\.00 of\s4\.00 kg/s);
  await save(app);
  await app.see("Efficiency 75%");
  await app.reload();
  await openSummary(app);
  await openWeighIn(app);
  await app.seeIn("first-pass", /75\s%/);
  expect(app.isChecked(/^A3/)).toBe(false);
});

it("names what cannot be true, and keeps it as typed", async () => {
  const app = await weighInAfterRun({ viewport: "small" });
  await app.choose("Before / after");
  await fill(app, { Before: "151", After: "148", Parts: "2", Rejects: "3" });
  await app.see(/after is below the weight before.*more rejects than parts/s);
  await fill(app, { After: "157", Rejects: "" });
  await app.seeIn("first-pass", /capped.*100\s%/is);
  await app.press("Save");
  await app.press("Keep editing");
  expect((await storedRun(app)).weighIn.afterKg).toBeNull();
  await app.press("Save");
  await app.press("Save anyway");
  await app.see("Weigh-in saved");
  expect((await storedRun(app)).weighIn).toMatchObject({ beforeKg: 151, afterKg: 157 });
});

it("asks about an impossible weight on the way to More too", async () => {
  const app = await renderApp(SHOP);
  await app.rig.recordRun({ seconds: 250, job: JOB });
  await openSummary(app);
  await fill(app, { Deposited: "1512" });
  await app.press("More about efficiency");
  await app.press("Keep editing");
  expect((await storedRun(app)).weighIn.depositedKg).toBeNull();
});

it("keeps the deposit when it is saved with an empty method showing", async () => {
  const app = await weighInAfterRun();
  await fill(app, { Deposited: "3" });
  await app.choose("Film");
  await app.see("the figure under Deposit counts");
  await save(app);
  await app.see("Efficiency 60%");
});

it("loses nothing typed to a refusal, a full disk or Back", async () => {
  const app = await weighInAfterRun();
  await fill(app, { Deposited: "1,250" });
  await app.see("could mean 1250 or 1.250");
  await app.choose("Film");
  await app.press("Save");
  await app.see("Check: Deposited (under Deposit)");
  await app.choose("Deposit");
  await fill(app, { Deposited: "1.250" });

  app.rig.failWrites(true);
  await app.press("Save");
  await app.see("disk is full");
  await app.press("Back");
  await app.press("Keep editing");
  expect(app.value("Deposited")).toBe("1.250");

  app.rig.failWrites(false);
  await save(app);
  await openWeighIn(app);
  await fill(app, { Deposited: "2" });
  await app.press("Back");
  await app.press("Discard");
  await app.miss("Before / after");
  expect((await storedRun(app)).weighIn.depositedKg).toBe(1.25);
});

it("takes pounds, square feet and mils, and leaves an untouched field alone", async () => {
  const app = await weighInAfterRun();
  await fill(app, { Reclaimed: "1.5" });
  await save(app);
  app.rig.services().preferences.update({ unitSystem: "imperial" });
  await openWeighIn(app);
  expect(app.value("Reclaimed")).toBe("3.307");
  await app.choose("Film");
  await fill(app, { "Film thickness": "3", Density: "1.5", Parts: "25", "Area each": "10.7639" });
  await app.seeIn("first-pass", /estimate.*57\.2\s%.*6\.30 of\s11\.02 lb/is);
  await save(app);
  expect((await storedRun(app)).weighIn).toMatchObject({ reclaimedKg: 1.5, areaM2: 1 });
});

it("remembers a job's area and target film, also for a run that is named later", async () => {
  const app = await weighInAfterRun();
  await fill(app, { "Area each": "1.1", "Target film": "70" });
  await save(app);
  for (const job of [JOB, JOB.toUpperCase()]) {
    await app.rig.recordRun({ seconds: 50, job });
    expect((await storedRun(app)).weighIn).toMatchObject({ areaM2: 1.1, targetFilmUm: 70 });
  }

  await app.rig.recordRun({ seconds: 50, edit: { job: jobRef(JOB) } });
  await app.reload();
  await openSummary(app);
  await openWeighIn(app);
  await app.press("Use 1.1 m² · 70 µm, as before");
  expect(app.value("Area each")).toBe("1.1");
  expect(app.value("Target film")).toBe("70");
});

it("weighs a three-gun run from History, corrects it, and agrees everywhere each time", async () => {
  const app = await weighInAfterRun();
  for (const [deposit, efficiency] of [
    ["3.15", "63"],
    ["2,35", "47"],
  ]) {
    const figure = new RegExp(`\\b${efficiency}(\\.0)?\\s?%`);
    await fill(app, { Deposited: deposit });
    await app.seeIn("first-pass", figure);
    await save(app);
    await app.seeIn("quick-weigh-in", figure);
    await app.press("Save");
    await app.seeIn("run-list", figure);
    await app.tab("Analysis");
    await app.choose("Efficiency");
    await app.see(figure);
    await openSummary(app);
    await openWeighIn(app);
  }
});

it("follows a run that is still recording, and keeps the typing when it stops", async () => {
  const app = await renderApp(SHOP);
  const { runId } = app.rig
    .workspace()
    .recorder.start({ serials: ["RIG-1", "RIG-3"], job: "Open rack" });
  await app.rig.fastForward(126_000);
  await app.press(/Open rack/);
  await app.press(/^Weigh-in/);
  await fill(app, { Deposited: "1.2", Parts: "10" });
  await app.seeIn("first-pass", /80\s%/);
  await app.miss("Save and quote");
  await app.rig.fastForward(125_000);
  await app.seeIn("first-pass", /40\s%/);
  await app.rig.workspace().recorder.stop(runId);
  await app.see("Save and quote");
  await save(app);
  await app.see("Efficiency 40%");
});
