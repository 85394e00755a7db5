import { gunNames } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import type { RunSettings } from "@/domain/runs/run-settings";
import { SETPOINT_KINDS } from "@/domain/units/quantities";

type Field = keyof Setpoints;

/** What these settings give that gun, or would: one value for all guns is any gun's. */
function valueFor(settings: RunSettings, serial: string, field: Field): number | undefined {
  const own = settings.find(({ gun }) => gun.id === serial);
  const [only, ...more] = new Set(settings.map(({ setpoints }) => setpoints[field]));
  return own?.setpoints[field] ?? (more.length === 0 ? only : undefined);
}

/** "41% powder", or "60–70 kV" where the guns differ. */
function valuesText(guns: RunSettings, field: Field, { t, format }: Wording): string {
  const values = guns.map(({ setpoints }) => setpoints[field]);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const kind = SETPOINT_KINDS[field];
  const from = low < high ? `${format.figure(kind, low).value}–` : "";
  return t(`efficiency.setpoints.${field}`, { value: from + format.amount(kind, high) });
}

/** Only what sets these settings apart from the others; all of them where nothing does. */
export function settingsText(
  settings: RunSettings | null,
  others: readonly (RunSettings | null)[],
  wording: Wording,
): string {
  if (!settings) return wording.t("efficiency.mixed");
  const differences = SETPOINT_FIELDS.flatMap((field) => {
    const apart = settings.filter(({ gun, setpoints }) =>
      others.some((other) => {
        const theirs = valueFor(other ?? [], gun.id, field);
        return theirs !== undefined && theirs !== setpoints[field];
      }),
    );
    if (apart.length === 0) return [];
    const values = valuesText(apart, field, wording);
    return apart.length === settings.length
      ? values
      : wording.t("efficiency.setpoints.ofGuns", { guns: gunNames(apart, wording), values });
  });
  return differences.length > 0
    ? dotted(...differences)
    : dotted(...SETPOINT_FIELDS.map((field) => valuesText(settings, field, wording)));
}
