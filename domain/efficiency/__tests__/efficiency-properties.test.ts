import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { sumOf } from "@/core/numbers";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { WEIGH_IN_RULES } from "@/domain/input/field-rules";
import { readNumber } from "@/domain/input/number-rule";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

const thousandths = (min, max) => fc.integer({ min, max }).map((whole) => whole / 1000);

/** The first gun always coats; the rest may be idle or unticked. */
const booths = fc
  .tuple(
    thousandths(1, 50_000),
    fc.array(fc.tuple(fc.oneof(fc.constant(0), thousandths(1, 50_000)), fc.boolean()), {
      maxLength: 15,
    }),
  )
  .map(([firstKg, rest]) =>
    [[firstKg, true], ...rest].map(([kg, coated], at) => sprayingSession(at + 1, kg, { coated })),
  );

describe("for any rack", () => {
  it("the guns' shares add up to the deposit and to the reclaim", () => {
    const weights = thousandths(0, 900_000);
    fc.assert(
      fc.property(booths, weights, weights, (guns, depositedKg, reclaimedKg) => {
        const { sessions } = runEfficiency(weighedRun(guns, { depositedKg, reclaimedKg }));
        const shares = Object.values(sessions);
        expect(sumOf(shares, (share) => share.depositedKg ?? 0)).toBeCloseTo(depositedKg, 9);
        expect(sumOf(shares, (share) => share.reclaimedKg ?? 0)).toBeCloseTo(reclaimedKg, 9);
      }),
    );
  });

  it("on the parts, reclaimed and lost make up what was sprayed, if plausible", () => {
    const share = thousandths(0, 1000);
    fc.assert(
      fc.property(booths, share, share, (guns, firstPass, recovery) => {
        const sprayedKg = sumOf(guns, (gun) => (gun.coated ? gun.tally.powder / 1e8 : 0));
        const depositedKg = sprayedKg * firstPass;
        const reclaimedKg = (sprayedKg - depositedKg) * recovery;
        const result = runEfficiency(weighedRun(guns, { depositedKg, reclaimedKg }));
        expect(result.plausible).toBe(true);
        expect(result.depositedKg + result.reclaimedKg + result.lostKg).toBeCloseTo(sprayedKg, 9);
      }),
    );
  });

  it("deleting a session leaves the other guns' shares as they were", () => {
    fc.assert(
      fc.property(booths, thousandths(0, 90_000), ([gone, ...kept], depositedKg) => {
        const deleted = { sessions: 1, coatedKg: gone.tally.powder / 1e8 };
        const before = runEfficiency(weighedRun([gone, ...kept], { depositedKg })).sessions;
        const after = runEfficiency(weighedRun(kept, { depositedKg }, { deleted })).sessions;
        for (const { id } of kept) {
          expect(after[id].depositedKg ?? -1).toBeCloseTo(before[id].depositedKg ?? -1, 9);
          expect(after[id].efficiencyPct ?? -1).toBeCloseTo(before[id].efficiencyPct ?? -1, 9);
        }
      }),
    );
  });

  it("metric and imperial entry give the same result", () => {
    const LB = 2.20462;
    const IMPERIAL = {
      depositedKg: LB,
      beforeKg: LB,
      afterKg: LB,
      reclaimedKg: LB,
      areaM2: 10.7639,
      filmUm: 1 / 25.4,
      targetFilmUm: 1 / 25.4,
    };
    const racks = fc.record({
      depositedKg: thousandths(100, 40_000),
      beforeKg: thousandths(0, 200_000),
      afterKg: thousandths(200_100, 240_000),
      reclaimedKg: thousandths(0, 10_000),
      areaM2: thousandths(10, 20_000),
      filmUm: thousandths(20_000, 200_000),
      targetFilmUm: thousandths(20_000, 200_000),
      densityGcm3: thousandths(1000, 2000),
      parts: fc.integer({ min: 1, max: 500 }),
    });
    const methods = fc.constantFrom("deposit", "beforeAfter", "film");
    const FIGURES = ["depositedKg", "efficiencyPct", "lostKg", "costPerM2", "filmUm", "excessKg"];

    fc.assert(
      fc.property(booths, racks, methods, (guns, rack, method) => {
        const typedIn = (unitSystem, factors) => {
          const entries = Object.entries(rack).map(([name, value]) => {
            const text = (value * (factors[name] ?? 1)).toFixed(14);
            const entry = { decimalMark: ".", unitSystem };
            return [name, readNumber(text, WEIGH_IN_RULES[name], entry).value];
          });
          return runEfficiency(weighedRun(guns, { method, ...Object.fromEntries(entries) }));
        };
        const metric = typedIn("metric", {});
        const imperial = typedIn("imperial", IMPERIAL);
        for (const figure of FIGURES) expect(imperial[figure]).toBeCloseTo(metric[figure], 5);
      }),
    );
  });
});
