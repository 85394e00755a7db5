import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import { COLUMNS_FROM_WIDTH } from "@/components/history/run-row";
import { headingAbove } from "@/components/history/run-row-view";
import { useWording } from "@/components/wording";
import { AppText, Column, EmptyState, LoadingState, SPACE, useSize } from "@/design-system";
import type { HistoryPage } from "@/domain/ports/run-history";
import type { OpenRun } from "@/domain/recording/recorder";
import { RunEntry } from "@/screens/history/run-entry";

const ROWS_AT_FIRST = 10;
const LARGE_TEXT = 1.15;

type Props = {
  query: UseInfiniteQueryResult<InfiniteData<HistoryPage>>;
  /** Listed above the stored ones. */
  openRuns?: readonly OpenRun[];
  empty: ReactElement;
};

/** Runs under their days, read page by page as the list is scrolled. */
export function RunPages({ query, openRuns = [], empty }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [size, measure] = useSize();
  const { fontScale } = useWindowDimensions();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pages = data?.pages ?? [];
  const runs = [...openRuns.map((open) => open.record), ...pages.flatMap((page) => page.runs)];

  // Kept as state, since the list tells of its end only once, and a read may be under way just then.
  const [pagesWanted, setPagesWanted] = useState(1);
  const wantsMore = hasNextPage && pages.length < pagesWanted;
  useEffect(() => {
    if (data && wantsMore && !isFetching && !isError) fetchNextPage();
  }, [data, wantsMore, isFetching, isError, fetchNextPage]);

  const inColumns = fontScale < LARGE_TEXT && size.width >= COLUMNS_FROM_WIDTH;

  function footer(): ReactElement | null {
    if (query.isError) {
      const retry = { label: t("common.tryAgain"), onPress: () => query.refetch() };
      const { message } = query.error;
      return (
        <EmptyState
          icon="error"
          title={t("history.unreadable")}
          message={message}
          actions={[retry]}
        />
      );
    }
    if (query.isPending || hasNextPage) return <LoadingState label={t("history.loading")} />;
    return runs.length === 0 ? empty : null;
  }

  return (
    <FlatList
      testID="run-list"
      onLayout={measure}
      data={runs}
      keyExtractor={(run) => `${run.id} ${run.endedAt === null}`}
      initialNumToRender={ROWS_AT_FIRST}
      windowSize={7}
      onEndReached={() => setPagesWanted(pages.length + 1)}
      contentContainerStyle={styles.grow}
      ListFooterComponent={footer()}
      ListFooterComponentStyle={styles.grow}
      renderItem={({ item: run, index }) => {
        const heading = headingAbove(run, runs[index - 1], wording);
        return (
          <Column gap="s" style={styles.entry}>
            {heading && (
              <AppText role="heading" variant="label" tone="muted" style={styles.heading}>
                {heading}
              </AppText>
            )}
            <RunEntry run={run} live={openRuns[index]?.live} inColumns={inColumns} />
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  entry: { paddingBottom: SPACE.s },
  heading: { paddingTop: SPACE.xs },
});
