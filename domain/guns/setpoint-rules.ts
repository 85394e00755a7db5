import {
  type CommandRefusal,
  type GunIdentity,
  type GunState,
  SETPOINT_DECIMALS,
  SETPOINT_FIELDS,
  SETPOINT_MAXIMA,
  type Setpoints,
} from "@/domain/guns/gun";

/** The app's own limits, or the gun's where those are lower. */
export function maximaOf(identity: Pick<GunIdentity, "maxKV" | "maxMA"> | null): Setpoints {
  if (!identity) return SETPOINT_MAXIMA;
  return {
    ...SETPOINT_MAXIMA,
    kV: Math.min(SETPOINT_MAXIMA.kV, identity.maxKV),
    mA: Math.min(SETPOINT_MAXIMA.mA, identity.maxMA),
  };
}

/** Keeps the setpoint fields alone, each at the resolution that a gun takes. */
export function atGunResolution(change: Partial<Setpoints>): Partial<Setpoints> {
  const rounded: Partial<Setpoints> = {};
  for (const field of SETPOINT_FIELDS) {
    const value = change[field];
    const scale = 10 ** SETPOINT_DECIMALS[field];
    // Adding 0 turns a rounded -0 into 0.
    if (value !== undefined) rounded[field] = Math.round(value * scale) / scale + 0;
  }
  return rounded;
}

export function limitBrokenBy(
  change: Partial<Setpoints>,
  identity: GunIdentity | null,
): CommandRefusal | null {
  const maxima = maximaOf(identity);
  for (const field of SETPOINT_FIELDS) {
    const value = change[field] ?? 0;
    if (value > maxima[field]) return { reason: "aboveMaximum", field, maximum: maxima[field] };
    if (value < 0 || Number.isNaN(value)) return { reason: "belowZero", field };
  }
  return null;
}

export function holdsAllOf(held: Setpoints, change: Partial<Setpoints>): boolean {
  return SETPOINT_FIELDS.every((field) => (change[field] ?? held[field]) === held[field]);
}

/** What `held` has for the fields of `change`. */
export function sameFieldsOf(
  held: Partial<Setpoints>,
  change: Partial<Setpoints>,
): Partial<Setpoints> {
  const fields = SETPOINT_FIELDS.filter((field) => change[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, held[field]]));
}

/** What the gun will hold once it has taken the command on its way. */
export const headingFor = ({ setpoints, unconfirmed }: GunState): Setpoints | null =>
  setpoints && { ...setpoints, ...unconfirmed };
