import { type ReactNode, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { PlanButton } from "@/components/racks/plan-button";
import { planText } from "@/components/racks/rack-plan-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { RackSheet } from "@/screens/racks/rack-sheet";
import type { NextRack } from "@/screens/racks/use-rack-plan";

type Props = { rack: NextRack };
type ButtonProps = Props & { onPress(): void; style?: StyleProp<ViewStyle> };

/** Goes beside Start, and says what it will record. */
export function RackPlanButton({ rack: { plan }, ...button }: ButtonProps): ReactNode {
  const powder = useSignal(useWorkspace().powders).find(({ id }) => id === plan.powderId);
  return <PlanButton text={planText(plan, powder?.name, useWording())} {...button} />;
}

export function RackPlanSheet({ rack, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useWording();
  return (
    <RackSheet
      title={t("runs.plan.title")}
      confirmLabel={t("common.done")}
      plan={rack.plan}
      onConfirm={(plan) => {
        onClose();
        rack.change(plan);
      }}
      onClose={onClose}
    />
  );
}

/** The two together, for a place that stays the same when the device is turned. */
export function RackPlanRow({ rack }: Props): ReactNode {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <RackPlanButton rack={rack} onPress={() => setEditing(true)} />
      {editing && <RackPlanSheet rack={rack} onClose={() => setEditing(false)} />}
    </>
  );
}
