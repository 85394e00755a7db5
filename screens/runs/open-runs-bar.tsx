import type { ReactNode } from "react";

/** Sits above the tab bar on every tab. */
export function OpenRunsBar(): ReactNode {
  return null;
}
