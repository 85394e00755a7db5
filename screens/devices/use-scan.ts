import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useWorkspace } from "@/composition/react";
import type { Cancel } from "@/core/signal";

type UserScan = { shown: boolean; start(): void; close(): void };

/** The scan that the user asked for. It ends when its screen is left. */
export function useScan(): UserScan {
  const { fleet } = useWorkspace();
  const navigation = useNavigation();
  const [running, setRunning] = useState<{ cancel: Cancel } | null>(null);
  useEffect(() => running?.cancel, [running]);
  useEffect(() => navigation.addListener("blur", () => setRunning(null)), [navigation]);
  // A scan that the radio held up has found nothing yet, and goes on once that is put right.
  useEffect(() => {
    if (!running) return;
    return fleet.radioStatus.watch((status) => {
      if (status === "ready" && !fleet.scanState.get().scanning)
        setRunning({ cancel: fleet.scan() });
    });
  }, [fleet, running]);
  return {
    shown: running !== null,
    start: () => setRunning({ cancel: fleet.scan() }),
    close: () => setRunning(null),
  };
}
