import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { FieldFrame, type FieldProps, useWellStyle } from "@/design-system/molecules/field-frame";
import { Guarded } from "@/design-system/taps/guarded";
import { useColours, useScheme } from "@/design-system/theme/appearance";
import { useFontScale } from "@/design-system/theme/use-font-scale";
import { DIM, MAX_SCALE, SIZE, SPACE, TYPE } from "@/design-system/tokens";

const DIGIT_WIDTH = TYPE.entry.fontSize * 0.62;

type TextFieldProps = FieldProps &
  Pick<TextInputProps, "placeholder" | "multiline" | "maxLength" | "autoFocus" | "testID"> & {
    value: string;
    onChangeText: (text: string) => void;
    unit?: string;
    keypad?: "text" | "decimal" | "numeric";
    disabled?: boolean;
    onSubmit?: () => void;
    onBlur?: () => void;
    /** Where the visible label alone would not tell two fields apart. */
    accessibilityLabel?: string;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  style,
  unit,
  keypad = "text",
  disabled,
  onSubmit,
  onBlur,
  accessibilityLabel,
  ...input
}: TextFieldProps): ReactNode {
  const colours = useColours();
  const scheme = useScheme();
  const well = useWellStyle();
  const [focused, setFocused] = useState(false);
  const words = keypad === "text";
  const digitWidth = DIGIT_WIDTH * useFontScale(MAX_SCALE.title);
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, grow, style }}>
      <Guarded
        style={[
          well,
          styles.well,
          focused && { borderColor: colours.ink },
          error ? { borderColor: colours.edge.loss } : null,
          disabled && { opacity: DIM.disabled },
        ]}
      >
        <TextInput
          {...input}
          aria-label={accessibilityLabel ?? label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? unit}
          inputMode={keypad}
          enterKeyHint={input.multiline ? undefined : "done"}
          autoComplete="off"
          autoCorrect={Boolean(input.multiline)}
          readOnly={disabled}
          keyboardAppearance={scheme}
          placeholderTextColor={colours.muted}
          maxFontSizeMultiplier={MAX_SCALE.title}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            words || input.value === "" ? styles.words : styles.digits,
            input.multiline && styles.multiline,
            // Where the number and its unit do not fit side by side, the unit goes under it.
            { color: colours.ink, flexBasis: words ? 0 : input.value.length * digitWidth },
          ]}
        />
        {unit ? (
          <AppText variant="mono" tone="muted" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </Guarded>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  well: { flexWrap: "wrap", rowGap: 0 },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: SIZE.booth - 2 * SIZE.edge,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  // A line height pushes a single line of input off centre on iOS.
  words: { fontFamily: TYPE.body.fontFamily, fontSize: TYPE.body.fontSize },
  digits: { fontFamily: TYPE.entry.fontFamily, fontSize: TYPE.entry.fontSize },
  multiline: { minHeight: 84, paddingVertical: SPACE.l, textAlignVertical: "top" },
  unit: { flexShrink: 0 },
});
