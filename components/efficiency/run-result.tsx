import type { ReactNode } from "react";
import { runResultView } from "@/components/efficiency/run-result-view";
import { Footnotes } from "@/components/runs/footnotes";
import { useWording } from "@/components/wording";
import { AppText, FigureTile, Icon, Panel, Row, ShareBar } from "@/design-system";
import type { RunRecord } from "@/domain/runs/run";

type Props = { run: RunRecord };

/** All that a run's weigh-in tells, below its headline. It draws nothing for a blank one. */
export function RunResult({ run }: Props): ReactNode {
  return (
    <>
      <PowderShares run={run} />
      <ResultFigures run={run} />
    </>
  );
}

export function PowderShares({ run }: Props): ReactNode {
  const { shares } = runResultView(run, useWording());
  if (shares.length === 0) return null;
  return (
    <Panel testID="powder-shares">
      <ShareBar parts={shares} />
    </Panel>
  );
}

export function ResultFigures({ run }: Props): ReactNode {
  const { tiles, film, notes } = runResultView(run, useWording());
  return (
    <>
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
