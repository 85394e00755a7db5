import type { NamedRef, Recipe } from "@/domain/catalogue/entries";
import { type CommandRefusal, SETPOINT_FIELDS, type Setpoints } from "@/domain/guns/gun";
import { atGunResolution, holdsAllOf } from "@/domain/guns/setpoint-rules";

export type Request = { change: Partial<Setpoints>; recipe?: NamedRef };

export type Miss = Request & {
  cause: CommandRefusal | { reason: "tooLate" };
  /**
   * `open`: it went out unanswered, so the gun may yet report it, and then it has `landed`.
   * `moot`: the gun held these values already, so that reporting them proves nothing.
   */
  fate: "failed" | "open" | "landed" | "moot";
};

export const changeOf = (requests: readonly Request[]): Partial<Setpoints> =>
  Object.assign({}, ...requests.map(({ change }) => change));

/** What is left to tell once newer values are asked for. A recipe is missed whole or not at all. */
export function missesBeside(misses: readonly Miss[], newer: Partial<Setpoints>): Miss[] {
  return misses.flatMap((miss) => {
    const left = SETPOINT_FIELDS.filter((field) => field in miss.change && !(field in newer));
    if (left.length === 0) return [];
    if (miss.recipe) return miss;
    return { ...miss, change: Object.fromEntries(left.map((one) => [one, miss.change[one]])) };
  });
}

/** The miss in the light of what the gun reports; blank when there is nothing left to tell. */
export function missGiven(miss: Miss, held: Setpoints): Miss | null {
  const holds = holdsAllOf(held, miss.change);
  switch (miss.fate) {
    case "open":
      return holds ? { ...miss, fate: "landed" } : miss;
    case "moot":
      return holds ? miss : { ...miss, fate: "open" };
    case "landed":
      return holds ? miss : null;
    case "failed":
      return holds ? null : miss;
  }
}

/** All that may yet be taken, as one request. A recipe goes as it stands now, or not if it is deleted. */
export function requestToRetry(
  misses: readonly Miss[],
  recipes: readonly Recipe[],
): Request | null {
  const requests = misses.flatMap(({ change, recipe, cause, fate }): Request | [] => {
    if (fate === "landed" || cause.reason === "aboveMaximum") return [];
    if (!recipe) return { change };
    const current = recipes.find(({ id }) => id === recipe.id);
    return current ? { change: atGunResolution(current), recipe: current } : [];
  });
  if (requests.length === 0) return null;
  return { change: changeOf(requests), recipe: requests.find((one) => one.recipe)?.recipe };
}
