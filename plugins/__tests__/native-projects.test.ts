import { execFileSync } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { XML } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { excludeDatabasesAtLaunch } from "../with-no-backup";

const PERMISSIONS = [
  "ACCESS_COARSE_LOCATION up to 30",
  "ACCESS_FINE_LOCATION up to 30",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN neverForLocation",
  "CHANGE_NETWORK_STATE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_CONNECTED_DEVICE",
  "POST_NOTIFICATIONS",
  "VIBRATE",
  "WAKE_LOCK",
];

function run(tool, args, { cwd = ".", variant = "" } = {}) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const options = { cwd, env: { ...env, CI: "1" }, encoding: "utf8", stdio: "pipe" };
  return execFileSync(resolve("node_modules/.bin", tool), args.split(" "), options);
}

const readXml = (path) => XML.parseXMLAsync(fs.readFileSync(path, "utf8"));

/** The manifests that Gradle merges into a release, from every library that is linked. */
function libraryManifests() {
  const linked = (command) =>
    JSON.parse(run("expo-modules-autolinking", `${command} --platform android --json`));
  const folders = [
    "node_modules/react-native/ReactAndroid",
    ...linked("resolve").modules.flatMap(({ projects }) => projects.map((p) => p.sourceDir)),
    ...Object.values(linked("react-native-config").dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  // Where a library has AndroidManifestNew.xml, current Gradle plugins read that one instead.
  const paths = folders.flatMap((folder) => [
    ["New", ""].map((age) => `${folder}/src/main/AndroidManifest${age}.xml`).find(fs.existsSync),
    [`${folder}/src/release/AndroidManifest.xml`].find(fs.existsSync),
  ]);
  return Promise.all(paths.filter(Boolean).map(async (path) => (await readXml(path)).manifest));
}

function permissionsOf(manifests) {
  const entries = manifests
    .flatMap((manifest) => [manifest?.["uses-permission"], manifest?.["uses-permission-sdk-23"]])
    .flatMap((list) => list ?? [])
    .map(({ $ }) => $);
  const removed = entries.filter(($) => $["tools:node"] === "remove").map(($) => $["android:name"]);
  const described = entries
    .filter(($) => !removed.includes($["android:name"]))
    .map(($) =>
      [
        $["android:name"].replace("android.permission.", ""),
        $["android:maxSdkVersion"] && `up to ${$["android:maxSdkVersion"]}`,
        $["android:usesPermissionFlags"],
      ]
        .filter(Boolean)
        .join(" "),
    );
  return [...new Set(described)].sort();
}

let libraries = [];
beforeAll(async () => {
  libraries = await libraryManifests();
}, 120_000);

it("sees what the libraries would bring in unasked", () => {
  expect(permissionsOf(libraries)).toEqual(
    expect.arrayContaining(["INTERNET", "WRITE_EXTERNAL_STORAGE up to 32", "FOREGROUND_SERVICE"]),
  );
});

it("refuses an AppDelegate that it cannot patch", () => {
  expect(() => excludeDatabasesAtLaunch("@main struct Main: App {}")).toThrow("iCloud");
});

it("names the folder in which expo-sqlite keeps databases on iOS", () => {
  expect(fs.readFileSync("node_modules/expo-sqlite/ios/SQLiteModule.swift", "utf8")).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
});

describe.each([
  { name: "release", variant: "", project: "CoatingController", extra: [] },
  {
    name: "development",
    variant: "development",
    project: "CoatingControllerDev",
    extra: ["INTERNET"],
  },
])("the $name projects", ({ variant, project, extra }) => {
  let root = "";
  let manifest = null;
  let application = null;
  const resource = (reference) =>
    join(root, "android/app/src/main/res", `${reference.slice(1)}.xml`);
  const ios = (file) => fs.readFileSync(join(root, "ios", file), "utf8");
  const infoPlist = () => ios(`${project}/Info.plist`).replace(/>\s+</g, "><");

  beforeAll(async () => {
    root = fs.mkdtempSync(join(tmpdir(), "prebuild-"));
    for (const path of ["package.json", "app.config.ts", "plugins", "assets"]) {
      fs.cpSync(path, join(root, path), { recursive: true });
    }
    fs.symlinkSync(resolve("node_modules"), join(root, "node_modules"));
    run("expo", "prebuild --no-install", { cwd: root, variant });
    ({ manifest } = await readXml(join(root, "android/app/src/main/AndroidManifest.xml")));
    [application] = manifest.application;
  }, 300_000);
  afterAll(() => fs.rmSync(root, { recursive: true }));

  it("ask Android for exactly the permissions that the app uses", () => {
    expect(permissionsOf([manifest, ...libraries])).toEqual([...PERMISSIONS, ...extra].sort());
  });

  it("declare the library's service as a private connected-device one, with its icon", () => {
    const library = libraries.find((other) => other?.$?.package?.endsWith("bgactions"));
    const [{ $ }] = application.service;
    expect($).toEqual({
      "android:name": library.$.package + library.application[0].service[0].$["android:name"],
      "android:exported": "false",
      "android:foregroundServiceType": "connectedDevice",
      "android:icon": "@drawable/recording_notice",
    });
    expect(fs.readFileSync(resource($["android:icon"]), "utf8")).toContain("<vector");
  });

  it("keep Android's files out of backups and device transfers", async () => {
    expect(application.$["android:allowBackup"]).toBe("false");
    const current = await readXml(resource(application.$["android:dataExtractionRules"]));
    const legacy = await readXml(resource(application.$["android:fullBackupContent"]));
    for (const rules of [
      current["data-extraction-rules"]["cloud-backup"][0],
      current["data-extraction-rules"]["device-transfer"][0],
      legacy["full-backup-content"],
    ]) {
      expect(rules.exclude).toContainEqual({ $: { domain: "file", path: "." } });
      expect(rules.include).toBeUndefined();
    }
  });

  it("keep the database out of iCloud before React Native exists, in one patch", () => {
    const delegate = ios(`${project}/AppDelegate.swift`);
    expect(delegate).toMatch(
      /didFinishLaunching.*"SQLite".*createDirectory.*isExcludedFromBackup = true.*ExpoReactNativeFactory\(/s,
    );
    expect(excludeDatabasesAtLaunch(delegate)).toBe(delegate);
    expect(infoPlist()).not.toContain("UIFileSharingEnabled");
  });

  it("give iOS the Bluetooth text and the central background mode alone", () => {
    expect(infoPlist()).toMatch(
      /NSBluetoothAlwaysUsageDescription<\/key><string>[^<]*coating guns/,
    );
    expect(infoPlist()).toContain(
      "<key>UIBackgroundModes</key><array><string>bluetooth-central</string></array>",
    );
  });

  it("ask iOS for nothing else but the launcher's local network, which a release strips", () => {
    expect(infoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      "NSBluetoothAlwaysUsageDescription",
      "NSLocalNetworkUsageDescription",
    ]);
    expect(infoPlist()).toContain("<string>Expo Dev Launcher");
    expect(ios(`${project}.xcodeproj/project.pbxproj`)).toContain("Strip Local Network Keys");
  });

  it("start through a scene on iOS", () => {
    expect(infoPlist()).toContain("EXExpoAppSceneDelegate");
    expect(ios(`${project}/AppDelegate.swift`)).toContain("ExpoReactNativeFactoryProvider");
  });

  it("turn with the device, on phones and tablets", () => {
    expect(application.activity[0].$["android:screenOrientation"]).toBe("unspecified");
    expect(infoPlist()).toMatch(/Orientations<\/key><array>(<string>\w+<\/string>){4}<\/array>/);
    expect(ios(`${project}.xcodeproj/project.pbxproj`)).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  it("are no share target, and answer the launcher's link only in development", () => {
    const filters = JSON.stringify(application.activity[0]["intent-filter"]);
    expect(filters).not.toContain("action.SEND");
    expect(ios(`${project}.xcodeproj/project.pbxproj`)).not.toContain("app-extension");
    for (const declared of [filters, infoPlist()]) {
      expect(declared.includes("exp+coating-controller")).toBe(variant === "development");
    }
  });
});
