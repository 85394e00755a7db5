import { useWindowDimensions } from "react-native";

/** How much the system's text size has grown a text with this limit, for the room that it needs. */
export function useFontScale(limit: number): number {
  return Math.min(Math.max(1, useWindowDimensions().fontScale), limit);
}
