import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react";
import { useState } from "react";
import { Text } from "react-native";
import { afterEach, expect, it, vi } from "vitest";
import { WordingProvider } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { ServicesProvider } from "@/composition/react/services-context";
import { createStoredCache } from "@/composition/react/stored-cache";
import { useSignal } from "@/core/react/use-signal";
import { createSignal } from "@/core/signal";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { createVirtualShop } from "@/test-support/virtual-shop";

const Stack = createNativeStackNavigator();
const Blank = () => <Text>On top</Text>;
const Broken = () => {
  throw new Error("No such tile");
};

afterEach(() => vi.restoreAllMocks());

async function showStack(Below, Above = Blank) {
  const shop = await createVirtualShop({ guns: ["A1"] });
  const navigation = createNavigationContainerRef();
  render(
    <ServicesProvider app={{ services: shop.services, cache: createStoredCache(shop.services) }}>
      <WordingProvider locale="en-GB" unitSystem="metric">
        <NavigationContainer ref={navigation}>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
          >
            <Stack.Screen name="Below" component={Below} />
            <Stack.Screen name="Above" component={Above} />
          </Stack.Navigator>
        </NavigationContainer>
      </WordingProvider>
    </ServicesProvider>,
  );
  return {
    shop,
    cover: () => act(() => navigation.navigate("Above")),
    uncover: () => act(() => navigation.goBack()),
  };
}

it("keeps recording, and leaves a way back, when a screen throws", async () => {
  vi.spyOn(console, "error").mockImplementation(() => {});
  const { shop, cover } = await showStack(() => <Text>The board</Text>, Broken);
  const { runId } = shop.workspace.recorder.start({ serials: ["A1"] });

  cover();
  expect(screen.getByRole("alert").textContent).toContain("No such tile");
  await shop.clock.play(10_000);
  fireEvent.click(screen.getByRole("button", { name: "Back" }));

  expect(screen.queryByRole("alert")).toBeNull();
  await shop.workspace.recorder.stop(runId);
  expect((await shop.workspace.runs.get(runId)).sessions[0].samples).toBe(10);
});

it("draws a failed screen again on Try again", async () => {
  vi.spyOn(console, "error").mockImplementation(() => {});
  let broken = true;
  await showStack(() => {
    if (broken) throw new Error("Not yet");
    return <Text role="heading">Mended</Text>;
  });

  broken = false;
  fireEvent.click(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByRole("heading").textContent).toBe("Mended");
});

it("does not render a covered screen, which keeps its state and catches up", async () => {
  const reading = createSignal(0);
  const rendered = vi.fn();
  const { cover, uncover } = await showStack(() => {
    const now = useSignal(reading);
    const [first] = useState(now);
    rendered();
    return <Text role="heading">{`${first} to ${now}`}</Text>;
  });
  cover();
  rendered.mockClear();

  for (const value of [1, 2, 3]) await act(async () => reading.set(value));
  expect(rendered).not.toHaveBeenCalled();
  expect(screen.queryByRole("heading")).toBeNull();

  uncover();
  expect(screen.getByRole("heading").textContent).toBe("0 to 3");
});

it("reads stored runs for a covered screen only once it shows again", async () => {
  const read = vi.fn((workspace) => workspace.runs.latest());
  const { shop, cover, uncover } = await showStack(() => (
    <Text>{`Jobs: ${useStoredQuery(["jobs"], read).data?.job.name ?? ""}`}</Text>
  ));
  await screen.findByText("Jobs:");
  cover();

  const { runId } = shop.workspace.recorder.start({ serials: ["A1"], job: "Gates" });
  await shop.clock.play(10_000);
  await shop.workspace.recorder.stop(runId);
  expect(read).toHaveBeenCalledTimes(1);

  uncover();
  await screen.findByText("Jobs: Gates");
});
