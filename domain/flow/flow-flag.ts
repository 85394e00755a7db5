import { isSpraying, type Measures } from "@/domain/guns/gun";

export type FlowFlag = "low" | "high";

/** By serial. A healthy gun has no entry. */
export type FlowFlags = Readonly<Record<string, FlowFlag>>;

/** A flag that comes back within this time, as after a pause of the trigger, is the same fault. */
export const SAME_FAULT_MS = 60_000;

/** A hose that is quite blocked gives voltage and air, and no powder. */
export const isTriggered = (measures: Measures): boolean =>
  isSpraying(measures) || (measures.kV > 0 && measures.airM3h > 0);
