import { StyleSheet } from "react-native";
// biome-ignore lint/suspicious/noReactNativeDeepImports: only this list says what a phone accepts
import KNOWN_STYLES from "react-native/Libraries/Components/View/ReactNativeStyleAttributes";
import type { ReactTestRendererJSON } from "react-test-renderer";

const HOLDS_TEXT = ["Text", "TextInput"];

function holdsNaN(value: unknown): boolean {
  if (typeof value === "string") return value.includes("NaN");
  if (Array.isArray(value)) return value.some(holdsNaN);
  const isData = value?.constructor === Object && !("$$typeof" in (value as object));
  return isData ? Object.values(value).some(holdsNaN) : Number.isNaN(value);
}

/** What would crash a phone, or be drawn wrongly on one, in a tree of native components. */
export function faultsIn(node: ReactTestRendererJSON | string, parent = "the root"): string[] {
  if (typeof node === "string") {
    if (!HOLDS_TEXT.includes(parent)) return [`raw text in ${parent}: ${node}`];
    return holdsNaN(node) ? [`NaN in text: ${node}`] : [];
  }
  const { type, props, children } = node;
  const styles = Object.keys(StyleSheet.flatten([props.style, props.contentContainerStyle]));
  return [
    ...styles
      .filter((name) => !KNOWN_STYLES[name])
      .map((name) => `unknown style on ${type}: ${name}`),
    ...Object.keys(props)
      .filter((name) => holdsNaN(props[name]))
      .map((name) => `NaN in ${name} of ${type}`),
    ...(children ?? []).flatMap((child) => faultsIn(child, type)),
  ];
}
