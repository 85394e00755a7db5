import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { IconButton } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { DayControl } from "@/design-system/molecules/day-control";
import type { DayProps } from "@/design-system/molecules/day-props";
import { FieldFace } from "@/design-system/molecules/field-face";
import { FieldFrame, type FieldProps } from "@/design-system/molecules/field-frame";
import { themedStyles } from "@/design-system/theme/appearance";
import { RADIUS, SIZE, SPACE } from "@/design-system/tokens";

type DateFieldProps = FieldProps &
  DayProps & {
    /** The value in words, or what stands for no date. */
    text: string;
  };

export function DateField(props: DateFieldProps): ReactNode {
  return (
    <FieldFrame {...props}>
      <DayControl {...props}>
        <FieldFace text={props.value === null ? undefined : props.text} placeholder={props.text} />
      </DayControl>
    </FieldFrame>
  );
}

type PeriodProps = DayProps & {
  /** The period in words. Pressing it opens the date picker. */
  text: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
  nextDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function PeriodStepper({
  previousLabel,
  nextLabel,
  onStep,
  nextDisabled,
  style,
  ...day
}: PeriodProps): ReactNode {
  const styles = usePeriodStyles();
  return (
    <View style={[styles.frame, style]}>
      <IconButton repeats icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <View style={styles.middle}>
        <DayControl {...day}>
          <View style={styles.face}>
            <AppText variant="status" align="center" style={styles.words}>
              {day.text}
            </AppText>
          </View>
        </DayControl>
      </View>
      <IconButton
        repeats
        icon="chevron-right"
        label={nextLabel}
        disabled={nextDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const usePeriodStyles = themedStyles((colours) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZE.booth,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.control,
  },
  middle: { flexGrow: 1, flexShrink: 1 },
  face: {
    justifyContent: "center",
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    paddingVertical: SPACE.xs,
  },
  words: { fontSize: 14 },
}));
