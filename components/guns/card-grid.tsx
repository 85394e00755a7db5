import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, useWindowClass } from "@/design-system";

const CELL_WIDTHS = { phone: "100%", tablet: "50%", wide: "33.33%" } as const;

/** A card with this style is as tall as the tallest in its row. */
export const FILLS_CELL = { flexGrow: 1 } as const;

/** Cards in one, two or three columns, as the window allows. */
export function CardGrid({ children }: { children: ReactNode }): ReactNode {
  const width = CELL_WIDTHS[useWindowClass()];
  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={[styles.cell, { width }]}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
});
