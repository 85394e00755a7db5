import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, useWindowClass } from "@/design-system";

/** One card under another on a phone; two across on a tablet, where they share the free height. */
export function CardGrid({ children }: { children: ReactNode }): ReactNode {
  const across = useWindowClass() !== "phone";
  return (
    <Column style={across && styles.grid}>
      {Children.map(
        children,
        (card) => card && <Column style={across && styles.cell}>{card}</Column>,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: "row", flexWrap: "wrap", alignContent: "stretch" },
  cell: { flexGrow: 1, flexBasis: "40%", minWidth: 0 },
});
