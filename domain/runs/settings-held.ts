import type { NamedRef } from "@/domain/catalogue/entries";
import { sameSetpoints } from "@/domain/catalogue/presets";
import type { Setpoints } from "@/domain/guns/gun";

const DOMINANT_TENTHS = 9;

/** The recipe or booth setup is only a label: naming setpoints changes none. */
export type Settings = { setpoints: Setpoints; recipe: NamedRef | null };
export type SettingsChange = Settings & { powderSoFar: number };
type Stretch = Settings & { powder: number };

const powderOf = (stretches: readonly Stretch[]): number =>
  stretches.reduce((sum, { powder }) => sum + powder, 0);

/** The name that most of the powder went by. */
function labelOf(stretches: readonly Stretch[]): NamedRef | null {
  const names = stretches.flatMap(({ recipe }) => recipe ?? []);
  const under = ({ id }: NamedRef): number =>
    powderOf(stretches.filter(({ recipe }) => recipe?.id === id));
  return names.sort((a, b) => under(b) - under(a))[0] ?? null;
}

/** The setpoints that a session held for 90 % of its powder; blank when the gun never told any. */
export function settingsHeld(
  changes: readonly SettingsChange[],
  totalPowder: number,
): Settings | "mixed" | null {
  const stretches = changes.map(({ setpoints, recipe, powderSoFar }, index) => ({
    setpoints,
    recipe,
    powder: (changes[index + 1]?.powderSoFar ?? totalPowder) - powderSoFar,
  }));
  for (const { setpoints } of stretches) {
    const alike = stretches.filter((other) => sameSetpoints(other.setpoints, setpoints));
    if (powderOf(alike) * 10 >= totalPowder * DOMINANT_TENTHS) {
      return { setpoints, recipe: labelOf(alike) };
    }
  }
  return stretches.length === 0 ? null : "mixed";
}

/** Editing or deleting a recipe changes no gun, so it is still on what it was recorded with. */
export const isChange = (before: Settings | undefined, { setpoints, recipe }: Settings): boolean =>
  !before ||
  !sameSetpoints(before.setpoints, setpoints) ||
  (recipe !== null && recipe.id !== before.recipe?.id);
