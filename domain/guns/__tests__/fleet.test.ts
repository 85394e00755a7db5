import { describe, expect, it, vi } from "vitest";
import { createGunBench, observed, serialsUpTo } from "@/test-support/gun-bench";

const powerOff =
  (...serials) =>
  ({ booth }) => {
    for (const serial of serials) booth.gun(serial).set({ powered: false });
  };

describe("pairing", () => {
  it("leaves the radio alone until the first scan, then lists and pairs a gun", async () => {
    const { clock, booth, fleet, pairedGuns, stateOf } = await createGunBench({ guns: [] });
    const { bleId } = booth.addGun({ serial: "A", name: "Gun A" });
    fleet.recheck();
    await clock.play(60_000);
    expect(fleet.radioStatus.get()).toBe("unknown");
    fleet.scan();
    await clock.play(0);
    expect(fleet.scanState.get().nearby).toMatchObject([{ bleId, name: "Gun A" }]);
    const outcome = await fleet.pair(bleId, "Booth A");
    expect(outcome).toMatchObject({ status: "paired", gun: { id: "A", firmware: "1.4.2" } });
    await clock.play(30_000);
    expect([pairedGuns.find("A").name, stateOf("A").link]).toEqual(["Booth A", "live"]);
    expect(fleet.scanState.get()).toEqual({ scanning: false, failed: false, nearby: [] });
  });

  it("keeps the name and the link of a gun that is known already", async () => {
    const { booth, fleet, linked } = await createGunBench();
    const outcome = await fleet.pair(booth.gun("A").bleId, "Another name");
    expect(outcome).toMatchObject({ status: "known", gun: { name: "A" } });
    expect(linked()).toEqual(["A"]);
  });

  it("does not wait for an absent gun's dial", async () => {
    const { clock, booth, fleet } = await createGunBench();
    booth.gun("A").set({ powered: false });
    await clock.play(100);
    const outcome = observed(fleet.pair(booth.addGun({ serial: "B" }).bleId, "B"));
    await clock.play(0);
    expect(outcome.value.status).toBe("paired");
  });

  it("says when the gun has gone", async () => {
    const { clock, fleet } = await createGunBench();
    const outcome = observed(fleet.pair("nowhere", "B"));
    await clock.play(8000);
    expect(outcome.value).toEqual({ status: "unreachable" });
  });

  it("can be called off, and then pairs nothing", async () => {
    const { clock, booth, fleet, pairedGuns } = await createGunBench({ guns: [], connectMs: 2000 });
    const gun = booth.addGun({ serial: "B" });
    const stop = new AbortController();
    const outcome = observed(fleet.pair(gun.bleId, "B", stop.signal));
    await clock.play(1000);
    stop.abort();
    await clock.play(0);
    expect(outcome.value).toBeDefined();
    await clock.play(10_000);
    expect([pairedGuns.get(), gun.isConnected()]).toEqual([[], false]);
  });

  it("rejects and hangs up when the device cannot be saved", async () => {
    const { booth, fleet, pairedGuns, linked } = await createGunBench({ guns: [] });
    pairedGuns.save = () => Promise.reject(new Error("disk full"));
    await expect(fleet.pair(booth.addGun({ serial: "A" }).bleId, "A")).rejects.toThrow("disk full");
    expect(linked()).toEqual([]);
  });
});

