import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TileSize } from "@/components/groups/grid-layout";
import { splitName } from "@/components/groups/short-names";
import { type TileFacts, type TileView, tileView } from "@/components/groups/tile-view";
import { useGunState } from "@/components/guns/use-gun-state";
import { useWording } from "@/components/wording";
import type { TimeSource } from "@/core/clock";
import { useSignalPart } from "@/core/react/use-signal";
import {
  AppText,
  FIGURE,
  Figure,
  type FigureSize,
  Icon,
  Level,
  MAX_SCALE,
  SPACE,
  StatusMark,
  useFontScale,
} from "@/design-system";
import type { BatchDesk } from "@/domain/batch/batch-desk";
import type { PeerFlow } from "@/domain/batch/peer-flow";
import type { Gun } from "@/domain/guns/gun";

const ROOMY = { width: 180, height: 190 };
const HUGE = { width: 300, height: 280 };
/** The height of a tile's name and readings, and of each mark between them. */
const FIXED_HEIGHT = 114;
const MARK_HEIGHT = 18;
/** With the padding: what lies under the figure, and above the marks. */
const READINGS_HEIGHT = 50;
const NAME_HEIGHT = 32;

type Props = Pick<TileFacts, "name" | "book" | "standing" | "fullScaleGs"> &
  TileSize & {
    gun: Gun;
    clock: TimeSource;
    desk: BatchDesk;
    flags: PeerFlow["flags"];
    /** Blank unless guns are being selected. */
    selected: boolean | undefined;
    onPress(deviceId: string): void;
    onLongPress(deviceId: string): void;
  };

/** Most redraws change only the figures, so the words above them are spared. */
const Mark = memo(StatusMark);

type NameProps = { name: string; recording: boolean; selected?: boolean };

const NameLine = memo(function NameLine({ name, recording, selected }: NameProps): ReactNode {
  const { t } = useWording();
  const { head, tail } = splitName(name);
  const dot = { icon: "fiber-manual-record", tone: "efficiency" } as const;
  return (
    <View style={styles.nameLine}>
      {selected !== undefined && (
        <Icon name={selected ? "check-box" : "check-box-outline-blank"} size={20} />
      )}
      <View style={styles.name}>
        <AppText variant="action" numberOfLines={1}>
          {head}
        </AppText>
        {tail ? (
          <AppText variant="action" style={styles.tail}>
            {tail}
          </AppText>
        ) : null}
      </View>
      {recording && <StatusMark {...dot} label={tail ? "" : t("groups.tile.rec")} />}
    </View>
  );
});

function Body({ body, size }: { body: TileView["body"]; size: FigureSize }): ReactNode {
  if (body.kind === "stale") {
    return (
      <View>
        <AppText
          variant={size === "medium" ? "strong" : "heading"}
          tone={body.tone}
          numberOfLines={2}
        >
          {body.headline}
        </AppText>
        <AppText variant="mono">{body.caution}</AppText>
        <AppText variant="mono" tone="muted">
          {body.last}
        </AppText>
      </View>
    );
  }
  return (
    <View>
      <View style={styles.flowLine}>
        <Figure size={size} {...body.flow} />
        <AppText variant="mono" tone="muted" numberOfLines={1}>
          {body.aside}
        </AppText>
      </View>
      <AppText variant="readout">{body.readings}</AppText>
      <AppText variant="mono" tone="muted">
        {body.set}
      </AppText>
    </View>
  );
}

/** It follows its own gun, so a reading redraws this tile and no other. */
export const GunTile = memo(function GunTile(props: Props): ReactNode {
  const { gun, clock, desk, flags, width, height, selected, onPress, onLongPress, ...facts } =
    props;
  const { id } = gun;
  const { state, link } = useGunState(gun, clock);
  const flag = useSignalPart(flags, (all) => all[id]);
  const result = useSignalPart(desk, (batch) => batch?.results.find((one) => one.deviceId === id));
  const view = tileView({ ...facts, id, state, link, flag, result }, useWording());
  const scale = useFontScale(MAX_SCALE.text);
  const roomy = width >= ROOMY.width && height >= ROOMY.height;
  const huge = width >= HUGE.width && height >= HUGE.height;
  const spareLines = Math.floor((height / scale - FIXED_HEIGHT) / MARK_HEIGHT) - (roomy ? 1 : 0);
  const marks = view.marks.slice(0, Math.max(1, spareLines));
  const size = huge ? "hero" : roomy ? "large" : "medium";
  const ratio = view.body.kind === "live" ? view.body.ratio : null;
  const level = (ratio ?? 0) * height;
  const aboveFigure = level > (READINGS_HEIGHT + FIGURE[size].value) * scale;
  const underMarks = height - level > (NAME_HEIGHT + marks.length * MARK_HEIGHT) * scale;
  return (
    <Level
      testID={`tile-${facts.name}`}
      axis="vertical"
      tone="powder"
      ratio={ratio}
      wholeEdge={aboveFigure && underMarks}
      hatched={view.body.kind === "stale"}
      outline={selected ? "ink" : view.outline}
      checked={selected}
      accessibilityLabel={view.spoken}
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}
      style={[styles.tile, huge && styles.huge, { width, minHeight: height }]}
    >
      <View>
        <NameLine name={facts.name} recording={view.recording} selected={selected} />
        {marks.map((mark) => (
          <Mark key={mark.icon} {...mark} />
        ))}
      </View>
      <Body body={view.body} size={size} />
    </Level>
  );
});

const styles = StyleSheet.create({
  tile: { justifyContent: "space-between", paddingHorizontal: SPACE.m, paddingVertical: 10 },
  huge: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  nameLine: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  name: { flex: 1, flexDirection: "row" },
  tail: { flexShrink: 0 },
  flowLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
});
