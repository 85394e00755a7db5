import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";

/** A sheet rises above the keyboard only for an input of its own kind. */
export function Entry(props: TextInputProps): ReactNode {
  const inSheet = useBottomSheetInternal(true) !== null;
  return inSheet ? <BottomSheetTextInput {...props} /> : <TextInput {...props} />;
}
