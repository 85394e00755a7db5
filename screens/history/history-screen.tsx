import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { FilterBar, FilterPanel } from "@/components/history/filter-controls";
import { filterChoices } from "@/components/history/filter-view";
import { SearchField } from "@/components/history/search-field";
import { useWording } from "@/components/wording";
import { useStoredQuery, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  ActionButton,
  Column,
  EmptyState,
  Page,
  Row,
  SPACE,
  useAfterPaint,
  useWindowClass,
} from "@/design-system";
import { isFiltered, NO_FILTER } from "@/domain/history/history-filter";
import { BackupReminder } from "@/screens/backup/backup-reminder";
import { ExportSheet } from "@/screens/export/export-sheet";
import { ListedTotals } from "@/screens/history/listed-totals";
import { RunPages } from "@/screens/history/run-pages";
import { useHistoryFilter } from "@/screens/history/use-history-filter";
import { useRunPages } from "@/screens/history/use-run-pages";
import { useSavedRun } from "@/screens/history/use-saved-run";
import { useUnassignedDays } from "@/screens/history/use-unassigned-days";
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
  const guns = useSignal(workspace.pairedGuns);
  const groups = useSignal(workspace.groups);
  const jobs = useSignal(workspace.jobs);
  const recorded = useStoredQuery(["historyNames"], ({ history }) => history.names());
  const { query, openRuns } = useRunPages(filter);
  const days = useUnassignedDays(filter);
  const saved = useSavedRun(route.params?.savedRun, filter);
  // The list starts again from its top, once Save has been answered.
  const arrivals = useAfterPaint(saved.arrivals);
  const choices = filterChoices({ guns, groups, jobs }, recorded.data, wording);
  const gun = choices.guns.find(({ value }) => value === filter.serial)?.label;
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
        <>
          <ActionButton
            compact
            variant="outline"
            label={t("jobPage.jobs")}
            onPress={() => navigation.navigate("Jobs")}
          />
          <ActionButton
            compact
            variant="outline"
            label={t("exporting.title")}
            onPress={() => setExporting(true)}
          />
        </>
      }
    >
      <BackupReminder />
      <Row grow gap="l" align="stretch">
        {wide && (
          <ScrollView style={styles.side}>
            <FilterPanel {...controls} />
          </ScrollView>
        )}
        <Column grow gap="s">
          {wide ? (
            <SearchField
              search={filter.search}
              onChange={(search) => setFilter({ ...filter, search })}
            />
          ) : (
            <FilterBar {...controls} />
          )}
          <RunPages
            key={JSON.stringify([filter, arrivals])}
            days={days}
            saved={saved.run}
            query={query}
            openRuns={openRuns}
            serial={filter.serial}
            header={<ListedTotals filter={filter} gun={gun} />}
            empty={empty}
            besideWidth={wide ? PANEL_WIDTH + SPACE.l : 0}
          />
        </Column>
      </Row>
      {exporting && (
        <ExportSheet filter={filter} choices={choices} onClose={() => setExporting(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 0, flexShrink: 0, width: PANEL_WIDTH } });
