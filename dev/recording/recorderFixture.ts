import type { Fix } from "@/lib/domain/geometry";
import type { Track, Walk } from "@/lib/domain/records";
import { MS_PER_HOUR } from "@/lib/domain/time";
import { getRecorder, type Recorder } from "@/lib/recording/recorder";
import type { RecordingSession } from "@/lib/recording/session";
import type { LaySettings, WalkSettings } from "@/lib/recording/types";
import { setActiveUserId } from "@/lib/storage/activeUser";
import { type AccountDatabase, openDatabase } from "@/lib/storage/database";
import { createDog } from "@/lib/storage/dogs";
import { readRecording } from "@/lib/storage/recordingQueries";
import { createTrack } from "@/lib/storage/tracks";
import { getWalk } from "@/lib/storage/walks";

import { ALL_ACCESS_GRANTED, type DeviceSettings } from "../device/deviceState";
import { createSimulatedDevice, type SimulatedDevice } from "../device/simulatedDevice";
import { buildDog, buildTrack, DEFAULT_STEPS } from "../fixtures/records";
import { createRoute, type RouteOptions, type RouteStep } from "../fixtures/routes";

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

interface WalkFixture extends RecorderFixture {
  track: Track;
  walkId: string;
  /** Fixes along `steps` that begin with the walk. */
  createFixes(steps?: RouteStep[], options?: RouteOptions): Fix[];
  /** The walk in review, or null while it is recording. */
  getWalk(): Promise<Walk | null>;
  listStoredFixes(): Promise<readonly Fix[]>;
}

/** A phone that is recording a walk of `buildTrack()`, 20 hours after it was laid. */
export async function startWalkFixture(
  walkSettings: Partial<WalkSettings> = {},
  deviceSettings: Partial<DeviceSettings> = {},
): Promise<WalkFixture> {
  const fixture = await createRecorderFixture(deviceSettings);
  const track = buildTrack({ hidden: walkSettings.wasHidden ?? false });
  const start = track.laidStart + 20 * MS_PER_HOUR;
  createTrack(await fixture.getDatabase(), track);
  fixture.device.setTime(start);
  await fixture.recorder.start({ ...WALK_SETTINGS, trackId: track.id, ...walkSettings });
  const walkId = getSession(fixture).recording.id;
  return Object.assign(fixture, {
    track,
    walkId,
    createFixes: (steps = DEFAULT_STEPS, options: RouteOptions = {}) =>
      createRoute(steps, { start, ...options }),
    getWalk: async () => getWalk(await fixture.getDatabase(), walkId),
    listStoredFixes: async () => readRecording(await fixture.getDatabase())?.fixes ?? [],
  });
}

/** A walk whose app was killed with the screen off, so that only the location task runs. */
export async function startHeadlessWalk(
  walkSettings: Partial<WalkSettings> = {},
): Promise<WalkFixture> {
  const fixture = await startWalkFixture(walkSettings);
  fixture.device.configure({ isForeground: false });
  fixture.device.restart();
  return fixture;
}

export function getSession({ recorder }: RecorderFixture): RecordingSession {
  if (!recorder.session) throw new Error("Expected a recording in progress, got none");
  return recorder.session;
}
