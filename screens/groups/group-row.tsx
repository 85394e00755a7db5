import { type NavigationProp, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { resultsMark } from "@/components/batch/results-view";
import { useGunStates } from "@/components/guns/use-gun-states";
import { openRunState } from "@/components/runs/totals-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { IconButton, ListRow, Row, StatusMark } from "@/design-system";
import { sameLinkAndSetpoints } from "@/domain/batch/gun-states";
import type { GunGroup } from "@/domain/catalogue/entries";
import { hasLink } from "@/domain/guns/gun";
import { useExceptions } from "@/screens/groups/use-exceptions";
import { useGroupRuns, useGuns } from "@/screens/groups/use-members";
import type { GroupRoutes, RootRoutes } from "@/screens/routes";

type Props = { group: GunGroup; style?: StyleProp<ViewStyle> };

export function GroupRow({ group, style }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation<NavigationProp<GroupRoutes & RootRoutes>>();
  const guns = useGuns(group.serials);
  const exceptions = useExceptions(guns);
  const { own } = useGroupRuns(group);
  const batch = useSignal(useWorkspace().batches.of(group.id));
  const states = useGunStates(guns, sameLinkAndSetpoints);
  const connected = states.filter(({ link }) => hasLink(link)).length;
  return (
    <ListRow
      title={group.name}
      detail={dotted(t("runs.guns", { count: guns.length }), t("groups.connected", { connected }))}
      onPress={() => navigation.navigate("Board", { groupId: group.id })}
      style={style}
      actions={
        <IconButton
          booth
          icon="edit"
          tone="muted"
          label={t("groups.edit", { name: group.name })}
          onPress={() => navigation.navigate("GroupForm", { groupId: group.id })}
        />
      }
    >
      <Row wrap gap="s">
        {own && <StatusMark {...openRunState(own, wording)} />}
        {batch && <StatusMark {...resultsMark(batch, wording)} />}
        {exceptions.map(({ key, mark }) => (
          <StatusMark key={key} {...mark} />
        ))}
      </Row>
    </ListRow>
  );
}
