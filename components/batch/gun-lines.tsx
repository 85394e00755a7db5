import { memo, type ReactNode } from "react";
import { View } from "react-native";
import {
  AppText,
  Icon,
  type IconId,
  type InkTone,
  RADIUS,
  SIZE,
  SPACE,
  themedStyles,
  useAfterPaint,
  useWindowClass,
} from "@/design-system";

/** One gun in a preview or among results. */
export type GunLine = {
  serial: string;
  name: string;
  icon: IconId;
  tone: InkTone;
  verdict: string;
  warning?: string;
  details: readonly string[];
};

type LineProps = Omit<GunLine, "details"> & { detail: string; half: boolean };

/** Sixteen results arrive one by one, and each redraws only its own line. */
const Line = memo(function Line({
  name,
  icon,
  tone,
  verdict,
  warning,
  detail,
  half,
}: LineProps): ReactNode {
  const styles = useLineStyles();
  return (
    <View
      role="group"
      aria-label={`${name}: ${verdict}`}
      style={[styles.line, half && styles.half]}
    >
      <Icon name={icon} tone={tone} size={24} />
      <View style={styles.words}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="status" tone={tone}>
          {verdict}
        </AppText>
        {warning ? (
          <AppText variant="status" tone="powder" style={styles.detail}>
            {warning}
          </AppText>
        ) : null}
        {detail ? (
          <AppText variant="mono" tone="muted" style={styles.detail}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
});

const ONE_COLUMN_UP_TO = 5;
const NO_LINES: readonly GunLine[] = [];

/** For a sheet, whose title and buttons answer a tap before the lines follow. */
export function GunLines(props: { lines: readonly GunLine[] }): ReactNode {
  const styles = useLineStyles();
  const lines = useAfterPaint(props.lines, NO_LINES);
  const half = useWindowClass() !== "phone" && lines.length > ONE_COLUMN_UP_TO;
  return (
    <View style={styles.lines}>
      {lines.map(({ details, ...line }) => (
        <Line key={line.serial} {...line} detail={details.join("\n")} half={half} />
      ))}
    </View>
  );
}

const WRAPPING = { flexDirection: "row", flexWrap: "wrap" } as const;

const useLineStyles = themedStyles((colours) => ({
  lines: { ...WRAPPING, justifyContent: "space-between", rowGap: SPACE.s },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    width: "100%",
    minHeight: SIZE.booth,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
    backgroundColor: colours.ground,
  },
  half: { width: "49.3%" },
  words: {
    ...WRAPPING,
    flex: 1,
    justifyContent: "space-between",
    alignItems: "center",
    columnGap: SPACE.s,
  },
  detail: { width: "100%" },
}));
