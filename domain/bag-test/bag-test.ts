import { denoised } from "@/domain/units/rounding";

export const FACTOR_RANGE = { min: 0.5, max: 1.5 };

export type BagTest = {
  serial: string;
  /** When it was kept, by the wall clock. */
  testedAt: number;
  /** The same in stream time; 0 for a test that came with another device's set-up. */
  keptAt: number;
  /** Uncorrected. */
  reportedKg: number;
  bagKg: number;
  /** Its true flow for each percent of the powder setpoint; blank if the gun told no setpoint. */
  gsPerPct: number | null;
};

type Weights = Pick<BagTest, "reportedKg" | "bagKg">;

export const factorOf = ({ bagKg, reportedKg }: Weights): number => denoised(bagKg / reportedKg);

export const testsOf = (tests: readonly BagTest[], serial: string): BagTest[] =>
  tests.filter((test) => test.serial === serial);

/** The factor of a session that starts at this stream time. Each gun's tests are oldest first. */
export function factorAt(tests: readonly BagTest[], serial: string, at = Infinity): number {
  const last = tests.filter((test) => test.serial === serial && test.keptAt <= at).pop();
  return last ? factorOf(last) : 1;
}

/** A session whose Start a mend moves keeps its factor, unless it moves across a test. */
export function withStartMoved<Session extends { gun: { id: string }; flowFactor: number }>(
  tests: readonly BagTest[],
  session: Session,
  move: { from: number; to: number },
): Session {
  const flowFactor = factorAt(tests, session.gun.id, move.to);
  const crosses = flowFactor !== factorAt(tests, session.gun.id, move.from);
  return crosses ? { ...session, flowFactor } : session;
}
