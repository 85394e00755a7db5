import type { ReactNode } from "react";
import { Column } from "@/design-system/atoms/layout";
import { useWindowClass } from "@/design-system/theme/use-window-class";

type Props = {
  first: ReactNode;
  second: ReactNode;
  /** The first pane's part of the width. */
  share?: number;
  /** Splits on an upright tablet too, not only in a wide window. */
  splitOnTablet?: boolean;
  /** Takes the free height while split. */
  fill?: boolean;
};

/** One tree for both arrangements, so that turning the device loses nothing typed. */
export function TwoPane({ first, second, share = 0.5, splitOnTablet, fill }: Props): ReactNode {
  const windowClass = useWindowClass();
  const split = splitOnTablet ? windowClass !== "phone" : windowClass === "wide";
  return (
    <Column style={split && { flexDirection: "row", flexGrow: fill ? 1 : 0 }}>
      <Column style={split && { flex: share }}>{first}</Column>
      <Column style={split && { flex: 1 - share }}>{second}</Column>
    </Column>
  );
}
