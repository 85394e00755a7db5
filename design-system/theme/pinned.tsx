import { createContext, type ReactNode } from "react";
import { MAX_SCALE } from "@/design-system/tokens";

/** How far the system's text size may grow the text in this part of the screen. */
export const ScaleLimitContext = createContext<number>(MAX_SCALE.text);

/** For a bar that does not scroll. Its text grows only a little, so that the content keeps its room. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return <ScaleLimitContext value={MAX_SCALE.pinned}>{children}</ScaleLimitContext>;
}
