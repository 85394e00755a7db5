import { BLANK_WEIGH_IN, type DepositMethod, type WeighIn } from "@/domain/runs/weigh-in";
import { serialsOf } from "@/scenarios/played";
import { amount, names, runStep } from "@/scenarios/steps/step";

const WEIGH_IN = {
  guns: names.optional(),
  depositedKg: amount.nullish(),
  beforeKg: amount.nullish(),
  afterKg: amount.nullish(),
  filmUm: amount.nullish(),
  parts: amount.nullish(),
  rejects: amount.nullish(),
  areaM2: amount.nullish(),
  densityGcm3: amount.nullish(),
  reclaimedKg: amount.nullish(),
};

function methodOf({ depositedKg, filmUm, afterKg }: Partial<WeighIn>): DepositMethod {
  if (depositedKg != null) return "deposit";
  return filmUm != null && afterKg == null ? "film" : "beforeAfter";
}

export const WEIGH_STEP = runStep("weigh", WEIGH_IN, (runId, { guns, ...typed }, played) =>
  played.shop.workspace.runs.edit(runId, {
    weighIn: { ...BLANK_WEIGH_IN, ...typed, method: methodOf(typed) },
    coatedBy: serialsOf(played, guns ?? [...played.serials.keys()]),
  }),
);
