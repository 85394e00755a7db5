import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useStoredQuery, useToday } from "@/composition/react";
import { isWithin, type Span } from "@/core/span";
import { type Grain, PERIOD_UNITS, type Period, periodAt } from "@/domain/analysis/periods";

export type PeriodProps = { period: Period; onGoTo(instant: number): void };

type PeriodChoice = {
  period: Period;
  /** The day that a finer range would show. */
  at: number;
  isLatest: boolean;
  setGrain(grain: Grain): void;
  goTo(instant: number): void;
  step(direction: -1 | 1): void;
};

/** Where the span's last run ended, so that a finer range does not open on an empty part of it. */
function useLastActive(span: Span | null): number | null {
  const { data } = useStoredQuery(
    ["analysis", "lastActive", span],
    ({ analysis }) => analysis.racks(span ?? {}, 1),
    { enabled: span !== null },
  );
  return span && (data?.[0]?.endedAt ?? span.toMs - 1);
}

/** It follows today until the user leaves it, so a tablet left on overnight moves on. */
export function usePeriod(): PeriodChoice {
  // Coming back to the tab draws it again, which reads the clock again.
  useIsFocused();
  const today = useToday();
  const [grain, setGrain] = useState<Grain>("day");
  const [chosen, setChosen] = useState<Span | null>(null);
  const at = useLastActive(chosen) ?? today;
  const period = periodAt(PERIOD_UNITS[grain], at);
  const choose = (span: Span): void => setChosen(isWithin(span, today) ? null : span);
  return {
    period,
    at,
    isLatest: period.toMs > today,
    setGrain,
    goTo: (instant) => choose(periodAt("day", instant)),
    step: (direction) => choose(periodAt(PERIOD_UNITS[grain], at, direction)),
  };
}
