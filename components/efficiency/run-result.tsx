import type { ReactNode } from "react";
import { Footnotes } from "@/components/efficiency/footnotes";
import { runResultView } from "@/components/efficiency/run-result-view";
import { useWording } from "@/components/wording";
import { AppText, FigureTile, Icon, Panel, Row, ShareBar } from "@/design-system";
import type { RunRecord } from "@/domain/recording/run";

/** All that a run's weigh-in tells, below its headline. It draws nothing for a blank one. */
export function RunResult({ run }: { run: RunRecord }): ReactNode {
  const { shares, tiles, film, notes } = runResultView(run, useWording());
  return (
    <>
      {shares.length > 0 && (
        <Panel testID="powder-shares">
          <ShareBar parts={shares} />
        </Panel>
      )}
      {tiles.length > 0 && (
        <Row wrap gap="s">
          {tiles.map((tile) => (
            <FigureTile key={tile.label} {...tile} />
          ))}
        </Row>
      )}
      {film && (
        <Panel>
          <Row>
            <Icon
              name={film.onTarget ? "check-circle" : "layers"}
              tone={film.onTarget ? "efficiency" : "powder"}
            />
            <AppText grow>{film.text}</AppText>
          </Row>
        </Panel>
      )}
      <Footnotes notes={notes} />
    </>
  );
}
