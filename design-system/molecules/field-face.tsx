import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon, type IconId } from "@/design-system/atoms/icon";
import { useWellStyle } from "@/design-system/molecules/field-frame";
import { SPACE } from "@/design-system/tokens";

type Props = { icon?: IconId; text: string | undefined; placeholder?: string };

/** What a field that opens a picker shows. The picker's own control lies over it and speaks for it. */
export function FieldFace({ icon, text, placeholder }: Props): ReactNode {
  return (
    <View aria-hidden style={useWellStyle()}>
      {icon && <Icon name={icon} />}
      <AppText
        grow
        variant="strong"
        tone={text === undefined ? "muted" : "ink"}
        style={styles.words}
      >
        {text ?? placeholder}
      </AppText>
      <Icon name="expand-more" />
    </View>
  );
}

const styles = StyleSheet.create({ words: { paddingVertical: SPACE.xs } });
