import { createInstance, type TFunction } from "i18next";
import { english } from "@/i18n/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Translate = TFunction;

export const translator = createInstance({
  lng: "en",
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it draws, and users' names must stay as typed.
  interpolation: { escapeValue: false },
});
translator.init();

const MOST_REMEMBERED = 2000;
const remembered = new Map<string, unknown>();

/** Sixteen guns ask for the same words at once, and a look-up costs far more than remembering it. */
export const translate = ((...asked: Parameters<Translate>) => {
  const key = JSON.stringify(asked);
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  if (!remembered.has(key)) remembered.set(key, translator.t(...asked));
  return remembered.get(key);
}) as Translate;
