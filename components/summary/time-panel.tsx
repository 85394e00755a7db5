import type { ReactNode } from "react";
import { timeView } from "@/components/summary/time-view";
import { useWording } from "@/components/wording";
import { Panel, Row, ShareBar, Stat } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";

export function TimePanel({ run }: { run: RunRecord }): ReactNode {
  const { stats, parts } = timeView(run, useWording());
  return (
    <Panel testID="run-time">
      {/* While the run is open, its live totals have both. */}
      {run.endedAt !== null && (
        <Row wrap gap="xl" align="flex-start">
          {stats.map((stat) => (
            <Stat key={stat.label} size="small" {...stat} />
          ))}
        </Row>
      )}
      <ShareBar parts={parts} />
    </Panel>
  );
}
