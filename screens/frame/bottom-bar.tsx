import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext } from "react";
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
import { RestWhileHidden } from "@/screens/frame/screen-frame";
import type { TabRoutes } from "@/screens/routes";
import { OpenRunsBar } from "@/screens/runs/open-runs-bar";

const ICONS: Record<keyof TabRoutes, IconId> = {
  Devices: "sensors",
  Groups: "grid-view",
  Analysis: "insights",
  History: "history",
  Settings: "tune",
};

type TabProps = { name: keyof TabRoutes; selected: boolean; onPress: () => void };

function TabButton({ name, selected, onPress }: TabProps): ReactNode {
  const styles = useStyles();
  const label = useWording().t(`shell.tabs.${name}`);
  const tone = selected ? "ink" : "muted";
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
}

/** The open runs, and the five tabs under them. */
export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}>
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
        {state.routes.map(({ key, name, params }, index) => (
          <TabButton
            key={key}
            name={name as keyof TabRoutes}
            selected={index === state.index}
            onPress={() => {
              // A stack inside the open tab hears this, and returns to its first screen.
              navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
              if (index !== state.index) navigation.navigate(name, params);
            }}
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
