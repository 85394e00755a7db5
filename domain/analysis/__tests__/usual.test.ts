import { expect, it } from "vitest";
import { readUsual, readUsualPowder, standingOf } from "@/domain/analysis/usual";
import { atFlow, racksAt, storedRuns } from "@/test-support/analysed-runs";
import { jobRef, weighedRun } from "@/test-support/weighed-run";

const JOB = jobRef("Garden gates").id;
const gapped = (kg, depositedKg) =>
  weighedRun([atFlow(1, kg, 45, { endedAt: 400_000 })], { depositedKg });

async function standings(before, racks) {
  const usual = await readUsual((await storedRuns(before)).analysis, JOB, null);
  return racks.map((rack) => standingOf(rack, usual));
}

it("finds a rack unusual only beyond its job's own scatter", async () => {
  const racks = racksAt(45, [50, 54, 66]);
  expect(await standings(racksAt(45, [58, 58, 58]), racks)).toEqual(["low", "usual", "high"]);
  expect(await standings(racksAt(45, [50, 54, 58, 62, 66]), racks)).toEqual(Array(3).fill("usual"));
});

it("is not moved by one bad rack, and takes none that is doubtful", async () => {
  expect(await standings(racksAt(45, [58, 59, 5, 60]), racksAt(45, [48]))).toEqual(["low"]);
  const two = [...racksAt(45, [58, 59, 1360, null]), gapped(10, 5.8)];
  expect(await standings(two, racksAt(45, [48]))).toEqual([null]);
});

it("gives no all-clear to a rack with impossible weights or missing data", async () => {
  const racks = [...racksAt(45, [1360]), gapped(10, 5.8), gapped(10, 3), gapped(10, 8)];
  expect(await standings(racksAt(45, [58, 58, 58]), racks)).toEqual([
    null,
    null,
    "low",
    "overstated",
  ]);
});

it("looks only at the racks before it", async () => {
  const { analysis, runs } = await storedRuns(racksAt(45, [50, 50, 50, 70, 70, 70, 70]));
  expect((await readUsual(analysis, JOB, (await runs.get(4)).endedAt)).passPct).toBe(50);
});

it("takes the usual powder from whole racks, weighed or not", async () => {
  const purge = weighedRun([0.1], {}, { colourChange: true });
  const racks = [4, 5, 9, 0].map((kg) => weighedRun([kg]));
  const { analysis } = await storedRuns([...racks, purge, purge, gapped(1, null)]);
  expect(await readUsualPowder(analysis, JOB)).toBe(5);
});
