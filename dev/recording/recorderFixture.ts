import { getRecorder, type Recorder } from "@/lib/recording/recorder";
import type { LaySettings, WalkSettings } from "@/lib/recording/types";
import { setActiveUserId } from "@/lib/storage/activeUser";
import { type AccountDatabase, openDatabase } from "@/lib/storage/database";
import { createDog } from "@/lib/storage/dogs";

import { ALL_ACCESS_GRANTED, type DeviceSettings } from "../device/deviceState";
import { createSimulatedDevice, type SimulatedDevice } from "../device/simulatedDevice";
import { buildDog } from "../fixtures/records";

const USER_ID = "recorder-user";
const DOG = buildDog();

export const LAY_SETTINGS: LaySettings = {
  kind: "lay",
  name: "Morning trail",
  type: "blood",
  bloodMl: null,
  dogId: null,
  targetAgeH: null,
  templateId: null,
  targets: null,
  startNote: null,
  notes: null,
  hidden: false,
};

export const WALK_SETTINGS: Omit<WalkSettings, "trackId"> = {
  kind: "walk",
  dogId: DOG.id,
  corridorM: 15,
  voiceEveryM: null,
  autoEnd: false,
  lineLengthM: 0,
  relaidAt: null,
  units: "km",
  wasHidden: false,
};

/** A signed-in simulated phone with one dog and no user interface. */
export interface RecorderFixture {
  device: SimulatedDevice;
  /** The recorder of the current process, so a new one after `device.restart()`. */
  readonly recorder: Recorder;
  getDatabase(): Promise<AccountDatabase>;
}

export async function createRecorderFixture(
  settings: Partial<DeviceSettings> = {},
): Promise<RecorderFixture> {
  const device = await createSimulatedDevice({
    state: { ...ALL_ACCESS_GRANTED, ...settings },
    runLocationTask: (services, fixes) => getRecorder(services).handleFixes(fixes),
  });
  const getDatabase = (): Promise<AccountDatabase> => openDatabase(device.services, USER_ID);
  await setActiveUserId(device.services.keyValue, USER_ID);
  createDog(await getDatabase(), DOG);
  return {
    device,
    getDatabase,
    get recorder() {
      return getRecorder(device.services);
    },
  };
}
