import { expect, it } from "vitest";
import { textOf } from "@/test-support/app/dom";
import { type App, renderApp } from "@/test-support/app/render-app";

const LONG_NAME = 'Düse "A", 1/2 — automatic line, far left';
const rowSays = (app: App, name: string, text: string | RegExp) =>
  expect
    .poll(async () => textOf(await app.find("button", new RegExp(`^${name}\\b`))))
    .toMatch(text);
const listed = (app: App) => app.names("button", /^More for /).map((label) => label.slice(9));

it("gives each trouble of the radio its own words and its own way out", async () => {
  const app = await renderApp({ radioStatus: "off" });
  await app.press("Scan");
  await app.see("Bluetooth is off");
  await app.press("Bluetooth settings");
  app.rig.setRadioStatus("locationOff");
  await app.see("Location is off");
  await app.press("Location settings");
  app.rig.setPermission("blocked");
  await app.see("Bluetooth permission is switched off");
  await app.press("Open settings");
  expect(app.rig.deviceCalls().filter((call) => call.startsWith("openSystem"))).toEqual(
    ["bluetooth", "location", "app"].map((page) => `openSystemSettings.${page}`),
  );

  app.rig.setPermission("granted");
  app.rig.setRadioStatus("unsupported");
  await app.see("No Bluetooth here");
  await app.press("Try the demo");
  await expect.poll(() => listed(app), { timeout: 30_000 }).toEqual(["Gun 1", "Gun 2", "Gun 3"]);
});

it.each([
  ["Bluetooth is off", { radioStatus: "off" }],
  ["Bluetooth permission is switched off", { permission: "blocked" }],
] as const)("goes on with a scan once this is put right: %s", async (banner, trouble) => {
  const app = await renderApp({ ...trouble, guns: [{ name: "PG-1", paired: false }] });
  await app.press("Scan");
  await app.see(banner);
  app.rig.setRadioStatus("ready");
  app.rig.setPermission("granted");
  await app.see(/^PG-1/);
});

it("keeps the typed name when a gun does not answer, and asks before dropping it", async () => {
  const app = await renderApp({
    guns: [{ name: "PG-1", paired: false }],
    preferences: { safetyNoticeSeen: true },
  });
  await app.press("Scan");
  await app.press(/^PG-1/);
  await app.type("Name", "Booth A");
  app.gun("PG-1").set({ powered: false });
  await app.press("Pair");
  await app.rig.play(20_000);
  await app.see("The gun did not answer");
  await app.press("Close");
  await app.press("Keep editing");
  app.gun("PG-1").set({ powered: true });
  await app.press("Pair");
  await app.find("button", /^Booth A/);
});

it("says what to check when a scan finds nothing", async () => {
  const app = await renderApp();
  await app.press("Scan");
  await app.see("Looking for guns…");
  await app.rig.play(31_000);
  await app.see("No new guns found");
});

it("offers the same without a swipe, and refuses a ninth favourite", async () => {
  const app = await renderApp({ guns: 9 });
  const { pairedGuns, setFavourite } = app.rig.workspace();
  for (const { id } of pairedGuns.get().slice(0, 7)) await setFavourite(id, true);
  await app.press("More for A9");
  await app.tap("switch", "Favourite");
  await expect.poll(async () => (await app.find("switch", "Favourite")).ariaChecked).toBe("true");
  await app.type("Name", "A0");
  await app.press("Rename");
  await expect.poll(async () => (await listed(app))[0]).toBe("A0");

  await app.press("More for A8");
  await app.tap("switch", "Favourite");
  await app.see("You can have 8 favourites");
  await app.press("Forget");
  await app.see("Forget A8?");
  await app.press("Forget");
  await app.see("A8 forgotten");
  await app.miss("Forget A8?");
  expect(listed(app)).not.toContain("A8");
});

it("will not forget a gun that is recording", async () => {
  const app = await renderApp({ guns: 1 });
  app.rig.workspace().recorder.start({ serials: ["RIG-1"] }).runId;
  await app.press("More for A1");
  await app.press("Forget");
  await app.see("A run is still open");
});

it("keeps a lost gun's last values in its row", async () => {
  const steady = { kV: 58, mA: 0.041, powderGs: 2, airM3h: 4, powerW: 30 };
  const app = await renderApp({
    guns: [{ name: "A1", steady }, { name: "A2" }, { name: LONG_NAME }, { name: "E4" }],
    recipes: [
      {
        name: "Matte black for the garden gates, coat 2",
        kV: 60,
        mA: 0.06,
        powderFlowPct: 45,
        airFlowM3h: 4,
      },
    ],
  });
  app.gun("A2").changeAtGun({ kV: 61 });
  await rowSays(app, "A2", "Modified");
  app.gun("A1").set({ powered: false });
  await app.rig.play(12_000);
  await rowSays(app, "A1", /No data for 1\d\ss · may still be on/);
  await rowSays(app, "A1", "last 58 kV · 0.041 mA");
});

it("says so when the phone holds no more links", async () => {
  const guns = Array.from({ length: 7 }, (_, index) => ({ name: `A${index}`, powered: index < 6 }));
  const app = await renderApp({ guns, linkLimit: 6 });
  app.gun("A6").set({ powered: true });
  await app.rig.play(120_000);
  await app.see("This device holds no more links");
});

it("lets a trainee forget a demo gun and pair it again, with no safety notice", async () => {
  const app = await renderApp({ preferences: { demoMode: true } });
  await app.press("More for Gun 2");
  await app.press("Forget");
  await app.see("Forget Gun 2?");
  await app.press("Forget");
  await app.see("Gun 2 forgotten");
  await app.press("Scan");
  await app.press(/DEMO-2/);
  await app.type("Name", "Spare");
  await app.press("Pair");
  await rowSays(app, "Spare", "Connected");
  expect(app.rig.services().preferences.get().safetyNoticeSeen).toBe(false);
});
