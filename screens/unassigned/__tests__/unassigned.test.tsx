import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";
import { recordAtGun, STEADY } from "@/test-support/app/runs";

const IDLE = { ...STEADY, kV: 0, mA: 0, powderGs: 0 };
const SHOP = {
  guns: ["A1", "A2"].map((name) => ({ name, steady: IDLE })),
  groups: [{ name: "Booth 1" }],
  prices: { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 },
  now: "2027-01-11T09:00:00Z",
  holdClock: true,
};

function setGuns(app, steady) {
  for (const name of ["A1", "A2"]) app.gun(name).set({ steady });
}

/** 4 g a second from the two guns, and then a minute's pause. */
async function spray(app, seconds: number) {
  setGuns(app, STEADY);
  await app.rig.fastForward(seconds * 1000);
  setGuns(app, IDLE);
  await app.rig.fastForward(60_000);
  await app.rig.workspace().recorder.flush();
  await app.rig.play(4000);
}

it("has one line for the day in History, whose stretches become a run or are discarded", async () => {
  const app = await renderApp(SHOP);
  await spray(app, 100);
  await spray(app, 25);
  await app.tab("History");
  await app.seeIn("run-list", /11 Jan 2027 0\.50 kg unassigned/i);
  await app.press(/unassigned/);
  await app.press(/^10:00–10:01/);
  await app.press(/^Make it a run/);
  await app.seeIn("mend-after", "0.40 kg · €4.00");
  expect(await app.rig.workspace().history.page({}, null)).toMatchObject({ runs: [] });
  await app.press("Make the run");
  await app.see(/^0\.10 kg was sprayed/);

  await app.press(/^10:02–10:03/);
  await app.press(/^Discard/);
  await app.see("Discard 0.10 kg?");
  await app.press("Discard");
  await app.see("Nothing is unassigned");
  await app.press("Undo");
  await app.see(/^0\.10 kg was sprayed/);
  await app.seeIn("undo-notice", "10:00–10:01 is a run now");

  await app.press("Open");
  await app.seeIn("run-cost", /^€4\.00$/);
  await app.press("Save");
  await app.press("Back");
  await app.seeIn("run-list", /0\.10 kg unassigned.*Booth 1.*0\.40 kg/);
});

it("has grown in Usage by what was sprayed while another view showed", async () => {
  const app = await renderApp(SHOP);
  await spray(app, 100);
  await app.tab("Analysis");
  await app.seeIn("unassigned-line", /^0\.40 kg unassigned/);
  await app.choose("Costs");
  await spray(app, 25);
  // Until the last refresh for these samples is over.
  await new Promise((resolve) => setTimeout(resolve, 3500));
  await app.choose("Usage");
  await app.seeIn("unassigned-line", /^0\.50 kg unassigned/);
});

it("is named by Usage, from where it joins the run before it", async () => {
  const app = await renderApp(SHOP);
  setGuns(app, STEADY);
  await app.rig.recordRun({ seconds: 100, group: "Booth 1", job: "Gates" });
  await spray(app, 150);
  await app.tab("Analysis");
  await app.seeIn("unassigned-line", /^0\.6\d kg unassigned/);
  await app.press(/unassigned/);
  await app.press(/unassigned.*11 Jan/);
  await app.press(/^10:01–10:04/);
  await app.press(/^Add to the run before/);
  await app.seeIn("mend-before", /Gates.*0\.40 kg/);
  await app.seeIn("mend-after", /Gates.*1\.0\d kg/);
  await app.see(/^It takes in 0\.6\d kg/);
  await app.press("Add it");
  await app.see("Nothing is unassigned");
  await app.press("Back");
  await app.press("Back");
  await app.miss(/unassigned/);
});

it("keeps to the gun that History is filtered by, until all are asked for", async () => {
  const app = await renderApp(SHOP);
  await spray(app, 100);
  await app.rig.recordRun({ seconds: 10 });
  await app.tab("History");
  await app.press("Filter");
  await app.select("Device", "A2");
  await app.press("Done");
  await app.press(/^0\.20.kg unassigned/);
  await app.see("Only A2");
  await app.see(/^0\.20 kg was sprayed/);
  await app.press("Show all guns");
  await app.see(/^0\.40 kg was sprayed/);
});

it("offers only to discard the seconds before a silence, and adds what came after it", async () => {
  const app = await renderApp(SHOP);
  setGuns(app, STEADY);
  await app.rig.recordRun({ seconds: 100, group: "Booth 1" });
  for (const name of ["A1", "A2"]) app.gun(name).set({ silent: true });
  await app.rig.fastForward(31 * 60_000);
  for (const name of ["A1", "A2"]) app.gun(name).set({ silent: false });
  await spray(app, 100);
  await app.tab("History");
  await app.press(/unassigned/);
  await app.press(/^10:01/);
  await app.see("The last seconds before a silence");
  await app.miss(/^(Make it a run|Add to the run before)/);
  await app.press("Close");
  await app.press(/^10:3\d–/);
  await app.press(/^Add to the run before/);
  await app.seeIn("mend-after", "at least");
  await app.press("Add it");
  await app.see("Nothing is unassigned");
});

it("changes nothing when the disk is full, and says so", async () => {
  const app = await renderApp(SHOP);
  await spray(app, 100);
  await app.tab("History");
  await app.press(/unassigned/);
  await app.press(/^10:00–10:01/);
  await app.press(/^Make it a run/);
  await app.seeIn("mend-after", "0.40 kg");
  app.rig.failWrites(true);
  await app.press("Make the run");
  await app.see(/^Not saved: .*disk is full/);
  app.rig.failWrites(false);
  await app.press("Make the run");
  await app.seeIn("undo-notice", "is a run now");
});

it("keeps the run that was just saved in view, whatever History's filter is", async () => {
  const app = await renderApp({ ...SHOP, guns: [{ name: "Booth A", steady: STEADY }] });
  await app.tab("History");
  await app.press("Filter");
  await app.type(/^Search/, "railings");
  await app.press("Done");
  await app.see("No runs match");
  await app.tab("Devices");
  await recordAtGun(app, 250);
  await app.press("Save");
  await app.seeIn("run-list", /Just saved Booth A.*0\.50 kg/i);
  expect(app.currentTab()).toBe("History");
  await app.tab("History");
  await app.miss(/Just saved/i);
});
