import type { ReactElement, ReactNode, Ref } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { clamp } from "@/core/numbers";
import { Column, SIZE, SPACE, useAfterPaint, useSize, useWindowClass } from "@/design-system";

type Props = {
  plot: ReactNode;
  heading: ReactNode;
  /** Each has a key. Only those near the screen are drawn. */
  rows: readonly ReactElement[];
  notes: ReactElement;
  /** The list, where it scrolls together with the plot. */
  underPlotRef: Ref<FlatList<ReactElement>>;
};

const TALLEST_UPRIGHT = 680;
const FIRST_ROWS = 8;
const NO_ROWS: readonly ReactElement[] = [];

const drawRow = ({ item }: { item: ReactElement }): ReactElement => item;
const keyOf = (row: ReactElement): string => String(row.key);

/** The plot with a list: beside it in a wide window, and otherwise under it. */
export function TimelineLayout({ plot, heading, rows, notes, underPlotRef }: Props): ReactNode {
  const wide = useWindowClass() === "wide";
  const [room, measureRoom, measureAtOnce] = useSize();
  // Upright, the list's heading shows that there is more.
  const minHeight = clamp(room.height - SIZE.touch, 0, TALLEST_UPRIGHT);
  // The plot is what a tap asks for, and the list follows it.
  const listed = useAfterPaint(rows, NO_ROWS);
  const plotted = (
    <Column gap="s" style={wide ? styles.filling : { minHeight }}>
      {plot}
    </Column>
  );
  return (
    <View ref={measureAtOnce} onLayout={measureRoom} style={styles.room}>
      {wide && (
        <ScrollView style={styles.main} contentContainerStyle={styles.filling}>
          {plotted}
        </ScrollView>
      )}
      <FlatList
        ref={wide ? null : underPlotRef}
        data={listed}
        renderItem={drawRow}
        keyExtractor={keyOf}
        initialNumToRender={FIRST_ROWS}
        windowSize={3}
        ListHeaderComponent={
          <Column gap="s">
            {!wide && plotted}
            {heading}
          </Column>
        }
        ListFooterComponent={notes}
        style={wide ? styles.side : styles.main}
        contentContainerStyle={styles.rows}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, flexDirection: "row", gap: SPACE.l },
  main: { flex: 1 },
  filling: { flexGrow: 1 },
  side: { flexGrow: 0, width: 330 },
  rows: { gap: SPACE.s },
});
