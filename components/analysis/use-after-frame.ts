import { useEffect, useState } from "react";
import { createQueue } from "@/core/queue";

const inTurn = createQueue();

const frameDrawn = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** The value, a frame late and blank at first. Each caller gets its own frame, so taps get in between. */
export function useAfterFrame<Value>(value: Value): Value | undefined {
  const [late, setLate] = useState<Value>();
  useEffect(() => {
    let wanted = true;
    void inTurn(async () => {
      if (wanted) await frameDrawn();
      if (wanted) setLate(value);
    });
    return () => {
      wanted = false;
    };
  }, [value]);
  return late;
}
