import { expect, it } from "vitest";
import { fitsIn, spreadUsage } from "../spread-usage";
import { emptyTally } from "../tally";

const used = (powder) => ({ ...emptyTally(), powder });
const quarters = (amounts) => new Map(amounts.map((powder, at) => [at, used(powder)]));

it.each([
  ["in proportion", 40, [60, 0, 20], [0, 1, 2], [30, 0, 10]],
  ["in whole numbers that add up", 10, [7, 7, 7], [0, 1, 2], [3, 4, 3]],
  ["from its own time alone", 10, [50, 50, 50], [1, 2], [0, 5, 5]],
  ["from the rest where its own time holds too little", 10, [40, 4, 20], [1], [4, 4, 2]],
  ["as far as the run holds it", 10, [3, 2], [0], [3, 2]],
])("takes a session's total %s", (_, total, held, own, parts) => {
  const spread = spreadUsage(used(total), quarters(held), (at) => own.includes(at));
  expect(spread).toEqual(quarters(parts));
});

it("sees when a part would leave a quarter-hour below nothing", () => {
  const fits = (part) => fitsIn(quarters(part), quarters([5, 5]));
  expect([fits([5, 5]), fits([6, 0]), fits([0, 0, 1])]).toEqual([true, false, false]);
});
