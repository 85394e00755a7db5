import { useEffect, useState } from "react";
import { useWorkspace } from "@/composition/react";
import type { Gun } from "@/domain/guns/gun";

/** 240 g/min, which most guns stay under. */
const SCALE_STEP_GS = 4;

/** While a board is open, its guns come first for links. */
export function useBoardWatch(guns: readonly Gun[]): void {
  const { fleet } = useWorkspace();
  useEffect(() => fleet.focus(guns.map((gun) => gun.id)), [fleet, guns]);
}

/** The flow that fills a tile. It only grows, so that levels do not jump with the triggers. */
export function useFullScale(guns: readonly Gun[]): number {
  const [fullScaleGs, grow] = useState(SCALE_STEP_GS);
  useEffect(() => {
    const watches = guns.map((gun) =>
      gun.state.watch(({ reading }) => {
        const powderGs = reading?.powderGs ?? 0;
        if (powderGs > fullScaleGs) grow(Math.ceil(powderGs / SCALE_STEP_GS) * SCALE_STEP_GS);
      }),
    );
    return () => {
      for (const cancel of watches) cancel();
    };
  }, [guns, fullScaleGs]);
  return fullScaleGs;
}
