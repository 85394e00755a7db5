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
