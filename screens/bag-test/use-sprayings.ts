import { useEffect, useState } from "react";
import type { Pulls } from "@/components/bag-test/spray-panel";
import { useServices, useStoredQuery, useWorkspace } from "@/composition/react";
import { repeatEvery } from "@/core/clock";
import type { Spraying } from "@/domain/bag-test/spraying";

const LOOK_EVERY_MS = 2000;
const MOST_OTHERS = 3;

type Sprayings = {
  /** The first since the test was begun, unless the user has picked another. */
  chosen: Spraying | undefined;
  pulls: Pulls | null;
  others: readonly Spraying[];
  onChoose(spraying: Spraying): void;
  onAgain(): void;
};

export function useSprayings(serial: string): Sprayings {
  const { recorder } = useWorkspace();
  const { clock } = useServices();
  const [sinceAt, beginAt] = useState(recorder.streamNow);
  const [pickedAt, pick] = useState<number | null>(null);
  const [onlyLongest, setOnlyLongest] = useState(false);
  const [looks, setLooks] = useState(0);
  useEffect(() => repeatEvery(clock, LOOK_EVERY_MS, () => setLooks((count) => count + 1)), [clock]);
  const { data: found = [] } = useStoredQuery(
    ["sprayings", serial, sinceAt, looks],
    ({ bagTests }) => bagTests.sprayings(serial, sinceAt),
    { keepPrevious: true },
  );
  const whole = found.find(({ toAt }) => toAt > (pickedAt ?? sinceAt));
  const longest = whole?.longestPull;
  return {
    chosen: onlyLongest && longest ? longest : whole,
    pulls: longest
      ? { count: whole.pulls.length, longestMs: longest.sprayingMs, onlyLongest, setOnlyLongest }
      : null,
    others: found.filter((one) => one !== whole && one.released).slice(-MOST_OTHERS),
    onChoose: ({ fromAt }) => pick(fromAt),
    onAgain() {
      pick(null);
      setOnlyLongest(false);
      beginAt(recorder.streamNow());
    },
  };
}
