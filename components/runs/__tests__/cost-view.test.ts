import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { costArithmetic, costView } from "@/components/runs/cost-view";
import { sessionRows } from "@/components/summary/session-row-view";
import { timeView } from "@/components/summary/time-view";
import { createWording } from "@/components/wording";
import { NO_PRICES } from "@/domain/costs/prices";
import { emptyTally } from "@/domain/samples/tally";
import { sprayingSession, weighedRun } from "@/test-support/weighed-run";

const metric = createWording({ locale: "en-GB", unitSystem: "metric" });
const imperial = createWording({ locale: "en-US", unitSystem: "imperial" });
const POWDER = { kind: "mass", per: "powderPrice" };

const unrecorded = (changes = {}) =>
  sprayingSession(2, 0, {
    state: "notRecorded",
    firstSampleAt: null,
    lastSampleAt: null,
    tally: emptyTally(),
    ...changes,
  });

describe("a cost's arithmetic", () => {
  it.each([
    [4.96, 9.2, metric, "4.96 kg × €9.20"],
    [4.9634, 9.2, metric, "4.963 kg × €9.20"],
    [0.35, 8.5, metric, "0.35 kg × €8.50"],
    [0.5, 10, imperial, "1.102 lb × €4.5359"],
    [4.9634, 9.2, createWording({ locale: "de-DE", unitSystem: "metric" }), "4,963 kg × €9,20"],
  ])("shows %d kg at %d with no more places than it needs", (used, price, wording, text) => {
    expect(costArithmetic({ ...POWDER, used, price }, "EUR", wording)).toBe(text);
  });

  it("multiplies out to the shown cost, read back from its text", () => {
    const items = [
      POWDER,
      { kind: "airVolume", per: "airPrice" },
      { kind: "energy", per: "energyPrice" },
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...items),
        fc.constantFrom(metric, imperial),
        fc.integer({ min: 1, max: 2e9 }),
        fc.integer({ min: 1, max: 500_000 }),
        (item, wording, millionths, tenThousandths) => {
          const [used, price] = [millionths / 1e6, tenThousandths / 1e4];
          const text = costArithmetic({ ...item, used, price }, "EUR", wording);
          const [quantity, each, per = 1] = text
            .replaceAll(",", "")
            .match(/[\d.]+/g)
            .map(Number);
          const money = (amount) => wording.format.money(amount, "EUR");
          expect(money((quantity * each) / per)).toBe(money(used * price));
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe("a run's costs", () => {
  it("has no total and no zero without prices", () => {
    const view = costView(weighedRun([0.5], {}, { prices: NO_PRICES }), metric);
    expect(view.total).toBeNull();
    expect(view.rows[0]).toMatchObject({ quantity: "0.50 kg", cost: null, arithmetic: null });
  });

  it("is a lower bound while one price is missing, though each priced row is exact", () => {
    const view = costView(
      weighedRun([0.5], {}, { prices: { ...NO_PRICES, powderPerKg: 10 } }),
      metric,
    );
    expect(view.total).toEqual({ value: "€5.00", prefix: "at least" });
    expect(view.rows[0].cost).toEqual({ value: "€5.00" });
    expect(view.notes).toEqual(["What has no price is left out of the total."]);
  });

  it("reads at least until an unrecorded gun did not spray, but never of a cost under a cent", () => {
    const prices = { currency: "EUR", powderPerKg: 10, airPerM3: 0, energyPerKWh: 0.2 };
    const view = costView(weighedRun([0.5, unrecorded()], {}, { prices }), metric);
    expect(view.total.prefix).toBe("at least");
    expect(view.rows[2].cost).toEqual({ value: "<€0.01" });
    expect(view.notes).toEqual(["A2 did not record, so the real cost may be higher."]);
    const cleared = costView(weighedRun([0.5, unrecorded({ didNotSpray: true })]), metric);
    expect(cleared).toMatchObject({ total: { value: "€5.00", prefix: undefined }, notes: [] });
  });

  it("says that missing time is a sum when several guns have gaps", () => {
    const gapped = (id) =>
      sprayingSession(id, 0.5, {
        tally: { ...sprayingSession(id, 0.5).tally, countedMs: 230_000 },
      });
    expect(costView(weighedRun([0.5, gapped(2)]), metric).notes).toEqual([
      "20 s of the recording is missing, so the real cost may be higher.",
    ]);
    expect(costView(weighedRun([gapped(1), gapped(2)]), metric).notes).toEqual([
      "40 s is missing, summed over 2 guns, so the real cost may be higher.",
    ]);
  });

  it("says so when the rounded rows do not add up to the total", () => {
    const prices = { currency: "EUR", powderPerKg: 10, airPerM3: 0.0448, energyPerKWh: 0 };
    const view = costView(weighedRun([0.5004], {}, { prices }), metric);
    expect(view.rows.map((row) => row.cost.value)).toEqual(["€5.00", "€0.01", "€0.00"]);
    expect(view.total.value).toBe("€5.02");
    expect(view.notes).toEqual([expect.stringContaining("rounded once")]);
  });
});

describe("a run's guns and time", () => {
  const tally = { ...sprayingSession(2, 0.25).tally, countedMs: 200_000, sprayingMs: 150_000 };
  const run = weighedRun([
    sprayingSession(1, 0.75, { recipe: { id: "r", name: "Matte black" } }),
    sprayingSession(2, 0.25, { recipe: "mixed", tally }),
  ]);

  it("gives each gun its recipe, share, rate and missing time", () => {
    expect(sessionRows(run, metric)).toMatchObject([
      { figures: "0.75 kg · €7.50", detail: "Matte black · 75% share · €108.00/h", state: null },
      {
        figures: "0.25 kg · at least €2.50",
        detail: "Mixed · 25% share · €45.00/h",
        state: { label: "50 s missing" },
      },
    ]);
  });

  it("sums spraying, idle and missing time over the guns, and says so", () => {
    const { stats, parts } = timeView(run, metric);
    expect(stats.map((stat) => stat.value)).toEqual(["4 min 10 s", "€144.00"]);
    expect(parts.map((part) => part.value)).toEqual([
      "6.7 gun-minutes",
      "0.8 gun-minutes",
      "0.8 gun-minutes",
    ]);
  });

  it.each([
    [30_500, "1 gun-minute"],
    [1_800_000, "1 gun-hour"],
    [2_700_000, "1.5 gun-hours"],
  ])("words %i ms of spraying on each of two guns as %s", (sprayingMs, text) => {
    const guns = [1, 2].map((id) => sprayingSession(id, 1, { tally: { ...tally, sprayingMs } }));
    expect(timeView(weighedRun(guns), metric).parts[0].value).toBe(text);
  });
});
