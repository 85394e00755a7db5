import { useWindowDimensions } from "react-native";
import type { ShareAnchor } from "@/domain/ports/device-features";

export function useShareAnchor(): ShareAnchor {
  const { width, height } = useWindowDimensions();
  return { x: width / 2, y: height / 2 };
}
