import { act, fireEvent, render, screen } from "@testing-library/react";
import { useState } from "react";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { Touch } from "@/design-system/atoms/touch";
import { Guarded, TapLayer } from "@/design-system/taps/guarded";

let pressed: string[];
beforeEach(() => {
  pressed = [];
});
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

function Key({ name, onPress = () => {}, ...rest }) {
  const press = () => {
    pressed.push(name);
    onPress();
  };
  return <Touch aria-label={name} onPress={press} {...rest} />;
}

/** Draws `after` in place of `before` once the first key is pressed. */
function Changing({ before = null, after = before }) {
  const [changed, setChanged] = useState(false);
  return (
    <>
      <Key name="first" onPress={() => setChanged(true)} />
      {changed ? after : before}
    </>
  );
}

function tap(name: string, atMs: number) {
  vi.spyOn(Event.prototype, "timeStamp", "get").mockReturnValue(1000 + atMs);
  fireEvent.click(screen.getByLabelText(name), { detail: atMs === 0 ? 0 : 1 });
}

it("gives a control that a tap brought up no tap for 400 ms", () => {
  render(<Changing after={<Key name="new" />} />);
  tap("first", 0);
  tap("new", 200);
  tap("new", 399);
  expect(pressed).toEqual(["first"]);
  tap("new", 400);
  expect(pressed).toEqual(["first", "new"]);
});

it("gives none to a control that it enabled, moved or uncovered", () => {
  const keys = (disabled) => [
    <Key key="e" name="enabled" disabled={disabled} />,
    <Key key="m" name="moved" />,
  ];
  render(
    <>
      <Key name="uncovered" />
      <TapLayer>
        <Changing before={keys(true)} after={keys(false)} />
      </TapLayer>
    </>,
  );
  tap("first", 0);
  screen.getByLabelText("moved").getBoundingClientRect = () => new DOMRect(0, 56);
  for (const name of ["enabled", "moved", "uncovered"]) tap(name, 200);
  expect(pressed).toEqual(["first"]);
});

it("lets a quick hand go on to a control that stood still", () => {
  render(<Changing before={<Key name="neighbour" />} />);
  tap("first", 0);
  tap("neighbour", 100);
  expect(pressed).toEqual(["first", "neighbour"]);
});

it("counts every tap on a step, even one that moves, and only the first on anything else", () => {
  render(
    <>
      <Key name="+" repeats />
      <Key name="switch" />
    </>,
  );
  tap("+", 0);
  screen.getByLabelText("+").getBoundingClientRect = () => new DOMRect(0, 8);
  for (const atMs of [80, 160]) tap("+", atMs);
  for (const atMs of [1000, 1200]) tap("switch", atMs);
  expect(pressed).toEqual(["+", "+", "+", "switch"]);
});

it("shuts a field or a gesture for as long as a second tap may come", () => {
  vi.useFakeTimers();
  render(
    <Changing
      after={
        <Guarded>
          <input aria-label="field" />
        </Guarded>
      }
    />,
  );
  const isShut = () => getComputedStyle(screen.getByLabelText("field")).pointerEvents === "none";
  tap("first", 0);
  act(() => vi.advanceTimersByTime(399));
  expect(isShut()).toBe(true);
  act(() => vi.advanceTimersByTime(1));
  expect(isShut()).toBe(false);
});
