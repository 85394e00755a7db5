import { expect, it } from "vitest";
import { renderApp } from "@/test-support/app/render-app";

it("shows the demo band and stays on the same tab as the demo comes and goes", async () => {
  const app = await renderApp();
  await app.tab("History");

  app.rig.services().setDemoMode(true);
  await app.see("Demo · simulated guns and records");
  await expect.poll(app.currentTab).toBe("History");

  app.rig.services().setDemoMode(false);
  await app.miss("Demo · simulated guns and records");
  await expect.poll(app.currentTab).toBe("History");
});

it("records an exact hour of two guns on the rig's clock", async () => {
  const app = await renderApp({ guns: 2 });
  const runId = await app.rig.recordRun({ seconds: 3600 });

  const run = await app.rig.workspace().runs.get(runId);
  expect(run.sessions.map((session) => session.tally.countedMs)).toEqual([3_600_000, 3_600_000]);
});

async function typeVoltage(text: string) {
  const app = await renderApp({ guns: 1 });
  await app.press(/^A1\b/);
  await app.type("Voltage setpoint", text);
  return app;
}

it("neither sends nor drops a typed setpoint when the field or the screen is left", async () => {
  const app = await typeVoltage("8");
  await (await app.find("textbox", "Voltage setpoint")).blur();
  await app.see("Not sent yet. The setpoint is still 60 kV.");
  await app.press("Back");
  await app.press("Keep editing");
  await app.press("Back");
  await app.press("Discard");
  await app.tab("History");
  expect(app.gun("A1").commands()).toEqual([]);
});

it("sends a typed setpoint with Send, and then leaves without a question", async () => {
  const app = await typeVoltage("80");
  await app.press("Send");
  await expect.poll(async () => app.gun("A1").setpoints().kV).toBe(80);
  await app.press("Back");
  await app.tab("History");
});
