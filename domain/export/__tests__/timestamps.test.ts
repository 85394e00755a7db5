import { lightFormat } from "date-fns/lightFormat";
import fc from "fast-check";
import { expect, it } from "vitest";
import { createTimestamps } from "@/domain/export/timestamps";

it.each(["Europe/Berlin", "Asia/Kathmandu", "America/St_Johns", "Australia/Lord_Howe"])(
  "agrees with the calendar in %s, in any order of instants",
  (zone) => {
    process.env.TZ = zone;
    const times = createTimestamps();
    const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
    fc.assert(
      fc.property(instants, fc.integer({ min: -90_000, max: 90_000 }), (first, step) => {
        for (const at of [first, first + step]) {
          expect(times.local(at)).toBe(lightFormat(at, "yyyy-MM-dd HH:mm:ss"));
          expect(times.utc(at)).toBe(new Date(at).toISOString());
        }
      }),
    );
  },
);
