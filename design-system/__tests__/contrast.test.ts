import { describe, expect, it } from "vitest";
import { inkColour } from "@/design-system/theme/ink";
import { COLOURS } from "@/design-system/tokens";
import { contrast } from "@/test-support/contrast";

function pairsUnder(least, inks, backgrounds) {
  return inks.flatMap((ink) =>
    backgrounds
      .filter((back) => !(contrast(ink, back) >= least))
      .map((back) => `${ink} on ${back}`),
  );
}

it("measures contrast as WCAG does", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#777777", "#FFFFFF")).toBeCloseTo(4.48, 2);
});

describe.each(Object.entries(COLOURS))("the %s scheme", (_, colours) => {
  const tones = ["ink", "muted", ...Object.keys(colours.fill)];
  const surfaces = [colours.ground, colours.card];

  it("keeps every tone of text readable on the ground, a card and the hatch", () => {
    const inks = tones.map((tone) => inkColour(colours, tone, false));
    expect(pairsUnder(4.5, inks, [...surfaces, colours.stripe])).toEqual([]);
  });

  it("keeps every tone of text readable on both sides of a level's edge", () => {
    const inks = tones.map((tone) => inkColour(colours, tone, true));
    expect(pairsUnder(4.5, inks, [...surfaces, ...Object.values(colours.fill)])).toEqual([]);
  });

  it("keeps segments and tabs readable", () => {
    expect(pairsUnder(4.5, [colours.ink, colours.muted], [colours.track, colours.tabBar])).toEqual(
      [],
    );
  });

  it("keeps primary buttons and toasts readable", () => {
    expect(pairsUnder(4.5, [colours.onInk], [colours.ink, colours.edge.loss])).toEqual([]);
  });

  it("keeps outlines and the edges of levels visible", () => {
    expect(pairsUnder(3, [colours.outline], surfaces)).toEqual([]);
    for (const [tone, fill] of Object.entries(colours.fill)) {
      expect(pairsUnder(3, [colours.edge[tone]], [fill, ...surfaces])).toEqual([]);
    }
  });
});
