import type { VirtualShop } from "@/test-support/virtual-shop";

/** The story's names for things, and what became of its commands. */
export type Played = {
  shop: VirtualShop;
  /** Second 0, in stream time. */
  streamAt: number;
  serials: ReadonlyMap<string, string>;
  /** Blank when none of a run's guns could start. */
  runIds: Map<string, number | null>;
  commands: Record<string, Record<string, "applied" | "notApplied">>;
};

export function known<T>(names: ReadonlyMap<string, T>, kind: string, name: string): T {
  const found = names.get(name);
  if (found === undefined) throw new Error(`The story has no ${kind} "${name}".`);
  return found;
}

export const serialsOf = ({ serials }: Played, guns: readonly string[]): string[] =>
  guns.map((name) => known(serials, "gun", name));

export const inStream = ({ streamAt }: Played, second: number): number =>
  streamAt + Math.round(second * 1000);
