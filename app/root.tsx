import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppNavigator } from "@/app/app-navigator";
import { useWarmUp } from "@/app/use-warm-up";
import type { AppBoot } from "@/composition/react/app-boot";
import { ServicesProvider } from "@/composition/react/services-context";
import { useSignal } from "@/core/react/use-signal";
import { FONT_FILES } from "@/design-system";
import { AppFrame, PreferredFrame } from "@/screens/frame/app-frame";
import { BootFailureScreen } from "@/screens/frame/boot-failure-screen";
import { UpgradeScreen } from "@/screens/frame/upgrade-screen";

type Props = { appBoot: AppBoot };

function BootGate({ appBoot }: Props): ReactNode {
  const boot = useSignal(appBoot.state);
  // Without its fonts the app still works, in the system's.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const told = boot.status !== "opening" || boot.upgrade !== undefined;
  const settled = told && (fontsLoaded || fontError !== null);

  useWarmUp();
  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  if (!settled) return null;
  if (boot.status !== "ready") {
    return (
      <AppFrame theme="auto" unitSystem="metric">
        {boot.status === "failed" ? (
          <BootFailureScreen
            failure={boot}
            findRecovery={appBoot.recovery}
            onRetry={appBoot.retry}
          />
        ) : (
          boot.upgrade && <UpgradeScreen progress={boot.upgrade} />
        )}
      </AppFrame>
    );
  }
  return (
    <ServicesProvider app={boot.app}>
      <PreferredFrame>
        <AppNavigator />
      </PreferredFrame>
    </ServicesProvider>
  );
}

export function Root({ appBoot }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <BootGate appBoot={appBoot} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
