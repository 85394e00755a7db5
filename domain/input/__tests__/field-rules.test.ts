import { describe, expect, it } from "vitest";
import { PRICE_RULES, setpointRule, WEIGH_IN_RULES } from "@/domain/input/field-rules";
import { readNumber } from "@/domain/input/number-rule";
import { checkText, JOB_RULE, NOTE_RULE, nameRule } from "@/domain/input/text-rule";

const read = (text, rule, unitSystem = "metric") => {
  const verdict = readNumber(text, rule, { decimalMark: ".", unitSystem });
  return verdict.ok ? verdict.value : verdict.refusal.cause;
};

describe("a number field", () => {
  it.each([
    ["kV", "100", 100],
    ["kV", "120", "outOfRange"],
    ["kV", "-1", "outOfRange"],
    ["kV", "70.55", "tooFine"],
    ["kV", "", "required"],
    ["mA", "0,015", 0.015],
    ["mA", "0.0155", "tooFine"],
    ["mA", "80", "outOfRange"],
    ["powderFlowPct", "45.5", "notWhole"],
    ["airFlowM3h", "4.255", "tooFine"],
  ])("for %s takes %j as %s", (field, text, result) => {
    expect(read(text, setpointRule(field))).toBe(result);
  });

  it("holds a gun to its own maximum only where that is lower", () => {
    const gun = { maxKV: 80, maxMA: 0.5 };
    expect(read("90", setpointRule("kV", gun))).toBe("outOfRange");
    expect(read("0.3", setpointRule("mA", gun))).toBe("outOfRange");
    expect(read("0.2", setpointRule("mA", gun))).toBe(0.2);
  });

  it("takes imperial entry and stores metric", () => {
    expect(read("4.50", PRICE_RULES.powderPerKg, "imperial")).toBeCloseTo(9.92079, 9);
    expect(read("1", PRICE_RULES.airPerM3, "imperial")).toBeCloseTo(0.0353147, 9);
    expect(read("3", WEIGH_IN_RULES.filmUm, "imperial")).toBeCloseTo(76.2, 9);
    expect(read("2.5", setpointRule("airFlowM3h"), "imperial")).toBe(4.25);
  });
});

describe("a name", () => {
  it("is trimmed and may hold any script, quotes and slashes", () => {
    expect(checkText('  黑色  "A"/B\u00a0', nameRule()).value).toBe('黑色 "A"/B');
  });

  it("has 1 to 40 characters, an emoji counting as one", () => {
    expect(checkText("🎨".repeat(40), nameRule()).ok).toBe(true);
    expect(checkText("a".repeat(41), nameRule()).refusal.cause).toBe("textTooLong");
    expect(checkText(" \u200b", nameRule()).refusal.cause).toBe("nameRequired");
  });

  it("is a duplicate whatever its case, spacing or composition", () => {
    const taken = nameRule(["Café noir"]);
    expect(checkText("CAFE\u0301  NOIR ", taken).refusal.cause).toBe("nameTaken");
    expect(checkText("Cafe noir", taken).ok).toBe(true);
  });

  it("may be blank for a job, and a note keeps its lines", () => {
    expect(checkText(" ", JOB_RULE).value).toBe("");
    expect(checkText("one\n\ntwo\n", NOTE_RULE).value).toBe("one\n\ntwo");
  });
});
