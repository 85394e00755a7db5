import type { Measures, Setpoints } from "@/domain/guns/gun";
import type { UnitSystem, Units } from "@/domain/preferences";

export const LB_PER_KG = 2.20462;
export const FT3_PER_M3 = 35.3147;
export const FT2_PER_M2 = 10.7639;
export const UM_PER_MIL = 25.4;

/**
 * A unit as shown. `perStored` of it make one stored unit. It has `decimals` places, and up to
 * `finest` for a small amount; `trim` drops trailing zeros.
 */
type Scale<Name> = {
  unit: Name;
  perStored: number;
  decimals: number;
  finest: number;
  trim: boolean;
};

function fixed<Name extends string>(
  unit: Name,
  perStored: number,
  decimals: number,
  finest = decimals,
): Scale<Name> {
  return { unit, perStored, decimals, finest, trim: false };
}

function trimmed<Name extends string>(...scale: Parameters<typeof fixed<Name>>): Scale<Name> {
  return { ...fixed(...scale), trim: true };
}

function everywhere<Name>(scale: Scale<Name>): Record<UnitSystem, Scale<Name>> {
  return { metric: scale, imperial: scale };
}

/** Stored as kg, m³, kWh, g/s, m³/h, W, kV, mA, %, m², µm and g/cm³; prices are per stored unit. */
const SCALES = {
  mass: { metric: fixed("kg", 1, 2, 3), imperial: fixed("lb", LB_PER_KG, 2, 3) },
  bagMass: { metric: trimmed("g", 1000, 1), imperial: trimmed("oz", 16 * LB_PER_KG, 2) },
  airVolume: { metric: fixed("m3", 1, 2, 3), imperial: fixed("ft3", FT3_PER_M3, 1, 2) },
  energy: everywhere(fixed("kWh", 1, 2, 4)),
  powderFlow: {
    metric: fixed("gPerMin", 60, 0, 1),
    imperial: fixed("lbPerH", 3.6 * LB_PER_KG, 1, 2),
  },
  airFlow: {
    metric: fixed("m3PerH", 1, 1, 2),
    imperial: fixed("ft3PerMin", FT3_PER_M3 / 60, 1, 2),
  },
  airFlowSetpoint: {
    metric: trimmed("m3PerH", 1, 2),
    imperial: trimmed("ft3PerMin", FT3_PER_M3 / 60, 2),
  },
  power: everywhere(fixed("watt", 1, 0, 1)),
  voltage: everywhere(trimmed("kV", 1, 1)),
  percent: everywhere(trimmed("percent", 1, 1)),
  area: { metric: trimmed("m2", 1, 2, 4), imperial: trimmed("ft2", FT2_PER_M2, 2, 3) },
  film: { metric: fixed("um", 1, 0, 1), imperial: fixed("mil", 1 / UM_PER_MIL, 1, 2) },
  density: everywhere(trimmed("gPerCm3", 1, 3)),
  count: everywhere(fixed("none", 1, 0)),
  powderPrice: { metric: fixed("kg", 1, 2, 4), imperial: fixed("lb", 1 / LB_PER_KG, 2, 4) },
  airPrice: {
    metric: fixed("m3", 1, 2, 4),
    imperial: fixed("thousandFt3", 1000 / FT3_PER_M3, 2, 4),
  },
  energyPrice: everywhere(fixed("kWh", 1, 2, 4)),
  areaPrice: { metric: fixed("m2", 1, 2), imperial: fixed("ft2", 1 / FT2_PER_M2, 2) },
};

/** Shops speak of either, whatever their other units are. */
const CURRENT_SCALES = { mA: fixed("mA", 1, 3), uA: fixed("uA", 1000, 0) };

export type QuantityKind = keyof typeof SCALES | "current";
export type PriceKind = Extract<QuantityKind, `${string}Price`>;
type UnitName = (typeof SCALES)[keyof typeof SCALES][UnitSystem]["unit"] | Units["currentUnit"];

export const isPriceKind = (kind: QuantityKind): kind is PriceKind => kind.endsWith("Price");

export const scaleOf = (kind: QuantityKind, units: Units): Scale<UnitName> =>
  kind === "current" ? CURRENT_SCALES[units.currentUnit] : SCALES[kind][units.unitSystem];

export const MEASURE_KINDS = {
  kV: "voltage",
  mA: "current",
  powderGs: "powderFlow",
  airM3h: "airFlow",
  powerW: "power",
} as const satisfies Record<keyof Measures, QuantityKind>;

export const SETPOINT_KINDS = {
  kV: "voltage",
  mA: "current",
  powderFlowPct: "percent",
  airFlowM3h: "airFlowSetpoint",
} as const satisfies Record<keyof Setpoints, QuantityKind>;
