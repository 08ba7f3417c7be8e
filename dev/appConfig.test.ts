import { execFileSync } from "node:child_process";

/** Runs the config plugins as a native build does, and returns the files that they generate. */
function generateNativeConfig(env = {}) {
  const json = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", GOOGLE_MAPS_ANDROID_KEY: "", ...env },
  });
  const { extra, _internal } = JSON.parse(json);
  const { ios, android } = _internal.modResults;
  return { ...ios, extra, manifest: android.manifest.manifest };
}

const { infoPlist, entitlements, manifest, extra } = generateNativeConfig();

describe("Info.plist", () => {
  test("the background modes are location and audio", () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(["audio", "location"]);
  });

  test("it describes only the permissions in use", () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
    ).toEqual([
      "NSCameraUsageDescription",
      // The development client adds this key, and removes it from a release build.
      "NSLocalNetworkUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("the app has no entitlements, push included", () => {
    expect(entitlements).toEqual({});
  });

  test("it opens spoorline links", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("spoorline");
  });

  test("it opens the document type of .gpx files", () => {
    const [gpxType] = infoPlist.UTImportedTypeDeclarations;
    expect(gpxType.UTTypeTagSpecification["public.filename-extension"]).toEqual(["gpx"]);
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(
      gpxType.UTTypeIdentifier,
    );
  });
});

describe("AndroidManifest.xml", () => {
  const [application] = manifest.application;
  const intentData = application.activity[0]["intent-filter"]
    .flatMap((filter) => filter.data ?? [])
    .map((data) => data.$);

  test("it requests only the permissions in use", () => {
    const permissions = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(permissions.sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("backup is off", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("it opens spoorline links", () => {
    expect(intentData).toContainEqual({ "android:scheme": "spoorline" });
  });

  test("it opens GPX files", () => {
    expect(intentData).toContainEqual({
      "android:scheme": "content",
      "android:mimeType": "application/gpx+xml",
    });
  });

  test("without a Google key, the app is told not to mount the map", () => {
    expect(extra.hasGoogleMapsKey).toBe(false);
  });

  test("a Google key reaches the manifest and turns the map on", () => {
    const config = generateNativeConfig({ GOOGLE_MAPS_ANDROID_KEY: "test-key" });
    expect(config.manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-key" },
    });
    expect(config.extra.hasGoogleMapsKey).toBe(true);
  });
});
