import { format } from "date-fns/format";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { isWithin } from "@/core/span";
import { bucketsOf, GRAINS, PERIOD_UNITS, periodAt } from "@/domain/analysis/periods";

function hoursOf(zone, noon) {
  process.env.TZ = zone;
  return bucketsOf(periodAt("day", Date.parse(noon))).map(
    ({ fromMs, toMs }) => `${format(fromMs, "HH:mmxxx")} ${(toMs - fromMs) / 60_000}`,
  );
}

describe("periods", () => {
  it("gives Berlin 23 hours in spring, and both 02:00 hours in autumn", () => {
    expect(hoursOf("Europe/Berlin", "2026-03-29T12:00+02:00")).toHaveLength(23);
    const autumn = hoursOf("Europe/Berlin", "2026-10-25T12:00+01:00");
    expect(autumn).toHaveLength(25);
    expect(autumn.slice(2, 4)).toEqual(["02:00+02:00 60", "02:00+01:00 60"]);
  });

  it("follows Lord Howe's half-hour changes", () => {
    expect(hoursOf("Australia/Lord_Howe", "2026-10-04T12:00+11:00").slice(1, 4)).toEqual([
      "01:00+10:30 60",
      "02:30+11:00 30",
      "03:00+11:00 60",
    ]);
    expect(hoursOf("Australia/Lord_Howe", "2026-04-05T12:00+10:30").slice(1, 4)).toEqual([
      "01:00+11:00 60",
      "01:30+10:30 30",
      "02:00+10:30 60",
    ]);
  });

  it("keeps Kathmandu's hours on its own clock", () => {
    const hours = hoursOf("Asia/Kathmandu", "2026-10-04T12:00+05:45");
    expect([hours.length, hours[0], hours[23]]).toEqual([24, "00:00+05:45 60", "23:00+05:45 60"]);
  });

  it("starts a day at 01:00 where midnight is skipped, and the next at midnight again", () => {
    const hours = hoursOf("America/Santiago", "2026-09-06T12:00-03:00");
    expect([hours.length, hours[0]]).toEqual([23, "01:00-03:00 60"]);
    const days = bucketsOf(periodAt("month", Date.parse("2026-09-15T12:00Z")));
    expect(days.slice(5, 7).map((day) => format(day.fromMs, "d HH:mm"))).toEqual([
      "6 01:00",
      "7 00:00",
    ]);
  });

  it("keeps both midnight hours in the day that repeats them", () => {
    expect(hoursOf("America/Havana", "2026-11-01T12:00-05:00").slice(0, 2)).toEqual([
      "00:00-04:00 60",
      "00:00-05:00 60",
    ]);
  });

  it("steps from the 31st into a short month", () => {
    process.env.TZ = "UTC";
    expect(periodAt("month", Date.UTC(2027, 2, 31), -1).fromMs).toBe(Date.UTC(2027, 1, 1));
  });

  it.each(["America/Santiago", "America/Havana", "Australia/Lord_Howe", "Pacific/Chatham"])(
    "puts each instant in one bucket, on quarter-hours, in %s",
    (zone) => {
      process.env.TZ = zone;
      const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) });
      fc.assert(
        fc.property(instants, fc.constantFrom(...GRAINS), (instant, grain) => {
          const period = periodAt(PERIOD_UNITS[grain], instant);
          const buckets = bucketsOf(period);
          expect(buckets.filter((bucket) => isWithin(bucket, instant))).toHaveLength(1);
          expect(buckets.at(-1).toMs).toBe(periodAt(PERIOD_UNITS[grain], instant, 1).fromMs);
          expect(buckets.filter((bucket) => bucket.fromMs % 900_000 !== 0)).toEqual([]);
        }),
      );
    },
  );
});
