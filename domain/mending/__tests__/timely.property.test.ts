import fc from "fast-check";
import { expect, it } from "vitest";
import { sumOf } from "@/core/numbers";
import { NO_FILTER } from "@/domain/history/history-filter";
import { quantitiesOf } from "@/domain/samples/tally";
import { createSteadyShop, STEADY } from "@/test-support/steady-shop";

const GUNS = ["A", "B"];
const ALL_TIME = { fromMs: 0, toMs: Number.MAX_SAFE_INTEGER };
const END_MS = 420_000;

/** A few seconds of one flow, then a gap: mostly none, sometimes one that interrupts. */
const spell = fc.record({
  seconds: fc.integer({ min: 1, max: 60 }),
  powderGs: fc.constantFrom(0, 0, 0.37, 2, 9.99),
  kV: fc.constantFrom(60, 60, 60, 80),
  gapMs: fc.constantFrom(1000, 1000, 1500, 5000, 7500, 29_000, 45_000),
});
const halfSecond = (min, max) => fc.integer({ min: min * 2, max: max * 2 }).map((n) => n * 500);
const story = fc.record({
  guns: fc.tuple(...GUNS.map(() => fc.array(spell, { minLength: 4, maxLength: 12, size: "max" }))),
  restarts: fc.uniqueArray(halfSecond(1, 400), { maxLength: 2 }),
  start: halfSecond(0, 60),
  nextRacks: fc.uniqueArray(halfSecond(100, 280), { maxLength: 3 }),
  stop: halfSecond(300, 350),
  lateMs: halfSecond(1, 30),
  slip: halfSecond(95, 260),
  opening: fc.constantFrom("backDated", "never", "extended"),
  mistake: fc.constantFrom("none", "joined", "continued"),
  forgotStop: fc.boolean(),
  // They fall before, within and across runs, and do not overlap.
  bagTests: fc.tuple(
    ...[
      [0, 70],
      [120, 220],
      [270, 350],
    ].map(([min, max]) =>
      fc.option(
        fc.record({
          serial: fc.constantFrom(...GUNS),
          from: halfSecond(min, max),
          lastsMs: halfSecond(3, 40),
          factor: fc.constantFrom(0.9, 0.9173, 1.37, 2),
        }),
      ),
    ),
  ),
});

function readingsOf(spells) {
  let at = 0;
  return spells
    .flatMap(({ seconds, gapMs, ...measures }) =>
      Array.from({ length: seconds }, (_, n) => {
        const reading = { at, ...measures };
        at += n === seconds - 1 ? gapMs : 1000;
        return reading;
      }),
    )
    .filter((reading) => reading.at < END_MS);
}

const reportedKg = (readings) =>
  sumOf(
    readings
      .slice(1)
      .map(({ at }, n) => readings[n].powderGs * Math.min(5000, at - readings[n].at)),
    (milligrams) => milligrams / 1e6,
  );

/** Plays the guns and the restarts with these taps. Start comes before the readings of its instant. */
async function play({ guns, restarts, bagTests }, taps) {
  // Half a minute before a quarter-hour, so that the roll-ups are tried too.
  const startsAt = Date.UTC(2027, 0, 11, 8, 12, 30);
  const shop = await createSteadyShop(GUNS, { autoReport: false, startsAt });
  await shop.workspace.groups.save({ name: "Booth", serials: GUNS });
  const report = (serial, { kV, powderGs }) => {
    const gun = shop.booth.gun(serial);
    if (gun.setpoints().kV !== kV) gun.changeAtGun({ kV });
    gun.report({ ...STEADY, powderGs });
  };
  const restart = () => shop.workspace.recorder.flush().then(shop.restart);
  const bagged = [];
  async function test({ serial, from, lastsMs, factor }, { bagTests: tester }) {
    const readings = readingsOf(guns[GUNS.indexOf(serial)]);
    const bagKg =
      factor * reportedKg(readings.filter(({ at }) => at >= from && at <= from + lastsMs));
    const span = { serial, fromAt: startsAt + from, toAt: startsAt + from + lastsMs };
    await tester.keep(span, bagKg).then(
      () => bagged.push(bagKg / factor),
      (error) => expect(error.reason).toMatch(/^bag/),
    );
  }
  const happenings = [
    ...taps.filter((tap) => tap.early),
    ...GUNS.flatMap((serial, index) =>
      readingsOf(guns[index]).map((one) => ({ at: one.at, take: () => report(serial, one) })),
    ),
    ...taps.filter((tap) => !tap.early),
    ...bagTests
      .filter(Boolean)
      .map((one) => ({ at: one.from + one.lastsMs + 100, take: (space) => test(one, space) })),
    ...restarts.map((at) => ({ at: at + 250, take: restart })),
    { at: END_MS, take() {} },
  ];
  for (const { at, take } of happenings.sort((a, b) => a.at - b.at)) {
    await shop.clock.play(at - shop.clock.elapsed());
    await take(shop.workspace, startsAt);
  }
  await shop.workspace.recorder.flush();
  return Object.assign(shop, { startsAt, bagged });
}

