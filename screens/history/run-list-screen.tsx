import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useStoredPages } from "@/composition/react";
import { EmptyState, Page } from "@/design-system";
import type { HistoryKey } from "@/domain/ports/run-history";
import { RunPages } from "@/screens/history/run-pages";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

/** The runs that a figure rests on. */
export function RunListScreen({ route }: ScreenProps<"RunList">): ReactNode {
  const { title, ...filter } = route.params;
  const { t } = useWording();
  const navigation = useAppNavigation();
  const query = useStoredPages(
    ["history", filter],
    ({ history }, after: HistoryKey | null) => history.page(filter, after),
    (page) => page.next,
  );
  return (
    <Page
      scroll={false}
      title={title}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
    >
      <RunPages
        query={query}
        empty={<EmptyState icon="delete" title={t("history.empty.gone")} />}
      />
    </Page>
  );
}
