import type { ReactNode } from "react";
import { AppText } from "@/design-system/atoms/app-text";
import { Column } from "@/design-system/atoms/layout";
import type { InkTone } from "@/design-system/theme/ink";

type Props = { title: string; detail?: string; tone?: InkTone };

/** The text of a row: a title, and a quieter line under it. */
export function Captioned({ title, detail, tone }: Props): ReactNode {
  return (
    <Column grow gap="none">
      <AppText variant="strong" tone={tone}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="mono" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </Column>
  );
}
