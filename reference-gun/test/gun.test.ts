import "./controller";
import assert from "node:assert/strict";
import { before, describe, it } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { createDeviceClock } from "@/core/clock";
import { createProfilePort } from "@/infrastructure/profile/profile-port";
import { advertOf } from "../advert";
import { press } from "../panel";
import { startGun } from "../start";
import { isAdvertising } from "./controller";
import { connectNobleLink } from "./noble-link";

const SERIAL = "LONGEST-0012";

async function until(look) {
  while (!look()) await pause(10);
  return look();
}

describe("the reference gun", { timeout: 60_000 }, () => {
  const log = [];
  let gun = null;
  let port = null;

  before(async () => {
    gun = await startGun(["--serial", SERIAL], (line) => log.push(line));
    port = createProfilePort(await connectNobleLink(), createDeviceClock());
  });

  async function find() {
    let found = null;
    const stop = port.scan((nearby) => {
      found = nearby;
    });
    await until(() => found);
    stop();
    return found;
  }

  async function connect() {
    const { status, channel } = await port.dial((await find()).bleId, () => {}).outcome;
    assert.equal(status, "open");
    const heard = {};
    const note = (kind) => (value) => Object.assign(heard, { [kind]: value ?? true });
    channel.listen({
      onReading: note("reading"),
      onSetpoints: note("setpoints"),
      onEcho: note("echo"),
      onLost: note("lost"),
    });
    return { channel, heard };
  }

  it("advertises its name and serial, which fill the scan response", async () => {
    const { name, serial } = await find();
    assert.deepEqual([name, serial, advertOf(gun)[1].length], ["Gun LONGEST-0", SERIAL, 31]);
  });

  it("introduces itself, reports, and echoes a command, to one central", async () => {
    press(gun, "spray");
    const { channel, heard } = await connect();
    assert.equal(channel.identity.serial, SERIAL);
    channel.command({ sequence: 258, change: { kV: 80 } });
    const echo = await until(() => heard.echo);
    assert.deepEqual([echo.sequence, echo.accepted, echo.setpoints.kV], [258, true, 80]);
    assert.ok(log.includes("app → gun  11 02 01 01 20 03 00 00 00 00 00 00"));
    assert.ok((await until(() => heard.reading)).powderGs > 0);
    assert.equal(isAdvertising(), false);
    await channel.close();
  });

  it("follows its panel, and keeps its setpoints while it is off", async () => {
    const first = await connect();
    assert.deepEqual(
      ["120", "", "constructor", " 33,5 kV"].map((line) => press(gun, line)),
      [false, false, false, true],
    );
    await until(() => first.heard.setpoints.kV === 33.5);
    press(gun, "off");
    await until(() => first.heard.lost);
    assert.equal(isAdvertising(), false);
    press(gun, "on");
    assert.equal((await connect()).heard.setpoints.kV, 33.5);
  });
});
