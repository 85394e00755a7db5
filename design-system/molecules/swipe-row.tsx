import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon, type IconId } from "@/design-system/atoms/icon";
import { SwipingContext, Touch } from "@/design-system/atoms/touch";
import { useColours } from "@/design-system/theme/appearance";
import { RADIUS, SPACE, type Tone } from "@/design-system/tokens";

const ACTION_WIDTH = 84;

export type SwipeAction = { label: string; icon: IconId; tone?: Tone; onPress: () => void };

type Props = { actions: readonly SwipeAction[]; children: ReactNode };

/** A swipe to the left uncovers the actions. Offer each of them without a swipe too. */
export function SwipeRow({ actions, children }: Props): ReactNode {
  const { fill } = useColours();
  const [uncovered, setUncovered] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.fill}
      childrenContainerStyle={styles.fill}
      onSwipeableOpenStartDrag={() => setUncovered(true)}
      onSwipeableClose={() => setUncovered(false)}
      renderRightActions={(_progress, _translation, row) => (
        <View style={[styles.actions, { width: actions.length * (ACTION_WIDTH + SPACE.xs) }]}>
          {uncovered &&
            actions.map(({ label, icon, tone = "neutral", onPress }) => (
              <Touch
                key={label}
                aria-label={label}
                onPress={() => {
                  row.close();
                  onPress();
                }}
                style={[styles.action, { backgroundColor: fill[tone] }]}
              >
                <Icon name={icon} />
                <AppText variant="status" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {label}
                </AppText>
              </Touch>
            ))}
        </View>
      )}
    >
      <SwipingContext value={uncovered}>{children}</SwipingContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  actions: { flexDirection: "row" },
  action: {
    width: ACTION_WIDTH,
    marginLeft: SPACE.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
});
