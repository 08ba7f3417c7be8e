import type { StoreApi } from "zustand/vanilla";

import type { LocalNotification } from "@/lib/services";
import type { PermissionStatus } from "@/lib/services/location";

export type GpsQuality = "good" | "poor" | "none";
export type PromptAnswer = "granted" | "denied";

/** What a test or the control panel can change. */
export interface DeviceSettings {
  /** False when the screen is off or another app is in front. */
  isForeground: boolean;
  isLocationEnabled: boolean;
  isPrecise: boolean;
  gpsQuality: GpsQuality;
  headingDeg: number;
  isOffline: boolean;
  isDiskFull: boolean;

  foregroundAccess: PermissionStatus;
  backgroundAccess: PermissionStatus;
  cameraAccess: PermissionStatus;
  notificationAccess: PermissionStatus;

  /** What the user answers when the app requests an undetermined permission. */
  foregroundAnswer: PromptAnswer;
  backgroundAnswer: PromptAnswer;
  cameraAnswer: PromptAnswer;
  notificationAnswer: PromptAnswer;
}

interface SharedFile {
  uri: string;
  name: string;
  mimeType: string;
  title: string;
}

/** What the app has made the phone do. */
interface DeviceRecords {
  isBackgroundUpdating: boolean;
  positionWatcherCount: number;
  isKeepingAwake: boolean;
  settingsOpenCount: number;
  spokenTexts: string[];
  haptics: string[];
  vibrationCount: number;
  scheduledNotifications: LocalNotification[];
  shownNotifications: LocalNotification[];
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  copiedText: string | null;
  /** The link that the next start of the app receives as its initial URL. */
  launchUrl: string | null;
}

export type DeviceState = DeviceSettings & DeviceRecords;
export type DeviceStore = StoreApi<DeviceState>;

/** The state that ends with the app's process. */
export const INITIAL_PROCESS_STATE = { positionWatcherCount: 0, isKeepingAwake: false };

/** A freshly installed app whose user accepts every prompt. */
export const INITIAL_DEVICE_STATE: DeviceState = {
  ...INITIAL_PROCESS_STATE,
  isForeground: true,
  isLocationEnabled: true,
  isPrecise: true,
  gpsQuality: "good",
  headingDeg: 0,
  isOffline: false,
  isDiskFull: false,
  foregroundAccess: "undetermined",
  backgroundAccess: "undetermined",
  cameraAccess: "undetermined",
  notificationAccess: "undetermined",
  foregroundAnswer: "granted",
  backgroundAnswer: "granted",
  cameraAnswer: "granted",
  notificationAnswer: "granted",
  isBackgroundUpdating: false,
  settingsOpenCount: 0,
  spokenTexts: [],
  haptics: [],
  vibrationCount: 0,
  scheduledNotifications: [],
  shownNotifications: [],
  sharedFiles: [],
  sharedTexts: [],
  copiedText: null,
  launchUrl: null,
};

export const ALL_ACCESS_GRANTED: Partial<DeviceSettings> = {
  foregroundAccess: "granted",
  backgroundAccess: "granted",
  cameraAccess: "granted",
  notificationAccess: "granted",
};

/** As on a phone, only an undetermined permission shows a prompt. */
export function answerPrompt(
  store: DeviceStore,
  permission: "foreground" | "background" | "camera" | "notification",
): PermissionStatus {
  const accessKey = `${permission}Access` as const;
  const state = store.getState();
  if (state[accessKey] === "undetermined") {
    store.setState({ [accessKey]: state[`${permission}Answer`] });
  }
  return store.getState()[accessKey];
}
