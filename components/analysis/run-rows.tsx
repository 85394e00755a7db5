import type { ReactNode } from "react";
import type { RowView, RunsLink } from "@/components/analysis/breakdown-view";
import { ShowMore } from "@/components/analysis/show-more";
import { Column, LevelRow } from "@/design-system";

export type OpensRuns = { onOpenRuns(link: RunsLink): void };

/** Each row is filled to its first pass, and leads to its runs. */
export function RunRows({ rows, onOpenRuns }: OpensRuns & { rows: RowView[] }): ReactNode {
  return (
    <Column gap="s">
      <ShowMore
        items={rows}
        first={10}
        draw={({ key, label, detail, figure, ratio, shared, link }) => (
          <LevelRow
            key={key}
            {...figure}
            label={label}
            detail={detail}
            tone="efficiency"
            ratio={ratio}
            hatched={shared}
            onPress={() => onOpenRuns(link)}
          />
        )}
      />
    </Column>
  );
}
