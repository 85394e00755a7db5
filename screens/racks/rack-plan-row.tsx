import { type ReactNode, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { PlanButton } from "@/components/racks/plan-button";
import { planText } from "@/components/racks/rack-plan-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { RackSheet } from "@/screens/racks/rack-sheet";
import type { NextRack } from "@/screens/racks/use-rack-plan";

type Props = { rack: NextRack; style?: StyleProp<ViewStyle> };

/** Goes beside Start: what it will record, and a sheet to change that. */
export function RackPlanRow({ rack, style }: Props): ReactNode {
  const wording = useWording();
  const powders = useSignal(useWorkspace().powders);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <PlanButton
        text={planText(
          rack.plan,
          powders.find(({ id }) => id === rack.plan.powderId)?.name,
          wording,
        )}
        onPress={() => setEditing(true)}
        style={style}
      />
      {editing && (
        <RackSheet
          title={wording.t("runs.plan.title")}
          confirmLabel={wording.t("common.done")}
          plan={rack.plan}
          onConfirm={(plan) => {
            rack.change(plan);
            setEditing(false);
          }}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
