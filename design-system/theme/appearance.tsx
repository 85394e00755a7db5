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

export function useColours(): Colours {
  return COLOURS[useScheme()];
}

/** Call at module level; the hook that it returns gives the styles of the current scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colours: Colours) => T,
): () => T {
  const built: Partial<Record<Scheme, T>> = {};
  return function useThemedStyles(): T {
    const scheme = useScheme();
    const styles = built[scheme] ?? StyleSheet.create(build(COLOURS[scheme]));
    built[scheme] = styles;
    return styles;
  };
}
