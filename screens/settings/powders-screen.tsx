import type { ReactNode } from "react";
import { powderSummary } from "@/components/settings/settings-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, EmptyState, ListRow, Page } from "@/design-system";
import { useAppNavigation } from "@/screens/routes";

export function PowdersScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const powders = useSignal(workspace.powders);
  const { currency } = useSignal(workspace.prices);
  return (
    <Page
      narrow
      title={t("settings.powders.title")}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={
        <ActionButton
          icon="add"
          label={t("settings.powders.add")}
          onPress={() => navigation.navigate("PowderForm")}
        />
      }
    >
      {powders.length === 0 && (
        <EmptyState
          icon="grain"
          title={t("settings.powders.emptyTitle")}
          message={t("settings.powders.emptyBody")}
        />
      )}
      {powders.map((powder) => (
        <ListRow
          key={powder.id}
          title={powder.name}
          detail={powderSummary(powder, currency, wording)}
          onPress={() => navigation.navigate("PowderForm", { powderId: powder.id })}
        />
      ))}
    </Page>
  );
}
