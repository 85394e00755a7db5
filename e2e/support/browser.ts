import { existsSync } from "node:fs";
import path from "node:path";
import { type Browser, chromium } from "playwright-core";
import { serveBuild } from "@/scripts/serve.mjs";
import { ROOT } from "@/scripts/tools.mjs";

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const onPath = PROGRAMS.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
  if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}

/** One browser and one server for each test file. */
export const stage = {} as { browser: Browser; url: string };

export async function openStage() {
  const build = path.join(ROOT, "dist/rig");
  if (!existsSync(build)) throw new Error("There is no rig build yet. Run without --no-build.");
  const server = await serveBuild(build, 0);
  stage.url = server.url;
  stage.browser = await chromium.launch({ executablePath: findChromium() });
  return async () => {
    await stage.browser.close();
    server.close();
  };
}
