import { expect, it } from "vitest";
import { countView, firstRequest, withGunToggled } from "@/components/export/export-view";
import { createWording } from "@/components/wording";
import { NO_FILTER } from "@/domain/history/history-filter";

const wordingIn = (locale) => createWording({ locale, unitSystem: "metric" });

it("starts from History's dates and gun, in the locale's dialect", () => {
  const filter = { ...NO_FILTER, serial: "A", fromMs: 5 };
  expect(firstRequest(filter, wordingIn("de-DE"))).toMatchObject({
    dialect: "semicolon",
    serials: ["A"],
    fromMs: 5,
  });
  expect(firstRequest(NO_FILTER, wordingIn("en-US"))).toMatchObject({
    dialect: "comma",
    serials: null,
  });
});

it("goes back to all guns when the last one is unticked", () => {
  expect(withGunToggled(withGunToggled(null, "A"), "B")).toEqual(["A", "B"]);
  expect(withGunToggled(["A"], "A")).toBeNull();
});

it("says what is incomplete, and when a spreadsheet would cut the file short", () => {
  const wording = wordingIn("en-GB");
  const request = { ...firstRequest(NO_FILTER, wording), content: "samples" };
  const count = {
    rows: { summaries: 9, samples: 1_048_576 },
    openSessions: 2,
    unrecordedSessions: 1,
  };
  expect(countView(request, count, wording)).toMatchObject({
    headline: "1,048,576 rows of samples",
    notes: [/^2 sessions are still open/, /^1 gun was not/, /first 1,048,575 rows/].map((text) =>
      expect.stringMatching(text),
    ),
  });
  expect(countView({ ...request, format: "json" }, count, wording).notes).toHaveLength(2);
});

it("gives a lower bound where only the latest runs were counted, and still warns of many samples", () => {
  const wording = wordingIn("en-GB");
  const request = { ...firstRequest(NO_FILTER, wording), content: "samples" };
  const count = {
    rows: { samples: 600_000 },
    openSessions: 0,
    unrecordedSessions: 1,
    atLeast: true,
  };
  expect(countView(request, count, wording)).toMatchObject({
    headline: "At least 600,000 rows of samples",
    notes: [expect.stringMatching(/first 1,048,575 rows/)],
  });
});
