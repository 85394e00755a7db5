import { forgetTap } from "@/design-system/taps/tap-guard";

/** The app opens a file picker with a scripted click of its own. */
const isTheApps = ({ target }: MouseEvent): boolean => (target as HTMLInputElement).type === "file";

// A test means each press, so it need not wait between them. Playwright moves the mouse before a
// click, and a scripted click has no `detail`. Touches and double clicks meet the guard as a glove does.
addEventListener("pointermove", (move) => move.pointerType === "mouse" && forgetTap(), true);
addEventListener("click", (click) => click.detail === 0 && !isTheApps(click) && forgetTap(), true);
