import { z } from "zod";
import { CURRENCIES } from "@/domain/costs/prices";
import { SETPOINT_MAXIMA } from "@/domain/guns/gun";

const LONGEST_STORY_S = 31 * 24 * 3600;

const amount = z.number().min(0);
const second = amount.max(LONGEST_STORY_S);
const guns = z.array(z.string());
const run = z.string();

const step = <Do extends string, Shape extends z.ZodRawShape>(name: Do, shape: Shape) =>
  z.strictObject({ at: second, do: z.literal(name), ...shape });

const stepSchema = z.discriminatedUnion("do", [
  step("prices", {
    currency: z.enum(CURRENCIES).optional(),
    powderPerKg: amount.nullish(),
    airPerM3: amount.nullish(),
    energyPerKWh: amount.nullish(),
  }),
  step("start", { run, guns }),
  step("stop", { run }),
  step("resume", { run }),
  step("next", { run, as: run }),
  step("restart", {}),
  step("clock", { shiftS: z.number() }),
  step("weigh", {
    run,
    guns: guns.optional(),
    depositedKg: amount.nullish(),
    beforeKg: amount.nullish(),
    afterKg: amount.nullish(),
    filmUm: amount.nullish(),
    parts: amount.nullish(),
    rejects: amount.nullish(),
    areaM2: amount.nullish(),
    densityGcm3: amount.nullish(),
    reclaimedKg: amount.nullish(),
  }),
  step("apply", {
    id: z.string(),
    guns,
    kV: amount.optional(),
    mA: amount.optional(),
    powderFlowPct: amount.optional(),
    airFlowM3h: amount.optional(),
  }),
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
export type Step = z.infer<typeof stepSchema>;

export function parseStory(json: unknown): Story {
  const parsed = storySchema.safeParse(json);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  // An unknown zone throws here; as TZ it would silently mean UTC.
  const { timeZone } = new Intl.DateTimeFormat("en", {
    timeZone: parsed.data.zone,
  }).resolvedOptions();
  return { ...parsed.data, zone: timeZone };
}
