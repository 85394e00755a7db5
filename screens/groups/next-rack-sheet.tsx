import { type ReactNode, useState } from "react";
import { GunLines } from "@/components/batch/gun-lines";
import { planAfter } from "@/components/runs/rack-plan-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { AppText, SelectField } from "@/design-system";
import { type BatchAction, type BatchPlan, presetOf } from "@/domain/batch/plan";
import type { RackPlan } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/recording/run";
import { NO_CHANGE, usePreview } from "@/screens/groups/use-preview";
import { useSetupsOf } from "@/screens/groups/use-setups";
import { RackSheet } from "@/screens/runs/rack-sheet";

const KEEP = "keep";

type Props = {
  run: RunRecord;
  /** The guns that a recipe would go to. */
  deviceIds: readonly string[];
  onConfirm(rack: RackPlan, batch: BatchPlan | null): void;
  onClose(): void;
};

export function NextRackSheet({ run, deviceIds, onConfirm, onClose }: Props): ReactNode {
  const { t } = useWording();
  const [chosen, choose] = useState(KEEP);
  const actions: BatchAction[] = [
    ...useSetupsOf(run.group?.id).map((setup) => ({ kind: "setup", setup }) as const),
    ...useSignal(useWorkspace().recipes).map((recipe) => ({ kind: "recipe", recipe }) as const),
  ];
  const action = actions.find((one) => presetOf(one)?.id === chosen);
  const preview = usePreview(action ?? NO_CHANGE, deviceIds);
  const presets = actions.flatMap((one) => presetOf(one) ?? []);
  return (
    <RackSheet
      title={t("groups.board.nextRack")}
      confirmLabel={t("groups.next.confirm")}
      plan={planAfter(run)}
      onConfirm={(rack) => onConfirm(rack, action ? preview.plan : null)}
      onClose={onClose}
    >
      <AppText variant="caption" tone="muted">
        {t("groups.next.note")}
      </AppText>
      {presets.length > 0 && (
        <SelectField
          label={t("groups.next.recipe")}
          doneLabel={t("common.done")}
          options={[
            { value: KEEP, label: t("groups.next.keep") },
            ...presets.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={chosen}
          onChange={choose}
          hint={action && preview.summary}
        />
      )}
      {action && <GunLines lines={preview.lines} />}
    </RackSheet>
  );
}
