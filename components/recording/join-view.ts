import { runTitle } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import type { JoinResult } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";

/** A gun that is back after it missed Start waits for Resume. */
export type JoinState = JoinResult | { status: "awaitsResume" };

type JoinView = { joined: boolean; label: string; reason: string | undefined };

/** A lone session without a job has the gun's own name as its title. */
function heldBy(run: RunRecord, wording: Wording): string {
  return run.job || run.group || run.sessions.length > 1
    ? wording.t("runs.join.recordingElsewhere", { run: runTitle(run, wording) })
    : wording.t("runs.join.inOwnSession");
}

/** What became of one gun at Start, Resume or Next rack. */
export function joinView(result: JoinState, wording: Wording): JoinView {
  const { t } = wording;
  if (result.status === "recording") {
    return { joined: true, label: t("runs.join.recording"), reason: undefined };
  }
  const reason =
    result.status === "recordingElsewhere"
      ? heldBy(result.run, wording)
      : t(`runs.join.${result.status}`);
  return { joined: false, label: t("runs.join.notRecorded"), reason };
}

/** One sentence on why no gun joined; blank if any did. */
export function nobodyJoinedText(
  guns: Record<string, JoinResult>,
  wording: Wording,
): string | null {
  const results = Object.values(guns);
  if (results.some((result) => result.status === "recording")) return null;
  const telling = results.find((result) => result.status !== "notConnected");
  if (telling?.status === "waiting" && results.length > 1) return wording.t("runs.join.allWaiting");
  if (telling) return joinView(telling, wording).reason ?? null;
  return wording.t(results.length === 1 ? "runs.join.notConnectedAlone" : "runs.join.noneStarted");
}
