import fc from "fast-check";
import { expect, it } from "vitest";
import { shortNames } from "@/components/guns/short-names";

it("keeps what tells names apart, wherever it stands", () => {
  const reciprocators = [10, 11, 12].map((n) => `Gun ${n} automatic reciprocator`);
  expect(shortNames(reciprocators, 12)).toEqual(["Gun 10 auto…", "Gun 11 auto…", "Gun 12 auto…"]);
  expect(shortNames(["Booth 1 Gun A", "Booth 2 Gun A", "Booth 2 Gun B"], 10)).toEqual([
    "Booth 1…A",
    "Booth 2…A",
    "Booth 2…B",
  ]);
  expect(shortNames(["Reciprocator left upper", "Reciprocator right upper", "A3"], 12)).toEqual([
    "Recipr…left…",
    "Recip…right…",
    "A3",
  ]);
});

it("keeps a lone gun's last number, and whole numbers and letters", () => {
  expect(shortNames(["Gun 10 automatic"], 6)).toEqual(["Gun…"]);
  expect(shortNames([`${"🎨".repeat(9)} 7`], 5)).toEqual(["🎨🎨🎨…7"]);
});

it("never gives two names one label", () => {
  const word = fc.constantFrom("Gun", "Booth", "1", "10", "11", "A", "reciprocator", "reciprocal");
  const name = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(" "));
  const names = fc.uniqueArray(name, { maxLength: 16 });
  fc.assert(
    fc.property(names, fc.integer({ min: 4, max: 14 }), (all, maxLength) => {
      expect(new Set(shortNames(all, maxLength)).size).toBe(all.length);
    }),
    { seed: 1 },
  );
});
