export type UnitSystem = "metric" | "imperial";

/** How stored values are shown, and what a number typed without a unit means. */
export type Units = { unitSystem: UnitSystem; currentUnit: "mA" | "uA" };

/** Shared by real and demo records, unlike the prices. */
export type UserPreferences = Units & {
  theme: "auto" | "light" | "dark";
  demoMode: boolean;
  safetyNoticeSeen: boolean;
};

export const FRESH_PREFERENCES: UserPreferences = {
  unitSystem: "metric",
  currentUnit: "mA",
  theme: "auto",
  demoMode: false,
  safetyNoticeSeen: false,
};
