import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { memo, type ReactNode, useContext } from "react";
import { View } from "react-native";
import { useWording } from "@/components/wording";
import {
  ActionButton,
  AppText,
  Icon,
  type IconId,
  MAX_SCALE,
  Pinned,
  SIZE,
  SPACE,
  Touch,
  themedStyles,
} from "@/design-system";
import { ErrorFence } from "@/screens/frame/error-fence";
import { RestWhileHidden } from "@/screens/frame/rest-while-hidden";
import { useTabPreloading } from "@/screens/frame/use-tab-preloading";
import { OpenRunsBar } from "@/screens/recording/open-runs-bar";
import type { TabRoutes } from "@/screens/routes";

const ICONS: Record<keyof TabRoutes, IconId> = {
  Devices: "sensors",
  Groups: "grid-view",
  Analysis: "insights",
  History: "history",
  Settings: "tune",
};

type TabProps = Pick<BottomTabBarProps, "navigation"> & {
  route: BottomTabBarProps["state"]["routes"][number];
  selected: boolean;
};

const TabButton = memo(function TabButton({ route, selected, navigation }: TabProps): ReactNode {
  const name = route.name as keyof TabRoutes;
  const styles = useStyles();
  const label = useWording().t(`shell.tabs.${name}`);
  const tone = selected ? "ink" : "muted";
  function onPress(): void {
    // A stack inside the open tab hears this, and returns to its first screen.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!selected) navigation.navigate(name, route.params);
  }
  return (
    <Touch
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.marker, selected && styles.markerOn]} />
      <Icon name={ICONS[name]} tone={tone} />
      <AppText
        variant="status"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_SCALE.crowded}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touch>
  );
});

/** The open runs, and the five tabs under them. */
export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  useTabPreloading(navigation);
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    // A frozen bar measures nothing, and to report that would draw every tab again.
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && reportHeight?.(layout.height)}
    >
      <View style={sides}>
        <ErrorFence
          fallback={(_, retry) => (
            <ActionButton
              compact
              variant="quiet"
              icon="refresh"
              label={t("shell.showOpenRuns")}
              onPress={retry}
            />
          )}
        >
          <RestWhileHidden>
            <Pinned>
              <OpenRunsBar />
            </Pinned>
          </RestWhileHidden>
        </ErrorFence>
      </View>
      <View role="tablist" style={[styles.bar, sides, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            route={route}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: "row", backgroundColor: colours.tabBar },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: SIZE.booth + SPACE.xs,
  },
  marker: { position: "absolute", top: 0, width: SPACE.xxl, height: SIZE.edge },
  markerOn: { backgroundColor: colours.ink },
  label: { fontSize: 12 },
}));
