import type { ReactNode } from "react";
import { View } from "react-native";
import type { CursorReading, Measure } from "@/components/timeline/readout-view";
import type { TimelinePosition } from "@/components/timeline/use-timeline-position";
import { useWording } from "@/components/wording";
import {
  AppText,
  Column,
  Figure,
  IconButton,
  RADIUS,
  Row,
  SPACE,
  Touch,
  themedStyles,
} from "@/design-system";

type TabsProps = { readout: CursorReading; chosen: Measure; onChoose(measure: Measure): void };

/** "100.0" and "0.021". */
const LONGEST: readonly Measure[] = ["kV", "mA"];

/** The five values under the cursor. Each is also the button that draws its measure. */
export function MeasureTabs({ readout, chosen, onChoose }: TabsProps): ReactNode {
  const styles = useControlStyles();
  const { t } = useWording();
  return (
    <View role="radiogroup" aria-label={t("timeline.measure")} style={styles.tabs}>
      {readout.measures.map(({ measure, label, value, unit }) => {
        const on = measure === chosen;
        const small = {
          tone: on ? "onInk" : "muted",
          numberOfLines: 1,
          maxFontSizeMultiplier: 1.15,
        } as const;
        return (
          <Touch
            key={measure}
            role="radio"
            aria-checked={on}
            aria-label={`${label} ${value} ${unit}`}
            onPress={() => onChoose(measure)}
            style={[styles.tab, LONGEST.includes(measure) && styles.wide, on && styles.chosen]}
          >
            <AppText variant="status" {...small}>
              {label}
            </AppText>
            <AppText variant="heading" {...small} tone={on ? "onInk" : "ink"}>
              {value}
            </AppText>
            <AppText variant="mono" {...small}>
              {unit}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

type Props = { position: TimelinePosition };

export function CursorStepper({ position, at }: Props & { at: number }): ReactNode {
  const { t, format } = useWording();
  const step = (ms: number) => (): void => position.point(at + ms);
  return (
    <Row gap="s">
      <IconButton
        booth
        variant="outline"
        repeats
        icon="chevron-left"
        label={t("timeline.secondBack")}
        onPress={step(-1000)}
      />
      <Column grow gap="none" align="center">
        <Figure testID="cursor-time" size="small" value={format.instant("timeWithSeconds", at)} />
        <AppText variant="mono" tone="muted" align="center">
          {t("timeline.sinceStart", { time: format.stopwatch(at - position.whole.fromMs) })}
        </AppText>
      </Column>
      <IconButton
        booth
        variant="outline"
        repeats
        icon="chevron-right"
        label={t("timeline.secondOn")}
        onPress={step(1000)}
      />
    </Row>
  );
}

export function ZoomButtons({ position }: Props): ReactNode {
  const styles = useControlStyles();
  const { t } = useWording();
  const { can } = position;
  const buttons = [
    ["earlier", "keyboard-double-arrow-left", can.earlier, position.earlier],
    ["zoomOut", "zoom-out", can.zoomOut, position.zoomOut],
    ["whole", "fit-screen", can.zoomOut, position.showWhole],
    ["zoomIn", "zoom-in", can.zoomIn, position.zoomIn],
    ["later", "keyboard-double-arrow-right", can.later, position.later],
  ] as const;
  return (
    <Row gap="s">
      {buttons.map(([name, icon, enabled, onPress]) => (
        <IconButton
          key={name}
          booth
          variant="outline"
          repeats
          icon={icon}
          label={t(`timeline.${name}`)}
          disabled={!enabled}
          onPress={onPress}
          style={styles.grow}
        />
      ))}
    </Row>
  );
}

const useControlStyles = themedStyles((colours) => ({
  tabs: {
    flexDirection: "row",
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colours.track,
  },
  tab: { flex: 1, alignItems: "center", paddingVertical: SPACE.xs, borderRadius: RADIUS.inner },
  wide: { flex: 1.2 },
  chosen: { backgroundColor: colours.ink },
  grow: { flexGrow: 1 },
}));
