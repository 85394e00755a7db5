import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal, useSignalPart } from "@/core/react/use-signal";
import { ActionButton, EmptyState, Page, Row, useWindowClass } from "@/design-system";
import { RadioNotices } from "@/screens/devices/radio-notices";
import { GroupRow } from "@/screens/groups/group-row";
import { showTab, useAppNavigation } from "@/screens/routes";

export function GroupListScreen(): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const groups = useSignal(workspace.groups);
  const hasGuns = useSignalPart(workspace.pairedGuns, (pairedGuns) => pairedGuns.length > 0);
  const phone = useWindowClass() === "phone";
  const create = {
    icon: "add",
    label: t("groups.create"),
    onPress: () => navigation.navigate("GroupForm"),
  } as const;

  if (groups.length === 0) {
    const pair = {
      label: t("groups.empty.toDevices"),
      onPress: () => showTab(navigation, "Devices"),
    };
    return (
      <Page title={t("groups.title")}>
        <EmptyState
          icon="grid-view"
          title={t("groups.empty.title")}
          message={t(hasGuns ? "groups.empty.body" : "groups.empty.noGuns")}
          actions={[hasGuns ? create : pair]}
        />
      </Page>
    );
  }
  return (
    <Page title={t("groups.title")} actions={<ActionButton compact {...create} />}>
      <RadioNotices />
      <Row wrap align="stretch" justify="space-between">
        {groups.map((group) => (
          <GroupRow key={group.id} group={group} style={phone ? styles.whole : styles.half} />
        ))}
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({ whole: { width: "100%" }, half: { width: "48.9%" } });
