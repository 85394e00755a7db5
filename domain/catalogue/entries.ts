import type { Setpoints } from "@/domain/guns/gun";

export const FAVOURITES_MAX = 8;

export type Recipe = Setpoints & { id: string; name: string };

export type GunGroup = {
  id: string;
  name: string;
  serials: readonly string[];
  /** Its booth's own recovery share, in place of the shop's. */
  recoveryPct?: number;
};

/** Each gun's own setpoints under one name. */
export type BoothSetup = {
  id: string;
  name: string;
  groupId: string;
  setpoints: Readonly<Record<string, Setpoints>>;
};

export type Powder = {
  id: string;
  name: string;
  pricePerKg: number | null;
  densityGcm3: number | null;
  /** 0 for a powder that is sprayed to waste. */
  recoveryPct?: number;
};

/** Something's id with the name that it had at the time, which later edits do not change. */
export type NamedRef = { id: string; name: string };
