import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, useWindowDimensions, type ViewStyle } from "react-native";

import {
  briefTotals,
  spokenTotal,
  type TotalsView,
  totalsView,
} from "@/components/runs/totals-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useSignal } from "@/core/react/use-signal";
import { AppText, Column, Icon, Panel, Row, SPACE, Stat, useWindowClass } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";

type Props = {
  run: OpenRun;
  /** Makes the strip a button, usually to the Run screen. */
  onPress?: () => void;
  /** The phone's form, for a narrow pane of a tablet. */
  compact?: boolean;
  /** The powder that a rack of its job usually takes. */
  usualKg?: number | null;
  style?: StyleProp<ViewStyle>;
};

const HEADING_WIDTH = 150;
const LARGE_FIGURES_FROM = 1150;
/** Under this width, air, energy and a bounded rate do not fit on one line. */
const ONE_LINE_FROM = 350;

/** An open run's totals. It follows the run by itself, so its parent need not redraw. */
export function LiveTotals({ run, onPress, compact, usualKg, style }: Props): ReactNode {
  const wording = useWording();
  const live = useSignal(run.live);
  const windowClass = useWindowClass();
  const wide = windowClass === "wide" && !compact;
  const view = totalsView(live, wording, usualKg, wide);
  const spoken = [
    dotted(view.heading, view.detail),
    ...Object.values(view.totals).map(spokenTotal),
  ].join(", ");
  const open = wording.t("runs.totals.open");
  return (
    <Panel
      testID="live-totals"
      gap="xs"
      onPress={onPress}
      accessibilityLabel={onPress && `${open}: ${spoken}`}
      style={[styles.strip, style]}
    >
      {compact || windowClass === "phone" ? (
        <Stacked view={view} />
      ) : (
        <Spread view={view} wide={wide} />
      )}
    </Panel>
  );
}

function Heading({ view, lines = 1 }: { view: TotalsView; lines?: number }): ReactNode {
  const { state, heading } = view;
  return (
    <Row gap="xs" style={styles.heading}>
      <Icon name={state.icon} tone={state.tone} size={14} />
      <AppText variant="label" tone={state.tone} numberOfLines={lines}>
        {heading}
      </AppText>
    </Row>
  );
}

function Stacked({ view }: { view: TotalsView }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { main, rest, rate } = briefTotals(view, useWording());
  const rateBelow = width / fontScale < ONE_LINE_FROM;
  return (
    <>
      <Heading view={view} lines={rateBelow ? 2 : 1} />
      <Row wrap gap="s" justify="space-between" align="flex-start">
        {main.map((total) => (
          <Stat key={total.label} size="small" {...total} />
        ))}
      </Row>
      <Row wrap gap="none" justify="space-between">
        {rest.map(({ icon, text, spoken }) => (
          <Row key={icon} accessible role="group" aria-label={spoken} style={styles.marked}>
            <Icon name={icon} tone="muted" size={14} />
            <AppText variant="caption" tone="muted" style={styles.rest}>
              {text}
            </AppText>
          </Row>
        ))}
        <AppText variant="caption" tone="muted" style={[styles.rest, rateBelow && styles.below]}>
          {rate}
        </AppText>
      </Row>
    </>
  );
}

function Spread({ view, wide }: { view: TotalsView; wide: boolean }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const large = width / fontScale >= LARGE_FIGURES_FROM;
  return (
    <Row wrap gap={wide ? "l" : "s"} justify="space-between">
      <Column
        gap="xs"
        style={wide ? [styles.beside, { flexBasis: HEADING_WIDTH * fontScale }] : styles.above}
      >
        <Heading view={view} />
        <Row gap="s" style={styles.heading}>
          {view.detail ? (
            <AppText variant="mono" tone="muted" numberOfLines={1}>
              {view.detail}
            </AppText>
          ) : null}
          <AppText variant="mono" tone="muted" style={styles.whole}>
            {view.powderPrice}
          </AppText>
        </Row>
      </Column>
      {Object.values(view.totals).map((total) => (
        <Stat key={total.label} size={large ? "medium" : "small"} {...total} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: "center", paddingVertical: SPACE.m },
  heading: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  marked: { gap: 2, paddingRight: SPACE.xs },
  below: { width: "100%" },
  rest: { fontSize: 13, fontVariant: ["tabular-nums"] },
  beside: { flexGrow: 1, maxWidth: 300 },
  above: { width: "100%", flexDirection: "row", justifyContent: "space-between" },
});
