import type { ReactNode } from "react";
import { mendView, type RunLine } from "@/components/mending/mend-view";
import { useWording } from "@/components/wording";
import { AppText, Column, ListRow, SectionLabel } from "@/design-system";
import type { Mend } from "@/domain/mending/mender";

type LinesProps = { label: string; lines: readonly RunLine[]; testID: string };

function Lines({ label, lines, testID }: LinesProps): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Column gap="s" testID={testID}>
      <SectionLabel>{label}</SectionLabel>
      {lines.map(({ key, title, detail, figures }) => (
        <ListRow key={key} title={title} detail={detail}>
          <AppText variant="readout">{figures}</AppText>
        </ListRow>
      ))}
    </Column>
  );
}

/** The runs as the mend would leave them, where a small phone shows them, and then as they are. */
export function MendResult({ mend }: { mend: Mend }): ReactNode {
  const wording = useWording();
  const { before, after, balance } = mendView(mend, wording);
  return (
    <>
      <Lines testID="mend-after" label={wording.t("mending.afterwards")} lines={after} />
      {balance && <AppText tone="muted">{balance}</AppText>}
      <Lines testID="mend-before" label={wording.t("mending.replaced")} lines={before} />
    </>
  );
}
