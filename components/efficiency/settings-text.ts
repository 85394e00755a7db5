import { gunNames } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { groupBy } from "@/domain/analysis/grouping";
import { SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import type { RunSettings } from "@/domain/runs/run-settings";
import { SETPOINT_KINDS } from "@/domain/units/quantities";

type Field = keyof Setpoints;
type Others = readonly (RunSettings | null)[];

/** What these settings give that gun, or would: one value for all guns is any gun's. */
function valueFor(settings: RunSettings, serial: string, field: Field): number | undefined {
  const own = settings.find(({ gun }) => gun.id === serial);
  const [only, ...more] = new Set(settings.map(({ setpoints }) => setpoints[field]));
  return own?.setpoints[field] ?? (more.length === 0 ? only : undefined);
}

const gunsApart = (settings: RunSettings, others: Others, field: Field): RunSettings =>
  settings.filter(({ gun, setpoints }) =>
    others.some((other) => {
      const theirs = valueFor(other ?? [], gun.id, field);
      return theirs !== undefined && theirs !== setpoints[field];
    }),
  );

/** "41% powder", or "60–70 kV" where the guns differ. */
function valuesText(guns: RunSettings, field: Field, { t, format }: Wording): string {
  const values = guns.map(({ setpoints }) => setpoints[field]);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const kind = SETPOINT_KINDS[field];
  const from = low < high ? `${format.figure(kind, low).value}–` : "";
  return t(`efficiency.setpoints.${field}`, { value: from + format.amount(kind, high) });
}

/** A range says nothing where other settings have the same one, so each value names its guns. */
function byValueText(guns: RunSettings, field: Field, wording: Wording): string {
  return groupBy(guns, ({ setpoints }) => setpoints[field])
    .map((own) =>
      wording.t("efficiency.setpoints.ofGuns", {
        guns: own.map(({ gun }) => gun.name).join(", "),
        values: valuesText(own, field, wording),
      }),
    )
    .join("; ");
}

/** Only what sets these settings apart from the others; all of them where nothing does. */
export function settingsText(
  settings: RunSettings | null,
  others: Others,
  wording: Wording,
): string {
  if (!settings) return wording.t("efficiency.mixed");
  const differences = SETPOINT_FIELDS.flatMap((field) => {
    const apart = gunsApart(settings, others, field);
    if (apart.length === 0) return [];
    const values = valuesText(apart, field, wording);
    const alike = others.flatMap((other) => {
      const theirs = other?.filter(({ gun }) => apart.some((one) => one.gun.id === gun.id)) ?? [];
      return theirs.length > 0 && valuesText(theirs, field, wording) === values ? [other] : [];
    });
    const telling = gunsApart(settings, alike, field);
    if (telling.length > 0) return byValueText(telling, field, wording);
    return apart.length === settings.length
      ? values
      : wording.t("efficiency.setpoints.ofGuns", { guns: gunNames(apart, wording), values });
  });
  return differences.length > 0
    ? dotted(...differences)
    : dotted(...SETPOINT_FIELDS.map((field) => valuesText(settings, field, wording)));
}
