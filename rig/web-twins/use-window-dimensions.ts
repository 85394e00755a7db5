import { type ScaledSize, useWindowDimensions } from "react-native";
import { fontScale } from "@/rig/large-text";

export default function useScaledWindow(): ScaledSize {
  return { ...useWindowDimensions(), fontScale };
}
