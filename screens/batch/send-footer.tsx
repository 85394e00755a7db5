import type { ReactNode } from "react";
import { ActionButton, AppText, Row } from "@/design-system";
import type { Preview } from "@/screens/batch/use-preview";

type Props = {
  preview: Preview;
  onSend(): void;
  /** Keeps the button live although nothing can be sent, so that a press can say why. */
  explains?: boolean;
  /** Beside the button. */
  children?: ReactNode;
};

export function SendFooter({ preview, onSend, explains, children }: Props): ReactNode {
  return (
    <>
      <AppText role="status" variant="status" align="center">
        {preview.summary}
      </AppText>
      <Row gap="s">
        {children}
        <ActionButton
          grow
          label={preview.sendLabel}
          disabled={!preview.canSend && !explains}
          onPress={onSend}
        />
      </Row>
    </>
  );
}
