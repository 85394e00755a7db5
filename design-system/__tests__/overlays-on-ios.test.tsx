import { act, render, screen } from "@testing-library/react";
import { afterEach, expect, it, vi } from "vitest";
import { AppText } from "@/design-system/atoms/app-text";
import { ConfirmDialog } from "@/design-system/overlays/confirm-dialog";
import { FullScreenModal } from "@/design-system/overlays/full-screen-modal";

vi.mock("react-native", async (importOriginal) => {
  const web = await importOriginal();
  const Modal = ({ visible, children }) => visible && <div data-testid="modal">{children}</div>;
  return { ...web, Modal, Platform: { ...web.Platform, OS: "ios" } };
});
vi.mock("react-native-screens", () => ({ FullWindowOverlay: ({ children }) => children }));
// Metro picks the twin by platform.
vi.mock("@/design-system/overlays/dialog-layer", () => import("../overlays/dialog-layer.ios"));

afterEach(() => vi.useRealTimers());

function show(content) {
  vi.useFakeTimers();
  const { rerender } = render(content);
  act(() => vi.runAllTimers());
  return rerender;
}

const sheet = (title) => (
  <FullScreenModal key={title}>
    <AppText>{title}</AppText>
  </FullScreenModal>
);
const modals = () => screen.queryAllByTestId("modal").map((modal) => modal.textContent);

it("lets one sheet's modal leave before the next one is presented", () => {
  const rerender = show(sheet("Preview"));
  expect(modals()).toEqual(["Preview"]);
  rerender(sheet("Results"));
  expect(modals()).toEqual([]);
  act(() => vi.runAllTimers());
  expect(modals()).toEqual(["Results"]);
});

it("asks a question over a sheet without a second modal", () => {
  show(
    <FullScreenModal>
      <ConfirmDialog title="Discard?" confirmLabel="Discard" />
    </FullScreenModal>,
  );
  act(() => vi.runAllTimers());
  expect(screen.getByRole("heading").textContent).toBe("Discard?");
  expect(modals()).toHaveLength(1);
});
