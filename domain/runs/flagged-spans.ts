import type { Span } from "@/core/span";
import { type FlowFlag, SAME_FAULT_MS } from "@/domain/flow/flow-flag";
import type { Mark, SessionRecord } from "@/domain/runs/run";

export type FlaggedSpan = Span & { flag: FlowFlag };

/** When a session was flagged, in instants. Pauses of the trigger do not break one fault up. */
export function flaggedSpans(
  { startedAt, lastSampleAt }: Pick<SessionRecord, "startedAt" | "lastSampleAt">,
  marks: readonly Mark[],
): FlaggedSpan[] {
  const spans: FlaggedSpan[] = [];
  const turns = marks.filter((mark) => mark.kind === "flow" || mark.kind === "dropout");
  for (const [index, mark] of turns.entries()) {
    if (mark.kind !== "flow" || !mark.flag) continue;
    const fromMs = startedAt + mark.offsetMs;
    const next = turns[index + 1];
    const toMs = Math.max(fromMs, next ? startedAt + next.offsetMs : (lastSampleAt ?? fromMs));
    const last = spans.at(-1);
    if (last?.flag === mark.flag && fromMs - last.toMs <= SAME_FAULT_MS) last.toMs = toMs;
    else spans.push({ flag: mark.flag, fromMs, toMs });
  }
  return spans;
}
