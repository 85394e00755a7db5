import { describe, expect, it } from "vitest";
import { createRandom } from "@/core/random";
import { readOutlooks } from "@/domain/analysis/comparison";
import { factsOf } from "@/domain/analysis/run-facts";
import { nextStepOf, savingWithin } from "@/domain/analysis/savings";
import { intervalOf, passingHolm, welchP } from "@/domain/analysis/welch";
import { atFlow, comparisonOf, racksAt, storedRuns } from "@/test-support/analysed-runs";
import { jobRef, weighedRun } from "@/test-support/weighed-run";

const near = (value, places = 9) => expect.closeTo(value, places);
const savingOf = (...runs) =>
  savingWithin(runs.flat().map((run) => ({ ...factsOf(run), runs: 1 })));
const [USUAL, LOW] = [
  [54, 56, 55],
  [63, 65, 64],
];

describe("the statistics", () => {
  // With equal variances and two racks each there are 2 degrees of freedom, where t has a closed form.
  it("agree with the closed form", () => {
    const scatter = (mean) => ({ count: 2, mean, variance: 1 });
    expect(welchP(scatter(0), scatter(3))).toEqual(near(1 - 3 / Math.sqrt(11)));
    const reach = 0.95 * Math.sqrt(2 / (1 - 0.95 ** 2));
    expect(intervalOf({ count: 3, mean: 60, variance: 3 })).toEqual([
      near(60 - reach),
      near(60 + reach),
    ]);
  });

  it("takes the freedom from the side that scatters, as Welch does", () => {
    const steady = { count: 50, mean: 0, variance: 0 };
    expect(welchP(steady, { count: 3, mean: 3, variance: 3 })).toEqual(near(1 - 3 / Math.sqrt(11)));
  });

  it("steps down by Holm, and stops at the first failure", () => {
    const passing = (...ps) => passingHolm(ps.map((p) => ({ p }))).map(({ p }) => p);
    expect(passing(0.04, 0.01, 0.02)).toEqual([0.01, 0.02, 0.04]);
    expect(passing(0.04, 0.01, 0.03)).toEqual([0.01]);
  });
});

describe("1,000 trials of six racks each, with a scatter of four points", () => {
  function shareFound(means) {
    const random = createRandom(16, means.join());
    const scatter = () =>
      4 * Math.sqrt(-2 * Math.log(1 - random.next())) * Math.cos(2 * Math.PI * random.next());
    const trial = () =>
      means.map((mean, at) =>
        racksAt(
          30 + at,
          Array.from({ length: 6 }, () => mean + scatter()),
        ),
      );
    const verdicts = Array.from({ length: 1000 }, () => savingOf(...trial()).verdict);
    return verdicts.filter((verdict) => verdict === "found").length / 1000;
  }

  it.each([2, 5])("claim a saving between %i equal settings in at most 7 percent", (count) => {
    expect(shareFound(Array(count).fill(55))).toBeLessThanOrEqual(0.07);
  });

  it("find nine points in at least 85 percent", () => {
    expect(shareFound([55, 64])).toBeGreaterThanOrEqual(0.85);
  });
});

describe("a saving", () => {
  it("is the worse one's powder × (1 − its first pass ÷ the better one's)", () => {
    expect(savingOf(racksAt(45, USUAL), racksAt(35, LOW))).toMatchObject({
      verdict: "found",
      kg: near(30 * (1 - 55 / 64)),
    });
  });

  it("counts each beaten setting once, against the best whose parts are as good", () => {
    const scrap = { weighIn: { parts: 10, rejects: 10 } };
    const three = (top) =>
      savingOf(racksAt(45, USUAL), racksAt(35, LOW), racksAt(25, [79, 80, 81], top));
    expect(three({}).kg).toEqual(near(30 * (1 - 55 / 80) + 30 * (1 - 64 / 80)));
    expect(three(scrap).kg).toEqual(near(30 * (1 - 55 / 64)));
  });

  const film = (targetFilmUm, areaM2) => ({ parts: 50, areaM2, densityGcm3: 1, targetFilmUm });
  it.each([
    ["two points more rejects", { parts: 50, rejects: 1 }, { parts: 50, rejects: 2 }, null],
    ["more than that", { parts: 50 }, { parts: 49, rejects: 1 }, "rejects"],
    ["rejects where the other has no count", {}, { parts: 5, rejects: 5 }, "rejects"],
    ["a film under the target", film(100, 1), film(100, 1.3), "film"],
    ["a film on the target", film(100, 1), film(128, 1), null],
    ["both films under it", film(150, 1), film(150, 1), null],
  ])("is judged with %s", (_, worse, better, withheld) => {
    expect(
      savingOf(racksAt(45, USUAL, { weighIn: worse }), racksAt(35, LOW, { weighIn: better })),
    ).toMatchObject({ verdict: withheld ? "worseParts" : "found", wins: [{ withheld }] });
  });

  it("copes with racks that do not scatter at all", () => {
    const flat = (pct) => [pct, pct, pct];
    expect(savingOf(racksAt(45, flat(33.3)), racksAt(35, flat(33.3))).verdict).toBe("unclear");
    expect(savingOf(racksAt(45, flat(0)), racksAt(35, flat(0))).verdict).toBe("unclear");
    expect(savingOf(racksAt(45, flat(48)), racksAt(35, flat(64))).verdict).toBe("found");
  });

  const SCATTERED = [51, 55, 59];
  const stepFor = (usual, trial, gap) =>
    nextStepOf(
      savingOf(
        racksAt(45, usual),
        racksAt(
          35,
          trial.map((pct) => pct + gap),
        ),
      ),
    );
  const racksOf = ({ more }) => more.map(({ racks }) => racks);

  it("asks for more racks the smaller the gap", () => {
    // Power tables give 9 a side for one and a half standard deviations, and 17 for one.
    expect(racksOf(stepFor(SCATTERED, SCATTERED, 6))).toEqual([6, 6]);
    expect(racksOf(stepFor(SCATTERED, SCATTERED, 4))).toEqual([14, 14]);
  });

  it("does not take a few racks that agree for proof that settings are level", () => {
    const step = stepFor(SCATTERED, SCATTERED, 1);
    // 12 a side for one and a quarter.
    expect([step.kind, step.gap, racksOf(step)]).toEqual(["worthwhile", 5, [9, 9]]);
    // 0.25 + t(4) × √(2 ÷ 3)
    expect(stepFor(USUAL, USUAL, 0.25)).toEqual({ kind: "none", widestGap: near(2.517, 3) });
  });
});

