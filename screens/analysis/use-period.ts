import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useServices } from "@/composition/react";
import { isWithin } from "@/core/span";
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

/** It follows today until the user leaves it, so a tablet left on overnight moves on. */
export function usePeriod(): PeriodChoice {
  // Coming back to the tab draws it again, which reads the clock again.
  useIsFocused();
  const { clock } = useServices();
  const now = clock.now();
  const [grain, setGrain] = useState<Grain>("day");
  const [chosen, setChosen] = useState<number | null>(null);
  const at = chosen ?? now;
  const period = periodAt(PERIOD_UNITS[grain], at);
  return {
    period,
    at,
    isLatest: period.toMs > now,
    setGrain,
    goTo: (instant) => setChosen(isWithin(periodAt("day", clock.now()), instant) ? null : instant),
    step(direction) {
      const next = periodAt(PERIOD_UNITS[grain], at, direction);
      setChosen(isWithin(next, now) ? null : next.fromMs);
    },
  };
}
