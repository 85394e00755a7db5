import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { resultsMark } from "@/components/batch/results-view";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import { AppText, Chip, SPACE } from "@/design-system";
import type { BatchSender } from "@/domain/batch/batch-sender";
import type { Gun } from "@/domain/guns/gun";
import type { GunSelection } from "@/screens/board/use-selection";
import { useExceptions } from "@/screens/groups/use-exceptions";

type Props = {
  guns: readonly Gun[];
  sender: BatchSender;
  selection: GunSelection;
  toTheRight: boolean;
  onResults(): void;
};

function ResultsChip({ sender, onResults }: Pick<Props, "sender" | "onResults">): ReactNode {
  const wording = useWording();
  const batch = useSignal(sender);
  if (!batch) return null;
  const mark = resultsMark(batch, wording);
  const spoken = wording.t("batch.results.show", { title: mark.label });
  return <Chip {...mark} accessibilityLabel={spoken} onPress={onResults} />;
}

function ExceptionChips(props: Pick<Props, "guns" | "selection">): ReactNode {
  const { t } = useWording();
  return useExceptions(props.guns).map(({ key, mark, serials }) => (
    <Chip
      key={key}
      {...mark}
      accessibilityLabel={t("groups.board.selectThese", { exception: mark.label })}
      onPress={() => props.selection.set(serials)}
    />
  ));
}

/** One line of a fixed height, so that no tile moves as exceptions come and go. */
export function StatusRow(props: Props): ReactNode {
  const { guns, sender, selection, toTheRight, onResults } = props;
  const { t } = useWording();
  return (
    <ScrollView
      horizontal
      testID="board-status"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.chips, toTheRight && styles.toTheRight]}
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
          <ResultsChip sender={sender} onResults={onResults} />
          <ExceptionChips guns={guns} selection={selection} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, alignItems: "center", gap: SPACE.s },
  toTheRight: { justifyContent: "flex-end" },
});
