import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { WeighInDraft } from "@/components/weigh-in/use-weigh-in-draft";
import {
  coatingGuns,
  DEPOSIT_METHODS,
  fieldsOfMethod,
  type JobMemory,
  recallOffer,
  type WeighInField,
} from "@/components/weigh-in/weigh-in-view";
import { useWording } from "@/components/wording";
import { AppText, Chip, Panel, Row, Segments, TextField } from "@/design-system";

type Props = { draft: WeighInDraft };

function FieldGrid({ draft, names }: Props & { names: readonly WeighInField[] }): ReactNode {
  const { t } = useWording();
  return (
    <Row wrap gap="s" align="flex-start">
      {names.map((name) => (
        <TextField
          key={name}
          label={t(`efficiency.weighIn.fields.${name}`)}
          style={styles.half}
          hint={draft.form.advice(name)}
          {...draft.form.field(name)}
        />
      ))}
    </Row>
  );
}

export function DepositInputs({ draft }: Props): ReactNode {
  const { t } = useWording();
  const method = draft.shown;
  const inUse = draft.run.weighIn.method;
  return (
    <>
      <Segments
        label={t("efficiency.weighIn.method")}
        options={DEPOSIT_METHODS.map((value) => ({
          value,
          label: t(`efficiency.weighIn.methods.${value}`),
        }))}
        value={method}
        onChange={draft.chooseMethod}
      />
      <Panel gap="s">
        <FieldGrid draft={draft} names={fieldsOfMethod(method).leading} />
        <AppText variant="caption" tone="muted">
          {t(`efficiency.weighIn.hints.${method}`)}
        </AppText>
        {inUse !== method && (
          <AppText variant="caption">
            {t("efficiency.weighIn.stillCounts", {
              method: t(`efficiency.weighIn.methods.${inUse}`),
            })}
          </AppText>
        )}
      </Panel>
    </>
  );
}

export function OptionalInputs({ draft, memory }: Props & { memory?: JobMemory }): ReactNode {
  const wording = useWording();
  const { weighIn } = draft.run;
  const recall = recallOffer(weighIn, memory, wording);
  return (
    <Panel label={wording.t("efficiency.weighIn.optional")} gap="s">
      <FieldGrid draft={draft} names={fieldsOfMethod(draft.shown).optional} />
      {recall && (
        <Chip
          icon="history"
          label={recall.label}
          onPress={() => {
            for (const [name, value] of recall.values) draft.form.fill(name, value);
          }}
        />
      )}
    </Panel>
  );
}

export function CoatingGunsInput({ draft }: Props): ReactNode {
  const wording = useWording();
  const guns = coatingGuns(draft.run, wording);
  if (guns.length === 0) return null;
  return (
    <Panel label={wording.t("efficiency.weighIn.guns")} gap="s">
      <Row wrap gap="s">
        {guns.map(({ serial, label, coated }) => (
          <Chip
            key={serial}
            label={label}
            icon={coated ? "check-box" : "check-box-outline-blank"}
            selected={coated}
            onPress={() => draft.setCoated(serial, !coated)}
          />
        ))}
      </Row>
      <AppText variant="caption" tone="muted">
        {wording.t("efficiency.weighIn.gunsHint")}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: "45%", minWidth: 124 } });
