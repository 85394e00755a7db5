import { gunNames } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import type { ActionButtonProps, IconId, Tone } from "@/design-system";
import type { OpenRun, StorageFault } from "@/domain/recording/recorder";
import { LONG_SILENCE_MS } from "@/domain/recording/run-spans";
import type { SessionRecord } from "@/domain/runs/run";

type NoticeView = { title: string; message: string; icon: IconId; tone: Tone };

type InterruptionView = NoticeView & {
  /** No gun records, so the notice offers Stop too. */
  canStop: boolean;
  /** Resume would put a long break into the run, which Stop leaves out. */
  leadsWithStop: boolean;
};

function lastSampleOf(sessions: readonly SessionRecord[]): number | null {
  const instants = sessions.flatMap((session) => session.lastSampleAt ?? []);
  return instants.length > 0 ? Math.max(...instants) : null;
}

/** With its day unless that is today, as after a night with the app closed. */
function stopTime(at: number, now: number, { format }: Wording): string {
  const today = format.instant("date", at) === format.instant("date", now);
  return format.instant(today ? "time" : "dateTime", at);
}

/** What an open run needs from the operator; blank while it needs nothing. */
export function interruptionView(
  { record, gunsBack, recovered }: Omit<OpenRun, "live">,
  now: number,
  wording: Wording,
): InterruptionView | null {
  const { t } = wording;
  const stopped = record.sessions.filter((session) => session.state === "interrupted");
  const back = record.sessions.filter((session) => gunsBack.includes(session.gun.id));
  const canStop = record.sessions.every((session) => session.state !== "recording");
  const stoppedAt = lastSampleOf(stopped);
  const time = stoppedAt !== null && stopTime(stoppedAt, now, wording);
  const leadsWithStop = canStop && now - (stoppedAt ?? now) > LONG_SILENCE_MS;

  if (back.length > 0 && !recovered && !leadsWithStop) {
    return {
      canStop,
      leadsWithStop,
      title: t("runs.notice.back", { guns: gunNames(back, wording), count: back.length }),
      message:
        canStop && time
          ? t("runs.notice.stoppedUntilResume", { time })
          : t("runs.notice.untilResume"),
      icon: "link",
      tone: "powder",
    };
  }
  const paused = { canStop, leadsWithStop, icon: "pause-circle", tone: "powder" } as const;
  if (canStop) {
    const cause = recovered ? "recovered" : "kept";
    return {
      ...paused,
      title: time ? t("runs.notice.stoppedAt", { time }) : t("runs.notice.stopped"),
      message: t(`runs.notice.${leadsWithStop ? "longAgo" : cause}`),
    };
  }
  if (stopped.length === 0) return null;
  const guns = gunNames(stopped, wording);
  return {
    ...paused,
    title: time
      ? t("runs.notice.gunsStoppedAt", { guns, time })
      : t("runs.notice.gunsStopped", { guns }),
    message: t("runs.notice.othersGoOn"),
  };
}

/** The buttons keep their places, whichever leads. */
export function noticeActions(
  { canStop, leadsWithStop }: InterruptionView,
  on: { stop(): void; resume(): void },
  { t }: Wording,
): ActionButtonProps[] {
  const button = (label: string, leads: boolean, onPress: () => void): ActionButtonProps => ({
    label,
    variant: leads ? "primary" : "outline",
    onPress,
  });
  const resume = button(t("runs.resume"), !leadsWithStop, on.resume);
  return canStop ? [button(t("runs.stopShort"), leadsWithStop, on.stop), resume] : [resume];
}

export function faultView(fault: StorageFault, { t }: Wording): NoticeView {
  const message =
    fault.kind === "backlog"
      ? t("runs.fault.backlogBody")
      : t("runs.fault.writeFailedBody", { cause: fault.message });
  return { title: t(`runs.fault.${fault.kind}`), message, icon: "error", tone: "loss" };
}
