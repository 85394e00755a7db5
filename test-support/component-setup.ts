import { cleanup } from "@testing-library/react";
import { afterEach, vi } from "vitest";

afterEach(cleanup);

// These ship font files or uncompiled source that only Metro can load.
vi.mock("@/design-system/theme/fonts", () => ({ FONT_FILES: {} }));
vi.mock("@expo/vector-icons/MaterialIcons", () => ({ default: () => null }));
vi.mock("@react-native-community/slider", () => ({ default: () => null }));

// jsdom lays nothing out, so there is never a size to report.
vi.stubGlobal(
  "ResizeObserver",
  class {
    observe() {}
    unobserve() {}
    disconnect() {}
  },
);
vi.stubGlobal("matchMedia", () => ({ matches: false, addListener() {}, removeListener() {} }));
