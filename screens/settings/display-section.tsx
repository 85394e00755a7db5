import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useServices } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { AppText, Column, Panel, Segments, SelectField } from "@/design-system";
import { useAttempt } from "@/screens/hooks/use-attempt";

const UNIT_SYSTEMS = ["metric", "imperial"] as const;
const CURRENT_UNITS = ["mA", "uA"] as const;
const THEMES = ["auto", "light", "dark"] as const;

export function DisplaySection(): ReactNode {
  const { t } = useWording();
  const { preferences } = useServices();
  const chosen = useSignal(preferences);
  const { attempt } = useAttempt();
  return (
    <Panel label={t("settings.display.label")}>
      <SelectField
        label={t("settings.display.units")}
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`settings.display.unitSystems.${value}`),
        }))}
        value={chosen.unitSystem}
        onChange={(unitSystem) => attempt(() => preferences.update({ unitSystem }))}
        doneLabel={t("common.done")}
      />
      <SelectField
        label={t("settings.display.current")}
        options={CURRENT_UNITS.map((value) => ({
          value,
          label: t(`settings.display.currentUnits.${value}`),
        }))}
        value={chosen.currentUnit}
        onChange={(currentUnit) => attempt(() => preferences.update({ currentUnit }))}
        doneLabel={t("common.done")}
      />
      <Column gap="xs">
        <AppText aria-hidden variant="monoLabel" tone="muted">
          {t("settings.display.theme")}
        </AppText>
        <Segments
          label={t("settings.display.theme")}
          options={THEMES.map((value) => ({ value, label: t(`settings.display.themes.${value}`) }))}
          value={chosen.theme}
          onChange={(theme) => attempt(() => preferences.update({ theme }))}
        />
      </Column>
    </Panel>
  );
}
