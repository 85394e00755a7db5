import path from "node:path";
import { serveBuild } from "./serve.mjs";
import { exportApp, ROOT } from "./tools.mjs";

// A browser keeps one database per port, so a fixed port finds the same records again.
const port = Number(process.env.PORT ?? 8470);

exportApp("dist/web", ["--platform", "web"]);

try {
  const { url } = await serveBuild(path.join(ROOT, "dist/web"), port);
  console.log(`\nThe app is at ${url} (Ctrl+C stops it).`);
} catch (error) {
  console.error(`\nCannot serve on port ${port} (${error.code}). Set PORT to another one.`);
  process.exit(1);
}
