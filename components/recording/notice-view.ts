import { gunNames } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import type { IconId, Tone } from "@/design-system";
import type { OpenRun, StorageFault } from "@/domain/recording/recorder";
import type { SessionRecord } from "@/domain/runs/run";

type NoticeView = { title: string; message: string; icon: IconId; tone: Tone };

type InterruptionView = NoticeView & {
  /** No gun records, so the notice offers Stop too. */
  canStop: boolean;
};

/** With its day unless that is today, as after a night with the app closed. */
function stopTime(stopped: SessionRecord[], now: number, { format }: Wording): string | null {
  const instants = stopped.flatMap((session) => session.lastSampleAt ?? []);
  if (instants.length === 0) return null;
  const at = Math.max(...instants);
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
  const time = stopTime(stopped, now, wording);

  if (back.length > 0 && !recovered) {
    return {
      canStop,
      title: t("runs.notice.back", { guns: gunNames(back, wording), count: back.length }),
      message:
        canStop && time
          ? t("runs.notice.stoppedUntilResume", { time })
          : t("runs.notice.untilResume"),
      icon: "link",
      tone: "powder",
    };
  }
  const paused = { canStop, icon: "pause-circle", tone: "powder" } as const;
  if (canStop) {
    return {
      ...paused,
      title: time ? t("runs.notice.stoppedAt", { time }) : t("runs.notice.stopped"),
      message: t(recovered ? "runs.notice.recovered" : "runs.notice.kept"),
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

export function faultView(fault: StorageFault, { t }: Wording): NoticeView {
  const message =
    fault.kind === "backlog"
      ? t("runs.fault.backlogBody")
      : t("runs.fault.writeFailedBody", { cause: fault.message });
  return { title: t(`runs.fault.${fault.kind}`), message, icon: "error", tone: "loss" };
}
