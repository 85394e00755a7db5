import fc from "fast-check";
import { expect, it } from "vitest";
import { stepFrom } from "@/components/guns/setpoint-steps";
import { measureView, secondBySecond } from "@/components/live/measures-view";
import { setpointView } from "@/components/live/setpoint-view";
import { createWording } from "@/components/wording";

const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const reading = { boot: 1, tickMs: 0, kV: 68.2, mA: 0.061, powderGs: 2, airM3h: 4, powerW: 30 };
const setpoints = { kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };
const NEVER_HEARD = { link: "offline", setpoints: null, unconfirmed: null, reading: null };
const LIVE = { link: "live", setpoints, unconfirmed: null, reading };

it("leaves a gap for exactly the seconds without a reading, whatever the jitter", () => {
  const arrival = fc.option(fc.integer({ min: -200, max: 200 }));
  fc.assert(
    fc.property(fc.array(arrival, { minLength: 60, maxLength: 60 }), (jitters) => {
      const trail = jitters.flatMap((jitter, second) =>
        jitter === null
          ? []
          : [{ at: second * 1000 + jitter, reading: { ...reading, kV: second } }],
      );
      expect(secondBySecond(trail, 59_000).map((one) => one?.kV ?? null)).toEqual(
        jitters.map((jitter, second) => (jitter === null ? null : second)),
      );
    }),
  );
});

it("steps to whole steps without binary noise", () => {
  expect([stepFrom("kV", 70.5, 1, wording), stepFrom("kV", 70.5, -1, wording)]).toEqual([71, 70]);
  for (let microamps = 0; microamps < 200; microamps += 1) {
    expect(stepFrom("mA", microamps / 1000, 1, wording)).toBe((microamps + 1) / 1000);
    expect(stepFrom("mA", (microamps + 1) / 1000, -1, wording)).toBe(microamps / 1000);
  }
});

it("steps air by a tenth of the unit shown, without ever sticking", () => {
  const imperial = createWording({ locale: "en-US", unitSystem: "imperial" });
  let air = 0;
  for (let tenths = 1; tenths < 290; tenths += 1) {
    air = stepFrom("airFlowM3h", air, 1, imperial);
    expect(imperial.format.figure("airFlowSetpoint", air).value).toBe(String(tenths / 10));
  }
});

it("shows the setpoint and the reading, and marks what the gun has not confirmed", () => {
  expect(setpointView("mA", LIVE, undefined, wording)).toMatchObject({
    figure: { value: "0.080", unit: "mA" },
    reading: "now 0.061 mA",
    unconfirmed: false,
  });
  const inFlight = { ...LIVE, unconfirmed: { kV: 75 } };
  expect(setpointView("kV", inFlight, undefined, wording)).toMatchObject({
    value: 75,
    unconfirmed: true,
  });
  expect(setpointView("kV", inFlight, 0, wording).value).toBe(0);
});

it("lets a silent gun be set, and greys its reading", () => {
  expect(setpointView("kV", { ...LIVE, link: "silent" }, undefined, wording)).toMatchObject({
    reading: "last 68 kV",
    stale: true,
    disabled: false,
  });
});

it("never shows 0 for a gun that has not reported", () => {
  expect(setpointView("kV", NEVER_HEARD, undefined, wording)).toMatchObject({
    figure: { value: "—" },
    disabled: true,
  });
  expect(measureView("powderGs", NEVER_HEARD, secondBySecond([], 0), wording)).toMatchObject({
    figure: { value: "—" },
    trace: { label: "Powder: no data in the last 60 s" },
  });
});

it("shows flows in imperial units", () => {
  const imperial = createWording({ locale: "en-US", unitSystem: "imperial" });
  expect(measureView("airM3h", LIVE, [reading], imperial)).toMatchObject({
    figure: { value: "2.4", unit: "ft³/min" },
    setTo: "set 2.35 ft³/min",
  });
});
