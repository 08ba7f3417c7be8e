import { getDistanceM } from "@/lib/analysis/projection";
import { MAX_RECORDING_MS } from "@/lib/domain/limits";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { readRecording } from "@/lib/storage/recordingQueries";
import { getTrack } from "@/lib/storage/tracks";

import { createRoute, type Offset, toCoordinate } from "../../../dev/fixtures/routes";
import {
  createRecorderFixture,
  getSession,
  LAY_SETTINGS,
  type RecorderFixture,
} from "../../../dev/recording/recorderFixture";
import { hasMarkerAtEnd } from "./autoEnd";
import {
  addEndMarker,
  buildLayDraft,
  getDraftProblem,
  restoreDraftEdits,
  trimLayDraft,
} from "./layDraft";

async function startLay() {
  const lay = await createRecorderFixture();
  await lay.recorder.start(LAY_SETTINGS);
  return lay;
}

async function layLeg({ device, recorder }: RecorderFixture, from: Offset, to: Offset) {
  await device.followRoute(createRoute([{ to }], { from }));
  await recorder.refresh();
}

/** 100 m north, with blood at 30 m and a wound bed at 70 m. */
async function layMarkedTrail() {
  const lay = await startLay();
  await layLeg(lay, [0, 0], [0, 30]);
  getSession(lay).placeMarker("blood");
  await layLeg(lay, [0, 30], [0, 70]);
  getSession(lay).placeMarker("wound");
  await layLeg(lay, [0, 70], [0, 100]);
  return lay;
}

const getDraft = (lay: RecorderFixture) => buildLayDraft(getSession(lay).getData());
const getLive = (lay: RecorderFixture) => lay.recorder.store.getState().live!;

afterEach(() => jest.restoreAllMocks());

describe("markers", () => {
  it("are placed at the current position", async () => {
    const [marker] = getLive(await layMarkedTrail()).markers;

    expect(getDistanceM(marker, toCoordinate([0, 30]))).toBeLessThan(0.1);
  });

  it("are refused before the first fix", async () => {
    const lay = await startLay();

    expect(() => getSession(lay).placeMarker("blood")).toThrow("no position yet");
  });

  it("are placed once by a double tap", async () => {
    const lay = await layMarkedTrail();

    getSession(lay).placeMarker("blood");
    lay.device.advanceClock(200);
    getSession(lay).placeMarker("blood");

    expect(getLive(lay).markers.map(({ kind }) => kind)).toEqual(["blood", "wound", "blood"]);
  });

  it("survive a kill, with their notes", async () => {
    const lay = await layMarkedTrail();
    getSession(lay).setMarkerNote(getLive(lay).markers[1], "Under the spruce");
    const { markers } = getLive(lay);

    lay.device.restart();
    await lay.recorder.open();

    expect(getLive(lay).markers).toEqual(markers);
  });

  it("count the distance from the previous one after an undo", async () => {
    const lay = await layMarkedTrail();

    getSession(lay).undoMarker();

    expect(getLive(lay).distanceSinceMarkerM).toBeCloseTo(70, 0);
  });

  it("are written later when the disk was full", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const lay = await layMarkedTrail();

    lay.device.configure({ isDiskFull: true });
    getSession(lay).placeMarker("corner");
    lay.device.configure({ isDiskFull: false });
    await lay.recorder.refresh();

    expect(readRecording(await lay.getDatabase())?.markers).toHaveLength(3);
  });

  it("move to where GPS returned when they were placed just before", async () => {
    const lay = await startLay();
    await layLeg(lay, [0, 0], [0, 30]);
    lay.device.advanceClock(40 * MS_PER_SECOND);
    getSession(lay).placeMarker("wound");
    await layLeg(lay, [0, 70], [0, 100]);

    expect(getDistanceM(getDraft(lay).markers[0], toCoordinate([0, 70]))).toBeLessThan(1);
  });
});

