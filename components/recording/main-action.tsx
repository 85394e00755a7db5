import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, type ActionButtonProps, Column, useWindowClass } from "@/design-system";

/** A footer's one button with its remark: above it on a phone, beside it on a tablet. */
export function MainAction({
  children,
  ...button
}: ActionButtonProps & { children?: ReactNode }): ReactNode {
  const across = useWindowClass() !== "phone";
  return (
    <Column gap={across ? "m" : "s"} style={across && styles.across}>
      {children}
      <ActionButton {...button} style={across && styles.button} />
    </Column>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
  button: { width: "49%" },
});
