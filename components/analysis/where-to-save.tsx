import type { ReactNode } from "react";
import type { OpensRuns } from "@/components/analysis/pool-rows";
import { savingsView } from "@/components/analysis/savings-view";
import { ShowMore } from "@/components/analysis/show-more";
import { useWording } from "@/components/wording";
import { AppText, Chip, Column, Panel, Row } from "@/design-system";
import type { JobReport } from "@/domain/analysis/efficiency-report";

export function WhereToSave({
  jobs,
  onOpenRuns,
}: OpensRuns & { jobs: readonly JobReport[] }): ReactNode {
  const wording = useWording();
  return (
    <Panel
      testID="where-to-save"
      icon="savings"
      tone="efficiency"
      label={wording.t("analysis.save.title")}
    >
      <ShowMore
        items={savingsView(jobs, wording)}
        first={2}
        draw={({ key, lead, findings, basis, links }) => (
          <Column key={key} gap="s">
            <AppText variant="strong">{lead}</AppText>
            {findings.map(({ text, stressed }) => (
              <AppText key={text}>
                {text}
                <AppText variant="strong">{stressed}</AppText>
              </AppText>
            ))}
            {basis ? (
              <AppText variant="mono" tone="muted">
                {basis}
              </AppText>
            ) : null}
            <Row wrap gap="s">
              {links.map(({ label, ...link }) => (
                <Chip
                  key={link.runIds?.[0]}
                  icon="list"
                  label={label}
                  onPress={() => onOpenRuns(link)}
                />
              ))}
            </Row>
          </Column>
        )}
      />
    </Panel>
  );
}
