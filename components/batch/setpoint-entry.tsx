import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { InputProps } from "@/components/forms";
import { useWording } from "@/components/wording";
import { AppText, Column, IconButton, Row, TextField } from "@/design-system";
import type { Setpoints } from "@/domain/guns/gun";

type Props = {
  field: keyof Setpoints;
  input: InputProps;
  onStep(direction: -1 | 1): void;
  style?: StyleProp<ViewStyle>;
};

/** A value for every gun: typed, or stepped by a gloved hand. Left blank, it changes nothing. */
export function SetpointEntry({ field, input, onStep, style }: Props): ReactNode {
  const { t } = useWording();
  const setpoint = t(`devices.setpoint.${field}`);
  const step = (direction: -1 | 1): ReactNode => (
    <IconButton
      booth
      variant="outline"
      icon={direction < 0 ? "remove" : "add"}
      label={t(direction < 0 ? "batch.adjust.lower" : "batch.adjust.raise", { setpoint })}
      onPress={() => onStep(direction)}
    />
  );
  return (
    <Column gap="xs" style={style}>
      <AppText aria-hidden variant="monoLabel" tone="muted">
        {setpoint}
      </AppText>
      <Row gap="s" align="flex-start">
        {step(-1)}
        <TextField
          grow
          hideLabel
          label={setpoint}
          placeholder={t("batch.adjust.keep")}
          {...input}
        />
        {step(1)}
      </Row>
    </Column>
  );
}
