import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { periodAt } from "@/domain/analysis/periods";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { NO_FILTER } from "@/domain/history/history-filter";
import { runUsage } from "@/domain/runs/figures";
import { connectDatabase } from "@/infrastructure/sqlite/migrations/migrate";
import { MIGRATIONS } from "@/infrastructure/sqlite/migrations/schema";
import { expectAnalysisOf } from "@/test-support/analysed-runs";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { storedSums } from "@/test-support/stored-sums";
import { createVirtualShop } from "@/test-support/virtual-shop";

function copyOf(format) {
  const folder = mkdtempSync(join(tmpdir(), "released-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "shop.db");
  copyFileSync(new URL(`released/format-${format}.db`, import.meta.url), path);
  return connectNodeSqlite(path);
}

async function expectWhole(sql) {
  const { workspace, services } = await createVirtualShop({ sql });
  const lists = ["pairedGuns", "recipes", "powders", "groups", "setups"];
  const names = lists.flatMap((list) => workspace[list].get().map((entry) => entry.name));
  expect(names).toEqual(["A", "B", "Matte black", "RAL 9005", "Booth 1", "Long hoses"]);
  const run = await workspace.runs.get(1);
  expect(run).toMatchObject({ job: { name: "Gates" }, rack: 1, note: "Düse" });
  expect(runUsage(run)).toMatchObject({ powderKg: 1, costs: { powder: 10 } });
  expect(runEfficiency(run).efficiencyPct).toBe(60);
  const [facts] = await workspace.analysis.runs([periodAt("month", run.endedAt)], ["job"]);
  expect(facts).toMatchObject({ job: { name: "Gates" }, onPartsKg: 0.6 });
  // A formula that changes without a migration leaves the stored figures behind.
  const completed = (await workspace.history.page(NO_FILTER, null)).runs.reverse();
  await expectAnalysisOf(workspace.analysis, completed);
  const ofGun = await workspace.history.page({ ...NO_FILTER, serial: "B" }, null);
  expect(ofGun.runs).toEqual([run]);
  expect(workspace.recorder.runOf("A").record.sessions[0].state).toBe("interrupted");
  const { kept, fresh } = storedSums(sql);
  expect(kept).toEqual(fresh);
  await services.close();
  return workspace;
}

it.each([1, 3])("opens a database of format %i whole", async (format) => {
  await expectWhole(copyOf(format));
});

it("makes a list of each gun's preferred preset from format 1", async () => {
  const sql = copyOf(1);
  await sql.run("INSERT INTO setting VALUES (0, 'presets', ?)", ['{"A":"matte","B":"123"}']);
  const { presets } = await expectWhole(sql);
  expect(presets.get().preferred).toEqual({ A: ["matte"], B: ["123"] });
});

it("starts a migration again that was cut off after any of its statements", async () => {
  const statements = MIGRATIONS[1].split(/(?<=;)\n(?! {2}END)/).slice(0, -1);
  expect(statements.length).toBeGreaterThan(10);
  const sql = copyOf(1);
  const before = sql.connection.serialize();
  for (let done = 1; done <= statements.length; done += 1) {
    const script = async (text) => {
      if (!text.includes(MIGRATIONS[1])) return sql.script(text);
      await sql.script(statements.slice(0, done).join("\n"));
      throw new Error("disk I/O error");
    };
    await expect(connectDatabase({ ...sql, script })).rejects.toThrow("disk I/O error");
    expect(sql.connection.serialize().equals(before)).toBe(true);
  }
  await expectWhole(sql);
});
