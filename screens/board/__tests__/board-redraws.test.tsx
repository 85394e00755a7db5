import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react";
import { expect, it, vi } from "vitest";
import { tileView } from "@/components/board/tile-view";
import { totalsView } from "@/components/runs/totals-view";
import { WordingProvider } from "@/components/wording";
import { ServicesProvider } from "@/composition/react/services-context";
import { createStoredCache } from "@/composition/react/stored-cache";
import { OverlayProvider } from "@/design-system";
import { planBatch } from "@/domain/batch/plan";
import { BoardScreen } from "@/screens/board/board-screen";
import { createVirtualShop } from "@/test-support/virtual-shop";

vi.mock("@/components/board/tile-view", { spy: true });
vi.mock("@/components/runs/totals-view", { spy: true });

// Its animation needs a real browser.
vi.mock("react-native-keyboard-controller", () => ({
  KeyboardStickyView: ({ children }) => children,
}));
vi.hoisted(() =>
  vi.stubGlobal("visualViewport", { width: 1180, height: 820, scale: 1, addEventListener() {} }),
);

// Every part of the board asks for the wording when it draws, so its callers are the redraws.
const drawn = vi.hoisted(() => new Set());
vi.mock("@/components/wording/wording-provider", async (original) => {
  const real = await original();
  function useWording() {
    drawn.add(/at ([A-Z]\w+) /.exec(new Error().stack)?.[1]);
    return real.useWording();
  }
  return { ...real, useWording };
});

const Stack = createNativeStackNavigator();
const IDS = Array.from({ length: 16 }, (_, index) => `A${index + 1}`);
const flowing = (powderGs) => ({ kV: 60, mA: 0.05, powderGs, airM3h: 4, powerW: 30 });

async function showRecordingBoard() {
  const shop = await createVirtualShop({ guns: IDS, autoReport: false });
  const group = await shop.workspace.groups.save({ name: "Booth 1", serials: IDS });
  shop.workspace.recorder.start({ serials: IDS, group });
  const focus = vi.spyOn(shop.workspace.fleet, "focus");
  const app = { services: shop.services, cache: createStoredCache(shop.services), features: {} };
  render(
    <ServicesProvider app={app}>
      <WordingProvider locale="en-GB" unitSystem="metric">
        <OverlayProvider>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen
                name="Board"
                component={BoardScreen}
                initialParams={{ groupId: group.id }}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </OverlayProvider>
      </WordingProvider>
    </ServicesProvider>,
  );
  // jsdom lays nothing out, and react-native-web keeps a view's `onLayout` on its node.
  const layout = { width: 1000, height: 600 };
  act(() => screen.getByTestId("tile-grid").__reactLayoutHandler({ nativeEvent: { layout } }));
  await act(async () => {
    for (const gun of shop.booth.guns()) gun.report(flowing(2));
    await shop.clock.play(1100);
  });
  return { shop, focus, group };
}

it("redraws only a reading's own tile, and the totals", async () => {
  const { shop } = await showRecordingBoard();
  drawn.clear();
  vi.clearAllMocks();

  await act(async () => {
    shop.booth.gun("A7").report(flowing(3));
    await shop.clock.play(1000);
  });

  expect(screen.getByTestId("tile-A7").textContent).toContain("180");
  expect(screen.getByTestId("tile-A8").textContent).toContain("120");
  expect(tileView).not.toHaveBeenCalled();
  expect(totalsView).toHaveBeenCalledOnce();
  expect([...drawn].sort()).toEqual(["LiveText", "LiveTotals"]);
});

it("redraws only the chips when a batch goes out", async () => {
  const { shop, group } = await showRecordingBoard();
  const { batches, fleet } = shop.workspace;
  drawn.clear();

  act(() =>
    batches.of(group.id).send(planBatch({ kind: "set", values: { kV: 50 } }, IDS.map(fleet.gun))),
  );

  expect(screen.getByText("0 of 16 applied")).toBeTruthy();
  expect([...drawn]).toEqual(["StatusChips"]);
});

it("puts its guns first for links while it is open", async () => {
  const { focus } = await showRecordingBoard();
  expect(focus.mock.calls).toEqual([[IDS]]);
});
