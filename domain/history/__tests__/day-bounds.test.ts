import { expect, it } from "vitest";
import { lastDayOf, withFirstDay, withLastDay } from "@/domain/history/day-bounds";
import { ALL_DATES } from "@/domain/history/history-filter";

process.env.TZ = "Europe/Berlin";

const october = (day) => new Date(2026, 9, day).getTime();

it("takes in the whole of its last day, even one of 25 hours", () => {
  const range = withLastDay(withFirstDay(ALL_DATES, october(25)), october(25));
  expect(range.toMs - range.fromMs).toBe(25 * 3_600_000);
  expect(lastDayOf(range)).toBe(october(25));
});

it("moves its other end rather than run backwards", () => {
  const range = { fromMs: october(10), toMs: october(13) };
  expect(withFirstDay(range, october(20))).toEqual({ fromMs: october(20), toMs: october(21) });
  expect(withLastDay(range, october(5))).toEqual({ fromMs: october(5), toMs: october(6) });
});
