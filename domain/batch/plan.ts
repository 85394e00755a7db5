import { seenSpraying } from "@/domain/batch/gun-states";
import type { BoothSetup, Recipe } from "@/domain/catalogue/entries";
import {
  type CommandRefusal,
  type Gun,
  type GunState,
  hasLink,
  SETPOINT_FIELDS,
  type Setpoints,
} from "@/domain/guns/gun";
import { atGunResolution, headingFor, limitBrokenBy } from "@/domain/guns/setpoint-rules";

export type BatchAction =
  | { kind: "recipe"; recipe: Recipe }
  | { kind: "setup"; setup: BoothSetup }
  | { kind: "set"; values: Partial<Setpoints> }
  | { kind: "nudge"; by: Partial<Setpoints> }
  /** Values worked out for each gun, by serial, under a label that says what they are for. */
  | { kind: "each"; label: string; setpoints: Readonly<Record<string, Partial<Setpoints>>> };

/** Why a batch has nothing to send to a gun. */
type Omission = "notInSetup" | "valuesUnknown" | "changedSince";

export type GunOrder = {
  serial: string;
  /** What the gun last reported, if it ever has. */
  before: Setpoints | null;
  /** Absolute values at the gun's resolution; empty with an omission. */
  change: Partial<Setpoints>;
  omission: Omission | null;
  /** The values that a nudge steps from, or that a restore takes back. Other changes rest on none. */
  basis: Partial<Setpoints> | null;
  /** The recipe or booth setup that these values stand for. */
  presetId: string | null;
};

export type PlannedOrder = GunOrder & {
  /** Blank without data: the gun may still be on. */
  spraying: boolean | null;
  refusal: CommandRefusal | null;
};

/** What the preview shows, and exactly what is then sent. */
export type BatchPlan = { action: BatchAction; orders: readonly PlannedOrder[] };

function nudged(from: Setpoints, by: Partial<Setpoints>): Partial<Setpoints> {
  const fields = SETPOINT_FIELDS.filter((field) => by[field]);
  return Object.fromEntries(fields.map((field) => [field, from[field] + (by[field] ?? 0)]));
}

function changeFor(action: BatchAction, id: string, gun: GunState): Partial<Setpoints> | Omission {
  switch (action.kind) {
    case "recipe":
      return action.recipe;
    case "setup":
      return action.setup.setpoints[id] ?? "notInSetup";
    case "set":
      return action.values;
    case "each":
      return action.setpoints[id] ?? {};
    case "nudge": {
      // From the value on its way, or a slow gun would fall a step behind the others.
      const from = headingFor(gun);
      return from ? nudged(from, action.by) : "valuesUnknown";
    }
  }
}

export function presetOf(action: BatchAction): Recipe | BoothSetup | null {
  if (action.kind === "recipe") return action.recipe;
  return action.kind === "setup" ? action.setup : null;
}

/** Why the gun would not even be asked, as things stand. */
export function foreseenRefusal(change: Partial<Setpoints>, gun: GunState): CommandRefusal | null {
  return (
    limitBrokenBy(change, gun.identity) ?? (hasLink(gun.link) ? null : { reason: "notConnected" })
  );
}

/** `states` are those of `serials`, in the same order. */
export function planFromStates(
  action: BatchAction,
  serials: readonly string[],
  states: readonly GunState[],
): BatchPlan {
  const orders = serials.flatMap((id, index): PlannedOrder | [] => {
    const gun = states[index];
    if (!gun || (action.kind === "each" && !action.setpoints[id])) return [];
    const wanted = changeFor(action, id, gun);
    const omission = typeof wanted === "string" ? wanted : null;
    const change = typeof wanted === "string" ? {} : atGunResolution(wanted);
    return {
      serial: id,
      before: gun.setpoints,
      change,
      omission,
      basis: action.kind === "nudge" ? headingFor(gun) : null,
      presetId: presetOf(action)?.id ?? null,
      spraying: gun.link === "live" ? seenSpraying(gun) : null,
      refusal: omission ? null : foreseenRefusal(change, gun),
    };
  });
  return { action, orders };
}

export const planBatch = (action: BatchAction, guns: readonly Gun[]): BatchPlan =>
  planFromStates(
    action,
    guns.map(({ id }) => id),
    guns.map(({ state }) => state.get()),
  );

export const isReady = (order: PlannedOrder): boolean => !order.omission && !order.refusal;
