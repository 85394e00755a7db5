import type { ComponentProps, ReactNode } from "react";
import { LiveTotals } from "@/components/recording/live-totals";
import { useStoredQuery } from "@/composition/react";
import { readUsualPowder } from "@/domain/analysis/usual";

/** An open rack's totals, with its powder against its job's usual. */
export function RackTotals(props: ComponentProps<typeof LiveTotals>): ReactNode {
  const { job, colourChange } = props.run.record;
  const jobId = colourChange ? undefined : job?.id;
  const { data } = useStoredQuery(
    ["usualPowder", jobId],
    ({ analysis }) => readUsualPowder(analysis, jobId ?? ""),
    { enabled: jobId !== undefined },
  );
  return <LiveTotals {...props} usualKg={data} />;
}
