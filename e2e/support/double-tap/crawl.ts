import type { App } from "@/e2e/support/app";
import { createGlove } from "@/e2e/support/double-tap/glove";

/** These leave a view or end what it shows, so they come last. */
const LEAVING = /^(Back|Close|Cancel|Done|Save|Stop|Apply to)\b/;
const MOST_STEPS_BACK = 12;

/**
 * Double-taps every button and choice that can be reached from these tabs, finding them by itself.
 * It answers no question with yes, so nothing is deleted.
 */
export async function crawl({ page }: App, tabs: string[]) {
  const glove = await page.evaluateHandle(createGlove);
  const look = () => glove.evaluate((one) => one.view());
  const views = new Set<string>();
  const faults: string[] = [];

  async function doubleTap(name: string, from: string) {
    const taken = await glove.evaluate((one, control) => one.doubleTap(control), name);
    faults.push(...taken.map((second) => `${from}: ${name} also pressed ${second}`));
  }

  /** Goes back until the view shows, and else takes the path to it again. */
  async function reach(name: string, path: string[]) {
    for (let steps = 0; steps < MOST_STEPS_BACK; steps += 1) {
      const now = await look();
      if (now.name === name) return now;
      const discard = now.question && now.controls.find((one) => /^Discard/.test(one.name));
      if (discard || now.exit) await doubleTap(discard ? discard.name : now.exit, now.name);
      else if (now.modal) {
        await page.keyboard.press("Escape");
        await glove.evaluate((one) => one.untilStill());
      } else break;
    }
    for (const step of path) await doubleTap(step, name);
    const now = await look();
    return now.name === name ? now : null;
  }

  async function explore(path: string[]) {
    const { name, question } = await look();
    if (views.has(name)) return;
    views.add(name);
    const tried = new Set<string>();
    const rank = (one) => (LEAVING.test(one.name) ? 2 : Number(one.role === "radio"));
    for (let now = question ? null : await look(); now; now = await reach(name, path)) {
      const left = now.controls.filter((one) => one.role !== "tab" && !tried.has(one.name));
      const [next, ...later] = left.sort((one, other) => rank(one) - rank(other));
      if (!next) return;
      tried.add(next.name);
      await doubleTap(next.name, name);
      await explore([...path, next.name]);
      if (later.length === 0 && rank(next) === 2) return;
    }
  }

  for (const tab of tabs) {
    await reach(tab, [tab]);
    await explore([tab]);
  }
  return { views: [...views], faults };
}
