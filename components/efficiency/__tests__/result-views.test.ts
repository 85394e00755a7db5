import { describe, expect, it } from "vitest";
import { efficiencyHeadline } from "@/components/efficiency/headline-view";
import { runResultView } from "@/components/efficiency/run-result-view";
import { quoteView, whyUnquotable } from "@/components/quote/quote-view";
import { recallOffer, refusedFieldsText } from "@/components/weigh-in/weigh-in-view";
import { createWording } from "@/components/wording";
import { NO_PRICES } from "@/domain/costs/prices";
import { manualRack, sprayingSession, weighedRun } from "@/test-support/weighed-run";

const metric = createWording({ locale: "en-GB", unitSystem: "metric" });
const imperial = createWording({ locale: "en-US", unitSystem: "imperial" });

const withGap = (weighIn) =>
  weighedRun([sprayingSession(1, 0.5, { firstSampleAt: 60_000, lastSampleAt: 310_000 })], weighIn);

const tilesOf = (run, wording = metric) =>
  runResultView(run, wording).tiles.map(({ label, prefix, value, unit, detail }) =>
    [label, prefix, value, unit, detail].filter(Boolean).join(" "),
  );

describe("the headline", () => {
  it("is blank, not 0, without a weight", () => {
    expect(efficiencyHeadline(withGap({}), metric)).toMatchObject({
      text: "—",
      bound: undefined,
      level: null,
      detail: "0.50 kg sprayed, no weight yet",
      markers: [],
    });
  });

  it("reads at most where data is missing", () => {
    expect(efficiencyHeadline(withGap({ depositedKg: 0.3 }), metric)).toMatchObject({
      text: "at most 60%",
      tone: "efficiency",
      detail: "0.30 of 0.50 kg",
      markers: ["Data missing"],
    });
  });

  it("explains a capped figure in the displayed unit", () => {
    const headline = efficiencyHeadline(weighedRun([0.5], { depositedKg: 0.6 }), imperial);
    expect(headline).toMatchObject({ text: "100%", tone: "powder", markers: ["Capped"] });
    expect(headline.problems).toEqual([expect.stringMatching(/^1.32 lb .* 1.10 lb sprayed.*tare/)]);
  });
});

describe("a run's result", () => {
  it("reads as the manual's example does", () => {
    const { shares, film } = runResultView(manualRack(), metric);
    expect(shares.map(({ value }) => value)).toEqual(["3.00 kg", "1.50 kg", "0.50 kg (€5.00)"]);
    expect(tilesOf(manualRack())).toEqual([
      "Per good part €2.50",
      "Per m² €2.00",
      "Mean film 80 µm",
      "With reclaim 85.7 %",
      "Net powder cost €35.00",
    ]);
    expect(film.text).toBe("The film is over its 70 µm target. The excess took 0.38 kg (€3.75).");
  });

  it("puts no figure on the loss or the excess of weights that cannot be true", () => {
    const rack = manualRack();
    const heavy = { ...rack, weighIn: { ...rack.weighIn, method: "deposit", depositedKg: 30 } };
    expect(runResultView(heavy, metric).film).toBeNull();
    expect(runResultView(heavy, metric).shares[2].value).toBe("—");
    const overReclaimed = weighedRun([1], { depositedKg: 0.6, reclaimedKg: 0.6 });
    expect(runResultView(overReclaimed, metric).shares[2].value).toBe("—");
  });

  it("prices a square foot in imperial", () => {
    expect(tilesOf(manualRack(), imperial)).toContain("Per ft² €0.19");
  });

  it("shows nothing for a blank weigh-in", () => {
    const nothing = { shares: [], tiles: [], film: null, notes: [] };
    expect(runResultView(weighedRun([1, 1]), metric)).toEqual(nothing);
  });

  it("bounds its costs where data or a price is missing, and never shows 0.00 for no price", () => {
    const priced = (prices) => weighedRun([0.5], { parts: 5 }, { prices });
    expect(tilesOf(withGap({ parts: 5 }))).toEqual(["Per good part at least €1.00"]);
    expect(tilesOf(priced({ ...NO_PRICES, powderPerKg: 10 }))).toEqual([
      "Per good part at least €1.00",
    ]);
    expect(tilesOf(priced(NO_PRICES))).toEqual(["Per good part — No price set"]);
  });
});

