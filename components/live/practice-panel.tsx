import { type ReactNode, useCallback, useSyncExternalStore } from "react";
import { useWording } from "@/components/wording";
import { AppText, Panel, SwitchRow } from "@/design-system";
import { PRACTICE_FAULTS, type Practice, type PracticeFault } from "@/domain/guns/practice";

type Props = { practice: Practice; deviceId: string };

function FaultSwitch({ practice, deviceId, fault }: Props & { fault: PracticeFault }): ReactNode {
  const { t } = useWording();
  const watch = useCallback(
    (listener: () => void) => practice.watch(deviceId, listener),
    [practice, deviceId],
  );
  return (
    <SwitchRow
      label={t(`demo.practice.${fault}`)}
      detail={t(`demo.practice.${fault}Detail`)}
      checked={useSyncExternalStore(watch, () => practice.has(deviceId, fault))}
      onChange={(present) => practice.set(deviceId, fault, present)}
    />
  );
}

export function PracticePanel(props: Props): ReactNode {
  const { t } = useWording();
  return (
    <Panel gap="xs" icon="school" label={t("demo.practice.title")}>
      <AppText variant="caption" tone="muted">
        {t("demo.practice.body")}
      </AppText>
      {PRACTICE_FAULTS.map((fault) => (
        <FaultSwitch key={fault} {...props} fault={fault} />
      ))}
    </Panel>
  );
}
