import type { Wording } from "@/components/wording";
import type { Prices } from "@/domain/costs/prices";
import type { QuoteBasis } from "@/domain/quote/quote-basis";

const sentences = (all: (string | false | null | undefined)[]): string[] =>
  all.filter((one) => typeof one === "string");

function changesNote({ changes }: QuoteBasis, { t }: Wording): string | false {
  return changes.runs > 0 && t("quote.changesBasis", { count: changes.runs });
}

/** What a quote for a known part rests on. */
export function knownPartNotes(
  basis: QuoteBasis,
  list: { prices: Prices; powderGone: boolean },
  wording: Wording,
): string[] {
  const { t, format } = wording;
  const { racks, leftOut, latest } = basis;
  const [today, frozen] = [list.prices, latest?.prices].map((prices) =>
    prices?.powderPerKg == null
      ? null
      : format.pricePerUnit("powderPrice", prices.powderPerKg, prices.currency),
  );
  const rejectPct = 100 * (1 - racks.goodParts / racks.parts);
  return sentences([
    t("quote.basis", {
      count: racks.goodParts,
      racks: t("jobPage.racks", { count: racks.runs }),
      powder: format.amount("mass", racks.powderKg),
    }),
    leftOut > 0 && t("quote.leftOut", { count: leftOut }),
    rejectPct > 0 && t("quote.rejects", { rate: format.amount("percent", rejectPct) }),
    today && frozen && today !== frozen && t("quote.repriced", { today, frozen }),
    latest?.powder && list.powderGone && t("quote.powderGone", { name: latest.powder.name }),
    racks.reclaimShare === null && t("quote.noReclaim"),
    changesNote(basis, wording),
    t("quote.leavesOut"),
  ]);
}

export function newPartNotes(basis: QuoteBasis, wording: Wording): string[] {
  const { t, format } = wording;
  const { runs: count, firstPassPct } = basis.racks;
  return sentences([
    firstPassPct === null
      ? t("quote.noFirstPass")
      : t("quote.shopBasis", { count, firstPass: format.amount("percent", firstPassPct) }),
    t("quote.noRejects"),
    changesNote(basis, wording),
    t("quote.leavesOut"),
  ]);
}
