import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { placesInBar, runsInBar } from "@/components/recording/bar-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  ActionButton,
  Column,
  Row,
  Sheet,
  SIZE,
  SPACE,
  themedStyles,
  useWindowClass,
} from "@/design-system";
import { FlowWarning, useFlaggedGuns } from "@/screens/flow/flow-warning";
import { OpenRunCard } from "@/screens/recording/open-run-card";
import { StorageFaultNotice } from "@/screens/recording/run-notices";
import { useOpenRunOfGroup } from "@/screens/recording/use-open-run";
import { useVisibleBoard } from "@/screens/recording/use-visible-board";

/** A phone at least this tall has room for two runs, one above the other. */
const TALL_PHONE = 760;

/** Sits above the tab bar on every tab. Runs that do not fit are one tap away, in a sheet. */
export function OpenRunsBar(): ReactNode {
  const styles = useBarStyles();
  const { t } = useWording();
  const { groups, recorder } = useWorkspace();
  const windowClass = useWindowClass();
  const { height, fontScale } = useWindowDimensions();
  const [listing, setListing] = useState(false);
  const all = useSignal(recorder.openRuns);
  const fault = useSignal(recorder.fault);
  const board = useVisibleBoard();
  const onBoard = useOpenRunOfGroup(board);
  const tiled = useSignal(groups).find((group) => group.id === board)?.serials;
  const flagged = useFlaggedGuns().filter((gun) => !tiled?.includes(gun.id));
  const runs = all.filter((run) => run !== onBoard);
  const tall = height >= TALL_PHONE && !onBoard && flagged.length === 0;
  const placed = runsInBar(runs, placesInBar(runs, { windowClass, tall }));
  const count = runs.length - placed.length;
  const across = windowClass !== "phone";
  const closeList = (): void => setListing(false);
  if (runs.length === 0 && !fault && flagged.length === 0) return null;

  return (
    <Column role="region" aria-label={t("runs.bar.label")} gap="xs" style={styles.bar}>
      <StorageFaultNotice />
      <FlowWarning guns={flagged} />
      <Row gap="xs" align="stretch">
        <Column grow gap="xs" style={across && styles.across}>
          {placed.map((run) => (
            <OpenRunCard key={run.record.id} run={run} style={across && styles.share} />
          ))}
        </Column>
        {count > 0 && (
          <ActionButton
            compact
            variant="outline"
            label={t("runs.bar.more", { count })}
            accessibilityLabel={t("runs.bar.showAll", { count: all.length })}
            onPress={() => setListing(true)}
            style={styles.more}
          />
        )}
      </Row>
      <Sheet
        open={listing}
        title={t("runs.bar.label")}
        closeLabel={t("common.close")}
        onClose={closeList}
      >
        {all.map((run) => (
          <OpenRunCard key={run.record.id} run={run} onLeave={closeList} textScale={fontScale} />
        ))}
      </Sheet>
    </Column>
  );
}

const useBarStyles = themedStyles((colours) => ({
  bar: { padding: SPACE.s, paddingBottom: SPACE.xs, backgroundColor: colours.tabBar },
  across: { flexDirection: "row" },
  share: { flex: 1 },
  more: { minWidth: SIZE.booth },
}));
