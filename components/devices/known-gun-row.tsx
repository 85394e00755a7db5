import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { gunValuesView } from "@/components/devices/known-gun-view";
import { linkWarning } from "@/components/guns/link-view";
import { recipeBadgeView } from "@/components/guns/recipe-badge-view";
import { useGunState } from "@/components/guns/use-gun-state";
import { useWording } from "@/components/wording";
import type { TimeSource } from "@/core/clock";
import { useSignalPart } from "@/core/react/use-signal";
import {
  AppText,
  FILLS_CELL,
  Icon,
  IconButton,
  ListRow,
  Row,
  SPACE,
  StatusMark,
  type SwipeAction,
  SwipeRow,
} from "@/design-system";
import type { PresetBook } from "@/domain/catalogue/presets";
import type { Gun } from "@/domain/guns/gun";
import type { PairedGun } from "@/domain/guns/paired-gun";

/** With less room than this beside the link's state, the recipe takes a line of its own. */
const BADGE_WIDTH = 90;

type Watched = { gun: Gun; clock: TimeSource; book: PresetBook };

/** The only part of a row that redraws with a reading. */
function LiveLines({ gun, clock, book }: Watched): ReactNode {
  const wording = useWording();
  const { fontScale } = useWindowDimensions();
  const { state, link } = useGunState(gun, clock);
  const { reading, setTo } = gunValuesView(state, wording);
  const badge = recipeBadgeView(book, gun.id, state.setpoints, wording);
  return (
    <>
      <Row wrap style={{ rowGap: SPACE.xs }}>
        <StatusMark {...link.mark} />
        {badge && (
          <Row style={{ flexGrow: 1, flexBasis: BADGE_WIDTH * fontScale }}>
            <StatusMark {...badge.mark} tone={link.stale ? "muted" : badge.mark.tone} />
          </Row>
        )}
      </Row>
      {reading && (
        <AppText variant="readout" tone={link.stale ? "muted" : "ink"}>
          {reading}
        </AppText>
      )}
      <AppText variant={link.caution ? "status" : "mono"} tone={link.caution ? "powder" : "muted"}>
        {linkWarning(link) || setTo}
      </AppText>
      {link.hint && (
        <AppText variant="caption" tone="muted">
          {link.hint}
        </AppText>
      )}
    </>
  );
}

type Props = Watched & {
  pairedGun: PairedGun;
  onOpen: () => void;
  onMore: () => void;
  onFavourite: () => void;
  onRename: () => void;
  onForget: () => void;
};

export function KnownGunRow({ pairedGun, gun, clock, book, ...on }: Props): ReactNode {
  const { t } = useWording();
  const stale = useSignalPart(gun.state, (state) => state.link !== "live");
  const swipes: SwipeAction[] = [
    {
      label: t(pairedGun.favourite ? "devices.actions.unfavourite" : "devices.actions.favourite"),
      icon: pairedGun.favourite ? "star-outline" : "star",
      tone: "powder",
      onPress: on.onFavourite,
    },
    { label: t("devices.actions.rename"), icon: "edit", onPress: on.onRename },
    { label: t("devices.actions.forget"), icon: "link-off", tone: "loss", onPress: on.onForget },
  ];
  return (
    <SwipeRow actions={swipes}>
      <ListRow
        title={pairedGun.name}
        hatched={stale}
        style={FILLS_CELL}
        onPress={on.onOpen}
        trailing={pairedGun.favourite && <Icon name="star" tone="powder" size={18} />}
        actions={
          <IconButton
            booth
            icon="more-vert"
            label={t("devices.row.more", { name: pairedGun.name })}
            onPress={on.onMore}
          />
        }
      >
        <LiveLines gun={gun} clock={clock} book={book} />
      </ListRow>
    </SwipeRow>
  );
}
