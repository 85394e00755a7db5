import { describe, expect, it } from "vitest";
import { PRICE_RULES, setpointRule, WEIGH_IN_RULES } from "@/domain/input/field-rules";
import { readNumber } from "@/domain/input/number-rule";
import { checkText, LABEL_RULE, NOTE_RULE, nameRule } from "@/domain/input/text-rule";

const read = (text, rule, unitSystem = "metric", entry = {}) => {
  const verdict = readNumber(text, rule, {
    decimalMark: ".",
    unitSystem,
    currentUnit: "mA",
    money: ["€", "EUR"],
    ...entry,
  });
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

describe("a typed unit", () => {
  const { depositedKg, areaM2, filmUm, densityGcm3, parts } = WEIGH_IN_RULES;
  const { powderPerKg, airPerM3 } = PRICE_RULES;
  const [kV, mA, air] = ["kV", "mA", "airFlowM3h"].map((field) => setpointRule(field));

  it.each([
    ["350 g", depositedKg, 0.35],
    ["350G", depositedKg, 0.35],
    ["1 250 grams", depositedKg, 1.25],
    ["2.20462 lbs.", depositedKg, 1],
    ["3,15 kg", depositedKg, 3.15],
    ["80 µA", mA, 0.08],
    ["15\u03bcA", mA, 0.015],
    ["22 uA", mA, 0.022],
    ["0,08 mA", mA, 0.08],
    ["15.5 µA", mA, "tooFine"],
    ["80 mA", mA, "outOfRange"],
    ["80 kV", mA, "wrongUnit"],
    ["70000 V", kV, 70],
    ["2.5 cfm", air, 4.25],
    ["4 m3/h", air, 4],
    ["4 m³ per h", air, 4],
    ["10.7639 sq. ft.", areaM2, 1],
    ["2500 cm²", areaM2, 0.25],
    ["1.5 m^2", areaM2, 1.5],
    ["1.5 m3", areaM2, "wrongUnit"],
    ["3 mils", filmUm, 76.2],
    ["0.07 mm", filmUm, 70],
    ["1500 kg/m³", densityGcm3, 1.5],
    ["120 pcs", parts, 120],
    ["€4.50/lb", powderPerKg, 9.92079],
    ["9 EUR per kg", powderPerKg, 9],
    ["€1/1,000 ft³", airPerM3, 0.0353147],
    ["$9/kg", powderPerKg, "wrongUnit"],
    ["9 kg", powderPerKg, "wrongUnit"],
  ])("%j means the same whatever units are shown", (text, rule, value) => {
    expect(read(text, rule)).toBe(value);
    expect(read(text, rule, "imperial", { currentUnit: "uA" })).toBe(value);
  });

  it("is the one shown, where none is typed", () => {
    const inMicroamps = (text) => read(text, mA, "metric", { currentUnit: "uA" });
    expect(["80", "201", "0.08"].map(inMicroamps)).toEqual([0.08, "outOfRange", "tooFine"]);
  });
});

it.each([
  ["1,000", 1000],
  ["1.000", 1000],
  ["1 000", 1000],
  ["1.000.000", 1_000_000],
  ["1,000.00", 1000],
  ["12.0", 12],
  ["1.5", "notWhole"],
  ["0.500", "notWhole"],
])("counts %j as %s in any locale", (text, count) => {
  for (const decimalMark of [".", ","]) {
    expect(read(text, WEIGH_IN_RULES.parts, "metric", { decimalMark })).toBe(count);
  }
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
    expect(checkText(" ", LABEL_RULE).value).toBe("");
    expect(checkText("one\n\ntwo\n", NOTE_RULE).value).toBe("one\n\ntwo");
  });
});
