import type { Unbroken } from "@/components/wording/unbroken";
import type { Translate } from "@/i18n/translator";

const TIME_OF_DAY = { hour: "2-digit", minute: "2-digit" } as const;
const DAY_AND_MONTH = { day: "numeric", month: "short" } as const;

/** The examples are en-GB. */
const STYLES = {
  /** 11:02 */
  time: TIME_OF_DAY,
  /** 11:02:07 */
  timeWithSeconds: { ...TIME_OF_DAY, second: "2-digit" },
  /** 11 Jan */
  day: DAY_AND_MONTH,
  /** 11 Jan 2027 */
  date: { ...DAY_AND_MONTH, year: "numeric" },
  /** Mon, 11 Jan 2027 */
  weekdayDate: { ...DAY_AND_MONTH, weekday: "short", year: "numeric" },
  /** 11 Jan 2027, 11:02 */
  dateTime: { ...DAY_AND_MONTH, year: "numeric", ...TIME_OF_DAY },
  /** 11 Jan, 11:02 */
  dayTime: { ...DAY_AND_MONTH, ...TIME_OF_DAY },
  /** Jan */
  month: { month: "short" },
  /** January 2027 */
  monthYear: { month: "long", year: "numeric" },
  /** 2027 */
  year: { year: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type InstantStyle = keyof typeof STYLES;

/** Instants are milliseconds since 1970, and read in the device's time zone. */
export type TimeFormat = {
  instant(style: InstantStyle, at: number): string;
  /** "11:02–11:07", or "11:02" within one minute. */
  timeRange(from: number, to: number): string;
  /** "12 s", "5 min 12 s" or "8 h 5 min". */
  duration(ms: number): string;
  /** A running clock: "5:12" or "8:05:00". */
  stopwatch(ms: number): string;
  /** "seen just now", "seen 12 s ago" or "seen 11 Jan 2027". */
  seen(at: number | null, now: number): string;
};

const JUST_NOW_MS = 3000;
const DAY_MS = 86_400_000;

function split(wholeSeconds: number): { hours: number; minutes: number; seconds: number } {
  const total = Math.max(0, wholeSeconds);
  return {
    hours: Math.floor(total / 3600),
    minutes: Math.floor(total / 60) % 60,
    seconds: total % 60,
  };
}

const twoDigits = (value: number): string => String(value).padStart(2, "0");

function stopwatch(ms: number): string {
  const { hours, minutes, seconds } = split(Math.floor(ms / 1000));
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(seconds)}`;
}

export function createTimeFormat(t: Translate, locale: string, unbroken: Unbroken): TimeFormat {
  const formatters = new Map<string, Intl.DateTimeFormat>();

  // A 12-hour clock is written without a leading zero: "4:43 AM".
  function formatterOf(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const padded = new Intl.DateTimeFormat(locale, options);
    if (!padded.resolvedOptions().hour12) return padded;
    return new Intl.DateTimeFormat(locale, { ...options, hour: "numeric" });
  }

  function instant(style: InstantStyle, at: number): string {
    // A formatter keeps the zone that it was made in, and the device's zone can change.
    const key = `${style} ${new Date(at).getTimezoneOffset()}`;
    const formatter = formatters.get(key) ?? formatterOf(STYLES[style]);
    formatters.set(key, formatter);
    return formatter.format(at);
  }

  function timeRange(from: number, to: number): string {
    const [start, end] = [instant("time", from), instant("time", to)];
    return start === end && to - from < 60_000 ? start : `${start}–${end}`;
  }

  function durationWords(ms: number): string {
    const time = split(Math.round(ms / 1000));
    if (time.hours > 0) {
      return t(time.minutes > 0 ? "format.duration.hoursMinutes" : "format.duration.hours", time);
    }
    if (time.minutes === 0) return t("format.duration.seconds", time);
    return t(time.seconds > 0 ? "format.duration.minutesSeconds" : "format.duration.minutes", time);
  }

  const duration = (ms: number): string => unbroken(durationWords(ms));

  function seen(at: number | null, now: number): string {
    if (at === null) return t("format.seen.never");
    const agoMs = now - at;
    if (agoMs < JUST_NOW_MS) return t("format.seen.now");
    if (agoMs >= DAY_MS) return t("format.seen.on", { date: instant("date", at) });
    const stepMs = agoMs >= 3_600_000 ? 3_600_000 : agoMs >= 60_000 ? 60_000 : 1000;
    return t("format.seen.ago", { time: duration(agoMs - (agoMs % stepMs)) });
  }

  return {
    instant,
    timeRange,
    duration,
    stopwatch,
    seen,
  };
}
