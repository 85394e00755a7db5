import { type ReactNode, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { NearbyPanel } from "@/components/devices/nearby-panel";
import { useWording } from "@/components/wording";
import { useServices, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, Banner, EmptyState, Page, SPACE } from "@/design-system";
import type { NearbyGun } from "@/domain/guns/fleet";
import { useRestore } from "@/screens/backup/use-recovery";
import { GunList } from "@/screens/devices/gun-list";
import { PairSheet } from "@/screens/devices/pair-sheet";
import { RadioNotices } from "@/screens/devices/radio-notices";
import { useScan } from "@/screens/devices/use-scan";
import { useAttempt } from "@/screens/hooks/use-attempt";

export function DevicesScreen(): ReactNode {
  const { t } = useWording();
  const { fleet, isDemo, pairedGuns: catalogue } = useWorkspace();
  const { setDemoMode, backups } = useServices();
  const restore = useRestore(backups);
  const pairedGuns = useSignal(catalogue);
  const radio = useSignal(fleet.radioStatus);
  const scan = useScan();
  const { busy, attempt } = useAttempt();
  const list = useRef<ScrollView>(null);
  const [picked, setPicked] = useState<NearbyGun | null>(null);

  // A radio in trouble explains itself in a banner, in place of an empty list of guns.
  const scanShown = scan.shown && (radio === "ready" || radio === "unknown");
  const bare = pairedGuns.length === 0 && !scanShown;
  const scanAction = {
    label: t("devices.scan.start"),
    icon: "bluetooth-searching",
    onPress(): void {
      scan.start();
      // What it finds is listed above the known guns.
      list.current?.scrollTo({ y: 0 });
    },
  } as const;
  const demoSwitch = {
    label: t(isDemo ? "demo.scan.leave" : "demo.offer"),
    busy,
    onPress: () => attempt(() => setDemoMode(!isDemo)),
  };

  function onPaired(): void {
    setPicked(null);
    if (fleet.scanState.get().nearby.length === 0) scan.close();
  }

  return (
    <Page
      scroll={false}
      title={t("devices.title")}
      actions={!bare && <ActionButton compact {...scanAction} />}
    >
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        <RadioNotices />
        {scanShown && (
          <NearbyPanel scan={fleet.scanState} onPick={setPicked} onClose={scan.close}>
            {isDemo && (
              <Banner
                icon="school"
                title={t("demo.scan.title")}
                message={t("demo.scan.body")}
                actions={[demoSwitch]}
              />
            )}
          </NearbyPanel>
        )}
        {bare && (
          <EmptyState
            icon="bluetooth"
            title={t("devices.empty.title")}
            message={t("devices.empty.body")}
            actions={[
              scanAction,
              ...(radio === "unsupported" ? [] : [demoSwitch]),
              { label: t("backup.restore.action"), variant: "quiet", onPress: restore.start },
            ]}
          />
        )}
        <GunList pairedGuns={pairedGuns} />
      </ScrollView>
      {picked && <PairSheet nearby={picked} onPaired={onPaired} onClose={() => setPicked(null)} />}
      {restore.sheet}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -SPACE.m },
  content: { flexGrow: 1, gap: SPACE.m, paddingBottom: SPACE.m },
});
