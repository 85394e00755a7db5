import { z } from "zod";
import { CURRENCIES } from "@/domain/costs/prices";
import { amount, step } from "@/scenarios/steps/step";

const PRICES = {
  currency: z.enum(CURRENCIES).optional(),
  powderPerKg: amount.nullish(),
  airPerM3: amount.nullish(),
  energyPerKWh: amount.nullish(),
  recoveryPct: amount.max(100).nullish(),
};

export const DEVICE_STEPS = [
  step("prices", PRICES, (change, { shop }) => shop.workspace.prices.update(change)),
  step("restart", {}, (_, { shop }) => shop.restart()),
  step("newDevice", {}, (_, { shop }) => shop.moveToNewDevice()),
  step("clock", { shiftS: z.number() }, ({ shiftS }, { shop }) =>
    shop.clock.shiftWall(Math.round(shiftS * 1000)),
  ),
] as const;
