import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useWording } from "@/components/wording";
import type { Span } from "@/core/span";
import { ListRow } from "@/design-system";
import { useAppNavigation } from "@/screens/routes";

type Props = {
  span: Span;
  serials?: readonly string[];
  powderKg: number;
  detail: string;
  style?: StyleProp<ViewStyle>;
};

/** Names the unassigned powder of a day or a period, and leads to its stretches. */
export function UnassignedLine({ span, serials, powderKg, detail, style }: Props): ReactNode {
  const { t, format } = useWording();
  const navigation = useAppNavigation();
  const { fromMs, toMs } = span;
  return (
    <ListRow
      hatched
      testID="unassigned-line"
      icon="grain"
      tone="powder"
      title={t("unassigned.line", { powder: format.amount("mass", powderKg) })}
      detail={detail}
      onPress={() => navigation.push("Unassigned", { fromMs, toMs, serials })}
      style={style}
    />
  );
}
