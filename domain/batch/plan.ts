import { seenSpraying } from "@/domain/batch/gun-states";
import type { BoothSetup, Recipe } from "@/domain/catalogue/entries";
import {
  type CommandRefusal,
  type Gun,
  type GunState,
  hasLink,
  type Setpoints,
} from "@/domain/guns/gun";
import { atGunResolution, limitBrokenBy } from "@/domain/guns/setpoint-rules";

export const NUDGE_FIELDS = ["kV", "mA", "powderFlowPct"] as const;

export type NudgeField = (typeof NUDGE_FIELDS)[number];

export type BatchAction =
  | { kind: "recipe"; recipe: Recipe }
  | { kind: "setup"; setup: BoothSetup }
  | { kind: "set"; values: Partial<Setpoints> }
  | { kind: "nudge"; field: NudgeField; by: number };

/** Why a batch has nothing to send to a gun. */
type Omission = "notInSetup" | "valuesUnknown" | "changedSince";

export type GunOrder = {
  serial: string;
  /** What the gun last reported, if it ever has. */
  before: Setpoints | null;
  /** Absolute values at the gun's resolution; empty with an omission. */
  change: Partial<Setpoints>;
  omission: Omission | null;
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

function changeFor(action: BatchAction, id: string, gun: GunState): Partial<Setpoints> | Omission {
  switch (action.kind) {
    case "recipe":
      return action.recipe;
    case "setup":
      return action.setup.setpoints[id] ?? "notInSetup";
    case "set":
      return action.values;
    case "nudge": {
      // From the value on its way, or a slow gun would fall a step behind the others.
      const from = gun.unconfirmed?.[action.field] ?? gun.setpoints?.[action.field];
      return from === undefined ? "valuesUnknown" : { [action.field]: from + action.by };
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

export function planBatch(action: BatchAction, guns: readonly Gun[]): BatchPlan {
  const orders = guns.map(({ id, state }): PlannedOrder => {
    const gun = state.get();
    const wanted = changeFor(action, id, gun);
    const omission = typeof wanted === "string" ? wanted : null;
    const change = typeof wanted === "string" ? {} : atGunResolution(wanted);
    return {
      serial: id,
      before: gun.setpoints,
      change,
      omission,
      presetId: presetOf(action)?.id ?? null,
      spraying: gun.link === "live" ? seenSpraying(gun) : null,
      refusal: omission ? null : foreseenRefusal(change, gun),
    };
  });
  return { action, orders };
}

export const isReady = (order: PlannedOrder): boolean => !order.omission && !order.refusal;
