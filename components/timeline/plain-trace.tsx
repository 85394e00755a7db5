import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import type { SessionStory } from "@/components/timeline/story";
import { TraceDrawing } from "@/components/timeline/trace-drawing";
import type { Band } from "@/components/timeline/trace-shapes";
import { type Tone, useSize } from "@/design-system";

type Props = { story: SessionStory; bands: readonly Band[]; tone: Tone };

/** The whole session without axes. It covers its parent. */
export function PlainTrace({ story, bands, tone }: Props): ReactNode {
  const [size, measure] = useSize();
  const frame = useMemo(
    () => ({ ...size, shown: story.whole, top: Math.max(0, ...bands.map(({ max }) => max)) || 1 }),
    [size, story, bands],
  );
  return (
    <View onLayout={measure} style={[StyleSheet.absoluteFill, styles.inert]}>
      {size.width > 0 && <TraceDrawing frame={frame} bands={bands} story={story} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
