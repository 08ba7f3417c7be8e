import type { ReactNode } from "react";

import type { EpochMs, Fix } from "@/lib/domain/geometry";
import type { Services } from "@/lib/services";
import type { ViewServices } from "@/lib/services/views";

import type { DeviceState } from "./deviceState";
import type { DiskSnapshot } from "./simulatedDisk";
import type { NetworkTransport } from "./simulatedNetwork";

export interface DeviceOptions extends NetworkTransport {
  /** The time that the clock starts at. */
  now: EpochMs;
  state: Partial<DeviceState>;
  disk: DiskSnapshot;
  /** The app's location task, which receives fixes while background updates run. */
  runLocationTask: (services: Services, fixes: Fix[]) => Promise<void>;
  onDiskWrite: () => void;
  views: ViewServices;
  cameraPicture: ReactNode;
}

function throwMissingOption(name: keyof DeviceOptions): never {
  throw new Error(`The simulated device was created without the option "${name}"`);
}

export const DEFAULT_DEVICE_OPTIONS: DeviceOptions = {
  now: Date.UTC(2026, 8, 12, 8),
  state: {},
  disk: { keyValues: {}, databases: {} },
  apiUrl: "http://localhost:8000",
  fetch: () => throwMissingOption("fetch"),
  openWebSocket: () => throwMissingOption("openWebSocket"),
  runLocationTask: () => throwMissingOption("runLocationTask"),
  onDiskWrite: () => {},
  views: { TileMap: null, DatePicker: () => null, captureView: () => throwMissingOption("views") },
  cameraPicture: null,
};
