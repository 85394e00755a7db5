import { openSettings, sendIntent } from "expo-linking";
import type { SettingsPage } from "@/domain/ports/device-features";
import { bestEffort } from "@/infrastructure/device/best-effort";

const ANDROID_ACTIONS = {
  bluetooth: "android.settings.BLUETOOTH_SETTINGS",
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
};

export function openSystemSettings(page: SettingsPage): void {
  // iOS lets an app open only its own page, and rejects the intent. A browser rejects both.
  bestEffort(
    page === "app" ? openSettings() : sendIntent(ANDROID_ACTIONS[page]).catch(openSettings),
  );
}
