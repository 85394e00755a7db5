import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, Suspense, use, useDeferredValue, useEffect, useState } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { useWording } from "@/components/wording";
import { ScreenShownContext } from "@/composition/react/use-stored-query";
import { ActionButton, ScreenToast } from "@/design-system";
import { ErrorFence } from "@/screens/frame/error-fence";
import { TroublePage } from "@/screens/frame/trouble-page";
import { useAppNavigation } from "@/screens/routes";

/** On iOS a back swipe uncovers a screen before it has focus, so the navigator does the freezing. */
export const NATIVE_FREEZE = Platform.OS === "ios";

/** Long enough for a transition to end, and for a sheet on the screen to close. */
const FREEZE_AFTER_MS = 700;

/** Long enough for a tab that is mounted out of sight to read its figures and draw them. */
const PRELOAD_MS = 2000;

const NEVER = new Promise<never>(() => {});

type Children = { children: ReactNode };

/** A suspended tree keeps its state and is not rendered. */
function Freezer({ frozen, children }: Children & { frozen: boolean }): ReactNode {
  return frozen ? use(NEVER) : children;
}

/** Stops the renders and stored reads of what cannot be seen; it catches up when it shows again. */
export function RestWhileHidden({
  preloading = false,
  children,
}: Children & { preloading?: boolean }): ReactNode {
  const shown = useIsFocused() || preloading;
  // Starting or stopping its reads renders a screen, which can wait until the tap is answered.
  const reading = useDeferredValue(shown);
  const [longHidden, setLongHidden] = useState(false);

  useEffect(() => {
    if (shown || NATIVE_FREEZE) return;
    const timer = setTimeout(() => setLongHidden(true), FREEZE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setLongHidden(false);
    };
  }, [shown]);

  return (
    <ScreenShownContext value={reading}>
      <Suspense>
        <Freezer frozen={longHidden && !shown}>{children}</Freezer>
      </Suspense>
    </ScreenShownContext>
  );
}

function ScreenError({ detail, onRetry }: { detail: string; onRetry: () => void }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  return (
    <TroublePage
      icon="error"
      title={t("shell.screenError.title")}
      body={t("shell.screenError.body")}
      detail={detail}
    >
      <ActionButton label={t("common.tryAgain")} onPress={onRetry} />
      <ScreenToast />
      {navigation.canGoBack() && (
        <ActionButton variant="outline" label={t("common.back")} onPress={navigation.goBack} />
      )}
    </TroublePage>
  );
}

export function ScreenFrame({ children }: Children): ReactNode {
  const focused = useIsFocused();
  const [preloading, setPreloading] = useState(!focused);
  useEffect(() => {
    if (!preloading) return;
    const timer = setTimeout(() => setPreloading(false), PRELOAD_MS);
    return () => clearTimeout(timer);
  }, [preloading]);
  // A browser's hidden tabs are only stacked behind, where the keyboard would still reach them.
  const hidden = !focused && Platform.OS === "web";
  return (
    <View style={[styles.screen, hidden && (preloading ? styles.laidOutUnseen : styles.hidden)]}>
      <ErrorFence fallback={(detail, retry) => <ScreenError detail={detail} onRetry={retry} />}>
        <RestWhileHidden preloading={preloading}>{children}</RestWhileHidden>
      </ErrorFence>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  laidOutUnseen: { visibility: "hidden" } as ViewStyle,
  hidden: { display: "none" },
});
