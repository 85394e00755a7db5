import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useWording } from "@/components/wording";
import { SelectField } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";

type Props = { run: RunRecord; serial: string | null; onChoose(serial: string | null): void };

const SHORT_NAME = 10;
const ALL = "all";

export function GunChoice({ run, serial, onChoose }: Props): ReactNode {
  const { t } = useWording();
  const guns = run.sessions.map(({ id, gun }) => ({ value: String(id), label: gun.name, gun }));
  const chosen = guns.find(({ gun }) => gun.id === serial);
  return (
    <SelectField
      hideLabel
      label={t("timeline.gun")}
      doneLabel={t("common.done")}
      options={[{ value: ALL, label: t("timeline.allGuns") }, ...guns]}
      value={chosen?.value ?? ALL}
      onChange={(id) => onChoose(guns.find(({ value }) => value === id)?.gun.id ?? null)}
      style={guns.every(({ label }) => label.length <= SHORT_NAME) ? styles.narrow : styles.broad}
    />
  );
}

const styles = StyleSheet.create({
  narrow: { width: 160 },
  broad: { width: 420, maxWidth: "100%" },
});
