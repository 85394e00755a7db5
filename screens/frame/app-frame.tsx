import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { WordingProvider } from "@/components/wording";
import { useServices } from "@/composition/react";
import { useClockPart } from "@/core/react/use-clock";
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

type Props = Children & Pick<UserPreferences, "theme"> & Partial<Units> & { zoneOffset?: number };

/** The theme, wording, toasts and dialogs that every screen stands on. */
export function AppFrame({ theme, children, ...wording }: Props): ReactNode {
  const [{ languageTag }] = useLocales();
  return (
    <AppearanceProvider mode={theme}>
      <WordingProvider locale={languageTag} {...wording}>
        <Ground>{children}</Ground>
      </WordingProvider>
    </AppearanceProvider>
  );
}

export function PreferredFrame({ children }: Children): ReactNode {
  const { preferences, clock } = useServices();
  const { theme, unitSystem, currentUnit } = useSignal(preferences);
  const zoneOffset = useClockPart(clock, (now) => new Date(now).getTimezoneOffset());
  return <AppFrame {...{ theme, unitSystem, currentUnit, zoneOffset }}>{children}</AppFrame>;
}
