import type { ExpoConfig } from "expo/config";

const APP_ID = "app.coatingcontroller";
const GROUND = { light: "#F3F1EC", dark: "#111315" };
const isDevelopment = process.env.APP_VARIANT === "development";

/** Expo's template and libraries declare these, and Gradle would merge them in. */
const UNUSED_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  // Only a development build needs it, to reach Metro.
  ...(isDevelopment ? [] : ["INTERNET"]),
];

// Its own id keeps a build that can reach the network away from a shop's real history.
const appId = isDevelopment ? `${APP_ID}.dev` : APP_ID;

const config: ExpoConfig = {
  name: isDevelopment ? "Coating Controller Dev" : "Coating Controller",
  slug: "coating-controller",
  version: "1.0.0",
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      backgroundColor: GROUND.dark,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { reactCompiler: true },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: GROUND.light,
        dark: { image: "./assets/splash-dark.png", backgroundColor: GROUND.dark },
      },
    ],
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        modes: ["central"],
        bluetoothAlwaysPermission:
          "Bluetooth connects this app to your coating guns, to set them and record what they use.",
      },
    ],
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    "./plugins/with-recording-service.ts",
    "./plugins/with-no-backup.ts",
  ],
};

export default config;
