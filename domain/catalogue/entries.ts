import type { Setpoints } from "@/domain/guns/gun";

export const NAME_MAX_LENGTH = 40;
export const FAVOURITES_MAX = 8;

export type Device = {
  /** The serial number: a gun is known by it, and `bleId` is only a hint. */
  id: string;
  bleId: string;
  name: string;
  firmware: string;
  favourite: boolean;
  lastSeenAt: number | null;
};

export type Recipe = Setpoints & { id: string; name: string };

export type GunGroup = { id: string; name: string; deviceIds: readonly string[] };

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
};
