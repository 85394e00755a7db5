import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { load } from "@/app/lazy-screens";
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
      <GroupStack.Screen name="GroupList" getComponent={load.GroupList} />
      <GroupStack.Screen name="Board" getComponent={load.Board} />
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
      <Tab.Screen name="Devices" getComponent={load.Devices} />
      <Tab.Screen name="Groups" component={Groups} layout={bare} />
      <Tab.Screen name="Analysis" getComponent={load.Analysis} />
      <Tab.Screen name="History" getComponent={load.History} />
      <Tab.Screen name="Settings" getComponent={load.Settings} />
    </Tab.Navigator>
  );
}

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={OPTIONS} screenLayout={framed}>
      <Stack.Screen name="Tabs" component={Tabs} layout={bare} />
      <Stack.Screen name="LiveControl" getComponent={load.LiveControl} />
      <Stack.Screen name="Recipes" getComponent={load.Recipes} />
      <Stack.Screen name="RecipeForm" getComponent={load.RecipeForm} />
      <Stack.Screen name="GroupForm" getComponent={load.GroupForm} />
      <Stack.Screen name="Run" getComponent={load.Run} />
      <Stack.Screen name="WeighIn" getComponent={load.WeighIn} />
      <Stack.Screen name="Quote" getComponent={load.Quote} />
      <Stack.Screen name="Timeline" getComponent={load.Timeline} />
      <Stack.Screen name="CorrectPrices" getComponent={load.CorrectPrices} />
      <Stack.Screen name="RunList" getComponent={load.RunList} />
      <Stack.Screen name="Prices" getComponent={load.Prices} />
      <Stack.Screen name="Powders" getComponent={load.Powders} />
      <Stack.Screen name="PowderForm" getComponent={load.PowderForm} />
    </Stack.Navigator>
  );
}
