import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { Page, useAfterPaint } from "@/design-system";
import { useAppNavigation } from "@/screens/routes";

/** For a heavy page. Its title answers the tap, and starts to slide in while the rest is drawn. */
export function TitleFirst({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useWording();
  const back = { label: t("common.back"), onPress: useAppNavigation().goBack };
  return useAfterPaint(true, false) ? children : <Page scroll={false} title={title} back={back} />;
}
