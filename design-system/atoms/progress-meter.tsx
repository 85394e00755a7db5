import type { ReactNode } from "react";
import { View } from "react-native";
import { percentLength, wholePercent } from "@/design-system/atoms/ratio";
import { themedStyles } from "@/design-system/theme/appearance";
import { RADIUS } from "@/design-system/tokens";

export function ProgressMeter({ ratio, label }: { ratio: number; label: string }): ReactNode {
  const styles = useMeterStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={wholePercent(ratio)}
      style={styles.track}
    >
      <View style={[styles.done, { width: percentLength(ratio) }]} />
    </View>
  );
}

const useMeterStyles = themedStyles((colours) => ({
  track: { borderRadius: RADIUS.round, overflow: "hidden", backgroundColor: colours.track },
  done: { height: 8, backgroundColor: colours.ink },
}));
