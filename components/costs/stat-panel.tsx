import type { ComponentProps, ReactNode } from "react";
import type { StatView } from "@/components/costs/cost-report-view";
import { Panel, Row, Stat } from "@/design-system";

type Props = ComponentProps<typeof Panel> & { stats: readonly StatView[] };

export function StatPanel({ stats, children, ...panel }: Props): ReactNode {
  return (
    <Panel {...panel}>
      <Row wrap gap="l" align="flex-start">
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} />
        ))}
      </Row>
      {children}
    </Panel>
  );
}
