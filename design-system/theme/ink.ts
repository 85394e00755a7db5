import type { Colours, Tone } from "@/design-system/tokens";

export type InkTone = Tone | "ink" | "muted" | "onInk";

/** A tone's own colour is too faint on a level's fill, so there it gives way to ink. */
export function inkColour(colours: Colours, tone: InkTone, onFill: boolean): string {
  if (tone === "ink" || tone === "onInk") return colours[tone];
  if (tone === "muted" || tone === "neutral") return onFill ? colours.mutedOnFill : colours.muted;
  return onFill ? colours.ink : colours.edge[tone];
}
