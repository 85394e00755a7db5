import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, Text, TextInput } from "react-native";
import { ActionButton, IconButton } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { Column, Row } from "@/design-system/atoms/layout";
import { FieldError } from "@/design-system/molecules/field-frame";
import { Guarded } from "@/design-system/taps/guarded";
import { useScheme } from "@/design-system/theme/appearance";
import { useInk } from "@/design-system/theme/backing";
import { FACE, FIGURE, MAX_SCALE, SIZE, SPACE } from "@/design-system/tokens";

/** As large as fits between the buttons on a small phone, so the system's text size leaves it alone. */
const FONT_SIZE = 38;
const DIGIT_WIDTH = FONT_SIZE * 0.62;

type Props = {
  /** Names the typed value for assistive technology. */
  label: string;
  value: string;
  unit?: string;
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: -1 | 1) => void;
  /** Called on Done or Send, never on leaving the field. Returns why the text is refused, if it is. */
  onCommit: (text: string) => string | null;
  /** Told whether typed text is waiting to be sent. */
  onUnsent: (unsent: boolean) => void;
  /** Shown while it waits. */
  unsentWords: { note: string; send: string; discard: string };
  /** Why the last step was refused. */
  stepError?: string;
  disabled?: boolean;
};

/** Refused text stays, struck through, until it is corrected or cancelled. */
type Draft = { text: string; refusal?: string };

export function Stepper({
  label,
  value,
  unit,
  decreaseLabel,
  increaseLabel,
  onStep,
  onCommit,
  onUnsent,
  unsentWords,
  stepError,
  disabled,
}: Props): ReactNode {
  const scheme = useScheme();
  const [draft, setDraft] = useState<Draft | null>(null);
  const color = useInk(draft?.refusal ? "loss" : disabled ? "muted" : "ink");
  const error = draft ? draft.refusal : stepError;
  const text = draft?.text ?? value;
  const unsent = draft !== null;

  const settle = (next: Draft | null): void => {
    setDraft(next);
    onUnsent(next !== null);
    Keyboard.dismiss();
  };
  const commit = (): void => {
    if (!unsent || disabled) return;
    const refusal = onCommit(text);
    settle(refusal === null ? null : { text, refusal });
  };
  const stepButton = (direction: -1 | 1): ReactNode => (
    <IconButton
      booth
      repeats
      variant="outline"
      icon={direction < 0 ? "remove" : "add"}
      label={direction < 0 ? decreaseLabel : increaseLabel}
      disabled={disabled || unsent}
      onPress={() => onStep(direction)}
    />
  );

  return (
    <Column gap="s">
      <Row gap="xs">
        {stepButton(-1)}
        <Guarded style={styles.middle}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? unit}
            value={text}
            onChangeText={(typed) => {
              setDraft({ text: typed });
              onUnsent(true);
            }}
            onSubmitEditing={commit}
            readOnly={disabled}
            selectTextOnFocus
            inputMode="decimal"
            enterKeyHint="done"
            keyboardAppearance={scheme}
            allowFontScaling={false}
            style={[
              styles.value,
              draft && (error ? styles.refused : styles.unsent),
              { color, width: Math.max(text.length, 2.1) * DIGIT_WIDTH },
            ]}
          />
          {unit ? (
            <Text maxFontSizeMultiplier={MAX_SCALE.crowded} style={[styles.unit, { color }]}>
              {unit}
            </Text>
          ) : null}
        </Guarded>
        {stepButton(1)}
      </Row>
      {error ? <FieldError message={error} /> : null}
      {unsent && (
        <>
          <AppText role="status" variant="caption" tone="powder" align="center">
            {unsentWords.note}
          </AppText>
          <Row gap="s">
            <ActionButton
              grow
              variant="outline"
              label={unsentWords.discard}
              onPress={() => settle(null)}
            />
            <ActionButton grow label={unsentWords.send} disabled={disabled} onPress={commit} />
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "center",
    gap: SPACE.xs,
  },
  value: {
    flexShrink: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.booth,
    padding: 0,
    fontFamily: FACE.heavy,
    fontSize: FONT_SIZE,
    letterSpacing: -1,
    textAlign: "right",
  },
  unsent: { textDecorationLine: "underline" },
  refused: { textDecorationLine: "line-through" },
  unit: { fontFamily: FACE.heavy, fontSize: FIGURE.large.unit },
});
