import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { type ReactNode, useMemo, useRef } from "react";
import { RootStack } from "@/app/navigators";
import { useServices, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { TopInsetTaken, useColours, useScheme } from "@/design-system";
import { DamageBand } from "@/screens/backup/damage-band";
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
  const isDamaged = useSignal(useServices().damaged);
  const tab = useRef("Devices");
  return (
    <>
      {workspace.isDemo && <DemoBand />}
      <DamageBand />
      <TopInsetTaken key={workspace.key} value={workspace.isDemo || isDamaged}>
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
      </TopInsetTaken>
    </>
  );
}
