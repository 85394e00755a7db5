import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { WordingProvider } from "@/components/wording";
import { useServices } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { AppearanceProvider, OverlayProvider, useColours, useScheme } from "@/design-system";
import type { Units, UserPreferences } from "@/domain/preferences";

type Children = { children: ReactNode };

function Ground({ children }: Children): ReactNode {
  return (
    <View style={{ flex: 1, backgroundColor: useColours().ground }}>
      <StatusBar style={useScheme() === "dark" ? "light" : "dark"} />
      <OverlayProvider>{children}</OverlayProvider>
    </View>
  );
}

type Props = Children & Pick<UserPreferences, "theme"> & Partial<Units>;

/** The theme, wording, toasts and dialogs that every screen stands on. */
export function AppFrame({ theme, children, ...units }: Props): ReactNode {
  const [{ languageTag }] = useLocales();
  return (
    <AppearanceProvider mode={theme}>
      <WordingProvider locale={languageTag} {...units}>
        <Ground>{children}</Ground>
      </WordingProvider>
    </AppearanceProvider>
  );
}

export function PreferredFrame({ children }: Children): ReactNode {
  const { theme, unitSystem, currentUnit } = useSignal(useServices().preferences);
  return (
    <AppFrame theme={theme} unitSystem={unitSystem} currentUnit={currentUnit}>
      {children}
    </AppFrame>
  );
}
