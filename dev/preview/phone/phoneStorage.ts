import { del, get, set } from "idb-keyval";

import type { DeviceState } from "../../device/deviceState";
import type { SimulatedDevice } from "../../device/simulatedDevice";
import type { DiskSnapshot } from "../../device/simulatedDisk";

const STORAGE_KEY = "phone";
const SAVE_DELAY_MS = 500;

interface SavedPhone {
  clockOffsetMs: number;
  state: DeviceState;
  disk: DiskSnapshot;
}

export function loadSavedPhone(): Promise<SavedPhone | undefined> {
  return get(STORAGE_KEY);
}

/** Keeps the simulated phone in IndexedDB, so that a reload is a restart of the app. */
export class PhoneStorage {
  private isSaveScheduled = false;
  private isErased = false;

  constructor(private readonly getDevice: () => SimulatedDevice) {}

  save = async (): Promise<void> => {
    this.isSaveScheduled = false;
    if (this.isErased) return;
    const device = this.getDevice();
    const savedPhone: SavedPhone = {
      clockOffsetMs: device.getTime() - Date.now(),
      // The files themselves are not kept.
      state: { ...device.getState(), sharedFiles: [] },
      disk: device.createDiskSnapshot(),
    };
    await set(STORAGE_KEY, savedPhone);
  };

  scheduleSave = (): void => {
    if (this.isSaveScheduled) return;
    this.isSaveScheduled = true;
    setTimeout(this.save, SAVE_DELAY_MS);
  };

  erase = async (): Promise<void> => {
    this.isErased = true;
    await del(STORAGE_KEY);
  };
}
