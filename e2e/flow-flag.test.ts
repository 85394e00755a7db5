import { expect, it } from "vitest";
import { launchApp } from "@/e2e/support/app";

it("flags and stores a clog in the demo's three-gun rack", async () => {
  const app = await launchApp({ now: "2027-01-11T09:00:00Z", preferences: { demoMode: true } });
  const tile = app.page.getByTestId("tile-Gun 2");
  const toggleClog = () => app.page.getByRole("switch", { name: /^Clogged/ }).click();
  await app.tab("Groups");
  await app.press(/^Demo booth/);
  await app.page.getByRole("button", { name: "Start session" }).waitFor();
  await app.see(/^3 on Matte black/);
  await app.rig.holdClock();
  await app.press("Start session");
  await app.rig.fastForward(120_000);

  await tile.click();
  await toggleClog();
  await app.rig.play(30_000);
  await app.see("Gun 2 low flow");
  await app.shot("flow-live");
  await app.press("Back");
  await tile.getByText("Low flow").waitFor();
  await app.shot("flow-board");
  await app.tab("History");
  await app.press("Gun 2 low flow: show");
  await app.see(/Check the hopper/);
  await app.shot("flow-sheet");
  await app.press("Close");
  await app.shot("flow-bar");

  await app.rig.fastForward(180_000);
  await app.tab("Groups");
  await tile.click();
  await toggleClog();
  await app.rig.fastForward(60_000);
  await app.miss("Gun 2 low flow");
  await app.press("Back");
  await app.press("Stop session");
  const stored = /^Gun 2 low flow, 10:02–10:05$/;
  await app.see(stored);
  expect(await app.page.getByRole("button", { name: /low flow|high flow/ }).count()).toBe(1);
  await app.shot("flow-summary");

  await app.reload();
  await app.tab("History");
  await app.page.getByRole("button", { name: /10:00/ }).first().click();
  await app.press(stored);
  await app.see("Events");
  await app.see(stored);
  await app.shot("flow-timeline");
});
