import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useWording } from "@/components/wording";
import { ActionButton, ScreenToast } from "@/design-system";
import { ErrorFence } from "@/screens/frame/error-fence";
import { OutOfReachWhileHidden, RestWhileHidden } from "@/screens/frame/rest-while-hidden";
import { TroublePage } from "@/screens/frame/trouble-page";
import { useAppNavigation } from "@/screens/routes";

/** Long enough for a tab that is mounted out of sight to read its figures and draw them. */
const PRELOAD_MS = 2000;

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

export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const [preloading, setPreloading] = useState(!focused);
  useEffect(() => {
    if (!preloading) return;
    const timer = setTimeout(() => setPreloading(false), PRELOAD_MS);
    return () => clearTimeout(timer);
  }, [preloading]);
  return (
    <OutOfReachWhileHidden preloading={preloading}>
      <ErrorFence fallback={(detail, retry) => <ScreenError detail={detail} onRetry={retry} />}>
        <RestWhileHidden preloading={preloading}>{children}</RestWhileHidden>
      </ErrorFence>
    </OutOfReachWhileHidden>
  );
}
