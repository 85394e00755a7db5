import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import { entriesOf, headingAbove, keyOf } from "@/components/history/entries-view";
import { COLUMNS_FROM_WIDTH } from "@/components/history/run-row";
import type { RowContext } from "@/components/history/run-row-view";
import { useWording } from "@/components/wording";
import type { StoredPages } from "@/composition/react";
import { Column, EmptyState, LoadingState, SectionLabel, SPACE } from "@/design-system";
import type { HistoryPage } from "@/domain/ports/run-history";
import type { OpenRun } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";
import { RunEntry } from "@/screens/history/run-entry";
import type { UnassignedDays } from "@/screens/history/use-unassigned-days";
import { UnassignedLine } from "@/screens/unassigned/unassigned-line";

const ROW_HEIGHT = { inColumns: 72, stacked: 112 };
/** The title bar and the tabs. */
const FRAME_HEIGHT = 140;
const LARGE_TEXT = 1.15;

type Props = RowContext & {
  query: StoredPages<HistoryPage>;
  /** Listed above the stored ones. */
  openRuns?: readonly OpenRun[];
  /** A line for each, above its runs. */
  days?: UnassignedDays;
  /** Is kept in view. */
  saved?: RunRecord | null;
  /** Scrolls away with the list. */
  header?: ReactElement | null;
  empty: ReactElement;
  /** The width of what stands beside the list. Measuring would draw each row twice. */
  besideWidth?: number;
};

/** Runs under their days, read page by page as the list is scrolled. */
export function RunPages(props: Props): ReactNode {
  const { query, openRuns = [], days, saved, header, empty, besideWidth = 0, ...context } = props;
  const wording = useWording();
  const { t } = wording;
  const { width, height, fontScale } = useWindowDimensions();
  const { data, hasNextPage, isFetching, error, readNextPage } = query;
  // A page arrives as an urgent update, which React would otherwise draw in one piece.
  const drawn = useDeferredValue(data);
  const pages = drawn?.pages ?? [];
  const runs = [...openRuns.map((open) => open.record), ...pages.flatMap((page) => page.runs)];
  const entries = entriesOf({
    saved,
    days: drawn && days,
    runs: { read: runs, more: hasNextPage },
  });

  // Kept as state, since the list tells of its end only once, and a read may be under way just then.
  const [pagesWanted, setPagesWanted] = useState(1);
  const wantsMore = hasNextPage && (data?.pages.length ?? 0) < pagesWanted;
  useEffect(() => {
    if (data && wantsMore && !isFetching && !error) readNextPage();
  }, [data, wantsMore, isFetching, error, readNextPage]);

  const listWidth = width - besideWidth - 2 * SPACE.l;
  const inColumns = fontScale < LARGE_TEXT && listWidth >= COLUMNS_FROM_WIDTH;
  const rowHeight = inColumns ? ROW_HEIGHT.inColumns : ROW_HEIGHT.stacked;

  function footer(): ReactElement | null {
    if (error) {
      const retry = { label: t("common.tryAgain"), onPress: () => query.refetch() };
      return (
        <EmptyState
          icon="error"
          title={t("history.unreadable")}
          message={error.message}
          actions={[retry]}
        />
      );
    }
    if (!drawn || hasNextPage) return <LoadingState label={t("history.loading")} />;
    return runs.length === 0 && !saved ? empty : null;
  }

  return (
    <FlatList
      testID="run-list"
      data={entries}
      keyExtractor={keyOf}
      initialNumToRender={Math.ceil((height - FRAME_HEIGHT) / rowHeight)}
      maxToRenderPerBatch={4}
      windowSize={3}
      onEndReached={() => {
        setPagesWanted(pages.length + 1);
        days?.readMore();
      }}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={footer()}
      ListFooterComponentStyle={styles.grow}
      renderItem={({ item, index }) => {
        const heading = headingAbove(item, entries[index - 1], wording);
        return (
          <>
            {heading && (
              <Column style={styles.spaced}>
                <SectionLabel>{heading}</SectionLabel>
              </Column>
            )}
            {"run" in item ? (
              <RunEntry
                {...context}
                run={item.run}
                live={openRuns.find(({ record }) => record === item.run)?.live}
                inColumns={inColumns}
              />
            ) : (
              <UnassignedLine
                span={item.unassigned.day}
                serials={days?.serials}
                powderKg={item.unassigned.powderKg}
                detail={t("unassigned.lineDetail")}
                style={styles.spaced}
              />
            )}
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, spaced: { marginBottom: SPACE.s } });
