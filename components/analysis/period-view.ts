import type { Wording } from "@/components/wording";
import type { Grain, Period } from "@/domain/analysis/periods";

/** `short` has to fit beside the title on a phone. */
export function periodText({ grain, fromMs }: Period, short: boolean, wording: Wording): string {
  const { instant } = wording.format;
  if (grain === "hour") return instant(short ? "date" : "weekdayDate", fromMs);
  const year = instant("year", fromMs);
  if (grain === "month") return year;
  return short
    ? wording.t("analysis.shortMonth", { month: instant("month", fromMs), year })
    : instant("monthYear", fromMs);
}

/** A bucket in a sentence: "14:00", "11 Jan" or "Jan". */
export const bucketName = (grain: Grain, fromMs: number, { format }: Wording): string =>
  format.instant(grain === "hour" ? "time" : grain, fromMs);

/** A bucket on an axis, where a day is its number alone. */
export const bucketLabel = (grain: Grain, fromMs: number, wording: Wording): string =>
  grain === "day" ? String(new Date(fromMs).getDate()) : bucketName(grain, fromMs, wording);

/** A bucket by itself: "11 Jan, 14:00", "Mon 11 Jan 2027" or "January 2027". */
export const bucketTitle = (grain: Grain, fromMs: number, { format }: Wording): string =>
  format.instant(
    ({ hour: "dayTime", day: "weekdayDate", month: "monthYear" } as const)[grain],
    fromMs,
  );
