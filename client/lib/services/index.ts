import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

import type { EpochMs } from "@/lib/domain/geometry";

import type { FileService, PhotoService, SharingService } from "./files";
import type { LocationService, PermissionStatus, Unsubscribe } from "./location";
import type { CameraService, ViewServices } from "./views";

export type Database = BaseSQLiteDatabase<"sync", unknown>;

export interface DatabaseService {
  /** Opens or creates the SQLite file `name`, without migrating it. */
  open(name: string): Promise<Database>;
  /** Closes and deletes the SQLite file `name`. */
  remove(name: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  apiUrl: string;
  fetch: typeof fetch;
  openWebSocket(url: string): WebSocket;
  /** A hint only: a connected phone may still be unable to reach the server. */
  isConnected(): Promise<boolean>;
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
}

export interface FeedbackService {
  /** Resolves once the speech engine has accepted `text`. Audible with the screen off. */
  speak(text: string): Promise<void>;
  playHaptic(kind: "light" | "heavy" | "success"): void;
  /** A long vibration that is felt through a pocket. */
  vibrate(): void;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** When to show it; null shows it at once. */
  t: EpochMs | null;
}

export interface NotificationService {
  requestAccess(): Promise<PermissionStatus>;
  /** Replaces any scheduled notification with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  onOpen(listener: (id: string) => void): Unsubscribe;
}

export interface LinkService {
  /** The spoorline:// link or the file URI that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

/** Everything that the app needs from the phone. */
export interface Services {
  clock: { now(): EpochMs };
  /** Returns a random UUID. */
  createId(): string;
  location: LocationService;
  databases: DatabaseService;
  keyValue: KeyValueStorage;
  network: NetworkService;
  lifecycle: LifecycleService;
  feedback: FeedbackService;
  notifications: NotificationService;
  links: LinkService;
  files: FileService;
  sharing: SharingService;
  photos: PhotoService;
  camera: CameraService;
  views: ViewServices;
}
