import DateTimePicker, {
  DateTimePickerAndroid,
  type IOSNativeProps,
} from "@react-native-community/datetimepicker";
import { startOfDay } from "date-fns/startOfDay";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { Touch } from "@/design-system/atoms/touch";
import type { DayProps } from "@/design-system/molecules/day-props";
import { useScheme } from "@/design-system/theme/appearance";

function dateOf(instant: number | null | undefined): Date | undefined {
  return typeof instant === "number" ? new Date(instant) : undefined;
}

/** The modal around it still speaks the picker's deprecated `onChange`. */
function Wheel({ onChange, ...picker }: IOSNativeProps): ReactNode {
  return (
    <DateTimePicker
      {...picker}
      onValueChange={({ nativeEvent }, date) => onChange?.({ type: "set", nativeEvent }, date)}
    />
  );
}

export function DayControl({
  label,
  text,
  value,
  onChange,
  min,
  max,
  confirmLabel,
  cancelLabel,
  children,
}: DayProps & { text?: string; children: ReactNode }): ReactNode {
  const scheme = useScheme();
  const [open, setOpen] = useState(false);
  const [mountedAt] = useState(() => new Date());
  const date = dateOf(value) ?? mountedAt;
  const limits = { mode: "date", minimumDate: dateOf(min), maximumDate: dateOf(max) } as const;

  function pick(picked: Date): void {
    setOpen(false);
    onChange(startOfDay(picked).getTime());
  }

  function show(): void {
    if (Platform.OS !== "android") setOpen(true);
    else
      DateTimePickerAndroid.open({ ...limits, value: date, onValueChange: (_, day) => pick(day) });
  }

  return (
    <>
      <Touch aria-label={label} aria-valuetext={text} onPress={show}>
        {children}
      </Touch>
      <DateTimePickerModal
        isVisible={open}
        {...limits}
        date={date}
        customPickerIOS={Wheel}
        isDarkModeEnabled={scheme === "dark"}
        themeVariant={scheme}
        modalPropsIOS={{ supportedOrientations: ["portrait", "portrait-upside-down", "landscape"] }}
        confirmTextIOS={confirmLabel}
        cancelTextIOS={cancelLabel}
        onCancel={() => setOpen(false)}
        onConfirm={pick}
      />
    </>
  );
}
