import { type ReactNode, useEffect, useState } from "react";
import { Modal, Platform } from "react-native";
import { TapLayer } from "@/design-system/taps/guarded";
import { BackingContext } from "@/design-system/theme/backing";
import { ScaleLimitContext } from "@/design-system/theme/pinned";
import { MAX_SCALE } from "@/design-system/tokens";

// iOS may refuse a modal while the one before it is leaving, as when one sheet leads to the next.
const IOS_TURN_MS = 60;

type Props = { label: string; onBack: () => void; children: ReactNode };

/** Lies above every navigator and keeps its owner's React context. Android's back and Escape call `onBack`. */
export function FullScreenModal({ label, onBack, children }: Props): ReactNode {
  const [visible, setVisible] = useState(Platform.OS !== "ios");
  useEffect(() => {
    if (visible) return;
    const turn = setTimeout(() => setVisible(true), IOS_TURN_MS);
    return () => clearTimeout(turn);
  }, [visible]);
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={label}
      onRequestClose={onBack}
    >
      <BackingContext value="card">
        <ScaleLimitContext value={MAX_SCALE.text}>
          <TapLayer>{children}</TapLayer>
        </ScaleLimitContext>
      </BackingContext>
    </Modal>
  );
}
