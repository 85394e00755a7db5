import { expect, it, vi } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { renderApp } from "@/test-support/app/render-app";
import { STEADY } from "@/test-support/app/runs";

const BOOTH = {
  guns: ["A1", "A2"].map((name) => ({ name, steady: STEADY })),
  groups: [{ name: "Booth 1" }],
  powders: [
    { name: "Black", pricePerKg: 3 },
    { name: "White", pricePerKg: 20 },
  ],
  holdClock: true,
};
const GATES = { seconds: 50, group: "Booth 1", job: "Gates", powder: "Black" };
const WEIGHED = { weighIn: { ...BLANK_WEIGH_IN, depositedKg: 0.12, parts: 20, areaM2: 0.05 } };

const openRun = (app) => app.rig.workspace().recorder.openRuns.get()[0].record;

async function openBoard(app) {
  await app.tab("Groups");
  await app.press(/^Booth 1/);
}

it("runs an order again with its powder, and offers each gun's own setpoints", async () => {
  const app = await renderApp(BOOTH);
  const turn = (a1, a2) => {
    app.gun("A1").changeAtGun({ kV: a1 });
    app.gun("A2").changeAtGun({ kV: a2 });
    return app.rig.play(3000);
  };
  await turn(55, 60);
  await app.rig.recordRun({ ...GATES, edit: WEIGHED });
  await turn(80, 80);
  await app.rig.recordRun({ ...GATES, job: "Doors", powder: "White" });
  await openBoard(app);
  await app.press("Job and powder: Doors · White");
  await app.press("Use the job Gates");
  await app.press("Done");
  await app.see(/Run again · Rack.1/);
  await app.press("Cancel");
  await app.press("2 guns differ from the job");
  await app.press("Apply to 2 guns");
  await app.rig.play(2000);
  expect(["A1", "A2"].map((name) => app.gun(name).setpoints().kV)).toEqual([55, 60]);
  await app.press("Done");
  await app.miss("from the job");
  await app.press("Start session");
  await app.rig.play(5000);
  await app.seeIn("live-totals", /Rack.2 · Gates/);
  expect(openRun(app)).toMatchObject({ prices: { powderPerKg: 3 }, weighIn: { areaM2: 0.05 } });
});

it("opens no late offer over the screen that the user has gone on to", async () => {
  const app = await renderApp(BOOTH);
  await app.rig.recordRun({ ...GATES, edit: WEIGHED });
  app.gun("A1").changeAtGun({ kV: 80 });
  await app.rig.recordRun({ ...GATES, job: "Doors" });
  await openBoard(app);
  await app.press(/^Job and powder: Doors/);
  await app.press("Use the job Gates");
  const { racks } = app.rig.workspace();
  const { ofJob } = racks;
  const hasGoneOn = app.find("heading", "A1");
  const slowRead = vi.spyOn(racks, "ofJob");
  slowRead.mockImplementation((jobId) => hasGoneOn.then(() => ofJob(jobId)));
  await app.press("Done");
  await app.press(/^A1/);
  await slowRead.mock.results[0].value;
  await app.rig.play(1000);
  await new Promise((resolve) => setTimeout(resolve, 100));
  expect(app.text()).not.toMatch(/Run again ·/);

  await app.press("Back");
  await app.find("button", "1 gun differs from the job");
});

it("books a colour change in one tap, and charges it to the job that follows", async () => {
  const app = await renderApp(BOOTH);
  await app.rig.recordRun({ ...GATES, job: "Doors", powder: "White" });
  await app.rig.recordRun(GATES);
  await openBoard(app);
  await app.press("Start session");
  await app.rig.fastForward(20_000);
  await app.press("Colour change");
  await app.rig.fastForward(90_000);
  await app.seeIn("live-totals", /Colour change.*1:30.*0\.36/s);
  const purge = openRun(app);
  expect(purge).toMatchObject({ job: null, powder: { name: "Black" } });
  await app.press("Next rack");
  await app.press("Use the job Doors");
  await app.press("Start next rack");
  await app.rig.fastForward(20_000);
  expect(openRun(app)).toMatchObject({ colourChange: false, powder: { name: "White" } });
  expect((await app.rig.workspace().runs.get(purge.id)).job.name).toBe("Doors");

  await app.press("Next rack");
  await app.type("Job", "Rims");
  await app.select("Powder", "Black");
  await app.press("Colour change");
  await app.rig.fastForward(20_000);
  expect(openRun(app)).toMatchObject({ job: { name: "Rims" }, powder: { name: "White" } });
  await app.press("Next rack");
  await app.press("Start next rack");
  expect(openRun(app)).toMatchObject({ job: { name: "Rims" }, powder: { name: "Black" } });
});

