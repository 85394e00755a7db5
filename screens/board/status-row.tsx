import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { resultsMark } from "@/components/batch/results-view";
import { isWarning } from "@/components/board/exceptions-view";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import { AppText, Chip, SIZE, SPACE } from "@/design-system";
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
  /** Chips that follow the warnings. */
  children?: ReactNode;
  /** Chips that come last, also while guns are being selected. */
  tools: ReactNode;
};

/** Warnings come first, so that good news never pushes one off a narrow screen. */
function StatusChips({ guns, sender, selection, onResults, children }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const batch = useSignal(sender);
  const chips = useExceptions(guns).map(({ key, mark, spoken, serials }) => ({
    key,
    mark,
    spoken: t("groups.board.selectThese", { exception: spoken }),
    onPress: () => selection.set(serials),
  }));
  const mark = batch && resultsMark(batch, wording);
  const results = mark
    ? [
        {
          key: "results",
          mark,
          spoken: t("batch.results.show", { title: mark.label }),
          onPress: onResults,
        },
      ]
    : [];
  const draw = (warning: boolean): ReactNode =>
    [...results, ...chips]
      .filter((chip) => isWarning(chip.mark) === warning)
      .map((chip) => (
        <Chip
          key={chip.key}
          {...chip.mark}
          accessibilityLabel={chip.spoken}
          onPress={chip.onPress}
        />
      ));
  return (
    <>
      {draw(true)}
      {children}
      {draw(false)}
    </>
  );
}

/** One line of a fixed height, so that no tile moves as exceptions come and go. */
export function StatusRow(props: Props): ReactNode {
  const { guns, selection, toTheRight } = props;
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
        <StatusChips {...props} />
      )}
      {props.tools}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, minHeight: SIZE.touch, alignItems: "center", gap: SPACE.s },
  toTheRight: { justifyContent: "flex-end" },
});
