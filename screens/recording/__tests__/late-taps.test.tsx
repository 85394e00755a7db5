import { expect, it } from "vitest";
import { runUsage } from "@/domain/runs/figures";
import { renderApp } from "@/test-support/app/render-app";
import { BOOTH_A, recordAtGun, STEADY, startAtGun } from "@/test-support/app/runs";

const PRICES = { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 };
const ALL_TIME = { fromMs: 0, toMs: Number.MAX_SAFE_INTEGER };

async function openBoard(names: string[]) {
  const guns = names.map((name) => ({ name, steady: STEADY }));
  const groups = [{ name: "Booth 1" }];
  const app = await renderApp({ guns, groups, prices: PRICES, holdClock: true });
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  return app;
}

const usageOf = async (app, runId) => runUsage(await app.rig.workspace().runs.get(runId));

async function unassignedKg(app) {
  await app.rig.workspace().recorder.flush();
  return app.rig.workspace().unassigned.powderKg(ALL_TIME);
}

async function nextRack(app) {
  await app.press("Next rack");
  await app.press("Start next rack");
}

it("says on the board that guns spray unrecorded, and includes that in one tap", async () => {
  const app = await openBoard(["A1", "A2"]);
  await app.rig.fastForward(120_000);
  await app.seeIn("unrecorded", /^Spraying, not recording 0\.4[89] kg in 2 min/);
  await app.press(/^Start from/);
  await app.miss("Spraying, not recording");
  await app.rig.play(1000);
  await app.seeIn("live-totals", /2:0\d .*0\.(49|50) kg/);
  expect(await unassignedKg(app)).toBe(0);
});

it("leaves earlier spraying unassigned at a plain Start, and warns again after Stop", async () => {
  const app = await renderApp({ ...BOOTH_A, prices: PRICES });
  await app.press(/^Booth A/);
  await app.rig.fastForward(50_000);
  await app.see("Spraying, not recording");
  await app.press("Start session");
  await app.miss("Spraying, not recording");
  await app.rig.fastForward(26_000);
  await app.press("Stop session");
  await app.seeIn("run-cost", "€0.50");
  expect(await unassignedKg(app)).toBeCloseTo(0.1, 1);
  await app.rig.play(10_000);
  await app.seeIn("unrecorded", /0\.0[12]\d kg in/);
});

it("loses nothing of a gun that was out for 40 s when nobody taps Resume", async () => {
  const app = await openBoard(["A1", "A2"]);
  await app.press("Start session");
  await app.rig.fastForward(60_000);
  app.gun("A2").set({ silent: true });
  await app.rig.play(40_000);
  app.gun("A2").set({ silent: false });
  await app.rig.fastForward(200_000);
  await app.see("A2 is back");
  expect(app.text("unrecorded")).toBe("");
  await app.press("Stop session");
  // 299 s and 263 s, at 2 g a second.
  await app.seeIn("run-cost", /^at least €11\.2\d$/);
});

it("takes back a mistaken Stop with what was typed and sprayed meanwhile", async () => {
  const app = await renderApp({ ...BOOTH_A, prices: PRICES });
  await startAtGun(app);
  await app.rig.fastForward(100_000);
  await app.press("Stop session");
  await app.type("Note", "Second coat");
  await app.rig.fastForward(51_000);
  await app.press("Continue run");
  await app.seeIn("live-totals", /^Recording/);
  await app.rig.fastForward(100_000);
  await app.press("Stop session");
  await app.seeIn("run-cost", /^€5\.00$/);
  expect(app.value("Note")).toBe("Second coat");
});

it("never shows the cost at a mistaken Stop as that of the run that went on", async () => {
  const app = await renderApp({ ...BOOTH_A, prices: PRICES });
  await recordAtGun(app, 100);
  await app.press("Continue run");
  await app.seeIn("live-totals", /^Recording/);
  await app.rig.fastForward(150_000);
  const costs = new Set<string>();
  const watcher = new MutationObserver(() => costs.add(app.text("run-cost")));
  watcher.observe(document.body, { subtree: true, childList: true, characterData: true });
  await app.press("Stop session");
  await app.seeIn("run-cost", /^€5\.00$/);
  watcher.disconnect();
  expect([...costs].filter(Boolean)).toEqual(["€5.00"]);
});

it("says that nothing records after a restart, until Next rack takes the guns along", async () => {
  const app = await openBoard(["A1", "A2"]);
  await app.press("Start session");
  await app.rig.fastForward(60_000);
  await app.reload();
  await app.press(/^Open Booth 1/);
  await app.press("Next rack");
  expect(app.text()).not.toMatch(/keeps recording/);
  await app.press("Start next rack");
  await app.see("2 of 2 recording");
  await app.rig.play(5000);
  await app.seeIn("live-totals", /^Recording .*0\.020 kg/);
});

it("counts no silent gun as recording, on any screen", async () => {
  const app = await openBoard(["A1", "A2", "A3"]);
  await app.press("Start session");
  await app.rig.play(10_000);
  app.gun("A3").set({ powered: false });
  await app.rig.play(15_000);
  await app.seeIn("live-totals", "2 of 3 recording");
  await app.press(/^Open this run/);
  await app.find("button", /^Timeline of A3.*No data$/);
  await app.press("Back");
  await app.tab("History");
  await app.seeIn("run-list", "2 of 3 recording");
  await app.seeIn("open-run", "2 of 3 recording");
  await app.press(/^Open Booth 1/);
  await nextRack(app);
  await app.see(/^It is not reporting/);
  await app.find("heading", "2 of 3 recording");
});

it("says that a gun which is off does not record after Resume, until it reports", async () => {
  const app = await renderApp(BOOTH_A);
  await startAtGun(app);
  await app.rig.play(10_000);
  app.gun("Booth A").set({ silent: true });
  await app.rig.play(10_000);
  await app.seeIn("live-totals", /^No data/);
  await app.rig.play(25_000);
  await app.press("Resume");
  await app.see(/^It is not reporting/);
  await app.rig.play(5000);
  expect(app.text("live-totals")).toMatch(/^Interrupted/);
  app.gun("Booth A").set({ silent: false });
  await app.rig.play(12_000);
  await app.seeIn("live-totals", /^Recording/);
});

it("leaves a dead gun out at Next rack, and brings it back at a later one", async () => {
  const app = await openBoard(["A1", "A2"]);
  await app.press("Start session");
  await app.rig.play(10_000);
  app.gun("A2").set({ silent: true });
  await app.rig.play(40_000);
  await app.press("Next rack");
  expect(app.names("checkbox", /^Record/)).toEqual(["Record A2"]);
  await app.tap("checkbox", "Record A2");
  await app.press("Start next rack");
  await app.seeIn("tile-A2", "Not in this run");
  await app.rig.play(20_000);
  await nextRack(app);
  expect((await usageOf(app, 2)).incomplete).toBe(false);

  app.gun("A2").set({ silent: false });
  await app.rig.play(15_000);
  await app.press("Next rack");
  await app.tap("checkbox", "Record A2 too");
  await app.press("Start next rack");
  await app.see("2 of 2 recording");
});

it("adds a left-out gun that sprays to the open run, with its powder since Start", async () => {
  const app = await openBoard(["A1", "A2"]);
  await app.press("Select");
  await app.press(/^A1/);
  await app.press("Start 1 gun");
  await app.rig.fastForward(101_000);
  await app.see("A2 spraying, not recording");
  await app.press("Add to this run");
  await app.miss("A2 spraying, not recording");
  await app.press("Stop session");
  await app.seeIn("run-cost", /^€4\.0[02]$/);
});
