import { NO_PRICES } from "@/domain/costs/prices";
import { nameKey } from "@/domain/input/text-rule";
import { UNLABELLED } from "@/domain/jobs/relabel";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";

const SPAN_MS = 250_000;
const POWDER_ONLY = { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 };

export const jobRef = (name) => (name ? { id: nameKey(name), name } : null);

/** A 250 s session that sprayed this much, at 4.5 m³/h and 40 W. */
export function sprayingSession(id, powderKg, changes = {}) {
  return {
    id,
    gun: { id: `gun-${id}`, name: `A${id}` },
    state: "completed",
    startedAt: 0,
    endedAt: SPAN_MS,
    firstSampleAt: 0,
    lastSampleAt: SPAN_MS,
    samples: 251,
    tally: {
      powder: Math.round(powderKg * 1e8),
      air: 450 * SPAN_MS,
      energy: 400 * SPAN_MS,
      countedMs: SPAN_MS,
      sprayingMs: SPAN_MS,
    },
    span: { fromAt: 0, toAt: SPAN_MS, zeroMs: 0 },
    flowFactor: 1,
    lowFlowMs: 0,
    unknownGap: false,
    setpoints: null,
    recipe: null,
    coated: true,
    didNotSpray: false,
    ...changes,
  };
}

/** A completed run of these sessions, or of one session for each mass. Only powder costs: 10 a kg. */
export function weighedRun(guns, weighIn = {}, changes = {}) {
  return {
    id: 1,
    group: null,
    ...UNLABELLED,
    job: jobRef("Garden gates"),
    rack: null,
    startedAt: 0,
    streamAt: 0,
    endedAt: SPAN_MS,
    cutOff: false,
    mended: false,
    weighIn: { ...BLANK_WEIGH_IN, ...weighIn },
    note: "",
    deleted: { sessions: 0, coatedKg: 0, hidPowder: false },
    sessions: guns.map((gun, at) => (typeof gun === "number" ? sprayingSession(at + 1, gun) : gun)),
    ...changes,
    prices: { ...NO_PRICES, ...(changes.prices ?? POWDER_ONLY) },
  };
}

/** The rack that the manual works through. */
export const manualRack = () =>
  weighedRun(
    [2, 2, 1],
    {
      method: "beforeAfter",
      beforeKg: 148.2,
      afterKg: 151.2,
      parts: 25,
      rejects: 5,
      areaM2: 1,
      densityGcm3: 1.5,
      reclaimedKg: 1.5,
      targetFilmUm: 70,
    },
    { prices: { currency: "EUR", powderPerKg: 10, airPerM3: 0.04, energyPerKWh: 0.3 } },
  );
