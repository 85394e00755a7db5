export type DepositMethod = "deposit" | "beforeAfter" | "film";

/** What was typed about a rack, in metric. Blank is not 0, and every method keeps its fields. */
export type WeighIn = {
  method: DepositMethod;
  depositedKg: number | null;
  beforeKg: number | null;
  afterKg: number | null;
  filmUm: number | null;
  parts: number | null;
  rejects: number | null;
  /** Of one part. */
  areaM2: number | null;
  densityGcm3: number | null;
  reclaimedKg: number | null;
  targetFilmUm: number | null;
};

export const BLANK_WEIGH_IN: WeighIn = {
  method: "deposit",
  depositedKg: null,
  beforeKg: null,
  afterKg: null,
  filmUm: null,
  parts: null,
  rejects: null,
  areaM2: null,
  densityGcm3: null,
  reclaimedKg: null,
  targetFilmUm: null,
};

const OF_ONE_RACK = [
  "depositedKg",
  "beforeKg",
  "afterKg",
  "filmUm",
  "parts",
  "rejects",
  "reclaimedKg",
] as const;

/** Something was weighed or counted. The other figures describe the job. */
export const hasWeighIn = (weighIn: WeighIn): boolean =>
  OF_ONE_RACK.some((figure) => weighIn[figure] !== null);
