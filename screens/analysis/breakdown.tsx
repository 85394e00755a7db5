import { type ReactNode, useState } from "react";
import { breakdownRow, gunRows } from "@/components/analysis/breakdown-view";
import { PoolRows } from "@/components/analysis/pool-rows";
import type { OpensRuns } from "@/components/analysis/runs-link";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { Panel, Segments } from "@/design-system";
import { readBreakdown } from "@/domain/analysis/efficiency-report";
import type { Period } from "@/domain/analysis/periods";
import { BySettings } from "@/screens/analysis/by-settings";
import { OnceRead } from "@/screens/analysis/once-read";
import { useGunReport } from "@/screens/analysis/use-gun-report";

const DIMENSIONS = ["settings", "job", "powder", "gun"] as const;

type Props = OpensRuns & { period: Period };

function ByLabel({ period, by, onOpenRuns }: Props & { by: "job" | "powder" }): ReactNode {
  const wording = useWording();
  const query = useStoredQuery(
    ["analysis", by, period],
    ({ analysis }) => readBreakdown(analysis, period, by),
    { keepPrevious: true },
  );
  return (
    <OnceRead query={query}>
      {(rows) => (
        <PoolRows
          items={rows}
          viewOf={(row) => breakdownRow(row, by, wording)}
          onOpenRuns={onOpenRuns}
        />
      )}
    </OnceRead>
  );
}

function ByGun({ period, onOpenRuns }: Props): ReactNode {
  const wording = useWording();
  return (
    <OnceRead query={useGunReport(period)}>
      {(report) => (
        <>
          <PoolRows
            items={gunRows(report, wording)}
            viewOf={(row) => row}
            onOpenRuns={onOpenRuns}
          />
          <Footnotes notes={report.crews.length > 0 ? [wording.t("efficiency.note.shared")] : []} />
        </>
      )}
    </OnceRead>
  );
}

/** Each dimension is read only while it shows. */
export function Breakdown(props: Props): ReactNode {
  const { t } = useWording();
  const [by, setBy] = useState<(typeof DIMENSIONS)[number]>("settings");
  const [jobId, setJobId] = useState<string | null>(null);
  return (
    <Panel grow>
      <Segments
        label={t("analysis.efficiency.breakdown")}
        options={DIMENSIONS.map((value) => ({
          value,
          label: t(`analysis.efficiency.dimensions.${value}`),
        }))}
        value={by}
        onChange={setBy}
      />
      {by === "settings" && <BySettings {...props} jobId={jobId} onChooseJob={setJobId} />}
      {(by === "job" || by === "powder") && <ByLabel key={by} {...props} by={by} />}
      {by === "gun" && <ByGun {...props} />}
    </Panel>
  );
}
