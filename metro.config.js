const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// Metro caches transforms but not resolutions, so the rig cannot leak from one build into the next.
if (process.env.GUN_RIG === "1") {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      name === "@/composition/app-adapters" ? require.resolve("./rig/rig-adapters.ts") : name,
      platform,
    );
}

module.exports = config;
