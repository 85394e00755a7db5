import { z } from "zod";
import { serialsOf } from "@/scenarios/played";
import { names, runStep, step } from "@/scenarios/steps/step";

export const RECORDING_STEPS = [
  step("start", { run: z.string(), guns: names }, ({ run, guns }, played) => {
    const { runId } = played.shop.workspace.recorder.start({ serials: serialsOf(played, guns) });
    played.runIds.set(run, runId);
  }),
  runStep("stop", {}, (runId, _, { shop }) => shop.workspace.recorder.stop(runId)),
  runStep("resume", {}, (runId, _, { shop }) => shop.workspace.recorder.resume(runId)),
  runStep("next", { as: z.string() }, (runId, { as }, { shop, runIds }) => {
    runIds.set(as, shop.workspace.recorder.nextRack(runId).runId);
  }),
] as const;
