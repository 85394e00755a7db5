import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStoredQuery } from "@/composition/react";
import type { HistoryFilter } from "@/domain/history/history-filter";
import type { RunRecord } from "@/domain/runs/run";
import type { TabRoutes } from "@/screens/routes";

type SavedRun = {
  run: RunRecord | null;
  /** Changes with each arrival, for the list to start from its top. */
  arrivals: number;
};

/** The run that Save has just led here with, until the filter is changed or the tab is pressed. */
export function useSavedRun(asked: number | undefined, filter: HistoryFilter): SavedRun {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, "History">>();
  const [saved, setSaved] = useState<{ runId: number; filter: HistoryFilter } | null>(null);
  const [arrivals, setArrivals] = useState(0);
  const [heard, setHeard] = useState<number>();
  if (asked !== heard) {
    setHeard(asked);
    if (asked !== undefined) {
      setSaved({ runId: asked, filter });
      setArrivals(arrivals + 1);
    }
  }

  useEffect(() => {
    if (asked === undefined) return;
    // Used up, so that the same run can arrive again. That redraws the navigators, so Save is answered first.
    const timer = setTimeout(() => navigation.setParams({ savedRun: undefined }));
    return () => clearTimeout(timer);
  }, [asked, navigation]);
  useEffect(() => navigation.addListener("tabPress", () => setSaved(null)), [navigation]);

  const runId = saved?.filter === filter ? saved.runId : null;
  const { data } = useStoredQuery(["run", runId], async ({ runs }) =>
    runId === null ? null : runs.get(runId),
  );
  return { run: data?.endedAt ? data : null, arrivals };
}
