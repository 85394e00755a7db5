import { render, screen } from "@testing-library/react";
import { expect, it, vi } from "vitest";
import { Sheet } from "@/design-system/overlays/sheet";

const keyboard = vi.hoisted(() => ({ isVisible: false, height: 300 }));

vi.mock("react-native-keyboard-controller", () => ({
  useKeyboardState: (select) => select(keyboard),
}));
vi.mock("@gorhom/bottom-sheet", () => ({ default: () => <div data-testid="sheet" /> }));
vi.mock("react-native-safe-area-context", () => ({
  useSafeAreaInsets: () => ({ top: 24, bottom: 24 }),
}));

it.each([
  [true, "300px"],
  [false, "0px"],
])("stands on a keyboard that only keyboard-controller hears of (up: %s)", (isVisible, lift) => {
  keyboard.isVisible = isVisible;
  render(<Sheet open title="Pair a gun" onClose={() => {}} />);
  expect(screen.getByTestId("sheet").parentElement.style.marginBottom).toBe(lift);
});
