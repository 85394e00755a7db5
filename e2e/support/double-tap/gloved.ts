import type { App } from "@/e2e/support/app";
import { createGlove } from "@/e2e/support/double-tap/glove";

/** The same app, with each of a tour's taps made twice. What took a second one goes into `faults`. */
export function gloved(app: App, faults: string[]): App {
  return {
    ...app,
    async tap(role, name) {
      const control = app.control(role, name);
      await control.click({ trial: true });
      const glove = await app.page.evaluateHandle(createGlove);
      const taken = await control.evaluate((one, hand) => hand.doubleTap(one), glove);
      faults.push(...taken.map((second) => `${name} also pressed ${second}`));
    },
  };
}