describe("links", () => {
  it("are made at launch within half a second, however many guns are absent", async () => {
    const guns = serialsUpTo(16);
    const { clock, linked } = await createGunBench({
      guns,
      prepare: powerOff(...guns.slice(0, 8)),
    });
    await clock.play(500);
    expect(linked()).toEqual(guns.slice(8));
  });

  it("come back at once after a drop, and are stored only as they change", async () => {
    const { clock, booth, pairedGuns, linked } = await createGunBench();
    await clock.play(60_000);
    booth.gun("A").dropLink();
    await clock.play(0);
    expect(linked()).toEqual(["A"]);
    expect(pairedGuns.updates).toBe(3);
    expect(pairedGuns.find("A")).toMatchObject({ firmware: "1.4.2", lastSeenAt: clock.now() });
  });

  it("come back for a dropped gun while another is being dialled in vain", async () => {
    const { clock, booth, linked } = await createGunBench({ guns: ["A", "B"] });
    booth.gun("A").set({ powered: false });
    await clock.play(3000);
    booth.gun("B").dropLink();
    await clock.play(500);
    expect(linked()).toEqual(["B"]);
  });

  it("are sought less and less often, and found within 10 s of a gun's return, or 15 s at first", async () => {
    const { clock, booth, linked } = await createGunBench({ prepare: powerOff("A") });
    const starts = [];
    const { scan } = booth.radio.link;
    booth.radio.link.scan = (...listeners) => {
      starts.push(clock.elapsed() / 1000);
      return scan(...listeners);
    };
    await clock.play(56_001);
    expect(starts).toEqual([4, 9, 16, 27, 40, 53]);
    booth.gun("A").set({ powered: true });
    await clock.play(15_000);
    expect(linked()).toEqual(["A"]);
    booth.gun("A").set({ powered: false });
    await clock.play(60_000);
    booth.gun("A").set({ powered: true });
    await clock.play(10_000);
    expect(linked()).toEqual(["A"]);
  });

  it("are not made over and over for a gun that drops each at once", async () => {
    const { clock, booth } = await createGunBench();
    const gun = booth.gun("A");
    let drops = 0;
    for (let step = 0; step < 600; step += 1) {
      if (gun.isConnected()) drops += 1;
      gun.dropLink();
      await clock.play(100);
    }
    expect(drops).toBeLessThan(15);
  });

  it("go to recording guns first when Bluetooth returns", async () => {
    const { clock, booth, fleet, linked } = await createGunBench({
      guns: serialsUpTo(4),
      connectMs: 500,
    });
    fleet.setRecording(["G04"]);
    fleet.focus(["G03"]);
    booth.setRadioStatus("off");
    await clock.play(5000);
    booth.setRadioStatus("ready");
    await clock.play(500);
    expect(linked()).toEqual(["G04"]);
    await clock.play(500);
    expect(linked()).toEqual(["G03", "G04"]);
  });

  it("find a gun by its serial when its Bluetooth id has changed", async () => {
    const prepare = ({ pairedGuns }) => pairedGuns.update("A", { bleId: "from another phone" });
    const { pairedGuns, booth, linked } = await createGunBench({ prepare });
    expect(linked()).toEqual(["A"]);
    expect(pairedGuns.find("A").bleId).toBe(booth.gun("A").bleId);
  });

  it("are refused when another gun answers to the id", async () => {
    const { clock, booth, stateOf, linked } = await createGunBench();
    booth.addGun({ serial: "STRANGER", bleId: booth.gun("A").bleId });
    booth.gun("A").set({ powered: false });
    await clock.play(30_000);
    expect(linked()).toEqual([]);
    expect(stateOf("A")).toMatchObject({
      link: "offline",
      identity: { serial: "A" },
      reading: null,
    });
  });

  it("are made again when the gun stops answering altogether", async () => {
    const { clock, booth, stateOf } = await createGunBench();
    await clock.play(1000);
    booth.gun("A").connectTo({ notify() {}, onDropped() {} });
    await clock.play(17_000);
    expect(stateOf("A").link).toBe("silent");
    await clock.play(2000);
    expect(stateOf("A").link).toBe("live");
  });

  it("end when a gun is forgotten, and all end with the fleet", async () => {
    const { clock, booth, pairedGuns, fleet, linked } = await createGunBench({
      guns: ["A", "B", "C"],
    });
    await pairedGuns.remove("A");
    booth.gun("C").set({ powered: false });
    await clock.play(1000);
    expect(linked()).toEqual(["B"]);
    fleet.close();
    booth.gun("C").set({ powered: true });
    const timers = vi.spyOn(clock, "after");
    await clock.play(60_000);
    expect(linked()).toEqual([]);
    expect(timers).not.toHaveBeenCalled();
  });
});

describe("at the link limit", () => {
  const guns = serialsUpTo(9);

  async function crowded() {
    const bench = await createGunBench({ guns, linkLimit: 6 });
    await bench.clock.play(16_000);
    return bench;
  }

  it("the fleet says so, until a link for every gun is free", async () => {
    const { clock, fleet, pairedGuns, linked } = await crowded();
    expect(fleet.atLinkLimit.get()).toBe(true);
    for (const serial of guns.slice(0, 3)) await pairedGuns.remove(serial);
    await clock.play(20_000);
    expect([fleet.atLinkLimit.get(), linked()]).toEqual([false, guns.slice(3)]);
  });

  it("a gun that will not connect is not blamed on it below six links", async () => {
    const { clock, fleet } = await createGunBench({ guns, linkLimit: 5 });
    await clock.play(120_000);
    expect(fleet.atLinkLimit.get()).toBe(false);
  });

  it("guns outside the open group give up their links", async () => {
    const { clock, fleet, linked } = await crowded();
    fleet.focus(guns.slice(3));
    await clock.play(1000);
    expect([fleet.atLinkLimit.get(), linked()]).toEqual([false, guns.slice(3)]);
    await clock.play(300_000);
    expect(linked()).toEqual(guns.slice(3));
  });

  it("a recording gun never gives up its link", async () => {
    const { clock, fleet, linked } = await crowded();
    fleet.setRecording(guns.slice(0, 5));
    fleet.focus(guns.slice(6));
    await clock.play(120_000);
    expect(linked()).toEqual([...guns.slice(0, 5), expect.stringMatching(/G0[789]/)]);
    expect(fleet.atLinkLimit.get()).toBe(true);
  });

  it("one more gun can still be paired", async () => {
    const { clock, booth, fleet } = await createGunBench({ guns: serialsUpTo(6), linkLimit: 6 });
    const outcome = observed(fleet.pair(booth.addGun({ serial: "NEW" }).bleId, "New"));
    await clock.play(8000);
    expect(outcome.value.status).toBe("paired");
  });
});
