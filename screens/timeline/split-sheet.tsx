import { type ReactNode, useState } from "react";
import { kindOf, type SplitPart } from "@/components/timeline/split-draft";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { SelectField } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import { hasWeighIn } from "@/domain/runs/weigh-in";
import { MendSheet } from "@/screens/mending/mend-sheet";

type Props = {
  run: RunRecord;
  parts: readonly SplitPart[];
  onMended(runs: readonly RunRecord[]): void;
  onClose(): void;
};

export function SplitSheet({ run, parts, ...sheet }: Props): ReactNode {
  const { t, format } = useWording();
  const racks = parts.filter((part) => !part.colourChange);
  const [weighed, setWeighed] = useState(racks[0]?.number ?? 1);
  const kinds = parts.map((part) => kindOf(run, part));
  const cuts = parts.map(({ fromMs }, index) => ({ ...kinds[index], at: fromMs })).slice(1);
  const count = parts.length;
  return (
    <MendSheet
      {...sheet}
      title={t("timeline.split.title")}
      confirmLabel={t("timeline.split.confirm", { count })}
      doneText={t("timeline.split.done", { count })}
      workKey={["split", run.id, cuts, weighed, kinds[0]]}
      work={(mender) => mender.split(run.id, cuts, weighed - 1, kinds[0])}
    >
      {hasWeighIn(run.weighIn) && racks.length > 1 && (
        <SelectField
          label={t("timeline.split.weighed")}
          doneLabel={t("common.done")}
          options={racks.map(({ number, fromMs, toMs }) => ({
            value: String(number),
            label: dotted(t("timeline.split.part", { number }), format.timeRange(fromMs, toMs)),
          }))}
          value={String(weighed)}
          onChange={(number) => setWeighed(Number(number))}
        />
      )}
    </MendSheet>
  );
}
