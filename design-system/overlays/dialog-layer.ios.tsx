import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { FullScreenModal } from "@/design-system/overlays/full-screen-modal";
import { TapLayer } from "@/design-system/taps/guarded";
import { BackingContext } from "@/design-system/theme/backing";

/** Not a modal: when one closes together with the sheet under it, iOS leaves the sheet stuck. */
export function DialogLayer({
  onBack,
  children,
}: ComponentProps<typeof FullScreenModal>): ReactNode {
  return (
    <FullWindowOverlay>
      <View onAccessibilityEscape={onBack} style={{ flex: 1 }}>
        <BackingContext value="card">
          <TapLayer>{children}</TapLayer>
        </BackingContext>
      </View>
    </FullWindowOverlay>
  );
}
