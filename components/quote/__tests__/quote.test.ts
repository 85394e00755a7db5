import { expect, it } from "vitest";
import { knownPartNotes } from "@/components/quote/basis-view";
import { quoteCards } from "@/components/quote/quote-view";
import { createWording } from "@/components/wording";
import { NO_PRICES } from "@/domain/costs/prices";
import { needsOfKnownPart, needsOfNewPart, quoteFor } from "@/domain/quote/quote";
import { readQuoteBasis } from "@/domain/quote/quote-basis";
import { storedHistory } from "@/test-support/stored-history";
import { manualRack, sprayingSession, weighedRun } from "@/test-support/weighed-run";

const wording = createWording({ locale: "en-GB" });
const POWDER_ONLY = { ...NO_PRICES, powderPerKg: 8, airPerM3: 0, energyPerKWh: 0 };
const job = { id: "gates", name: "Gates" };
const rack = (kg, weighIn, changes = {}) => weighedRun([kg], weighIn, { job, ...changes });
const purge = (kg, changes = {}) => rack(kg, {}, { colourChange: true, ...changes });

const basisOf = async (runs, subject = { jobId: "gates" }) =>
  readQuoteBasis((await storedHistory(runs)).history, subject, 1e6);

function cardsOf(basis, order, needs = needsOfKnownPart(basis.racks)) {
  const asked = { colourChanges: 0, prices: POWDER_ONLY, ...order };
  return quoteCards(quoteFor(asked, needs, basis.changes), asked, wording);
}

const figures = (cards) => cards.map(({ powder, cost }) => [powder.value, cost.value]);

it("scales a run by its good parts, at the prices given, without and with its reclaim", async () => {
  const basis = await basisOf([{ ...manualRack(), job: null }], { runId: 1 });
  const prices = { ...NO_PRICES, powderPerKg: 12, airPerM3: 0.04, energyPerKWh: 0.3 };
  const cards = cardsOf(basis, { parts: 500, prices });
  expect(figures(cards)).toEqual([
    ["125.00", "€1,501.00"],
    ["87.50", "€1,051.00"],
  ]);
  expect(cards[0].cost.detail).toBe("€3.00 a part");
  expect(knownPartNotes(basis, { prices }, wording)).toContain(
    "Today’s powder price is €12.00/kg. The latest rack was costed at €10.00/kg.",
  );
});

it("pools a job's sound racks, with those that were all rejects, and leaves the others out", async () => {
  const gapped = sprayingSession(1, 9, { firstSampleAt: 60_000, lastSampleAt: 310_000 });
  const basis = await basisOf([
    rack(2, { parts: 10, depositedKg: 1 }),
    rack(3, { parts: 12, rejects: 2 }),
    rack(1, { parts: 4, rejects: 4 }),
    rack(9, {}),
    rack(9, { parts: 1, depositedKg: 90 }),
    rack(gapped, { parts: 1 }),
    rack(9, { parts: 1 }, { job: { id: "other", name: "Other" } }),
  ]);
  expect(basis).toMatchObject({ racks: { runs: 3, goodParts: 20 }, leftOut: 3 });
  expect(figures(cardsOf(basis, { parts: 100 }))).toEqual([["30.00", "€240.00"]]);
});

it("keeps colour changes out of the parts, and gives them a line at the job's own mean", async () => {
  const elsewhere = purge(7, { job: null });
  const basis = await basisOf([purge(1), rack(2, { parts: 10 }), purge(2), elsewhere]);
  const cards = cardsOf(basis, { parts: 100, colourChanges: 2 });
  expect(figures(cards)).toEqual([
    ["20.00", "€160.00"],
    ["3.00", "€24.00"],
  ]);
  expect(cards[1].items).toEqual([
    { label: "Total with the parts", arithmetic: "23.00 kg", cost: "€184.00" },
  ]);
  expect((await basisOf([rack(2, { parts: 10 }), elsewhere])).changes.powderKg).toBe(7);
});

it("says so when the parts and the colour changes, rounded, miss their total by a cent", async () => {
  const basis = await basisOf([purge(0.1257), rack(2.0007, { parts: 10 })]);
  const [parts, changes] = cardsOf(basis, { parts: 10, colourChanges: 1 });
  expect([parts.cost.value, changes.cost.value, changes.items[0].cost]).toEqual([
    "€16.01",
    "€1.01",
    "€17.01",
  ]);
  expect(changes.note).toContain("rounded once");
  expect(cardsOf(basis, { parts: 20, colourChanges: 1 })[1].note).toBeNull();
});

it("quotes a new part at the shop's first pass, and reclaims the same share of its overspray", async () => {
  const weighed = [
    rack(1, { depositedKg: 0.9, reclaimedKg: 0.05 }),
    rack(4, { depositedKg: 2.1, reclaimedKg: 0.95 }),
  ];
  const basis = await basisOf(
    [...weighed, rack(9, { depositedKg: 90 }), rack(9, {}), purge(9)],
    {},
  );
  expect(basis.racks.firstPassPct).toBeCloseTo(60);
  const cardsAt = (firstPassPct, recoveryPct = null) =>
    cardsOf(
      basis,
      { parts: 100 },
      needsOfNewPart(
        { areaM2: 0.5, filmUm: 80, densityGcm3: 1.5, firstPassPct },
        basis.racks,
        recoveryPct,
      ),
    );
  expect(figures(cardsAt(60))).toEqual([
    ["10.00", "€80.00"],
    ["8.00", "€64.00"],
  ]);
  expect(figures(cardsAt(50))).toEqual([
    ["12.00", "€96.00"],
    ["9.00", "€72.00"],
  ]);
  expect([90, 0].map((recoveryPct) => figures(cardsAt(50, recoveryPct))[1][0])).toEqual([
    "6.60",
    "12.00",
  ]);
});

it("is a lower bound for a new part in a shop that has recorded no air or energy", async () => {
  const basis = await basisOf([], {});
  const needs = needsOfNewPart(
    { areaM2: 1, filmUm: 100, densityGcm3: 1, firstPassPct: 50 },
    basis.racks,
  );
  expect(cardsOf(basis, { parts: 10 }, needs)).toMatchObject([
    { cost: { prefix: "at least", value: "€16.00" } },
  ]);
});

it("shows factors that multiply out, and prices small parts by the thousand", async () => {
  const [card] = cardsOf(await basisOf([rack(4.9614, { parts: 450 })]), { parts: 450 });
  expect(card.items[0]).toMatchObject({ arithmetic: "4.961 kg × €8.00", cost: "€39.69" });
  expect(card.cost.detail).toBe("€0.09 a part\n€88.20 per 1,000");
});
