import { expect, it, vi } from "vitest";
import { takeDeviceDuties } from "@/composition/device-duties";
import { createEmitter } from "@/core/signal";
import { storedSamples } from "@/test-support/stored-sums";
import { createVirtualShop } from "@/test-support/virtual-shop";

async function openOnDevice() {
  const shop = await createVirtualShop({ guns: ["A1", "A2"] });
  const foreground = createEmitter();
  const device = { screenOn: false, notice: null };
  takeDeviceDuties(shop.services, {
    foreground: { isInFront: () => true, onChange: foreground.on },
    wakefulness: {
      keepScreenOn: (screenOn) => Object.assign(device, { screenOn }),
      keepRunning: (notice) => Object.assign(device, { notice: notice?.title ?? null }),
    },
  });
  const start = () =>
    shop.workspace.recorder.start({ serials: shop.workspace.pairedGuns.get().map(({ id }) => id) })
      .runId;
  return { shop, device, start, setInFront: foreground.emit };
}

it("keeps the screen on and the app running from Start to Stop", async () => {
  const { shop, device, start } = await openOnDevice();
  await shop.clock.play(1000);
  const runId = start();
  expect(device).toEqual({ screenOn: true, notice: "Recording" });

  await shop.workspace.recorder.stop(runId);
  expect(device).toEqual({ screenOn: false, notice: null });
});

it("keeps the notice while a run is open, and calls no silent gun recording", async () => {
  const { shop, device, start } = await openOnDevice();
  start();
  await shop.clock.play(3000);
  shop.booth.gun("A1").set({ powered: false });
  for (const ms of [8000, 40_000]) {
    await shop.clock.play(ms);
    expect(device.notice).toBe("1 of 2 guns recording");
  }
  shop.booth.gun("A2").set({ silent: true });
  await shop.clock.play(8000);
  expect(device.notice).toBe("No data");
  await shop.clock.play(40_000);
  expect(device).toEqual({ screenOn: true, notice: "Recording interrupted" });
});

it("never asks to run in the background for the demo", async () => {
  const { shop, device, start } = await openOnDevice();
  await shop.services.setDemoMode(true);
  await shop.clock.play(3000);
  start();
  expect(device).toEqual({ screenOn: true, notice: null });
});

it("stores what is waiting when the app leaves the front", async () => {
  const { shop, start, setInFront } = await openOnDevice();
  const stored = () => storedSamples(shop.sql);
  start();
  await shop.clock.play(2000);
  expect(stored()).toBeLessThan(4);

  setInFront(false);
  await shop.clock.play(0);
  expect(stored()).toBe(4);
});

it("stores when each gun was last heard as the app leaves the front", async () => {
  const { shop, setInFront } = await openOnDevice();
  await shop.clock.play(600_000);

  setInFront(false);
  await shop.clock.play(0);

  const stored = shop.sql.connection.prepare("SELECT lastSeenAt FROM gun").pluck().get();
  expect(stored).toBe(shop.clock.now());
});

it("fires overdue deadlines on return to the front", async () => {
  const { shop, setInFront } = await openOnDevice();
  const overdue = vi.fn();
  shop.clock.after(1000, overdue);
  shop.clock.skip(5000);

  setInFront(true);

  expect(overdue).toHaveBeenCalledOnce();
});
