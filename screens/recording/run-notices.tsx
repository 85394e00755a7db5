import type { ReactNode } from "react";
import { faultView, interruptionView, noticeActions } from "@/components/recording/notice-view";
import { useWording } from "@/components/wording";
import { useToday, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { Banner } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useRunControls } from "@/screens/recording/use-run-controls";

/** Draws nothing while storage works. Under the tabs, the open-runs bar already shows it. */
export function StorageFaultNotice(): ReactNode {
  const wording = useWording();
  const { recorder } = useWorkspace();
  const fault = useSignal(recorder.fault);
  const { busy, attempt } = useAttempt();
  if (!fault) return null;
  const retry = {
    label: wording.t("common.tryAgain"),
    busy,
    onPress: () => attempt(recorder.flush),
  };
  return <Banner testID="storage-fault" {...faultView(fault, wording)} actions={[retry]} />;
}

/** Draws nothing while the run needs nothing, or while a storage fault rules Resume out. */
export function InterruptionNotice({ run }: { run: OpenRun }): ReactNode {
  const wording = useWording();
  const controls = useRunControls();
  const fault = useSignal(useWorkspace().recorder.fault);
  const view = interruptionView(run, useToday(), wording);
  if (!view || fault) return null;
  const { id } = run.record;
  const on = { stop: () => controls.stop(id), resume: () => controls.resume(id) };
  const actions = noticeActions(view, on, wording).map((action) => ({ ...action, compact: false }));
  return <Banner testID="run-interruption" {...view} actions={actions} />;
}

/** Both notices, for a screen that covers the tabs. */
export function RunNotices({ run }: { run: OpenRun | undefined }): ReactNode {
  return (
    <>
      <StorageFaultNotice />
      {run && <InterruptionNotice run={run} />}
    </>
  );
}
