import { type ReactNode, useState } from "react";
import { GunLines } from "@/components/batch/gun-lines";
import { SearchSelect } from "@/components/pickers/search-select";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { AppText } from "@/design-system";
import { type BatchAction, type BatchPlan, presetOf } from "@/domain/batch/plan";
import { recentPresets } from "@/domain/catalogue/presets";
import { recentFirst } from "@/domain/input/search";
import type { RackPlan } from "@/domain/jobs/rack-plan";
import type { StartRequest } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";
import { NO_CHANGE, usePreview } from "@/screens/batch/use-preview";
import { useNextRackGuns } from "@/screens/board/next-rack-guns";
import { useSetupsOf } from "@/screens/groups/use-setups";
import { RackSheet } from "@/screens/racks/rack-sheet";

const KEEP = "keep";

type Props = {
  run: RunRecord;
  /** Those outside this run are offered to join. */
  memberIds: readonly string[];
  /** Members that another run holds, which get no recipe from here. */
  heldIds: readonly string[];
  plan: RackPlan;
  onColourChange(next: RackPlan, serials: readonly string[]): void;
  onConfirm(rack: RackPlan & StartRequest, batch: BatchPlan | null): void;
  onClose(): void;
};

export function NextRackSheet(props: Props): ReactNode {
  const { run, memberIds, heldIds, plan, onColourChange, onConfirm, onClose } = props;
  const { t } = useWording();
  const [chosen, choose] = useState(KEEP);
  const { serials, rows } = useNextRackGuns(run, memberIds, heldIds);
  const isFree = (id: string): boolean => !heldIds.includes(id);
  const actions: BatchAction[] = [
    ...useSetupsOf(run.group?.id).map((setup) => ({ kind: "setup", setup }) as const),
    ...useSignal(useWorkspace().recipes).map((recipe) => ({ kind: "recipe", recipe }) as const),
  ];
  const action = actions.find((one) => presetOf(one)?.id === chosen);
  const preview = usePreview(action ?? NO_CHANGE, serials.filter(isFree));
  const recent = recentPresets(useSignal(useWorkspace().presets), memberIds);
  const presets = recentFirst(
    actions.flatMap((one) => presetOf(one) ?? []),
    recent,
  );
  return (
    <RackSheet
      title={t("groups.board.nextRack")}
      confirmLabel={t("groups.next.confirm")}
      plan={plan}
      onColourChange={run.colourChange ? undefined : (next) => onColourChange(next, serials)}
      onConfirm={(rack) => onConfirm({ ...rack, serials }, action ? preview.plan : null)}
      onClose={onClose}
      lead={rows}
    >
      {presets.length > 0 && (
        <SearchSelect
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
      <AppText variant="caption" tone="muted">
        {t("groups.next.note")}
      </AppText>
    </RackSheet>
  );
}