it("marks a stopped run as a colour change, which then asks for no weight", async () => {
  const app = await renderApp(BOOTH);
  await app.rig.recordRun(GATES);
  await app.rig.recordRun({ ...GATES, job: "Doors" });
  await app.tab("History");
  await app.press(/^Gates/);
  await app.press(/^Job and powder/);
  await app.tap("switch", "Colour change");
  await app.press("Done");
  await app.see("for Doors");
  expect(app.names("textbox")).toEqual(["Note"]);
});

it("weighs the oldest rack first, each with its weight and one tap, and returns to the board", async () => {
  const app = await renderApp(BOOTH);
  await app.rig.recordRun({ ...GATES, edit: WEIGHED });
  const ids = [];
  for (const job of ["Gates", "Doors", "Gates"])
    ids.push(await app.rig.recordRun({ ...GATES, job }));
  await openBoard(app);
  await app.press("Weigh 3 racks");
  await app.see("last weighed rack");
  expect(document.activeElement.getAttribute("aria-label")).toBe("Deposited");
  await app.find("button", /^Doors, rack\s1\s·\s\d+\s\w+,\s\d\d:\d\d$/);
  await app.type("Deposited", "0.11");
  await app.press("Save and next");
  await app.see("2 racks waiting");
  await app.miss("last weighed rack");
  await app.press("Skip");
  await app.see("last weighed rack");
  await app.type("Deposited", "0,13");
  await app.press("Save");
  await app.find("button", "Weigh 1 rack");
  const stored = await Promise.all(ids.map(app.rig.workspace().runs.get));
  expect(stored.map((run) => run.weighIn)).toMatchObject([
    { depositedKg: 0.11, parts: 20, areaM2: 0.05 },
    { depositedKg: null, parts: null },
    { depositedKg: 0.13, parts: 20 },
  ]);
});

it("makes a job in its form, finds it by customer, and carries lot and operator over", async () => {
  const powders = Array.from({ length: 30 }, (_, at) => ({ name: `RAL ${7000 + at}` }));
  const app = await renderApp({ ...BOOTH, powders });
  await app.rig.recordRun({ ...GATES, powder: "RAL 7021" });
  await openBoard(app);
  await app.press(/^Job and powder: Gates/);
  await app.type("Job", "Doors");
  await app.press(/^A new job/);
  await app.type("Job name", "GATES");
  await app.press("Save");
  await app.see(/already/);
  await app.type("Job name", "Doors");
  await app.type("Customer", "Müller");
  await app.press(/^Usual powder/);
  expect(app.names("button", /^RAL/).slice(0, 2)).toEqual(["RAL 7021", "RAL 7000"]);
  await app.type("Search", "029");
  await app.press("RAL 7029");
  await app.press("Save");
  await app.miss("Usual powder");
  await app.find("button", "Powder: RAL 7029");
  await app.type("Job", "muller");
  await app.press("Use the job Doors · Müller");
  await app.press("Lot and operator");
  await app.type("Powder lot", "L7");
  await app.type("Operator", "Day shift");
  await app.press("Done");
  await app.press("Start session");
  await app.rig.fastForward(10_000);
  await app.press("Next rack");
  await app.press("Start next rack");
  const carried = { customer: "Müller", lot: "L7", operator: "Day shift" };
  expect(openRun(app)).toMatchObject({ ...carried, powder: { name: "RAL 7029" } });
});

it("does not hand the powder that a colour change cleared out, or its lot, to a new job", async () => {
  const app = await renderApp(BOOTH);
  await app.rig.recordRun({ ...GATES, edit: { lot: "L7", operator: "Day shift" } });
  await openBoard(app);
  await app.find("button", /^Job and powder: Gates/);
  await app.press("Colour change");
  await app.rig.fastForward(20_000);
  await app.press("Next rack");
  await app.type("Job", "Rims");
  await app.press("Start next rack");
  expect(openRun(app)).toMatchObject({ powder: null, lot: "", operator: "Day shift" });
});
