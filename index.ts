import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { Root } from "@/app/root";
import { appAdapters } from "@/composition/app-adapters";
import { bootApp } from "@/composition/react/app-boot";
import { connectExpoDriver } from "@/infrastructure/sqlite/connection/expo-driver";

preventAutoHideAsync();
const appBoot = bootApp(appAdapters, connectExpoDriver);

registerRootComponent(() => createElement(Root, { appBoot }));
