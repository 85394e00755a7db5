import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Column,
  Icon,
  type IconId,
  type InkTone,
  Panel,
  RADIUS,
  Row,
  SIZE,
  SPACE,
  useWindowClass,
} from "@/design-system";

/** One gun in a preview or among results. */
export type GunLine = {
  deviceId: string;
  name: string;
  icon: IconId;
  tone: InkTone;
  verdict: string;
  details: readonly string[];
};

type LineProps = Omit<GunLine, "details"> & { detail: string };

/** Sixteen results arrive one by one, and each redraws only its own line. */
const Line = memo(function Line({ name, icon, tone, verdict, detail }: LineProps): ReactNode {
  return (
    <Panel accessibilityLabel={`${name}: ${verdict}`} style={styles.line}>
      <Row gap="s">
        <Icon name={icon} tone={tone} size={24} />
        <Column grow gap="none">
          <Row wrap gap="s" justify="space-between" style={styles.heading}>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="status" tone={tone}>
              {verdict}
            </AppText>
          </Row>
          {detail ? (
            <AppText variant="mono" tone="muted">
              {detail}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </Panel>
  );
});

const ONE_COLUMN_UP_TO = 5;

export function GunLines({ lines }: { lines: readonly GunLine[] }): ReactNode {
  const paired = useWindowClass() !== "phone" && lines.length > ONE_COLUMN_UP_TO;
  return (
    <View style={styles.lines}>
      {lines.map(({ details, ...line }) => (
        <View key={line.deviceId} style={[styles.cell, paired && styles.half]}>
          <Line {...line} detail={details.join("\n")} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs },
  heading: { rowGap: 0 },
  cell: { width: "100%", padding: SPACE.xs },
  half: { width: "50%" },
  line: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: SIZE.booth,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
  },
});
