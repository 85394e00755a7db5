import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { type BagTest, factorOf } from "@/domain/bag-test/bag-test";
import { problemOf, type Spraying } from "@/domain/bag-test/spraying";
import { denoised } from "@/domain/units/rounding";

/** Tests at any setpoint are compared at this one. */
const COMPARED_AT_PCT = 50;

type Weights = Pick<BagTest, "reportedKg" | "bagKg">;

export const factorText = (test: Weights, { t, format }: Wording): string =>
  t("bagTest.factor", { factor: format.figure("count", factorOf(test), 2).value });

const weightsText = ({ bagKg, reportedKg }: Weights, { t, format }: Wording): string =>
  t("bagTest.result.weights", {
    bag: format.unbroken(format.amount("bagMass", bagKg)),
    reported: format.unbroken(format.amount("bagMass", reportedKg)),
  });

export type ResultView =
  { problem: string } | { bagKg: number; factor: string; meaning: string; weights: string };

/** Blank until there is something to say. */
export function resultView(
  spraying: Spraying | undefined,
  { emptyKg, fullKg }: { emptyKg: number | null; fullKg: number | null },
  wording: Wording,
): ResultView | null {
  const { t, format } = wording;
  const bagKg = fullKg === null ? null : denoised(fullKg - (emptyKg ?? 0));
  if (bagKg !== null && bagKg <= 0) return { problem: t("bagTest.weigh.notHeavier") };
  if (!spraying?.released) return null;
  const problem = problemOf(spraying, bagKg);
  if (problem) return { problem: t(`common.refused.${problem}`) };
  if (bagKg === null) return null;
  const weights = { bagKg, reportedKg: spraying.reportedKg };
  const offPct = Math.round((factorOf(weights) - 1) * 100);
  const side = offPct < 0 ? "less" : "more";
  const share = format.amount("percent", Math.abs(offPct));
  return {
    bagKg,
    factor: factorText(weights, wording),
    meaning: offPct === 0 ? t("bagTest.result.same") : t(`bagTest.result.${side}`, { share }),
    weights: weightsText(weights, wording),
  };
}

type TestRow = { key: number; test: BagTest; title: string; detail: string };

/** Newest first. Wear shows as less powder for the same setpoint, against the first test. */
export function testRows(tests: readonly BagTest[], wording: Wording): TestRow[] {
  const { t, format } = wording;
  const first = tests.find((test) => test.gsPerPct !== null);

  function wear(test: BagTest): string | null {
    if (!first?.gsPerPct || !test.gsPerPct || test === first) return null;
    const pct = Math.round((test.gsPerPct / first.gsPerPct - 1) * 100);
    const change = `${pct < 0 ? "−" : "+"}${format.amount("percent", Math.abs(pct))}`;
    return t("bagTest.earlier.wear", { change, date: format.instant("date", first.testedAt) });
  }

  function output({ gsPerPct }: BagTest): string | null {
    if (!gsPerPct) return null;
    const flow = format.amount("powderFlow", gsPerPct * COMPARED_AT_PCT);
    return format.unbroken(t("bagTest.earlier.atHalf", { flow }));
  }

  return tests
    .map((test, key) => ({
      key,
      test,
      title: dotted(factorText(test, wording), format.instant("date", test.testedAt)),
      detail: dotted(weightsText(test, wording), output(test), wear(test)),
    }))
    .reverse();
}
