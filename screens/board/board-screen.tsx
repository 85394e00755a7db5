import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignalPart } from "@/core/react/use-signal";
import { EmptyState, Page } from "@/design-system";
import { Board } from "@/screens/board/board";
import { TitleFirst } from "@/screens/frame/title-first";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

export function BoardScreen({ route }: ScreenProps<"Board">): ReactNode {
  const { groupId } = route.params;
  const { t } = useWording();
  const navigation = useAppNavigation();
  const group = useSignalPart(useWorkspace().groups, (all) => all.find(({ id }) => id === groupId));
  const back = { label: t("common.back"), onPress: navigation.goBack };
  if (group && group.serials.length > 0) {
    return (
      <TitleFirst title={group.name}>
        <Board group={group} />
      </TitleFirst>
    );
  }

  const action = group
    ? {
        label: t("groups.board.addGuns"),
        onPress: () => navigation.navigate("GroupForm", { groupId }),
      }
    : { label: t("groups.gone.action"), onPress: navigation.goBack };
  return (
    <Page title={group?.name ?? t("groups.title")} back={back}>
      <EmptyState
        icon="grid-view"
        title={t(group ? "groups.board.noMembers" : "groups.gone.title")}
        actions={[action]}
      />
    </Page>
  );
}
