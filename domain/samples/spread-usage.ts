import { sumOf } from "@/core/numbers";
import { emptyTally, type Tally } from "@/domain/samples/tally";

export type Quarters = ReadonlyMap<number, Tally>;

const AMOUNTS = ["powder", "air", "energy", "countedMs"] as const;

/** Whether each quarter-hour of `whole` holds what `part` would take from it. */
export const fitsIn = (part: Quarters, whole: Quarters): boolean =>
  [...part].every(([at, used]) =>
    AMOUNTS.every((name) => used[name] <= (whole.get(at)?.[name] ?? 0)),
  );

/**
 * A session's likely part of its run's quarter-hours, in proportion to what each holds. The parts
 * add up to its total exactly. Those outside its own time give only what the others lack.
 */
export function spreadUsage(total: Tally, run: Quarters, isOwn: (at: number) => boolean): Quarters {
  const rows = [...run].map(([at, held]) => ({ at, held, part: emptyTally() }));
  const groups = [true, false].map((own) => rows.filter(({ at }) => isOwn(at) === own));
  for (const name of AMOUNTS) {
    let left = total[name];
    for (const group of groups) {
      let pool = sumOf(group, ({ held }) => held[name]);
      for (const { held, part } of group) {
        part[name] = left >= pool ? held[name] : Math.round(left * (held[name] / pool));
        left -= part[name];
        pool -= held[name];
      }
    }
  }
  return new Map(rows.map(({ at, part }) => [at, part]));
}
