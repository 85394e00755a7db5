import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useWording } from "@/components/wording";
import type { SpanBounds } from "@/core/span";
import { ActionButton, DateField, Row } from "@/design-system";
import { lastDayOf, withFirstDay, withLastDay } from "@/domain/history/day-bounds";
import { ALL_DATES } from "@/domain/history/history-filter";

const FIELD_WIDTH = 150;

type Props = { range: SpanBounds; onChange: (range: SpanBounds) => void };

export function RangeFields({ range, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const { fontScale } = useWindowDimensions();
  const field = (label: string, day: number | null, moved: typeof withFirstDay): ReactNode => (
    <DateField
      label={label}
      value={day}
      text={day === null ? t("history.filter.anyDate") : format.instant("date", day)}
      confirmLabel={t("common.done")}
      cancelLabel={t("common.cancel")}
      onChange={(chosen) => onChange(moved(range, chosen))}
      style={{ flexGrow: 1, flexBasis: FIELD_WIDTH * fontScale }}
    />
  );
  return (
    <>
      <Row wrap gap="s" align="flex-start">
        {field(t("history.filter.from"), range.fromMs, withFirstDay)}
        {field(t("history.filter.to"), lastDayOf(range), withLastDay)}
      </Row>
      {(range.fromMs !== null || range.toMs !== null) && (
        <ActionButton
          compact
          variant="outline"
          label={t("history.filter.allDates")}
          onPress={() => onChange(ALL_DATES)}
        />
      )}
    </>
  );
}
