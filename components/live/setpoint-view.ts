import type { TunedField } from "@/components/live/tuner";
import type { Figure, Wording } from "@/components/wording";
import { type GunState, hasLink } from "@/domain/guns/gun";
import { MEASURE_KINDS, SETPOINT_KINDS } from "@/domain/units/quantities";
import { denoised } from "@/domain/units/rounding";

export const TUNING_STEPS: Record<TunedField, number> = { kV: 1, mA: 0.001 };

/** The next whole step in that direction: 70.5 kV goes up to 71 and down to 70. */
export function stepFrom(field: TunedField, value: number, direction: -1 | 1): number {
  const steps = denoised(value / TUNING_STEPS[field]);
  const next = direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
  return denoised(next * TUNING_STEPS[field]);
}

type SetpointView = {
  name: string;
  /** What the gun holds, or is about to be told. */
  value: number | null;
  figure: Figure;
  unconfirmed: boolean;
  /** "now 68 kV" */
  reading: string | undefined;
  stale: boolean;
  disabled: boolean;
};

export function setpointView(
  field: TunedField,
  state: GunState,
  waiting: number | undefined,
  { t, format }: Wording,
): SetpointView {
  const asked = waiting ?? state.unconfirmed?.[field];
  const value = asked ?? state.setpoints?.[field] ?? null;
  const stale = state.link !== "live";
  const reading =
    state.reading &&
    format.amount(MEASURE_KINDS[field], state.reading[field], field === "kV" ? 0 : undefined);
  return {
    name: t(`devices.setpoint.${field}`),
    value,
    figure: format.figure(SETPOINT_KINDS[field], value),
    unconfirmed: asked !== undefined,
    reading: reading
      ? t(stale ? "live.setpoint.last" : "live.setpoint.now", { reading })
      : undefined,
    stale,
    disabled: !hasLink(state.link) || state.setpoints === null,
  };
}
