import type { Fix } from "@/lib/domain/geometry";

export type PermissionStatus = "undetermined" | "granted" | "denied";

export type Unsubscribe = () => void;

export interface LocationAccess {
  /** Whether location is turned on for the whole phone. */
  isEnabled: boolean;
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the user allowed approximate location only. */
  isPrecise: boolean;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundAccess(): Promise<LocationAccess>;
  requestBackgroundAccess(): Promise<LocationAccess>;
  /** Delivers fixes at 1 Hz while the app is in the foreground. */
  watchPosition(onFix: (fix: Fix) => void): Promise<Unsubscribe>;
  /** Delivers the compass heading in degrees clockwise from true north. */
  watchHeading(onHeading: (headingDeg: number) => void): Promise<Unsubscribe>;
  /** Starts 1 Hz updates that reach the location task, also with the screen off. */
  startBackgroundUpdates(): Promise<void>;
  /** Does nothing when updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
}
