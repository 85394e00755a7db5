import { type ReactNode, useState } from "react";
import { numberField } from "@/components/forms";
import { stepFrom, stepOf } from "@/components/guns/setpoint-steps";
import { setpointView } from "@/components/live/setpoint-view";
import type { Tuner } from "@/components/live/tuner";
import { joinFigure, useWording } from "@/components/wording";
import { useSignal, useSignalPart } from "@/core/react/use-signal";
import { Panel, StatusMark, Stepper, ValueSlider } from "@/design-system";
import type { Gun, Setpoints } from "@/domain/guns/gun";
import { setpointRule } from "@/domain/input/field-rules";
import type { Verdict } from "@/domain/input/parse-number";

type Props = {
  field: keyof Setpoints;
  gun: Gun;
  tuner: Tuner;
  unsent: boolean;
  onUnsent(unsent: boolean): void;
};

export function SetpointControl({ field, gun, tuner, unsent, onUnsent }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const state = useSignal(gun.state);
  const waiting = useSignalPart(tuner.waiting, (all) => all[field]);
  const view = setpointView(field, state, waiting, wording);
  const { name } = view;
  const rule = setpointRule(field, state.identity);
  const input = numberField(rule, view.value);
  // A refusal stands only as long as the value that it left in place.
  const [refusal, setRefusal] = useState<{ text: string; over: number | null } | null>(null);
  if (refusal && refusal.over !== view.value) setRefusal(null);

  function take(verdict: Verdict<number, string>): void {
    setRefusal(verdict.ok ? null : { text: verdict.refusal, over: tuner.target(field) });
    if (verdict.ok) tuner.set(field, verdict.value);
  }

  function commit(text: string): string | null {
    const verdict = input.read(text, wording);
    if (verdict.ok) take(verdict);
    return verdict.ok ? null : verdict.refusal;
  }

  function step(direction: -1 | 1): void {
    const from = tuner.target(field);
    if (from !== null) take(input.check(stepFrom(field, from, direction, wording), wording));
  }

  return (
    <Panel
      gap="s"
      label={name}
      hatched={view.stale}
      style={{ flexGrow: 1 }}
      accessibilityLabel={name}
      trailing={
        view.unconfirmed ? (
          <StatusMark icon="sync" tone="powder" label={t("live.setpoint.unconfirmed")} />
        ) : (
          view.reading
        )
      }
    >
      <Stepper
        {...view.figure}
        label={t("live.setpoint.value", { name })}
        decreaseLabel={t("live.setpoint.lower", { name })}
        increaseLabel={t("live.setpoint.raise", { name })}
        disabled={view.disabled}
        stepError={refusal?.text}
        onUnsent={onUnsent}
        unsentWords={{
          note: t("live.setpoint.unsent", {
            held: wording.format.unbroken(joinFigure(view.figure)),
          }),
          send: t("live.setpoint.send"),
          discard: t("live.setpoint.discard"),
        }}
        onStep={step}
        onCommit={commit}
      />
      {/* Guns run on a tenth of the range of air, which no thumb could slide to. */}
      {field !== "airFlowM3h" && (
        <ValueSlider
          label={t("live.setpoint.slider", { name })}
          min={rule.min}
          max={rule.max}
          step={stepOf(field, wording)}
          value={view.value ?? rule.min}
          valueText={joinFigure(view.figure)}
          disabled={view.disabled || unsent}
          onChange={(value) => take({ ok: true, value })}
        />
      )}
    </Panel>
  );
}
