import { type TileFacts, type TileView, tileView } from "@/components/board/tile-view";
import { linkView } from "@/components/guns/link-view";
import { recipeBadgeView } from "@/components/guns/recipe-badge-view";
import { useWording } from "@/components/wording";
import type { TimeSource } from "@/core/clock";
import { useNow } from "@/core/react/use-clock";
import { useSignalPart, useSignalShape } from "@/core/react/use-signal";
import type { Signal } from "@/core/signal";
import { missedChange } from "@/domain/batch/batch";
import type { BatchSender } from "@/domain/batch/batch-sender";
import type { PresetBook } from "@/domain/catalogue/presets";
import type { FlowFlags } from "@/domain/flow/flow-flag";
import type { Gun } from "@/domain/guns/gun";

export type TileSources = Pick<TileFacts, "memberState"> & {
  gun: Gun;
  clock: TimeSource;
  presets: Signal<PresetBook>;
  sender: BatchSender;
  flags: Signal<FlowFlags>;
};

/** Redraws for what changes a tile's marks: not for a reading, a command on its way or another gun. */
export function useTileView({
  gun,
  memberState,
  clock,
  presets,
  sender,
  flags,
}: TileSources): TileView {
  const wording = useWording();
  const { id } = gun;
  const { link, held, reading, lastSeenAt } = useSignalShape(gun.state, (state) => ({
    link: state.link,
    held: state.setpoints,
    reading: state.link === "live" ? null : state.reading,
    lastSeenAt: state.link === "live" ? null : state.lastSeenAt,
  }));
  const flag = useSignalPart(flags, (all) => all[id]);
  const missed = useSignalPart(sender, (batch) => missedChange(batch, id, held));
  const badge = useSignalShape(presets, (book) => recipeBadgeView(book, id, held, wording)?.mark);
  const now = useNow(clock, lastSeenAt !== null);
  const facts = { memberState, flag, missed, reading, badge };
  return tileView({ ...facts, link: linkView({ link, lastSeenAt }, now, wording) }, wording);
}
