import { useEffect, useMemo, useState } from "react";
import { useServices, useWorkspace } from "@/composition/react";
import { createPeerFlow, type PeerFlow } from "@/domain/batch/peer-flow";
import type { Gun } from "@/domain/guns/gun";

/** 240 g/min, which most guns stay under. */
const SCALE_STEP_GS = 4;

/** While a board is open, its guns come first for links, and their flows are compared. */
export function useBoardWatch(guns: readonly Gun[]): PeerFlow["flags"] {
  const { fleet } = useWorkspace();
  const { clock } = useServices();
  const peerFlow = useMemo(() => createPeerFlow(guns, clock), [guns, clock]);
  useEffect(() => peerFlow.start(), [peerFlow]);
  useEffect(() => fleet.focus(guns.map((gun) => gun.id)), [fleet, guns]);
  return peerFlow.flags;
}

/** The flow that fills a tile. It only grows, so that levels do not jump with the triggers. */
export function useFullScale(guns: readonly Gun[]): number {
  const [fullScaleGs, grow] = useState(SCALE_STEP_GS);
  useEffect(() => {
    const watches = guns.map((gun) =>
      gun.onReading(({ powderGs }) => {
        if (powderGs > fullScaleGs) grow(Math.ceil(powderGs / SCALE_STEP_GS) * SCALE_STEP_GS);
      }),
    );
    return () => {
      for (const cancel of watches) cancel();
    };
  }, [guns, fullScaleGs]);
  return fullScaleGs;
}