describe("the weigh-in's form", () => {
  it("says under which method a refused field is hidden", () => {
    expect(refusedFieldsText(["beforeKg", "areaM2"], "deposit", metric)).toBe(
      "Not saved. Check: Before (under Before / after), Area each.",
    );
  });

  it("offers only what the job remembers and is still blank", () => {
    const { weighIn } = weighedRun([1], { areaM2: 2 });
    expect(recallOffer(weighIn, { areaM2: 1.1, targetFilmUm: 70 }, metric)).toEqual({
      label: "Use 70 µm, as before",
      values: [["targetFilmUm", 70]],
    });
    expect(recallOffer(weighIn, { areaM2: 1.1, targetFilmUm: null }, metric)).toBeNull();
  });
});

describe("a quote", () => {
  const prices = { currency: "EUR", powderPerKg: 8, airPerM3: 0.04, energyPerKWh: 0.3 };
  const run = { ...manualRack(), powder: { id: "p", name: "Black" } };

  it("takes the current price of the run's powder", () => {
    const { cards } = quoteView(run, 500, { prices, powder: { pricePerKg: 12 } }, metric);
    expect(cards.map(({ powder, cost }) => [powder.value, cost.value, cost.detail])).toEqual([
      ["125.00", "€1,501.00", "€3.00 a part"],
      ["87.50", "€1,051.00", "€2.10 a part"],
    ]);
  });

  it("names both powder prices where today's is not the recorded one", () => {
    const notesAt = (pricePerKg) =>
      quoteView(run, 1, { prices, powder: { pricePerKg } }, metric).notes;
    expect(notesAt(12)[0]).toBe(
      "Today’s powder price is €12.00/kg. The recording was costed at €10.00/kg.",
    );
    expect(notesAt(10).join()).not.toContain("Today’s");
  });

  it("does not ask for a part count where every part was rejected", () => {
    expect(whyUnquotable(weighedRun([1], { parts: 4, rejects: 4 }))).toBe("allRejected");
    expect(whyUnquotable(weighedRun([1]))).toBe("needsParts");
  });

  it("says so when that powder has gone, and takes the default price", () => {
    const { cards, notes } = quoteView(run, 500, { prices, powder: undefined }, metric);
    expect(cards[0].items[0].arithmetic).toBe("125.00 kg × €8.00");
    expect(notes).toContain("“Black” is no longer in your powders, so the default price is used.");
  });

  it("shows factors that multiply out to each cost", () => {
    const odd = weighedRun([4.9614], { parts: 24 });
    const [powder] = quoteView(odd, 24, { prices, powder: undefined }, metric).cards[0].items;
    expect(powder).toMatchObject({ arithmetic: "4.961 kg × €8.00", cost: "€39.69" });
  });

  it("says so when the rounded costs miss their total by a cent", () => {
    const dear = { ...prices, airPerM3: 0.0464, energyPerKWh: 0 };
    const noteFor = (kg) =>
      quoteView(weighedRun([kg], { parts: 1 }), 1, { prices: dear }, metric).cards[0].note;
    expect(noteFor(1.0005)).toMatch(/rounded/);
    expect(noteFor(1)).toBeNull();
  });

  it("prices small parts by the thousand too", () => {
    const free = { ...prices, airPerM3: 0, energyPerKWh: 0 };
    const { cards } = quoteView(weighedRun([2], { parts: 450 }), 9000, { prices: free }, metric);
    expect(cards[0].cost).toMatchObject({
      value: "€320.00",
      detail: "€0.04 a part\n€35.56 per 1,000",
    });
  });

  it("warns when the parts took more powder than the run recorded", () => {
    const heavy = weighedRun([1], { depositedKg: 1.4, parts: 10 });
    expect(quoteView(heavy, 100, { prices }, metric).cautions).toEqual([
      expect.stringMatching(/deposit is more than was sprayed/),
    ]);
  });

  it("is a lower bound when the run is incomplete", () => {
    const view = quoteView(withGap({ parts: 1 }), 10, { prices, powder: undefined }, metric);
    expect(view).toMatchObject({
      basis: "Scaled from at least 0.50 kg for 1 good part, at today’s prices.",
      cautions: [expect.stringMatching(/unrecorded/)],
      cards: [
        {
          powder: { prefix: "at least" },
          cost: { prefix: "at least", detail: "at least €4.01 a part" },
        },
      ],
    });
  });
});
