import type { Wording } from "@/components/wording";
import { isTriggered } from "@/domain/flow/flow-flag";
import type { GunState, Measures } from "@/domain/guns/gun";

/** A level moves in steps of about three points, so that noise in a steady flow redraws little. */
const LEVEL_STEPS = 50;

export const levelOf = (reading: Measures | null, fullScaleGs: number): number | null =>
  reading && Math.ceil((reading.powderGs / fullScaleGs) * LEVEL_STEPS) / LEVEL_STEPS;

/** Without a dot between the two, for which a phone's tile has no room. */
function chargeText(
  { kV, mA }: Pick<Measures, "kV" | "mA">,
  { format }: Wording,
  kVDecimals?: number,
): string {
  return `${format.amount("voltage", kV, kVDecimals)} ${format.amount("current", mA)}`;
}

/** "68 kV 0.061 mA" */
export const readingsText = (reading: Measures, wording: Wording): string =>
  chargeText(reading, wording, 0);

type LiveText = (state: GunState, wording: Wording) => string;

/** React asks for a text several times a reading, so each is kept until its source changes. */
function textOf<Source extends object>(
  pick: (state: GunState) => Source | null,
  write: (source: Source, wording: Wording) => string,
): LiveText {
  const written = new WeakMap<Source, { wording: Wording; text: string }>();
  return (state, wording) => {
    const source = pick(state);
    if (!source) return "";
    const known = written.get(source);
    if (known?.wording === wording) return known.text;
    const text = write(source, wording);
    written.set(source, { wording, text });
    return text;
  };
}

const flowSetpoint = textOf(
  (state) => state.setpoints,
  ({ powderFlowPct }, { format }) => format.amount("percent", powderFlowPct),
);

/** The figures of a gun whose data is flowing. */
export const LIVE_TEXTS = {
  flow: textOf(
    (state) => state.reading,
    ({ powderGs }, { format }) => format.figure("powderFlow", powderGs).value,
  ),
  aside: (state, wording) =>
    state.reading && isTriggered(state.reading)
      ? flowSetpoint(state, wording)
      : wording.t("groups.tile.idle"),
  readings: textOf((state) => state.reading, readingsText),
  set: textOf(
    (state) => state.setpoints,
    (setpoints, wording) =>
      wording.t("groups.tile.set", { values: chargeText(setpoints, wording) }),
  ),
} satisfies Record<string, LiveText>;
