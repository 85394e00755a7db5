import { expect, it } from "vitest";
import { linkView, linkWarning } from "@/components/guns/link-view";
import { commandOutcomeView } from "@/components/guns/outcome-view";
import { recipeBadgeView } from "@/components/guns/recipe-badge-view";
import { createWording } from "@/components/wording";

const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const NOON = Date.UTC(2027, 0, 11, 12);

it.each([
  ["live", 0, "Connected", ""],
  ["silent", 500, "Waiting for data", ""],
  ["silent", 12_900, "No data", "No data for 12 s · may still be on"],
  ["connecting", 150_000, "Connecting", "No data for 2 min · may still be on"],
  ["offline", -5000, "Not connected", "No data · may still be on"],
  ["offline", 3 * 86_400_000, "Not connected", "No data since 8 Jan 2027 · may still be on"],
  ["offline", null, "Not connected", "may still be on"],
] as const)("words a %s link last heard %s ms ago", (link, agoMs, word, warning) => {
  const view = linkView({ link, lastSeenAt: agoMs === null ? null : NOON - agoMs }, NOON, wording);
  expect([view.mark.label, linkWarning(view), view.stale]).toEqual([
    word,
    warning,
    link !== "live",
  ]);
});

it("takes the badge from what the gun reports", () => {
  const held = { kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };
  const recipes = [{ ...held, id: "matte", name: "Matte black" }];
  const book = { recipes, setups: [], preferred: { A: ["matte"] } };
  const badges = [held, { ...held, mA: 0.081 }, null].map(
    (setpoints) => recipeBadgeView(book, "A", setpoints, wording)?.mark.label,
  );
  expect(badges).toEqual(["Matte black", "Modified", undefined]);
  expect(recipeBadgeView({ ...book, recipes: [] }, "A", held, wording).mark.label).toBe(
    "No recipe",
  );
});

it.each([
  [{ reason: "aboveMaximum", field: "mA", maximum: 0.1 }, "Its maximum is 0.100 mA"],
  [{ reason: "belowZero", field: "kV" }, "Voltage cannot be below 0"],
  [{ reason: "refusedByGun" }, "The gun refused it"],
] as const)("gives the reason for %o", (refusal, reason) => {
  expect(commandOutcomeView({ status: "notApplied", ...refusal }, wording)).toMatchObject({
    label: "Not applied",
    reason,
  });
});
