import { startOfDay } from "date-fns/startOfDay";
import { type ReactNode, useState } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { Touch } from "@/design-system/atoms/touch";
import type { DayProps } from "@/design-system/molecules/day-props";
import { useScheme } from "@/design-system/theme/appearance";

function dateOf(instant: number | null | undefined): Date | undefined {
  return typeof instant === "number" ? new Date(instant) : undefined;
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
  return (
    <>
      <Touch aria-label={label} aria-valuetext={text} onPress={() => setOpen(true)}>
        {children}
      </Touch>
      <DateTimePickerModal
        isVisible={open}
        mode="date"
        date={dateOf(value) ?? new Date()}
        minimumDate={dateOf(min)}
        maximumDate={dateOf(max)}
        isDarkModeEnabled={scheme === "dark"}
        themeVariant={scheme}
        modalPropsIOS={{ supportedOrientations: ["portrait", "portrait-upside-down", "landscape"] }}
        confirmTextIOS={confirmLabel}
        cancelTextIOS={cancelLabel}
        onCancel={() => setOpen(false)}
        onConfirm={(date) => {
          setOpen(false);
          onChange(startOfDay(date).getTime());
        }}
      />
    </>
  );
}
