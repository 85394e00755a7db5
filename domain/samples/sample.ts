import type { Measures } from "@/domain/guns/gun";

/** A kept reading in whole units: 0.1 kV, 1 µA, 0.01 g/s, 0.01 m³/h and 0.1 W. */
export type Sample = {
  /** From its session's start; strictly rising within a session. */
  offsetMs: number;
  voltage: number;
  current: number;
  powder: number;
  air: number;
  power: number;
};

/** Where each measure is kept in a sample, and how many of its units make one. */
export const SAMPLE_CHANNELS = {
  kV: { column: "voltage", scale: 10 },
  mA: { column: "current", scale: 1000 },
  powderGs: { column: "powder", scale: 100 },
  airM3h: { column: "air", scale: 100 },
  powerW: { column: "power", scale: 10 },
} as const satisfies Record<keyof Measures, { column: keyof Sample; scale: number }>;

/** A corrected flow has this many steps to each of a reading's, so that no factor is rounded away. */
export const FINE_STEPS = 10_000;

const { kV, mA, powderGs, airM3h, powerW } = SAMPLE_CHANNELS;

export function measuresOf(sample: Sample): Measures {
  return {
    kV: sample.voltage / kV.scale,
    mA: sample.current / mA.scale,
    powderGs: Math.round(sample.powder * FINE_STEPS) / (powderGs.scale * FINE_STEPS),
    airM3h: sample.air / airM3h.scale,
    powerW: sample.power / powerW.scale,
  };
}
