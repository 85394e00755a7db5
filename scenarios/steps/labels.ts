import { z } from "zod";
import type { RackPlan } from "@/domain/jobs/rack-plan";

/** What a step may say about the run that it makes. */
export const LABELS = { job: z.string().optional(), colourChange: z.boolean().optional() };

type Labels = z.output<z.ZodObject<typeof LABELS>>;

/** For a run that follows another, and keeps its job unless it is given one. */
export const nextLabels = ({ job, colourChange }: Labels): Partial<RackPlan> => ({
  job,
  colourChange,
});

/** For a run that begins by itself. A colour change without a job goes to the one that follows. */
export const firstLabels = (given: Labels): Partial<RackPlan> => ({
  ...nextLabels(given),
  chargedToNext: given.job === undefined,
});
