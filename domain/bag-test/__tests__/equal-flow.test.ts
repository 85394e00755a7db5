import { expect, it } from "vitest";
import { equalFlow } from "@/domain/bag-test/equal-flow";

const tests = Object.entries({ A: 0.04, B: 0.06, C: 0.05 }).map(([serial, gsPerPct]) => ({
  serial,
  gsPerPct,
}));
const setTo = (pcts) =>
  Object.entries(pcts).map(([serial, powderFlowPct]) => ({ serial, setpoints: { powderFlowPct } }));

it("shares the same powder equally, and leaves untested guns and those at 0 % alone", () => {
  const former = { serial: "A", gsPerPct: 1 };
  expect(equalFlow([former, ...tests], setTo({ A: 48, B: 48, C: 0, D: 48 }))).toEqual({
    flowGs: expect.closeTo(2.4),
    setpoints: { A: { powderFlowPct: 60 }, B: { powderFlowPct: 40 } },
  });
});

it("asks no more than the weakest gun can give", () => {
  expect(equalFlow(tests, setTo({ A: 95, B: 95 })).setpoints).toEqual({
    A: { powderFlowPct: 100 },
    B: { powderFlowPct: 67 },
  });
});

it("proposes nothing for one tested gun", () => {
  expect(equalFlow(tests, setTo({ A: 40, D: 40 }))).toBeNull();
});
