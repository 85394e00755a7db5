import type { ReactNode } from "react";
import { costView } from "@/components/runs/cost-view";
import { CostHero, CostRows } from "@/components/summary/cost-breakdown";
import { netCostView } from "@/components/summary/net-cost-view";
import { useWording } from "@/components/wording";
import { AppText } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";

/** A run's three costs. Where powder was reclaimed, it leads with what is left of them. */
export function RunCosts({ run, onSetPrice }: { run: RunRecord; onSetPrice(): void }): ReactNode {
  const wording = useWording();
  const { view, aside, detail } = netCostView(run, costView(run, wording), wording);
  return (
    <>
      <CostHero view={view} aside={aside} />
      {detail && <AppText variant="strong">{detail}</AppText>}
      <CostRows view={view} onSetPrice={onSetPrice} />
    </>
  );
}
