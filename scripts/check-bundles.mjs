import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { exportApp, ROOT } from "./tools.mjs";

/** The global through which tests reach the rig; minifying leaves it as it is. */
const RIG_MARK = "gunRigSetup";

function holdsRig(build, platform) {
  const directory = path.join(ROOT, build, "_expo/static/js", platform);
  return readdirSync(directory).some((file) =>
    readFileSync(path.join(directory, file), "utf8").includes(RIG_MARK),
  );
}

// The rig goes first, so that anything it left in Metro's cache would show in the release.
exportApp("dist/rig", ["--platform", "web"], { rig: true });
exportApp("dist/release", ["--platform", "all", "--no-bytecode"]);

assert(holdsRig("dist/rig", "web"), "The rig build lacks the rig's mark.");
for (const platform of ["android", "ios", "web"]) {
  assert(!holdsRig("dist/release", platform), `The ${platform} release bundle holds the rig.`);
}
console.log("The Android, iOS and web release bundles build, and none holds the rig.");
