import type { Cancel } from "@/core/signal";

export const PRACTICE_FAULTS = ["off", "deaf", "clogged"] as const;

export type PracticeFault = (typeof PRACTICE_FAULTS)[number];

/** Faults that a trainee can give a demo gun. They last until the demo is closed. */
export type Practice = {
  has(serial: string, fault: PracticeFault): boolean;
  set(serial: string, fault: PracticeFault, present: boolean): void;
  watch(serial: string, listener: () => void): Cancel;
};
