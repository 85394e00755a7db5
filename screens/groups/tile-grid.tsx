import { type ReactNode, useCallback, useMemo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { columnsFor, TILE_GAP, tileSizeFor } from "@/components/groups/grid-layout";
import { GunTile } from "@/components/groups/gun-tile";
import { useServices, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { SPACE, useSize, useWindowClass } from "@/design-system";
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
  /** Scrolls with the tiles, which then keep one height in place of sharing the room. */
  above?: ReactNode;
};

export function TileGrid({ guns, runs, desk, flags, selection, above }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const book = useSignal(useWorkspace().presets);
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
  const columns = columnsFor(guns.length, window, useWindowClass() === "phone");
  const width = room.width || window.width - 2 * SPACE.gutter;
  const height = above ? null : room.height;
  const size = tileSizeFor(guns.length, columns, { width, height }, window.fontScale);

  return (
    <ScrollView
      testID="tile-grid"
      onLayout={measure}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {above}
      <View style={styles.grid}>
        {members.map(({ gun, standing }) => (
          <GunTile
            key={gun.id}
            {...size}
            {...{ gun, standing, clock, book, desk, flags, fullScaleGs }}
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
