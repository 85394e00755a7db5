import { followWorkspace } from "@/composition/follow-workspace";
import type { Services } from "@/composition/services";
import type { DeviceFeatures, RecordingNotice } from "@/domain/ports/device-features";
import { type OpenRun, recordingNow } from "@/domain/recording/recorder";
import { translate } from "@/i18n/translator";

/** It stays for as long as a run is open, so that an interruption is seen on a locked phone. */
function noticeOf(runs: readonly OpenRun[]): RecordingNotice | null {
  if (runs.length === 0) return null;
  const sessions = runs.flatMap((run) => run.record.sessions);
  const expected = new Set(sessions.filter((one) => !one.didNotSpray).map((one) => one.gun.id));
  const [recording, all] = [runs.flatMap(recordingNow).length, expected.size];
  const halted = sessions.some(({ state }) => state === "recording") ? "noData" : "interrupted";
  const kind = recording === 0 ? halted : recording < all ? "partly" : "recording";
  return {
    title: translate(`shell.notice.${kind}.title`, { recording, all }),
    text: translate(`shell.notice.${kind}.text`),
  };
}

/** Ties recording to the device's screen and foreground, whichever screen is shown. */
export function takeDeviceDuties(services: Services, features: DeviceFeatures): void {
  followWorkspace(services, ({ recorder, isDemo }) => {
    const apply = (runs: readonly OpenRun[]): void => {
      features.wakefulness.keepScreenOn(runs.length > 0);
      // Android's service is for connected devices, and the demo has none.
      features.wakefulness.keepRunning(isDemo ? null : noticeOf(runs));
    };
    apply(recorder.openRuns.get());
    return recorder.openRuns.watch(apply);
  });

  followWorkspace(services, ({ batches }) =>
    batches.onSettled((allApplied) => features.haptics[allApplied ? "confirm" : "fail"]()),
  );

  followWorkspace(services, ({ fleet, recorder }) => {
    // iOS can start the app out of sight, for a gun.
    if (!features.foreground.isInFront()) fleet.setHidden(true);
    return features.foreground.onChange((inFront) => {
      // A failed write shows as the recorder's fault, and is kept for another try.
      if (!inFront) recorder.flush().catch(() => {});
      fleet.setHidden(!inFront);
    });
  });
}
