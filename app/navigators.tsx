import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { FunctionComponent, ReactElement, ReactNode } from "react";
import { Platform } from "react-native";
import * as screens from "@/app/screens";
import { AnalysisScreen } from "@/screens/analysis/analysis-screen";
import { BoardScreen } from "@/screens/board/board-screen";
import { DevicesScreen } from "@/screens/devices/devices-screen";
import { BottomBar } from "@/screens/frame/bottom-bar";
import { NATIVE_FREEZE, OutOfReachWhileHidden } from "@/screens/frame/rest-while-hidden";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { GroupListScreen } from "@/screens/groups/group-list-screen";
import { HistoryScreen } from "@/screens/history/history-screen";
import type { GroupRoutes, RootRoutes, ScreenProps, TabRoutes } from "@/screens/routes";
import { SettingsScreen } from "@/screens/settings/settings-screen";

const Stack = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();
const GroupStack = createNativeStackNavigator<GroupRoutes>();

// From iOS 26 a drag to the right anywhere goes back, and sliders and timelines need that drag.
const OPTIONS = {
  headerShown: false,
  freezeOnBlur: NATIVE_FREEZE,
  fullScreenGestureEnabled: false,
};

// With any other presentation, a browser's stack throws a covered screen's layout away.
const STACK_OPTIONS = {
  ...OPTIONS,
  ...Platform.select({ web: { presentation: "transparentModal" as const } }),
};

type Layout = (props: { route: { params?: object }; children: ReactElement }) => ReactElement;

/** A screen that is pointed at another gun, group or run starts afresh, with nothing pending. */
function subjectOf(params: object = {}): string {
  return JSON.stringify(Object.entries(params).filter(([name]) => name.endsWith("Id")));
}

const framed: Layout = ({ route, children }) => (
  <ScreenFrame key={subjectOf(route.params)}>{children}</ScreenFrame>
);

/** For a navigator, whose own screens are framed. */
const bare: Layout = ({ children }) => <OutOfReachWhileHidden>{children}</OutOfReachWhileHidden>;

function Groups(): ReactNode {
  return (
    <GroupStack.Navigator screenOptions={STACK_OPTIONS} screenLayout={framed}>
      <GroupStack.Screen name="GroupList" getComponent={() => GroupListScreen} />
      <GroupStack.Screen name="Board" getComponent={() => BoardScreen} />
    </GroupStack.Navigator>
  );
}

function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={OPTIONS}
      screenLayout={framed}
      tabBar={(props) => <BottomBar {...props} />}
    >
      <Tab.Screen name="Devices" getComponent={() => DevicesScreen} />
      <Tab.Screen name="Groups" component={Groups} layout={bare} />
      <Tab.Screen name="Analysis" getComponent={() => AnalysisScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

type Route = Exclude<keyof RootRoutes, "Tabs">;
const OVER_TABS: { [Name in Route]: FunctionComponent<ScreenProps<Name>> } = screens;

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={framed}>
      <Stack.Screen name="Tabs" component={Tabs} layout={bare} />
      {(Object.keys(OVER_TABS) as Route[]).map((name) => (
        <Stack.Screen key={name} name={name} getComponent={() => OVER_TABS[name] as never} />
      ))}
    </Stack.Navigator>
  );
}
