import type { ReactNode } from "react";
import type { IconId } from "@/design-system/atoms/icon";
import { FieldFace } from "@/design-system/molecules/field-face";
import { FieldFrame, type FieldProps } from "@/design-system/molecules/field-frame";
import { SelectControl } from "@/design-system/molecules/select-control";
import type { SelectControlProps } from "@/design-system/molecules/select-props";

export function SelectField<T extends string>(
  props: FieldProps & SelectControlProps<T> & { icon?: IconId },
): ReactNode {
  const { icon, options, value, placeholder } = props;
  return (
    <FieldFrame {...props}>
      <SelectControl {...props}>
        <FieldFace
          icon={icon}
          placeholder={placeholder}
          text={options.find((option) => option.value === value)?.label}
        />
      </SelectControl>
    </FieldFrame>
  );
}
