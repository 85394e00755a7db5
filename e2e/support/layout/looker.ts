import type { Page } from "playwright-core";
import type { App } from "@/e2e/support/app";
import { faultsOn } from "@/e2e/support/layout/faults";
import { NAMES } from "@/e2e/tour/shop";

const STILL_FRAMES = 4;
/** A loading state, and a chart that is not drawn yet. */
const LOADING = "[role=status] > [role=progressbar], [role=img] > [aria-hidden]:empty";
const MOST_TRIES = 4;
const MOST_PAGES = 5;

/** Until nothing is loading, and nothing has moved or been redrawn for a few frames. */
const untilStill = (page: Page) =>
  page.evaluate(
    async ({ frames, loading }) => {
      const deadline = performance.now() + 5000;
      let [before, still] = ["", 0];
      while (still < frames && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        const now = document.body.innerHTML;
        const awaited = [...document.querySelectorAll(loading)];
        still =
          now === before &&
          !awaited.some((one) => one.checkVisibility({ visibilityProperty: true }))
            ? still + 1
            : 0;
        before = now;
      }
    },
    { frames: STILL_FRAMES, loading: LOADING },
  );

/** Scrolls the topmost scroller to one of its pages, and tells whether it has that page. */
const turnTo = (page: Page, number: number) =>
  page.evaluate((turns) => {
    const scope = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body;
    const scroller = [...scope.querySelectorAll("div")].find(
      (one) => getComputedStyle(one).overflowY === "auto" && one.scrollHeight > one.clientHeight,
    );
    if (!scroller) return turns === 0;
    const before = scroller.scrollTop;
    scroller.scrollTop = turns * (scroller.clientHeight - 16);
    return turns === 0 || scroller.scrollTop > before + 24;
  }, number);

/** Collects the faults of each stop. With a folder, it also pictures each stop, page by page. */
export function looker(app: App, folder: string | null) {
  const faults: string[] = [];
  async function look(name: string) {
    let found: string[] = [];
    // A stored change can start a sheet moving after the page has seemed still.
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      await untilStill(app.page);
      found = await faultsOn(app.page, Object.values(NAMES));
      if (found.length === 0) break;
    }
    faults.push(...found.map((fault) => `${name}: ${fault}`));
    if (folder === null) return;
    for (let number = 0; number < MOST_PAGES && (await turnTo(app.page, number)); number += 1) {
      await app.shot(`${folder}/${name}.${number + 1}`);
    }
    await turnTo(app.page, 0);
  }
  return { look, faults };
}
