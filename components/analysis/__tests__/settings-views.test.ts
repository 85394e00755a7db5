import { describe, expect, it } from "vitest";
import { comparisonView } from "@/components/analysis/comparison-view";
import { savingsView } from "@/components/analysis/savings-view";
import { createWording } from "@/components/wording";
import { atFlow, comparisonOf, racksAt } from "@/test-support/analysed-runs";
import { weighedRun } from "@/test-support/weighed-run";

const metric = createWording({ locale: "en-GB", unitSystem: "metric" });

describe("a job's settings", () => {
  const [USUAL, LOW] = [
    [47, 48, 49],
    [63, 64, 65],
  ];
  const labels = async (...runs) =>
    comparisonView(await comparisonOf(...runs), metric).rows.map((row) => row.label);
  async function advice(...runs) {
    const { lead, findings } = savingsView(await comparisonOf(...runs), metric);
    return [lead, ...findings.map(({ text, stressed }) => text + stressed)]
      .filter(Boolean)
      .join(" ");
  }

  it("go by their recipe, or by what differs", async () => {
    const black = { recipe: "Black" };
    expect(await labels(racksAt(45, USUAL, black), racksAt(41, LOW))).toEqual([
      "41% powder",
      "Black",
    ]);
    expect(await labels(racksAt(45, USUAL, black), racksAt(41, LOW, black))).toEqual([
      "Black · 41% powder",
      "Black · 45% powder",
    ]);
    expect(await labels(racksAt(45, USUAL))).toEqual([
      "70 kV · 0.080 mA · 45% powder · 4 m³/h air",
    ]);
  });

  it("name the one gun that differs", async () => {
    const booth = (last) => weighedRun([atFlow(1, 1, 30), atFlow(2, 1, 40), atFlow(3, 1, last)]);
    expect(await labels(booth(50), booth(35))).toEqual(["50% powder on A3", "35% powder on A3"]);
  });

  it("differ in name where their ranges are the same", async () => {
    const booth = (...pcts) => weighedRun(pcts.map((pct, at) => atFlow(at + 1, 1, pct)));
    expect(await labels(booth(30, 50), booth(50, 30))).toEqual([
      "30% powder on A1; 50% powder on A2",
      "50% powder on A1; 30% powder on A2",
    ]);
    expect(await labels(booth(30, 40, 50), booth(30, 42, 50), booth(45, 45, 45))).toEqual([
      "40% powder on A2",
      "42% powder on A2",
      "45% powder",
    ]);
  });

  it("give the mass and the money, after reclaim where that is known", async () => {
    expect(await advice(racksAt(45, USUAL, { recipe: "Usual" }), racksAt(35, LOW))).toBe(
      "At the 64% of “35% powder”, the racks on “Usual” (48%) would have needed 7.50 kg less powder (€75.00 before reclaim).",
    );
    const prices = { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0, recoveryPct: 80 };
    expect(await advice(racksAt(45, USUAL, { prices }), racksAt(35, LOW))).toContain(
      "(€15.00 after reclaim, €75.00 before)",
    );
  });

  it("say why there is no saving, and what would tell", async () => {
    const usual = racksAt(45, [51, 55, 59]);
    expect(await advice(usual)).toMatch(/^Too few racks.*Weigh 3 racks/);
    expect(await advice(usual, racksAt(35, [64]))).toBe(
      "Too few racks to say. Weigh 2 more racks, on “35% powder”.",
    );
    expect(await advice(usual, racksAt(35, [57, 61, 65]))).toMatch(
      /^Not clear yet.*About 12 more.*, 6 on “35% powder” and 6 on “45% powder”\.$/,
    );
    expect(await advice(...Array(5).fill(usual), racksAt(35, [57, 61, 65]))).toMatch(
      /racks would tell, on “35% powder”\.$/,
    );
    expect(await advice(usual, racksAt(35, [51, 55, 60]))).toMatch(/a real gap of 5 points/);
    expect(await advice(racksAt(45, USUAL), racksAt(35, USUAL))).toMatch(/likely under 3 points/);
    const scrap = racksAt(35, LOW, { weighIn: { parts: 5, rejects: 5 } });
    expect(await advice(racksAt(45, USUAL, { weighIn: { parts: 5 } }), scrap)).toMatch(
      /^Less powder, but worse parts.*100% rejects against 0%/,
    );
    expect(await advice(racksAt(45, USUAL), scrap)).toMatch(/100% rejects\. .* not counted/);
  });

  it("warn of a saving that a bag test alone would give", async () => {
    const racks = (gunId, flowPct, flowFactor) =>
      [5.4, 5.5, 5.6].map((depositedKg) =>
        weighedRun([atFlow(gunId, 10 * flowFactor, flowPct, { flowFactor })], { depositedKg }),
      );
    const caution = async (...runs) => savingsView(await comparisonOf(...runs), metric).caution;
    const warning = /^A bag test changed the factor of A1/;
    expect(await caution(racks(1, 45, 1), racks(1, 50, 0.9))).toMatch(warning);
    const mostlyBefore = [...Array(3).fill(racks(1, 45, 1)), racks(1, 45, 0.9)];
    expect(await caution(...mostlyBefore, racks(1, 50, 0.9))).toMatch(warning);
    // It explains under two points of nine.
    expect(await caution(racksAt(45, USUAL), racks(1, 50, 0.97))).toBeUndefined();
    expect(await caution(racks(1, 45, 1.1), racks(2, 50, 0.9))).toBeUndefined();
  });
});
