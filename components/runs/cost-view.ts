import { gunNames } from "@/components/runs/run-title-view";
import { boundedCost, type CostFigure, costFigure } from "@/components/runs/totals-view";
import type { Wording } from "@/components/wording";
import { quotient, sumOf } from "@/core/numbers";
import type { IconId, Tone } from "@/design-system";
import type { Costs } from "@/domain/costs/costs";
import type { Currency } from "@/domain/costs/prices";
import { isUnaccountedFor, runUsage, sessionUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";
import { type PriceKind, type QuantityKind, scaleOf } from "@/domain/units/quantities";
import { roundHalfUp } from "@/domain/units/rounding";

export const COST_ITEMS = [
  {
    name: "powder",
    icon: "grain",
    used: "powderKg",
    price: "powderPerKg",
    kind: "mass",
    per: "powderPrice",
  },
  {
    name: "air",
    icon: "air",
    used: "airM3",
    price: "airPerM3",
    kind: "airVolume",
    per: "airPrice",
  },
  {
    name: "energy",
    icon: "bolt",
    used: "energyKWh",
    price: "energyPerKWh",
    kind: "energy",
    per: "energyPrice",
  },
] as const;

/** More places for the quantity and for the price, the fewest first. */
const MORE_PLACES = [0, 1, 2, 3, 4, 5]
  .flatMap((quantity, _, all) => all.map((price) => ({ quantity, price })))
  .sort((a, b) => a.quantity + a.price - (b.quantity + b.price));

export type CostLine = {
  label: string;
  icon: IconId;
  tone: Tone;
  quantity: string;
  /** Its part of the total. */
  ratio: number | null;
  /** Both blank without a price. */
  arithmetic: string | null;
  cost: CostFigure | null;
};

export type CostView = { total: CostFigure | null; rows: CostLine[]; notes: string[] };

type Factors = { kind: QuantityKind; per: PriceKind; used: number; price: number };

/** "4.961 kg × €9.20", with as many places as it takes for the product to be the shown cost. */
export function costArithmetic(
  { kind, per, used, price }: Factors,
  currency: Currency,
  { t, format }: Wording,
): string {
  const usual = format.figure(kind, used).value.split(format.decimalMark)[1]?.length ?? 0;
  const { finest } = scaleOf(per, format);
  const asRead = (of: QuantityKind, stored: number, places: number): number =>
    format.toStored(of, roundHalfUp(format.toShown(of, stored), places));
  const cost = format.money(used * price, currency);
  const more = MORE_PLACES.find((extra) => {
    const product =
      asRead(kind, used, usual + extra.quantity) * asRead(per, price, finest + extra.price);
    return format.money(product, currency) === cost;
  });

  const usualPrice = format.price(per, price, currency);
  const perUnit = usualPrice.includes("/") ? format.unbroken(`/${format.unit(per)}`) : "";
  const finerPrice = (places: number): string =>
    format.currencySign(currency) + format.number(format.toShown(per, price), places) + perUnit;
  return t(more ? "runs.summary.arithmetic" : "runs.summary.roughly", {
    quantity: format.amount(kind, used, usual + (more?.quantity ?? 0)),
    price: more?.price ? finerPrice(finest + more.price) : usualPrice,
  });
}

/** The rounded amounts do not add up to their total, which is rounded once. */
export function amountsMissTotal(
  amounts: readonly (number | null)[],
  total: number | null,
): boolean {
  // A row under a cent reads "<0.01", so it may stand for either 0 or 1 cent.
  const cents = amounts.map((amount) => (amount ?? 0) * 100);
  const least = sumOf(cents, (part) => (part < 1 ? 0 : roundHalfUp(part, 0)));
  const most = sumOf(cents, (part) => (part < 1 ? Math.ceil(part) : roundHalfUp(part, 0)));
  const totalCents = roundHalfUp((total ?? 0) * 100, 0);
  return totalCents < least || totalCents > most;
}

export function rowsMissTotal(costs: Costs): boolean {
  const rows = COST_ITEMS.map(({ name }) => costs[name]);
  return amountsMissTotal(rows, costs.total);
}

function missingNotes(run: RunRecord, wording: Wording): string[] {
  const { t, format } = wording;
  const unrecorded = run.sessions.filter(isUnaccountedFor);
  const gapped = run.sessions
    .filter((session) => !isUnaccountedFor(session))
    .map((session) => sessionUsage(run, session));
  const time = format.duration(sumOf(gapped, (usage) => usage.missingMs));
  const count = gapped.filter((usage) => usage.missingMs > 0).length;
  return [
    gapped.some((usage) => usage.incomplete) &&
      (count > 0
        ? t("runs.summary.missingTime", { time, count })
        : t("runs.summary.missingUnknown")),
    unrecorded.length > 0 && t("runs.summary.missingGuns", { guns: gunNames(unrecorded, wording) }),
  ].filter((note) => note !== false);
}

export function costView(run: RunRecord, wording: Wording): CostView {
  const { t, format } = wording;
  const usage = runUsage(run);
  const { costs } = usage;

  const rows = COST_ITEMS.map(({ name, icon, kind, per, ...keys }): CostLine => {
    const [used, price, cost] = [usage[keys.used], run.prices[keys.price], costs[name]];
    return {
      label: t(`runs.totals.${name}`),
      icon,
      tone: name,
      quantity: format.amount(kind, used),
      ratio: quotient(cost, costs.total),
      arithmetic:
        price === null ? null : costArithmetic({ kind, per, used, price }, costs.currency, wording),
      cost: cost === null ? null : boundedCost(cost, costs.currency, usage.incomplete, wording),
    };
  });

  return {
    total: costs.total === null ? null : costFigure(costs.total, usage, wording),
    rows,
    notes: [
      ...missingNotes(run, wording),
      ...(costs.unpriced && costs.total !== null ? [t("runs.summary.unpriced")] : []),
      ...(rowsMissTotal(costs) ? [t("runs.summary.roundedOnce")] : []),
    ],
  };
}
