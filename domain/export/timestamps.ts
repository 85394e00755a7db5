const MINUTE_MS = 60_000;
const UP_TO_MINUTES = "2027-01-11T08:00:".length;

export type Timestamps = {
  /** "2027-01-11 09:00:07", which a spreadsheet reads as a time. */
  local(at: number): string;
  /** "2027-01-11T08:00:07.250Z" */
  utc(at: number): string;
};

/** The calendar is asked once a minute, not once a sample: zones change only on whole minutes. */
export function createTimestamps(): Timestamps {
  let minuteAt = Number.NaN;
  let localMinute = "";
  let utcMinute = "";

  /** Five digits, "SSmmm". */
  function intoMinute(at: number): string {
    if (!(at >= minuteAt && at < minuteAt + MINUTE_MS)) {
      minuteAt = Math.floor(at / MINUTE_MS) * MINUTE_MS;
      const minute = new Date(minuteAt);
      const shifted = new Date(minuteAt - minute.getTimezoneOffset() * MINUTE_MS);
      utcMinute = minute.toISOString().slice(0, UP_TO_MINUTES);
      localMinute = shifted.toISOString().slice(0, UP_TO_MINUTES).replace("T", " ");
    }
    return String(Math.floor(at - minuteAt)).padStart(5, "0");
  }

  return {
    local(at) {
      const digits = intoMinute(at);
      return localMinute + digits.slice(0, 2);
    },
    utc(at) {
      const digits = intoMinute(at);
      return `${utcMinute}${digits.slice(0, 2)}.${digits.slice(2)}Z`;
    },
  };
}
