// Testing Library's role queries compute every element's style, which takes jsdom seconds on a whole app.

import { holds, type Name, plain } from "@/test-support/app/names";

const TAGS = {
  textbox: "input:not([type]), input[type=text], textarea",
  combobox: "select",
  date: "input[type=date]",
};

const hides = ({ style }: CSSStyleRule) =>
  style?.display === "none" || style?.getPropertyValue("content-visibility") === "hidden";

function unseenSelector() {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]) as CSSStyleRule[];
  const classes = rules
    .filter((rule) => hides(rule) && /^\.[\w-]+$/.test(rule.selectorText))
    .map((rule) => rule.selectorText);
  return [...classes, '[style*="display: none"]'].join();
}

function textIn(node: Node, skipped: string): string {
  if (!(node instanceof Element)) return node.textContent;
  if (node.matches(skipped)) return "";
  const text = [...node.childNodes].map((child) => textIn(child, skipped)).join("");
  return ["SPAN", "tspan"].includes(node.tagName) ? text : ` ${text} `;
}

/** What can be read in an element, on one line and with plain spaces. */
export const textOf = (element: Element) => plain(textIn(element, `${unseenSelector()}, select`));

export const nameOf = (element: Element) =>
  plain(element.getAttribute("aria-label") ?? textIn(element, '[aria-hidden="true"]'));

export function shown(selector: string, within: Element = document.body) {
  const unseen = unseenSelector();
  return [...within.querySelectorAll<HTMLElement>(selector)].filter((one) => !one.closest(unseen));
}

/** The topmost sheet or dialog, which keeps every tap from what lies under it. */
export const topLayer = () => shown("[aria-modal]").at(-1) ?? document.body;

/** Those named exactly so or, if there is none, those whose name holds the text. */
export function controls(role: string, name: Name = "") {
  const all = shown(TAGS[role] ?? `[role=${role}]`, topLayer()).filter(
    (one) => !one.closest('[aria-hidden="true"]') && holds(nameOf(one), name),
  );
  const exact = all.filter((one) => name !== "" && nameOf(one) === name);
  return exact.length > 0 ? exact : all;
}

/** A pattern must match within one piece of text, as in a browser test. */
export const isOnScreen = (text: Name) =>
  shown("[dir], text").some((one) => holds(plain(one.textContent), text));
