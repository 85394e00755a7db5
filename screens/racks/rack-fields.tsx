import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import type { RackDraft } from "@/components/racks/use-rack-draft";
import { useWording } from "@/components/wording";
import { Chip, Row, Segments, SwitchRow, TextField } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";
import { PowderField } from "@/screens/jobs/powder-field";
import { JobField } from "@/screens/racks/job-field";

type Props = { draft: RackDraft };

function ColourChangeFields({ draft: { plan, choose } }: Props): ReactNode {
  const { t } = useWording();
  return (
    <>
      <SwitchRow
        label={t("jobs.colourChange.title")}
        detail={t("jobs.colourChange.detail")}
        checked={plan.colourChange}
        onChange={(colourChange) => choose({ colourChange, chargedToNext: colourChange })}
      />
      {plan.colourChange && (
        <Segments
          label={t("jobs.colourChange.chargedTo")}
          options={(["next", "chosen"] as const).map((value) => ({
            value,
            label: t(`jobs.colourChange.${value}`),
          }))}
          value={plan.chargedToNext ? "next" : "chosen"}
          onChange={(value) => choose({ chargedToNext: value === "next" })}
        />
      )}
    </>
  );
}

/** Out of the way until a shop uses them. */
function LotAndOperator({ draft: { plan, form } }: Props): ReactNode {
  const { t } = useWording();
  const [shown, setShown] = useState(Boolean(plan.lot || plan.operator));
  return (
    <Row wrap gap="s" align="flex-start">
      {shown ? (
        (["lot", "operator"] as const).map((name) => (
          <TextField
            key={name}
            label={t(`jobs.field.${name}`)}
            style={styles.half}
            {...form.field(name)}
          />
        ))
      ) : (
        <Chip icon="add" label={t("jobs.field.addTrace")} onPress={() => setShown(true)} />
      )}
    </Row>
  );
}

/** With `run`, they correct one that has started, whose weights belong to its weigh-in. */
export function RackFields({ draft, run }: Props & { run?: RunRecord }): ReactNode {
  const { t } = useWording();
  return (
    <>
      {run && <ColourChangeFields draft={draft} />}
      {!draft.plan.chargedToNext && <JobField draft={draft} />}
      {run && draft.plan.job !== "" && !draft.plan.chargedToNext && (
        <TextField label={t("jobs.field.orderNumber")} {...draft.form.field("orderNumber")} />
      )}
      <PowderField
        label={t("runs.plan.powder")}
        ownPowder={run?.powder}
        value={draft.plan.powderId}
        onChange={(powderId) => draft.choose({ powderId })}
      />
      {!run && (
        <TextField
          label={t("runs.plan.before")}
          hint={t("runs.plan.beforeHint")}
          {...draft.form.field("beforeKg")}
        />
      )}
      <LotAndOperator draft={draft} />
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 200 } });
