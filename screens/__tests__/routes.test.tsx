import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react";
import { expect, it } from "vitest";
import { showBoard, showTab } from "@/screens/routes";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const Blank = () => null;

const Groups = () => (
  <Stack.Navigator>
    <Stack.Screen name="GroupList" component={Blank} />
    <Stack.Screen name="Board" component={Blank} />
  </Stack.Navigator>
);

const Tabs = () => (
  <Tab.Navigator tabBar={Blank}>
    <Tab.Screen name="Devices" component={Blank} />
    <Tab.Screen name="Groups" component={Groups} />
    <Tab.Screen name="History" component={Blank} />
  </Tab.Navigator>
);

function openOverTheTabs() {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Run" component={Blank} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.navigate("Run"));
  return navigation;
}

it("closes what covers the tabs to show one of them", () => {
  const navigation = openOverTheTabs();
  act(() => showTab(navigation, "History", { needsWeight: true }));

  expect(navigation.getRootState().routes).toHaveLength(1);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "History",
    params: { needsWeight: true },
  });
});

it("shows one board at a time, with the list of groups behind it", () => {
  const navigation = openOverTheTabs();
  act(() => showBoard(navigation, "first"));
  act(() => showBoard(navigation, "second"));
  expect(navigation.getCurrentRoute().params).toEqual({ groupId: "second" });

  act(() => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe("GroupList");
});
