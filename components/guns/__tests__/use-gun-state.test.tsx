import { act, renderHook } from "@testing-library/react";
import { expect, it } from "vitest";
import { useGunState } from "@/components/guns/use-gun-state";
import { WordingProvider } from "@/components/wording";
import { createSignal } from "@/core/signal";
import { createVirtualClock } from "@/core/virtual-clock";

const wrapper = ({ children }) => (
  <WordingProvider locale="en-GB" unitSystem="metric">
    {children}
  </WordingProvider>
);

it("redraws by the clock only while a gun sends nothing", () => {
  const clock = createVirtualClock(0);
  const gun = { state: createSignal({ link: "live", lastSeenAt: 0 }) };
  const drawn = [];
  renderHook(() => drawn.push(useGunState(gun, clock).link.silence), { wrapper });
  act(() => clock.advance(10_000));
  act(() => gun.state.set({ link: "offline", lastSeenAt: 0 }));
  act(() => clock.advance(1000));
  act(() => gun.state.set({ link: "live", lastSeenAt: 11_000 }));
  act(() => clock.advance(10_000));
  expect(drawn).toEqual([null, "No data for 10\u00a0s", "No data for 11\u00a0s", null]);
});
