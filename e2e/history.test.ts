import { expect, it } from "vitest";
import { type App, launchApp } from "@/e2e/support/app";

const SHOP = {
  now: "2027-01-11T08:00:00Z",
  holdClock: true,
  guns: 1,
  prices: { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 },
};

const entries = (app: App) =>
  app.page.getByTestId("run-list").getByRole("button", { name: / kg ·/ });
const titles = async (app: App) =>
  (await entries(app).evaluateAll((all) => all.map((one) => one.ariaLabel))).map(
    (label) => label.split(" · ")[0],
  );

it("reaches the oldest run of a long history without drawing all of it", async () => {
  const app = await launchApp(SHOP);
  await app.inPage(async (rig) => {
    const { recorder } = rig.workspace();
    for (let rack = 1; rack <= 100; rack += 1) {
      const { runId } = recorder.start({ serials: ["RIG-1"], job: `Rack ${rack}` });
      await rig.play(1000);
      await recorder.stop(runId);
    }
  });
  await app.tab("History");
  await app.see("Rack 100");
  const scrolledToLast = async () => {
    await app.page.getByTestId("run-list").evaluate((list) => list.scrollBy(0, 2000));
    return (await titles(app)).at(-1);
  };
  await expect.poll(scrolledToLast, { timeout: 60_000 }).toBe("Rack 1");
  await expect.poll(() => entries(app).count()).toBeLessThan(35);
});

it("lists a run that was stored while a further page was being read out of sight", async () => {
  const app = await launchApp({ guns: 1, holdClock: true });
  await app.inPage(async (rig) => {
    for (let racks = 0; racks < 31; racks += 1) await rig.recordRun({ seconds: 2, job: "Gates" });
    const { history } = rig.workspace();
    const { page } = history;
    const slowDisk = Promise.withResolvers();
    history.page = async (filter, after) => {
      if (after) await Object.assign(globalThis, { slowDisk }).slowDisk.promise;
      return page(filter, after);
    };
  });
  const scrollTo = (top) =>
    app.page.getByTestId("run-list").evaluate((list, scrollTop) => {
      Object.assign(list, { scrollTop });
    }, top);
  await app.tab("History");
  await expect
    .poll(() => scrollTo(1e6).then(() => app.inPage(() => "slowDisk" in globalThis)), {
      timeout: 15_000,
    })
    .toBe(true);

  await app.tab("Devices");
  await app.rig.recordRun({ seconds: 2, job: "Posts" });
  await app.inPage(() => globalThis.slowDisk.resolve());
  await app.page.waitForTimeout(300);
  await app.tab("History");
  await scrollTo(0);
  await app.see(/^Posts/);
});
