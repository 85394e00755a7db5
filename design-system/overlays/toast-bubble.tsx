import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon } from "@/design-system/atoms/icon";
import { themedStyles } from "@/design-system/theme/appearance";
import { MAX_SCALE, RADIUS, SIZE, SPACE } from "@/design-system/tokens";

export type ToastKind = "done" | "failed";
export type ToastMessage = { text: string; kind: ToastKind };

/** Floats `lift` above its parent, and lets presses through. A failure stays low, where it is sure to be seen. */
export function ToastBubble({ text, kind, lift }: ToastMessage & { lift?: number }): ReactNode {
  const styles = useToastStyles();
  return (
    <View style={[styles.lane, kind === "done" && { marginBottom: lift }]}>
      <View role={kind === "failed" ? "alert" : "status"} style={[styles.bubble, styles[kind]]}>
        <Icon name={kind === "failed" ? "error" : "check-circle"} tone="onInk" />
        <AppText variant="strong" tone="onInk" maxFontSizeMultiplier={MAX_SCALE.pinned}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useToastStyles = themedStyles((colours) => ({
  lane: {
    position: "absolute",
    bottom: "100%",
    paddingBottom: SPACE.xs,
    left: SPACE.gutter,
    right: SPACE.gutter,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "none",
  },
  bubble: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: SPACE.s,
    maxWidth: SIZE.column,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.control,
  },
  done: { backgroundColor: colours.ink },
  failed: { backgroundColor: colours.edge.loss },
}));
