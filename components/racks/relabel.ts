import type { Powder } from "@/domain/catalogue/entries";
import type { RackPlan } from "@/domain/recording/recorder";
import type { RunEdit, RunRecord } from "@/domain/runs/run";

/** The edit for a new job name or powder. It never touches prices. */
export function relabelEdit(run: RunRecord, plan: RackPlan, powders: readonly Powder[]): RunEdit {
  const { job, powderId } = plan;
  if (powderId === (run.powder?.id ?? null)) return { job };
  const before = powders.find(({ id }) => id === run.powder?.id);
  const powder = powders.find(({ id }) => id === powderId);
  const held = run.weighIn.densityGcm3;
  // A density that came with the old powder goes with it; one that was typed stays.
  const typed = held !== null && held !== before?.densityGcm3;
  const densityGcm3 = typed ? held : (powder?.densityGcm3 ?? held);
  return {
    job,
    powder: powder ? { id: powder.id, name: powder.name } : null,
    weighIn: { ...run.weighIn, densityGcm3 },
  };
}
