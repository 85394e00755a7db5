import { render, within } from "@testing-library/react";
import { expect, it } from "vitest";
import { AppText } from "@/design-system/atoms/app-text";
import { Level } from "@/design-system/atoms/level";

it("keeps its words' colour when it runs empty, as a tile does between triggers", () => {
  const word = "Rec";
  const colourAt = (ratio) => {
    const { container } = render(
      <Level tone="powder" ratio={ratio}>
        <AppText tone="efficiency">{word}</AppText>
      </Level>,
    );
    return getComputedStyle(within(container).getByText(word)).color;
  };
  expect(colourAt(0)).toBe(colourAt(0.5));
  expect(colourAt(null)).not.toBe(colourAt(0.5));
});
