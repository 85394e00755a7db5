import { z } from "zod";
import { CURRENCIES } from "@/domain/costs/prices";
import { amount, step } from "@/scenarios/steps/step";
import { createTestDevice } from "@/test-support/test-device";

const PRICES = {
  currency: z.enum(CURRENCIES).optional(),
  powderPerKg: amount.nullish(),
  airPerM3: amount.nullish(),
  energyPerKWh: amount.nullish(),
};

export const DEVICE_STEPS = [
  step("prices", PRICES, (change, { shop }) => shop.workspace.prices.update(change)),
  step("restart", {}, (_, { shop }) => shop.restart()),
  step("newDevice", {}, async (_, { shop }) => {
    await shop.services.backups.backUp("full");
    const next = createTestDevice();
    next.folder.toPick = shop.device.folder.shared.at(-1) ?? null;
    await shop.restart(next);
    await shop.services.backups.restore({ confirm: async () => true });
    await shop.clock.play(0);
  }),
  step("clock", { shiftS: z.number() }, ({ shiftS }, { shop }) =>
    shop.clock.shiftWall(Math.round(shiftS * 1000)),
  ),
] as const;
