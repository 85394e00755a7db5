import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const SERVICE = "com.asterinet.react.bgactions.RNBackgroundActionsTask";
const ICON = "recording_notice";

const PERMISSIONS = [
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_CONNECTED_DEVICE",
  // Android restarts the service after Bluetooth permission is revoked, and from 14 it then throws
  // unless the app holds another permission of that service type. This one needs no prompt.
  "CHANGE_NETWORK_STATE",
  "POST_NOTIFICATIONS",
  // React Native's headless task takes a wake lock, and no library declares it.
  "WAKE_LOCK",
];

/** A ring around a dot. The status bar draws only an icon's outline, so the launcher's will not do. */
const ICON_VECTOR = {
  vector: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "android:width": "24dp",
      "android:height": "24dp",
      "android:viewportWidth": "24",
      "android:viewportHeight": "24",
    },
    path: {
      $: {
        "android:fillColor": "#FFFFFF",
        "android:fillType": "evenOdd",
        "android:pathData": [10, 8, 5]
          .map((r) => `M12,${12 - r}a${r},${r} 0,1 0,0 ${2 * r}a${r},${r} 0,1 0,0 ${-2 * r}z`)
          .join(""),
      },
    },
  },
};

const withServiceType: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const attributes = {
      "android:name": SERVICE,
      "android:exported": "false",
      "android:foregroundServiceType": "connectedDevice",
      // The app looks the icon up by name, so this reference keeps it from the resource shrinker.
      "android:icon": `@drawable/${ICON}`,
    } as const;
    const others = (application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE);
    application.service = [...others, { $: attributes }];
    return mod;
  });

const withNoticeIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({ path: `${resources}/drawable/${ICON}.xml`, xml: ICON_VECTOR });
      return mod;
    },
  ]);

/** Declares the Android foreground service that keeps a recording going out of sight. */
const withRecordingService: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(
    withNoticeIcon(withServiceType(config)),
    PERMISSIONS.map((name) => `android.permission.${name}`),
  );

export default withRecordingService;
