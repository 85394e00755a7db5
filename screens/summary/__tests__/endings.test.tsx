import { expect, it, vi } from "vitest";
import { encodeGunFrame } from "@/infrastructure/profile/codec";
import { renderApp } from "@/test-support/app/render-app";
import { BOOTH_A, openFromHistory, recordAtGun, STEADY, startAtGun } from "@/test-support/app/runs";

const HOUR_MS = 3_600_000;
const SHOP = {
  ...BOOTH_A,
  now: "2027-01-11T15:00:00Z",
  prices: { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 },
};

it("raises no doubt about a run that was stopped in time", async () => {
  const app = await renderApp(SHOP);
  await recordAtGun(app, 250);
  await app.find("button", "Continue run");
  expect(app.text("run-ending")).toBe("");
  expect(app.text()).not.toMatch(/mended/);
});

it("gives a rack that is stopped next morning its own day, length and price", async () => {
  const app = await renderApp(SHOP);
  await startAtGun(app);
  await app.rig.fastForward(251_000);
  app.gun("Booth A").set({ powered: false });
  await app.reload();
  app.rig.services().clock.skip(16 * HOUR_MS);
  await app.rig.workspace().prices.update({ powderPerKg: 20 });
  await app.press("Stop");
  await app.seeIn("run-ending", "Cut off at 16:04");
  await app.seeIn("run-cost", /^at least €5\.00$/);
  await app.see(/^11 Jan 2027 · 16:00–16:04 · 4 min 1[01] s$/);
  expect(app.text()).not.toMatch(/0 s of the recording|0 s is missing/);
  expect(app.names("button")).not.toContain("Continue run");

  await app.press("Spraying had ended");
  await app.press("End at 16:04");
  await app.seeIn("run-cost", /^€5\.00$/);
  await app.miss(/^Cut off/);
  await app.see(/· mended$/);
  await app.press("Undo");
  await app.seeIn("run-ending", "Cut off at 16:04");
});

it("reads at most when Bluetooth went off mid-rack, unless spraying had ended", async () => {
  const app = await renderApp(SHOP);
  await startAtGun(app);
  await app.rig.fastForward(181_000);
  app.rig.setRadioStatus("off");
  await app.rig.play(120_000);
  await app.press("Stop");
  await app.type(/^Deposited/, "0.3");
  await app.see(/at most 83\.3%/i);
  await app.seeIn("run-ending", /^No data for the last 2 min/);
  await app.press("Spraying had ended");
  await app.seeIn("mend-before", /5 min.*at least €3\.60/);
  await app.seeIn("mend-after", /3 min.*0\.36 kg · €3\.60/);
  await app.press("End at 16:03");
  await app.see(/^Efficiency 83\.3%/i);
  expect(app.value(/^Deposited/)).toBe("0.3");
});

it("removes the idle tail of a forgotten Stop, and offers Undo until the run is edited", async () => {
  const app = await renderApp(SHOP);
  await startAtGun(app);
  await app.rig.fastForward(250_000);
  app.gun("Booth A").set({ steady: { ...STEADY, kV: 0, mA: 0, powderGs: 0 } });
  await app.rig.fastForward(900_000);
  await app.press("Stop session");
  await app.seeIn("run-ending", /^No powder for the last (14 min 5\d s|15 min)/);
  await app.press("End at 16:04");
  // The mended run is read sooner than what can be done with it.
  const offers = vi.spyOn(app.rig.workspace().mender, "offers");
  offers.mockReturnValue(new Promise(() => {}));
  await app.press("End it there");
  await app.seeIn("run-time", /Duration 4 min 1[01] s/);
  expect(app.text("run-ending")).toBe("");
  offers.mockRestore();
  await app.seeIn("run-cost", "€5.00");
  await app.seeIn("undo-notice", "The idle time is removed");
  await app.type("Note", "Left on over lunch");
  await app.press("Save");
  await openFromHistory(app, "Booth A");
  expect(app.text("undo-notice")).toBe("");
});

it("counts no impossible reading, and flags the silence after it", async () => {
  const app = await renderApp(SHOP);
  await startAtGun(app);
  await app.rig.fastForward(100_000);
  app.gun("Booth A").set({ steady: { ...STEADY, powderGs: 99 } });
  await app.rig.play(1000);
  app.gun("Booth A").set({ steady: STEADY, silent: true });
  await app.rig.play(3000);
  app.gun("Booth A").set({ silent: false });
  await app.rig.fastForward(147_000);
  await app.press("Stop session");
  await app.seeIn("run-cost", /^€5\.00$/);
});

it("keeps a run's length when the clock goes forward while the app is hidden", async () => {
  const app = await renderApp(SHOP);
  await startAtGun(app);
  await app.rig.fastForward(100_000);
  app.setInFront(false);
  app.rig.services().clock.shiftWall(HOUR_MS);
  await app.rig.fastForward(200_000);
  app.setInFront(true);
  await app.press("Stop session");
  await app.seeIn("run-time", /Duration 5 min(?! \d)/);
});

it("flags the time in which a gun's tick stood still", async () => {
  const app = await renderApp(SHOP);
  await startAtGun(app);
  const gun = app.gun("Booth A");
  gun.set({ silent: true });
  const reading = { ...app.rig.workspace().fleet.gun(gun.serial).state.get().reading };
  for (let second = 0; second < 60; second += 1) {
    await app.rig.play(1000);
    if (second < 20 || second >= 45) reading.tickMs += 1000;
    gun.inject(encodeGunFrame({ kind: "reading", reading }));
  }
  await app.press("Stop session");
  await app.seeIn("run-cost", /^at least/);
});

it("returns on Save to the board from which the last rack was opened", async () => {
  const app = await renderApp({ ...SHOP, groups: [{ name: "Booth 1" }] });
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press("Start session");
  await app.rig.play(20_000);
  await app.press(/^Open this/);
  await app.rig.workspace().recorder.stop(1);
  await app.press("Save");
  await app.find("button", "Start session");
  expect(app.currentTab()).toBe("Groups");
});
