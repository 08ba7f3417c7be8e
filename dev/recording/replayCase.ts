import { sort } from "d3-array";

import type { EpochMs, Fix } from "@/lib/domain/geometry";
import type { Metrics } from "@/lib/domain/records";
import { buildLayDraft } from "@/lib/recording/layDraft";
import type { RecordingSession } from "@/lib/recording/session";
import type { RecordingSettings } from "@/lib/recording/types";
import { requireRecord } from "@/lib/storage/errors";
import { getWalk } from "@/lib/storage/walks";

import {
  createRecorderFixture,
  LAY_SETTINGS,
  type RecorderFixture,
  WALK_SETTINGS,
} from "./recorderFixture";
import type { RecordingCase } from "./recordingCase";

export interface CaseResult extends Metrics {
  lengthM: number;
  announcedM: number[];
  autoEnded: boolean;
}

async function recordFixes(
  { device, recorder }: RecorderFixture,
  settings: RecordingSettings,
  start: EpochMs,
  fixes: readonly Fix[],
): Promise<RecordingSession> {
  device.setTime(start);
  await recorder.start(settings);
  const { session } = recorder;
  if (!session) throw new Error(`The ${settings.kind} recording did not start`);
  // Past the simulated receiver, whose clock would follow a fix with a false time.
  for (const fix of fixes) await recorder.handleFixes([fix]);
  await recorder.stop();
  return session;
}

/** Lays and walks `recordingCase` on a simulated phone, one fix at a time. */
export async function replayCase({ track, walk }: RecordingCase): Promise<CaseResult> {
  const fixture = await createRecorderFixture();
  const laySession = await recordFixes(fixture, LAY_SETTINGS, track.laidStart, track.fixes);
  const trackId = laySession.recording.id;
  const markers = sort(track.markers, (marker) => marker.seq).map((marker) => ({
    ...marker,
    note: null,
  }));
  const draft = { ...buildLayDraft(laySession.getData()), markers };
  await fixture.recorder.saveLay({ id: trackId, settings: LAY_SETTINGS, draft, layWeather: null });

  const announcedM = new Set<number>();
  fixture.recorder.store.subscribe(({ live }) => {
    if (live?.recording.announcedM) announcedM.add(live.recording.announcedM);
  });
  const { start, fixes, ...options } = walk;
  const settings = { ...WALK_SETTINGS, ...options, trackId };
  const { database, recording } = await recordFixes(fixture, settings, start, fixes);
  const { metrics, autoEnded } = requireRecord(getWalk(database, recording.id), "walk");
  return { ...metrics, lengthM: draft.lengthM, announcedM: [...announcedM], autoEnded };
}