describe("location while laying", () => {
  it("keeps the screen on and never runs in the background", async () => {
    const { device } = await startLay();

    expect(device.getState()).toMatchObject({ isKeepingAwake: true, isBackgroundUpdating: false });
  });

  it("pauses outside the foreground, at the last recorded position", async () => {
    const lay = await layMarkedTrail();

    lay.device.configure({ isForeground: false });
    await lay.recorder.refresh();

    expect(lay.device.getState().positionWatcherCount).toBe(0);
    expect(lay.recorder.store.getState().pausedAt).toBe(getLive(lay).position);
  });

  it.each(["stop", "discard"] as const)("ends on %s", async (action) => {
    const { device, recorder } = await startLay();

    await recorder[action]();

    expect(device.getState()).toMatchObject({ positionWatcherCount: 0, isKeepingAwake: false });
  });

  it("ends at the time limit, which keeps the lay", async () => {
    const lay = await layMarkedTrail();

    lay.device.advanceClock(MAX_RECORDING_MS);
    await lay.recorder.refresh();

    expect(getLive(lay).recording.stop?.reason).toBe("time_limit");
    expect(lay.device.getState().positionWatcherCount).toBe(0);
  });
});

describe("the draft", () => {
  it("is too short under 50 m", async () => {
    const lay = await startLay();
    await layLeg(lay, [0, 0], [0, 49]);
    getSession(lay).placeMarker("wound");

    expect(getDraftProblem(getDraft(lay))).toBe("too_short");
  });

  it("needs a marker", async () => {
    const lay = await startLay();
    await layLeg(lay, [0, 0], [0, 60]);

    expect(getDraftProblem(getDraft(lay))).toBe("no_marker");
  });

  it("drops and renumbers markers when its start is trimmed", async () => {
    const draft = getDraft(await layMarkedTrail());
    const trim = { start: draft.path[20].t, end: draft.path.at(-1)!.t };

    const trimmed = trimLayDraft(draft, trim);

    expect(trimmed).toMatchObject({ laidStart: trim.start, markers: [{ seq: 1, kind: "wound" }] });
  });

  it("keeps only the cut of its start after laying continues", async () => {
    const lay = await layMarkedTrail();
    const { path } = getDraft(lay);
    const trim = { start: path[5].t, end: path[20].t };
    await layLeg(lay, [0, 100], [0, 140]);
    const draft = getDraft(lay);

    const edits = restoreDraftEdits(draft, { trim, hasEndMarker: false, pathEnd: path.at(-1)!.t });

    expect(edits.trim).toEqual({ start: trim.start, end: draft.path.at(-1)!.t });
  });

  it("takes an end marker when the last one is 30 m from the end", async () => {
    const draft = getDraft(await layMarkedTrail());

    expect([draft, addEndMarker(draft, "end")].map(hasMarkerAtEnd)).toEqual([false, true]);
  });
});

describe("saving", () => {
  function saveLay(lay: RecorderFixture, settings = LAY_SETTINGS) {
    const { id } = getSession(lay).recording;
    const result = lay.recorder.saveLay({ id, settings, draft: getDraft(lay), layWeather: null });
    return result.then(async () => getTrack(await lay.getDatabase(), id));
  }

  it("creates the track hidden from its first write", async () => {
    const track = await saveLay(await layMarkedTrail(), { ...LAY_SETTINGS, hidden: true });

    expect(track).toMatchObject({ hidden: true, lengthM: expect.closeTo(100, 0) });
  });

  it("keeps the recording when the track cannot be written", async () => {
    const lay = await layMarkedTrail();
    lay.device.configure({ isDiskFull: true });

    await expect(saveLay(lay)).rejects.toThrow("free storage");

    expect(readRecording(await lay.getDatabase())?.markers).toHaveLength(2);
  });

  it("forgets a dog that was deleted meanwhile", async () => {
    const track = await saveLay(await layMarkedTrail(), { ...LAY_SETTINGS, dogId: "deleted-dog" });

    expect(track?.dogId).toBeNull();
  });
});
