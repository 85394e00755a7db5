import { expect, it } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { type App, renderApp } from "@/test-support/app/render-app";

const steady = { kV: 70, mA: 0.06, powderGs: 10, airM3h: 4, powerW: 30 };
const SHOP = {
  holdClock: true,
  guns: [{ name: "A1", steady }],
  groups: [{ name: "Booth 1" }],
  prices: { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 },
};

/** 0.1 kg, for €1. */
const coat = (app: App, pct, more = {}) =>
  app.rig.recordRun({
    seconds: 10,
    job: "Gates",
    edit: { weighIn: { ...BLANK_WEIGH_IN, depositedKg: pct / 1000, parts: 2 } },
    ...more,
  });

it("holds a rack against its job's usual, and says what differed", async () => {
  const app = await renderApp(SHOP);
  const holding = { kV: 70, mA: 0.08, airFlowM3h: 4, powderFlowPct: 45 };
  app.gun("A1").changeAtGun(holding);
  for (const pct of [57, 58, 60]) await coat(app, pct);
  app.gun("A1").changeAtGun({ ...holding, kV: 50 });
  await app.rig.workspace().runs.edit(await coat(app, 46), { lot: "B7" });

  await app.tab("History");
  await app.press(/46% · low/);
  await app.seeIn("rack-standing", /12 points under this job’s usual 58%/);
  await app.seeIn("rack-standing", /Settings: 50\skV, usually 70\skV.*Lot: B7, usually not named/s);
  await app.type("Deposited", "0.056");
  await app.see("In line with this job’s usual 58%");
  await app.miss("What differed");
});

it("names a bag test and a gun fewer as what moved a first pass", async () => {
  const app = await renderApp({ ...SHOP, guns: ["A1", "A2"].map((name) => ({ name, steady })) });
  for (const grams of [114, 116, 120]) await coat(app, grams);
  const { recorder, bagTests, pairedGuns } = app.rig.workspace();
  const fromAt = recorder.streamNow() + 1;
  await app.rig.fastForward(11_000);
  await bagTests.keep({ serial: pairedGuns.get()[0].id, fromAt, toAt: recorder.streamNow() }, 0.08);
  await coat(app, 56, { guns: ["A1"] });

  await app.tab("History");
  await app.press(/70% · high/);
  await app.seeIn("rack-standing", /coated it: 1, usually 2.*bag test changed the factor of A1/s);
  await app.see(/flow ×0\.80/);
});

it("shows the usual powder on the board while a known job records", async () => {
  const app = await renderApp(SHOP);
  for (const pct of [57, 58, 60]) await coat(app, pct, { group: "Booth 1" });
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press("Start session");
  await app.rig.fastForward(6000);
  await app.seeIn("live-totals", /Powder \/ usual\s*0\.05\d?\s*\/ 0\.10\skg/i);
  await app.rig.fastForward(10_000);
  await app.seeIn("live-totals", /Over usual/i);
});

it("takes the recovery share of the powder, else the booth, else the shop, and leads with the net cost", async () => {
  const app = await renderApp({ ...SHOP, powders: [{ name: "Gold" }] });
  await coat(app, 60);
  await app.tab("Analysis");
  await app.choose("Efficiency");
  await app.press(/^Does your booth recover/);
  await app.type("Recovery share", "90 %");
  await app.press("Save");
  await app.tab("Settings");
  await app.press(/^Powders/);
  await app.press(/^Gold/);
  await app.tap("switch", "Sprayed to waste");
  await app.press("Save");
  await app.see(/Default price.*Sprayed to waste/i);
  const { groups } = app.rig.workspace();
  await groups.update(groups.get()[0].id, { recoveryPct: 50 });
  await app.reload();

  const shares = [];
  for (const more of [{}, { group: "Booth 1" }, { group: "Booth 1", powder: "Gold" }]) {
    const run = await app.rig.workspace().runs.get(await coat(app, 60, more));
    shares.push(run.prices.recoveryPct);
  }
  expect(shares).toEqual([90, 50, 0]);
  await app.tab("History");
  await app.see(/4 runs.*€3\.44 net/);
  await app.press(/€0\.64 net/);
  await app.seeIn("run-cost", /€0\.64/);
  await app.see("€0.32 a good part · €1.00 before reclaim");
  await app.seeIn("cost-powder", /€1\.00/);
});
