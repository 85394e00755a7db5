import { expect, it } from "vitest";
import { launchApp } from "@/e2e/support/app";

it("takes a fresh install from its first scan to a priced session that outlives a restart", async () => {
  const steady = { kV: 78, mA: 0.06, powderGs: 2, airM3h: 3.6, powerW: 36 };
  const app = await launchApp({
    permission: "ask",
    guns: [{ name: "PG-1", paired: false, steady }],
  });
  await app.tab("Settings");
  await app.press(/^Prices/);
  await app.type("Powder price", "10");
  await app.type("Air price", "0,04");
  await app.type("Energy price", "4");
  await app.press("Save");

  await app.tab("Devices");
  await app.see("No guns yet — tap Scan");
  await app.press("Scan");
  await app.press(/^PG-1/);
  await app.press("I understand");
  await app.type("Name", "Booth A");
  await app.press("Pair");
  await app.press(/^Booth A/);

  await app.see("now 78 kV");
  await app.type("Voltage setpoint", "80");
  await app.page.keyboard.press("Enter");
  await expect.poll(async () => (await app.gun("PG-1").setpoints()).kV).toBe(80);
  await app.miss("Not confirmed yet");

  await app.rig.holdClock();
  await app.press("Start session");
  await app.rig.fastForward(251_000);
  await app.press("Stop session");

  // 250 s give 0.5 kg, 0.25 m³ and 0.0025 kWh: €5.00 + €0.01 + €0.01.
  await app.type("Deposited", "0.3");
  for (const figure of ["€5.02", "€5.00", "0.50 kg", "0.25 m³", "0.0025 kWh", /60\s?%/]) {
    await app.see(figure);
  }
  await app.press("Save");
  await app.page.getByRole("tab", { name: "History", selected: true }).waitFor();
  const entry = app.page.getByRole("button", { name: /Booth A.*€5\.02/ });
  await entry.waitFor();

  await app.reload();
  await app.tab("History");
  await entry.click();
  await app.see(/60\s?%/);
});
