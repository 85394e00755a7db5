import { type PreviewView, previewView } from "@/components/batch/preview-view";
import { useGunStates } from "@/components/guns/use-gun-states";
import { useWording } from "@/components/wording";
import type { GroupRuns } from "@/domain/batch/group-runs";
import { sameForPlanning } from "@/domain/batch/gun-states";
import { type BatchAction, type BatchPlan, planFromStates } from "@/domain/batch/plan";
import { useGunNames, useGuns } from "@/screens/groups/use-members";

export const NO_CHANGE: BatchAction = { kind: "set", values: {} };

export type Preview = PreviewView & { plan: BatchPlan };

/** Follows the guns. Send its `plan`, which is the one that was drawn. */
export function usePreview(
  action: BatchAction,
  serials: readonly string[],
  otherRuns: GroupRuns["others"] = [],
): Preview {
  const plan = planFromStates(action, serials, useGunStates(useGuns(serials), sameForPlanning));
  return { plan, ...previewView(plan, { nameOf: useGunNames(), otherRuns }, useWording()) };
}
