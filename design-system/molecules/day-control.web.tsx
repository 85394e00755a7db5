import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { CSSProperties, ReactNode } from "react";
import type { DayProps } from "@/design-system/molecules/day-props";
import { Guarded } from "@/design-system/taps/guarded";
import { useScheme } from "@/design-system/theme/appearance";

const UNSEEN: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
};

function isoDay(instant: number | null | undefined): string {
  return typeof instant === "number" ? lightFormat(instant, "yyyy-MM-dd") : "";
}

/** The native picker draws nothing in a browser, so a date input lies unseen over the face. */
export function DayControl({
  label,
  value,
  onChange,
  min,
  max,
  children,
}: DayProps & { children: ReactNode }): ReactNode {
  return (
    <Guarded>
      {children}
      <input
        type="date"
        aria-label={label}
        value={isoDay(value)}
        min={isoDay(min)}
        max={isoDay(max)}
        style={{ ...UNSEEN, colorScheme: useScheme() }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => {
          const day = parseISO(currentTarget.value).getTime();
          if (currentTarget.validity.valid && !Number.isNaN(day)) onChange(day);
        }}
      />
    </Guarded>
  );
}
