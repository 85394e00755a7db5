import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { IconButton } from "@/design-system/atoms/action-button";
import { Row } from "@/design-system/atoms/layout";
import { Title, useTitleWidth } from "@/design-system/atoms/title";
import { useSize } from "@/design-system/atoms/use-size";
import { SIZE, SPACE } from "@/design-system/tokens";

const BACK_WIDTH = SIZE.touch - SPACE.m;
/** A long title gives way to the actions down to this width. Then they go under it. */
const LEAST_WIDTH = 240;

export type TitleBarProps = {
  title: string;
  back?: { label: string; onPress: () => void; icon?: "arrow-back" | "close" };
  /** Beside the title, or under it where they do not fit. */
  actions?: ReactNode;
};

export function PageTitleBar({ title, back, actions }: TitleBarProps): ReactNode {
  const window = useWindowDimensions();
  const [lead, measureLead] = useSize();
  const inset = back ? BACK_WIDTH : 0;
  const flexBasis = Math.min(Math.ceil(useTitleWidth(title)) + inset + 1, LEAST_WIDTH);
  const room = (lead.width || window.width - 2 * SPACE.gutter) - inset;
  return (
    <Row wrap gap="s" style={styles.bar}>
      <Row gap="none" onLayout={measureLead} style={[styles.lead, { flexBasis }]}>
        {back && <IconButton {...back} icon={back.icon ?? "arrow-back"} style={styles.back} />}
        <Title room={room}>{title}</Title>
      </Row>
      {actions ? (
        <Row wrap gap="s" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.s },
  lead: { flexGrow: 1, minHeight: SIZE.touch },
  back: { marginLeft: -SPACE.m },
  actions: { maxWidth: "100%" },
});
