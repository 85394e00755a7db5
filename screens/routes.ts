import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { Span } from "@/core/span";
import type { Currency } from "@/domain/costs/prices";
import type { RunFilter } from "@/domain/history/history-filter";
import type { Place } from "@/domain/ports/rack-source";

/** Inside the Groups tab, so that the tab bar stays under the board. */
export type GroupRoutes = {
  GroupList: undefined;
  Board: { groupId: string };
};

export type TabRoutes = {
  Devices: undefined;
  Groups: NavigatorScreenParams<GroupRoutes> | undefined;
  Analysis: undefined;
  History: { needsWeight?: boolean; fromMs?: number; toMs?: number; savedRun?: number } | undefined;
  Settings: undefined;
};

/** The tabs, and what opens over them. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LiveControl: { serial: string };
  BagTest: { serial: string };
  Recipes: undefined;
  RecipeForm: { recipeId?: string } | undefined;
  Weighing: Place;
  GroupForm: { groupId?: string } | undefined;
  /** Live while the run is open, its summary afterwards. `stopped` says that Stop opened it. */
  Run: { runId: number; stopped?: boolean };
  /** Of these guns, or of all. */
  Unassigned: Span & { serials?: readonly string[] };
  WeighIn: { runId: number };
  /** With neither a job nor a run, for a new part. */
  Quote: { jobId?: string; runId?: number; likeJobId?: string } | undefined;
  Jobs: undefined;
  Job: { jobId: string };
  Timeline: { runId: number; sessionId?: number; mend?: "split" | "join" };
  CorrectPrices: { runId: number };
  RunList: RunFilter & { title: string };
  Prices: { currency?: Currency } | undefined;
  Powders: undefined;
  PowderForm: { powderId?: string } | undefined;
};

/** Opens the timeline of the run that a page shows. */
export type OpenTimeline = (at?: Omit<RootRoutes["Timeline"], "runId">) => void;

type AllRoutes = RootRoutes & TabRoutes & GroupRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = { route: RouteProp<AllRoutes, Name> };

type AppNavigation = NativeStackNavigationProp<RootRoutes>;

/** Opens anything over the tabs. `showTab` and `showBoard` lead back into them. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes whatever covers the tabs, and shows this one. */
export function showTab<Name extends keyof TabRoutes>(
  navigation: AppNavigation,
  screen: Name,
  params?: TabRoutes[Name],
): void {
  const tab = { screen, params } as NavigatorScreenParams<TabRoutes>;
  navigation.navigate("Tabs", tab, { pop: true });
}

/** Shows a group's board from anywhere, with the list of groups behind it. */
export function showBoard(navigation: AppNavigation, groupId: string): void {
  showTab(navigation, "Groups", {
    screen: "Board",
    params: { groupId },
    initial: false,
    pop: true,
  });
}
