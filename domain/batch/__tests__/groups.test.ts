import { expect, it } from "vitest";
import { memberStateOf, runsOfGroup } from "@/domain/batch/group-runs";
import { planBatch } from "@/domain/batch/plan";
import { createVirtualShop } from "@/test-support/virtual-shop";

async function openGroup() {
  const serials = ["A", "B", "C", "D"];
  const shop = await createVirtualShop({ guns: serials });
  const group = await shop.workspace.groups.save({ name: "Booth 1", serials });
  return { ...shop, shop, group };
}

it("saves each connected gun's own values, and keeps an absent gun's when overwriting", async () => {
  const { shop, workspace, booth, group } = await openGroup();
  booth.gun("B").changeAtGun({ kV: 75 });
  booth.gun("D").set({ powered: false });
  const { id } = await workspace.saveSetup({ name: "Gates", groupId: group.id });
  booth.gun("A").changeAtGun({ kV: 50 });
  booth.gun("B").changeAtGun({ kV: 10 });
  booth.gun("B").set({ powered: false });
  await workspace.saveSetup({ id, name: "Gates", groupId: group.id });

  await shop.restart();
  const [setup, ...others] = shop.workspace.setups.get();
  const voltages = Object.entries(setup.setpoints).map(([gun, { kV }]) => `${gun} ${kV}`);
  expect([voltages, others]).toEqual([["A 50", "B 75", "C 60"], []]);
});

it("deletes a group with its own setups, but not while its run is open", async () => {
  const { workspace, group, clock } = await openGroup();
  const other = await workspace.groups.save({ name: "Booth 2", serials: ["A"] });
  await workspace.saveSetup({ name: "Gates", groupId: group.id });
  await workspace.saveSetup({ name: "Rails", groupId: other.id });
  const { runId } = workspace.recorder.start({ serials: group.serials, group });
  await expect(workspace.deleteGroup(group.id)).rejects.toMatchObject({ reason: "openSession" });
  expect(workspace.setups.get()).toHaveLength(2);

  await clock.play(3000);
  await workspace.recorder.stop(runId);
  await workspace.deleteGroup(group.id);
  expect(workspace.groups.get()).toEqual([other]);
  expect(workspace.setups.get().map((setup) => setup.name)).toEqual(["Rails"]);
  expect((await workspace.runs.get(runId)).group.name).toBe("Booth 1");
});

it("tells each member's standing when two runs touch one group", async () => {
  const { workspace, group, booth } = await openGroup();
  const { recorder } = workspace;
  const memberStates = () =>
    group.serials.map((id) => memberStateOf(id, runsOfGroup(group, recorder.openRuns.get())).kind);
  const alone = recorder.start({ serials: ["B"] });
  expect(memberStates()).toEqual(["noRun", "elsewhere", "noRun", "noRun"]);
  booth.gun("C").set({ powered: false });
  recorder.start({ serials: ["A", "B", "C"], group });
  expect(memberStates()).toEqual(["recording", "elsewhere", "notRecorded", "leftOut"]);
  await recorder.stop(alone.runId);
  expect(memberStates()).toEqual(["recording", "notRecorded", "notRecorded", "leftOut"]);
});

it("leaves a recording gun on its recipe when a setup is saved", async () => {
  const { workspace, group, booth, clock } = await openGroup();
  await workspace.recipes.save({ name: "Matte black", ...booth.gun("A").setpoints() });
  booth.gun("A").set({ trigger: "on" });
  const { runId } = workspace.recorder.start({ serials: ["A"], group });
  await clock.play(10_000);
  await workspace.saveSetup({ name: "Gates", groupId: group.id });
  await clock.play(10_000);
  await workspace.recorder.stop(runId);
  expect((await workspace.runs.get(runId)).sessions[0].recipe.name).toBe("Matte black");
});

it("records the next rack under the name that its group has by then", async () => {
  const { workspace, group } = await openGroup();
  const first = workspace.recorder.start({ serials: group.serials, group });
  await workspace.groups.update(group.id, { name: "North booth" });
  const next = workspace.recorder.nextRack(first.runId);
  await workspace.recorder.stop(next.runId);
  expect((await workspace.runs.get(first.runId)).group.name).toBe("Booth 1");
  expect((await workspace.runs.get(next.runId)).group.name).toBe("North booth");
});

async function openGroupAfterBatch(prepare = (_booth) => {}) {
  const opened = await openGroup();
  const { workspace, group, booth, clock } = opened;
  const sender = workspace.batches.of(group.id);
  prepare(booth);
  const guns = group.serials.map(workspace.fleet.gun);
  sender.send(planBatch({ kind: "set", values: { kV: 80 } }, guns));
  await clock.play(1000);
  return {
    ...opened,
    sender,
    keepOnly: (serials) => workspace.groups.update(group.id, { serials }),
    voltages: () => booth.guns().map((gun) => gun.setpoints().kV),
  };
}

it("restores no gun that has left the group", async () => {
  const { sender, clock, keepOnly, voltages } = await openGroupAfterBatch();
  await keepOnly(["A", "B", "C"]);
  sender.restorePrevious();
  await clock.play(1000);
  expect(voltages()).toEqual([60, 60, 60, 80]);
});

it("retries no gun that has left the group", async () => {
  const { sender, booth, clock, keepOnly, voltages } = await openGroupAfterBatch((booth) => {
    for (const serial of ["C", "D"]) booth.gun(serial).set({ powered: false });
  });
  await keepOnly(["A", "B", "C"]);
  for (const gun of booth.guns()) gun.set({ powered: true });
  await clock.play(15_000);
  sender.retryFailed();
  await clock.play(1000);
  expect(voltages()).toEqual([80, 80, 80, 60]);
});

it("settles once when the last gun awaited leaves, and drops a batch that has no gun left", async () => {
  const { workspace, sender, clock, keepOnly } = await openGroupAfterBatch((booth) =>
    booth.gun("D").set({ echo: "never" }),
  );
  const settled = [];
  workspace.batches.onSettled((allApplied) => settled.push(allApplied));
  await workspace.forgetGun("D");
  await clock.play(5000);
  expect(sender.get().results.map((one) => one.serial)).toEqual(["A", "B", "C"]);
  expect(settled).toEqual([true]);
  await keepOnly([]);
  expect(sender.get()).toBeNull();
});
