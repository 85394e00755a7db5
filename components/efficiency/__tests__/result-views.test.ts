import { describe, expect, it } from "vitest";
import { efficiencyHeadline } from "@/components/efficiency/headline-view";
import { runResultView } from "@/components/efficiency/run-result-view";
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
      tone: "neutral",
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
      "Net cost €35.04",
      "Net per good part €1.75",
      "Per good part €2.50",
      "Per m² €2.00",
      "Mean film 80 µm",
      "With reclaim 85.7 %",
    ]);
    expect(film.text).toBe("The film is over its 70 µm target. The excess took 0.38 kg (€3.75).");
  });

  it("puts no figure on the loss or the excess of weights that cannot be true", () => {
    const rack = manualRack();
    const heavy = { ...rack, weighIn: { ...rack.weighIn, method: "deposit", depositedKg: 30 } };
    expect(runResultView(heavy, metric).film).toBeNull();
    expect(runResultView(heavy, metric).shares[1].value).toBe("—");
    const overReclaimed = weighedRun([1], { depositedKg: 0.6, reclaimedKg: 0.6 });
    expect(runResultView(overReclaimed, metric).shares[1].value).toBe("—");
  });

  it("calls the rest overspray while the reclaim is unknown", () => {
    const { shares } = runResultView(weighedRun([1], { depositedKg: 0.6 }), metric);
    expect(shares.map(({ label }) => label)).toEqual(["On the parts", "Overspray"]);
  });

  it("says what a film lacks, and makes no 0% of 0 parts", () => {
    const film = { method: "film", filmUm: 80, parts: 0, areaM2: 1, densityGcm3: 1.5 };
    expect(efficiencyHeadline(weighedRun([1], film), metric).text).toBe("—");
    const notesOf = (weighIn) => runResultView(weighedRun([1], weighIn), metric).notes;
    expect(notesOf(film)).toEqual(["The estimate from film also needs: Parts."]);
    expect(notesOf({ depositedKg: 0.6, parts: 5, areaM2: 1 })).toEqual([
      "Mean film also needs: Density.",
    ]);
    expect(notesOf({ depositedKg: 0.6, parts: 5 })).toEqual([]);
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
