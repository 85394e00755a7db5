import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Lane, totalBands } from "@/components/timeline/flow-bands";
import { TraceDrawing } from "@/components/timeline/trace-drawing";
import { topOf } from "@/components/timeline/trace-shapes";
import type { Span } from "@/core/span";
import { useSize } from "@/design-system";

type Props = { whole: Span; lanes: readonly Lane[] };

/** These guns' flow together, without axes. A single gun keeps its markers. It covers its parent. */
export function PlainTrace({ whole, lanes }: Props): ReactNode {
  const [size, measure, measureAtOnce] = useSize();
  const bands = totalBands(lanes, whole);
  const story = lanes.length === 1 ? lanes[0]?.story : undefined;
  const traces = [{ bands, story, frame: { ...size, shown: whole, top: topOf(bands) } }];
  return (
    <View ref={measureAtOnce} onLayout={measure} style={[StyleSheet.absoluteFill, styles.inert]}>
      {size.width > 0 && <TraceDrawing size={size} traces={traces} tone="powder" />}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
