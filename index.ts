import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { Root } from "@/app/root";
import { appAdapters } from "@/composition/app-adapters";
import { bootApp } from "@/composition/react/app-boot";
import { expoFolder } from "@/infrastructure/sqlite/files/expo-folder";
import { loadLiveStorage } from "@/infrastructure/sqlite/files/live-storage";

preventAutoHideAsync();
const appBoot = bootApp(appAdapters, () => loadLiveStorage(expoFolder));

registerRootComponent(() => createElement(Root, { appBoot }));
