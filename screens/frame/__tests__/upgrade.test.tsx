import { render, screen } from "@testing-library/react";
import { expect, it, vi } from "vitest";
import { Root } from "@/app/root";
import { bootApp } from "@/composition/react/app-boot";

it("shows an upgrade's progress at launch, and keeps the screen awake for it", async () => {
  const keepScreenOn = vi.fn();
  const upgrade = (tell) => new Promise(() => tell({ step: 5, steps: 8, share: 0.25 }));
  const appBoot = bootApp({ features: { wakefulness: { keepScreenOn } } }, async () => ({
    upgrade,
  }));
  render(<Root appBoot={appBoot} />);
  const meter = await screen.findByRole("progressbar", { name: "Step 5 of 8" });
  expect(meter.getAttribute("aria-valuenow")).toBe("25");
  expect(keepScreenOn).toHaveBeenCalledWith(true);
});
