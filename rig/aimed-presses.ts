import { forgetTap } from "@/design-system/taps/tap-guard";

// A test means each press, so it need not wait between them. Playwright moves the mouse before a
// click, and a scripted click has no `detail`. Touches and double clicks meet the guard as a glove does.
addEventListener("pointermove", (move) => move.pointerType === "mouse" && forgetTap(), true);
addEventListener("click", (click) => click.detail === 0 && forgetTap(), true);
