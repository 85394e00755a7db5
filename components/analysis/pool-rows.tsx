import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PoolRowView } from "@/components/analysis/breakdown-view";
import type { OpensRuns } from "@/components/analysis/runs-link";
import { ShowMore } from "@/components/analysis/show-more";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { AppText, Column, Figure, Level, Row, SIZE, SPACE } from "@/design-system";

/** Sixteen guns and the racks that they shared. */
const FIRST_ROWS = 18;

// The facts run under the figure, since beside it a phone leaves them a word a line.
function PoolRow({ row, onOpenRuns }: OpensRuns & { row: PoolRowView }): ReactNode {
  const { format } = useWording();
  const { label, facts, figure, ratio, shared, link } = row;
  return (
    <Level
      tone="efficiency"
      ratio={ratio}
      hatched={shared}
      onPress={() => onOpenRuns(link)}
      style={styles.row}
    >
      <Row gap="s">
        <AppText grow variant="label">
          {label}
        </AppText>
        <Figure size="small" {...figure} />
      </Row>
      <AppText variant="mono">{dotted(...facts.map(format.unbroken))}</AppText>
    </Level>
  );
}

/** Only the rows that show are put into words, since a year can have thousands of jobs. */
type Props<Item> = OpensRuns & { items: readonly Item[]; viewOf(item: Item): PoolRowView };

/** Each row is filled to its first pass, and leads to its runs. */
export function PoolRows<Item>({ items, viewOf, onOpenRuns }: Props<Item>): ReactNode {
  return (
    <Column gap="s">
      <ShowMore
        items={items}
        first={FIRST_ROWS}
        draw={(item) => {
          const row = viewOf(item);
          return <PoolRow key={row.key} row={row} onOpenRuns={onOpenRuns} />;
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.booth, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});
