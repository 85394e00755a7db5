export { type Figure, joinFigure } from "@/components/wording/number-format";
export type { InstantStyle } from "@/components/wording/time-format";
export { createWording, type Format, type Wording } from "@/components/wording/wording";
export { useWording, WordingProvider } from "@/components/wording/wording-provider";
