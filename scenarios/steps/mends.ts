import { z } from "zod";
import type { Mend } from "@/domain/mending/mender";
import { inStream, known, serialsOf } from "@/scenarios/played";
import { firstLabels, LABELS, nextLabels } from "@/scenarios/steps/labels";
import { names, runStep, second, step } from "@/scenarios/steps/step";

/** Stores the mend, and gives the id of its last run. */
async function applied(preview: Promise<Mend>): Promise<number | null> {
  const { after, apply } = await preview;
  await apply();
  return after[after.length - 1]?.id ?? null;
}

export const MEND_STEPS = [
  runStep("ended", {}, (runId, _, { shop }) =>
    applied(shop.workspace.mender.sprayingHadEnded(runId)),
  ),
  runStep("split", { as: z.string(), second, ...LABELS }, async (runId, given, played) => {
    const { runs, mender } = played.shop.workspace;
    const { startedAt = 0, streamAt = 0 } = (await runs.get(runId)) ?? {};
    const at = startedAt + inStream(played, given.second) - streamAt;
    played.runIds.set(given.as, await applied(mender.split(runId, [{ at, ...nextLabels(given) }])));
  }),
  runStep("join", { with: z.string() }, async (runId, given, { shop, runIds }) => {
    const otherId = known(runIds, "run", given.with);
    if (otherId === null) return;
    const joinedId = await applied(shop.workspace.mender.join(runId, otherId));
    runIds.delete(given.with);
    for (const [name, id] of runIds) if (id === runId) runIds.set(name, joinedId);
  }),
  step(
    "claim",
    { run: z.string(), guns: names, from: second, to: second, ...LABELS },
    async (given, played) => {
      const [fromAt, toAt] = [inStream(played, given.from), inStream(played, given.to)];
      const claim = { serials: serialsOf(played, given.guns), fromAt, toAt, ...firstLabels(given) };
      // It stays blank if the claim is refused.
      played.runIds.set(given.run, null);
      played.runIds.set(given.run, await applied(played.shop.workspace.mender.claim(claim)));
    },
  ),
] as const;
