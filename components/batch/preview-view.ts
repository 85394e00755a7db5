import { changeText } from "@/components/batch/change-text";
import type { GunLine } from "@/components/batch/gun-lines";
import { commandRefusalText } from "@/components/guns/outcome-view";
import { setpointsText } from "@/components/guns/setpoints-text";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { GroupRuns } from "@/domain/batch/group-runs";
import { type BatchPlan, isReady, type PlannedOrder } from "@/domain/batch/plan";
import type { RunRecord } from "@/domain/runs/run";

export type NameOf = (serial: string) => string;

export type PreviewView = {
  /** In the board's order, so that no line moves while a value is being chosen. */
  lines: GunLine[];
  /** "8 spraying now · 1 will not apply" */
  summary: string;
  sendLabel: string;
  canSend: boolean;
};

type Line = Omit<GunLine, "serial" | "name">;

const asksNothing = (order: PlannedOrder): boolean => Object.keys(order.change).length === 0;

function lineOf(order: PlannedOrder, wording: Wording): Line {
  const { t } = wording;
  const { before, change, omission, refusal, spraying } = order;
  const blocked = { icon: "block", tone: "loss", verdict: t("batch.preview.blocked") } as const;
  if (omission) return { ...blocked, details: [t(`batch.omission.${omission}`)] };
  const held = before ? setpointsText(before, wording) : null;
  const values = asksNothing(order) ? held : changeText(before, change, wording);
  const details = values ? [values] : [];
  if (refusal) return { ...blocked, details: [commandRefusalText(refusal, wording), ...details] };
  if (spraying === null) {
    return { icon: "sensors-off", tone: "powder", verdict: t("devices.link.silent"), details };
  }
  return spraying
    ? { icon: "grain", tone: "powder", verdict: t("batch.preview.spraying"), details }
    : { icon: "pause-circle-outline", tone: "muted", verdict: t("groups.tile.idle"), details };
}

/** The change would reach a rack that this group is not coating. */
function warnedOf(run: RunRecord, line: Line, { t }: Wording): Line {
  const warning = run.group
    ? t("batch.preview.inRunOf", { group: run.group.name })
    : t("batch.preview.inOwnSession");
  return { ...line, icon: "warning", tone: "powder", warning };
}

export function previewView(
  { orders }: BatchPlan,
  { nameOf, otherRuns }: { nameOf: NameOf; otherRuns: GroupRuns["others"] },
  wording: Wording,
): PreviewView {
  const { t } = wording;
  const otherRunOf = (order: PlannedOrder): RunRecord | undefined =>
    isReady(order)
      ? otherRuns.find(({ serials }) => serials.includes(order.serial))?.run.record
      : undefined;
  const elsewhere = orders.filter(otherRunOf).length;
  const ready = orders.filter(isReady);
  const spraying = orders.filter((order) => order.spraying).length;
  const blocked = orders.length - ready.length;
  const canSend = ready.some((order) => !asksNothing(order));
  return {
    lines: orders.map((order) => {
      const { serial } = order;
      const line = lineOf(order, wording);
      const run = otherRunOf(order);
      return { serial, name: nameOf(serial), ...(run ? warnedOf(run, line, wording) : line) };
    }),
    summary: dotted(
      spraying > 0
        ? t("batch.preview.sprayingCount", { count: spraying })
        : t("batch.preview.noneSpraying"),
      elsewhere > 0 && t("batch.preview.elsewhereCount", { count: elsewhere }),
      blocked > 0 && t("batch.preview.blockedCount", { count: blocked }),
    ),
    sendLabel: canSend
      ? t("batch.preview.send", { count: ready.length })
      : t("batch.preview.nothing"),
    canSend,
  };
}
