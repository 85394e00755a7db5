import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useWindowClass } from "@/design-system/theme/use-window-class";
import { SPACE } from "@/design-system/tokens";

const COLUMNS = { phone: 1, tablet: 2, wide: 3 };

/** A card with this style is as tall as the tallest in its row. */
export const FILLS_CELL = { flexGrow: 1 } as const;

/** `large` cards, such as charts, go two across at most, and there share the free room. */
type Props = { large?: boolean; children: ReactNode };

/** Cards in one, two or three columns, as the window allows. */
export function CardGrid({ large, children }: Props): ReactNode {
  const columns = Math.min(COLUMNS[useWindowClass()], large ? 2 : 3);
  const padding = (large ? SPACE.m : SPACE.s) / 2;
  const flexGrow = large && columns > 1 ? 1 : 0;
  const cell = { flexGrow, padding, width: `${Math.floor(10_000 / columns) / 100}%` } as const;
  return (
    <View style={[WRAPPED, { flexGrow, margin: -padding }]}>
      {Children.map(children, (card) => card && <View style={cell}>{card}</View>)}
    </View>
  );
}

const WRAPPED = { flexDirection: "row", flexWrap: "wrap", alignContent: "stretch" } as const;
