import { existsSync } from "node:fs";
import path from "node:path";
import { ROOT, readJson, runNode } from "./tools.mjs";

const exists = (...segments) => existsSync(path.join(ROOT, ...segments));

const { dependencies, devDependencies } = readJson("package.json");
// `npm pack` leaves the lock file out; any installed version will do there.
const locked = exists("package-lock.json") ? readJson("package-lock.json").packages : {};

function isInstalled(name) {
  if (!exists("node_modules", name, "package.json")) return false;
  const wanted = locked[`node_modules/${name}`]?.version;
  return !wanted || wanted === readJson("node_modules", name, "package.json").version;
}

// npm writes this file last, so an interrupted install lacks it.
const complete =
  exists("node_modules", ".package-lock.json") &&
  Object.keys({ ...dependencies, ...devDependencies }).every(isInstalled);

if (!complete) {
  console.error("Installing dependencies. This takes a few minutes, once.");
  // All of npm's output goes to stderr: some commands keep stdout for their result.
  runNode(
    process.env.npm_execpath,
    ["install", "--no-save", "--include=dev", "--no-audit", "--no-fund", "--loglevel=error"],
    { stdio: ["ignore", 2, 2] },
  );
}
