import { followWorkspace } from "@/composition/follow-workspace";
import type { Services } from "@/composition/services";
import type { DeviceFeatures, Wakefulness } from "@/domain/ports/device-features";
import type { OpenRun } from "@/domain/recording/recorder";
import { translator } from "@/i18n/translator";

function stayAwakeFor(runs: readonly OpenRun[], isDemo: boolean, wakefulness: Wakefulness): void {
  const recording = runs
    .flatMap((run) => run.record.sessions)
    .filter((session) => session.state === "recording").length;
  wakefulness.keepScreenOn(runs.length > 0);
  // Android grants the service only with the Bluetooth permission, which the demo never asks for.
  wakefulness.keepRunning(
    recording > 0 && !isDemo
      ? { title: translator.t("shell.notice.title"), text: translator.t("shell.notice.text") }
      : null,
  );
}

/** Ties recording to the device's screen and foreground, whichever screen is shown. */
export function takeDeviceDuties(services: Services, features: DeviceFeatures): void {
  followWorkspace(services, ({ recorder, isDemo }) => {
    const apply = (runs: readonly OpenRun[]): void =>
      stayAwakeFor(runs, isDemo, features.wakefulness);
    apply(recorder.openRuns.get());
    return recorder.openRuns.watch(apply);
  });

  followWorkspace(services, ({ batches }) =>
    batches.onSettled((allApplied) => features.haptics[allApplied ? "confirm" : "fail"]()),
  );

  features.foreground.onChange((inFront) => {
    const { fleet, recorder } = services.workspace.get();
    if (inFront) {
      services.clock.runOverdue();
      fleet.recheck();
    } else {
      // A failed write shows as the recorder's fault, and is kept for another try.
      recorder.flush().catch(() => {});
      fleet.storeLastSeen();
    }
  });
}
