import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Captioned } from "@/design-system/atoms/captioned";
import { Icon, type IconId } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/layout";
import { MaybeTouch, type PressProps } from "@/design-system/atoms/touch";
import { Panel } from "@/design-system/molecules/panel";
import type { InkTone } from "@/design-system/theme/ink";
import { RADIUS, SIZE, SPACE } from "@/design-system/tokens";

type Props = PressProps & {
  title: string;
  detail?: string;
  icon?: IconId;
  /** Colours the icon and the value. */
  tone?: InkTone;
  value?: string;
  /** Part of the pressable row, in place of its chevron. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the pressable part. */
  actions?: ReactNode;
  hatched?: boolean;
  /** More lines under the title. */
  children?: ReactNode;
};

export function ListRow({
  title,
  detail,
  icon,
  tone,
  value,
  trailing,
  actions,
  hatched,
  style,
  children,
  ...press
}: Props): ReactNode {
  const leadsOn = press.onPress && !trailing && !actions && press.checked === undefined;
  return (
    <Panel gap="none" hatched={hatched} style={[styles.surface, style]}>
      <MaybeTouch {...press} style={styles.main}>
        <Row>
          {icon && <Icon name={icon} tone={tone} size={24} />}
          <Captioned title={title} detail={detail} />
          {value ? (
            <AppText variant="status" tone={tone} align="right" style={styles.value}>
              {value}
            </AppText>
          ) : null}
          {trailing}
          {leadsOn && <Icon name="chevron-right" tone="muted" />}
        </Row>
        {children}
      </MaybeTouch>
      {actions ? (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  surface: { flexDirection: "row", padding: 0, borderRadius: RADIUS.control },
  main: {
    flex: 1,
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: SIZE.booth,
    paddingHorizontal: SPACE.l,
    paddingVertical: 10,
  },
  value: { maxWidth: "45%" },
  actions: { paddingRight: SPACE.xs },
});
