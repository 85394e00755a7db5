import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useState } from "react";
import { ActionButton } from "@/design-system/atoms/action-button";
import { Touch } from "@/design-system/atoms/touch";
import type { SelectControlProps } from "@/design-system/molecules/select-props";
import { Sheet } from "@/design-system/overlays/sheet";
import { useColours } from "@/design-system/theme/appearance";

/** The wheel reports every row that it rests on, so only the button makes the choice. */
export function SelectControl<T extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  doneLabel,
  disabled,
  children,
}: SelectControlProps<T> & { children: ReactNode }): ReactNode {
  const { ink } = useColours();
  const [resting, setResting] = useState<T | undefined>();
  const chosen = options.find((option) => option.value === value);
  const close = (): void => setResting(undefined);
  const choose = (): void => {
    close();
    if (resting !== undefined && resting !== value) onChange(resting);
  };
  return (
    <>
      <Touch
        aria-label={label}
        aria-valuetext={chosen?.label ?? placeholder}
        disabled={disabled}
        onPress={() => setResting((chosen ?? options[0])?.value)}
      >
        {children}
      </Touch>
      <Sheet
        open={resting !== undefined}
        onClose={close}
        title={label}
        footer={<ActionButton label={doneLabel} onPress={choose} />}
      >
        <Picker<T>
          accessibilityLabel={label}
          selectedValue={resting}
          onValueChange={setResting}
          itemStyle={{ color: ink }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}
