import { nobodyJoinedText } from "@/components/recording/join-view";
import { useWording } from "@/components/wording";
import { failureText } from "@/components/wording/failure-text";
import { useDeviceFeatures, useWorkspace } from "@/composition/react";
import { useToaster } from "@/design-system";
import type { RackPlan } from "@/domain/jobs/rack-plan";
import type { JoinResult, StartReport, StartRequest } from "@/domain/recording/recorder";
import { useAppNavigation } from "@/screens/routes";

/** Each says why when no gun could join. Where only some could not, the caller has the results. */
type RunControls = {
  start(request: StartRequest, rack?: { plan: RackPlan; change(plan: null): void }): StartReport;
  resume(runId: number, serials?: readonly string[]): Record<string, JoinResult>;
  /** Opens the summary at once, which waits for storage by itself. */
  stop(runId: number): void;
};

export function useRunControls(): RunControls {
  const { recorder } = useWorkspace();
  const { haptics } = useDeviceFeatures();
  const navigation = useAppNavigation();
  const wording = useWording();
  const toast = useToaster();

  function fail(text: string): void {
    haptics.fail();
    toast(text, "failed");
  }

  function tell(guns: Record<string, JoinResult>): void {
    const refusal = nobodyJoinedText(guns, wording);
    if (refusal) fail(refusal);
    else haptics.confirm();
  }

  return {
    start(request, rack) {
      const report = recorder.start({ ...rack?.plan, ...request });
      if (report.runId !== null) rack?.change(null);
      tell(report.guns);
      return report;
    },
    resume(runId, serials) {
      const guns = recorder.resume(runId, serials);
      // A second tap finds nothing left to resume.
      if (Object.keys(guns).length > 0) tell(guns);
      return guns;
    },
    stop(runId) {
      // In this order, the screen that is being covered is not redrawn for the run's end.
      navigation.navigate("Run", { runId, stopped: true });
      recorder.stop(runId).catch((error) => fail(failureText(error, wording.t)));
    },
  };
}
