import { useEffect } from "react";
import * as screens from "@/app/screens";
import * as parts from "@/design-system";
import { loadPlot } from "@/design-system/charts";
import { loadComparison } from "@/screens/analysis/by-settings";

/** The tabs come first, since they are the likeliest to be tapped. */
const FIRST_MS = 3500;
/** Leaves room for a tap between two loads. */
const GAP_MS = 10;

const loadersOf = (barrel: object): (() => unknown)[] =>
  Object.keys(barrel).map((name) => () => Reflect.get(barrel, name));

/** Runs the modules that the launch left out, one by one, so that no first tap waits for its code. */
export function useWarmUp(): void {
  useEffect(() => {
    let timer = setTimeout(
      () => load([...loadersOf(parts), ...loadersOf(screens), loadPlot, loadComparison]),
      FIRST_MS,
    );
    function load([next, ...rest]: (() => unknown)[]): void {
      if (!next) return;
      timer = setTimeout(load, GAP_MS, rest);
      // A chunk that a browser cannot fetch is reported by the screen that needs it.
      Promise.resolve()
        .then(next)
        .catch(() => undefined);
    }
    return () => clearTimeout(timer);
  }, []);
}
