import { expect, it } from "vitest";
import { type App, type AppOptions, launchApp } from "@/e2e/support/app";
import { STEADY } from "@/test-support/app/runs";

const BOOTH = {
  holdClock: true,
  guns: Array.from({ length: 12 }, (_, index) => ({ name: `A${index + 1}`, steady: STEADY })),
  groups: [{ name: "Booth 1" }],
  prices: { powderPerKg: 14, airPerM3: 0.025, energyPerKWh: 0.19 },
};
const LONG_NAME = "Reciprocator West, upper left, manual 12";

async function startBooth(options: AppOptions): Promise<App> {
  const app = await launchApp({ ...BOOTH, ...options });
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press("Start session");
  await app.rig.fastForward(400_000);
  return app;
}

async function growthOnDropout(app: App, testId: string): Promise<number> {
  const totals = app.page.getByTestId(testId).filter({ visible: true }).last();
  await totals.getByText(/€13\d\.\d\d$/).waitFor();
  const exact = await totals.boundingBox();
  await app.gun("A2").set({ silent: true });
  await app.rig.play(20_000);
  await totals
    .getByText(/at\sleast/i)
    .first()
    .waitFor();
  return (await totals.boundingBox()).height - exact.height;
}

async function heightsOf(app: App, names: string[]): Promise<number[]> {
  const cards = names.map((name) => app.page.getByRole("button", { name: new RegExp(`^${name}`) }));
  return Promise.all(cards.map(async (card) => (await card.boundingBox()).height));
}

it.each([
  ["small", "open-run"],
  ["phone", "live-totals"],
  ["tabletUpright", "live-totals"],
  ["tablet", "live-totals"],
] as const)("moves no tile as “at least” appears on the board: %s", async (viewport, testId) => {
  expect(await growthOnDropout(await startBooth({ viewport }), testId)).toBe(0);
});

it.each(["tabletUpright", "tablet"] as const)(
  "moves no tile at Start or Next rack: %s",
  async (viewport) => {
    const app = await launchApp({ ...BOOTH, viewport });
    await app.tab("Groups");
    await app.press(/^Booth 1/);
    const tile = app.page.getByTestId("tile-A1");
    const before = await tile.boundingBox();
    await app.press("Start session");
    await app.see("Next rack");
    expect(await tile.boundingBox()).toEqual(before);
    await app.rig.play(3000);
    await app.press("Next rack");
    await app.press("Start next rack");
    await app.see("Weigh 1 rack");
    expect(await tile.boundingBox()).toEqual(before);
  },
);

it("keeps a job that is being typed when the phone is turned", async () => {
  const app = await launchApp(BOOTH);
  await app.tab("Groups");
  await app.press(/^Booth 1/);
  await app.press(/^Job and powder/);
  await app.type("Job", "Railings");
  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.press("Done");
  await app.find("button", "Job and powder: Railings");
});

it.each([
  ["small", 1],
  ["phone", 1.3],
] as const)("keeps the height of a run's totals: %s, text × %s", async (viewport, fontScale) => {
  const app = await startBooth({ viewport, fontScale });
  await app.press(/^Open Booth 1/);
  expect(await growthOnDropout(app, "live-totals")).toBe(0);
});

it("gives the recipes in a row one height", async () => {
  const recipes = [{ name: "Matte" }, { name: LONG_NAME }];
  const app = await launchApp({ viewport: "tabletUpright", fontScale: 1.3, recipes });
  await app.tab("Settings");
  await app.press(/^Recipes/);
  const [short, long] = await heightsOf(app, ["Matte", LONG_NAME]);
  expect(short).toBe(long);
});

it("gives the guns in a row one height", async () => {
  const app = await launchApp({ viewport: "tablet", guns: [{ name: "A1" }, { name: LONG_NAME }] });
  const [short, long] = await heightsOf(app, ["A1", LONG_NAME]);
  expect(short).toBe(long);
});
