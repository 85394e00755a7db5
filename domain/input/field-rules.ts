import {
  type GunIdentity,
  SETPOINT_DECIMALS,
  SETPOINT_MAXIMA,
  type Setpoints,
} from "@/domain/guns/gun";
import { maximaOf } from "@/domain/guns/setpoint-rules";
import type { NumberRule } from "@/domain/input/number-rule";
import { type QuantityKind, SETPOINT_KINDS } from "@/domain/units/quantities";

function optional(kind: QuantityKind, min: number, max: number): NumberRule<false> {
  return { kind, min, max, required: false };
}

const asRequired = (rule: NumberRule): NumberRule<true> => ({ ...rule, required: true });
export const asOptional = (rule: NumberRule): NumberRule<false> => ({ ...rule, required: false });

/** Pass the gun to hold the field to its own maximum, where that is lower. */
export function setpointRule(
  field: keyof Setpoints,
  gun: Pick<GunIdentity, "maxKV" | "maxMA"> | null = null,
): NumberRule<true> {
  const max = maximaOf(gun)[field];
  return {
    kind: SETPOINT_KINDS[field],
    min: 0,
    max,
    required: true,
    decimals: SETPOINT_DECIMALS[field],
    limitedByGun: max < SETPOINT_MAXIMA[field],
  };
}

export const PRICE_RULES = {
  powderPerKg: optional("powderPrice", 0, 10_000),
  airPerM3: optional("airPrice", 0, 100),
  energyPerKWh: optional("energyPrice", 0, 100),
  recoveryPct: optional("percent", 0, 100),
};

export const POWDER_RULES = {
  pricePerKg: PRICE_RULES.powderPerKg,
  densityGcm3: optional("density", 0.5, 10),
};

const WEIGHT = optional("mass", 0, 100_000);
const PART_COUNT = { ...optional("count", 0, 1_000_000), decimals: 0 };

export const WEIGH_IN_RULES = {
  depositedKg: WEIGHT,
  beforeKg: WEIGHT,
  afterKg: WEIGHT,
  filmUm: optional("film", 0, 5000),
  parts: PART_COUNT,
  rejects: PART_COUNT,
  areaM2: optional("area", 0.0001, 10_000),
  densityGcm3: POWDER_RULES.densityGcm3,
  reclaimedKg: WEIGHT,
  targetFilmUm: optional("film", 1, 5000),
};

export const BAG_RULE = optional("bagMass", 0, 50);

export const QUOTE_RULES = {
  parts: asRequired({ ...PART_COUNT, min: 1, max: 10_000_000 }),
  colourChanges: { ...PART_COUNT, max: 10_000 },
  areaM2: asRequired(WEIGH_IN_RULES.areaM2),
  filmUm: asRequired(WEIGH_IN_RULES.targetFilmUm),
  densityGcm3: asRequired(POWDER_RULES.densityGcm3),
  firstPassPct: asRequired(optional("percent", 1, 100)),
};
