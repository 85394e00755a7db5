import { hashOf } from "@/core/random";
import type { NamedRef } from "@/domain/catalogue/entries";
import { SETPOINT_DECIMALS, SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";

export const MIXED = "mixed";

/** What each gun that coated a rack held for 90 % of its powder. */
export type RunSettings = readonly { gun: NamedRef; setpoints: Setpoints }[];

/** The ticked guns that sprayed. A colour change has none. */
export const coatersOf = (run: RunRecord): SessionRecord[] =>
  run.colourChange ? [] : run.sessions.filter(({ coated, tally }) => coated && tally.powder > 0);

/** Blank for mixed settings. */
export function settingsOf(run: RunRecord): RunSettings | null {
  const coaters = coatersOf(run);
  const held = coaters.flatMap(({ gun, setpoints }) => (setpoints ? { gun, setpoints } : []));
  return held.length === coaters.length ? held : null;
}

const textOf = (setpoints: Setpoints): string =>
  SETPOINT_FIELDS.map((field) => setpoints[field].toFixed(SETPOINT_DECIMALS[field])).join();

/**
 * Where all guns hold the same, it does not matter which guns they are. It is a hash, since
 * sixteen guns' own setpoints would double a stored run; only one job's keys need to differ.
 */
export function settingsKeyOf(run: RunRecord): string {
  const settings = settingsOf(run);
  if (!settings) return MIXED;
  const [first, ...others] = new Set(settings.map(({ setpoints }) => textOf(setpoints)));
  if (first === undefined) return "";
  const byGun = settings.map(({ gun, setpoints }) => `${gun.id}=${textOf(setpoints)}`);
  return String(hashOf(others.length === 0 ? first : byGun.sort().join(";")));
}

/** The recipe or booth setup that all those guns were on. */
export function recipeOf(run: RunRecord): NamedRef | null {
  const recipes = coatersOf(run).map(({ recipe }) => (recipe === "mixed" ? null : recipe));
  const [first = null] = recipes;
  return recipes.every((recipe) => recipe?.id === first?.id) ? first : null;
}
