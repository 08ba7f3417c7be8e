import { buildTrack } from "../../../dev/fixtures/records";
import { createTrackLayers, fitLayers } from "./layers";

test("a hidden track gives its start and nothing else, camera included", () => {
  const track = buildTrack({ hidden: true });
  const start = { lat: track.path[0].lat, lon: track.path[0].lon };

  const layers = createTrackLayers(track, { corridorM: 15 });

  expect(layers).toEqual({
    lines: [],
    pins: [expect.objectContaining({ type: "start", coordinate: start })],
  });
  expect(fitLayers(layers)).toEqual({ mode: "fit", coordinates: [start] });
});

test("a visible track gives its line and numbered markers", () => {
  const { lines, pins } = createTrackLayers(buildTrack());

  expect(lines.map((line) => line.kind)).toEqual(["trail"]);
  expect(pins).toMatchObject([{ type: "start" }, { seq: 1 }, { seq: 2 }, { seq: 3 }]);
});

test("a GPS gap in the trail is a line of its own", () => {
  const track = buildTrack({
    steps: [{ to: [0, 50] }, { to: [0, 100], isGap: true }, { to: [0, 150] }],
  });

  const { lines } = createTrackLayers(track);

  expect(lines.map(({ kind, polylines }) => [kind, polylines.length])).toEqual([
    ["trail", 2],
    ["trailGap", 1],
  ]);
});
