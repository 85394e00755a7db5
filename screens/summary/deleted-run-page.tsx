import { type ComponentProps, type ReactNode, useLayoutEffect } from "react";
import { useWording } from "@/components/wording";
import { useServices } from "@/composition/react";
import { Page } from "@/design-system";
import { useAppNavigation } from "@/screens/routes";
import { DeletedRow, UNDO_MS } from "@/screens/runs/deleted-row";

/** Holds the run's page for as long as its deletion can be undone. */
export function DeletedRunPage(row: ComponentProps<typeof DeletedRow>): ReactNode {
  const { t } = useWording();
  const { clock } = useServices();
  const { goBack } = useAppNavigation();
  // The moment starts as the page is drawn, however busy the app is.
  useLayoutEffect(() => clock.after(UNDO_MS, goBack), [clock, goBack]);
  return (
    <Page title={row.title} back={{ label: t("common.close"), icon: "close", onPress: goBack }}>
      <DeletedRow {...row} />
    </Page>
  );
}
