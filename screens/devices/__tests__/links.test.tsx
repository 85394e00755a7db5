import { expect, it } from "vitest";
import { BondFailure } from "@/domain/ports/gun-link";
import { renderApp } from "@/test-support/app/render-app";

async function nameGun() {
  const app = await renderApp({
    guns: [{ name: "PG-1", paired: false }],
    preferences: { safetyNoticeSeen: true },
  });
  await app.press("Scan");
  await app.press(/^PG-1/);
  await app.type("Name", "Booth A");
  return app;
}

function failOnce(app, fault) {
  const gun = app.gun("PG-1");
  const { receive } = gun;
  gun.receive = () => {
    gun.receive = receive;
    throw new BondFailure(fault);
  };
}

it("lets the user leave a pairing that hangs, which calls it off", async () => {
  const app = await nameGun();
  app.gun("PG-1").set({ powered: false });
  await app.press("Pair");
  await app.see(/confirm the pairing/);
  await app.press("Close");
  await app.press("Discard");
  await app.miss("Name this gun");
  app.gun("PG-1").set({ powered: true });
  await app.rig.play(10_000);
  expect(app.rig.workspace().pairedGuns.get()).toEqual([]);
});

it("blames Bluetooth, and not the distance, when it is off", async () => {
  const app = await nameGun();
  await app.rig.setRadioStatus("off");
  await app.press("Pair");
  // Once on the screen, and once in the sheet that covers it.
  await expect
    .poll(() => app.text().match(/Bluetooth is off/g), { timeout: 15_000 })
    .toHaveLength(2);
  await app.miss(/Move closer/);
});

it("explains a refused bond while pairing, and a lost one later", async () => {
  const app = await nameGun();
  failOnce(app, "bondRefused");
  await app.press("Pair");
  await app.see("Pairing was not confirmed");
  await app.type("Name", "Booth B");
  await app.press("Pair");
  await app.see("Booth B is paired");
  failOnce(app, "bondLost");
  app.gun("PG-1").dropLink();
  await app.see(/^Booth B\. Remove the gun from this device’s Bluetooth settings/);
  await app.press("Try again");
  await app.see("Connected");
});

it("releases a group to another device, and takes it back", async () => {
  const app = await renderApp({ guns: 3, groups: [{ name: "Booth 1", guns: ["A1", "A2"] }] });
  const connected = () => ["A1", "A2", "A3"].filter((name) => app.gun(name).isConnected());
  await app.tab("Groups");
  await app.press("Edit Booth 1");
  await app.press("Release to another device");
  await app.see("Booth 1 released");
  await app.press("Cancel");
  await app.tab("Devices");
  await app.see(/leaves A1, A2 alone/);
  await app.see(/Another device may hold/);
  expect(connected()).toEqual(["A3"]);
  await app.press("Take back");
  await app.rig.play(3000);
  expect(connected()).toEqual(["A1", "A2", "A3"]);
});
