import {
  NavigationContainerRefContext,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native";
import { useContext, useSyncExternalStore } from "react";
import type { GroupRoutes } from "@/screens/routes";

type State = NavigationState | PartialState<NavigationState> | undefined;

function boardIn(state: State): string | undefined {
  const route = state?.routes[state.index ?? state.routes.length - 1];
  if (route?.name === "Board") return (route.params as GroupRoutes["Board"]).groupId;
  return route && boardIn(route.state);
}

/** The group whose board is the open tab's screen, whatever covers the tabs. */
export function useVisibleBoard(): string | undefined {
  const root = useContext(NavigationContainerRefContext);
  const subscribe = (onChange: () => void) => root?.addListener("state", onChange) ?? (() => {});
  return useSyncExternalStore(subscribe, () =>
    root?.isReady() ? boardIn(root.getRootState()?.routes[0]?.state) : undefined,
  );
}
