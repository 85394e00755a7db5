import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { ActionButton } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { Row } from "@/design-system/atoms/layout";
import { DialogLayer } from "@/design-system/overlays/dialog-layer";
import { themedStyles } from "@/design-system/theme/appearance";
import { RADIUS, SPACE } from "@/design-system/tokens";

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Without it, the dialog is a notice with one button. */
  cancelLabel?: string;
  destructive?: boolean;
};

type Props = Question & { onAnswer: (confirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: Props): ReactNode {
  const styles = useDialogStyles();
  return (
    <DialogLayer label={title} onBack={() => onAnswer(false)}>
      <View style={styles.scrim}>
        <View testID="question" style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText>{message}</AppText> : null}
          </ScrollView>
          <Row wrap gap="s">
            {cancelLabel ? (
              <ActionButton
                grow
                variant="outline"
                label={cancelLabel}
                onPress={() => onAnswer(false)}
              />
            ) : null}
            <ActionButton
              grow
              variant={destructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </Row>
        </View>
      </View>
    </DialogLayer>
  );
}

const useDialogStyles = themedStyles((colours) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.gutter,
    backgroundColor: colours.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 440,
    maxHeight: "85%",
    gap: SPACE.xl,
    padding: SPACE.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.card,
  },
  words: { gap: SPACE.s },
}));
