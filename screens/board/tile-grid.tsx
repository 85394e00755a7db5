import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { BoardForm } from "@/components/board/board-layout";
import { TILE_GAP, tileSizeFor } from "@/components/board/grid-layout";
import { GunTile, nameRoom } from "@/components/board/gun-tile";
import { shortNames } from "@/components/guns/short-names";
import { useServices, useWorkspace } from "@/composition/react";
import { MAX_SCALE, useAfterPaint, useFontScale, useSize } from "@/design-system";
import type { BatchSender } from "@/domain/batch/batch-sender";
import { type GroupRuns, memberStateOf } from "@/domain/batch/group-runs";
import type { Gun } from "@/domain/guns/gun";
import { useFullScale } from "@/screens/board/use-board-watch";
import type { GunSelection } from "@/screens/board/use-selection";
import { useGunNames } from "@/screens/groups/use-members";
import { useAppNavigation } from "@/screens/routes";

type Props = {
  guns: readonly Gun[];
  runs: GroupRuns;
  sender: BatchSender;
  selection: GunSelection;
  form: BoardForm;
  /** Above the tiles, and scrolling with them. */
  children?: ReactNode;
};

export function TileGrid(props: Props): ReactNode {
  const { guns, sender, selection, form, children } = props;
  // The buttons and the totals answer Start and Stop, and the tiles follow.
  const runs = useAfterPaint(props.runs);
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { presets, flow } = useWorkspace();
  const nameOf = useGunNames();
  const fullScaleGs = useFullScale(guns);
  const window = useWindowDimensions();
  const [room, measure, measureAtOnce] = useSize();
  const fontScale = useFontScale(MAX_SCALE.text);
  const openLive = (serial: string): void => navigation.navigate("LiveControl", { serial });
  const size = tileSizeFor(guns.length, form, room, window);
  const letters = nameRoom(size.width, fontScale, selection.ids !== null);
  const labels = shortNames(
    guns.map(({ id }) => nameOf(id)),
    letters,
  );

  return (
    <ScrollView
      testID="tile-grid"
      ref={(scroller) => measureAtOnce(scroller?.getNativeScrollRef() ?? null)}
      onLayout={measure}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {children}
      <View style={styles.grid}>
        {room.width > 0 &&
          guns.map((gun, index) => (
            <GunTile
              key={gun.id}
              {...size}
              {...{ gun, clock, presets, sender, fullScaleGs }}
              memberState={memberStateOf(gun.id, runs)}
              flags={flow.warnings}
              name={nameOf(gun.id)}
              label={labels[index] ?? ""}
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
