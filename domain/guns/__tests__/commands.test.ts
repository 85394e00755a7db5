import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { SETPOINT_FIELDS } from "@/domain/guns/gun";
import { encodeGunFrame } from "@/infrastructure/profile/codec";
import { createGunBench, observed } from "@/test-support/gun-bench";

async function oneGun(switches = {}, options = {}) {
  const bench = await createGunBench({ guns: [{ serial: "A", ...options }] });
  const real = bench.booth.gun("A");
  real.set(switches);
  return {
    ...bench,
    real,
    send: (change) => observed(bench.fleet.gun("A").send(change)),
    state: () => bench.stateOf("A"),
    changes: () => real.commands().map((command) => command.change),
  };
}

const notApplied = (reason, more = {}) => ({ status: "notApplied", reason, ...more });

describe("a command", () => {
  it("is unconfirmed until its echo, and then applied", async () => {
    const { clock, send, state, real } = await oneGun();
    const outcome = send({ kV: 80 });
    await clock.play(99);
    expect(outcome.value).toBeUndefined();
    expect(state()).toMatchObject({ unconfirmed: { kV: 80 }, setpoints: { kV: 60 } });
    await clock.play(1);
    expect(outcome.value).toEqual({ status: "applied", setpoints: real.setpoints() });
    expect(state()).toMatchObject({ unconfirmed: null, setpoints: { kV: 80 } });
  });

  it("carries a recipe in one frame, at the gun's resolution and without its name", async () => {
    const { clock, send, changes } = await oneGun();
    const recipe = {
      name: "Matte",
      kV: 70.04,
      mA: 0.1 + 0.05,
      powderFlowPct: 50,
      airFlowM3h: 4.356,
    };
    const outcome = send(recipe);
    await clock.play(100);
    expect(changes()).toEqual([{ kV: 70, mA: 0.15, powderFlowPct: 50, airFlowM3h: 4.36 }]);
    expect(outcome.value.status).toBe("applied");
  });

  it("is sent once more after 2 s when the first try is lost", async () => {
    const { clock, send, changes } = await oneGun({ echo: "second" });
    const outcome = send({ kV: 80 });
    await clock.play(1999);
    expect(changes()).toHaveLength(1);
    await clock.play(101);
    expect(changes()).toEqual([{ kV: 80 }, { kV: 80 }]);
    expect(outcome.value.status).toBe("applied");
  });

  it("is not applied after two tries without an echo", async () => {
    const { clock, send, changes, state } = await oneGun({ echo: "never" });
    const outcome = send({ kV: 80 });
    await clock.play(3999);
    expect(outcome.value).toBeUndefined();
    await clock.play(60_000);
    expect(outcome.value).toEqual(notApplied("noEcho"));
    expect(changes()).toHaveLength(2);
    expect(state()).toMatchObject({ unconfirmed: null, setpoints: { kV: 60 } });
  });

  it("shows what the gun holds when only the echoes were lost", async () => {
    const { clock, send, state } = await oneGun({ echo: "lost" });
    const outcome = send({ kV: 80 });
    await clock.play(4000);
    expect(outcome.value).toEqual(notApplied("noEcho"));
    expect(state().setpoints.kV).toBe(60);
    await clock.play(500);
    expect(state().setpoints.kV).toBe(80);
  });

  it("takes an echo that lands after Not applied as what the gun holds", async () => {
    const { clock, send, state, real } = await oneGun({ echo: "never" });
    const outcome = send({ kV: 80 });
    await clock.play(5000);
    const setpoints = { ...real.setpoints(), kV: 80 };
    const echo = { sequence: real.commands()[0].sequence, accepted: true, setpoints };
    real.inject(encodeGunFrame({ kind: "echo", echo }));
    await clock.play(0);
    expect(outcome.value).toEqual(notApplied("noEcho"));
    expect(state().setpoints).toEqual(setpoints);
  });

  it("is never confirmed by the late echo of an older one, even for the same value", async () => {
    const { clock, send, real } = await oneGun({ echoMs: 1500 });
    send({ kV: 80 });
    await clock.play(500);
    real.set({ echo: "never" });
    const newer = send({ kV: 80 });
    await clock.play(4000);
    expect(newer.value).toEqual(notApplied("noEcho"));
  });

  it("is not undone on screen by an older echo that arrives last", async () => {
    const { clock, send, state, real } = await oneGun();
    send({ kV: 70 });
    await clock.play(100);
    const echo = {
      sequence: real.commands()[0].sequence,
      accepted: true,
      setpoints: real.setpoints(),
    };
    send({ kV: 80 });
    await clock.play(100);
    real.inject(encodeGunFrame({ kind: "echo", echo }));
    expect(state().setpoints.kV).toBe(80);
  });

  it("takes over the unconfirmed fields of the one that it replaces", async () => {
    const { clock, send, real } = await oneGun({ echo: "second" });
    const older = send({ kV: 80, powderFlowPct: 10 });
    const newer = send({ mA: 0.022, powderFlowPct: 20 });
    await clock.play(2100);
    expect([older.value.status, newer.value.status]).toEqual(["replaced", "applied"]);
    expect(real.setpoints()).toMatchObject({ kV: 80, mA: 0.022, powderFlowPct: 20 });
  });

  it.each([
    [{ kV: 80.1 }, notApplied("aboveMaximum", { field: "kV", maximum: 80 })],
    [{ kV: 50, mA: 0.101 }, notApplied("aboveMaximum", { field: "mA", maximum: 0.1 })],
    [{ powderFlowPct: 101 }, notApplied("aboveMaximum", { field: "powderFlowPct", maximum: 100 })],
    [{ airFlowM3h: -1 }, notApplied("belowZero", { field: "airFlowM3h" })],
    [{ kV: Number.NaN }, notApplied("belowZero", { field: "kV" })],
  ])("of %o is refused whole, and leaves the one in flight alone", async (change, refusal) => {
    const { clock, send, changes } = await oneGun({ echo: "second" }, { maxKV: 80, maxMA: 0.1 });
    const older = send({ kV: 80 });
    const refused = send(change);
    await clock.play(2100);
    expect(refused.value).toEqual(refusal);
    expect(older.value.status).toBe("applied");
    expect(changes()).toEqual([{ kV: 80 }, { kV: 80 }]);
  });

  it("is not tried again when the gun refuses it", async () => {
    const { clock, send, changes, state } = await oneGun({ echo: "refuse" });
    const outcome = send({ kV: 80 });
    await clock.play(5000);
    expect(outcome.value).toEqual(notApplied("refusedByGun"));
    expect(changes()).toHaveLength(1);
    expect(state().setpoints.kV).toBe(60);
  });

  it("is not applied when the echo holds another value", async () => {
    const { clock, send, real, state } = await oneGun();
    const outcome = send({ kV: 80 });
    await clock.play(50);
    real.changeAtGun({ kV: 75 });
    await clock.play(50);
    expect(outcome.value).toEqual(notApplied("refusedByGun"));
    expect(state().setpoints.kV).toBe(75);
  });

  it("ends when the link drops, and is not replayed on the next", async () => {
    const { clock, send, real, changes, state } = await oneGun({ echo: "lost" });
    const outcome = send({ kV: 80 });
    await clock.play(100);
    real.dropLink();
    await clock.play(10_000);
    expect(outcome.value).toEqual(notApplied("notConnected"));
    expect(changes()).toHaveLength(1);
    expect(state()).toMatchObject({ link: "live", unconfirmed: null, setpoints: { kV: 80 } });
  });

  it("is refused at once without a link", async () => {
    const { clock, send } = await oneGun({ powered: false });
    const outcome = send({ kV: 80 });
    await clock.play(0);
    expect(outcome.value).toEqual(notApplied("notConnected"));
  });

  it("reaches a gun that is connected and silent", async () => {
    const { clock, send, state } = await oneGun({ silent: true });
    await clock.play(60_000);
    const outcome = send({ kV: 80 });
    await clock.play(100);
    expect([state().link, outcome.value.status]).toEqual(["silent", "applied"]);
  });

  it("is not retried by a timer that slept in the background", async () => {
    const { clock, send, changes } = await oneGun({ echo: "second" });
    const outcome = send({ kV: 80 });
    await clock.play(0);
    clock.skip(600_000);
    await clock.play(5000);
    expect(outcome.value).toEqual(notApplied("noEcho"));
    expect(changes()).toHaveLength(1);
  });

  it("is still confirmed when its sequence number starts again", async () => {
    const { fleet, stateOf } = await createGunBench({ echoMs: 0 });
    for (let sent = 1; sent < 0x10000; sent += 1) await fleet.gun("A").send({ kV: 1 });
    expect((await fleet.gun("A").send({ kV: 2 })).status).toBe("applied");
    expect(stateOf("A").setpoints.kV).toBe(2);
  });
});

