import { createContext, type ReactNode, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { COLOURS, type Colours, type Scheme } from "@/design-system/tokens";

const SchemeContext = createContext<Scheme>("light");

type Props = { mode: "auto" | Scheme; children: ReactNode };

export function AppearanceProvider({ mode, children }: Props): ReactNode {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return <SchemeContext value={mode === "auto" ? system : mode}>{children}</SchemeContext>;
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

function useForScheme<T>(choices: Record<Scheme, T>): T {
  return choices[useScheme()];
}

export function useColours(): Colours {
  return useForScheme(COLOURS);
}

/** Call at module level; the hook that it returns gives the styles of the current scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colours: Colours) => T,
): () => T {
  return (useForScheme<T>).bind(null, {
    light: StyleSheet.create(build(COLOURS.light)),
    dark: StyleSheet.create(build(COLOURS.dark)),
  });
}
