import { placeInJob, runTitle } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { rackDepositKg } from "@/domain/efficiency/deposit";
import type { RunRecord } from "@/domain/runs/run";
import type { DepositMethod, WeighIn } from "@/domain/runs/weigh-in";
import { quantitiesOf } from "@/domain/samples/tally";

export type WeighInField = Exclude<keyof WeighIn, "method">;
export type JobMemory = Pick<WeighIn, "areaM2" | "targetFilmUm">;

export const DEPOSIT_METHODS = ["deposit", "beforeAfter", "film"] as const;

const LEADING: Record<DepositMethod, readonly WeighInField[]> = {
  deposit: ["depositedKg", "parts"],
  beforeAfter: ["beforeKg", "afterKg"],
  film: ["filmUm", "densityGcm3", "parts", "areaM2"],
};

const FOR_ANY_METHOD: readonly WeighInField[] = [
  "parts",
  "rejects",
  "areaM2",
  "reclaimedKg",
  "targetFilmUm",
  "densityGcm3",
];

/** What a method needs, and what may be added to it. */
export function fieldsOfMethod(
  method: DepositMethod,
): Record<"leading" | "optional", readonly WeighInField[]> {
  const leading = LEADING[method];
  return { leading, optional: FOR_ANY_METHOD.filter((name) => !leading.includes(name)) };
}

/** A look at another method takes no deposit away. Two weights that cannot be true do count as filled in. */
export function methodInUse(typed: WeighIn, stored: DepositMethod): DepositMethod {
  const filledIn = (method: DepositMethod): boolean =>
    method === "beforeAfter"
      ? typed.beforeKg !== null && typed.afterKg !== null
      : rackDepositKg({ ...typed, method }) !== null;
  return [typed.method, stored, ...DEPOSIT_METHODS].find(filledIn) ?? typed.method;
}

/** Says where to look, since a refused field may be scrolled away or under another method. */
export function refusedFieldsText(
  refused: readonly WeighInField[],
  shown: DepositMethod,
  { t }: Wording,
): string {
  const names = refused.map((name) => {
    const field = t(`efficiency.weighIn.fields.${name}`);
    const home = DEPOSIT_METHODS.find((method) => LEADING[method].includes(name));
    if (!home || home === shown || FOR_ANY_METHOD.includes(name)) return field;
    const method = t(`efficiency.weighIn.methods.${home}`);
    return t("efficiency.weighIn.underMethod", { field, method });
  });
  return t("efficiency.weighIn.fixFields", { fields: names.join(", ") });
}

type CoatingGun = { serial: string; label: string; coated: boolean };

/** Empty when there is nothing to choose. */
export function coatingGuns(run: RunRecord, { format }: Wording): CoatingGun[] {
  const guns = run.sessions
    .filter((session) => session.state !== "notRecorded")
    .map(({ gun, tally, coated }) => ({
      serial: gun.id,
      label: dotted(gun.name, format.amount("mass", quantitiesOf(tally).powderKg)),
      coated,
    }));
  return guns.length > 1 || guns.some((gun) => !gun.coated) ? guns : [];
}

type Recall = { label: string; values: [keyof JobMemory, number][] };

/** What the job remembers for fields that are still blank, as when it was named after Start. */
export function recallOffer(
  weighIn: WeighIn,
  memory: JobMemory | undefined,
  { t, format }: Wording,
): Recall | null {
  const values = (["areaM2", "targetFilmUm"] as const).flatMap((name): Recall["values"] => {
    const remembered = memory?.[name] ?? null;
    return weighIn[name] === null && remembered !== null ? [[name, remembered]] : [];
  });
  if (values.length === 0) return null;
  const figures = values.map(([name, value]) =>
    format.amount(name === "areaM2" ? "area" : "film", value),
  );
  return { label: t("efficiency.weighIn.recall", { figures: dotted(...figures) }), values };
}

/** "Garden gates · 11 Jan 2027, 11:02" */
export const runCaption = (run: RunRecord, wording: Wording): string =>
  dotted(
    runTitle(run, wording),
    placeInJob(run, wording),
    wording.format.instant("dateTime", run.startedAt),
  );
