import { readFileSync } from "node:fs";
import ts from "typescript";
import { afterEach, expect, it, vi } from "vitest";
import { APP_SOURCES } from "@/test-support/app-sources";

/** What Node has and Hermes 250829098 lacks on Android, iOS or both, and Expo does not add. */
const MISSING = [
  ["rows.toSorted()", /\.toSorted\b/],
  ["Object.groupBy(rows, key)", /\b(Object|Map)\.groupBy\b/],
  ["Array.fromAsync(pages)", /\bArray\.fromAsync\b/],
  ["Iterator.from(rows)", /\bIterator\.\w/],
  [
    "guns.values()\n.map(name)",
    /\.(values|keys|entries)\(\)\s*\.(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)\(/,
  ],
  ["guns.getOrInsert(id, gun)", /\.getOrInsert(Computed)?\(/],
  ["Uint8Array.fromBase64(text)", /\bUint8Array\.from(Base64|Hex)\b/],
  ["RegExp.escape(name)", /\bRegExp\.escape\b/],
  ["new FinalizationRegistry(drop)", /\b(FinalizationRegistry|SharedArrayBuffer|Atomics)\b/],
  ["Buffer.from(text)", /\bBuffer\.\w/],
  ["crypto.randomUUID()", /\bcrypto\.\w/],
  [
    "new Intl.ListFormat()",
    /\bIntl\.(?!(Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)\b)/,
  ],
  ["format.formatToParts(1)", /\.(formatToParts|formatRange|formatRangeToParts)\(/],
  ['use({ notation: "compact" })', /\bnotation: "(compact|engineering)"/],
  ['use({ signDisplay: "always" })', /\b(signDisplay|compactDisplay|fractionalSecondDigits):/],
  ['use("{{guns, list}}")', /\{\{[^}]*,\s*(list|relativetime)\b/i],
];

function missingIn(source, fileName = "sample.ts") {
  const { outputText } = ts.transpileModule(source, {
    fileName,
    compilerOptions: { removeComments: true, target: "esnext", jsx: "preserve" },
  });
  return MISSING.flatMap(([, pattern]) => outputText.match(pattern)?.[0] ?? []);
}

afterEach(() => vi.unstubAllGlobals());

it("finds nothing in the app that Hermes lacks", () => {
  const sources = APP_SOURCES.filter((path) => !path.includes(".web."));
  expect(sources).toContain("core/clock.ts");
  const uses = sources.flatMap((path) =>
    missingIn(readFileSync(path, "utf8"), path).map((api) => `${path}: ${api}`),
  );
  expect(uses).toEqual([]);
});

it.each(MISSING.map(([sample]) => sample))("would catch %j", (sample) => {
  expect(missingIn(sample)).toHaveLength(1);
});

it("lets through comments, types and what Hermes has", () => {
  const source = `// rows.toSorted() is missing
    const options: Intl.NumberFormatOptions = {};
    new Intl.NumberFormat("en", options).format([...guns.values()].map(kv).findLast(isSet));`;
  expect(missingIn(source)).toEqual([]);
});

it("picks singular and plural with only the Intl that Hermes has", async () => {
  const { Collator, NumberFormat, DateTimeFormat, getCanonicalLocales } = Intl;
  vi.stubGlobal("Intl", { Collator, NumberFormat, DateTimeFormat, getCanonicalLocales });
  const { translator } = await import("@/i18n/translator");
  translator.addResources("en", "translation", {
    racks_one: "{{count}} rack",
    racks_other: "{{count}} racks",
  });
  const said = [0, 1, 2, 21].map((count) => translator.t("racks", { count }));
  expect(said).toEqual(["0 racks", "1 rack", "2 racks", "21 racks"]);
});
