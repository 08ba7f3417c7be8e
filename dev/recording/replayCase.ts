import { sort } from "d3-array";
import { sql } from "drizzle-orm";

import type { EpochMs, Fix } from "@/lib/domain/geometry";
import type { Metrics } from "@/lib/domain/records";
import { buildLayDraft } from "@/lib/recording/layDraft";
import type { RecordingSession } from "@/lib/recording/session";
import type { RecordingSettings } from "@/lib/recording/types";
import { requireRecord } from "@/lib/storage/errors";
import { getWalk } from "@/lib/storage/walks";

import {
  createRecorderFixture,
  getSession,
  LAY_SETTINGS,
  type RecorderFixture,
  WALK_SETTINGS,
} from "./recorderFixture";
import type { RecordingCase } from "./recordingCase";

interface CaseResult extends Metrics {
  lengthM: number;
  announcedM: number[];
  autoEnded: boolean;
}

async function recordFixes(
  fixture: RecorderFixture,
  settings: RecordingSettings,
  start: EpochMs,
  fixes: readonly Fix[],
): Promise<RecordingSession> {
  const { device, recorder } = fixture;
  device.setTime(start);
  await recorder.start(settings);
  const session = getSession(fixture);
  // Bypasses the simulated receiver, whose clock would follow a fix with a false time.
  for (const [index, fix] of fixes.entries()) {
    // A case has no delivery times, but a fix cannot be much newer than the one after it.
    const deliveryTime = Math.min(fix.t, fixes[index + 1]?.t ?? fix.t);
    if (deliveryTime > device.getTime()) device.setTime(deliveryTime);
    await recorder.handleFixes([fix]);
  }
  await recorder.stop();
  return session;
}

/** Lays and walks `recordingCase` on a simulated phone, one fix at a time. */
export async function replayCase({ track, walk }: RecordingCase): Promise<CaseResult> {
  const fixture = await createRecorderFixture();
  const database = await fixture.getDatabase();
  // Emulating a journal file and its locks for each fix would take most of sql.js's time.
  database.run(sql`pragma journal_mode = memory`);
  database.run(sql`pragma locking_mode = exclusive`);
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
  const { recording } = await recordFixes(fixture, settings, start, fixes);
  const { metrics, autoEnded } = requireRecord(getWalk(database, recording.id), "walk");
  return { ...metrics, lengthM: draft.lengthM, announcedM: [...announcedM], autoEnded };
}
