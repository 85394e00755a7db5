import { type ReactNode, useMemo } from "react";
import { useWording } from "@/components/wording";
import { useStoredPages } from "@/composition/react";
import { EmptyState, Page } from "@/design-system";
import { RunPages } from "@/screens/history/run-pages";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

const PAGE_RUNS = 30;

/** The runs that a figure rests on. */
export function RunListScreen({ route }: ScreenProps<"RunList">): ReactNode {
  const { title, runIds } = route.params;
  const { t } = useWording();
  const navigation = useAppNavigation();
  const newestFirst = useMemo(() => [...new Set(runIds)].sort((a, b) => b - a), [runIds]);
  const query = useStoredPages(
    ["runList", newestFirst],
    async ({ history }, from: number | null) => {
      const to = (from ?? 0) + PAGE_RUNS;
      const runs = await history.byIds(newestFirst.slice(from ?? 0, to));
      return { runs, next: to < newestFirst.length ? to : null };
    },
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
