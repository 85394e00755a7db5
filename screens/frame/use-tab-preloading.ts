import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import type { TabRoutes } from "@/screens/routes";

/** Not Devices: iOS does not freeze a preloaded tab, and that one redraws with each reading. */
const PRELOADED: readonly (keyof TabRoutes)[] = ["Groups", "History", "Analysis", "Settings"];
/** Far enough apart that a tap never waits behind more than one. */
const GAP_MS = 800;

/** Mounts tabs out of sight after launch, so that a first visit is as quick as a later one. */
export function useTabPreloading(navigation: BottomTabBarProps["navigation"]): void {
  useEffect(() => {
    function preload(name: string): void {
      const { routes, index } = navigation.getState();
      const tab = routes.find((route) => route.name === name);
      // Preloading a tab that is in use would replace its params.
      if (tab !== routes[index] && !tab?.state && !tab?.params) navigation.preload(name);
    }
    const timers = PRELOADED.map((name, place) => setTimeout(preload, (place + 1) * GAP_MS, name));
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}
