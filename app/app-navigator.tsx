import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { RootStack } from "@/app/navigators";
import { useServices, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { createSignal, type WritableSignal } from "@/core/signal";
import { TopInsetTaken, useColours, useScheme } from "@/design-system";
import { DamageBand } from "@/screens/backup/damage-band";
import { DemoBand } from "@/screens/frame/demo-band";
import { GunReturnAlert } from "@/screens/recording/gun-return-alert";

function useNavigationTheme(): Theme {
  const { ground, ink } = useColours();
  const dark = useScheme() === "dark";
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: ground, card: ground, text: ink },
  };
}

function Navigation({ tab }: { tab: WritableSignal<string> }): ReactNode {
  const [name] = useState(tab.get);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      initialState={{ routes: [{ name: "Tabs", state: { routes: [{ name }] } }] }}
      onStateChange={(state) => {
        const tabs = state?.routes[0]?.state;
        tab.set(tabs?.routes[tabs.index ?? 0]?.name ?? tab.get());
      }}
    >
      <RootStack />
      <GunReturnAlert />
    </NavigationContainer>
  );
}

/** Starts afresh, on the same tab, when the workspace changes: no screen keeps an old record. */
export function AppNavigator(): ReactNode {
  const workspace = useWorkspace();
  const isDamaged = useSignal(useServices().damaged);
  const [tab] = useState(() => createSignal("Devices"));
  return (
    <>
      {workspace.isDemo && <DemoBand />}
      <DamageBand />
      <TopInsetTaken key={workspace.key} value={workspace.isDemo || isDamaged}>
        <Navigation tab={tab} />
      </TopInsetTaken>
    </>
  );
}
