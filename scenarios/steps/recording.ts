import { z } from "zod";
import { inStream, serialsOf } from "@/scenarios/played";
import { firstLabels, LABELS, nextLabels } from "@/scenarios/steps/labels";
import { names, runStep, second, step } from "@/scenarios/steps/step";

export const RECORDING_STEPS = [
  step(
    "start",
    { run: z.string(), guns: names, from: second.optional(), ...LABELS },
    (given, played) => {
      const fromAt = given.from === undefined ? undefined : inStream(played, given.from);
      const serials = serialsOf(played, given.guns);
      played.runIds.set(
        given.run,
        played.shop.workspace.recorder.start({ serials, fromAt, ...firstLabels(given) }).runId,
      );
    },
  ),
  runStep("stop", {}, (runId, _, { shop }) => shop.workspace.recorder.stop(runId)),
  runStep("resume", {}, (runId, _, { shop }) => shop.workspace.recorder.resume(runId)),
  runStep("next", { as: z.string(), ...LABELS }, (runId, given, { shop, runIds }) => {
    runIds.set(given.as, shop.workspace.recorder.nextRack(runId, nextLabels(given)).runId);
  }),
] as const;
