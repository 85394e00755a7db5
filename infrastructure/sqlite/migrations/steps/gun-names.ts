export const GUN_NAMES = `
  ALTER TABLE device RENAME TO gun;
  ALTER TABLE gunGroup RENAME deviceIds TO serials;
  ALTER TABLE session RENAME deviceId TO serial;
  ALTER TABLE session RENAME deviceName TO gunName;
`;
