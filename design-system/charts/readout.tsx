import type { ReactNode } from "react";
import { ActionButton, IconButton } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { Row } from "@/design-system/atoms/layout";

/** What a tap on a chart shows, and where it leads. */
export type ChartReadout = {
  /** One for each category; blank where it has nothing to show. */
  points: readonly ({ name: string; value: string } | null)[];
  labels: Record<"show" | "previous" | "next" | "open", string>;
  onOpen(index: number): void;
};

type Props = ChartReadout & { index: number; onChoose(index: number): void };

export const indexesOf = ({ points }: Pick<ChartReadout, "points">): number[] =>
  points.flatMap((point, index) => (point ? index : []));

/** Its arrows reach the bars that are too narrow for a finger, and serve a screen reader. */
export function Readout({ points, labels, index, onChoose, onOpen }: Props): ReactNode {
  const indexes = indexesOf({ points });
  const arrow = (side: "previous" | "next", to: number | undefined): ReactNode => (
    <IconButton
      repeats
      icon={side === "next" ? "chevron-right" : "chevron-left"}
      label={labels[side]}
      disabled={to === undefined}
      onPress={() => onChoose(to ?? index)}
    />
  );
  return (
    <Row wrap gap="xs" justify="flex-end">
      <AppText variant="strong" style={{ flexGrow: 1, flexBasis: 100 }}>
        {points[index]?.name}
      </AppText>
      <Row gap="none">
        {arrow("previous", indexes[indexes.indexOf(index) - 1])}
        {arrow("next", indexes[indexes.indexOf(index) + 1])}
        <ActionButton compact variant="outline" label={labels.open} onPress={() => onOpen(index)} />
      </Row>
    </Row>
  );
}
