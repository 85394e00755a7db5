import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWording } from "@/components/wording";
import { useServices, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, AppText, Icon, Pinned, Row, SPACE, useColours } from "@/design-system";
import { useRepair } from "@/screens/backup/use-recovery";

/** Above every screen. It outlives the workspace that a repair replaces, to say what was lost. */
export function DamageBand(): ReactNode {
  const { t } = useWording();
  const { backups, damaged } = useServices();
  const isDamaged = useSignal(damaged);
  const repair = useRepair(backups);
  const { top, left, right } = useSafeAreaInsets();
  const style = {
    backgroundColor: useColours().fill.loss,
    // The demo's band lies above this one, under the status bar.
    paddingTop: (useWorkspace().isDemo ? 0 : top) + SPACE.xs,
    paddingBottom: SPACE.xs,
    paddingHorizontal: Math.max(left, right) + SPACE.gutter,
  };
  return (
    <>
      {isDamaged && (
        <Pinned>
          <Row role="alert" gap="s" style={style}>
            <Icon name="report" />
            <AppText grow variant="strong">
              {t("backup.repair.band")}
            </AppText>
            <ActionButton compact label={t("backup.repair.action")} onPress={repair.start} />
          </Row>
        </Pinned>
      )}
      {repair.sheet}
    </>
  );
}
