import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  ActionButton,
  type ActionButtonProps,
  MAX_SCALE,
  Row,
  SIZE,
  SPACE,
  useFontScale,
} from "@/design-system";

/** The longest word of a label, at the usual text size. */
const LEAST_WIDTH = 68;

type Props = { buttons: readonly ActionButtonProps[] };

/** Booth buttons that share a narrow row: no icons, and labels on two lines. Large text wraps the row. */
export function ButtonRow({ buttons }: Props): ReactNode {
  const flexBasis = LEAST_WIDTH * useFontScale(MAX_SCALE.pinned);
  const paddingHorizontal = buttons.length > 3 ? SPACE.xs : SPACE.s;
  return (
    <Row wrap gap="s" align="stretch">
      {buttons.map((button) => (
        <ActionButton
          key={button.label}
          {...button}
          grow
          compact
          icon={undefined}
          style={[styles.button, { flexBasis, paddingHorizontal }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.booth },
});
