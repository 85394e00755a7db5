import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { HeadlineView } from "@/components/efficiency/headline-view";
import type { InputProps } from "@/components/forms";
import type { WeighInDraft } from "@/components/weigh-in/use-weigh-in-draft";
import type { WeighInField } from "@/components/weigh-in/weigh-in-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { ActionButton, AppText, Column, Panel, Row, SPACE, TextField } from "@/design-system";
import type { DepositMethod } from "@/domain/runs/weigh-in";

/** The run's own method decides, so that a typed deposit never hides behind another one. */
const FIELDS: Record<DepositMethod, readonly WeighInField[]> = {
  deposit: ["depositedKg", "parts"],
  beforeAfter: ["beforeKg", "afterKg", "parts"],
  film: ["filmUm", "parts"],
};

type Props = {
  draft: WeighInDraft;
  headline: HeadlineView;
  note: InputProps;
  /** Puts the cursor in the first blank field. */
  autoFocus?: boolean;
  onMore(): void;
};

/** The summary's weight, part count and note, under an efficiency that follows the typing. */
export function QuickWeighIn({ draft, headline, note, autoFocus, onMore }: Props): ReactNode {
  const { t } = useWording();
  const weighed = headline.level !== null;
  const fields = FIELDS[draft.run.weighIn.method];
  const firstBlank = fields.find((name) => draft.run.weighIn[name] === null);
  const noteField = (
    <TextField
      multiline
      hideLabel
      label={t("runs.summary.note")}
      placeholder={t("runs.summary.addNote")}
      {...note}
    />
  );
  if (draft.run.colourChange) return <Panel>{noteField}</Panel>;
  return (
    <Panel testID="quick-weigh-in" gap="s" style={styles.panel}>
      <Row gap="s">
        <Column grow gap="none" aria-live="polite">
          <AppText variant="heading">
            {weighed
              ? t("runs.summary.efficiencyOf", { figure: headline.text })
              : t("runs.summary.efficiency")}
          </AppText>
          {weighed && (
            <AppText variant="mono" tone="muted">
              {dotted(headline.detail, ...headline.markers)}
            </AppText>
          )}
        </Column>
        <ActionButton
          compact
          variant="outline"
          label={t("runs.summary.more")}
          accessibilityLabel={t("runs.summary.moreLabel")}
          onPress={onMore}
        />
      </Row>
      <Row wrap gap="s" align="flex-start">
        {fields.map((name) => (
          <TextField
            key={name}
            label={t(`efficiency.weighIn.fields.${name}`)}
            hint={draft.form.advice(name)}
            style={styles.field}
            autoFocus={autoFocus && name === firstBlank}
            {...draft.form.field(name)}
          />
        ))}
      </Row>
      {noteField}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACE.m },
  field: { flexGrow: 1, flexBasis: 128 },
});
