import type { ReactNode } from "react";
import { Modal } from "react-native";
import { BackingContext } from "@/design-system/theme/backing";

type Props = { label: string; onBack: () => void; children: ReactNode };

/** Lies above every navigator and keeps its owner's React context. Android's back and Escape call `onBack`. */
export function FullScreenModal({ label, onBack, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={label}
      onRequestClose={onBack}
    >
      <BackingContext value="card">{children}</BackingContext>
    </Modal>
  );
}
