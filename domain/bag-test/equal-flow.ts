import { sumOf } from "@/core/numbers";
import { type BagTest, testsOf } from "@/domain/bag-test/bag-test";
import { SETPOINT_MAXIMA, type Setpoints } from "@/domain/guns/gun";

export type EqualFlow = {
  flowGs: number;
  setpoints: Record<string, Pick<Setpoints, "powderFlowPct">>;
};

/**
 * The powder setpoints at which the tested guns give the mean of their present true flows, or as much
 * as the weakest can. A gun at 0 % stays there. Blank unless two guns take part.
 */
export function equalFlow(
  tests: readonly BagTest[],
  guns: readonly { serial: string; setpoints: Setpoints | null }[],
): EqualFlow | null {
  const tested = guns.flatMap(({ serial, setpoints }) => {
    const [gsPerPct, pct] = [testsOf(tests, serial).pop()?.gsPerPct, setpoints?.powderFlowPct];
    return gsPerPct && pct ? { serial, gsPerPct, pct } : [];
  });
  if (tested.length < 2) return null;
  const flowGs = Math.min(
    sumOf(tested, ({ gsPerPct, pct }) => gsPerPct * pct) / tested.length,
    ...tested.map(({ gsPerPct }) => gsPerPct * SETPOINT_MAXIMA.powderFlowPct),
  );
  const entries = tested.map(({ serial, gsPerPct }) => [
    serial,
    { powderFlowPct: Math.max(1, Math.round(flowGs / gsPerPct)) },
  ]);
  return { flowGs, setpoints: Object.fromEntries(entries) };
}
