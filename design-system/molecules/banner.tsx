import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton, type ActionButtonProps } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon, type IconId } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/layout";
import { Stripes } from "@/design-system/atoms/stripes";
import { useColours } from "@/design-system/theme/appearance";
import { BackingContext, useSurface } from "@/design-system/theme/backing";
import { RADIUS, SIZE, SPACE, type Tone } from "@/design-system/tokens";

type Props = {
  title: string;
  message?: string;
  icon: IconId;
  /** "loss" for a fault, "powder" for a caution. */
  tone?: Tone;
  /** Stripes in place of the tone, for something that is missing. */
  hatched?: boolean;
  actions?: readonly ActionButtonProps[];
  testID?: string;
};

export function Banner({
  title,
  message,
  icon,
  tone = "neutral",
  hatched,
  actions = [],
  testID,
}: Props): ReactNode {
  const { fill } = useColours();
  const surface = useSurface();
  const plain = hatched || tone === "neutral";
  return (
    <View
      testID={testID}
      role={tone === "loss" ? "alert" : "status"}
      style={[styles.banner, { backgroundColor: plain ? surface.colour : fill[tone] }]}
    >
      {hatched && <Stripes />}
      <BackingContext value={plain ? surface.backing : "fill"}>
        <Row style={styles.words}>
          <Icon name={icon} size={24} />
          <Column grow gap="none">
            <AppText variant="strong">{title}</AppText>
            {message ? <AppText variant="caption">{message}</AppText> : null}
          </Column>
        </Row>
        {actions.length > 0 && (
          <Row wrap gap="s" justify="flex-end" style={styles.actions}>
            {actions.map((action) => (
              <ActionButton key={action.label} compact variant="outline" {...action} />
            ))}
          </Row>
        )}
      </BackingContext>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    gap: SPACE.s,
    minHeight: SIZE.booth,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  actions: { maxWidth: "100%" },
});
