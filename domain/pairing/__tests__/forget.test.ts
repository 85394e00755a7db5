import { expect, it, vi } from "vitest";
import { createSteadyShop } from "@/test-support/steady-shop";

it("starts no session for a gun while Forget is being written", async () => {
  const { workspace } = await createSteadyShop(["A"]);
  const { pairedGuns, recorder } = workspace;
  const start = () => recorder.start({ serials: ["A"] }).runId;
  const forgetting = workspace.forgetGun("A");
  await Promise.resolve();
  expect(pairedGuns.find("A")).toBeDefined();
  expect(start()).toBeNull();
  await forgetting;
  expect(recorder.openRuns.get()).toEqual([]);
});

it("lets the gun record again when Forget could not be written", async () => {
  const { workspace, sql } = await createSteadyShop(["A"]);
  vi.spyOn(sql, "script").mockRejectedValueOnce(new Error("disk is full"));
  await expect(workspace.forgetGun("A")).rejects.toThrow();
  expect(workspace.recorder.start({ serials: ["A"] }).runId).not.toBeNull();
});

it("finds a demo gun again that was switched off and forgotten", async () => {
  const shop = await createSteadyShop([]);
  await shop.services.setDemoMode(true);
  const { pairedGuns, practice, fleet, forgetGun } = shop.services.workspace.get();
  const [{ id }] = pairedGuns.get();
  practice.set(id, "off", true);
  await forgetGun(id);
  fleet.scan();
  await shop.seconds(5);
  expect(fleet.scanState.get().nearby.map(({ serial }) => serial)).toEqual([id]);
});
