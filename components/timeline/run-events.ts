import type { Gap, SessionStory, Setting } from "@/components/timeline/story";
import type { Span } from "@/core/span";
import type { FlowFlag } from "@/domain/flow/flow-flag";

/** A batch reaches its guns, and the radio loses them, within this long of each other. */
const TOGETHER_MS = 5000;

/** What happened to one gun. */
export type LaneEvent = Span & { gun: string } & (
    | { kind: "start"; now: Setting }
    | { kind: "change"; now: Setting; before: Setting }
    | ({ kind: "gap" } & Gap)
    | { kind: "flow"; flag: FlowFlag }
    | { kind: "resume" }
  );

/** The same thing at the same time, on one gun or several. Its span is that of the first. */
export type RunEvent = Span & { key: string; first: LaneEvent; all: LaneEvent[] };

function eventsOf({ session, settings, gaps, flagged, resumes }: SessionStory): LaneEvent[] {
  const gun = session.gun.name;
  const moment = (at: number): Span & { gun: string } => ({ gun, fromMs: at, toMs: at });
  return [
    ...settings.map((now, index): LaneEvent => {
      const before = settings[index - 1];
      return before
        ? { ...moment(now.at), kind: "change", now, before }
        : { ...moment(now.at), kind: "start", now };
    }),
    ...gaps.map((gap): LaneEvent => ({ ...gap, gun, kind: "gap" })),
    ...flagged.map((span): LaneEvent => ({ ...span, gun, kind: "flow" })),
    ...resumes.map((at): LaneEvent => ({ ...moment(at), kind: "resume" })),
  ];
}

function likenessOf(event: LaneEvent): string {
  if ("now" in event) return `${event.kind} ${event.now.recipe?.id ?? ""}`;
  if (event.kind === "gap") return `gap ${event.countedMs}`;
  return event.kind === "flow" ? `flow ${event.flag}` : event.kind;
}

const goesWith = (event: LaneEvent, { fromMs, toMs, all }: RunEvent): boolean =>
  event.fromMs - fromMs <= TOGETHER_MS &&
  Math.abs(event.toMs - toMs) <= TOGETHER_MS &&
  all.every(({ gun }) => gun !== event.gun);

/** One list for these guns, in order. */
export function runEvents(stories: readonly SessionStory[]): RunEvent[] {
  const events: RunEvent[] = [];
  const recent = new Map<string, RunEvent[]>();
  for (const event of stories.flatMap(eventsOf).sort((a, b) => a.fromMs - b.fromMs)) {
    const { fromMs, toMs, gun } = event;
    const likeness = likenessOf(event);
    const alike = (recent.get(likeness) ?? []).filter((one) => fromMs - one.fromMs <= TOGETHER_MS);
    const joined = alike.find((one) => goesWith(event, one));
    if (joined) joined.all.push(event);
    else {
      const own = { fromMs, toMs, key: `${likeness} ${fromMs} ${gun}`, first: event, all: [event] };
      events.push(own);
      recent.set(likeness, [...alike, own]);
    }
  }
  return events;
}
