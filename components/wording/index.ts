export { type Figure, joinFigure } from "@/components/wording/number-format";
export { createWording, type Wording } from "@/components/wording/wording";
export { useWording, WordingProvider } from "@/components/wording/wording-provider";
