import { quotient } from "@/core/numbers";
import type { WeighIn } from "@/domain/runs/weigh-in";

/** Rejects were coated too, so they count. */
export function coatedAreaM2({ parts, areaM2 }: WeighIn): number | null {
  return parts === null || areaM2 === null ? null : parts * areaM2;
}

/** What one micrometre of film weighs over the whole rack. */
function kgPerUm(weighIn: WeighIn): number | null {
  const areaM2 = coatedAreaM2(weighIn);
  if (!areaM2 || weighIn.densityGcm3 === null) return null;
  return (areaM2 * weighIn.densityGcm3) / 1000;
}

const FILM_NEEDS = ["parts", "areaM2", "densityGcm3"] as const;

/** What is missing to turn a film into a weight, or a weight into a film. 0 parts are none. */
export const missingForFilm = (weighIn: WeighIn): (typeof FILM_NEEDS)[number][] =>
  FILM_NEEDS.filter((name) => !weighIn[name]);

export function filmMassKg(weighIn: WeighIn, filmUm: number | null): number | null {
  const perUm = kgPerUm(weighIn);
  return perUm === null || filmUm === null ? null : perUm * filmUm;
}

export function meanFilmUm(weighIn: WeighIn, depositedKg: number | null): number | null {
  return quotient(depositedKg, kgPerUm(weighIn));
}

/** The whole rack's deposit by the chosen method; blank until that method has all it needs. */
export function rackDepositKg(weighIn: WeighIn): number | null {
  const { beforeKg, afterKg } = weighIn;
  switch (weighIn.method) {
    case "deposit":
      return weighIn.depositedKg;
    case "beforeAfter":
      return beforeKg === null || afterKg === null || afterKg < beforeKg
        ? null
        : afterKg - beforeKg;
    case "film":
      return filmMassKg(weighIn, weighIn.filmUm);
  }
}
