import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { PlainTrace } from "@/components/timeline/plain-trace";
import { pointingGesture } from "@/components/timeline/plot-gestures";
import type { TimelinePosition } from "@/components/timeline/use-timeline-position";
import { instantAt, lengthOf, shareAt } from "@/components/timeline/viewport";
import { useWording } from "@/components/wording";
import { AfterPaint, Guarded, RADIUS, SIZE, themedStyles, useSize } from "@/design-system";

type Props = Omit<ComponentProps<typeof PlainTrace>, "whole"> & { position: TimelinePosition };

const NARROWEST_WINDOW = 10;

/** The whole run with a window on the shown part, which follows the finger. */
export function OverviewStrip({ position, ...trace }: Props): ReactNode {
  const styles = useStripStyles();
  const { t } = useWording();
  const [{ width }, measure] = useSize();
  const { whole } = position;
  const spanMs = lengthOf(position.shown);
  const windowWidth = Math.max(NARROWEST_WINDOW, (width * spanMs) / lengthOf(whole));
  const left = Math.min(shareAt(whole, position.shown.fromMs) * width, width - windowWidth);
  const drag = pointingGesture((x) => position.frame(spanMs, instantAt(whole, x / width)));
  return (
    <Guarded>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          role="img"
          aria-label={t("timeline.overview")}
          onLayout={measure}
          style={styles.strip}
        >
          <View style={styles.faded}>
            <AfterPaint>
              <PlainTrace whole={whole} {...trace} />
            </AfterPaint>
          </View>
          <View style={[styles.window, { left, width: windowWidth }]} />
        </View>
      </GestureDetector>
    </Guarded>
  );
}

const useStripStyles = themedStyles((colours) => ({
  strip: { height: SIZE.touch },
  faded: { flex: 1, opacity: 0.55 },
  window: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderWidth: SIZE.edge,
    borderRadius: RADIUS.swatch,
    borderColor: colours.ink,
    pointerEvents: "none",
  },
}));
