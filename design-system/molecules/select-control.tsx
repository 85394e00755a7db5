import { Picker } from "@react-native-picker/picker";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { SelectControlProps } from "@/design-system/molecules/select-props";
import { Guarded } from "@/design-system/taps/guarded";
import { DIM } from "@/design-system/tokens";

const NOTHING_CHOSEN = "\u200b";

/** The platform's own picker, lying unseen over the face. */
export function SelectControl<T extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  disabled,
  children,
}: SelectControlProps<T> & { children: ReactNode }): ReactNode {
  const chosen = options.find((option) => option.value === value);
  return (
    <Guarded style={disabled && styles.disabled}>
      {children}
      <Picker<string>
        accessibilityLabel={label}
        prompt={label}
        enabled={!disabled}
        selectedValue={chosen?.value ?? NOTHING_CHOSEN}
        onValueChange={(picked) => {
          const option = options.find((candidate) => candidate.value === picked);
          if (option && option !== chosen) onChange(option.value);
        }}
        style={[StyleSheet.absoluteFill, styles.unseen]}
      >
        {!chosen && (
          <Picker.Item enabled={false} label={placeholder ?? label} value={NOTHING_CHOSEN} />
        )}
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </Guarded>
  );
}

const styles = StyleSheet.create({
  // Screen readers skip a view that is wholly transparent.
  unseen: { width: "100%", height: "100%", opacity: 0.011 },
  disabled: { opacity: DIM.disabled },
});
