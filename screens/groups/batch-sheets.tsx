import type { ReactNode } from "react";
import { useWorkspace } from "@/composition/react";
import type { BatchAction, BatchPlan } from "@/domain/batch/plan";
import type { GunGroup } from "@/domain/catalogue/entries";
import { AdjustSheet } from "@/screens/groups/adjust-sheet";
import { PresetSheet } from "@/screens/groups/preset-sheet";
import { PreviewSheet } from "@/screens/groups/preview-sheet";
import { ResultsSheet } from "@/screens/groups/results-sheet";
import { SetupsSheet } from "@/screens/groups/setups-sheet";

export type BatchStep =
  | { name: "presets" | "setups" | "adjust" | "results" }
  | { name: "preview"; action: BatchAction; from: "presets" | "setups" };

type Props = {
  step: BatchStep;
  group: GunGroup;
  /** The selection, or every member. */
  deviceIds: readonly string[];
  onStep(step: BatchStep | null): void;
  onSend(plan: BatchPlan): void;
};

/** The way from choosing a change, through its preview, to its results: one sheet at a time. */
export function BatchSheets({ step, group, deviceIds, onStep, onSend }: Props): ReactNode {
  const desk = useWorkspace().batches.of(group.id);
  const onClose = (): void => onStep(null);
  const pickFrom = (from: "presets" | "setups") => (action: BatchAction) =>
    onStep({ name: "preview", action, from });

  switch (step.name) {
    case "presets":
      return (
        <PresetSheet
          group={group}
          gunCount={deviceIds.length}
          onPick={pickFrom("presets")}
          onSetups={() => onStep({ name: "setups" })}
          onClose={onClose}
        />
      );
    case "setups":
      return <SetupsSheet group={group} onPick={pickFrom("setups")} onClose={onClose} />;
    case "preview":
      return (
        <PreviewSheet
          action={step.action}
          deviceIds={deviceIds}
          onSend={onSend}
          onBack={() => onStep({ name: step.from })}
          onClose={onClose}
        />
      );
    case "adjust":
      return <AdjustSheet deviceIds={deviceIds} onSend={onSend} onClose={onClose} />;
    case "results":
      return <ResultsSheet desk={desk} onClose={onClose} />;
  }
}