const mishap = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ send: fc.subarray([...SETPOINT_FIELDS], { minLength: 1 }) }),
  },
  { weight: 3, arbitrary: fc.record({ wait: fc.integer({ min: 0, max: 3000 }) }) },
  fc.record({ echo: fc.constantFrom("always", "second", "never", "lost", "refuse") }),
  fc.record({ echoMs: fc.integer({ min: 0, max: 6000 }) }),
  fc.constant({ drop: true }),
);

it("no order of commands, faults and drops sends an older value or claims too much", async () => {
  const story = fc.array(mishap, { maxLength: 40, size: "max" });
  const property = fc.asyncProperty(story, async (steps) => {
    const { clock, fleet, real, state, changes } = await oneGun();
    const outcomes = [];
    for (const { send, wait, drop, ...switches } of steps) {
      if (drop) real.dropLink();
      real.set(switches);
      if (wait !== undefined) await clock.play(wait);
      if (!send) continue;
      // Values rise with each command, so that an older one can be told by its size.
      const nth = outcomes.length + 1;
      const change = Object.fromEntries(
        send.map((field) => [field, field === "mA" ? nth / 1000 : nth]),
      );
      const checked = fleet
        .gun("A")
        .send(change)
        .then((outcome) => {
          if (outcome.status === "applied") expect(real.setpoints()).toMatchObject(change);
          return outcome;
        });
      outcomes.push(observed(checked));
    }
    await clock.play(30_000);
    for (const outcome of outcomes) expect(outcome).toEqual({ value: expect.any(Object) });
    for (const field of SETPOINT_FIELDS) {
      const values = changes().flatMap((change) => change[field] ?? []);
      expect(values).toEqual([...values].sort((a, b) => a - b));
    }
    expect(state()).toMatchObject({ unconfirmed: null, setpoints: real.setpoints() });
  });
  await fc.assert(property, { numRuns: 200 });
});
