import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useGunState } from "@/components/guns/use-gun-state";
import {
  LIVE_MEASURES,
  type Measure,
  type MeasureView,
  measureView,
  secondBySecond,
} from "@/components/live/measures-view";
import { joinFigure, useWording } from "@/components/wording";
import type { TimeSource } from "@/core/clock";
import {
  AppText,
  Column,
  Figure,
  Panel,
  Row,
  SIZE,
  SPACE,
  Sparkline,
  Touch,
  useWindowClass,
} from "@/design-system";
import type { Gun } from "@/domain/guns/gun";

/** With larger text, a phone lays the five out three and two, as a tablet does. */
const FIVE_ABREAST_UP_TO = 1.1;

type TileProps = { view: MeasureView; stale: boolean; chosen: boolean; onPress: () => void };

function MeasureTile({ view, stale, chosen, onPress }: TileProps): ReactNode {
  const roomy = useWindowClass() !== "phone";
  const { fontScale } = useWindowDimensions();
  const { name, figure } = view;
  const tone = stale ? "muted" : "ink";
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={`${name} ${joinFigure(figure)}`}
      onPress={onPress}
      style={roomy || fontScale > FIVE_ABREAST_UP_TO ? styles.card : styles.tile}
    >
      <Panel
        grow
        gap={roomy ? "xs" : "none"}
        hatched={stale}
        outline={chosen ? "ink" : undefined}
        style={!roomy && styles.tileFace}
      >
        <AppText variant="monoLabel" tone="muted" maxFontSizeMultiplier={1.3}>
          {name}
        </AppText>
        {roomy ? (
          <>
            <Figure {...figure} tone={tone} />
            <Sparkline {...view.trace} height={40} />
          </>
        ) : (
          <>
            <Figure size="small" value={figure.value} tone={tone} />
            <AppText variant="mono" tone="muted" maxFontSizeMultiplier={1.3}>
              {figure.unit}
            </AppText>
          </>
        )}
      </Panel>
    </Touch>
  );
}

/** Read at each redraw of the caller, who follows the gun's state. */
function useRecentReadings(gun: Gun): ReturnType<Gun["recentReadings"]> {
  "use no memo";
  return gun.recentReadings();
}

/** The five live values, and the last minute of whichever was tapped. */
export function LiveMeasures({ gun, clock }: { gun: Gun; clock: TimeSource }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const roomy = useWindowClass() !== "phone";
  const { state, link, now } = useGunState(gun, clock);
  const [chosen, choose] = useState<Measure>("powderGs");
  const seconds = secondBySecond(useRecentReadings(gun), now);
  const { name, figure, setTo, trace } = measureView(chosen, state, seconds, wording);

  return (
    <Column>
      <Row
        wrap
        role="radiogroup"
        aria-label={t("live.measures.choose")}
        gap={roomy ? "m" : "xs"}
        align="stretch"
      >
        {LIVE_MEASURES.map((measure) => (
          <MeasureTile
            key={measure}
            view={measureView(measure, state, seconds, wording)}
            stale={link.stale}
            chosen={measure === chosen}
            onPress={() => choose(measure)}
          />
        ))}
      </Row>
      <Panel gap="s" hatched={link.stale}>
        <Row align="flex-start">
          <Column grow gap="none">
            <AppText variant="label">{t("live.measures.trace", { name })}</AppText>
            <AppText variant="mono" tone="muted" style={styles.setTo}>
              {setTo}
            </AppText>
          </Column>
          <Figure
            {...figure}
            size={roomy ? "large" : "small"}
            tone={link.stale ? "muted" : "ink"}
          />
        </Row>
        <Sparkline {...trace} height={roomy ? 160 : 52} />
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: SIZE.booth },
  tileFace: { alignItems: "center", paddingHorizontal: 0, paddingVertical: SPACE.s },
  card: { flexGrow: 1, flexBasis: "28%" },
  // Power has no setpoint, and the line must not jump when it is chosen.
  setTo: { minHeight: 17 },
});
