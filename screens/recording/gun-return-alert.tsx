import { NavigationContainerRefContext } from "@react-navigation/native";
import { type ReactNode, useContext, useEffect } from "react";
import { newlyBack } from "@/components/recording/bar-view";
import { interruptionView } from "@/components/recording/notice-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useDeviceFeatures, useServices, useWorkspace } from "@/composition/react";
import { useToaster } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";

/** The tabs, the run's own screen and its guns' Live Control each have a notice with Resume. */
function hasOwnNotice({ record }: OpenRun, route: { name: string; params?: object }): boolean {
  const { runId, serial } = (route.params ?? {}) as { runId?: number; serial?: string };
  if (route.name === "Run") return runId === record.id;
  if (route.name === "LiveControl") return record.sessions.some(({ gun }) => gun.id === serial);
  return route.name === "Tabs";
}

/** One haptic when an interrupted run's gun is back. It stands beside the screens, which may be at rest. */
export function GunReturnAlert(): ReactNode {
  const { recorder } = useWorkspace();
  const { haptics } = useDeviceFeatures();
  const { clock } = useServices();
  const root = useContext(NavigationContainerRefContext);
  const wording = useWording();
  const toast = useToaster();

  useEffect(() => {
    let before = recorder.openRuns.get();
    return recorder.openRuns.watch((now) => {
      const [run] = newlyBack(before, now);
      before = now;
      if (!run) return;
      haptics.alert();
      const top = root?.isReady() ? root.getRootState()?.routes.at(-1) : undefined;
      const notice = interruptionView(run, clock.now(), wording);
      if (notice && top && !hasOwnNotice(run, top))
        toast(dotted(notice.title, notice.message), "failed");
    });
  }, [recorder, haptics, clock, root, wording, toast]);

  return null;
}
