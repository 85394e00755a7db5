import { expect, it } from "vitest";
import { type App, launchApp } from "@/e2e/support/app";
import { swipe } from "@/e2e/support/swipe";

const LONG_NAME = 'Düse "A", 1/2 — automatic line, far left';
const row = (app: App, name: string) =>
  app.page.getByRole("button", { name: new RegExp(`^${name}\\b`) });
const listed = (app: App) =>
  app.page
    .getByRole("button", { name: /^More for / })
    .evaluateAll((all) => all.map((one) => one.getAttribute("aria-label")?.slice(9)));

it("1. Fresh install", async () => {
  const app = await launchApp({ permission: "ask" });
  await app.see("No guns yet — tap Scan");
  expect(await app.page.getByRole("button", { name: "Scan" }).isEnabled()).toBe(true);
  expect(await app.inPage((rig) => rig.workspace().fleet.radioStatus.get())).toBe("unknown");
  await app.shot("devices-empty");
});

it("2. Bluetooth permission denied", async () => {
  const app = await launchApp({ permission: "denied", viewport: "small" });
  await app.press("Scan");
  await app.see("Bluetooth permission is needed");
  await app.shot("devices-denied");
  await app.press("Open settings");
  expect(await app.rig.deviceCalls()).toContain("openSystemSettings.app");

  await app.rig.setPermission("granted");
  await app.miss("Bluetooth permission is needed");
});

it("3. Gun in range", async () => {
  const guns = ["PG-1", "PG-2"].map((name) => ({ name, paired: false }));
  const app = await launchApp({ permission: "ask", guns });
  await app.press("Scan");
  await app.see(/-\d+ dBm/);
  await app.shot("devices-scan");
  await app.press(/^PG-1/);
  await app.see("This app is not a safety device");
  await app.press("I understand");
  await app.type("Name", "Booth A");
  await app.press("Pair");
  await row(app, "Booth A").getByText("Connected", { exact: true }).waitFor();

  await app.press(/^PG-2/);
  await app.type("Name", " booth a ");
  await app.press("Pair");
  await app.see("That name is already in use.");
  await app.shot("devices-name");

  await app.reload();
  await row(app, "Booth A").getByText("Connected", { exact: true }).waitFor();
});

it("gives each trouble of the radio its own words and its own way out", async () => {
  const app = await launchApp({ radioStatus: "off" });
  await app.press("Scan");
  await app.see("Bluetooth is off");
  await app.press("Bluetooth settings");
  await app.rig.setRadioStatus("locationOff");
  await app.see("Location is off");
  await app.press("Location settings");
  await app.rig.setPermission("blocked");
  await app.see("Bluetooth permission is switched off");
  await app.press("Open settings");
  expect((await app.rig.deviceCalls()).filter((call) => call.startsWith("openSystem"))).toEqual(
    ["bluetooth", "location", "app"].map((page) => `openSystemSettings.${page}`),
  );

  await app.rig.setPermission("granted");
  await app.rig.setRadioStatus("unsupported");
  await app.see("No Bluetooth here");
  await app.press("Try the demo");
  await expect.poll(() => listed(app), { timeout: 30_000 }).toEqual(["Gun 1", "Gun 2", "Gun 3"]);
});

it.each([
  ["Bluetooth is off", { radioStatus: "off" }],
  ["Bluetooth permission is switched off", { permission: "blocked" }],
] as const)("goes on with a scan once this is put right: %s", async (banner, trouble) => {
  const app = await launchApp({ ...trouble, guns: [{ name: "PG-1", paired: false }] });
  await app.press("Scan");
  await app.see(banner);
  await app.rig.setRadioStatus("ready");
  await app.rig.setPermission("granted");
  await app.see(/^PG-1/);
});

it("keeps the typed name when a gun does not answer, and asks before dropping it", async () => {
  const app = await launchApp({
    guns: [{ name: "PG-1", paired: false }],
    preferences: { safetyNoticeSeen: true },
  });
  await app.press("Scan");
  await app.press(/^PG-1/);
  await app.type("Name", "Booth A");
  await app.gun("PG-1").set({ powered: false });
  await app.press("Pair");
  await app.rig.play(20_000);
  await app.see("The gun did not answer");
  await app.press("Close");
  await app.press("Keep editing");
  await app.gun("PG-1").set({ powered: true });
  await app.press("Pair");
  await row(app, "Booth A").waitFor();
});

