import type { FunctionComponent } from "react";
import { AnalysisScreen } from "@/screens/analysis/analysis-screen";
import { BoardScreen } from "@/screens/board/board-screen";
import { DevicesScreen } from "@/screens/devices/devices-screen";
import { GroupFormScreen } from "@/screens/groups/group-form-screen";
import { GroupListScreen } from "@/screens/groups/group-list-screen";
import { HistoryScreen } from "@/screens/history/history-screen";
import { RunListScreen } from "@/screens/history/run-list-screen";
import { LiveControlScreen } from "@/screens/live/live-control-screen";
import { QuoteScreen } from "@/screens/quote/quote-screen";
import { RecipeFormScreen } from "@/screens/recipes/recipe-form-screen";
import { RecipesScreen } from "@/screens/recipes/recipes-screen";
import type { GroupRoutes, RootRoutes, ScreenProps, TabRoutes } from "@/screens/routes";
import { PowderFormScreen } from "@/screens/settings/powder-form-screen";
import { PowdersScreen } from "@/screens/settings/powders-screen";
import { PricesScreen } from "@/screens/settings/prices-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";
import { CorrectPricesScreen } from "@/screens/summary/correct-prices-screen";
import { RunScreen } from "@/screens/summary/run-screen";
import { TimelineScreen } from "@/screens/timeline/timeline-screen";
import { WeighInScreen } from "@/screens/weigh-in/weigh-in-screen";

/** Metro inlines imports, so a screen's code first runs when its getter is called. */
type Screens<Names extends keyof (RootRoutes & TabRoutes & GroupRoutes)> = {
  [Name in Names]: () => FunctionComponent<ScreenProps<Name>>;
};

export const IN_TABS: Screens<Exclude<keyof TabRoutes, "Groups"> | keyof GroupRoutes> = {
  Devices: () => DevicesScreen,
  GroupList: () => GroupListScreen,
  Board: () => BoardScreen,
  Analysis: () => AnalysisScreen,
  History: () => HistoryScreen,
  Settings: () => SettingsScreen,
};

export const OVER_TABS: Screens<Exclude<keyof RootRoutes, "Tabs">> = {
  LiveControl: () => LiveControlScreen,
  Recipes: () => RecipesScreen,
  RecipeForm: () => RecipeFormScreen,
  GroupForm: () => GroupFormScreen,
  Run: () => RunScreen,
  WeighIn: () => WeighInScreen,
  Quote: () => QuoteScreen,
  Timeline: () => TimelineScreen,
  CorrectPrices: () => CorrectPricesScreen,
  RunList: () => RunListScreen,
  Prices: () => PricesScreen,
  Powders: () => PowdersScreen,
  PowderForm: () => PowderFormScreen,
};
