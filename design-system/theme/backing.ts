import { createContext, useContext } from "react";
import type { TextStyle } from "react-native";
import { useColours } from "@/design-system/theme/appearance";
import { type InkTone, inkColour } from "@/design-system/theme/ink";
import { stylesBy } from "@/design-system/theme/styles-by";

type Backing = "ground" | "card" | "fill";

/** What lies behind a part, so that it can pick colours that stand out from it. */
export const BackingContext = createContext<Backing>("ground");

/** Surfaces alternate: a card on the ground, and a ground-coloured inset on a card. */
export function useSurface(): { backing: Backing; colour: string } {
  const backing = useContext(BackingContext) === "card" ? "ground" : "card";
  return { backing, colour: useColours()[backing] };
}

export function useInk(tone: InkTone): string {
  return inkColour(useColours(), tone, useContext(BackingContext) === "fill");
}

const inked = stylesBy((color: string) => ({ color }));

export function useInkStyle(tone: InkTone): TextStyle {
  return inked(useInk(tone));
}
