import fc from "fast-check";
import { expect, it } from "vitest";
import { encodeGunFrame } from "@/infrastructure/profile/codec";
import { createSteadyShop } from "@/test-support/steady-shop";

const reading = fc.record({
  afterMs: fc.oneof(
    { weight: 12, arbitrary: fc.constant(1000) },
    { weight: 4, arbitrary: fc.integer({ min: 1, max: 7000 }) },
    { weight: 1, arbitrary: fc.integer({ min: 7000, max: 25_000 }) },
  ),
  powderGs: fc.nat(1000).map((n) => n / 100),
  airM3h: fc.nat(650).map((n) => n / 100),
  powerW: fc.nat(400).map((n) => n / 10),
});

const frameOf = ({ powderGs, airM3h, powerW }, tickMs) =>
  encodeGunFrame({
    kind: "reading",
    reading: { boot: 7, tickMs, kV: 70, mA: 0.06, powderGs, airM3h, powerW },
  });

// Half a minute before a quarter-hour, so that most stories cross one.
const openShop = () =>
  createSteadyShop(["A"], { autoReport: false, startsAt: Date.UTC(2027, 0, 11, 8, 14, 30) });

const liveTally = (shop) =>
  shop.workspace.recorder.openRuns.get()[0].live.get().record.sessions[0].tally;

it("keeps the live total, the stored total, the roll-ups and the samples in agreement", async () => {
  const mishap = fc.constantFrom(
    ...Array(8).fill("none"),
    "doubled",
    "late",
    "lost",
    "clock",
    "restart",
  );
  const story = fc.array(fc.tuple(reading, mishap), { minLength: 5, maxLength: 60, size: "max" });
  await fc.assert(
    fc.asyncProperty(story, async (events) => {
      const shop = await openShop();
      const gun = shop.booth.gun("A");
      const runId = shop.record();
      const sent = [];
      let before = 0;
      for (const [measures, what] of events) {
        if (what === "clock") shop.clock.shiftWall(measures.afterMs % 2 ? 3_600_000 : -3_600_000);
        if (what === "lost") await shop.seconds(45);
        if (what === "restart") await shop.seconds(5).then(shop.restart);
        await shop.clock.play(measures.afterMs);
        if (shop.states()[0] === "interrupted") shop.workspace.recorder.resume(runId);
        sent.push(frameOf(measures, shop.clock.elapsed()));
        gun.inject(sent.at(-1));
        if (what === "doubled") gun.inject(sent.at(-1));
        if (what === "late") gun.inject(sent.at(-2) ?? sent[0]);
        expect(liveTally(shop).powder).toBeGreaterThanOrEqual(before);
        before = liveTally(shop).powder;
      }
      await shop.seconds(5);
      const stored = await shop.workspace.runs.get(runId);
      expect(stored.sessions[0].tally).toEqual(liveTally(shop));
      shop.expectSumsAgree();
    }),
    { numRuns: 60 },
  );
});

it("gives the same totals however late or often the frames arrive", async () => {
  const delivery = fc.record({ heldBack: fc.boolean(), copies: fc.integer({ min: 1, max: 3 }) });
  const story = fc.array(fc.tuple(reading, delivery), { minLength: 5, maxLength: 40, size: "max" });

  async function record(events, troubled) {
    const shop = await openShop();
    const runId = shop.record();
    const held = [];
    let heardAt = 0;
    const deliver = () => {
      for (const frame of held.splice(0)) shop.booth.gun("A").inject(frame);
      if (troubled) shop.clock.shiftWall(-60_000);
      heardAt = shop.clock.elapsed();
    };
    for (const [measures, { heldBack, copies }] of events) {
      // Any later, and the gun would rightly count as lost.
      if (shop.clock.elapsed() + measures.afterMs - heardAt > 29_000) deliver();
      await shop.clock.play(measures.afterMs);
      held.push(...Array(troubled ? copies : 1).fill(frameOf(measures, shop.clock.elapsed())));
      if (!(troubled && heldBack)) deliver();
    }
    deliver();
    await shop.workspace.recorder.stop(runId);
    const { tally, samples } = (await shop.workspace.runs.get(runId)).sessions[0];
    return { tally, samples };
  }

  await fc.assert(
    fc.asyncProperty(story, async (events) => {
      expect(await record(events, true)).toEqual(await record(events, false));
    }),
    { numRuns: 40 },
  );
});
