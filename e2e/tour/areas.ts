import { readdirSync } from "node:fs";

export const AREA_NAMES = readdirSync("e2e/tour/areas").map((file) => file.replace(/\.ts$/, ""));
