import { type ReactNode, useCallback, useMemo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { BoardForm } from "@/components/groups/board-layout";
import { TILE_GAP, tileSizeFor } from "@/components/groups/grid-layout";
import { GunTile } from "@/components/groups/gun-tile";
import { useServices, useWorkspace } from "@/composition/react";
import { useSize } from "@/design-system";
import type { BatchDesk } from "@/domain/batch/batch-desk";
import { type GroupRuns, standingOf } from "@/domain/batch/group-runs";
import type { PeerFlow } from "@/domain/batch/peer-flow";
import type { Gun } from "@/domain/guns/gun";
import { useFullScale } from "@/screens/groups/use-board-watch";
import { useGunNames } from "@/screens/groups/use-members";
import type { GunSelection } from "@/screens/groups/use-selection";
import { useAppNavigation } from "@/screens/routes";

type Props = {
  guns: readonly Gun[];
  runs: GroupRuns;
  desk: BatchDesk;
  flags: PeerFlow["flags"];
  selection: GunSelection;
  form: BoardForm;
  /** Above the tiles, and scrolling with them. */
  children?: ReactNode;
};

export function TileGrid(props: Props): ReactNode {
  const { guns, runs, desk, flags, selection, form, children } = props;
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { presets } = useWorkspace();
  const nameOf = useGunNames();
  const fullScaleGs = useFullScale(guns);
  const window = useWindowDimensions();
  const [room, measure] = useSize();
  const members = useMemo(
    () => guns.map((gun) => ({ gun, standing: standingOf(gun.id, runs) })),
    [guns, runs],
  );
  const openLive = useCallback(
    (deviceId: string) => navigation.navigate("LiveControl", { deviceId }),
    [navigation],
  );
  const size = tileSizeFor(guns.length, form, room, window);

  return (
    <ScrollView
      testID="tile-grid"
      // A browser lays a covered board out at no size, which must not cost the tiles their places.
      onLayout={(event) => event.nativeEvent.layout.width > 0 && measure(event)}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {children}
      <View style={styles.grid}>
        {room.width > 0 &&
          members.map(({ gun, standing }) => (
            <GunTile
              key={gun.id}
              {...size}
              {...{ gun, standing, clock, presets, desk, flags, fullScaleGs }}
              name={nameOf(gun.id)}
              selected={selection.ids?.includes(gun.id)}
              onPress={selection.ids ? selection.toggle : openLive}
              onLongPress={selection.toggle}
            />
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: TILE_GAP },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: TILE_GAP },
});
