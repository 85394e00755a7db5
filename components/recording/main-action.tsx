import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, type ActionButtonProps, Column, useWindowClass } from "@/design-system";

type Remarked = { children?: ReactNode };

/** A footer's buttons with their remark: above them on a phone, beside them on a tablet. */
export function MainActions({ actions, children }: Remarked & { actions: ReactNode }): ReactNode {
  const across = useWindowClass() !== "phone";
  return (
    <Column gap={across ? "m" : "s"} style={across && styles.across}>
      {children}
      <Column style={across && styles.actions}>{actions}</Column>
    </Column>
  );
}

export function MainAction({ children, ...button }: ActionButtonProps & Remarked): ReactNode {
  return <MainActions actions={<ActionButton {...button} />}>{children}</MainActions>;
}

const styles = StyleSheet.create({
  across: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
  actions: { width: "49%" },
});
