import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { createRandom } from "@/core/random";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { storedSums } from "@/test-support/stored-sums";
import { createVirtualShop } from "@/test-support/virtual-shop";

const ALL_READINGS = `SELECT
  (SELECT max(toAt + wallShiftMs) FROM block WHERE serial = 'HELD') AS heldUntil,
  (SELECT total(powder) FROM session) + (SELECT total(powder) FROM heldPowder) AS counted,
  (SELECT total(powder) FROM (
    SELECT powder * min(5000, lead(offsetMs) OVER (PARTITION BY serial ORDER BY at) - offsetMs) AS powder
    FROM reading)) AS reported`;

/** Kills a real recording process a little after its Nth second; returns the last one it reached. */
async function recordUntilKilled(path, startsAt, seconds) {
  const script = ["--import", "tsx", "test-support/doomed-recorder.ts", path, String(startsAt)];
  const child = spawn(process.execPath, script, { stdio: ["ignore", "pipe", "inherit"] });
  let output = "";
  const reached = () => output.split("\n").slice(0, -1).map(Number);
  child.stdout.on("data", (chunk) => {
    output += chunk;
    if (reached().length >= seconds) child.kill("SIGKILL");
  });
  const [, signal] = await once(child, "close");
  expect(signal).toBe("SIGKILL");
  return reached().at(-1);
}

it("reopens after each of 50 kills with at most 5 s lost and each reading counted once", async () => {
  const folder = mkdtempSync(join(tmpdir(), "killed-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "shop.db");
  const random = createRandom(50, "kills");
  let now = Date.UTC(2027, 0, 11, 8);

  for (let kill = 0; kill < 50; kill += 1) {
    const diedAt = await recordUntilKilled(path, now, random.integer(6, 60));
    now = diedAt + 60_000;
    const shop = await createVirtualShop({ startsAt: now, sql: connectNodeSqlite(path) });
    const open = shop.workspace.recorder.openRuns.get();
    expect(open).toHaveLength(1);
    for (const session of open[0].record.sessions) {
      expect(session.state).toBe("interrupted");
      expect(diedAt - session.lastSampleAt).toBeLessThanOrEqual(5000);
    }
    const { kept, fresh } = storedSums(shop.sql);
    expect(kept).toEqual(fresh);
    const { heldUntil, reported, counted } = shop.sql.connection.prepare(ALL_READINGS).get();
    expect(diedAt - heldUntil).toBeLessThanOrEqual(5000);
    expect(counted).toBe(reported);
    expect(shop.sql.connection.pragma("integrity_check", { simple: true })).toBe("ok");
    await shop.services.close();
  }
}, 600_000);
