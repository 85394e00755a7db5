import { useWindowDimensions } from "react-native";

/** "wide" has room for two panes side by side. */
export type WindowClass = "phone" | "tablet" | "wide";

const TABLET_FROM = 600;
const WIDE_FROM = 900;

export function useWindowClass(): WindowClass {
  const { width } = useWindowDimensions();
  if (width >= WIDE_FROM) return "wide";
  return width >= TABLET_FROM ? "tablet" : "phone";
}
