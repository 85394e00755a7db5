import type { Figure, Wording } from "@/components/wording";
import { type GunState, hasLink, type Setpoints } from "@/domain/guns/gun";
import { MEASURE_KINDS, SETPOINT_KINDS } from "@/domain/units/quantities";

const MEASURED_AS = {
  kV: "kV",
  mA: "mA",
  powderFlowPct: "powderGs",
  airFlowM3h: "airM3h",
} as const;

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
  field: keyof Setpoints,
  state: GunState,
  waiting: number | undefined,
  { t, format }: Wording,
): SetpointView {
  const asked = waiting ?? state.unconfirmed?.[field];
  const value = asked ?? state.setpoints?.[field] ?? null;
  const stale = state.link !== "live";
  const measure = MEASURED_AS[field];
  const reading =
    state.reading &&
    format.amount(MEASURE_KINDS[measure], state.reading[measure], field === "kV" ? 0 : undefined);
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
