import type { Wording } from "@/components/wording";
import type { IconId, Tone } from "@/design-system";
import type { Offers } from "@/domain/mending/mender";
import { lastInstantOf, runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

/** A doubt about where a run ends, and the mend that settles it. */
export type Ending = {
  notice: { title: string; message: string; icon: IconId; tone: Tone };
  action: string;
  confirmLabel: string;
  doneText: string;
  /** Blank for "Spraying had ended", which finds the last sample by itself. */
  endAt: number | null;
};

function silentEnding(run: RunRecord, { t, format }: Wording): Ending {
  const heardAt = Math.max(...run.sessions.map((one) => one.lastSampleAt ?? run.startedAt));
  const time = format.instant("time", heardAt);
  const words = run.cutOff
    ? { title: t("mending.cutOff.title", { time }), message: t("mending.cutOff.message") }
    : {
        title: t("mending.silent.title", { time: format.duration(lastInstantOf(run) - heardAt) }),
        message: t("mending.silent.message"),
      };
  return {
    notice: { ...words, icon: "link-off", tone: runUsage(run).incomplete ? "powder" : "neutral" },
    action: t("mending.ended.action"),
    confirmLabel: t("mending.ended.confirm", { time }),
    doneText: t("mending.ended.done"),
    endAt: null,
  };
}

function idleEnding(run: RunRecord, idleSince: number, { t, format }: Wording): Ending {
  return {
    notice: {
      title: t("mending.idle.title", { time: format.duration(lastInstantOf(run) - idleSince) }),
      message: t("mending.idle.message"),
      icon: "hourglass-empty",
      tone: "neutral",
    },
    action: t("mending.idle.action", { time: format.instant("time", idleSince) }),
    confirmLabel: t("mending.idle.confirm"),
    doneText: t("mending.idle.done"),
    endAt: idleSince,
  };
}

/** Both may hold, as when the guns idled for an hour and were then switched off. */
export function endingsOf(run: RunRecord, offers: Offers | undefined, wording: Wording): Ending[] {
  const idleSince = offers?.idleSince ?? null;
  return [
    ...(run.cutOff || offers?.canSayEnded ? [silentEnding(run, wording)] : []),
    ...(idleSince === null ? [] : [idleEnding(run, idleSince, wording)]),
  ];
}
