import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { nearbyGunView } from "@/components/devices/nearby-view";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import type { Signal } from "@/core/signal";
import {
  AppText,
  Banner,
  IconButton,
  ListRow,
  Panel,
  Row,
  SPACE,
  useColours,
} from "@/design-system";
import type { NearbyGun, ScanState } from "@/domain/guns/fleet";

type Props = {
  scan: Signal<ScanState>;
  onPick: (gun: NearbyGun) => void;
  onClose: () => void;
  children?: ReactNode;
};

export function NearbyPanel({ scan, onPick, onClose, children }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { muted } = useColours();
  const { scanning, failed, nearby } = useSignal(scan);
  const ending = failed ? "failed" : "none";
  return (
    <Panel
      gap="s"
      icon="bluetooth-searching"
      label={t("devices.scan.title")}
      trailing={
        <IconButton
          icon="close"
          label={t("devices.scan.hide")}
          onPress={onClose}
          style={styles.close}
        />
      }
    >
      {nearby.map((gun) => (
        <ListRow key={gun.bleId} {...nearbyGunView(gun, wording)} onPress={() => onPick(gun)} />
      ))}
      {(scanning || nearby.length > 0) && (
        <Row role="status" gap="s">
          {scanning && <ActivityIndicator aria-hidden color={muted} />}
          <AppText variant="caption" tone="muted">
            {t(nearby.length > 0 ? "devices.scan.pick" : "devices.scan.looking")}
          </AppText>
        </Row>
      )}
      {!scanning && (failed || nearby.length === 0) && (
        <Banner
          icon={failed ? "error" : "search-off"}
          tone={failed ? "loss" : "neutral"}
          title={t(`devices.scan.${ending}`)}
          message={t(`devices.scan.${ending}Body`)}
        />
      )}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ close: { margin: -SPACE.s } });
