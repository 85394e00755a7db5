import type { ReactNode } from "react";
import { View } from "react-native";
import { type RowContext, runRowView } from "@/components/history/run-row-view";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import {
  AppText,
  IconButton,
  RADIUS,
  SIZE,
  SPACE,
  StatusMark,
  Touch,
  themedStyles,
} from "@/design-system";
import type { Usual } from "@/domain/analysis/usual";
import type { OpenRun } from "@/domain/recording/recorder";
import type { RunRecord } from "@/domain/runs/run";

type Props = RowContext & {
  /** The figures stand beside the title, not under it. */
  inColumns: boolean;
  onOpen: () => void;
  onMenu: () => void;
};

/** The narrowest list in which the columns leave room for a title. */
export const COLUMNS_FROM_WIDTH = 740;

/** Plain views and not a `ListRow`, since a screenful of these is drawn on a tap of the tab. */
export function RunRow(
  props: Props & { run: RunRecord; usual?: Usual | null; silent?: readonly string[] },
): ReactNode {
  const { run, inColumns, onOpen, onMenu } = props;
  const styles = useRowStyles();
  const view = runRowView(run, useWording(), props);
  const title = (
    <AppText variant="strong" grow={inColumns}>
      {view.title}
    </AppText>
  );
  const figures = (
    <View style={[styles.line, !inColumns && styles.wrapped]}>
      {inColumns && title}
      <AppText variant="readout" style={inColumns && styles.powder}>
        {view.powder}
      </AppText>
      <AppText variant="readout" style={inColumns && styles.cost}>
        {view.cost}
      </AppText>
      <View style={inColumns ? styles.outcome : styles.shrink}>
        {view.outcome && <StatusMark wrap {...view.outcome} />}
      </View>
    </View>
  );
  return (
    <View style={styles.card}>
      <Touch aria-label={view.spoken} onPress={onOpen} style={styles.main}>
        {inColumns ? figures : title}
        <AppText variant="mono" tone="muted">
          {view.detail}
        </AppText>
        {!inColumns && figures}
        {view.note && <StatusMark wrap icon="sticky-note-2" tone="muted" label={view.note} />}
      </Touch>
      {view.menuLabel === null ? (
        <View style={styles.noButton} />
      ) : (
        <IconButton icon="more-vert" tone="muted" label={view.menuLabel} onPress={onMenu} />
      )}
    </View>
  );
}

/** Follows the recorder, so that its totals move without the list being read again. */
export function OpenRunRow({ live, ...row }: Props & Pick<OpenRun, "live">): ReactNode {
  const { record, silent } = useSignal(live);
  return <RunRow run={record} silent={silent} {...row} />;
}

const useRowStyles = themedStyles((colours) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: SPACE.s,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colours.card,
  },
  main: { flex: 1, gap: 2, paddingLeft: SPACE.l, paddingVertical: 10 },
  line: { flexDirection: "row", alignItems: "center", columnGap: SPACE.m },
  wrapped: { flexWrap: "wrap", rowGap: SPACE.xs },
  powder: { minWidth: 80, textAlign: "right" },
  cost: { minWidth: 132, textAlign: "right" },
  outcome: { width: 184, paddingLeft: SPACE.s },
  shrink: { flexShrink: 1 },
  noButton: { width: SIZE.touch },
}));
