import type { ReactNode } from "react";
import { AppText, Icon, Row } from "@/design-system";

export function Footnotes({ notes }: { notes: readonly string[] }): ReactNode {
  return notes.map((note) => (
    <Row key={note} gap="s" align="flex-start">
      <Icon name="info-outline" tone="muted" size={18} />
      <AppText grow variant="caption" tone="muted">
        {note}
      </AppText>
    </Row>
  ));
}
