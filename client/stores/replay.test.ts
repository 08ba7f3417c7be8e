import { createReplayStore } from "./replay";

function startReplay() {
  const replay = createReplayStore({ start: 1000, end: 61_000 });
  replay.getState().togglePlayback();
  return replay;
}

test("playback advances by real time multiplied by the speed", () => {
  const replay = startReplay();
  replay.getState().advance(500);
  expect(replay.getState()).toMatchObject({ speed: 10, cursor: 6000, isPlaying: true });
});

test("playback stops at the end", () => {
  const replay = startReplay();
  replay.getState().advance(100_000);
  expect(replay.getState()).toMatchObject({ cursor: 61_000, isPlaying: false });
});

test("playing from the end starts again", () => {
  const replay = startReplay();
  replay.getState().advance(100_000);
  replay.getState().togglePlayback();
  expect(replay.getState()).toMatchObject({ cursor: 1000, isPlaying: true });
});

test("seeking pauses and is clamped to the walk", () => {
  const replay = startReplay();
  replay.getState().seek(-5);
  expect(replay.getState()).toMatchObject({ cursor: 1000, isPlaying: false });
});
