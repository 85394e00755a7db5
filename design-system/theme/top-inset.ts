import { createContext } from "react";

/** True under a band that already keeps pages clear of the status bar. A sheet rises over that band. */
export const TopInsetTaken = createContext(false);
