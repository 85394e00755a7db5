import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, it, onTestFinished } from "vitest";

const PLANTED = {
  "tsconfig.json": '{ "compilerOptions": { "baseUrl": ".", "paths": { "@/*": ["./*"] } } }',
  "core/upward.ts": 'import "@/domain/runs/b";',
  "domain/guns/links/a.ts": 'import type { B } from "@/domain/runs/b";',
  "domain/guns/b.ts": 'import "@/domain/ports/b";',
  "domain/runs/a.ts": 'import "@/domain/guns/b";',
  "domain/runs/b.ts": "",
  "domain/ports/a.ts": 'import "@/domain/guns/b";',
  "domain/ports/b.ts": "",
  "domain/costs/a.ts": 'import "@/domain/runs/b";',
};

it("refuses an upward import and siblings that import each other, ports aside", () => {
  const cwd = mkdtempSync(path.join(tmpdir(), "import-rules-"));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  for (const [file, text] of Object.entries(PLANTED)) {
    mkdirSync(path.dirname(path.join(cwd, file)), { recursive: true });
    writeFileSync(path.join(cwd, file), text);
  }
  const script = path.resolve("scripts/check-imports.mjs");
  const { status, stdout } = spawnSync(process.execPath, [script, "core", "domain"], {
    cwd,
    encoding: "utf8",
  });

  expect(stdout.trim().split("\n").sort()).toEqual([
    "core-imports-downward: core/upward.ts → domain/runs/b.ts",
    "siblings-import-one-way: domain/guns/links/a.ts → domain/runs/b.ts",
    "siblings-import-one-way: domain/runs/a.ts → domain/guns/b.ts",
  ]);
  expect(status).toBe(1);
});
