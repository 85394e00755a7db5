import type { Random } from "@/core/random";
import type { Measures, Setpoints } from "@/domain/guns/gun";

const GRAMS_A_SECOND_PER_PERCENT = 3.3 / 60;
const CLOGGED_SHARE = 0.55;
const IDLE_W = 10;

export type SprayConditions = { trigger: "auto" | "on" | "off"; clogged: boolean };

/** Gives the measures of the next second. */
type SprayModel = (setpoints: Setpoints, conditions: SprayConditions) => Measures;

export function createSprayModel(random: Random): SprayModel {
  const pumpWear = random.between(0.97, 1.03);
  const dutyCycle = random.between(0.6, 0.85);
  let pulled = false;
  let secondsLeft = 0;
  let stroke = random.between(0, 2 * Math.PI);

  const noisy = (value: number, share: number): number =>
    value * random.between(1 - share, 1 + share);

  return (setpoints, { trigger, clogged }) => {
    if (secondsLeft <= 0) {
      pulled = !pulled;
      secondsLeft = random.between(30, 50) * (pulled ? dutyCycle : 1 - dutyCycle);
    }
    secondsLeft -= 1;
    if (trigger === "off" || (trigger === "auto" && !pulled)) {
      return { kV: 0, mA: 0, powderGs: 0, airM3h: 0, powerW: noisy(IDLE_W, 0.03) };
    }

    // Current rises as the gun nears the part; once it meets its limit, the voltage gives way.
    stroke += random.between(0.3, 0.6);
    const freeMA = noisy(setpoints.kV * (0.0007 + 0.0004 * Math.sin(stroke)), 0.04);
    const sag = freeMA > setpoints.mA ? Math.sqrt(setpoints.mA / freeMA) : 1;
    const kV = setpoints.kV * sag * random.between(0.98, 1);
    const mA = Math.min(freeMA, setpoints.mA);
    const flow = setpoints.powderFlowPct * GRAMS_A_SECOND_PER_PERCENT * pumpWear;
    return {
      kV,
      mA,
      powderGs: noisy(clogged ? flow * CLOGGED_SHARE : flow, 0.025),
      airM3h: noisy(setpoints.airFlowM3h, 0.02),
      powerW: noisy(26 + kV * mA + setpoints.powderFlowPct * 0.03, 0.02),
    };
  };
}
