import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/design-system/atoms/action-button";
import { AfterPaint } from "@/design-system/atoms/after-paint";
import { AppText } from "@/design-system/atoms/app-text";
import { Column, Row } from "@/design-system/atoms/layout";
import { Title } from "@/design-system/atoms/title";
import { Touch } from "@/design-system/atoms/touch";
import { useSize } from "@/design-system/atoms/use-size";
import { FullScreenModal } from "@/design-system/overlays/full-screen-modal";
import { OverlayOutlet } from "@/design-system/overlays/overlay-provider";
import { GRIP_HEIGHT, SlidingCard } from "@/design-system/overlays/sliding-card";
import { themedStyles } from "@/design-system/theme/appearance";
import { Pinned } from "@/design-system/theme/pinned";
import { MAX_SCALE, SIZE, SPACE } from "@/design-system/tokens";

/** With this much free above the sheet, a toast goes there: under the title bar, and off the sheet. */
const TOAST_ROOM = 180;

type Props = {
  /** Asks to close. The sheet stays until `open` turns false, so its owner can ask a question first. */
  onClose: () => void;
  title: string;
  /** A label above the title. */
  eyebrow?: string;
  /** Names the close button, which is drawn only with it. */
  closeLabel?: string;
  /** Neither a drag nor a press beside the sheet closes it. */
  persistent?: boolean;
  scrollRef?: Ref<ScrollView>;
  footer?: ReactNode;
  children?: ReactNode;
};

/** Its content is mounted only while it is open. */
export function Sheet({ open, ...sheet }: Props & { open: boolean }): ReactNode {
  if (!open) return null;
  return (
    <FullScreenModal label={sheet.title} onBack={sheet.onClose}>
      <RisingSheet {...sheet} />
    </FullScreenModal>
  );
}

function RisingSheet({
  onClose,
  title,
  eyebrow,
  closeLabel,
  persistent,
  scrollRef,
  footer,
  children,
}: Props): ReactNode {
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  // The sheet's library hears only the activity's keyboard, and Android's modal has its own window.
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomInset = keyboard > 0 ? 0 : insets.bottom;
  const [room, measureRoom] = useSize();
  const [head, measureHead] = useSize();
  const [body, measureBody] = useSize();
  const [foot, measureFoot] = useSize();
  const titleRoom =
    Math.min(useWindowDimensions().width, SIZE.column) - 2 * SPACE.gutter - SIZE.touch;
  const topInset = insets.top + SPACE.xl;
  const wanted = GRIP_HEIGHT + head.height + body.height + foot.height;
  const height = Math.max(SIZE.booth, Math.min(Math.ceil(wanted), room.height - topInset));

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <Touch
        role="none"
        aria-hidden
        tabIndex={-1}
        onPress={persistent ? undefined : onClose}
        style={StyleSheet.absoluteFill}
      />
      <View onLayout={measureRoom} style={[styles.room, { marginBottom: keyboard }]}>
        <AfterPaint>
          <SlidingCard {...{ height, topInset }} draggable={!persistent} onDraggedDown={onClose}>
            <Row onLayout={measureHead} style={styles.head}>
              <Column grow gap="none">
                {eyebrow ? (
                  <AppText variant="label" tone="muted" maxFontSizeMultiplier={MAX_SCALE.crowded}>
                    {eyebrow}
                  </AppText>
                ) : null}
                <Title room={titleRoom}>{title}</Title>
              </Column>
              {closeLabel ? (
                <IconButton
                  icon="close"
                  label={closeLabel}
                  onPress={onClose}
                  style={styles.close}
                />
              ) : null}
            </Row>
            <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={styles.scroller}>
              <Column onLayout={measureBody} style={styles.body}>
                {children}
              </Column>
            </ScrollView>
            <View onLayout={measureFoot}>
              <OverlayOutlet lift={room.height - height >= TOAST_ROOM ? height - foot.height : 0} />
              <Column
                gap="s"
                style={[
                  styles.body,
                  { paddingTop: SPACE.l, paddingBottom: bottomInset + (footer ? SPACE.l : 0) },
                ]}
              >
                <Pinned>{footer}</Pinned>
              </Column>
            </View>
          </SlidingCard>
        </AfterPaint>
      </View>
    </GestureHandlerRootView>
  );
}

const useSheetStyles = themedStyles((colours) => ({
  scrim: { flex: 1, alignItems: "center", backgroundColor: colours.scrim },
  room: { flex: 1, width: "100%", maxWidth: SIZE.column, pointerEvents: "box-none" },
  head: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.m },
  close: { marginRight: -SPACE.s },
  scroller: { flex: 1 },
  body: { paddingHorizontal: SPACE.gutter },
}));
