import type { ReactNode } from "react";
import type { IconId } from "@/design-system/atoms/icon";
import { Touch } from "@/design-system/atoms/touch";
import { FieldFace } from "@/design-system/molecules/field-face";
import { FieldFrame, type FieldProps } from "@/design-system/molecules/field-frame";

type Props = FieldProps & {
  icon?: IconId;
  text: string | undefined;
  placeholder?: string;
  disabled?: boolean;
  onPress(): void;
};

/** Looks like a `SelectField`, and opens a picker of its owner's. */
export function OpenerField(props: Props): ReactNode {
  const { label, icon, text, placeholder, disabled, onPress } = props;
  return (
    <FieldFrame {...props}>
      <Touch aria-label={`${label}: ${text ?? placeholder}`} disabled={disabled} onPress={onPress}>
        <FieldFace icon={icon} text={text} placeholder={placeholder} />
      </Touch>
    </FieldFrame>
  );
}
