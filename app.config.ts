import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

const APP_ID = "app.spoorline";
const FOREST_GREEN = "#1B3A27";
const NOTIFICATION_ICON = "./assets/notification-icon.png";
const GPX_TYPE_ID = "com.topografix.gpx";
const GPX_MIME_TYPE = "application/gpx+xml";

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;

/** Removes the background fetch mode and the push entitlement that library plugins always add. */
const withoutUnusedIosCapabilities: ConfigPlugin = (config) => {
  const configWithoutFetch = withInfoPlist(config, (mod) => {
    const backgroundModes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = backgroundModes.filter((mode) => mode !== "fetch");
    return mod;
  });
  return withEntitlementsPlist(configWithoutFetch, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
};

const config: ExpoConfig = {
  name: "Spoorline",
  slug: "spoorline",
  version: "1.0.0",
  scheme: "spoorline",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  extra: { hasGoogleMapsKey: googleMapsKey !== undefined },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Spoken distances with the screen locked.
      UIBackgroundModes: ["audio"],
      // The share sheet's "Save Image" ends the app without this text.
      NSPhotoLibraryAddUsageDescription:
        "Spoorline saves the picture of a walk when you ask it to.",
      // Plain HTTP reaches only a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "GPX file",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [GPX_TYPE_ID],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_TYPE_ID,
          UTTypeDescription: "GPX file",
          UTTypeConformsTo: ["public.xml"],
          UTTypeTagSpecification: {
            "public.filename-extension": ["gpx"],
            "public.mime-type": [GPX_MIME_TYPE],
          },
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    // A backup would hold the session token, and would restore a stale sync cursor.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: FOREST_GREEN,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
    permissions: [
      "ACCESS_NETWORK_STATE",
      // Android 13 and later hide the recording's notification without it.
      "POST_NOTIFICATIONS",
      // expo-task-manager schedules persisted jobs, and crashes on the first fix without it.
      "RECEIVE_BOOT_COMPLETED",
    ],
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT", "BROWSABLE"],
        // Android has no type for .gpx, so most apps pass such a file as one of the generic types.
        data: [GPX_MIME_TYPE, "application/gpx", "application/octet-stream", "application/xml"].map(
          (mimeType) => ({ scheme: "content", mimeType }),
        ),
      },
    ],
  },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Spoorline records your route while you lay or walk a trail, and guides you to its start.",
        locationAlwaysAndWhenInUsePermission:
          "Spoorline keeps recording a walk that you started while the screen is off, and stops when the walk ends.",
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "Spoorline uses the camera to scan the QR code of a friend or a trail.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Spoorline uses the photo that you choose for your dog's profile.",
        microphonePermission: false,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-notifications", { icon: NOTIFICATION_ICON, color: FOREST_GREEN }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: FOREST_GREEN },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};

// Mods run in reverse order of registration, so this one sees what every plugin has added.
export default withoutUnusedIosCapabilities(config);
