import { createRequire } from "node:module";
import type { Page } from "playwright-core";
import { SIZE } from "@/design-system/tokens";
import { type Box, type Measured, measurePage } from "@/e2e/support/layout/measure";
import { contrast } from "@/test-support/contrast";

const require = createRequire(import.meta.url);
const AXE = require.resolve("axe-core/axe.min.js");
const AXE_TAGS = ["cat.name-role-value", "cat.aria", "cat.forms", "cat.text-alternatives"];
const SLACK = 0.5;
/** Pinned bars must leave at least this much height for what scrolls between them. */
const LEAST_SCROLL_ROOM = 150;

type Words = Measured["texts"][number];

const inside = (box: Box, room: Box) =>
  box.left >= room.left - SLACK &&
  box.right <= room.right + SLACK &&
  box.top >= room.top - SLACK &&
  box.bottom <= room.bottom + SLACK;

const meet = (one: Box, other: Box) =>
  Math.min(one.right, other.right) - Math.max(one.left, other.left) > SLACK &&
  Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > SLACK;

const linesOf = ({ words }: Words) => words.flatMap((word) => word.lines);

/** Only a user's own name may end in an ellipsis. Some of it must show, and so must a number that ends it. */
function cutText(text: Words, names: readonly string[]) {
  const lost = text.words.filter(({ lines }) => !lines.every((line) => inside(line, text.room)));
  if (lost.length === 0) return [];
  const spare = ["·", ...names.flatMap((name) => name.replace(/\d+$/, "").split(/[\s-]/))];
  const shortened = text.ellipsis && text.ellipsis.right - text.ellipsis.left >= SIZE.touch;
  return shortened && lost.every(({ word }) => spare.includes(word))
    ? []
    : [`cut off: ${text.text}`];
}

function strayText(text: Words) {
  const seen = linesOf(text).filter((line) => inside(line, text.room));
  const spills = text.control && !seen.every((line) => inside(line, text.control));
  const broken = text.words.filter(({ lines }) => lines.some(({ top }) => top > lines[0].bottom));
  return [
    ...(spills ? [`outside its control: ${text.text}`] : []),
    ...broken.map(({ word }) => `broken word: ${word}`),
  ];
}

function faintText(text: Words) {
  if (text.disabled) return [];
  const ratios = text.backdrops
    .filter(({ box }) => linesOf(text).some((line) => meet(line, box)))
    .map(({ colour }) => contrast(text.colour, colour, text.opacity));
  const worst = Math.min(...ratios);
  return worst >= (text.icon ? 3 : 4.5) ? [] : [`contrast ${worst.toFixed(1)}: ${text.text}`];
}

function overlaps(texts: Words[]) {
  const laid = texts
    .filter((text) => !text.floats)
    .map((text) => ({ ...text, lines: linesOf(text).filter((line) => inside(line, text.room)) }));
  return laid.flatMap((one, index) =>
    laid
      .slice(index + 1)
      .filter((other) => one.scroller === other.scroller)
      .filter((other) => one.lines.some((line) => other.lines.some((its) => meet(line, its))))
      .map((other) => `overlap: ${one.text} / ${other.text}`),
  );
}

function badControl({ name, hasRole, box, room, overflows }: Measured["controls"][number]) {
  const side = Math.round(Math.min(box.right - box.left, box.bottom - box.top));
  return [
    !hasRole && `no role: ${name}`,
    side < SIZE.touch && `only ${side} dp: ${name}`,
    !inside(box, room) && `control cut off: ${name}`,
    overflows && `entry cut off: ${name}`,
  ].filter(Boolean);
}

function squeezed({ box, content }: Measured["scrollers"][number]) {
  const height = Math.round(box.bottom - box.top);
  return height < Math.min(content - SLACK, LEAST_SCROLL_ROOM) ? [`${height} dp to scroll in`] : [];
}

async function ariaFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in globalThis))) await page.addScriptTag({ path: AXE });
  return page.evaluate(async (runOnly) => {
    const scope = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body;
    const { violations } = await globalThis.axe.run(scope, { runOnly, selectors: false });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`,
      ),
    );
  }, AXE_TAGS);
}

/** What is wrong with the page as it stands. `names` are the user's own, which may be shortened. */
export async function faultsOn(page: Page, names: readonly string[]): Promise<string[]> {
  const { texts, controls, scrollers } = await page.evaluate(measurePage);
  const faults = [
    ...texts.flatMap((text) => [...cutText(text, names), ...strayText(text), ...faintText(text)]),
    ...overlaps(texts),
    ...controls.flatMap(badControl),
    ...scrollers.flatMap(squeezed),
    ...(await ariaFaults(page)),
  ];
  return [...new Set(faults)];
}
