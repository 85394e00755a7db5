import fc from "fast-check";
import { expect, it } from "vitest";
import { launchPhoneApp, PLATFORMS } from "@/test-support/ble/fake-phone";
import { serialsUpTo } from "@/test-support/gun-bench";

const GUNS = serialsUpTo(9);
const serial = fc.constantFrom(...GUNS);

const MISHAPS = {
  drop: ({ booth }, id) => booth.gun(id).dropLink(),
  powerOff: ({ booth }, id) => booth.gun(id).set({ powered: false }),
  powerOn: ({ booth }, id) => booth.gun(id).set({ powered: true }),
  gatt133: ({ phone }, id) => Object.assign(phone.gatt133, { [id]: 2 }),
  radioOff: ({ native }) => native.setState("PoweredOff"),
  radioOn: ({ native }) => native.setState("PoweredOn"),
  scan: ({ fleet }) => fleet.scan(),
  focus: ({ fleet }, id) => fleet.focus([id]),
  record: ({ fleet }, id) => fleet.setRecording(GUNS.slice(GUNS.indexOf(id))),
  hide: ({ setHidden }) => setHidden(true),
  show: ({ setHidden }) => setHidden(false),
  release: ({ fleet }, id) => fleet.release([id]).catch(() => {}),
  forget: ({ pairedGuns }, id) => pairedGuns.remove(id),
  pair: ({ fleet, booth }, id) => void fleet.pair(booth.gun(id).bleId, id),
};

const step = fc.tuple(
  fc.constantFrom(...Object.keys(MISHAPS)),
  serial,
  fc.constantFrom(0, 50, 100, 400, 1000, 5000),
);

it.each(PLATFORMS)("on %s every known gun ends with one link, whatever went before", async (os) => {
  const story = fc.array(step, { maxLength: 30, size: "max" });
  const property = fc.asyncProperty(story, async (steps) => {
    const app = await launchPhoneApp({ os, guns: GUNS });
    for (const [mishap, id, waitMs] of steps) {
      await MISHAPS[mishap](app, id);
      await app.clock.play(waitMs);
    }
    await app.clock.play(10_000);
    // A drop beside a new connection looks like the link limit, which holds until the run ends.
    app.fleet.setRecording([]);
    await app.fleet.takeBack(GUNS);
    MISHAPS.show(app);
    MISHAPS.radioOn(app);
    for (const id of GUNS) MISHAPS.powerOn(app, id);
    await app.clock.play(120_000);

    const known = app.pairedGuns.get().map(({ id }) => id);
    expect(known.filter((id) => app.linkOf(id) !== "live")).toEqual([]);
    const { native, listeners, fleet } = app;
    expect([native.links(), listeners("ReadEvent"), listeners("DisconnectionEvent")]).toEqual(
      Array(3).fill(known.length),
    );
    expect([native.scans(), listeners("ScanEvent"), fleet.atLinkLimit.get()]).toEqual([
      0,
      0,
      false,
    ]);
  });
  await fc.assert(property, { numRuns: 50 });
});
