import type { Unbroken } from "@/components/wording/unbroken";
import type { MoneyByCurrency } from "@/domain/costs/costs";
import { CURRENCIES, type Currency } from "@/domain/costs/prices";
import type { Units } from "@/domain/preferences";
import { type PriceKind, type QuantityKind, scaleOf } from "@/domain/units/quantities";
import { roundHalfUp } from "@/domain/units/rounding";
import type { Translate } from "@/i18n/translator";

/** A big number and its smaller unit. A blank one has a dash and no unit. */
export type Figure = { value: string; unit: string };

type Bound = "atLeast" | "atMost";

/** Every value goes in as stored: metric and unrounded. */
export type NumberFormat = Units & {
  decimalMark: "." | ",";
  /** "0.50 kg". `decimals` replaces the usual places, as for a reading of "68 kV". */
  amount(kind: QuantityKind, stored: number | null, decimals?: number): string;
  figure(kind: QuantityKind, stored: number | null, decimals?: number): Figure;
  unit(kind: QuantityKind): string;
  /** The number in the displayed unit, for chart axes and sliders. */
  toShown(kind: QuantityKind, stored: number): number;
  toStored(kind: QuantityKind, shown: number): number;
  /** A bare number, such as an axis tick, with at most these decimals. */
  number(value: number, maxDecimals?: number): string;
  currencySign(currency: Currency): string;
  /** "€2.98", "<€0.01" or "No price set". */
  money(amount: number | null, currency: Currency): string;
  /** "€194.00 + $52.00" */
  moneyByCurrency(money: MoneyByCurrency): string;
  /** "€9.20", as in "4.96 kg × €9.20". Air in imperial keeps its unit: "€0.71/1,000 ft³". */
  price(kind: PriceKind, stored: number | null, currency: Currency): string;
  /** "€9.20/kg" */
  pricePerUnit(kind: PriceKind, stored: number | null, currency: Currency): string;
  /** "€/kg" */
  priceUnit(kind: PriceKind, currency: Currency): string;
  /** Each leaves the text alone unless the bound applies and there is a figure to bound. */
  atLeast(figure: string, applies?: boolean): string;
  atMost(figure: string, applies?: boolean): string;
  /** Their words alone, for a big figure that sets them small. */
  boundOf(bound: Bound, figure: string, applies: boolean): string | undefined;
};

export function joinFigure({ value, unit }: Figure): string {
  return unit === "" || unit === "%" ? value + unit : `${value} ${unit}`;
}

/** Enough places for two significant digits, within the unit's range. */
function placesFor(shown: number, decimals: number, finest: number): number {
  if (shown === 0) return decimals;
  const needed = 1 - Math.floor(Math.log10(Math.abs(shown)));
  return Math.min(finest, Math.max(decimals, needed));
}

export function createNumberFormat(
  t: Translate,
  locale: string,
  shownIn: Units,
  unbroken: Unbroken,
): NumberFormat {
  // Intl formatters and dictionary look-ups cost far more than formatting, and tiles redraw each second.
  const formatters = new Map<number, Intl.NumberFormat>();
  // Beside a decimal comma, "1,000 ft³" would read as one cubic foot.
  const units = t("format.units", { returnObjects: true, thousand: digits(1000, 0, 0) });
  const signs = t("format.currencies", { returnObjects: true });
  const blank = t("format.blank");
  const noPrice = t("format.noPrice");

  function digits(value: number, least: number, most: number): string {
    const key = least * 100 + most;
    const formatter =
      formatters.get(key) ??
      new Intl.NumberFormat(locale, { minimumFractionDigits: least, maximumFractionDigits: most });
    formatters.set(key, formatter);
    return formatter.format(roundHalfUp(value, most));
  }

  const unit = (kind: QuantityKind): string => units[scaleOf(kind, shownIn).unit];

  const toShown = (kind: QuantityKind, stored: number): number =>
    stored * scaleOf(kind, shownIn).perStored;

  function figure(kind: QuantityKind, stored: number | null, decimals?: number): Figure {
    if (stored === null) return { value: blank, unit: "" };
    const scale = scaleOf(kind, shownIn);
    const shown = stored * scale.perStored;
    const places = decimals ?? placesFor(shown, scale.decimals, scale.finest);
    const least = scale.trim && decimals === undefined ? 0 : places;
    const vanishes = shown > 0 && roundHalfUp(shown, places) === 0;
    const value = vanishes
      ? `<${digits(10 ** -places, places, places)}`
      : digits(shown, least, places);
    return { value, unit: unit(kind) };
  }

  function cash(amount: number | null, currency: Currency, places: number): string {
    if (amount === null) return noPrice;
    const smallest = 10 ** -places;
    const tiny = amount > 0 && roundHalfUp(amount, 12) < smallest;
    const prefix = tiny ? "<" : roundHalfUp(amount, places) < 0 ? "−" : "";
    return prefix + signs[currency] + digits(tiny ? smallest : Math.abs(amount), 2, places);
  }

  function barePrice(kind: PriceKind, stored: number | null, currency: Currency): string {
    const shown = stored === null ? null : toShown(kind, stored);
    return cash(shown, currency, scaleOf(kind, shownIn).finest);
  }

  function pricePerUnit(kind: PriceKind, stored: number | null, currency: Currency): string {
    return stored === null
      ? noPrice
      : unbroken(`${barePrice(kind, stored, currency)}/${unit(kind)}`);
  }

  function boundOf(bound: Bound, text: string, applies: boolean): string | undefined {
    // "<€0.01" is a bound already, but "<€0.01 + $52.00" is not.
    const vanishing = text.split(" + ").every((part) => part.startsWith("<"));
    const boundable = text !== blank && text !== noPrice && !vanishing;
    return applies && boundable ? t(`format.${bound}`) : undefined;
  }

  function bounded(kind: Bound): NumberFormat["atLeast"] {
    return (text, applies = true) => {
      const bound = boundOf(kind, text, applies);
      if (!bound) return text;
      // The words hold on to the first figure only, so that a sum of two can still wrap.
      return text.replace(/^\S+/, (figure) => unbroken(t("format.bounded", { bound, figure })));
    };
  }

  return {
    ...shownIn,
    decimalMark: digits(1.5, 1, 1).includes(",") ? "," : ".",
    amount: (kind, stored, decimals) => unbroken(joinFigure(figure(kind, stored, decimals))),
    figure,
    unit,
    toShown,
    toStored: (kind, shown) => shown / scaleOf(kind, shownIn).perStored,
    number: (value, maxDecimals = 3) => digits(value, 0, maxDecimals),
    currencySign: (currency) => signs[currency],
    money: (amount, currency) => cash(amount, currency, 2),
    moneyByCurrency: (money) =>
      CURRENCIES.filter((currency) => money[currency] !== undefined)
        .map((currency) => cash(money[currency] ?? null, currency, 2))
        .join(" + ") || noPrice,
    price: (kind, stored, currency) =>
      scaleOf(kind, shownIn).unit === "thousandFt3"
        ? pricePerUnit(kind, stored, currency)
        : barePrice(kind, stored, currency),
    pricePerUnit,
    priceUnit: (kind, currency) => `${signs[currency]}/${unit(kind)}`,
    atLeast: bounded("atLeast"),
    atMost: bounded("atMost"),
    boundOf,
  };
}
