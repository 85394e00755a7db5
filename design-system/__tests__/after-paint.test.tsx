import { act, render, renderHook } from "@testing-library/react";
import { beforeEach, expect, it, vi } from "vitest";
import { AfterPaint, RowsAfterPaint, useAfterPaint } from "@/design-system/atoms/after-paint";

vi.unmock("@/design-system/atoms/after-paint");

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

const paint = () => act(() => void vi.advanceTimersToNextFrame());

it("gives the latest value one frame late", () => {
  const { result, rerender } = renderHook((value) => useAfterPaint(value), { initialProps: "a" });
  rerender("b");
  rerender("c");
  expect(result.current).toBe("a");
  paint();
  expect(result.current).toBe("c");
});

it("mounts its content in the second frame", () => {
  const { container } = render(<AfterPaint>{["late"]}</AfterPaint>);
  expect(container.textContent).toBe("");
  paint();
  expect(container.textContent).toBe("late");
});

it("mounts four rows in each frame, and goes on when more come", () => {
  const rows = (letters) => <RowsAfterPaint>{[...letters]}</RowsAfterPaint>;
  const { container, rerender } = render(rows("abcdef"));
  const nextFrame = () => {
    paint();
    return container.textContent;
  };
  expect([nextFrame(), nextFrame()]).toEqual(["abcd", "abcdef"]);
  expect(vi.getTimerCount()).toBe(0);
  rerender(rows("abcdefghi"));
  expect(nextFrame()).toBe("abcdefghi");
});
