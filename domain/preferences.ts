export type UnitSystem = "metric" | "imperial";

/** Shared by real and demo records, unlike the prices. */
export type UserPreferences = {
  unitSystem: UnitSystem;
  theme: "auto" | "light" | "dark";
  demoMode: boolean;
  safetyNoticeSeen: boolean;
};

export const FRESH_PREFERENCES: UserPreferences = {
  unitSystem: "metric",
  theme: "auto",
  demoMode: false,
  safetyNoticeSeen: false,
};
