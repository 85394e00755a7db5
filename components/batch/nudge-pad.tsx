import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { nudgeText } from "@/components/batch/change-text";
import { useWording } from "@/components/wording";
import { ActionButton, Figure, Row, Segments, SPACE } from "@/design-system";
import { NUDGE_FIELDS, type NudgeField } from "@/domain/batch/plan";
import { SETPOINT_KINDS } from "@/domain/units/quantities";
import { denoised } from "@/domain/units/rounding";

/** In the unit shown: kV, µA or percent. */
const STEPS = [-5, -1, 1, 5];

export type Nudge = { field: NudgeField; by: number };

type Props = { nudge: Nudge; onChange(nudge: Nudge): void };

export function NudgePad({ nudge: { field, by }, onChange }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  return (
    <>
      <Segments
        label={t("batch.adjust.field")}
        options={NUDGE_FIELDS.map((value) => ({ value, label: t(`devices.setpoint.${value}`) }))}
        value={field}
        onChange={(next) => onChange({ field: next, by: next === field ? by : 0 })}
      />
      <Row justify="center">
        <Figure value={nudgeText(field, by, wording)} tone={by === 0 ? "muted" : "ink"} />
      </Row>
      <Row gap="s">
        {STEPS.map((shown) => {
          const step = format.toStored(SETPOINT_KINDS[field], shown);
          return (
            <ActionButton
              key={shown}
              grow
              repeats
              variant="outline"
              label={nudgeText(field, step, wording)}
              onPress={() => onChange({ field, by: denoised(by + step) })}
              style={styles.step}
            />
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ step: { flexBasis: 0, paddingHorizontal: SPACE.xs } });
