import { type ReactNode, useState } from "react";
import { listedText } from "@/components/history/totals-view";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { ActionButton, AppText, Row, SPACE } from "@/design-system";
import type { RunFilter } from "@/domain/history/history-filter";
import { readListedTotals } from "@/domain/history/run-totals";

/** The sum of the completed runs in a list. `gun` names the filter's gun. */
export function ListedTotals({ filter, gun }: { filter: RunFilter; gun?: string }): ReactNode {
  const wording = useWording();
  const [whole, setWhole] = useState(false);
  const { data, isFetching } = useStoredQuery(
    ["listedTotals", filter, whole],
    ({ history }) => readListedTotals(history, filter, whole),
    { keepPrevious: true },
  );
  if (data?.runs === 0) return null;
  return (
    <Row gap="s" style={{ paddingBottom: SPACE.m }}>
      {/* The line is held while it is read, so that the rows under it do not jump. */}
      <AppText grow variant="readout" testID="listed-totals">
        {data ? listedText(data, gun, wording) : wording.t("analysis.loading")}
      </AppText>
      {data && data.monthAt !== null && (
        <ActionButton
          compact
          variant="outline"
          label={wording.t("history.addUpAll")}
          busy={whole && isFetching}
          onPress={() => setWhole(true)}
        />
      )}
    </Row>
  );
}
