/** Runs in the page, so it may use nothing from outside this function. */
export function createGlove() {
  const STILL_FRAMES = 3;
  const SECOND_TAP_MS = 200;
  const GUARD_MS = 400;
  const CONTROLS = "[role=button], [role=radio], [role=tab]";
  const LOADING = "[role=status] > [role=progressbar], [aria-busy=true]";

  const seen = (selector: string, within: Element) =>
    [...within.querySelectorAll<HTMLElement>(selector)].filter((one) =>
      one.checkVisibility({ visibilityProperty: true }),
    );
  const top = () => seen("[aria-modal]", document.body).at(-1) ?? document.body;
  const firstWords = (one: Element) =>
    [...one.querySelectorAll("[dir]"), one].find((part) => /\w/.test(part.textContent))
      ?.textContent ?? "";
  /** Without its numbers, so that one gun, run or day stands for all. */
  const nameOf = (one?: HTMLElement) =>
    (one ? (one.ariaLabel ?? firstWords(one)) : "").replace(/[\d.,:]+/g, "#");
  const controls = () => seen(CONTROLS, top()).filter((one) => one.ariaDisabled !== "true");

  function view() {
    const title = nameOf(seen("[role=heading]", top())[0]);
    const first = nameOf(seen(CONTROLS, top())[0]);
    const modal = top() !== document.body;
    const exit = !modal && /^(Back|Close|Cancel)$/.test(first) ? first : null;
    return {
      /** A gun's Live Control and its summary have one title, but not one way out. */
      name: modal ? `${title} (over)` : exit ? `${title} (${exit})` : title,
      modal,
      exit,
      question: seen("[data-testid=question]", top()).length > 0,
      controls: controls().map((one) => ({ role: one.role, name: nameOf(one) })),
    };
  }

  function click(target: Element, detail: number, timeStamp: number) {
    const event = new MouseEvent("click", { bubbles: true, cancelable: true, detail });
    target.dispatchEvent(Object.defineProperty(event, "timeStamp", { value: timeStamp }));
  }

  /** React answers a click within a microtask, and nothing else can change the page that soon. */
  async function changesPage(action: () => void) {
    let changed = false;
    const observer = new MutationObserver(() => {
      changed = true;
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    action();
    for (let turn = 0; turn < 10; turn += 1) await Promise.resolve();
    observer.disconnect();
    return changed;
  }

  async function eachFrameUntilStill(work: () => Promise<void>) {
    const deadline = performance.now() + 3000;
    for (let [before, still] = ["", 0]; still < STILL_FRAMES && performance.now() < deadline; ) {
      await new Promise(requestAnimationFrame);
      await work();
      const now = document.body.innerHTML;
      still = now === before && seen(LOADING, top()).length === 0 ? still + 1 : 0;
      before = now;
    }
  }

  /**
   * Taps a control, and then the same spots again in every frame until the page is still, each time
   * as if 200 ms after the first. Tells what took a second tap.
   */
  async function doubleTap(wanted: string | HTMLElement, { guarded = true } = {}) {
    const control =
      typeof wanted === "string" ? controls().find((one) => nameOf(one) === wanted) : wanted;
    if (!control) return [];
    control.scrollIntoView({ block: "nearest" });
    const { x, y, width, height } = control.getBoundingClientRect();
    const under = (share: number) => document.elementFromPoint(x + width * share, y + height / 2);
    const spots = [0.1, 0.5, 0.9].filter((share) => under(share)?.closest(CONTROLS) === control);
    const [from, at] = [view().name, performance.now()];
    const taken: string[] = [];
    click(control, 0, at);
    // The rig lifts the guard for a mouse that moves.
    if (!guarded) dispatchEvent(new PointerEvent("pointermove", { pointerType: "mouse" }));
    await eachFrameUntilStill(async () => {
      for (const share of spots) {
        const target = under(share) as HTMLElement;
        // The same step may count twice.
        if (taken.length > 0 || (control.contains(target) && view().name === from)) continue;
        const label = nameOf(target.closest<HTMLElement>(CONTROLS) ?? target) || "the backdrop";
        const takesIt = target.matches("input, textarea, select")
          ? performance.now() - at < GUARD_MS
          : await changesPage(() => click(target, 1, at + SECOND_TAP_MS));
        if (takesIt) taken.push(label);
      }
    });
    return taken;
  }

  return { view, doubleTap, untilStill: () => eachFrameUntilStill(async () => {}) };
}
