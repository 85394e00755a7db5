import { describe, expect, it } from "vitest";
import { createWording } from "@/components/wording";
import { withNoBreakSpaces } from "@/components/wording/unbroken";

const metric = createWording({ locale: "en-GB", unitSystem: "metric" }).format;
const imperial = createWording({ locale: "en-US", unitSystem: "imperial" }).format;
const german = createWording({ locale: "de-DE", unitSystem: "metric" }).format;

describe("a quantity", () => {
  it.each([
    ["mass", 0.5, "0.50 kg", "1.10 lb"],
    ["mass", 0, "0.00 kg", "0.00 lb"],
    ["mass", 0.004, "0.004 kg", "0.009 lb"],
    ["mass", 0.0001, "<0.001 kg", "<0.001 lb"],
    ["mass", 1234.5, "1,234.50 kg", "2,721.60 lb"],
    ["mass", null, "—", "—"],
    ["airVolume", 3.47, "3.47 m³", "122.5 ft³"],
    ["energy", 0.03, "0.030 kWh", "0.030 kWh"],
    ["powderFlow", 2.53, "152 g/min", "20.1 lb/h"],
    ["airFlow", 4.1, "4.1 m³/h", "2.4 ft³/min"],
    ["voltage", 70, "70 kV", "70 kV"],
    ["current", 0.08, "0.080 mA", "0.080 mA"],
    ["percent", 63.508, "63.5%", "63.5%"],
    ["area", 1.1, "1.1 m²", "11.84 ft²"],
    ["film", 79.55, "80 µm", "3.1 mil"],
    ["count", 1200, "1,200", "1,200"],
  ])("of %s, %s, reads %s or %s", (kind, stored, inMetric, inImperial) => {
    expect(metric.amount(kind, stored)).toBe(inMetric);
    expect(imperial.amount(kind, stored)).toBe(inImperial);
  });

  it("follows the locale's marks", () => {
    expect(german.figure("mass", 1234.5)).toEqual({ value: "1.234,50", unit: "kg" });
    expect([german.decimalMark, metric.decimalMark]).toEqual([",", "."]);
  });
});

describe("money", () => {
  it.each([
    [0.35 * 8.5, "€2.98"],
    [1.005, "€1.01"],
    [5, "€5.00"],
    [0, "€0.00"],
    [0.009, "<€0.01"],
    [0.03 - 0.02, "€0.01"],
    [-2.5, "−€2.50"],
    [1234567.895, "€1,234,567.90"],
    [null, "No price set"],
  ])("%s reads %s", (amount, text) => {
    expect(metric.money(amount, "EUR")).toBe(text);
  });

  it("keeps currencies apart", () => {
    expect(metric.moneyByCurrency({ USD: 52, EUR: 194 })).toBe("€194.00 + $52.00");
    expect(metric.moneyByCurrency({})).toBe("No price set");
  });

  it("prices the displayed unit", () => {
    expect(metric.price("airPrice", 0.025, "EUR")).toBe("€0.025");
    expect(imperial.pricePerUnit("powderPrice", 9.92079, "USD")).toBe("$4.50/lb");
    expect(imperial.price("airPrice", 0.0353147, "USD")).toBe("$1.00/1,000 ft³");
    const { format } = createWording({ locale: "de-DE", unitSystem: "imperial" });
    expect(format.price("airPrice", 0.0353147, "USD")).toBe("$1,00/1.000 ft³");
  });

  it("is bounded only where there is a figure", () => {
    expect(metric.atLeast("€5.00")).toBe("at least €5.00");
    expect(metric.atLeast("€5.00", false)).toBe("€5.00");
    expect(metric.atLeast(metric.money(null, "EUR"))).toBe("No price set");
    expect(metric.atLeast(metric.money(0.004, "EUR"))).toBe("<€0.01");
    expect(metric.boundOf("atLeast", metric.amount("mass", 0.0001), true)).toBeUndefined();
    expect(metric.atLeast(metric.moneyByCurrency({ EUR: 0.004, USD: 52 }))).toBe(
      "at least <€0.01 + $52.00",
    );
    expect(metric.atMost(metric.amount("percent", null))).toBe("—");
  });
});

describe("time", () => {
  const at = new Date(2027, 0, 11, 13, 20).getTime();

  it.each([
    [12_000, "12 s", "0:12"],
    [59_900, "1 min", "0:59"],
    [312_000, "5 min 12 s", "5:12"],
    [29_100_000, "8 h 5 min", "8:05:00"],
  ])("of %s ms reads %s, and %s on a running clock", (ms, duration, stopwatch) => {
    expect([metric.duration(ms), metric.stopwatch(ms)]).toEqual([duration, stopwatch]);
  });

  it("pads the hour only on a 24-hour clock", () => {
    const early = new Date(2027, 0, 6, 4, 43).getTime();
    const timeIn = (locale) =>
      createWording({ locale, unitSystem: "metric" }).format.instant("time", early);
    expect(timeIn("en-US")).toMatch(/^4:43\sAM$/);
    expect(timeIn("de-DE")).toBe("04:43");
  });

  it("names a minute once where a range stays within it", () => {
    expect(metric.timeRange(at, at + 20_000)).toBe("13:20");
    expect(metric.timeRange(at, at + 86_400_000)).toBe("13:20–13:20");
  });

  it("reads instants in local time", () => {
    expect(metric.timeRange(at, at + 300_000)).toBe("13:20–13:25");
    expect(metric.instant("date", at)).toBe("11 Jan 2027");
  });

  it.each([
    [-5000, "seen just now"],
    [12_400, "seen 12 s ago"],
    [150_000, "seen 2 min ago"],
    [9_000_000, "seen 2 h ago"],
    [90_000_000, "seen 11 Jan 2027"],
  ])("since a gun was seen, %s ms, reads %s", (agoMs, text) => {
    expect(metric.seen(at, at + agoMs)).toBe(text);
  });
});

describe("text that is laid out", () => {
  const { format } = createWording({ locale: "en-US", unitSystem: "imperial" }, withNoBreakSpaces);

  it.each([
    [format.amount("mass", 0.5), ["1.10 lb"]],
    [format.duration(312_000), ["5 min 12 s"]],
    [format.seen(0, 12_000), ["seen", "12 s", "ago"]],
    [format.pricePerUnit("airPrice", 0.025, "USD"), ["$0.7079/1,000 ft³"]],
    [format.atLeast(format.amount("mass", 0.5)), ["at least 1.10 lb"]],
    [
      format.atLeast(format.moneyByCurrency({ EUR: 194, USD: 52 })),
      ["at least €194.00", "+", "$52.00"],
    ],
  ])("can wrap %s only between its figures", (text, pieces) => {
    expect(text.split(" ")).toEqual(pieces.map(withNoBreakSpaces));
  });
});
