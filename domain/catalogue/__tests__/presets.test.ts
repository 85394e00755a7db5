import { expect, it } from "vitest";
import { presetHeld } from "@/domain/catalogue/presets";
import { MIGRATIONS } from "@/infrastructure/sqlite/migrations/schema";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createVirtualShop } from "@/test-support/virtual-shop";

const USUAL = { kV: 60, mA: 0.06, powderFlowPct: 45, airFlowM3h: 4 };

it("keeps a gun on its recipe, among two with the same values, when a third is not taken", async () => {
  const { workspace, clock } = await createVirtualShop({
    guns: [{ serial: "A", setpoints: USUAL }],
  });
  const { recipes, presets, recorder, runs } = workspace;
  await recipes.save({ ...USUAL, name: "Black" });
  const white = await recipes.save({ ...USUAL, name: "White" });
  const recoat = await recipes.save({ ...USUAL, kV: 40, name: "Recoat" });
  presets.prefer(["A"], white.id);
  const { runId } = recorder.start({ serials: ["A"] });
  await clock.play(60_000);
  presets.prefer(["A"], recoat.id);
  await clock.play(60_000);
  await recorder.stop(runId);

  expect(presetHeld(presets.get(), "A", USUAL).name).toBe("White");
  expect((await runs.get(runId)).sessions[0].recipe).toEqual({ id: white.id, name: "White" });
});

it("keeps the preference that the first format stored", async () => {
  const sql = connectNodeSqlite();
  await sql.script(`${MIGRATIONS[0]} PRAGMA user_version = 1;
    INSERT INTO setting VALUES (0, 'presets', '{"A":"white","B":"black"}');`);
  const { workspace } = await createVirtualShop({ sql });
  expect(workspace.presets.get().preferred).toEqual({ A: ["white"], B: ["black"] });
});
