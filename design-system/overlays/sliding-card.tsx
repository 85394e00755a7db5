import BottomSheet from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useContext, useEffect, useRef } from "react";
import { View } from "react-native";
import { themedStyles } from "@/design-system/theme/appearance";
import { RADIUS } from "@/design-system/tokens";

export const GRIP_HEIGHT = 20;
const SLIDE = { duration: 200 };

/** The content passes the library by, which would set up all its animations again for each letter typed. */
const ContentContext = createContext<ReactNode>(null);

function Content(): ReactNode {
  return useContext(ContentContext);
}

type Props = {
  height: number;
  topInset: number;
  draggable: boolean;
  /** The card then rises again, unless its owner takes it away. */
  onDraggedDown: () => void;
  children: ReactNode;
};

/** The part of a sheet that rises from the bottom. */
export function SlidingCard({
  height,
  topInset,
  draggable,
  onDraggedDown,
  children,
}: Props): ReactNode {
  const styles = useCardStyles();
  const sheet = useRef<BottomSheet>(null);
  const tellOwner = useRef(onDraggedDown);
  useEffect(() => {
    tellOwner.current = onDraggedDown;
  }, [onDraggedDown]);

  return (
    <ContentContext value={children}>
      <BottomSheet
        ref={sheet}
        snapPoints={[height]}
        topInset={topInset}
        animationConfigs={SLIDE}
        // Attached, its frame clips, and a browser scrolls that frame towards a field that takes focus.
        detached
        enableDynamicSizing={false}
        enableOverDrag={false}
        enableContentPanningGesture={false}
        enablePanDownToClose={draggable}
        onClose={() => {
          tellOwner.current();
          sheet.current?.expand();
        }}
        // By default the sheet is one accessible element, which hides all that it holds.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={draggable ? Grip : BlankGrip}
        style={styles.card}
      >
        <Content />
      </BottomSheet>
    </ContentContext>
  );
}

function Grip(): ReactNode {
  const styles = useCardStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.gripBar} />
    </View>
  );
}

function BlankGrip(): ReactNode {
  return <View style={useCardStyles().grip} />;
}

const useCardStyles = themedStyles((colours) => ({
  card: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.card,
  },
  grip: { height: GRIP_HEIGHT, alignItems: "center", justifyContent: "center" },
  gripBar: { width: 40, height: 4, borderRadius: RADIUS.round, backgroundColor: colours.rule },
}));
