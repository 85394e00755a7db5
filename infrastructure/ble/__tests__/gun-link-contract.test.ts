import { describe, expect, it, vi } from "vitest";
import { createVirtualClock } from "@/core/virtual-clock";
import { CONNECT_TIMEOUT_MS } from "@/domain/ports/gun-link";
import { decodeGunFrame, encodeAppFrame } from "@/infrastructure/profile/codec";
import { createSimulatedBooth } from "@/infrastructure/simulator/booth";
import { createPhone } from "@/test-support/ble/fake-phone";
import { observed } from "@/test-support/gun-bench";

function simulated() {
  const clock = createVirtualClock(0);
  const booth = createSimulatedBooth({ clock, seed: 1 });
  return { clock, booth, radio: booth.radio };
}

const REQUEST = encodeAppFrame({ kind: "request" });

describe.each([
  ["the simulated link", simulated],
  ["the Bluetooth link on Android", () => createPhone({ os: "android" })],
  ["the Bluetooth link on iOS", () => createPhone({ os: "ios" })],
])("%s", (_, open) => {
  function setUp() {
    const { clock, booth, radio } = open();
    const [gun, other] = ["A", "B"].map((serial) =>
      booth.addGun({ serial, name: `Gun ${serial}`, autoReport: false }),
    );
    const { link } = radio;
    const kinds = [];
    const stopListening = link.onNotify(gun.bleId, (frame) =>
      kinds.push(decodeGunFrame(frame).kind),
    );
    async function connect(to = gun) {
      const onLost = vi.fn();
      const outcome = observed(link.connect(to.bleId, onLost).then(() => "connected"));
      await clock.play(500);
      return { onLost, outcome };
    }
    return { clock, link, gun, other, kinds, stopListening, connect };
  }

  it("finds the guns that are on, until the scan is cancelled", async () => {
    const { clock, link, gun, other } = setUp();
    other.set({ powered: false });
    const found = new Map();
    const cancel = link.scan((nearby) => found.set(nearby.bleId, nearby), vi.fn());
    await clock.play(1000);
    cancel();
    other.set({ powered: true });
    await clock.play(1000);
    expect([...found.values()]).toEqual([
      { bleId: gun.bleId, name: "Gun A", serial: "A", rssi: expect.any(Number) },
    ]);
  });

  it("carries frames both ways, in order, for that gun alone", async () => {
    const { clock, link, gun, other, kinds, connect, stopListening } = setUp();
    await connect();
    await connect(other);
    await link.write(gun.bleId, REQUEST);
    other.report();
    gun.report();
    await clock.play(0);
    stopListening();
    gun.report();
    await clock.play(0);
    expect(kinds).toEqual(["identity", "setpoints", "reading"]);
  });

  it("rejects a write without a link", async () => {
    const { link, gun } = setUp();
    await expect(link.write(gun.bleId, REQUEST)).rejects.toThrow();
  });

  it("gives up on an absent gun, without calling it lost", async () => {
    const { clock, gun, connect } = setUp();
    gun.set({ powered: false });
    const { outcome, onLost } = await connect();
    expect(outcome).toEqual({});
    await clock.play(CONNECT_TIMEOUT_MS - 500);
    expect(outcome.error).toBeInstanceOf(Error);
    expect(onLost).not.toHaveBeenCalled();
  });

  it("reports each loss once, to the connection that had it", async () => {
    const { clock, gun, kinds, connect } = setUp();
    const first = await connect();
    gun.dropLink();
    await clock.play(0);
    const second = await connect();
    gun.report();
    await clock.play(0);
    gun.dropLink();
    await clock.play(0);
    expect([first.onLost.mock.calls.length, second.onLost.mock.calls.length]).toEqual([1, 1]);
    expect(kinds).toEqual(["reading"]);
  });

  it("reports no loss after a disconnect, and lets it be repeated", async () => {
    const { clock, link, gun, connect } = setUp();
    const { onLost } = await connect();
    const twice = link.disconnect(gun.bleId).then(() => link.disconnect(gun.bleId));
    await clock.play(1000);
    await twice;
    expect(gun.isConnected()).toBe(false);
    expect(onLost).not.toHaveBeenCalled();
  });

  it("delivers no frame that was still on its way at a disconnect", async () => {
    const { clock, link, gun, kinds, connect } = setUp();
    await connect();
    gun.report();
    void link.disconnect(gun.bleId);
    const delivered = [...kinds];
    await clock.play(1000);
    expect(kinds).toEqual(delivered);
  });

  it("replaces a connection that is made twice, and doubles no frame", async () => {
    const { clock, gun, kinds, connect } = setUp();
    await connect();
    const { outcome, onLost } = await connect();
    gun.report();
    await clock.play(0);
    expect([outcome.value, kinds]).toEqual(["connected", ["reading"]]);
    expect(onLost).not.toHaveBeenCalled();
  });

  it("leaves no link behind, however soon a connect is given up", async () => {
    const { clock, link, gun } = setUp();
    for (let turns = 0; turns < 20; turns += 1) {
      const outcome = observed(link.connect(gun.bleId, vi.fn()));
      for (let turn = 0; turn < turns; turn += 1) await Promise.resolve();
      await link.disconnect(gun.bleId);
      await clock.play(1000);
      expect([outcome.error instanceof Error, gun.isConnected()]).toEqual([true, false]);
    }
  });
});
