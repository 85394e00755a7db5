import type { Mark, SessionRecord } from "@/domain/runs/run";
import { isChange, type Settings } from "@/domain/runs/settings-held";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";
import type { BlockHead, GunEvent } from "@/domain/stream/stream";

type Span = NonNullable<SessionRecord["span"]>;

/** A session's timeline, from the events and the blocks of its span. What held already opens it. */
export function marksOf(
  { fromAt, zeroMs }: Span,
  firstOffsetMs: number,
  events: readonly GunEvent[],
  heads: readonly Pick<BlockHead, "fromMs" | "toMs">[],
): Mark[] {
  const marks: Mark[] = [];
  for (const [index, { fromMs }] of heads.entries()) {
    const lastMs = heads[index - 1]?.toMs ?? fromMs;
    if (fromMs - lastMs <= INTERVAL_CAP_MS) continue;
    marks.push({ kind: "dropout", offsetMs: lastMs - zeroMs, untilMs: fromMs - zeroMs });
  }

  let settings: Settings | undefined;
  let flag: string | null = null;
  for (const { at, ...event } of events) {
    const offsetMs = at <= fromAt ? firstOffsetMs : event.offsetMs - zeroMs;
    if (event.kind === "setpoints" && isChange(settings, event)) settings = event;
    else if (event.kind === "flow" && event.flag !== flag) flag = event.flag;
    else if (event.kind !== "resume" || at <= fromAt) continue;
    marks.push({ ...event, offsetMs });
  }
  return marks.sort((a, b) => a.offsetMs - b.offsetMs);
}
