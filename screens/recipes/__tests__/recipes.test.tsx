import { expect, it } from "vitest";
import { type AppOptions, renderApp } from "@/test-support/app/render-app";

const USUAL = { name: "Usual", kV: 60, mA: 0.06, powderFlowPct: 45, airFlowM3h: 4 };

async function openRecipes(options: AppOptions = {}) {
  const app = await renderApp({ guns: 1, ...options });
  await app.press(/^A1\b/);
  await app.press("Recipes");
  return app;
}

it("names each range beside its field, and asks before dropping the typing", async () => {
  const app = await openRecipes({ viewport: "small" });
  await app.press("New recipe");
  await app.type("Voltage", "120");
  await app.type("Current", "80");
  await app.type("Powder flow", "45.5");
  await app.type("Air flow", "-1");
  await app.press("Save");
  for (const text of ["a name", "0 to 100 kV", "0 to 0.2 mA", "a whole number", "0 to 50 m³/h"]) {
    await app.see(`Enter ${text}.`);
  }
  await app.press("Back");
  await app.press("Discard");
  await app.see("No recipes yet");
});

it("changes no gun when a recipe is edited, so its badge turns to Modified", async () => {
  const app = await openRecipes({ recipes: [USUAL] });
  await app.press(/^Usual/);
  await app.type("Current", "0,015");
  await app.press("Save");
  await app.see("60 kV · 0.015 mA");
  await app.press("Back");
  await app.see("Modified");
  expect(app.gun("A1").commands()).toEqual([]);
});

it("keeps the typing when a save fails, and deletes only after asking", async () => {
  const app = await openRecipes({ recipes: [USUAL] });
  await app.press(/^Usual/);
  await app.type("Name", "Gloss");
  app.rig.failWrites(true);
  await app.press("Save");
  await app.see("Not saved");
  app.rig.failWrites(false);
  await app.press("Save");
  await app.press(/^Gloss/);
  await app.press("Delete recipe");
  await app.press("Delete");
  await app.see("No recipes yet");
});

it("shows the recipe that was picked when two have the same values", async () => {
  const app = await renderApp({ guns: 1, recipes: [USUAL, { ...USUAL, name: "White" }] });
  await app.press(/^A1\b/);
  await app.select("Recipe", "White");
  await app.press("Back");
  await app.find("button", /^A1.*White/);
});
