import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { type HistoryFilter, NO_FILTER } from "@/domain/history/history-filter";
import type { TabRoutes } from "@/screens/routes";

type Params = TabRoutes["History"];

function askedFor({ needsWeight, fromMs, toMs }: Params = {}): HistoryFilter | null {
  if (needsWeight === undefined && fromMs === undefined && toMs === undefined) return null;
  return { ...NO_FILTER, needsWeight: !!needsWeight, fromMs: fromMs ?? null, toMs: toMs ?? null };
}

/** A filter that arrives by route replaces the whole of the last one, so that the counts agree. */
export function useHistoryFilter(params: Params): [HistoryFilter, (next: HistoryFilter) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, "History">>();
  const [filter, setFilter] = useState(askedFor(params) ?? NO_FILTER);
  useEffect(() => {
    const asked = askedFor(params);
    if (!asked) return;
    setFilter(asked);
    // Used up, or a later visit to the tab would bring it back.
    navigation.setParams({ needsWeight: undefined, fromMs: undefined, toMs: undefined });
  }, [params, navigation]);
  return [filter, setFilter];
}
