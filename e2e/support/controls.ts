import type { Page } from "playwright-core";
import type { Name } from "@/test-support/app/names";

type Role = Parameters<Page["getByRole"]>[0];

/** The tour's half of the driver. */
export function controlsOf(page: Page) {
  const topLayer = page.locator("body, [aria-modal]").last();
  const control = (role: Role, name: Name) => topLayer.getByRole(role, { name }).first();
  return {
    control,
    tap: (role: Role, name: Name) => control(role, name).click(),
    find: (role: Role, name: Name) => control(role, name).waitFor(),
    has: (role: Role, name: Name) => control(role, name).isVisible(),
    async select(label: Name, option: string) {
      await control("combobox", label).selectOption({ label: option });
    },
    dismiss: () => page.keyboard.press("Escape"),
    layers: () => page.locator("[aria-modal]").count(),
  };
}
