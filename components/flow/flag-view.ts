import type { Wording } from "@/components/wording";
import type { Span } from "@/core/span";
import type { IconId, InkTone } from "@/design-system";
import type { FlowFlag } from "@/domain/flow/flow-flag";
import type { FlaggedSpan } from "@/domain/runs/flagged-spans";

const LISTED_TIMES = 3;

/** Worst first. */
export const FLOW_FLAGS: readonly FlowFlag[] = ["low", "high"];

const ICONS = { low: "trending-down", high: "trending-up" } as const;

type FlagMark = { label: string; icon: IconId; tone: InkTone };

/** "Low flow", or with names "R2 low flow". */
export function flagMark(flag: FlowFlag, { t }: Wording, guns?: string): FlagMark {
  const label = guns === undefined ? t(`flow.flag.${flag}`) : t(`flow.guns.${flag}`, { guns });
  return { label, icon: ICONS[flag], tone: "powder" };
}

/** "R2 low flow, 10:12–10:42" */
export function flaggedMark(
  flag: FlowFlag,
  gun: string,
  spans: readonly Span[],
  wording: Wording,
): FlagMark {
  const { t, format } = wording;
  const listed = spans
    .slice(0, LISTED_TIMES)
    .map(({ fromMs, toMs }) => format.timeRange(fromMs, toMs))
    .join(", ");
  const count = spans.length - LISTED_TIMES;
  const times = count > 0 ? t("flow.moreTimes", { times: listed, count }) : listed;
  const mark = flagMark(flag, wording, gun);
  return { ...mark, label: t("flow.during", { flagged: mark.label, times }) };
}

/** One for each kind of flag that the gun had. */
export function flaggedMarks(
  gun: string,
  spans: readonly FlaggedSpan[],
  wording: Wording,
): FlagMark[] {
  return FLOW_FLAGS.flatMap((flag) => {
    const own = spans.filter((span) => span.flag === flag);
    return own.length > 0 ? flaggedMark(flag, gun, own, wording) : [];
  });
}
