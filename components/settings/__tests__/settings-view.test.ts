import { expect, it } from "vitest";
import { storageSize } from "@/components/backup/backup-view";
import { powderSummary, pricesSummary } from "@/components/settings/settings-view";
import { createWording } from "@/components/wording/wording";

const metric = createWording({ locale: "en-GB", unitSystem: "metric" });
const imperial = createWording({ locale: "en-US", unitSystem: "imperial" });

it("lists the prices in the chosen units, and a missing one as not set", () => {
  const prices = {
    currency: "USD",
    powderPerKg: 9.92079,
    airPerM3: null,
    energyPerKWh: 0.19,
    recoveryPct: null,
  };
  expect(pricesSummary(prices, imperial)).toBe(
    "Powder: $4.50/lb\nAir: No price set\nEnergy: $0.19/kWh",
  );
});

it("says when a powder takes the default price", () => {
  expect(powderSummary({ pricePerKg: null, densityGcm3: null }, "EUR", metric)).toBe(
    "Default price",
  );
  expect(powderSummary({ pricePerKg: 9.2, densityGcm3: 1.5 }, "EUR", metric)).toBe(
    "€9.20/kg · 1.5 g/cm³",
  );
});

it("gives storage in megabytes", () => {
  expect([110_592, 1_600_400_000].map((bytes) => storageSize(bytes, metric))).toEqual([
    "0.1\u00a0MB",
    "1,600\u00a0MB",
  ]);
});
