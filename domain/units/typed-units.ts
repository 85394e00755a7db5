import {
  FT2_PER_M2,
  FT3_PER_M3,
  LB_PER_KG,
  type QuantityKind,
  UM_PER_MIL,
} from "@/domain/units/quantities";

/** Spellings, and how many of that unit make one stored unit. */
type Spellings = readonly (readonly [spellings: string, perStored: number])[];

const MASS: Spellings = [
  ["kg kilo kilogram", 1],
  ["g gr gram", 1000],
  ["lb pound", LB_PER_KG],
  ["oz ounce", 16 * LB_PER_KG],
];
const AIR_VOLUME: Spellings = [
  ["m3 nm3 cbm", 1],
  ["l litre liter", 1000],
  ["ft3 cuft cf scf", FT3_PER_M3],
  ["1000ft3 1000cuft mcf", FT3_PER_M3 / 1000],
];
const ENERGY: Spellings = [
  ["kwh", 1],
  ["wh", 1000],
  ["mwh", 0.001],
];
const AREA: Spellings = [
  ["m2 sqm qm", 1],
  ["dm2", 100],
  ["cm2 sqcm", 10_000],
  ["mm2", 1_000_000],
  ["ft2 sqft sf", FT2_PER_M2],
  ["in2 sqin", 144 * FT2_PER_M2],
];
const AIR_FLOW: Spellings = [
  ["m3/h m3/hr nm3/h", 1],
  ["l/min nl/min lpm", 1000 / 60],
  ["ft3/min cfm scfm", FT3_PER_M3 / 60],
  ["ft3/h cfh scfh", FT3_PER_M3],
];

const pricePer = (amounts: Spellings): Spellings =>
  amounts.map(([names, perStored]) => [names.replace(/\S+/g, "/$&"), 1 / perStored]);

const TYPED_UNITS: Record<QuantityKind, Spellings> = {
  mass: MASS,
  bagMass: MASS,
  airVolume: AIR_VOLUME,
  energy: ENERGY,
  powderFlow: [
    ["g/s", 1],
    ["g/min", 60],
    ["kg/h", 3.6],
    ["lb/h lb/hr", 3.6 * LB_PER_KG],
  ],
  airFlow: AIR_FLOW,
  airFlowSetpoint: AIR_FLOW,
  power: [["w watt", 1]],
  voltage: [
    ["kv kilovolt", 1],
    ["v volt", 1000],
  ],
  current: [
    ["ma milliamp", 1],
    ["ua microamp", 1000],
  ],
  percent: [["% percent pct", 1]],
  area: AREA,
  film: [
    ["um u micron", 1],
    ["mm", 0.001],
    ["mil thou", 1 / UM_PER_MIL],
  ],
  density: [
    ["g/cm3 g/cc g/ml kg/l kg/dm3", 1],
    ["kg/m3 g/l", 1000],
  ],
  count: [["pc piece part", 1]],
  powderPrice: pricePer(MASS),
  airPrice: pricePer(AIR_VOLUME),
  energyPrice: pricePer(ENERGY),
  areaPrice: pricePer(AREA),
};

/** "Sq. Ft.", "µA" and "per m³" become "sqft", "ua" and "/m3". */
export function unitKey(unit: string): string {
  return unit
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\bper\b/, "/")
    .replace(/μ/g, "u")
    .replace(/[ .,^]/g, "");
}

/** How many of the unit with this key make one stored unit; blank for a unit of another kind. */
export function perStoredOf(kind: QuantityKind, key: string): number | null {
  const singular = key.replace(/s(?=\/|$)/, "");
  const spells = (names: string): boolean =>
    names.split(" ").some((name) => name === key || name === singular);
  return TYPED_UNITS[kind].find(([names]) => spells(names))?.[1] ?? null;
}
