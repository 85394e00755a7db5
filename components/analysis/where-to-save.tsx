import type { ReactNode } from "react";
import { savingsView } from "@/components/analysis/savings-view";
import { useWording } from "@/components/wording";
import { AppText, Panel } from "@/design-system";
import type { Comparison } from "@/domain/analysis/comparison";

export function WhereToSave({ comparison }: { comparison: Comparison | null }): ReactNode {
  const wording = useWording();
  const { icon, tone, lead, findings, caution, basis } = savingsView(comparison, wording);
  const label = wording.t("analysis.save.title");
  return (
    <Panel testID="where-to-save" gap="s" icon={icon} tone={tone} label={label}>
      {lead && <AppText variant="strong">{lead}</AppText>}
      {findings.map(({ text, stressed }) => (
        <AppText key={text}>
          {text}
          <AppText variant="strong">{stressed}</AppText>
        </AppText>
      ))}
      {caution && <AppText tone="powder">{caution}</AppText>}
      {basis && (
        <AppText variant="mono" tone="muted">
          {basis}
        </AppText>
      )}
    </Panel>
  );
}
