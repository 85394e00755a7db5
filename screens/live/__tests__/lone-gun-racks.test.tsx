import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";
import { STEADY } from "@/test-support/app/runs";

const ONE_GUN = { guns: [{ name: "A1", steady: STEADY }], holdClock: true };
const powders = [
  { name: "Black", pricePerKg: 3 },
  { name: "White", pricePerKg: 20 },
];
const GATES = { seconds: 50, job: "Gates", powder: "Black" };
const RACK_TOOLS = /^(Colour change|Next rack|Weigh|Run again)/;

it("has only Start and Stop in a shop that names nothing", async () => {
  const app = await renderApp(ONE_GUN);
  await app.rig.recordRun({ seconds: 50 });
  await app.press(/^A1/);
  await app.press("Start session");
  await app.rig.play(5000);
  await app.find("button", "Stop session");
  expect(app.names("button", RACK_TOOLS)).toEqual([]);
});

it("changes colour, runs an order again and weighs its racks late, all from the gun", async () => {
  const app = await renderApp({ ...ONE_GUN, powders });
  const turnTo = (kV) => {
    app.gun("A1").changeAtGun({ kV });
    return app.rig.play(3000);
  };
  await turnTo(55);
  await app.rig.recordRun(GATES);
  await turnTo(80);
  await app.rig.recordRun({ ...GATES, job: "Doors", powder: "White" });
  await app.press(/^A1/);
  await app.find("button", "Job and powder: Doors · White");
  await app.press("Colour change");
  await app.rig.fastForward(90_000);
  await app.seeIn("live-totals", /Colour change.*1:30/s);

  await app.press("Next rack");
  await app.press("Use the job Gates");
  await app.press("Start next rack");
  await app.see(/80 → 55/);
  await app.press("Cancel");
  expect(app.gun("A1").setpoints().kV).toBe(80);
  await app.press("Run again");
  await app.press(/^Apply to 1 gun/);
  await app.rig.play(5000);
  expect(app.gun("A1").setpoints().kV).toBe(55);
  expect(app.names("button", /^Run again/)).toEqual([]);

  await app.press("Weigh 2 racks");
  await app.type("Deposited", "0.06");
  await app.press("Save and next");
  await app.see("1 rack waiting");
  await app.type("Deposited", "0.05");
  await app.press("Save");
  await app.find("button", "Stop session");
  expect(await Promise.all([1, 2, 3].map(app.rig.workspace().runs.get))).toMatchObject([
    { weighIn: { depositedKg: 0.06 } },
    { weighIn: { depositedKg: 0.05 } },
    { colourChange: true, job: { name: "Gates" }, prices: { powderPerKg: 20 } },
  ]);
});

it("leaves a booth's racks and another gun's out of a gun's queue", async () => {
  const guns = ["A1", "A2"].map((name) => ({ name, steady: STEADY }));
  const app = await renderApp({ ...ONE_GUN, guns, groups: [{ name: "Booth 1" }], powders });
  for (const where of [{ group: "Booth 1" }, { guns: ["A1"] }, { guns: ["A2"] }]) {
    await app.rig.recordRun({ ...GATES, ...where });
  }
  await app.press(/^A1/);
  await app.find("button", "Weigh 1 rack");
});
