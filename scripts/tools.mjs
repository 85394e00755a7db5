import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

export const readJson = (...segments) =>
  JSON.parse(readFileSync(path.join(ROOT, ...segments), "utf8"));

/** Runs a Node program in the project's root or `cwd`, and ends this process too if it fails. */
export function runNode(program, args, { env, stdio = "inherit", cwd = ROOT } = {}) {
  const { status, error } = spawnSync(process.execPath, [program, ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs the command that an installed package of the same name provides. */
export function runTool(name, args, env, cwd = ROOT) {
  const { bin } = readJson("node_modules", name, "package.json");
  runNode(path.join(cwd, "node_modules", name, bin[name]), args, { env, cwd });
}

export function exportApp(outputDir, args, { rig = false, cwd } = {}) {
  runTool(
    "expo",
    ["export", "--output-dir", outputDir, ...args],
    {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      GUN_RIG: rig ? "1" : "0",
    },
    cwd,
  );
}

/** Minified, as a release is, with the rig's guns in the radio's place. */
export const exportForBench = (cwd) =>
  exportApp("dist/bench", ["--platform", "web"], { rig: true, cwd });
