import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { EmptyState, Page } from "@/design-system";
import { ListedTotals } from "@/screens/history/listed-totals";
import { RunPages } from "@/screens/history/run-pages";
import { useRunPages } from "@/screens/history/use-run-pages";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

/** The runs that a figure rests on. */
export function RunListScreen({ route }: ScreenProps<"RunList">): ReactNode {
  const { title, ...filter } = route.params;
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { query } = useRunPages(filter);
  return (
    <Page
      scroll={false}
      title={title}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
    >
      <RunPages
        query={query}
        header={<ListedTotals filter={filter} />}
        empty={<EmptyState icon="delete" title={t("history.empty.gone")} />}
      />
    </Page>
  );
}
