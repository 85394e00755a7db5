const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// A module first runs when it is first used, which keeps the launch short. But a screen or a part
// brings all that it imports, so that `useWarmUp` leaves nothing to load at a tap.
const LOADED_WHOLE =
  /^(screens|components|design-system\/\w+|node_modules\/(@gorhom|victory[\w-]*))\/(?!index\.ts$)/;
// Metro asks `file in blockList`.
const blockList = new Proxy(
  {},
  { has: (_, file) => LOADED_WHOLE.test(path.relative(__dirname, file).replaceAll(path.sep, "/")) },
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

const RIG_TWINS = {
  "@/composition/app-adapters": "./rig/rig-adapters.ts",
  "react-native-web/dist/exports/Text": "./rig/web-twins/text.ts",
  "react-native-web/dist/exports/TextInput": "./rig/web-twins/text-input.ts",
  "react-native-web/dist/exports/useWindowDimensions": "./rig/web-twins/use-window-dimensions.ts",
};

// Metro caches transforms but not resolutions, so the rig cannot leak from one build into the next.
if (process.env.GUN_RIG === "1") {
  config.resolver.resolveRequest = (context, name, platform) => {
    const twin = RIG_TWINS[name] && require.resolve(RIG_TWINS[name]);
    // A twin itself gets the original that it wraps.
    const target = twin && twin !== context.originModulePath ? twin : name;
    return context.resolveRequest(context, target, platform);
  };
}

module.exports = config;
