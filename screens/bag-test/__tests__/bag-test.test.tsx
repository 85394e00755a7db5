import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";
import { STEADY } from "@/test-support/app/runs";

const IDLE = { ...STEADY, powderGs: 0 };
const ALL_TIME = { fromMs: 0, toMs: Number.MAX_SAFE_INTEGER };

const openShop = (options = {}) =>
  renderApp({
    holdClock: true,
    guns: ["A1", "A2"].map((name) => ({ name, steady: IDLE })),
    ...options,
  });

/** 120 g a minute, as the gun reports it. */
async function spray(app, name = "A1", ms = 60_000) {
  await app.rig.play(2000);
  app.gun(name).set({ steady: STEADY });
  await app.rig.fastForward(ms);
  app.gun(name).set({ steady: IDLE });
  await app.rig.play(5000);
}

async function test(app, name, grams) {
  await app.see("Waiting for the trigger");
  await spray(app, name);
  await app.type("Full bag", grams);
  await app.press(/^Keep factor ×/);
  await app.see(/now has the factor/);
}

it("finds the spraying, names what is wrong with a weight, and shows the factor before it is kept", async () => {
  const app = await openShop();
  await app.press(/^A1/);
  await app.press(/^Bag test/);
  await app.see("Waiting for the trigger");
  await spray(app);
  await app.type("Full bag", "193");
  await app.see(/over 1.5 times what the gun reported/);
  await app.type("Empty bag", "200");
  await app.see("The full bag must weigh more than the empty one.");
  await app.type("Empty bag", "0.085 kg");
  await app.see("It gives 10% less than it reports.");
  expect(app.rig.workspace().bagTests.get()).toEqual([]);
  await app.press("Keep factor ×0.90");
  await app.find("button", /^Bag test.*Tested/);
  expect(await app.rig.workspace().unassigned.powderKg(ALL_TIME)).toBe(0);

  await app.rig.fastForward(60_000);
  await app.press(/^Bag test/);
  await test(app, "A1", "97.2");
  await app.press(/^Bag test/);
  await app.see(/−10% since/);
});

it("takes back a mistyped test, for good, and keeps its powder out of the totals", async () => {
  const app = await openShop();
  await app.press(/^A1/);
  for (const grams of ["108", "180"]) {
    await app.press(/^Bag test/);
    await test(app, "A1", grams);
    await app.rig.fastForward(60_000);
  }
  await app.press(/^Bag test/);
  await app.press(/^Delete the test ×1.50/);
  await app.see(/factor will be ×0.90/);
  await app.press("Delete");
  await app.miss(/×1.50/);
  await app.reload();
  const { bagTests, unassigned, runs } = app.rig.workspace();
  expect(bagTests.get().map(({ bagKg }) => bagKg)).toEqual([0.108]);
  expect(await unassigned.powderKg(ALL_TIME)).toBe(0);
  const run = await runs.get(await app.rig.recordRun({ seconds: 5, guns: ["A1"] }));
  expect(run.sessions[0].flowFactor).toBe(0.9);
});

it("asks for a new weight after Spray again", async () => {
  const app = await openShop();
  await app.press(/^A1/);
  await app.press(/^Bag test/);
  await app.see("Waiting for the trigger");
  await spray(app);
  await app.type("Full bag", "108");
  await app.press("Spray again");
  await app.see("Waiting for the trigger");
  await spray(app);
  await app.find("button", "Spray again");
  await app.find("button", "Keep factor");
  await app.miss(/It gives/);
});

it("points out a squirt beside the test, and can leave it out", async () => {
  const app = await openShop();
  await app.press(/^A1/);
  await app.press(/^Bag test/);
  await app.see("Waiting for the trigger");
  await spray(app, "A1", 6000);
  await spray(app);
  await app.type("Full bag", "108");
  await app.see(/pulled 2 times/);
  await app.find("button", "Keep factor ×0.82");
  await app.tap("checkbox", /^Only the longest pull \(1:00\)/);
  await app.press("Keep factor ×0.90");
  await app.see(/now has the factor/);
  expect(await app.rig.workspace().unassigned.powderKg(ALL_TIME)).toBe(0.012);
});

it("counts the whole pull when the test is opened in the middle of it", async () => {
  const app = await openShop();
  await app.rig.play(2000);
  app.gun("A1").set({ steady: STEADY });
  await app.rig.fastForward(10_000);
  await app.press(/^A1/);
  await app.press(/^Bag test/);
  await app.find("textbox", "Full bag");
  await spray(app, "A1", 48_000);
  await app.type("Full bag", "108");
  await app.find("button", "Keep factor ×0.90");
});

it("offers a spraying from before the test was opened", async () => {
  const app = await openShop();
  await spray(app);
  await app.press(/^A1/);
  await app.press(/^Bag test/);
  await app.press(/^Use the spraying of/);
  await app.type("Full bag", "132");
  await app.find("button", "Keep factor ×1.10");
});

it("proposes equal flow on the board, which shows nothing of tests until one is made", async () => {
  const app = await openShop();
  const { groups, pairedGuns } = app.rig.workspace();
  await groups.save({ name: "Booth", serials: pairedGuns.get().map(({ id }) => id) });
  for (const name of ["A1", "A2"]) app.gun(name).changeAtGun({ powderFlowPct: 48 });
  await app.tab("Groups");
  await app.press(/^Booth/);
  await app.find("button", "Select");
  await app.miss("Bag test");
  await app.press("Select");
  for (const [name, grams] of Object.entries({ A1: "96", A2: "144" })) {
    await app.press("Bag test");
    await app.press(new RegExp(`^${name}.*Not tested`));
    await test(app, name, grams);
    await app.rig.play(10_000);
  }
  await app.press("Bag test");
  await app.press("Equal flow");
  await app.see("Equal flow, 120 g/min each");
  await app.press(/^(Send|Apply)/);
  await app.rig.play(2000);
  expect(["A1", "A2"].map((name) => app.gun(name).setpoints().powderFlowPct)).toEqual([60, 40]);
});
