import { deviceOnDisk } from "@/test-support/backup-shop";
import { createSteadyShop } from "@/test-support/steady-shop";

const MATTE = { kV: 70, mA: 0.06, powderFlowPct: 40, airFlowM3h: 4 };

/** A shop that has used every feature, so that each table has rows. Its last run is still open. */
export async function createFullShop(options = {}) {
  const shop = await createSteadyShop(["A", "B"], { device: deviceOnDisk(), ...options });
  const { prices, recipes, groups, setups, powders, jobs } = shop.workspace;
  const { recorder, runs, mender, bagTests } = shop.workspace;
  await prices.update({ powderPerKg: 10, airPerM3: 0.04, energyPerKWh: 0.3, recoveryPct: 50 });
  await recipes.save({ id: "matte", name: "Matte", ...MATTE });
  const group = { id: "booth", name: "Booth" };
  await groups.save({ ...group, serials: ["A", "B"] });
  await setups.save({ id: "hoses", name: "Long hoses", groupId: "booth", setpoints: { A: MATTE } });
  await powders.save({ id: "black", name: "Black", pricePerKg: 8, densityGcm3: 1.5 });
  await jobs.save({
    ...{ id: "gates", name: "Gates", customer: "Müller Zäune", orderNumber: "PO-7" },
    ...{ powderId: "black", areaM2: 0.5, targetFilmUm: 80 },
  });

  async function record(seconds, plan) {
    const runId = shop.record({ group, ...plan });
    await shop.seconds(seconds + 1);
    await recorder.stop(runId);
    return runs.get(runId);
  }

  const gates = await record(250, { job: "Gates", lot: "L-12", operator: "Day shift" });
  const weighIn = { ...gates.weighIn, depositedKg: 0.6, parts: 10 };
  await runs.edit(gates.id, { weighIn, note: "Düse" });
  await record(25, { colourChange: true, chargedToNext: true });
  const rims = await record(100, { job: "Rims" });
  await (await mender.split(rims.id, [{ at: rims.startedAt + 41_000 }])).apply();

  const fromAt = recorder.streamNow() + 1;
  await shop.seconds(61);
  await bagTests.keep({ serial: "A", fromAt, toAt: recorder.streamNow() }, 0.108);

  shop.record({ group, job: "Gates" });
  await shop.seconds(11);
  await recorder.flush();
  return shop;
}
