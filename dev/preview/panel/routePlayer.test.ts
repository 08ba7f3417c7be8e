import { ALL_ACCESS_GRANTED } from "../../device/deviceState";
import { createSimulatedDevice } from "../../device/simulatedDevice";
import { createRoute } from "../../fixtures/routes";
import { RoutePlayer } from "./routePlayer";

const fixes = createRoute([{ to: [0, 100] }], { start: 0 });

async function playForOneSecond(markers, isPlaying = true) {
  const device = await createSimulatedDevice({ state: ALL_ACCESS_GRANTED });
  const receivedFixes = [];
  await device.services.location.watchPosition((fix) => receivedFixes.push(fix));
  const player = new RoutePlayer({ fixes, markers });
  player.store.setState({ speed: 60, isPlaying });
  await player.advance(device, 1000);
  return { device, player, receivedFixes };
}

test("one second at 60× delivers a minute of fixes, up to the phone's time", async () => {
  const { device, receivedFixes } = await playForOneSecond([]);
  expect(receivedFixes).toHaveLength(60);
  expect(receivedFixes.at(-1).t).toBe(device.getTime());
});

test("playback waits at a marker", async () => {
  const marker = { kind: "wound", t: 20_000 };
  const { player, receivedFixes } = await playForOneSecond([marker]);
  expect(player.store.getState()).toMatchObject({ isPlaying: false, reachedMarker: marker });
  expect(receivedFixes.at(-1).lat).toBe(fixes[20].lat);
});

test("a paused phone reports where it stands", async () => {
  const { receivedFixes } = await playForOneSecond([], false);
  expect(receivedFixes).toEqual([expect.objectContaining({ lat: fixes[0].lat })]);
});
