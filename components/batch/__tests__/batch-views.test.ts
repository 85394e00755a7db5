import { expect, it } from "vitest";
import { changeText } from "@/components/batch/change-text";
import { previewView } from "@/components/batch/preview-view";
import { resultsView } from "@/components/batch/results-view";
import { setupText } from "@/components/batch/setup-view";
import { steppedValue } from "@/components/batch/stepped-value";
import { createWording } from "@/components/wording/wording";

const wording = createWording({ locale: "en-GB", unitSystem: "metric" });
const before = { kV: 70, mA: 0.08, powderFlowPct: 45, airFlowM3h: 4 };
const nameOf = (id) => id;
const guns = { nameOf, otherRuns: [] };
const spaced = (text) => text.replaceAll("\u00a0", " ");
const said = (lines) =>
  lines.map((one) => spaced([one.name, one.verdict, ...one.details].join("|")));

it.each([
  [before, { ...before, kV: 90, mA: 0.015 }, "70 → 90 kV · 0.080 → 0.015 mA"],
  [before, { kV: 70 }, "No change"],
  [null, { kV: 72.5 }, "? → 72.5 kV"],
])("words the change from %j to %j", (held, change, text) => {
  expect(spaced(changeText(held, change, wording))).toBe(text);
});

it("previews who is spraying, who may be, and what will be refused", () => {
  const order = (serial, rest) => ({ serial, before, change: { kV: 90 }, ...rest });
  const refusal = { reason: "aboveMaximum", field: "kV", maximum: 80 };
  const orders = [
    order("A", { spraying: true }),
    order("B", { spraying: false, refusal }),
    order("C", { spraying: null }),
  ];
  const view = previewView({ orders }, guns, wording);
  expect(said(view.lines)).toEqual([
    "A|Spraying|70 → 90 kV",
    "B|Will not apply|Its maximum is 80 kV|70 → 90 kV",
    "C|No data|70 → 90 kV",
  ]);
  expect(view).toMatchObject({
    summary: "1 spraying now · 1 will not apply",
    sendLabel: "Apply to 2 guns",
  });
  expect(previewView({ orders: [orders[1]] }, guns, wording).canSend).toBe(false);
});

it("lists failures first, and says what a gun holds after a late change", () => {
  const result = (serial, outcome) => ({ serial, before, change: { kV: 75 }, outcome });
  const noEcho = { status: "notApplied", reason: "noEcho" };
  const batch = {
    action: { kind: "nudge", by: { kV: 5 } },
    results: [
      result("A", { status: "applied" }),
      result("B", null),
      result("C", noEcho),
      result("D", noEcho),
    ],
  };
  const heldBy = (id) => (id === "D" ? { ...before, kV: 75 } : before);
  const view = resultsView(batch, { nameOf, heldBy }, wording);
  expect([view.eyebrow, view.title]).toEqual(["Nudge · +5 kV", "1 of 4 applied"]);
  expect(said(view.lines)).toEqual([
    "C|Not applied|No echo after one retry|70 → 75 kV",
    "D|Not applied|No echo after one retry|It now holds 75 kV",
    "B|Sending|70 → 75 kV",
    "A|Applied|70 → 75 kV",
  ]);
});

it("sums a setup up by the guns that are still members", () => {
  const setpoints = { A: before, B: { ...before, kV: 75 }, gone: { ...before, kV: 10 } };
  expect(setupText({ setpoints }, ["A", "B", "C"], wording)).toBe(
    "2 guns · 70–75 kV · 0.080 mA · 45%",
  );
});

it("steps from the guns' median, then from the field, within the limits", () => {
  expect(steppedValue("kV", 1, { typed: null, held: [90, 60, 70] }, wording)).toBe(71);
  expect(steppedValue("mA", -1, { typed: 0.085, held: [] }, wording)).toBe(0.08);
  expect(steppedValue("kV", 1, { typed: 100, held: [] }, wording)).toBe(100);
});
