import { describe, expect, it } from "vitest";
import { launchPhoneApp, PLATFORMS } from "@/test-support/ble/fake-phone";
import { observed, serialsUpTo } from "@/test-support/gun-bench";

const FOUR = serialsUpTo(4);

async function settled(options) {
  const app = await launchPhoneApp({ guns: FOUR, ...options });
  await app.clock.play(10_000);
  return app;
}

const held = ({ booth }) => FOUR.filter((serial) => booth.gun(serial).isConnected());

describe("a locked iPhone", () => {
  async function suspendedWithGunsOff(lockAfterMs) {
    const app = await settled({ os: "ios" });
    app.recorder.start({ serials: FOUR });
    for (const gun of app.booth.guns()) gun.set({ powered: false });
    await app.clock.play(lockAfterMs);
    app.setHidden(true);
    await app.clock.play(60_000);
    expect(app.appClock.isSuspended()).toBe(true);
    return app;
  }

  const cases = FOUR.flatMap((serial) => [0, 4000, 9000].map((ms) => [serial, ms]));

  it.each(cases)("wakes for %s, when locked %i ms after all went off", async (serial, ms) => {
    const { clock, booth, linkOf } = await suspendedWithGunsOff(ms);
    booth.gun(serial).set({ powered: true });
    await clock.play(3000);
    expect(linkOf(serial)).toBe("live");
  });

  it("wakes for a gun that it has heard before, though a scan reports each only once", async () => {
    const { clock, booth, linkOf } = await suspendedWithGunsOff(0);
    for (const serial of [...FOUR, ...FOUR]) {
      booth.gun(serial).set({ powered: true });
      await clock.play(4000);
      expect(linkOf(serial)).toBe("live");
      booth.gun(serial).set({ powered: false });
      await clock.play(60_000);
    }
  });

  it("started again by the system, takes its run's guns back and frees the others", async () => {
    const before = await settled({ os: "ios" });
    before.recorder.start({ serials: ["G01", "G02"] });
    await before.clock.play(5000);
    before.close();
    await before.clock.play(1000);
    const relaunch = { os: "ios", beside: before, sql: before.sql, restored: FOUR, hidden: true };
    const app = await launchPhoneApp(relaunch);
    await app.clock.play(8000);
    expect([held(app), app.linkOf("G01"), app.linkOf("G02")]).toEqual([
      ["G01", "G02"],
      "live",
      "live",
    ]);
  });
});

describe.each(PLATFORMS)("hidden on %s, the app", (os) => {
  it("lets go of the guns in no open run, and takes them again on return", async () => {
    const app = await settled({ os });
    app.recorder.start({ serials: ["G02"] });
    app.setHidden(true);
    await app.clock.play(7000);
    expect([held(app), app.native.scans()]).toEqual([["G02"], 0]);
    app.setHidden(false);
    await app.clock.play(5000);
    expect(FOUR.map(app.linkOf)).toEqual(FOUR.map(() => "live"));
  });

  it("keeps its links and finishes a command over a glance at another app", async () => {
    const { clock, fleet, native, setHidden } = await settled({ os });
    const outcome = observed(fleet.gun("G01").send({ kV: 70 }));
    setHidden(true);
    await clock.play(4000);
    setHidden(false);
    await clock.play(10_000);
    expect([outcome.value.status, native.log.dials.length]).toEqual(["applied", 4]);
  });

  it.each([500, 2000, 9000, 12_000])("stops searching, %i ms after guns went off", async (ms) => {
    const app = await settled({ os });
    for (const gun of app.booth.guns()) gun.set({ powered: false });
    app.fleet.scan();
    await app.clock.play(ms);
    app.setHidden(true);
    expect(app.native.scans()).toBe(0);
    await app.clock.play(20_000);
    for (const gun of app.booth.guns()) gun.set({ powered: true });
    await app.clock.play(60_000);
    expect([held(app), app.native.scans(), app.native.dials()]).toEqual([[], 0, 0]);
  });
});

describe.each(PLATFORMS)("a phone on %s hands a booth to a tablet", (os) => {
  const WAYS = {
    "by going into a pocket": (phone) => phone.setHidden(true),
    "by releasing its guns": (phone) => phone.fleet.release(FOUR.slice(1)),
  };

  it.each(Object.keys(WAYS))("%s, and neither loses a recording gun", async (way) => {
    const phone = await settled({ os });
    const own = phone.recorder.start({ serials: ["G01"] });
    const tablet = await settled({ beside: phone });
    expect(FOUR.map(tablet.linkOf)).toEqual(FOUR.map(() => "offline"));

    await WAYS[way](phone);
    await tablet.clock.play(25_000);
    const taken = tablet.recorder.start({ serials: FOUR.slice(1) });
    const dials = phone.native.log.dials.length;
    for (const serial of [...FOUR.slice(1), ...FOUR.slice(1)]) {
      tablet.booth.gun(serial).set({ powered: false });
      await tablet.clock.play(12_000);
      tablet.booth.gun(serial).set({ powered: true });
      await tablet.clock.play(12_000);
    }

    const statesIn = async (app, { runId }) =>
      (await app.runs.get(runId)).sessions.map(({ state }) => state);
    expect(await statesIn(phone, own)).toEqual(["recording"]);
    expect(await statesIn(tablet, taken)).toEqual(["recording", "recording", "recording"]);
    expect(phone.native.log.dials).toHaveLength(dials);
  });
});

it("a release lasts over a restart until it is taken back, and spares an open run", async () => {
  const before = await settled();
  const { runId } = before.recorder.start({ serials: ["G01"] });
  await expect(before.fleet.release(FOUR)).rejects.toMatchObject({ reason: "openSession" });
  await before.recorder.stop(runId);
  await before.fleet.release(FOUR.slice(1));
  before.close();
  const app = await settled({ beside: before, sql: before.sql, known: [] });
  expect(held(app)).toEqual(["G01"]);
  await app.fleet.takeBack(FOUR);
  await app.clock.play(5000);
  expect(held(app)).toEqual(FOUR);
});

describe.each(PLATFORMS)("a phone on %s that is in sight beside a recording tablet", (os) => {
  it.each(PLATFORMS)("leaves a gun that drops out to the tablet on %s", async (tabletOs) => {
    const tablet = await settled({ os: tabletOs });
    tablet.recorder.start({ serials: FOUR });
    const phone = await settled({ os, beside: tablet });
    for (const offMs of [300, 2000, 5500, 9000, 13_000, 20_000]) {
      for (const dropped of [["G02"], FOUR]) {
        for (const serial of dropped) tablet.booth.gun(serial).set({ powered: false });
        await tablet.clock.play(offMs);
        for (const serial of dropped) tablet.booth.gun(serial).set({ powered: true });
        await tablet.clock.play(15_000);
        expect(FOUR.map(tablet.linkOf)).toEqual(FOUR.map(() => "live"));
      }
    }

    tablet.close();
    await phone.clock.play(25_000);
    expect(FOUR.map(phone.linkOf)).toEqual(FOUR.map(() => "live"));
  });
});
