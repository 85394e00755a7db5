import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { type ReactNode, useMemo, useRef } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { RootStack } from "@/app/navigators";
import { useWorkspace } from "@/composition/react";
import { useColours, useScheme } from "@/design-system";
import { DemoBand } from "@/screens/frame/demo-band";
import { GunReturnAlert } from "@/screens/recording/gun-return-alert";

function useNavigationTheme(): Theme {
  const { ground, ink } = useColours();
  const dark = useScheme() === "dark";
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: ground, card: ground, text: ink },
    }),
    [dark, ground, ink],
  );
}

/** Starts afresh, on the same tab, when the workspace changes: no screen keeps an old record. */
export function AppNavigator(): ReactNode {
  const workspace = useWorkspace();
  const tab = useRef("Devices");
  return (
    <>
      {workspace.isDemo && <DemoBand />}
      {/* Measures again below the band, which has taken the top inset. */}
      <SafeAreaProvider key={workspace.key}>
        <NavigationContainer
          theme={useNavigationTheme()}
          documentTitle={{ enabled: false }}
          initialState={{ routes: [{ name: "Tabs", state: { routes: [{ name: tab.current }] } }] }}
          onStateChange={(state) => {
            const tabs = state?.routes[0]?.state;
            tab.current = tabs?.routes[tabs.index ?? 0]?.name ?? tab.current;
          }}
        >
          <RootStack />
          <GunReturnAlert />
        </NavigationContainer>
      </SafeAreaProvider>
    </>
  );
}
