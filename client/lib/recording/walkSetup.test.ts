import { MS_PER_DAY } from "@/lib/domain/time";

import { buildDog, buildTrack } from "../../../dev/fixtures/records";
import { getWalkSetupErrors, resolveChoices, toWalkSettings } from "./walkSetup";

const track = buildTrack();
const bella = buildDog({ lineLengthM: 8 });
const rex = buildDog({ name: "Rex", lineLengthM: null });
const context = {
  track,
  dogs: [bella, rex],
  user: { units: "km", defaultCorridorM: 20 } as const,
  lastWalk: null,
  now: track.laidStart + MS_PER_DAY,
};

it("requires a choice between several dogs", () => {
  expect(getWalkSetupErrors(resolveChoices(context, {}), track)).toHaveProperty("dog");
});

it("preselects the dog that the trail was laid for, with its line", () => {
  const choices = resolveChoices({ ...context, track: { ...track, dogId: bella.id } }, {});

  expect(choices).toMatchObject({ dogId: bella.id, lineLengthM: 8 });
});

it("asks about the line of a dog that has no answer yet", () => {
  const choices = resolveChoices(context, { dogId: rex.id });

  expect(getWalkSetupErrors(choices, track)).toHaveProperty("line");
});

it("asks whether a trail over 7 days old was laid again", () => {
  const choices = resolveChoices({ ...context, now: track.laidStart + 8 * MS_PER_DAY }, {});

  expect(getWalkSetupErrors(choices, track)).toHaveProperty("relaid");
});

it("refuses a time of laying again that precedes the first laying", () => {
  const choices = resolveChoices(context, { isRelaid: true, relaidAt: track.laidStart - 1 });

  expect(getWalkSetupErrors(choices, track)).toHaveProperty("relaid");
});

it("takes voice and auto-end from the previous walk", () => {
  const repeatContext = { ...context, lastWalk: { voiceEveryM: 50, autoEnd: true } };
  const choices = resolveChoices(repeatContext, { dogId: bella.id });

  expect(toWalkSettings(choices, repeatContext)).toMatchObject({ voiceEveryM: 50, autoEnd: true });
});

it("rounds a voice interval in metres to whole steps of yards", () => {
  const user = { ...context.user, units: "mi" } as const;
  const lastWalk = { voiceEveryM: 100, autoEnd: false };

  expect(resolveChoices({ ...context, user, lastWalk }, {}).voiceEveryM).toBeCloseTo(91.44);
});
