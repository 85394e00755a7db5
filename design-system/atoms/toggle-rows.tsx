import type { ReactNode } from "react";
import { View } from "react-native";
import { Captioned } from "@/design-system/atoms/captioned";
import { Icon } from "@/design-system/atoms/icon";
import { Touch } from "@/design-system/atoms/touch";
import { themedStyles } from "@/design-system/theme/appearance";
import { RADIUS, SIZE, SPACE } from "@/design-system/tokens";

type Props = {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
};

function ToggleRow({
  role,
  label,
  checked,
  onChange,
  disabled,
  children,
}: Props & { role: "checkbox" | "switch"; children: ReactNode }): ReactNode {
  return (
    <Touch
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={useToggleStyles().row}
    >
      {children}
    </Touch>
  );
}

export function CheckRow(props: Props): ReactNode {
  return (
    <ToggleRow {...props} role="checkbox">
      <Icon name={props.checked ? "check-box" : "check-box-outline-blank"} size={28} />
      <Captioned title={props.label} detail={props.detail} />
    </ToggleRow>
  );
}

/** The whole row is the switch, since the platform's own is too small for a glove. */
export function SwitchRow(props: Props): ReactNode {
  const styles = useToggleStyles();
  return (
    <ToggleRow {...props} role="switch">
      <Captioned title={props.label} detail={props.detail} />
      <View style={[styles.track, props.checked && styles.trackOn]}>
        <View style={[styles.knob, props.checked && styles.knobOn]}>
          {props.checked && <Icon name="check" size={16} />}
        </View>
      </View>
    </ToggleRow>
  );
}

const useToggleStyles = themedStyles((colours) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    minHeight: SIZE.booth,
    paddingVertical: SPACE.xs,
  },
  track: {
    width: 56,
    padding: 3,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.track,
  },
  trackOn: { alignItems: "flex-end", borderColor: colours.ink, backgroundColor: colours.ink },
  knob: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colours.outline,
  },
  knobOn: { backgroundColor: colours.onInk },
}));
