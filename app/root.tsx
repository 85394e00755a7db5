import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppNavigator } from "@/app/app-navigator";
import { appBoot } from "@/composition/react/app-boot";
import { ServicesProvider } from "@/composition/react/services-context";
import { useSignal } from "@/core/react/use-signal";
import { FONT_FILES } from "@/design-system";
import { translator } from "@/i18n/translator";
import { AppFrame, PreferredFrame } from "@/screens/frame/app-frame";
import { BootFailureScreen } from "@/screens/frame/boot-failure-screen";

SplashScreen.preventAutoHideAsync();

function BootGate(): ReactNode {
  const boot = useSignal(appBoot.state);
  // Without its fonts the app still works, in the system's.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const settled = boot.status !== "opening" && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  if (!settled) return null;
  if (boot.status === "failed") {
    return (
      <AppFrame theme="auto" unitSystem="metric">
        <BootFailureScreen failure={boot} onRetry={appBoot.retry} />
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

export function Root(): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={translator}>
            <BootGate />
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
