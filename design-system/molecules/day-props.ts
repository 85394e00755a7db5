/** Instants are milliseconds since the epoch. */
export type DayProps = {
  label: string;
  value: number | null;
  /** Gets the start of the chosen local day. */
  onChange: (day: number) => void;
  min?: number;
  max?: number;
  /** The buttons of the picker on iOS. */
  confirmLabel?: string;
  cancelLabel?: string;
};
