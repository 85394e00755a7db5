export type Box = { left: number; top: number; right: number; bottom: number };

export type Measured = ReturnType<typeof measurePage>;

/** Runs in the page, so it stands alone. It measures the topmost sheet or dialog, or else the screen. */
export function measurePage() {
  const style = (element: Element) => getComputedStyle(element);
  const boxOf = (of: Element | Range): Box => of.getBoundingClientRect().toJSON();
  const shown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const scope = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body;
  const within = (selector: string) => [...scope.querySelectorAll(selector)].filter(shown);
  const lineage = (element: Element | null): Element[] =>
    element ? [element, ...lineage(element.parentElement)] : [];
  const scrolls = (overflow: string) => overflow === "auto" || overflow === "scroll";
  const CONTROL =
    "input, textarea, select, button, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]";
  const scrollers = within("div").filter((one) => /auto|scroll/.test(style(one).overflow));

  /** The room that the ancestors leave. Along an axis that scrolls, the outer ones set no limit. */
  function roomOf(start: Element | null): Box {
    const far = 1e6;
    const room = { left: -far, top: -far, right: far, bottom: far };
    const window = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
    for (const [axis, from, to] of [
      ["overflowX", "left", "right"],
      ["overflowY", "top", "bottom"],
    ]) {
      const all = lineage(start);
      const scroller = all.findIndex((one) => scrolls(style(one)[axis]));
      const inner = scroller < 0 ? all : all.slice(0, scroller);
      const limits = inner.filter((one) => style(one)[axis] !== "visible").map(boxOf);
      for (const limit of scroller < 0 ? [...limits, window] : limits) {
        room[from] = Math.max(room[from], limit[from]);
        room[to] = Math.min(room[to], limit[to]);
      }
    }
    return room;
  }

  /** The nearest painted ancestor, and what is painted inside it under the text: a level or a hatch. */
  function backdropsOf(element: Element) {
    const painted = (one: Element) => style(one).backgroundColor.startsWith("rgb(");
    const base = lineage(element).find(painted) ?? document.body;
    const fills = [...base.children]
      .filter((one) => style(one).position === "absolute" && !one.contains(element))
      .flatMap((one) => {
        const stripe = one.querySelector("pattern rect");
        if (stripe) return [{ colour: style(stripe).fill, box: boxOf(one) }];
        return painted(one) ? [{ colour: style(one).backgroundColor, box: boxOf(one) }] : [];
      });
    return [{ colour: style(base).backgroundColor, box: boxOf(element) }, ...fills];
  }

  function wordsOf(node: Text, fontSize: number) {
    return [...node.data.matchAll(/[^\s/–-]+/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      // A font's own box is much taller than its letters.
      const lines = [...range.getClientRects()].map(({ left, right, y, height }) => {
        const middle = y + height / 2;
        return { left, right, top: middle - fontSize * 0.35, bottom: middle + fontSize * 0.35 };
      });
      return { word, lines };
    });
  }

  function describeText(element: Element) {
    const own = style(element);
    const block = lineage(element).find((one) => style(one).display !== "inline") ?? element;
    const control = element.closest(CONTROL);
    const inSvg = element instanceof SVGElement;
    return {
      text: block.textContent,
      icon: own.fontFamily.includes("material"),
      colour: inSvg ? own.fill : own.color,
      opacity: lineage(element).reduce((all, one) => all * Number(style(one).opacity), 1),
      disabled: element.closest("[aria-disabled=true], :has(> :disabled, > [readonly])") !== null,
      backdrops: backdropsOf(element),
      ellipsis: style(block).textOverflow === "ellipsis" ? boxOf(block) : null,
      room: roomOf(element),
      control: control && boxOf(control),
      scroller: scrollers.findLastIndex((one) => one.contains(element)),
      // A toast floats over the content by design.
      floats: lineage(element).some((one) => one.role && style(one).pointerEvents === "none"),
      words: [...element.childNodes].flatMap((node) =>
        node instanceof Text ? wordsOf(node, Number.parseFloat(own.fontSize)) : [],
      ),
    };
  }

  /** A long name may scroll inside its field, but a number or a placeholder must show whole. */
  function entryOverflows(entry: HTMLInputElement) {
    if (entry.value) return entry.inputMode !== "text" && entry.scrollWidth > entry.clientWidth + 1;
    const pen = new OffscreenCanvas(1, 1).getContext("2d");
    pen.font = style(entry).font;
    return pen.measureText(entry.placeholder).width > entry.clientWidth + 1;
  }

  const hasText = (one: Element) =>
    [...one.childNodes].some((node) => node instanceof Text && node.data.trim());
  return {
    texts: within(":not(script, style, noscript, option, textarea)")
      .filter(hasText)
      .map(describeText),
    controls: within(`${CONTROL}, [tabindex="0"]:not([role=none], :empty)`)
      .filter((one) => !one.closest("[aria-hidden=true]"))
      .map((one) => ({
        name: one.ariaLabel ?? one.textContent,
        hasRole: one.matches(CONTROL),
        box: boxOf(one),
        room: roomOf(one.parentElement),
        overflows: one.matches("input:not([type=date])") && entryOverflows(one as HTMLInputElement),
      })),
    scrollers: scrollers.map((one) => ({ box: boxOf(one), content: one.scrollHeight })),
  };
}
