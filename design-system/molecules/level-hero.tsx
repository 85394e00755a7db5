import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Figure } from "@/design-system/atoms/figure";
import { Row } from "@/design-system/atoms/layout";
import { Level, type LevelProps } from "@/design-system/atoms/level";
import { useFontScale } from "@/design-system/theme/use-font-scale";
import { MAX_SCALE, SPACE } from "@/design-system/tokens";

const ASIDE_WIDTH = 96;

type Props = Omit<LevelProps, "axis"> & {
  label: string;
  value: string;
  unit?: string;
  /** A small word before the value, such as "at least". */
  prefix?: string;
  detail?: string;
};

/** The headline figure of a screen. */
export function LevelHero({
  label,
  detail,
  value,
  unit,
  prefix,
  style,
  ...level
}: Props): ReactNode {
  const flexBasis = ASIDE_WIDTH * useFontScale(MAX_SCALE.text);
  return (
    <Level {...level} style={[styles.hero, style]}>
      <AppText variant="label">{label}</AppText>
      <Row wrap gap="xs" align="flex-end" justify="space-between">
        <Figure size="hero" value={value} unit={unit} prefix={prefix} />
        {detail ? (
          <AppText variant="mono" align="right" style={[styles.aside, { flexBasis }]}>
            {detail}
          </AppText>
        ) : null}
      </Row>
    </Level>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: "space-between",
    minHeight: 124,
    padding: SPACE.l,
    paddingBottom: SPACE.m,
  },
  aside: { flexGrow: 1, paddingLeft: SPACE.xl, paddingBottom: SPACE.xs },
});
