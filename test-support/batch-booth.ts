import { canRestore } from "@/domain/batch/batch";
import { planBatch } from "@/domain/batch/plan";
import { createVirtualShop } from "@/test-support/virtual-shop";

export const RECOAT = {
  id: "recoat",
  name: "Recoat",
  kV: 90,
  mA: 0.015,
  powderFlowPct: 40,
  airFlowM3h: 4,
};
export const nudgeKV = (by) => ({ kind: "nudge", by: { kV: by } });
export const setTo = (values) => ({ kind: "set", values });

export async function createBatchBooth(
  guns = [{ serial: "A" }, { serial: "B", setpoints: { kV: 72 } }],
) {
  const shop = await createVirtualShop({ guns, echoMs: 120 });
  const { batches, fleet } = shop.workspace;
  const ids = guns.map((gun) => gun.serial);
  const sender = batches.of("booth");
  const settled = [];
  batches.onSettled((allApplied) => settled.push(allApplied));
  const plan = (action) => planBatch(action, ids.map(fleet.gun));
  await shop.clock.play(1000);
  return {
    ...shop,
    sender,
    settled,
    plan,
    async send(action, waitMs = 5000) {
      sender.send(plan(action));
      await shop.clock.play(waitMs);
    },
    held: (field = "kV") => ids.map((id) => shop.booth.gun(id).setpoints()[field]),
    restorable: () => canRestore(sender.get(), (id) => fleet.gun(id).state.get().setpoints),
    answers: () =>
      sender.get().results.map((one) => one.omission ?? one.outcome?.reason ?? one.outcome?.status),
  };
}
