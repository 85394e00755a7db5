import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import shallowEqual from "shallowequal";
import type { TileSize } from "@/components/board/grid-layout";
import { FlowLevel, LiveFigures } from "@/components/board/tile-figures";
import type { NoData } from "@/components/board/tile-view";
import { type TileSources, useTileView } from "@/components/board/use-tile-view";
import { useWording } from "@/components/wording";
import {
  AppText,
  FIGURE,
  Icon,
  MAX_SCALE,
  SPACE,
  StatusMark,
  Touch,
  useFontScale,
} from "@/design-system";

const ROOMY = { width: 180, height: 190 };
const HUGE = { width: 300, height: 280 };
/** The height of a tile's name and readings, and of each mark between them. */
const FIXED_HEIGHT = 114;
const MARK_HEIGHT = 18;
/** With the padding: what lies under the figure, and above the marks. */
const READINGS_HEIGHT = 50;
const NAME_HEIGHT = 32;
const LETTER_WIDTH = 10;
const NAME_MARK_WIDTH = 20;

type FaceProps = TileSources &
  TileSize & {
    name: string;
    /** The name, shortened to `nameRoom`. */
    label: string;
    fullScaleGs: number;
    /** Blank unless guns are being selected. */
    selected: boolean | undefined;
  };

const Mark = memo(StatusMark);

/** How many letters of a name fit across a tile, beside its marks. */
export function nameRoom(width: number, fontScale: number, selecting: boolean): number {
  const marks = (selecting ? 2 : 1) * NAME_MARK_WIDTH;
  return Math.floor((width - 2 * SPACE.m - marks) / (LETTER_WIDTH * fontScale));
}

type NameProps = { name: string; label: string; room: number; recording: boolean };

const Name = memo(function Name({ name, label, room, recording }: NameProps): ReactNode {
  const { t } = useWording();
  const rec = t("groups.tile.rec");
  return (
    <>
      <AppText variant="action" aria-label={label === name ? undefined : name}>
        {label}
      </AppText>
      {recording && (
        <View role="img" aria-label={t("runs.state.recording")} style={styles.rec}>
          <Icon name="fiber-manual-record" tone="efficiency" size={16} />
          {label.length + rec.length <= room && (
            <AppText variant="status" tone="efficiency">
              {rec}
            </AppText>
          )}
        </View>
      )}
    </>
  );
});

function LastKnown({
  headline,
  tone,
  caution,
  last,
  roomy,
}: NoData & { roomy: boolean }): ReactNode {
  return (
    <View>
      <AppText variant={roomy ? "heading" : "strong"} tone={tone} numberOfLines={2}>
        {headline}
      </AppText>
      <AppText variant="mono">{caution}</AppText>
      <AppText variant="mono" tone="muted">
        {last}
      </AppText>
    </View>
  );
}

function TileFace({
  name,
  label,
  width,
  height,
  selected,
  fullScaleGs,
  ...sources
}: FaceProps): ReactNode {
  const { marks, recording, outline, noData } = useTileView(sources);
  const scale = useFontScale(MAX_SCALE.text);
  const roomy = width >= ROOMY.width && height >= ROOMY.height;
  const huge = width >= HUGE.width && height >= HUGE.height;
  const spareLines = Math.floor((height / scale - FIXED_HEIGHT) / MARK_HEIGHT) - (roomy ? 1 : 0);
  const shown = marks.slice(0, Math.max(1, spareLines));
  const size = huge ? "hero" : roomy ? "large" : "medium";
  const blank = {
    from: ((READINGS_HEIGHT + FIGURE[size].value) * scale) / height,
    to: 1 - ((NAME_HEIGHT + shown.length * MARK_HEIGHT) * scale) / height,
  };
  return (
    <FlowLevel
      gun={sources.gun}
      fullScaleGs={fullScaleGs}
      blank={blank}
      hatched={noData !== null}
      outline={selected ? "ink" : outline}
      style={huge ? styles.huge : styles.face}
    >
      <View>
        <View style={styles.nameLine}>
          {selected !== undefined && (
            <Icon name={selected ? "check-box" : "check-box-outline-blank"} size={20} />
          )}
          <Name
            {...{ name, label, recording }}
            room={nameRoom(width, scale, selected !== undefined)}
          />
        </View>
        {shown.map((mark) => (
          <Mark key={mark.icon} {...mark} />
        ))}
      </View>
      {noData ? (
        <LastKnown {...noData} roomy={roomy} />
      ) : (
        <LiveFigures gun={sources.gun} size={size} />
      )}
    </FlowLevel>
  );
}

type Props = FaceProps & { onPress(serial: string): void; onLongPress(serial: string): void };

/** Each change of a run makes every member's state anew, and most are as they were. */
const sameTile = (a: Props, b: Props): boolean =>
  shallowEqual(a, b, (one, other, key) =>
    key === "memberState" ? shallowEqual(one, other) : undefined,
  );

/** Three layers, each redrawn more often than the last: the button, its face, and the figures. */
export const GunTile = memo(function GunTile({ onPress, onLongPress, ...face }: Props): ReactNode {
  const { gun, name, selected, width, height } = face;
  return (
    <Touch
      testID={`tile-${name}`}
      // A browser reads the first and a phone the second. A change of role would rebuild the tile.
      aria-pressed={selected}
      accessibilityState={{ checked: selected }}
      onPress={() => onPress(gun.id)}
      onLongPress={() => onLongPress(gun.id)}
      style={{ width, minHeight: height }}
    >
      <TileFace {...face} />
    </Touch>
  );
}, sameTile);

const FILLING = { flexGrow: 1, justifyContent: "space-between" } as const;
const LINE = { flexDirection: "row", alignItems: "center" } as const;

const styles = StyleSheet.create({
  face: { ...FILLING, paddingHorizontal: SPACE.m, paddingVertical: 10 },
  huge: { ...FILLING, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  nameLine: LINE,
  rec: { ...LINE, gap: SPACE.xs, marginLeft: "auto", paddingLeft: SPACE.xs },
});
