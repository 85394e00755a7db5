import { StyleSheet, type TextStyle } from "react-native";

/**
 * One style for each of a few values, such as a gap or a colour, shared by all that use it.
 * A style that is made anew at each drawing has to be compared and applied anew too.
 */
export function stylesBy<Value, Style extends TextStyle>(
  build: (value: Value) => Style,
): (value: Value) => Style {
  const made = new Map<Value, Style>();
  return (value) => {
    const style = made.get(value) ?? StyleSheet.create({ style: build(value) }).style;
    made.set(value, style);
    return style;
  };
}
