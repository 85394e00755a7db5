import { readdirSync } from "node:fs";

const FLOORS = "app screens composition components infrastructure domain design-system i18n core";

/** The paths of all the code that ships. */
export const APP_SOURCES = FLOORS.split(" ")
  .flatMap((floor) => readdirSync(floor, { recursive: true }).map((file) => `${floor}/${file}`))
  .filter((path) => /\.tsx?$/.test(path) && !/__tests__|\.d\.ts/.test(path));
