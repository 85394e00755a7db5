import type { Cancel, Signal } from "@/core/signal";

/** What a gun was told. kV and mA are limits, so readings below them are normal. */
export type Setpoints = { kV: number; mA: number; powderFlowPct: number; airFlowM3h: number };

/** What a gun measures. */
export type Measures = { kV: number; mA: number; powderGs: number; airM3h: number; powerW: number };

export type Reading = Measures & {
  /** Changes whenever the gun's tick starts again from zero. */
  boot: number;
  tickMs: number;
};

export type GunIdentity = { serial: string; firmware: string; maxKV: number; maxMA: number };

export const SETPOINT_MAXIMA: Setpoints = { kV: 100, mA: 0.2, powderFlowPct: 100, airFlowM3h: 50 };
export const SETPOINT_DECIMALS: Setpoints = { kV: 1, mA: 3, powderFlowPct: 0, airFlowM3h: 2 };
export const SETPOINT_FIELDS = ["kV", "mA", "powderFlowPct", "airFlowM3h"] as const;

/** `silent` is connected without fresh readings; `connecting` and `offline` have no link. */
type GunLinkState = "live" | "silent" | "connecting" | "offline";

export const hasLink = (link: GunLinkState): boolean => link === "live" || link === "silent";

/** The last known values stay when the link goes: a gun with no data never reads 0. */
export type GunState = {
  link: GunLinkState;
  identity: GunIdentity | null;
  /** As the gun last reported them; the same object until a value changes. */
  setpoints: Setpoints | null;
  /** Sent and not yet confirmed. */
  unconfirmed: Partial<Setpoints> | null;
  reading: Reading | null;
  /** When its last reading came; until it has sent one, when it was first reached. */
  lastSeenAt: number | null;
};

export type CommandRefusal =
  | { reason: "noEcho" }
  | { reason: "notConnected" }
  | { reason: "aboveMaximum"; field: keyof Setpoints; maximum: number }
  | { reason: "belowZero"; field: keyof Setpoints }
  | { reason: "refusedByGun" };

export type CommandOutcome =
  | { status: "applied"; setpoints: Setpoints }
  | ({ status: "notApplied" } & CommandRefusal)
  | { status: "replaced" };

export type Gun = {
  /** Its serial number. */
  id: string;
  state: Signal<GunState>;
  /** Every valid reading, as it arrives. */
  onReading(listener: (reading: Reading) => void): Cancel;
  /** The last minute of readings, oldest first, each with its wall-clock arrival. */
  recentReadings(): readonly { at: number; reading: Reading }[];
  /** The one confirmed-command path. It never rejects. */
  send(change: Partial<Setpoints>): Promise<CommandOutcome>;
};

export const isSpraying = (measures: Measures): boolean => measures.powderGs > 0;
