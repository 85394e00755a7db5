import { z } from "zod";
import { SETPOINT_MAXIMA } from "@/domain/guns/gun";
import { APPLY_STEP } from "@/scenarios/steps/apply";
import { BAG_TEST_STEP } from "@/scenarios/steps/bag-test";
import { DEVICE_STEPS } from "@/scenarios/steps/device";
import { MEND_STEPS } from "@/scenarios/steps/mends";
import { RECORDING_STEPS } from "@/scenarios/steps/recording";
import { amount, second } from "@/scenarios/steps/step";
import { WEIGH_STEP } from "@/scenarios/steps/weigh";

const stepSchema = z.discriminatedUnion("do", [
  ...RECORDING_STEPS,
  ...MEND_STEPS,
  ...DEVICE_STEPS,
  WEIGH_STEP,
  BAG_TEST_STEP,
  APPLY_STEP,
]);

const spanSchema = z.strictObject({
  from: second,
  to: second,
  kV: amount.default(0),
  mA: amount.default(0),
  powderGs: amount.default(0),
  airM3h: amount.default(0),
  powerW: amount.default(0),
});

const gunSchema = z.strictObject({
  readings: z.array(spanSchema).optional(),
  echo: z.enum(["never", "second"]).optional(),
  maxKV: amount.default(SETPOINT_MAXIMA.kV),
});

const storySchema = z.object({
  zone: z.string().default("UTC"),
  startsAt: z.iso.datetime({ offset: true }).default("2027-01-11T08:00:00Z"),
  guns: z.record(z.string(), gunSchema),
  steps: z.array(stepSchema).default([]),
});

export type Story = z.infer<typeof storySchema>;

export function parseStory(json: unknown): Story {
  const parsed = storySchema.safeParse(json);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  // An unknown zone throws here; as TZ it would silently mean UTC.
  const { timeZone } = new Intl.DateTimeFormat("en", {
    timeZone: parsed.data.zone,
  }).resolvedOptions();
  return { ...parsed.data, zone: timeZone };
}
