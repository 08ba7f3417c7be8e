import { encodePath } from "@/lib/domain/pathCodec";
import { buildTrack } from "../../../dev/fixtures/records";
import { createTrackPreview } from "./trackPreview";

const track = buildTrack({ notes: "Turns east at the brook" });
const start = { lat: track.path[0].lat, lon: track.path[0].lon };
const friendTrack = { ...track, start, path: encodePath(track.path) };
const START_ONLY = {
  hidden: true,
  path: [start],
  outline: [[start.lat, start.lon]],
  markers: [],
  notes: null,
};

describe("createTrackPreview", () => {
  it("decodes a visible track", () => {
    expect(createTrackPreview(friendTrack, false)).toEqual(track);
  });

  it("gives a track that the server hides a path of its start", () => {
    const hiddenTrack = { ...friendTrack, hidden: true, path: null, outline: null, markers: [] };
    expect(createTrackPreview(hiddenTrack, false)).toMatchObject(START_ONLY);
  });

  it("strips a visible track when this phone holds a hidden copy", () => {
    expect(createTrackPreview(friendTrack, true)).toMatchObject(START_ONLY);
  });
});
