import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { periodAt } from "@/domain/analysis/periods";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { NO_FILTER } from "@/domain/history/history-filter";
import { runUsage } from "@/domain/recording/figures";
import { openNodeSqlite } from "@/test-support/node-sqlite";
import { storedSums } from "@/test-support/stored-sums";
import { openVirtualShop } from "@/test-support/virtual-shop";

it("opens a database of format 1 whole", async () => {
  const folder = mkdtempSync(join(tmpdir(), "released-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "shop.db");
  copyFileSync(new URL("released/format-1.db", import.meta.url), path);
  const { workspace, services, sql } = await openVirtualShop({ sql: openNodeSqlite(path) });

  const lists = ["devices", "recipes", "powders", "groups", "setups"];
  const names = lists.flatMap((list) => workspace[list].get().map((entry) => entry.name));
  expect(names).toEqual(["A", "B", "Matte black", "RAL 9005", "Booth 1", "Long hoses"]);
  const run = await workspace.runs.get(1);
  expect(run).toMatchObject({ job: "Gates", note: "Düse" });
  expect(runUsage(run)).toMatchObject({ powderKg: 1, costs: { powder: 10 } });
  expect(runEfficiency(run).efficiencyPct).toBe(60);
  const facts = await workspace.analysis.runs(periodAt("day", run.endedAt));
  expect(facts).toMatchObject([{ job: "Gates", depositedKg: 0.6 }]);
  const ofGun = await workspace.history.page({ ...NO_FILTER, deviceId: "B" }, null);
  expect(ofGun.runs).toEqual([run]);
  expect(workspace.recorder.runOf("A").record.sessions[0].state).toBe("interrupted");
  const { kept, fresh } = storedSums(sql);
  expect(kept).toEqual(fresh);
  await services.close();
});
