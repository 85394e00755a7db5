import { type ReactNode, useState } from "react";
import { type Ending, endingsOf } from "@/components/summary/ending-view";
import { useWording } from "@/components/wording";
import { Banner } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import { MendSheet } from "@/screens/mending/mend-sheet";
import { useOffers } from "@/screens/summary/use-offers";

/** Says why the run's end may be wrong, and offers to mend it. Nothing for a run stopped in time. */
export function RunEndings({ run }: { run: RunRecord }): ReactNode {
  const endings = endingsOf(run, useOffers(run), useWording());
  const [chosen, choose] = useState<Ending | null>(null);
  return (
    <>
      {endings.map((ending) => (
        <Banner
          key={ending.doneText}
          testID="run-ending"
          {...ending.notice}
          actions={[{ label: ending.action, onPress: () => choose(ending) }]}
        />
      ))}
      {chosen && (
        <MendSheet
          title={chosen.action}
          confirmLabel={chosen.confirmLabel}
          doneText={chosen.doneText}
          workKey={["end", run.id, chosen.endAt]}
          work={(mender) =>
            chosen.endAt === null
              ? mender.sprayingHadEnded(run.id)
              : mender.endAt(run.id, chosen.endAt)
          }
          onClose={() => choose(null)}
        />
      )}
    </>
  );
}
