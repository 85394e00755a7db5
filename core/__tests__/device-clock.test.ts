import fc from "fast-check";
import { afterEach, expect, it, vi } from "vitest";
import { createDeviceClock } from "@/core/clock";
import { createEmitter } from "@/core/signal";

const HOUR = 3_600_000;

function phone() {
  let awake = 1000.4;
  let wall = Date.UTC(2027, 0, 11);
  vi.spyOn(performance, "now").mockImplementation(() => awake);
  vi.spyOn(Date, "now").mockImplementation(() => Math.floor(wall));
  const visibility = createEmitter();
  const clock = createDeviceClock({ onChange: visibility.on });
  const start = clock.elapsed();
  return {
    clock,
    passed: () => clock.elapsed() - start,
    show: visibility.emit,
    run(ms) {
      awake += ms;
      wall += ms;
    },
    moveOnlyWallClock(ms) {
      wall += ms;
    },
  };
}

afterEach(() => vi.restoreAllMocks());

it("counts an hour asleep, though nothing read the clock until the app was back", () => {
  const device = phone();
  device.show(false);
  device.run(2000);
  device.moveOnlyWallClock(HOUR);
  device.show(true);
  expect(device.passed()).toBe(HOUR + 2000);
});

it("counts a sleep once, and already for a frame that arrives in the background", () => {
  const device = phone();
  device.show(false);
  device.moveOnlyWallClock(40_000);
  expect(device.passed()).toBe(40_000);
  device.show(true);
  expect(device.passed()).toBe(40_000);
});

it.each([HOUR, -HOUR])("ignores a change of %i ms made while in front, also later", (change) => {
  const device = phone();
  device.moveOnlyWallClock(change);
  device.show(false);
  device.run(500);
  expect(device.passed()).toBe(500);
});

it("does not drift from rounding over an hour of frames in the background", () => {
  const device = phone();
  device.show(false);
  for (let frame = 0; frame < 3600; frame++) {
    device.run(1000.25);
    device.passed();
  }
  expect(device.passed()).toBe(3_600_900);
});

it("fires a deadline that was slept through, once", () => {
  const device = phone();
  const lost = vi.fn();
  device.clock.after(30_000, lost);
  device.show(false);
  device.moveOnlyWallClock(29_000);
  device.clock.runOverdue();
  expect(lost).not.toHaveBeenCalled();
  device.moveOnlyWallClock(2000);
  device.clock.runOverdue();
  device.clock.runOverdue();
  expect(lost).toHaveBeenCalledOnce();
});

it("never runs backwards, whatever is done to the wall clock", () => {
  const step = fc.tuple(fc.boolean(), fc.nat(5000), fc.integer({ min: -HOUR, max: HOUR }));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const device = phone();
      for (const [inFront, ms, change] of steps) {
        const before = device.passed();
        device.show(inFront);
        device.run(ms);
        device.moveOnlyWallClock(change);
        expect(device.passed() - before).toBeGreaterThanOrEqual(ms);
      }
    }),
  );
});
