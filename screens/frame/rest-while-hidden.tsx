import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { readWhatWasMissed } from "@/composition/react/stored-cache";
import { ScreenShownContext } from "@/composition/react/use-stored-query";
import { createRedrawGate, RedrawGateContext } from "@/core/react/redraw-gate";
import { createSignal } from "@/core/signal";

/** On iOS a back swipe uncovers a screen before it has focus, so the navigator does the freezing. */
export const NATIVE_FREEZE = Platform.OS === "ios";

type Props = {
  /** It is being drawn out of sight, for a first visit. */
  preloading?: boolean;
  children: ReactNode;
};

/** What cannot be seen follows no signal and makes no stored read, until it shows again. */
export function RestWhileHidden({ preloading = false, children }: Props): ReactNode {
  const navigation = useNavigation();
  const shown = useIsFocused() || preloading;
  const cache = useQueryClient();
  const [keptAwake] = useState(() => createSignal(preloading));
  // The navigator knows before React does, so the tap that covers a screen does not redraw it.
  const [isShown] = useState(() => () => keptAwake.get() || navigation.isFocused());
  const [gate] = useState(() => createRedrawGate(() => NATIVE_FREEZE || isShown()));

  useLayoutEffect(() => keptAwake.set(preloading), [keptAwake, preloading]);
  useLayoutEffect(() => {
    if (shown) gate.catchUp();
  }, [gate, shown]);
  useEffect(() => {
    if (shown) readWhatWasMissed(cache);
  }, [cache, shown]);

  return (
    <ScreenShownContext value={isShown}>
      <RedrawGateContext value={gate}>{children}</RedrawGateContext>
    </ScreenShownContext>
  );
}

/** A browser's covered screens are only stacked behind, where the keyboard would still reach them. */
export function OutOfReachWhileHidden({ preloading, children }: Props): ReactNode {
  const hidden = !useIsFocused() && Platform.OS === "web";
  return (
    <View style={[styles.screen, hidden && (preloading ? styles.laidOutUnseen : styles.putAway)]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, ...Platform.select({ web: { contain: "strict" } }) },
  laidOutUnseen: { visibility: "hidden" } as ViewStyle,
  // Unlike `display: none`, this keeps the layout for the screen's return.
  putAway: { contentVisibility: "hidden" } as ViewStyle,
});
