import type { App } from "@/e2e/support/app";

/** Uncovers the actions behind a gun's row. */
export async function swipe({ page }: App, name: string) {
  const row = page.getByRole("button", { name: new RegExp(`^${name}\\b`) });
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
