import { exportApp, runTool } from "./tools.mjs";

const args = process.argv.slice(2);
const vitestArgs = args.filter((arg) => arg !== "--no-build");

if (!args.includes("--no-build")) {
  exportApp("dist/rig", ["--platform", "web", "--no-minify"], { rig: true });
}
runTool("vitest", ["run", "--config", "e2e/vitest.config.mts", ...vitestArgs]);
