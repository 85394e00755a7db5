import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { FilterBar, FilterPanel } from "@/components/history/filter-controls";
import { filterChoices } from "@/components/history/filter-view";
import { useWording } from "@/components/wording";
import { useStoredPages, useStoredQuery, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  ActionButton,
  Column,
  EmptyState,
  Page,
  Row,
  SPACE,
  useWindowClass,
} from "@/design-system";
import { isFiltered, NO_FILTER } from "@/domain/history/history-filter";
import type { HistoryKey } from "@/domain/ports/run-history";
import { BackupReminder } from "@/screens/backup/backup-reminder";
import { ExportSheet } from "@/screens/export/export-sheet";
import { RunPages } from "@/screens/history/run-pages";
import { useHistoryFilter } from "@/screens/history/use-history-filter";
import { type ScreenProps, showTab, useAppNavigation } from "@/screens/routes";

const PANEL_WIDTH = 260;

export function HistoryScreen({ route }: ScreenProps<"History">): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const wide = useWindowClass() === "wide";
  const [filter, setFilter] = useHistoryFilter(route.params);
  const [exporting, setExporting] = useState(false);
  const known = { guns: useSignal(workspace.pairedGuns), groups: useSignal(workspace.groups) };
  const recorded = useStoredQuery(["historyNames"], ({ history }) => history.names());
  const choices = filterChoices(known, recorded.data, wording);
  const query = useStoredPages(
    ["history", filter],
    ({ history }, after: HistoryKey | null) => history.page(filter, after),
    (page) => page.next,
  );
  // Without a filter, an open run shows even while the disk will not take it.
  const openRuns = useSignal(workspace.recorder.openRuns)
    .filter(
      ({ record }) => !isFiltered(filter) || query.data?.pages[0]?.openIds.includes(record.id),
    )
    .sort((a, b) => b.record.id - a.record.id);
  const controls = { filter, choices, onChange: setFilter };

  const empty: ReactElement = isFiltered(filter) ? (
    <EmptyState
      icon="filter-list"
      title={t("history.empty.filtered")}
      message={t("history.empty.filteredBody")}
      actions={[{ label: t("history.empty.showAll"), onPress: () => setFilter(NO_FILTER) }]}
    />
  ) : (
    <EmptyState
      icon="history"
      title={t("history.empty.title")}
      message={t("history.empty.body")}
      actions={[
        { label: t("history.empty.action"), onPress: () => showTab(navigation, "Devices") },
      ]}
    />
  );

  return (
    <Page
      scroll={false}
      title={t("history.title")}
      actions={
        <ActionButton
          compact
          variant="outline"
          icon="ios-share"
          label={t("exporting.title")}
          onPress={() => setExporting(true)}
        />
      }
    >
      <BackupReminder />
      {!wide && <FilterBar {...controls} />}
      <Row grow gap="l" align="stretch">
        {wide && (
          <ScrollView style={styles.side}>
            <FilterPanel {...controls} />
          </ScrollView>
        )}
        <Column grow>
          <RunPages
            key={JSON.stringify(filter)}
            query={query}
            openRuns={openRuns}
            empty={empty}
            besideWidth={wide ? PANEL_WIDTH + SPACE.l : 0}
          />
        </Column>
      </Row>
      {exporting && (
        <ExportSheet filter={filter} guns={choices.guns} onClose={() => setExporting(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 0, flexShrink: 0, width: PANEL_WIDTH } });
