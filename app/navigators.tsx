import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { FunctionComponent, ReactElement, ReactNode } from "react";
import { IN_TABS, OVER_TABS } from "@/app/screens";
import { BottomBar } from "@/screens/frame/bottom-bar";
import { NATIVE_FREEZE, ScreenFrame } from "@/screens/frame/screen-frame";
import type { GroupRoutes, RootRoutes, TabRoutes } from "@/screens/routes";

const Stack = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();
const GroupStack = createNativeStackNavigator<GroupRoutes>();

// From iOS 26 a drag to the right anywhere goes back, and sliders and timelines need that drag.
const OPTIONS = {
  headerShown: false,
  freezeOnBlur: NATIVE_FREEZE,
  fullScreenGestureEnabled: false,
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
const bare: Layout = ({ children }) => children;

function Groups(): ReactNode {
  return (
    <GroupStack.Navigator screenOptions={OPTIONS} screenLayout={framed}>
      <GroupStack.Screen name="GroupList" getComponent={IN_TABS.GroupList} />
      <GroupStack.Screen name="Board" getComponent={IN_TABS.Board} />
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
      <Tab.Screen name="Devices" getComponent={IN_TABS.Devices} />
      <Tab.Screen name="Groups" component={Groups} layout={bare} />
      <Tab.Screen name="Analysis" getComponent={IN_TABS.Analysis} />
      <Tab.Screen name="History" getComponent={IN_TABS.History} />
      <Tab.Screen name="Settings" getComponent={IN_TABS.Settings} />
    </Tab.Navigator>
  );
}

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={OPTIONS} screenLayout={framed}>
      <Stack.Screen name="Tabs" component={Tabs} layout={bare} />
      {Object.entries(OVER_TABS).map(([name, getScreen]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootRoutes}
          getComponent={getScreen as () => FunctionComponent}
        />
      ))}
    </Stack.Navigator>
  );
}
