import { format } from "node:util";
import { isHiddenFromAccessibility, renderAsync, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Dimensions, View } from "react-native";
import { FullScreenModal } from "@/design-system/overlays/full-screen-modal";
import { faultsIn } from "@/e2e/native/faults";

const STILL_TURNS = 3;

export const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export const hosts = (holds: (node) => unknown, within = screen.UNSAFE_root) =>
  within.findAll((node) => typeof node.type === "string" && Boolean(holds(node)));

/** On iOS a sheet waits a moment before it shows. */
export const isOpening = () =>
  screen.UNSAFE_queryAllByType(FullScreenModal).some((modal) => hosts(Boolean, modal).length === 0);

const isLoading = () =>
  isOpening() ||
  hosts((node) => node.props.role === "status" && !isHiddenFromAccessibility(node)).some(
    (status) => hosts((node) => node.type === "ActivityIndicator", status).length > 0,
  );

const trees = () => [screen.toJSON() ?? []].flat();

/** Draws through React Native's own components, and collects what goes wrong. */
export function createStage(window: { width: number; height: number }) {
  const faults: string[] = [];
  const laidOut = new WeakSet();
  const size = { ...window, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  // A phone's views have this, and the preset's stand-ins lack it.
  Object.assign(View.prototype, { getBoundingClientRect: () => ({ x: 0, y: 0, ...window }) });
  // React reports an error that a screen's boundary caught only to the console.
  jest.spyOn(console, "error").mockImplementation((...logged) => {
    faults.push(`exception: ${format(...logged)}`);
  });

  /** There is no layout engine here, so every view is told that it fills the window. */
  function layOut() {
    for (const view of hosts((node) => node.props.onLayout && !laidOut.has(node))) {
      laidOut.add(view);
      view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...window } }, persist() {} });
    }
  }

  /** Until nothing is loading, and no view has come or gone for a few turns. */
  async function untilStill() {
    const deadline = Date.now() + 5000;
    for (let [before, still] = [0, 0]; still < STILL_TURNS && Date.now() < deadline; ) {
      layOut();
      await pause(25);
      const now = hosts(Boolean).length;
      still = now === before && !isLoading() ? still + 1 : 0;
      before = now;
    }
  }

  return {
    faults,
    layOut,
    async show(element: ReactElement) {
      await renderAsync(element);
    },
    async look(name: string) {
      await untilStill();
      const found = new Set(trees().flatMap((tree) => faultsIn(tree)));
      faults.push(...[...found].map((fault) => `${name}: ${fault}`));
    },
  };
}
