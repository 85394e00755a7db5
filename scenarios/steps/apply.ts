import { z } from "zod";
import { planBatch } from "@/domain/batch/plan";
import { serialsOf } from "@/scenarios/played";
import { amount, names, step } from "@/scenarios/steps/step";

const RECIPE = {
  id: z.string(),
  guns: names.min(1),
  kV: amount.optional(),
  mA: amount.optional(),
  powderFlowPct: amount.optional(),
  airFlowM3h: amount.optional(),
};

/** A value that the step leaves out is the one that its first gun holds. */
export const APPLY_STEP = step("apply", RECIPE, async ({ id, guns, ...given }, played) => {
  const { workspace, booth } = played.shop;
  const serials = serialsOf(played, guns);
  const held = booth.gun(serials[0] ?? "").setpoints();
  const recipe = await workspace.recipes.save({ ...held, ...given, id, name: id });
  const sender = workspace.batches.of(id);
  sender.watch((batch) => {
    const answered = guns.flatMap((name, index) => {
      const status = batch?.results[index]?.outcome?.status;
      return status ? [[name, status === "applied" ? status : "notApplied"] as const] : [];
    });
    played.commands[id] = Object.fromEntries(answered);
  });
  sender.send(planBatch({ kind: "recipe", recipe }, serials.map(workspace.fleet.gun)));
});
