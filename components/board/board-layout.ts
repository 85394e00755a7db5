import type { WindowClass } from "@/design-system";

const ON_ITS_SIDE_UNDER = 520;
const SHORT_UNDER = 760;
/** Of the title bar: about one letter, the margins with Back and Edit, and Booth setups. */
const BAR = { letter: 16, buttons: 140, setups: 170 };
const TITLE_SHARE = 0.3;
/** A tablet's totals, with their heading beside the figures or above them. */
const STRIP = { wide: 78, tablet: 92 };

/** The run and the buttons, beside the tiles of a phone on its side. */
export const SIDE_WIDTH = 308;

export type BoardForm = "tablet" | "phone" | "shortPhone" | "phoneOnItsSide";

type BoardLayout = {
  form: BoardForm;
  /** The room of the exceptions beside the title; blank where they have a row of their own. */
  statusWidth: number | undefined;
  /** The same for the rack's plan and the totals that replace it, so that Start moves no tile. */
  stripHeight: number | undefined;
};

type Window = { width: number; height: number; fontScale: number };

function formOf({ height, fontScale }: Window, windowClass: WindowClass): BoardForm {
  if (windowClass === "phone") return height < SHORT_UNDER * fontScale ? "shortPhone" : "phone";
  return height < ON_ITS_SIDE_UNDER ? "phoneOnItsSide" : "tablet";
}

/** `window` is without the insets at its sides. */
export function boardLayout(window: Window, windowClass: WindowClass, name: string): BoardLayout {
  const form = formOf(window, windowClass);
  const wide = windowClass === "wide";
  const stripHeight = form === "tablet" ? STRIP[wide ? "wide" : "tablet"] : undefined;
  if (form !== "phoneOnItsSide" && !wide) return { form, stripHeight, statusWidth: undefined };
  const scale = Math.max(1, window.fontScale);
  const title = Math.min(name.length * BAR.letter * scale, window.width * TITLE_SHARE);
  const setups = form === "tablet" ? BAR.setups * scale : 0;
  return { form, stripHeight, statusWidth: window.width - BAR.buttons - setups - title };
}
