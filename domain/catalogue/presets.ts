import { createSignal, type Signal } from "@/core/signal";
import type { BoothSetup, NamedRef, Recipe } from "@/domain/catalogue/entries";
import { SETPOINT_DECIMALS, SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import type { Catalogues, Stored } from "@/domain/ports/catalogue";

/** Recipes and booth setups, which count alike for badges and comparisons. */
export type PresetBook = {
  recipes: readonly Recipe[];
  setups: readonly BoothSetup[];
  /**
   * By device, the presets sent to it, the latest first. It only decides among presets with the same
   * values, and goes back beyond the latest because a gun may not have taken that one.
   */
  preferred: Readonly<Record<string, readonly string[]>>;
};

export type Presets = Signal<PresetBook> & {
  /** Call when a recipe or a setup is sent to these guns. */
  prefer(serials: readonly string[], presetId: string): void;
};

export const sameSetpoints = (a: Setpoints, b: Setpoints): boolean =>
  SETPOINT_FIELDS.every(
    (field) => Math.abs(a[field] - b[field]) < 10 ** -SETPOINT_DECIMALS[field] / 2,
  );

/** The preset whose values a gun reports; blank when it holds none. */
export function presetHeld(book: PresetBook, serial: string, held: Setpoints): NamedRef | null {
  const matches = [
    ...book.recipes.filter((recipe) => sameSetpoints(recipe, held)),
    ...book.setups.filter((setup) => {
      const own = setup.setpoints[serial];
      return own !== undefined && sameSetpoints(own, held);
    }),
  ];
  const sent = book.preferred[serial]?.find((id) => matches.some((match) => match.id === id));
  const preset = matches.find((match) => match.id === sent) ?? matches[0];
  return preset ? { id: preset.id, name: preset.name } : null;
}

export function createPresets(
  { recipes, setups }: Pick<Catalogues, "recipes" | "setups">,
  stored: Stored<PresetBook["preferred"]>,
): Presets {
  const book = createSignal<PresetBook>({
    recipes: recipes.get(),
    setups: setups.get(),
    preferred: stored.get(),
  });
  recipes.watch((next) => book.set({ ...book.get(), recipes: next }));
  setups.watch((next) => book.set({ ...book.get(), setups: next }));
  return {
    get: book.get,
    watch: book.watch,
    prefer(serials, presetId) {
      const earlier = (serial: string): string[] =>
        (book.get().preferred[serial] ?? []).filter(
          (id) => id !== presetId && (recipes.find(id) ?? setups.find(id)),
        );
      const change = Object.fromEntries(serials.map((id) => [id, [presetId, ...earlier(id)]]));
      book.set({ ...book.get(), preferred: { ...book.get().preferred, ...change } });
      // A tie-break that was not stored must not hold up a command, or fail it.
      stored.update(change).catch(() => undefined);
    },
  };
}

/** The ids of the presets that were sent to these guns, the latest first. */
export function recentPresets({ preferred }: PresetBook, serials: readonly string[]): string[] {
  const sent = serials.flatMap((serial) =>
    (preferred[serial] ?? []).map((id, ago) => ({ id, ago })),
  );
  return [...new Set(sent.sort((a, b) => a.ago - b.ago).map(({ id }) => id))];
}