it("says what to check when a scan finds nothing", async () => {
  const app = await launchApp();
  await app.press("Scan");
  await app.see("Looking for guns…");
  await app.rig.play(31_000);
  await app.see("No new guns found");
});

it("favours, renames and forgets a gun by swiping", async () => {
  const app = await launchApp({ guns: 3 });
  await swipe(app, "A3");
  await app.press("Favourite");
  await expect.poll(() => listed(app)).toEqual(["A3", "A1", "A2"]);
  await swipe(app, "A1");
  await app.press("Forget");
  await app.page.getByRole("dialog").getByRole("button", { name: "Forget" }).click();
  await expect.poll(() => listed(app)).toEqual(["A3", "A2"]);
  await swipe(app, "A2");
  await app.press("Rename");
  await app.type("Name", LONG_NAME);
  await app.page.keyboard.press("Enter");
  await expect.poll(() => listed(app)).toEqual(["A3", LONG_NAME]);
});

it("offers the same without a swipe, and refuses a ninth favourite", async () => {
  const app = await launchApp({ guns: 9 });
  await app.inPage(async (rig) => {
    const { pairedGuns, setFavourite } = rig.workspace();
    for (const { id } of pairedGuns.get().slice(0, 7)) await setFavourite(id, true);
  });
  await app.press("More for A9");
  await app.page.getByRole("switch", { name: "Favourite" }).click();
  await app.page.getByRole("switch", { name: "Favourite", checked: true }).waitFor();
  await app.type("Name", "A0");
  await app.shot("devices-sheet");
  await app.press("Rename");
  await expect.poll(async () => (await listed(app))[0]).toBe("A0");

  await app.press("More for A8");
  await app.page.getByRole("switch", { name: "Favourite" }).click();
  await app.see("You can have 8 favourites");
  await app.page.getByRole("button", { name: "Forget" }).dblclick();
  await app.page
    .getByRole("dialog", { name: "Forget A8?" })
    .getByText("Forget", { exact: true })
    .click();
  await expect.poll(() => listed(app)).not.toContain("A8");
  await app.miss("Forget A8?");
});

it("will not forget a gun that is recording", async () => {
  const app = await launchApp({ guns: 1 });
  await app.inPage((rig) => rig.workspace().recorder.start({ serials: ["RIG-1"] }).runId);
  await app.press("More for A1");
  await app.press("Forget");
  await app.see("A session is still open");
});

it.each([
  ["small", "light"],
  ["tablet", "dark"],
] as const)("keeps a lost gun's last values in its row (%s, %s)", async (viewport, colorScheme) => {
  const steady = { kV: 58, mA: 0.041, powderGs: 2, airM3h: 4, powerW: 30 };
  const app = await launchApp({
    viewport,
    colorScheme,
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
  await app.gun("A2").changeAtGun({ kV: 61 });
  await row(app, "A2").getByText("Modified").waitFor();
  await app.gun("A1").set({ powered: false });
  await app.rig.play(12_000);
  await row(app, "A1")
    .getByText(/No data for 1\d\ss · may still be on/)
    .waitFor();
  await row(app, "A1").getByText("last 58 kV · 0.041 mA").waitFor();
  await app.shot(`devices-${viewport}`);
});

it("says so when the phone holds no more links", async () => {
  const guns = Array.from({ length: 7 }, (_, index) => ({ name: `A${index}`, powered: index < 6 }));
  const app = await launchApp({ guns, linkLimit: 6 });
  await app.gun("A6").set({ powered: true });
  await app.rig.play(120_000);
  await app.see("This device holds no more links");
});

it("brings a scan into view from the foot of a long list", async () => {
  const app = await launchApp({ guns: 12 });
  await row(app, "A12").scrollIntoViewIfNeeded();
  await app.press("Scan");
  const top = async () => (await app.page.getByText("Nearby guns").boundingBox()).y;
  await expect.poll(top).toBeGreaterThan(60);
});

it("lets a trainee forget a demo gun and pair it again, with no safety notice", async () => {
  const app = await launchApp({ preferences: { demoMode: true } });
  await swipe(app, "Gun 2");
  await app.press("Forget");
  await app.page.getByRole("dialog").getByRole("button", { name: "Forget" }).click();
  await app.see("Gun 2 forgotten");
  await app.press("Scan");
  await app.press(/DEMO-2/);
  await app.type("Name", "Spare");
  await app.press("Pair");
  await row(app, "Spare").getByText("Connected", { exact: true }).waitFor();
  expect(await app.inPage((rig) => rig.services().preferences.get().safetyNoticeSeen)).toBe(false);
});