const openId = ({ recorder }) => recorder.openRuns.get()[0].record.id;
const start = (at, from) => ({
  at,
  early: true,
  take: ({ recorder }, zero) =>
    recorder.start({ serials: GUNS, fromAt: from === undefined ? from : zero + from }),
});
const stop = (at) => ({ at, take: (space) => space.recorder.stop(openId(space)) });
const nextRack = (at) => ({ at, take: (space) => space.recorder.nextRack(openId(space)) });
const runsOf = async ({ workspace }) =>
  (await workspace.history.page(NO_FILTER, null)).runs.sort((a, b) => a.streamAt - b.streamAt);

async function historyOf(shop) {
  shop.expectSumsAgree();
  const runs = (await runsOf(shop)).map(({ id, mended, sessions, ...run }) => ({
    ...run,
    sessions: sessions.map(({ id: _, ...session }) => session),
  }));
  const unassigned = [];
  for (const serial of GUNS)
    unassigned.push(await shop.workspace.unassigned.days(ALL_TIME, [serial]));
  const charted = shop.sql.connection
    .prepare("SELECT quarter, sum(powder), sum(energy) FROM quarterUsage GROUP BY quarter")
    .all();
  return { runs, unassigned, charted };
}

/** Sessions, bag tests and unassigned powder together, against the readings as they were scripted. */
async function expectAllCounted(shop, { guns }) {
  const held = sumOf(await shop.workspace.unassigned.days(ALL_TIME), (day) => day.powderKg);
  const sessions = (await runsOf(shop)).flatMap((run) => run.sessions);
  const booked = sumOf(sessions, (one) => quantitiesOf(one.tally).powderKg / one.flowFactor);
  const tested = sumOf(shop.workspace.bagTests.get(), (test) => test.reportedKg);
  expect(tested).toBeCloseTo(sumOf(shop.bagged, Number), 9);
  // A corrected interval is rounded to 10 µg.
  expect(booked + tested + held).toBeCloseTo(sumOf(guns.map(readingsOf), reportedKg), 6);
}

it("mends late, missed and mistaken taps into the history that timely ones give", async () => {
  let lowFlowMs = 0;
  await fc.assert(
    fc.asyncProperty(story, async (given) => {
      const { opening, mistake, slip, lateMs } = given;
      const timely = await play(given, [
        start(given.start),
        ...given.nextRacks.map(nextRack),
        stop(given.stop),
      ]);
      await expectAllCounted(timely, given);

      const reopen = { at: slip + lateMs, take: ({ recorder }) => recorder.reopen(1) };
      const slips = {
        none: [],
        joined: [stop(slip), start(slip + lateMs)],
        continued: [stop(slip), reopen],
      };
      const taps = [
        start(given.start + lateMs, opening === "backDated" ? given.start : undefined),
        ...slips[mistake],
        stop(given.stop + (given.forgotStop ? lateMs : 0)),
      ];
      const late = await play(given, opening === "never" ? [] : taps);
      const { mender } = late.workspace;
      const [fromAt, toAt] = [late.startsAt + given.start, late.startsAt + given.stop];
      const recorded = (await runsOf(timely)).some((run) =>
        run.sessions.some((one) => one.samples > 1),
      );
      fc.pre(recorded);

      const first = await historyOf(late);
      const undos = [];
      async function mend(preview) {
        undos.unshift(await (await preview).apply());
        await expectAllCounted(late, given);
        return (await runsOf(late))[0].id;
      }
      let [id, otherId] = (await runsOf(late)).map((run) => run.id);
      if (opening === "never") id = await mend(mender.claim({ serials: GUNS, fromAt, toAt }));
      else {
        if (otherId) await mend(mender.join(id, otherId));
        if (opening === "extended")
          await mend(mender.extend(id, { serials: GUNS, fromAt, toAt, startedAt: fromAt }));
        if (given.forgotStop) await mend(mender.endAt(id, toAt));
      }
      const cuts = given.nextRacks.map((at) => ({ at: late.startsAt + at }));
      if (cuts.length > 0) await mend(mender.split(id, cuts));
      const mended = await historyOf(late);
      expect(mended).toEqual(await historyOf(timely));
      for (const { sessions } of mended.runs) lowFlowMs += sumOf(sessions, (one) => one.lowFlowMs);

      for (const undo of undos) await undo.apply();
      expect(await historyOf(late)).toEqual(first);
    }),
    { numRuns: 30, seed: 14 },
  );
  expect(lowFlowMs).toBeGreaterThan(0);
}, 120_000);
