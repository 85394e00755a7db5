import { type ReactNode, useSyncExternalStore } from "react";
import { useWording } from "@/components/wording";
import { AppText, Panel, SwitchRow } from "@/design-system";
import { PRACTICE_FAULTS, type Practice, type PracticeFault } from "@/domain/guns/practice";

type Props = { practice: Practice; serial: string };

function FaultSwitch({ practice, serial, fault }: Props & { fault: PracticeFault }): ReactNode {
  const { t } = useWording();
  const watch = (listener: () => void) => practice.watch(serial, listener);
  return (
    <SwitchRow
      label={t(`demo.practice.${fault}`)}
      detail={t(`demo.practice.${fault}Detail`)}
      checked={useSyncExternalStore(watch, () => practice.has(serial, fault))}
      onChange={(present) => practice.set(serial, fault, present)}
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
