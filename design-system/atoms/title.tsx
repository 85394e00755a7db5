import type { ReactNode } from "react";
import { AppText } from "@/design-system/atoms/app-text";
import { useFontScale } from "@/design-system/theme/use-font-scale";
import { MAX_SCALE, TYPE } from "@/design-system/tokens";

const LETTER_WIDTH = TYPE.title.fontSize * 0.53;
/** A browser lets a text be no narrower than its longest word, unless it is told. */
const BREAKABLE = { minWidth: 0 };

/** Roughly what a title takes on one line. */
export function useTitleWidth(title: string): number {
  return title.length * LETTER_WIDTH * useFontScale(MAX_SCALE.title);
}

/** A title too long for its room is set smaller, never shortened: two guns' names may differ only at the end. */
export function Title({ children, room }: { children: string; room: number }): ReactNode {
  const fits = useTitleWidth(children) <= room;
  return (
    <AppText
      role="heading"
      variant={fits ? "title" : "heading"}
      maxFontSizeMultiplier={fits ? MAX_SCALE.title : MAX_SCALE.crowded}
      style={BREAKABLE}
    >
      {children}
    </AppText>
  );
}
