import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readNumber } from "@/domain/input/number-rule";

const english = { decimalMark: "." };
const german = { decimalMark: "," };
const ANY_WEIGHT = { kind: "mass", min: -1e9, max: 1e9 };
const parseNumber = (text, spelling) =>
  readNumber(text, ANY_WEIGHT, { ...spelling, unitSystem: "metric" });

describe("a typed number", () => {
  it.each([
    ["0,08", 0.08],
    ["0.08", 0.08],
    [" 8,50 ", 8.5],
    ["7,5", 7.5],
    ["0,080", 0.08],
    ["0.125", 0.125],
    ["0,125", 0.125],
    ["1250,500", 1250.5],
    [".5", 0.5],
    [",500", 0.5],
    ["5.", 5],
    ["0,", 0],
    ["+5", 5],
    ["007", 7],
    ["−5", -5],
    ["-0", 0],
    ["\u00a08.5\u202f", 8.5],
    ["\u200e8.5\t\n", 8.5],
    ["１２．５", 12.5],
    ["١٢٫٥", 12.5],
    ["١٬٢٥٠٫٥", 1250.5],
    ["۱۲", 12],
    ["१२.५", 12.5],
    ["1 250,5", 1250.5],
    ["1\u202f250,500", 1250.5],
    ["1’250.50", 1250.5],
    ["1,250.50", 1250.5],
    ["1.250,50", 1250.5],
    ["1,25,000.50", 125000.5],
    ["3.15 kg", 3.15],
    ["3,15KGS", 3.15],
    ["1.2505E+03", 1250.5],
    ["1,5e-2", 0.015],
    ["", null],
    [" \u200b ", null],
  ])("%j reads as %s in any locale", (text, value) => {
    expect(parseNumber(text, english)).toEqual({ ok: true, value });
    expect(parseNumber(text, german)).toEqual({ ok: true, value });
  });

  it.each(
    [
      ["abc", "notANumber"],
      [".", "notANumber"],
      ["--5", "notANumber"],
      ["5-", "notANumber"],
      ["(5)", "notANumber"],
      ["1/2", "notANumber"],
      ["1O0", "notANumber"],
      ["0x10", "notANumber"],
      ["Infinity", "notANumber"],
      ["5²", "wrongUnit"],
      ["1½", "wrongUnit"],
      ["3 kV", "wrongUnit"],
      ["2 lb 4 oz", "notANumber"],
      ["3 kg 200", "notANumber"],
      ["5s", "wrongUnit"],
      ["€3", "wrongUnit"],
      ["NaN", "notANumber"],
      ["#DIV/0!", "wrongUnit"],
      ["ca. 12", "wrongUnit"],
      ["1e999", "outOfRange"],
      ["1 2", "badGrouping"],
      ["1.2.3", "badGrouping"],
      ["1,2,3", "badGrouping"],
      ["0..5", "badGrouping"],
      ["12,34.5", "badGrouping"],
      ["9".repeat(100_000), "tooLong"],
    ].map(([text, cause]) => [text.slice(0, 12), cause, text]),
  )("%j is refused as %s", (_, cause, text) => {
    expect(parseNumber(text, english)).toMatchObject({ ok: false, refusal: { cause } });
    expect(parseNumber(text, german)).toMatchObject({ ok: false, refusal: { cause } });
  });

  it("is refused where the other mark could group thousands, with both readings", () => {
    expect(parseNumber("1,250", english).refusal).toEqual({
      cause: "ambiguous",
      typed: "1,250",
      whole: "1250",
      fraction: "1.250",
    });
    expect(parseNumber("1.250", german).refusal).toMatchObject({ fraction: "1,250" });
  });

  it("always takes the locale's own mark as the decimal one", () => {
    expect(parseNumber("1.250", english).value).toBe(1.25);
    expect(parseNumber("1,250", german).value).toBe(1.25);
  });

  it("is read back right, or refused, however a locale prints it", () => {
    const locales = fc.constantFrom("en", "de", "fr", "de-CH", "en-IN", "ar-EG", "fa", "bn");
    const thousandths = fc.integer({ min: 0, max: 2_000_000_000 });
    fc.assert(
      fc.property(locales, thousandths, (locale, whole) => {
        const print = (value) => value.toLocaleString(locale);
        const decimalMark = print(1.5).includes(",") ? "," : ".";
        const read = parseNumber(print(whole / 1000), { decimalMark });
        if (read.ok) expect(read.value).toBe(whole / 1000);
        else expect([read.refusal.cause, whole % 1000]).toEqual(["ambiguous", 0]);
      }),
    );
  });
});