describe("a job's stored racks", () => {
  const rack = (sessions, depositedKg) => weighedRun(sessions, { depositedKg });

  it("part an edited recipe from its former self, and keep settings that were named later", async () => {
    const { rows, saving } = await comparisonOf(
      racksAt(45, USUAL, { recipe: "Black" }),
      racksAt(35, [63]),
      racksAt(35, [65, 64], { recipe: "Black" }),
    );
    expect(rows.map((row) => [row.recipe.name, row.dots.length])).toEqual([
      ["Black", 3],
      ["Black", 3],
    ]);
    expect(saving.verdict).toBe("found");
  });

  it("take no notice of an unticked gun, or one without powder", async () => {
    const { rows } = await comparisonOf(
      rack([atFlow(1, 10, 45)], 5),
      rack([atFlow(1, 10, 45), atFlow(2, 3, 80, { coated: false })], 5),
      rack([atFlow(1, 10, 45), atFlow(2, 0, 80)], 5),
    );
    expect(rows).toMatchObject([{ sound: { runs: 3, weighedKg: 30 } }]);
  });

  it("tell guns' own setpoints apart, and never rank mixed ones", async () => {
    const booth = (top, bottom) => rack([atFlow(1, 5, top), atFlow(2, 5, bottom)], 5);
    const mixed = rack([atFlow(1, 5, 45), 5], 9);
    const { rows, saving } = await comparisonOf(
      [booth(30, 50), booth(30, 50), booth(30, 50), booth(50, 30)],
      [mixed, mixed, mixed],
    );
    expect(rows.map((row) => [row.sound.runs, row.settings?.length, row.band !== null])).toEqual([
      [3, 2, true],
      [3, undefined, false],
      [1, 2, false],
    ]);
    expect(saving.verdict).toBe("tooFew");
  });

  it.each([
    ["missing data", [rack([atFlow(1, 10, 35, { endedAt: 400_000 })], 6.4)]],
    ["a deposit above its powder", racksAt(35, [1360])],
    ["an impossible reclaim", racksAt(35, [64], { weighIn: { reclaimedKg: 9 } })],
    ["no weight", racksAt(35, [null])],
    ["a colour change", racksAt(35, [64], { colourChange: true })],
    ["another job", racksAt(35, [64], { job: jobRef("Wheels") })],
  ])("do not count a third with %s", async (_, third) => {
    const { saving, rows } = await comparisonOf(racksAt(45, USUAL), racksAt(35, [63, 65]), third);
    expect(saving.verdict).toBe("tooFew");
    expect(rows[1].sound.efficiencyPct).toEqual(near(64));
  });

  it("come with the largest saving first, and with no verdict where there is no job", async () => {
    const trial = (name, better) =>
      [
        racksAt(45, USUAL, { job: jobRef(name) }),
        racksAt(35, better, { job: jobRef(name) }),
      ].flat();
    const { analysis, period } = await storedRuns(
      [
        trial("", LOW),
        trial("Level", USUAL),
        trial("Small", LOW),
        trial("Large", [79, 80, 81]),
      ].flat(),
    );
    const outlooks = await readOutlooks(analysis, period);
    expect(outlooks.map(({ job, saving }) => [job?.name, saving?.verdict])).toEqual([
      ["Large", "found"],
      ["Small", "found"],
      ["Level", "unclear"],
      [undefined, undefined],
    ]);
  });
});
