import { readingsText } from "@/components/board/tile-figures-view";
import { flagMark } from "@/components/flow/flag-view";
import type { LinkView } from "@/components/guns/link-view";
import { runTitle } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import type { IconId, InkTone, Tone } from "@/design-system";
import type { MemberState } from "@/domain/batch/group-runs";
import type { FlowFlag } from "@/domain/flow/flow-flag";
import type { Measures } from "@/domain/guns/gun";

export type TileMark = { label: string; icon: IconId; tone: InkTone };

export type TileFacts = {
  link: LinkView;
  /** The last one, which shows only while no data comes. */
  reading: Measures | null;
  /** The recipe that it holds, or "Modified". */
  badge: TileMark | undefined;
  memberState: MemberState;
  flag: FlowFlag | undefined;
  /** The batch whose results are still up did not reach it. */
  missed: boolean;
};

export type NoData = { headline: string; tone: InkTone; caution: string | null; last: string };

/** All of a tile but its live figures. */
export type TileView = {
  /** Most urgent first, since a small tile has room for few. */
  marks: TileMark[];
  recording: boolean;
  outline: Tone | undefined;
  /** In place of the live figures. */
  noData: NoData | null;
};

function memberMark(memberState: MemberState, wording: Wording): TileMark | null {
  const { t } = wording;
  switch (memberState.kind) {
    case "interrupted":
      return { label: t("runs.state.interrupted"), icon: "pause-circle", tone: "loss" };
    case "notRecorded":
      return { label: t("runs.state.notRecorded"), icon: "warning", tone: "loss" };
    case "leftOut":
      return { label: t("groups.tile.leftOut"), icon: "remove-circle-outline", tone: "muted" };
    case "elsewhere": {
      const { run } = memberState;
      // A gun's own session is titled with the gun's name, which the tile has already.
      const label =
        run.job || run.group
          ? t("groups.tile.elsewhere", { run: runTitle(run, wording) })
          : t("groups.tile.ownSession");
      return { label, icon: "call-made", tone: "air" };
    }
    default:
      return null;
  }
}

function noDataOf({ link, reading }: TileFacts, wording: Wording): NoData | null {
  if (!link.stale) return null;
  return {
    headline: link.silence ?? link.mark.label,
    tone: link.caution ? "loss" : "muted",
    caution: link.caution,
    last: reading ? wording.t("groups.tile.last", { values: readingsText(reading, wording) }) : "",
  };
}

export function tileView(facts: TileFacts, wording: Wording): TileView {
  const { t } = wording;
  const { link, badge, memberState, flag, missed } = facts;
  const missMark: TileMark | null = missed
    ? { label: t("devices.outcome.notApplied"), icon: "error", tone: "loss" }
    : null;
  const flowMark = flag && !link.stale ? flagMark(flag, wording) : null;
  const linkMark = link.silence ? link.mark : null;
  const all = [missMark, flowMark, memberMark(memberState, wording), link.stale ? linkMark : badge];
  const marks = all.flatMap((mark) => mark ?? []);
  const faulty = Boolean(link.caution) || marks.some((mark) => mark.tone === "loss");
  return {
    marks,
    // A session without data is still open, but nothing is being recorded.
    recording: memberState.kind === "recording" && !link.stale,
    outline: faulty ? "loss" : flowMark ? "powder" : undefined,
    noData: noDataOf(facts, wording),
  };
}
