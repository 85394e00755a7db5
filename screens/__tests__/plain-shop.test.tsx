import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";

const PLAIN = { guns: 2, groups: [{ name: "Booth" }], holdClock: true };

it("keeps Colour change in Next rack until the shop names a job", async () => {
  const app = await renderApp(PLAIN);
  await app.tab("Groups");
  await app.press(/^Booth/);
  await app.find("button", "Start session");
  expect(app.names("button")).not.toContain("Colour change");
  await app.press("Start session");
  await app.rig.play(3000);
  expect(app.names("button")).not.toContain("Colour change");

  await app.press("Next rack");
  await app.find("button", "Colour change");
  await app.type("Job", "Gates");
  await app.press("Start next rack");
  await app.miss("Start next rack");
  await app.find("button", "Colour change");
});

it("searches the notes of a shop without jobs from Filter, and shows that it does", async () => {
  const app = await renderApp(PLAIN);
  for (const note of ["Bent hook", ""]) await app.rig.recordRun({ seconds: 10, edit: { note } });
  await app.tab("History");
  await app.see(/^2 runs/);
  expect(app.names("textbox")).toEqual([]);
  await app.press("Filter");
  await app.type("Search", "hook");
  await app.press("Done");
  await app.see(/^1 run/);
  await app.press("Remove the filter “hook”");
  await app.see(/^2 runs/);
});
