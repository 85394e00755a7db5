import { fromByteArray } from "base64-js";
import { describe, expect, it } from "vitest";
import { createRandom } from "@/core/random";
import { encodeGunFrame } from "@/infrastructure/profile/codec";
import { launchPhoneApp, PLATFORMS } from "@/test-support/ble/fake-phone";
import { STEADY_SPRAY, serialsUpTo } from "@/test-support/gun-bench";

const SIX = serialsUpTo(6);

describe.each(PLATFORMS)("on %s", (os) => {
  /** Starts a run on the known guns, 10 s after launch. */
  async function recording(options) {
    const app = await launchPhoneApp({ os, ...options });
    await app.clock.play(10_000);
    const serials = options.known ?? options.guns;
    const { runId, guns } = app.recorder.start({ serials });
    for (const id of serials) expect(guns[id].status).toMatch(/^(recording|waiting)$/);

    async function stored() {
      await app.recorder.flush();
      return (await app.archive.get(runId)).sessions;
    }
    /** How many samples each recording gun stores while `ms` pass. */
    async function samplesIn(ms) {
      const before = await stored();
      await app.clock.play(ms);
      return (await stored()).map((session, at) => session.samples - before[at].samples);
    }
    const monitors = () =>
      serials.map((id) => app.native.transactionsOf(app.booth.gun(id).bleId).length);
    return { ...app, runId, stored, samplesIn, monitors };
  }

  it("twenty reconnections leave one monitor and one sample a second", async () => {
    const { clock, booth, samplesIn, monitors, listeners, native } = await recording({
      guns: ["A"],
    });
    for (let drops = 0; drops < 20; drops += 1) {
      booth.gun("A").dropLink();
      await clock.play(3000);
    }
    expect(native.log.dials).toHaveLength(21);
    expect([monitors(), listeners("ReadEvent"), listeners("DisconnectionEvent")]).toEqual([
      [1],
      1,
      1,
    ]);
    expect(await samplesIn(60_000)).toEqual([60]);
  });

  it("Bluetooth off and on under six guns leaves one monitor and one sample a second each", async () => {
    const { clock, native, samplesIn, monitors, listeners } = await recording({ guns: SIX });
    for (let cycles = 0; cycles < 3; cycles += 1) {
      native.setState("PoweredOff");
      await clock.play(10_000);
      native.setState("PoweredOn");
      await clock.play(6000);
    }
    expect([monitors(), listeners("ReadEvent")]).toEqual([SIX.map(() => 1), 6]);
    expect(await samplesIn(60_000)).toEqual(SIX.map(() => 60));
    if (os === "android") expect(native.log.dialsWhileScanning).toBe(0);
  });

  it("an absent gun leaves the others recording, and delays no return", async () => {
    const { clock, booth, samplesIn, linkOf } = await recording({ guns: SIX });
    booth.gun("G01").set({ powered: false });
    expect(await samplesIn(20_000)).toEqual([0, 20, 20, 20, 20, 20]);
    for (let drops = 0; drops < 10; drops += 1) {
      booth.gun("G02").dropLink();
      await clock.play(3000);
      expect(linkOf("G02")).toBe("live");
      await clock.play(10_000);
    }
  });

  it("GATT 133 is retried while the others record", async () => {
    const { booth, phone, samplesIn, linkOf } = await recording({ guns: SIX });
    phone.gatt133.G01 = 4;
    booth.gun("G01").dropLink();
    expect((await samplesIn(25_000)).slice(1)).toEqual([25, 25, 25, 25, 25]);
    expect(linkOf("G01")).toBe("live");
    expect(await samplesIn(10_000)).toEqual(SIX.map(() => 10));
  });

  it("a recording gun comes back although scans hear nothing", async () => {
    const { clock, booth, phone, samplesIn } = await recording({ guns: ["A", "B"] });
    phone.deaf = true;
    for (const gun of booth.guns()) gun.dropLink();
    await clock.play(15_000);
    expect(await samplesIn(10_000)).toEqual([10, 10]);
  });

  it("a lost recording gun is always dialled or listened for, as only that wakes an iPhone", async () => {
    const { clock, booth, native } = await recording({ guns: ["A"] });
    booth.gun("A").set({ powered: false });
    const deafAt = [];
    for (let ms = 100; ms <= 30_000; ms += 100) {
      await clock.play(100);
      if (native.scans() + native.dials() === 0) deafAt.push(ms);
    }
    expect(deafAt).toEqual([]);
  });

  it("a gun whose Bluetooth id has passed to another never costs that one its link", async () => {
    const app = await recording({ guns: ["A"] });
    const { bleId } = app.booth.gun("A");
    await app.pairedGuns.save({ ...app.pairedGuns.find("A"), id: "OLD", name: "Old", bleId });
    app.fleet.setRecording(["A", "OLD"]);
    expect(await app.samplesIn(60_000)).toEqual([60]);
  });

  it("a discovery that hangs is given up and tried again", async () => {
    const { clock, booth, phone, samplesIn } = await recording({ guns: ["A"] });
    phone.discoveryHangs = true;
    booth.gun("A").dropLink();
    await clock.play(1000);
    phone.discoveryHangs = false;
    await clock.play(15_000);
    expect(await samplesIn(10_000)).toEqual([10]);
  });

  const crowded = (pastLimit) =>
    recording({ guns: serialsUpTo(8), known: SIX, linkLimit: 6, pastLimit });

  it.each(["hang", "fail"])(
    "connects that %s past the limit leave the others recording",
    async (how) => {
      const { clock, booth, fleet, know, samplesIn, linkOf } = await crowded(how);
      await know("G07");
      await know("G08");
      expect(await samplesIn(20_000)).toEqual(SIX.map(() => 20));
      for (let looks = 0; looks < 40; looks += 1) {
        expect(fleet.atLinkLimit.get()).toBe(true);
        await clock.play(3000);
      }
      for (let drops = 0; drops < 5; drops += 1) {
        booth.gun("G03").dropLink();
        await clock.play(3000);
        expect(linkOf("G03")).toBe("live");
        await clock.play(10_000);
      }
    },
  );

  it("once a connection has cost a recording gun its link, no more is tried until Stop", async () => {
    const app = await crowded("dropOldest");
    const { clock, fleet, native, know, samplesIn } = app;
    await know("G07");
    await know("G08");
    await clock.play(5000);
    const dials = native.log.dials.length;
    expect(await samplesIn(600_000)).toEqual(SIX.map(() => 600));
    expect([native.log.dials.length, fleet.atLinkLimit.get()]).toEqual([dials, true]);
    await app.recorder.stop(app.runId);
    await clock.play(5000);
    expect(native.log.dials.length).toBeGreaterThan(dials);
  });

  it("idle guns stop pushing each other off a phone that drops a link for each new one", async () => {
    const settings = { os, guns: serialsUpTo(12), linkLimit: 6, pastLimit: "dropOldest" };
    const { clock, fleet, native, linkOf } = await launchPhoneApp(settings);
    await clock.play(30_000);
    const dials = native.log.dials.length;
    await clock.play(300_000);
    expect([native.log.dials.length, native.links(), fleet.atLinkLimit.get()]).toEqual([
      dials,
      6,
      true,
    ]);
    const group = serialsUpTo(12).filter((serial) => linkOf(serial) !== "live");
    fleet.focus(group);
    await clock.play(10_000);
    expect(group.map(linkOf)).toEqual(SIX.map(() => "live"));
  });

  it("an hour of frames with all timers frozen is stored whole", async () => {
    const guns = ["A", "B"];
    const { clock, booth, archive, runId, stored } = await recording({ guns, autoReport: false });
    for (let second = 0; second <= 3600; second += 1) {
      for (const gun of booth.guns()) gun.report(STEADY_SPRAY);
      await new Promise(setImmediate);
      clock.skip(1000);
    }
    const beforeFlush = (await archive.get(runId)).sessions;
    for (const session of beforeFlush) expect(session.samples).toBeGreaterThan(3595);
    const whole = { state: "recording", samples: 3601, tally: { countedMs: 3_600_000 } };
    expect(await stored()).toMatchObject([whole, whole]);
  });

  it.each([0, 1000, 2900])(
    "ten scans in 30 s, each left after %i ms, neither leak nor fail",
    async (ms) => {
      const { clock, fleet, native, listeners } = await launchPhoneApp({
        os,
        guns: ["A"],
        known: [],
      });
      for (let taps = 0; taps < 10; taps += 1) {
        const cancel = fleet.scan();
        await clock.play(ms);
        expect(fleet.scanState.get()).toMatchObject({ scanning: true, failed: false });
        if (ms > 0) expect(fleet.scanState.get().nearby).toHaveLength(1);
        expect(listeners("ScanEvent")).toBe(1);
        cancel();
        await clock.play(3000 - ms);
      }
      await clock.play(10_000);
      expect([listeners("ScanEvent"), native.scans()]).toEqual([0, 0]);
    },
  );

  it("a callback after teardown, a null value and 10,000 random frames change no total", async () => {
    const app = await recording({ guns: ["A"], autoReport: false });
    const { clock, booth, native, fleet, stored } = app;
    const gun = booth.gun("A");
    for (let second = 0; second < 10; second += 1) {
      gun.report(STEADY_SPRAY);
      await clock.play(1000);
    }
    const before = await stored();
    expect(before[0].samples).toBe(10);

    const random = createRandom(7);
    native.deliver(gun.bleId, null);
    for (let frames = 0; frames < 10_000; frames += 1) {
      const frame = Uint8Array.from({ length: random.integer(0, 20) }, () =>
        random.integer(0, 255),
      );
      // Half of them get a known type, to reach the checks behind it.
      if (frames % 2 === 0) frame[0] = random.integer(1, 4);
      gun.inject(frame);
    }
    await clock.play(1000);

    const { reading } = fleet.gun("A").state.get();
    const next = { ...reading, tickMs: reading.tickMs + 2000 };
    const value = fromByteArray(encodeGunFrame({ kind: "reading", reading: next }));
    const [transaction] = native.transactionsOf(gun.bleId);
    app.emit("DisconnectionEvent", [null, { id: gun.bleId }]);
    app.emit("ReadEvent", [null, { value }, transaction]);
    await clock.play(2000);
    expect(await stored()).toEqual(before);
  });
});
