import { type ComponentType, createContext, type ReactNode, useContext } from "react";
import { StyleSheet, type TextProps, type TextStyle } from "react-native";
import type { RigSetup } from "@/rig/rig-types";

const SCALED_LENGTHS = ["fontSize", "lineHeight", "letterSpacing"] as const;

export const fontScale = (globalThis as { gunRigSetup?: RigSetup }).gunRigSetup?.fontScale ?? 1;

/** A nested span grows as the text around it does. */
const OuterScale = createContext(fontScale);

/** Makes a browser's text follow the font scale as a phone's does, within each text's own limit. */
export function withFontScale(Plain: ComponentType<TextProps>): ComponentType<TextProps> {
  if (fontScale === 1) return Plain;
  function Scaled(props: TextProps): ReactNode {
    const outer = useContext(OuterScale);
    const { allowFontScaling = true, maxFontSizeMultiplier } = props;
    const limit = allowFontScaling ? (maxFontSizeMultiplier ?? outer) : 1;
    const scale = Math.min(fontScale, limit);
    const flat = StyleSheet.flatten(props.style) ?? {};
    const grown: TextStyle = {};
    for (const name of SCALED_LENGTHS) {
      if (flat[name]) grown[name] = flat[name] * scale;
    }
    return (
      <OuterScale value={scale}>
        <Plain {...props} style={[props.style, grown]} />
      </OuterScale>
    );
  }
  return Object.assign(Scaled, { State: Reflect.get(Plain, "State") });
}
