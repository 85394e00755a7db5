import type { GunLine } from "@/components/batch/gun-lines";
import type { NameOf } from "@/components/batch/preview-view";
import { type JoinState, joinView } from "@/components/recording/join-view";
import type { Wording } from "@/components/wording";
import type { JoinResult, OpenRun } from "@/domain/recording/recorder";

type StartedView = { title: string; lines: GunLine[]; canJoin: boolean };

type RunNow = Pick<OpenRun, "record" | "silent" | "gunsBack">;

function resultNow(serial: string, atStart: JoinResult, run: RunNow | null): JoinState {
  if (run?.gunsBack.includes(serial)) return { status: "awaitsResume" };
  const state = run?.record.sessions.find((session) => session.gun.id === serial)?.state;
  if (state === "recording")
    return { status: run?.silent.includes(serial) ? "waiting" : "recording" };
  return state === "interrupted" && atStart.status === "recording"
    ? { status: "notConnected" }
    : atStart;
}

/** What became of each gun at Start or Next rack, kept up to date as guns come back and join. */
export function startedView(
  guns: Record<string, JoinResult>,
  run: RunNow | null,
  nameOf: NameOf,
  wording: Wording,
): StartedView {
  const results = Object.entries(guns).map(([serial, atStart]) => ({
    serial,
    ...joinView(resultNow(serial, atStart, run), wording),
  }));
  const count = results.filter((result) => result.joined).length;
  return {
    title: wording.t("groups.started.title", { count, total: results.length }),
    canJoin: (run?.gunsBack.length ?? 0) > 0,
    lines: results
      .sort((a, b) => Number(a.joined) - Number(b.joined))
      .map(({ serial, joined, label, reason }) => ({
        serial,
        name: nameOf(serial),
        icon: joined ? "check-circle" : "error",
        tone: joined ? "efficiency" : "loss",
        verdict: label,
        details: reason ? [reason] : [],
      })),
  };
}
