import { type ReactNode, useState } from "react";
import { GunLines } from "@/components/batch/gun-lines";
import { type Nudge, NudgePad } from "@/components/batch/nudge-pad";
import { SetpointEntry } from "@/components/batch/setpoint-entry";
import { steppedValue } from "@/components/batch/stepped-value";
import { numberField, useForm } from "@/components/forms";
import { useWording } from "@/components/wording";
import { Segments, Sheet } from "@/design-system";
import type { BatchAction, BatchPlan } from "@/domain/batch/plan";
import { asOptional, setpointRule } from "@/domain/input/field-rules";
import { SendFooter } from "@/screens/groups/send-footer";
import { NO_CHANGE, usePreview } from "@/screens/groups/use-preview";
import { useDiscardQuestion } from "@/screens/hooks/use-discard-question";

const MODES = ["set", "nudge"] as const;
const SET_FIELDS = ["kV", "mA"] as const;

type Props = { deviceIds: readonly string[]; onSend(plan: BatchPlan): void; onClose(): void };

/** One value for every gun, or one step from each gun's own, over a preview that follows it. */
export function AdjustSheet({ deviceIds, onSend, onClose }: Props): ReactNode {
  const { t } = useWording();
  const mayDiscard = useDiscardQuestion();
  const [mode, setMode] = useState<(typeof MODES)[number]>("set");
  const [nudge, setNudge] = useState<Nudge>({ field: "kV", by: 0 });
  const form = useForm({
    kV: numberField(asOptional(setpointRule("kV")), null),
    mA: numberField(asOptional(setpointRule("mA")), null),
  });
  const { kV, mA } = form.values;
  const actions: Record<typeof mode, BatchAction> = {
    set: { kind: "set", values: { kV: kV ?? undefined, mA: mA ?? undefined } },
    nudge: nudge.by === 0 ? NO_CHANGE : { kind: "nudge", ...nudge },
  };
  const preview = usePreview(actions[mode], deviceIds);

  function step(field: (typeof SET_FIELDS)[number], direction: -1 | 1): void {
    const held = preview.plan.orders.flatMap(({ before }) => before?.[field] ?? []);
    form.fill(field, steppedValue(field, direction, form.values[field], held));
  }

  function send(): void {
    if (mode === "nudge" || form.submit()) onSend(preview.plan);
  }

  async function close(): Promise<void> {
    if (!form.dirty || (await mayDiscard())) onClose();
  }

  return (
    <Sheet
      open
      eyebrow={t("runs.guns", { count: deviceIds.length })}
      title={t("groups.board.adjust")}
      closeLabel={t("common.close")}
      onClose={close}
      footer={
        <SendFooter
          preview={preview}
          explains={mode === "set" && form.refused.length > 0}
          onSend={send}
        />
      }
    >
      <Segments
        label={t("batch.adjust.mode")}
        options={MODES.map((value) => ({ value, label: t(`batch.adjust.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === "nudge" ? (
        <NudgePad nudge={nudge} onChange={setNudge} />
      ) : (
        SET_FIELDS.map((field) => (
          <SetpointEntry
            key={field}
            field={field}
            input={form.field(field)}
            onStep={(direction) => step(field, direction)}
          />
        ))
      )}
      <GunLines lines={preview.lines} />
    </Sheet>
  );
}
