import { existsSync } from "node:fs";
import path from "node:path";
import type { Browser } from "playwright-core";
import { launchChromium } from "@/scripts/chromium.mjs";
import { serveBuild } from "@/scripts/serve.mjs";
import { ROOT } from "@/scripts/tools.mjs";

/** One browser and one server for each test file. */
export const stage = {} as { browser: Browser; url: string };

export async function createStage() {
  const build = path.join(ROOT, "dist/rig");
  if (!existsSync(build)) throw new Error("There is no rig build yet. Run without --no-build.");
  const server = await serveBuild(build, 0);
  stage.url = server.url;
  stage.browser = await launchChromium();
  return async () => {
    await stage.browser.close();
    server.close();
  };
}
