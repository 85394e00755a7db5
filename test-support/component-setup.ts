import { cleanup } from "@testing-library/react";
import { afterEach, vi } from "vitest";

afterEach(cleanup);

const Through = vi.hoisted(() => (props) => props.children);

// These ship font files or uncompiled source that only Metro can load.
vi.mock("@/design-system/theme/fonts", () => ({ FONT_FILES: {} }));
vi.mock("@/design-system/atoms/icon", () => ({ Icon: () => null }));
vi.mock("@react-native-community/slider", () => ({ default: () => null }));
vi.mock("expo-font", () => ({ useFonts: () => [true, null] }));
vi.mock("expo-localization", () => ({ useLocales: vi.fn(() => [{ languageTag: "en-GB" }]) }));
vi.mock("expo-splash-screen", () => ({ hide() {} }));
vi.mock("expo-status-bar", () => ({ StatusBar: () => null }));

// It draws tabs that a test may never open, by the real clock.
vi.mock("@/screens/frame/use-tab-preloading", () => ({ useTabPreloading() {} }));

// These only move things, which jsdom cannot show, and they are slow to load.
vi.mock("@/design-system/atoms/after-paint", () => ({
  AfterPaint: Through,
  RowsAfterPaint: Through,
  useAfterPaint: (value) => value,
}));
vi.mock("@gorhom/bottom-sheet", () => ({ default: Through }));
vi.mock("react-native-gesture-handler/ReanimatedSwipeable", () => ({ default: Through }));
vi.mock("react-native-gesture-handler", () => {
  const gesture = new Proxy(() => {}, { get: () => gesture, apply: () => gesture });
  return { Gesture: gesture, GestureDetector: Through, GestureHandlerRootView: Through };
});
vi.mock("react-native-keyboard-controller", async () => {
  const { ScrollView, View } = await import("react-native");
  return {
    KeyboardProvider: Through,
    KeyboardAwareScrollView: ScrollView,
    useKeyboardState: (select) => select({ isVisible: false, height: 0 }),
    KeyboardStickyView: View,
    KeyboardAvoidingView: View,
  };
});

// jsdom lays nothing out, so every view is said to fill the window.
Object.defineProperties(HTMLElement.prototype, {
  offsetWidth: { get: () => globalThis.visualViewport?.width ?? 0 },
  offsetHeight: { get: () => globalThis.visualViewport?.height ?? 0 },
});
vi.stubGlobal(
  "ResizeObserver",
  class {
    constructor(private report) {}
    observe(target) {
      this.report([
        { target, contentRect: { width: target.offsetWidth, height: target.offsetHeight } },
      ]);
    }
    unobserve() {}
    disconnect() {}
  },
);
vi.stubGlobal("matchMedia", () => ({ matches: false, addListener() {}, removeListener() {} }));
