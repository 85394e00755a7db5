import { expect } from "vitest";
import type { App } from "@/e2e/support/app";
import { NAMES, recordRacks } from "@/e2e/support/tour/shop";

/** Looks at what is on the screen now, under this name. */
type Look = (name: string) => Promise<void>;
/** Starts and ends on the tabs. */
type Leg = (app: App, look: Look) => Promise<void>;

const control = (app: App, role, name: string | RegExp) =>
  app.page.getByRole(role, { name }).first();
const tap = (app: App, name: string | RegExp) => control(app, "button", name).click();
const choose = (app: App, name: RegExp) => control(app, "radio", name).click();
const back = (app: App) => tap(app, /^(Back|Close|Cancel)$/);
const starting = (name: string) => new RegExp(`^${name}`, "i");

/** Looks at the sheet or dialog that a button opens, and closes it. */
async function peek(app: App, look: Look, button: string | RegExp, name: string) {
  await tap(app, button);
  await app.page.getByRole("dialog").waitFor();
  await look(name);
  await dismiss(app);
}

async function dismiss(app: App) {
  await expect
    .poll(async () => {
      await app.page.keyboard.press("Escape");
      return app.page.getByRole("dialog").count();
    })
    .toBe(0);
}

/** Looks at the screen that a button opens, does more there, and comes back. */
async function visit(app: App, look: Look, button: RegExp, name: string, more?: () => unknown) {
  await tap(app, button);
  await look(name);
  await more?.();
  await back(app);
}

const devices: Leg = async (app, look) => {
  await app.tab("Devices");
  await tap(app, /^Scan/);
  await app.rig.play(30_000);
  await look("devices");
  await peek(app, look, starting(NAMES.stranger), "pair");
  await peek(app, look, `More for ${NAMES.gun}`, "device-sheet");
  await visit(app, look, starting(NAMES.manual), "live", async () => {
    await peek(app, look, /^Job and powder/, "rack-sheet");
    await visit(app, look, /^Recipes/, "recipes", () =>
      visit(app, look, starting(NAMES.recipe), "recipe-form", () =>
        peek(app, look, /^Delete/, "question"),
      ),
    );
    await control(app, "combobox", "Recipe").selectOption({ label: NAMES.recipe });
    await app.rig.play(1000);
    await app.type(/^Current/, "0.125");
    await look("live-typed");
    await tap(app, "Cancel");
  });
};

const summary: Leg = async (app, look) => {
  await recordRacks(app);
  await app.tab("History");
  await look("history");
  if (await control(app, "button", /^Filter/).isVisible()) {
    await peek(app, look, /^Filter/, "filters");
  }
  await peek(app, look, /^Export/, "export");
  await visit(app, look, starting(NAMES.job), "summary", async () => {
    await visit(app, look, /timeline/i, "timeline");
    await visit(app, look, /^Correct prices/, "correct-prices");
    await tap(app, /efficiency/i);
    await look("weigh-in");
    await choose(app, /^Before/);
    await look("weigh-in-before-after");
    await choose(app, /^Film/);
    await look("weigh-in-film");
    await choose(app, /^Deposit/);
    await tap(app, /quote/i);
    await app.type(/parts/i, "12500");
    await look("quote");
    await back(app);
    await app.page.getByRole("heading", { name: /quote/i }).waitFor({ state: "detached" });
    if (await control(app, "radio", /^Film/).isVisible()) await back(app);
  });
};

const analysis: Leg = async (app, look) => {
  await app.tab("Analysis");
  await look("usage");
  await choose(app, /^Compare/);
  await look("compare");
  await choose(app, /^Efficiency/);
  await choose(app, /^Job/);
  await look("efficiency");
  await visit(app, look, starting(NAMES.job), "run-list");
};

const settings: Leg = async (app, look) => {
  await app.tab("Settings");
  await look("settings");
  await visit(app, look, /^Prices/, "prices");
  await visit(app, look, /^Powders/, "powders", () =>
    visit(app, look, starting(NAMES.powder), "powder-form"),
  );
};

const batch: Leg = async (app, look) => {
  await app.tab("Groups");
  await look("groups");
  await visit(app, look, starting(`Edit ${NAMES.group}`), "group-form");
  await tap(app, starting(NAMES.group));
  await look("board");
  await tap(app, /^Apply recipe/);
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: /setups/i })
    .click();
  await app.type("Name", NAMES.setup);
  await tap(app, /^Save/);
  await control(app, "button", `Delete ${NAMES.setup}`).waitFor();
  await look("setups");
  await dismiss(app);
  await tap(app, /^Set kV/);
  await look("adjust");
  await app.page.getByRole("dialog").getByRole("radio").last().click();
  await look("nudge");
  await dismiss(app);
  await tap(app, /^Apply recipe/);
  await look("presets");
  await app.page.getByRole("dialog").getByText(NAMES.recipe).first().click();
  await look("preview");
  await app.gun(NAMES.twin).set({ echo: "never" });
  await tap(app, /^Apply to/);
  await app.rig.play(6000);
  await look("results");
  await dismiss(app);
  await tap(app, /^Select/);
  await app.page.getByTestId(`tile-${NAMES.gun}`).click();
  await look("board-selecting");
  await tap(app, /select/i);
};

const recording: Leg = async (app, look) => {
  await app.gun("A4").set({ powered: false });
  await app.rig.play(8000);
  await tap(app, /^Start/);
  await app.rig.play(3000);
  await look("started");
  await dismiss(app);
  await app.rig.fastForward(300_000);
  await app.gun(NAMES.twin).set({ powered: false });
  await app.rig.play(12_000);
  await look("board-recording");
  await peek(app, look, /^Next rack/, "next-rack");
  await app.tab("Devices");
  await visit(app, look, starting(NAMES.twin), "live-no-data");
  await tap(app, starting(NAMES.manual));
  await tap(app, /^Start/);
  await app.rig.play(20_000);
  await look("live-recording");
  await back(app);
  await app.tab("History");
  await look("open-runs");
  await visit(app, look, new RegExp(`^${NAMES.group}|^${NAMES.job}`, "i"), "open-run");
  if (await control(app, "button", /^Show all \d/).isVisible()) {
    await peek(app, look, /^Show all \d/, "open-runs-sheet");
  }
  await app.reload();
  await look("recovered");
};

export const SHOP_LEGS = [devices, summary, analysis, settings, batch, recording];

/** The smallest tiles and the longest lists. */
export const fullBooth: Leg = async (app, look) => {
  await app.tab("Groups");
  await tap(app, starting(NAMES.group));
  await tap(app, /^Start/);
  await app.gun("A7").set({ powered: false });
  await app.rig.play(8000);
  await look("sixteen-board");
  await tap(app, /^Apply recipe/);
  await app.page.getByRole("dialog").getByText(NAMES.recipe).first().click();
  await look("sixteen-preview");
  await dismiss(app);
};

/** A fresh install with no permission yet, the demo, and the screen of a start that fails. */
export const firstLaunch: Leg = async (app, look) => {
  for (const tab of ["Groups", "Analysis", "History", "Devices"] as const) {
    await app.tab(tab);
    await look(`empty-${tab.toLowerCase()}`);
  }
  await tap(app, /^Scan/);
  await look("no-permission");
  await tap(app, /demo/i);
  await app.see(/^Demo ·/);
  await look("demo");
  await app.rig.sql("PRAGMA user_version = 999");
  await app.reload();
  await look("boot-failure");
};
