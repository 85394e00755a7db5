import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { resultsMark } from "@/components/batch/results-view";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import { AppText, Chip, SPACE } from "@/design-system";
import type { BatchDesk } from "@/domain/batch/batch-desk";
import type { PeerFlow } from "@/domain/batch/peer-flow";
import type { Gun } from "@/domain/guns/gun";
import { useExceptions } from "@/screens/groups/use-exceptions";
import type { GunSelection } from "@/screens/groups/use-selection";

type Props = {
  guns: readonly Gun[];
  desk: BatchDesk;
  flags: PeerFlow["flags"];
  selection: GunSelection;
  /** Given beside the title, where the chips keep to the right. */
  width?: number;
  onResults(): void;
  /** After the exceptions. */
  children?: ReactNode;
};

/** One line of a fixed height, so that no tile moves as exceptions come and go. */
export function StatusRow(props: Props): ReactNode {
  const { guns, desk, flags, selection, width, onResults, children } = props;
  const wording = useWording();
  const { t } = wording;
  const exceptions = useExceptions(guns, useSignal(flags));
  const batch = useSignal(desk);
  const results = batch && resultsMark(batch, wording);
  return (
    <ScrollView
      horizontal
      testID="board-status"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { width }]}
      contentContainerStyle={[styles.chips, width !== undefined && styles.toTheRight]}
    >
      {selection.ids ? (
        <>
          <AppText role="status" variant="strong">
            {t("groups.board.selected", { count: selection.ids.length, total: guns.length })}
          </AppText>
          <Chip
            label={t("groups.board.all")}
            onPress={() => selection.set(guns.map((gun) => gun.id))}
          />
          <Chip label={t("groups.board.none")} onPress={() => selection.set([])} />
        </>
      ) : (
        <>
          {results && (
            <Chip
              {...results}
              accessibilityLabel={t("batch.results.show", { title: results.label })}
              onPress={onResults}
            />
          )}
          {exceptions.map(({ key, mark, deviceIds }) => (
            <Chip
              key={key}
              {...mark}
              accessibilityLabel={t("groups.board.selectThese", { exception: mark.label })}
              onPress={() => selection.set(deviceIds)}
            />
          ))}
          {children}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, alignItems: "center", gap: SPACE.s },
  toTheRight: { justifyContent: "flex-end" },
});
