import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useWording } from "@/components/wording";
import type { UpgradeProgress } from "@/composition/boot";
import { AppText, Column, ProgressMeter, SIZE, SPACE } from "@/design-system";

/** Shown at launch while an earlier release's records are brought up to date. */
export function UpgradeScreen({ progress }: { progress: UpgradeProgress }): ReactNode {
  const { t } = useWording();
  const step = t("shell.upgrade.step", progress);
  return (
    <Column style={styles.page}>
      <AppText role="heading" variant="title">
        {t("shell.upgrade.title")}
      </AppText>
      <AppText>{t("shell.upgrade.body")}</AppText>
      <ProgressMeter ratio={progress.share} label={step} />
      <AppText variant="mono" tone="muted">
        {step}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: SIZE.column,
    padding: SPACE.xl,
  },
});
