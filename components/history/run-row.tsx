import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { runRowView } from "@/components/history/run-row-view";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import { AppText, IconButton, ListRow, SIZE, SPACE, StatusMark } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/recording/run";

type Props = {
  /** The figures stand beside the title, not under it. */
  inColumns: boolean;
  onOpen: () => void;
  onDelete: () => void;
};

/** The narrowest list in which the columns leave room for a title. */
export const COLUMNS_FROM_WIDTH = 740;

export function RunRow({
  run,
  inColumns,
  onOpen,
  onDelete,
}: Props & { run: RunRecord }): ReactNode {
  const view = runRowView(run, useWording());
  const figures = (
    <View style={[styles.figures, !inColumns && styles.wrapped]}>
      <AppText variant="readout" style={inColumns && styles.powder}>
        {view.powder}
      </AppText>
      <AppText variant="readout" style={inColumns && styles.cost}>
        {view.cost}
      </AppText>
      <View style={inColumns ? styles.outcome : styles.shrink}>
        {view.outcome && <StatusMark {...view.outcome} />}
      </View>
    </View>
  );
  return (
    <ListRow
      title={view.title}
      detail={view.detail}
      accessibilityLabel={view.spoken}
      onPress={onOpen}
      trailing={inColumns && figures}
      actions={
        view.deleteLabel === null ? (
          <View style={styles.noButton} />
        ) : (
          <IconButton
            icon="delete-outline"
            tone="muted"
            label={view.deleteLabel}
            onPress={onDelete}
          />
        )
      }
    >
      {!inColumns && figures}
    </ListRow>
  );
}

/** Follows the recorder, so that its totals move without the list being read again. */
export function OpenRunRow({ live, ...row }: Props & Pick<OpenRun, "live">): ReactNode {
  return <RunRow run={useSignal(live).record} {...row} />;
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", alignItems: "center", columnGap: SPACE.m },
  wrapped: { flexWrap: "wrap", rowGap: SPACE.xs },
  powder: { width: 80, textAlign: "right" },
  cost: { width: 132, textAlign: "right" },
  outcome: { width: 184, paddingLeft: SPACE.s },
  shrink: { flexShrink: 1 },
  noButton: { width: SIZE.touch },
});
