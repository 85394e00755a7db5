import { expect, it } from "vitest";
import { type App, type AppOptions, launchApp } from "@/e2e/support/app";

const MATTE = { kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };
const RECIPES = [
  { name: "Matte black", ...MATTE },
  { name: "Recoat", ...MATTE, kV: 90, mA: 0.015 },
];

const enter = (app: App, name: string) => app.press(new RegExp(`^${name}`));

async function openBoard(options: AppOptions) {
  const app = await launchApp({ recipes: RECIPES, groups: [{ name: "Booth 1" }], ...options });
  await app.tab("Groups");
  await enter(app, "Booth 1");
  return app;
}

const tile = (app: App, name: string) => app.page.getByTestId(`tile-${name}`);
const tileSays = (app: App, name: string, text: string) =>
  tile(app, name).getByText(text).waitFor();
const line = (app: App, label: string) => app.page.getByRole("group", { name: label, exact: true });
const voltages = (app: App, ...names: string[]) =>
  Promise.all(names.map(async (name) => (await app.gun(name).setpoints()).kV));

async function apply(app: App, preset: string) {
  await app.press("Apply recipe");
  await enter(app, preset);
  await app.press(/^Apply to/);
}

it("7. Group with one gun unplugged", async () => {
  const app = await openBoard({ guns: 2 });
  await app.gun("A2").set({ powered: false });
  await apply(app, "Matte black");

  await app.see("1 of 2 applied");
  await line(app, "A1: Applied").waitFor();
  await line(app, "A2: Not applied").getByText("The gun is not connected").waitFor();
  expect(await app.gun("A1").setpoints()).toEqual(MATTE);
  expect(await app.gun("A2").commands()).toEqual([]);
  expect((await app.rig.deviceCalls()).filter((call) => call.startsWith("haptics"))).toEqual([
    "haptics.fail",
  ]);
});

it.each(["tablet", "tabletUpright"])("fits sixteen recording guns on a %s", async (viewport) => {
  const app = await openBoard({ guns: 16, viewport });
  await app.press("Start session");
  await tileSays(app, "A16", "Rec");
  const grid = app.page.getByTestId("tile-grid");
  await expect.poll(() => grid.evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
});

it.each([
  [360, 640],
  [844, 390],
])("shows a whole row of tiles, Resume and Stop at %i × %i", async (width, height) => {
  const groups = [{ name: "Booth 1", guns: ["A1", "A2", "A3", "A4"] }];
  const app = await openBoard({ guns: 5, groups, powders: [{ name: "Black" }] });
  await app.page.setViewportSize({ width, height });
  await app.inPage((rig) => rig.workspace().recorder.start({ serials: ["RIG-5"] }));
  await app.gun("A4").set({ powered: false });
  await app.press("Start session");
  await app.press("Done");
  await app.gun("A4").set({ powered: true });
  await app.rig.play(10_000);
  await app.see("A4 is back");

  const shareInView = (element: Element) =>
    new Promise((resolve) =>
      new IntersectionObserver(([seen]) => resolve(seen.intersectionRatio)).observe(element),
    );
  const buttons = ["Resume", "Stop session"].map((name) => app.page.getByRole("button", { name }));
  const note = app.page.getByText("Stop ends the recording");
  for (const part of [tile(app, "A1"), tile(app, "A2"), note, ...buttons]) {
    expect(await part.evaluate(shareInView)).toBeGreaterThan(0.97);
  }
});

it("takes a glove's second tap on Apply for nothing", async () => {
  const app = await openBoard({ guns: 2 });
  await app.press("Apply recipe");
  await enter(app, "Recoat");
  // Its left end is where Restore previous appears.
  await app.page
    .getByRole("button", { name: /^Apply to/ })
    .dblclick({ position: { x: 20, y: 28 }, delay: 100 });
  await app.see("2 of 2 applied");
  await app.press("Done");
  expect(await voltages(app, "A1", "A2")).toEqual([90, 90]);
});

it("brings the failures into view after a preview was scrolled to its end", async () => {
  const app = await openBoard({ guns: 16, viewport: "small" });
  await app.gun("A16").set({ powered: false });
  await app.press("Apply recipe");
  await enter(app, "Recoat");
  await line(app, "A16: Will not apply").hover();
  await app.press(/^Apply to/);
  await app.see("15 of 16 applied");
  const top = async () => (await line(app, "A16: Not applied").boundingBox()).y;
  await expect.poll(top).toBeGreaterThan(60);
});
