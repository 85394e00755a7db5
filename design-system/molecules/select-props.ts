import type { Choice } from "@/design-system/molecules/segments";

export type SelectControlProps<T extends string> = {
  label: string;
  options: readonly Choice<T>[];
  /** Null, or a value that is no option, shows the placeholder. */
  value: T | null;
  onChange: (value: T) => void;
  placeholder?: string;
  /** The button under iOS's wheel, which makes the choice. */
  doneLabel: string;
  disabled?: boolean;
};
