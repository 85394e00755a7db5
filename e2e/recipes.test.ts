import { expect, it } from "vitest";
import { launchApp } from "@/e2e/support/app";

it("6. Recipe", async () => {
  const app = await launchApp({ guns: 1 });
  await app.press(/^A1\b/);
  await app.press("Recipes");
  await app.see("No recipes yet");
  await app.press("New recipe");
  await app.type("Name", "Matte black");
  await app.type("Voltage", "70");
  await app.type("Current", "0.08");
  await app.press("Save");
  await app.see("70 kV · 0.080 mA");
  await app.shot("recipes-list");
  await app.press("Back");
  await app.page.getByRole("combobox", { name: "Recipe" }).selectOption({ label: "Matte black" });
  await app.see("Matte black applied");
  expect(await app.gun("A1").setpoints()).toMatchObject({ kV: 70, mA: 0.08 });
  expect(await app.gun("A1").commands()).toHaveLength(1);
  await app.press("Back");
  await app.page.getByRole("button", { name: /^A1.*Matte black/ }).waitFor();
});
