import { act, renderHook } from "@testing-library/react";
import { expect, it } from "vitest";
import { useTimelinePosition } from "@/components/timeline/use-timeline-position";

const WHOLE = { fromMs: 0, toMs: 300_000 };

it("moves the cursor without giving the traces or the events a reason to be drawn again", () => {
  const { result } = renderHook(() => useTimelinePosition(WHOLE, WHOLE.toMs));
  const before = result.current;

  act(() => before.point(60_000));

  expect(result.current.cursor).toBe(60_000);
  expect(result.current.shown).toBe(before.shown);
  expect(result.current.point).toBe(before.point);
});
