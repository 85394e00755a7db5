import { z } from "zod";
import { known, type Played } from "@/scenarios/played";

const LONGEST_STORY_S = 31 * 24 * 3600;

export const amount = z.number().min(0);
export const second = amount.max(LONGEST_STORY_S);
export const names = z.array(z.string());

export type Step = {
  at: number;
  do: string;
  /** Those that it names. */
  guns: readonly string[];
  take(played: Played): unknown;
};

type Given<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;

/** One kind of step: its name, its own keys, and what the user does. */
export const step = <Shape extends z.ZodRawShape>(
  name: string,
  shape: Shape,
  take: (given: Given<Shape>, played: Played) => unknown,
) =>
  z.strictObject({ ...(shape as object), at: second, do: z.literal(name) }).transform(
    ({ at, do: _, ...given }): Step => ({
      at,
      do: name,
      guns: (given as { guns?: string[] }).guns ?? [],
      take: (played) => take(given as Given<Shape>, played),
    }),
  );

/** A step on the run named `run`. It is passed over if that run never started. */
export const runStep = <Shape extends z.ZodRawShape>(
  name: string,
  shape: Shape,
  take: (runId: number, given: Given<Shape>, played: Played) => unknown,
) =>
  step<z.ZodRawShape>(name, { ...shape, run: z.string() }, ({ run, ...given }, played) => {
    const runId = known(played.runIds, "run", String(run));
    return runId === null ? undefined : take(runId, given as Given<Shape>, played);
  });
